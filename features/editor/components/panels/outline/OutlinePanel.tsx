import Check from 'lucide-react-native/icons/check';
import Eraser from 'lucide-react-native/icons/eraser';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { IconButton, Text } from '~/components/ui';
import { minVertexCount } from '~/features/plan';
import { useFormatter } from '~/hooks/useFormatter';
import { useTranslation } from '~/hooks/useTranslation';
import { getPolygonArea } from '~/lib/geometry/polygon';
import { roundTo } from '~/lib/math';

import { useEditor, useEditorActions } from '../../../hooks/useEditor';
import type { EditorState } from '../../../model/editorState';
import { getLiveVertices, getVertices, isOutlineClosed } from '../../../util/selectors';
import { SheetButton, sheetButtonClasses, SheetButtonRow } from '../../frame/SheetButton';
import { SheetScrollView } from '../../frame/SheetScrollView';
import { ToolSlot } from '../../tools';
import { PanelHeading } from '../PanelHeading';
import { StarterButton, useCanUseStarter } from '../StarterButton';
import { RectangleDialog } from './RectangleDialog';

function getOutlinePhase({ document, selectedVertexIndex }: EditorState) {
  if (selectedVertexIndex !== null) return 'vertexSelected';
  if (isOutlineClosed(document)) return 'closed';
  if (document.draftVertices.length === 0) return 'empty';
  return document.draftVertices.length < minVertexCount ? 'tooFewVertices' : 'closable';
}

/** Separate from the panel because the area follows every frame of a vertex drag. */
function AreaFigure() {
  const { formatArea } = useFormatter();
  const areaM2 = useEditor((state) => roundTo(getPolygonArea(getLiveVertices(state)), 2));
  return (
    areaM2 > 0 && (
      <Text variant="subheading" isTabular>
        {formatArea(areaM2)}
      </Text>
    )
  );
}

export function OutlinePanel() {
  const { t } = useTranslation();
  const { clearOutline, closeOutline, deleteVertex, openSheet, selectVertex, setMode } =
    useEditorActions();
  const phase = useEditor(getOutlinePhase);
  const hasVertices = useEditor((state) => getVertices(state.document).length > 0);
  const selectedVertexIndex = useEditor((state) => state.selectedVertexIndex);
  const isClosed = useEditor((state) => isOutlineClosed(state.document));
  const canUseStarter = useCanUseStarter();
  const [isRectangleOpen, setIsRectangleOpen] = useState(false);

  function openVertexList() {
    openSheet('vertexList');
    selectVertex(selectedVertexIndex ?? 0);
  }

  function finishOutline() {
    if (closeOutline()) setMode('place');
  }

  return (
    <SheetScrollView>
      <PanelHeading
        title={t('panels.outline.title')}
        figure={<AreaFigure />}
        hint={t(`panels.outline.hints.${phase}`)}
        actions={
          <>
            {isClosed && (
              <IconButton
                label={t('panels.outline.listCorners')}
                icon={ListOrdered}
                color="primary"
                onPress={openVertexList}
              />
            )}
            <ToolSlot name="OutlineHeadingActions" />
          </>
        }
      />
      <SheetButtonRow>
        {hasVertices && (
          <IconButton
            label={t('panels.outline.startOver')}
            icon={Eraser}
            variant="outline"
            onPress={clearOutline}
          />
        )}
        {selectedVertexIndex === null ? (
          <SheetButton
            label={t('panels.outline.rectangle')}
            icon={RectangleHorizontal}
            onPress={() => setIsRectangleOpen(true)}
          />
        ) : (
          <SheetButton
            label={t('panels.outline.deleteCorner')}
            icon={Trash}
            variant="destructive"
            onPress={() => deleteVertex(selectedVertexIndex)}
          />
        )}
        {hasVertices && (
          <SheetButton
            label={t('common.done')}
            icon={Check}
            variant="primary"
            onPress={finishOutline}
          />
        )}
        {!hasVertices && canUseStarter && <StarterButton className={sheetButtonClasses} />}
      </SheetButtonRow>
      <ToolSlot name="OutlineActions" />
      {isRectangleOpen && <RectangleDialog onClose={() => setIsRectangleOpen(false)} />}
    </SheetScrollView>
  );
}
