import CirclePlus from 'lucide-react-native/icons/circle-plus';
import MousePointer2 from 'lucide-react-native/icons/mouse-pointer-2';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Scan from 'lucide-react-native/icons/scan';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, SegmentedControl } from '~/components/ui';
import { NorthArrow, ScaleBar } from '~/features/scene';
import { useTranslation } from '~/hooks/useTranslation';

import { useEditor, useEditorActions, useEditorStore } from '../../hooks/useEditor';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { hasModeControl } from '../../util/viewportEdits';
import { floatingShadow } from './floatingShadow';

const modeIcons = [
  { value: 'outline', icon: Pentagon },
  { value: 'place', icon: CirclePlus },
  { value: 'select', icon: MousePointer2 },
] as const;

function ModeControl() {
  const { t } = useTranslation();
  const { setMode } = useEditorActions();
  const mode = useEditor((state) => state.mode);
  const isNarrow = useIsNarrow();
  return (
    <View className="flex-1 rounded-full border border-border bg-card" style={floatingShadow}>
      <SegmentedControl
        variant="prominent"
        label={t('editor.modes.label')}
        options={modeIcons.map(({ value, icon }) => ({
          value,
          icon: isNarrow ? undefined : icon,
          label: t(`editor.modes.${value}`),
        }))}
        value={mode}
        onChange={setMode}
      />
    </View>
  );
}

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
  const { dispatch, actions } = useEditorStore();
  const northBearing = useEditor((state) => state.details.northBearing);
  const zoom = useEditor((state) => state.viewport.zoom);
  const height = useEditor((state) => state.visibleArea.height);
  const isModeControlShown = useEditor(hasModeControl);
  // The button would cover a corner of a fitted plan, or the loupe of a dragged vertex.
  const isFitButtonShown = useEditor(
    (state) => !state.isFitted && state.gesture.kind !== 'movingVertex',
  );

  return (
    <View
      className="absolute inset-x-0 top-0 justify-between p-2.5"
      style={[styles.passThrough, { height }]}
    >
      <View className="flex-row items-center justify-between gap-2.5" style={styles.passThrough}>
        <NorthArrow northBearing={northBearing} />
        {isModeControlShown ? (
          <ModeControl />
        ) : (
          <FloatingButton label={t('editor.sheet.close')} icon={X} onPress={actions.closeSheet} />
        )}
      </View>
      <View className="flex-row items-end justify-between pl-1" style={styles.passThrough}>
        <ScaleBar zoom={zoom} />
        {isFitButtonShown && (
          <FloatingButton
            label={t('editor.fit')}
            icon={Scan}
            onPress={() => dispatch({ type: 'fitViewport' })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });
