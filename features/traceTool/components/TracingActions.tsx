import ImageIcon from 'lucide-react-native/icons/image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Move from 'lucide-react-native/icons/move';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { View } from 'react-native';

import { ActionMenu, Button, SegmentedControl } from '~/components/ui';
import { getLiveVertices, useEditor, useEditorActions, useItems } from '~/features/editor';
import { tracingVisibilities, type Tracing } from '~/features/plan';
import { useConfirm } from '~/hooks/useConfirm';
import { useTranslation } from '~/hooks/useTranslation';

import { useTracingStorage } from '../hooks/useTracingStorage';
import {
  CalibrationFlow,
  type CalibrationRequest,
  type CalibrationResult,
} from './CalibrationFlow';
import { SourceDialog } from './SourceDialog';

/** Reads the editor for `CalibrationFlow`, whose overlay has no access to it. */
function EditorCalibration(props: { request: CalibrationRequest; onClose: () => void }) {
  const { request, onClose } = props;
  const { showBounds } = useEditorActions();
  const { saveTracing, releaseFile } = useTracingStorage();
  const vertices = useEditor(getLiveVertices);
  const items = useItems();
  const planNorthBearing = useEditor((state) => state.details.northBearing);

  async function saveResult({ tracing, northBearing, viewBounds }: CalibrationResult) {
    const visibility = tracing.visibility === 'hidden' ? 'full' : tracing.visibility;
    if (!(await saveTracing({ ...tracing, visibility }, northBearing))) return;
    if (vertices.length === 0) showBounds(viewBounds);
    onClose();
  }

  function cancelCalibration() {
    releaseFile(request.tracing.fileName);
    onClose();
  }

  return (
    <CalibrationFlow
      request={request}
      layout={{ vertices, items }}
      planNorthBearing={planNorthBearing}
      onSave={saveResult}
      onCancel={cancelCalibration}
    />
  );
}

interface PictureControlsProps {
  tracing: Tracing;
  onCalibrate: (request: CalibrationRequest) => void;
  onReplace: () => void;
}

function PictureControls({ tracing, onCalibrate, onReplace }: PictureControlsProps) {
  const { t } = useTranslation();
  const { updateRecord } = useEditorActions();
  const { saveTracing } = useTracingStorage();
  const confirm = useConfirm();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t('tracing.removal.title'),
      message: t('tracing.removal.message'),
      confirmLabel: t('tracing.removal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await saveTracing(undefined);
  }

  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Button
        label={t('tracing.menu.open')}
        icon={ImageIcon}
        variant="secondary"
        size="small"
        onPress={() => setIsMenuOpen(true)}
      />
      <SegmentedControl
        label={t('tracing.visibility.label')}
        options={tracingVisibilities.map((value) => ({
          value,
          label: t(`tracing.visibility.${value}`),
        }))}
        value={tracing.visibility}
        onChange={(visibility) => updateRecord({ tracing: { ...tracing, visibility } })}
        className="grow"
      />
      {isMenuOpen && (
        <ActionMenu
          title={t('tracing.picture')}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            {
              label: t('tracing.menu.realign'),
              icon: Move,
              onPress: () => onCalibrate({ tracing, isNew: false, firstStep: 'position' }),
            },
            {
              label: t('tracing.menu.rescale'),
              icon: Ruler,
              onPress: () => onCalibrate({ tracing, isNew: false, firstStep: 'scale' }),
            },
            { label: t('tracing.menu.replace'), icon: ImagePlus, onPress: onReplace },
            {
              label: t('tracing.menu.remove'),
              icon: Trash,
              tone: 'destructive',
              onPress: () => void confirmRemoval(),
            },
          ]}
        />
      )}
    </View>
  );
}

/** The picture's row in the Outline panel, and the dialogs that it opens. */
export function TracingActions() {
  const { t } = useTranslation();
  const tracing = useEditor((state) => state.extras.tracing);
  const [isSourceOpen, setIsSourceOpen] = useState(false);
  const [request, setRequest] = useState<CalibrationRequest | null>(null);

  function calibrateNewPicture(newTracing: Tracing) {
    setIsSourceOpen(false);
    setRequest({ tracing: newTracing, isNew: true, firstStep: 'scale' });
  }

  return (
    <>
      {tracing ? (
        <PictureControls
          tracing={tracing}
          onCalibrate={setRequest}
          onReplace={() => setIsSourceOpen(true)}
        />
      ) : (
        <Button
          label={t('tracing.title')}
          icon={ImagePlus}
          variant="outline"
          size="small"
          onPress={() => setIsSourceOpen(true)}
        />
      )}
      {isSourceOpen && (
        <SourceDialog onImport={calibrateNewPicture} onClose={() => setIsSourceOpen(false)} />
      )}
      {request && <EditorCalibration request={request} onClose={() => setRequest(null)} />}
    </>
  );
}
