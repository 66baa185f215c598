import CirclePlus from 'lucide-react-native/icons/circle-plus';
import MousePointer2 from 'lucide-react-native/icons/mouse-pointer-2';
import Pentagon from 'lucide-react-native/icons/pentagon';
import { useWindowDimensions, View } from 'react-native';

import { compactFontScale, SegmentedControl } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';

import { useEditor, useEditorActions } from '../../hooks/useEditor';

export const modeSwitchHeightPx = 52;

const modeIcons = [
  { value: 'outline', icon: Pentagon },
  { value: 'place', icon: CirclePlus },
  { value: 'select', icon: MousePointer2 },
] as const;

/** The smallest phone's width. The editor's controls are laid out to fit it at a font scale of 1. */
const minFullLayoutWidthPx = 320;

/** True when the window width, divided by the font scale, is below `minFullLayoutWidthPx`. */
function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, compactFontScale) < minFullLayoutWidthPx;
}

/** Fixed to the bottom of the sheet, so a change of the sheet's height does not move it. */
export function ModeSwitch() {
  const { t } = useTranslation();
  const { setMode } = useEditorActions();
  const mode = useEditor((state) => state.mode);
  const isNarrow = useIsNarrow();
  return (
    <View
      className="absolute inset-x-0 bottom-0 bg-card px-card"
      style={{ height: modeSwitchHeightPx }}
    >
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
        className="bg-muted"
      />
    </View>
  );
}
