import type { PlacedItem } from '~/features/plan/model/placedItem';
import { fireClearanceM } from '~/features/plan/util/clearances';
import { formatCompassPoint, formatFootprintSize, formatTime } from '~/lib/format';
import { toBearing } from '~/lib/geometry/angle';
import { getFrontAngle } from '~/lib/geometry/footprint';
import type { Translate } from '~/lib/i18n/translator';
import { roundTo } from '~/lib/math';

import type { LayoutWarning } from './layoutWarnings';

/** Where a tent's door or a tarp's low edge faces. For other kinds, the size. */
export function describeItem(item: PlacedItem, northBearing: number, t: Translate): string {
  const frontBearingDeg = toBearing(getFrontAngle(item), northBearing);
  if (item.kind === 'tent') {
    return t('panels.inspector.doorFaces', { direction: formatCompassPoint(frontBearingDeg, t) });
  }
  if (item.kind === 'tarp') {
    const direction = formatCompassPoint(frontBearingDeg + 180, t);
    return t('panels.inspector.lowEdgeFaces', { direction });
  }
  return formatFootprintSize(item);
}

export function formatPosition({ x, y, rotation }: PlacedItem, t: Translate): string {
  return t('panels.check.position', {
    x: roundTo(x, 1),
    y: roundTo(y, 1),
    rotation: Math.round(rotation),
  });
}

export function formatWarning({ type, start }: LayoutWarning, t: Translate): string {
  return t(`panels.warnings.${type}`, {
    clearance: fireClearanceM,
    time: start ? formatTime(start) : '',
  });
}

export function formatWarningCount(count: number, t: Translate): string {
  return count > 0 ? t('panels.check.warningCount', { count }) : t('panels.check.noWarnings');
}
