import {
  checkLayout,
  groupWarningsByItem,
  hasRainWarning,
  hasWindWarning,
  type LayoutWarning,
} from '~/features/layoutCheck';
import type { PlacedItem } from '~/features/plan';
import { useTranslation } from '~/hooks/useTranslation';

import { useEditor, useEditorPlan, useItems } from '../../hooks/useEditor';
import { useToolOutput } from '../../hooks/useToolOutput';

/** The plan's warnings, and a summary that reports no warnings only when every check ran and passed. */
export function useLayoutCheck() {
  const { t } = useTranslation();
  const plan = useEditorPlan();
  const items = useItems();
  const isOutlineOpen = useEditor((state) => state.document.draftVertices.length > 0);
  const { westernSun, peakWeather: peak } = useToolOutput();
  const warnings = checkLayout(plan, items, { westernSun: westernSun ?? [], peak });
  const hasBadWeather = peak && (hasWindWarning(peak.windSpeedMs) || hasRainWarning(peak.rainMm));

  function getSummary(): string {
    if (westernSun === null) return t('panels.check.checking');
    if (warnings.length > 0) return t('panels.check.warningCount', { count: warnings.length });
    if (isOutlineOpen) return t('panels.check.outlineOpen');
    return t(hasBadWeather ? 'panels.check.badWeather' : 'panels.check.noWarnings');
  }

  const hasProblem = warnings.length > 0 || isOutlineOpen || hasBadWeather;
  return { warnings, summary: getSummary(), hasProblem, isOutlineOpen };
}

/** For a fire, this includes the items that are too near it, which Check layout lists under them. */
export function useItemWarnings(item: PlacedItem): LayoutWarning[] {
  const { warnings } = useLayoutCheck();
  const fireWarnings = warnings
    .filter(({ type, otherItem }) => type === 'nearFire' && otherItem?.id === item.id)
    .map((warning) => ({ ...warning, item, otherItem: warning.item }));
  return [...fireWarnings, ...(groupWarningsByItem(warnings).get(item.id) ?? [])];
}
