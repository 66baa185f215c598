import Scan from 'lucide-react-native/icons/scan';
import X from 'lucide-react-native/icons/x';
import { useState, type ComponentProps } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { IconButton } from '~/components/ui';
import { NorthDialog } from '~/features/plan';
import { NorthArrow, ScaleBar } from '~/features/scene';
import { useTranslation } from '~/hooks/useTranslation';

import { useEditor, useEditorActions, useEditorPlan } from '../../hooks/useEditor';
import { isToolSheetOpen } from '../../util/selectors';
import { isWholePlanShown } from '../../util/viewportEdits';
import { floatingShadow } from './floatingShadow';

function FloatingButton(props: ComponentProps<typeof IconButton>) {
  return (
    <View className="rounded-full border border-border bg-card" style={floatingShadow}>
      <IconButton {...props} />
    </View>
  );
}

/** The controls in the corners of the part of the canvas that the sheet leaves visible. */
export function CanvasControls() {
  const { t } = useTranslation();
  const actions = useEditorActions();
  const plan = useEditorPlan();
  const zoom = useEditor((state) => state.viewport.zoom);
  const height = useEditor((state) => state.visibleArea.height);
  const hasCloseButton = useEditor(isToolSheetOpen);
  const [isNorthDialogOpen, setIsNorthDialogOpen] = useState(false);
  // The button would cover a corner of a fitted plan, or the loupe of a dragged vertex.
  const isFitButtonShown = useEditor(
    (state) => !isWholePlanShown(state) && state.gesture.kind !== 'movingVertex',
  );

  return (
    <View
      className="absolute inset-x-0 top-0 justify-between p-2.5"
      style={[styles.passThrough, { height }]}
    >
      <View className="flex-row items-center justify-between gap-2.5" style={styles.passThrough}>
        <Pressable
          role="button"
          aria-label={t('editor.north.action')}
          onPress={() => setIsNorthDialogOpen(true)}
          className="rounded-full active:opacity-60"
        >
          <View aria-hidden>
            <NorthArrow northBearing={plan.northBearing} />
          </View>
        </Pressable>
        {hasCloseButton && (
          <FloatingButton label={t('editor.sheet.close')} icon={X} onPress={actions.closeSheet} />
        )}
      </View>
      <View className="flex-row items-end justify-between pl-1" style={styles.passThrough}>
        <ScaleBar zoom={zoom} />
        {isFitButtonShown && (
          <FloatingButton label={t('editor.fit')} icon={Scan} onPress={actions.fitViewport} />
        )}
      </View>
      {isNorthDialogOpen && (
        <NorthDialog
          plan={plan}
          onSave={(northBearing) => actions.updateRecord({ plan: { northBearing } })}
          onClose={() => setIsNorthDialogOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });
