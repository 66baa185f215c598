import type { ViewProps } from 'react-native';

import { useTranslation } from './useTranslation';

/** The props of a view whose value a screen reader changes one step at a time. */
export function useAdjustableProps(
  label: string,
  valueText: string,
  onStep: (sign: 1 | -1) => void,
): ViewProps {
  const { t } = useTranslation();
  return {
    accessible: true,
    // iOS gives the adjustable trait to this role only, not to `role="slider"`.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    // VoiceOver also lists these as actions, by their English names unless they have labels.
    accessibilityActions: [
      { name: 'increment', label: t('common.increase', { label }) },
      { name: 'decrement', label: t('common.decrease', { label }) },
    ],
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
