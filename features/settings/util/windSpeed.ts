import type { Translate } from '~/lib/i18n/translator';
import { roundTo } from '~/lib/math';

import { convertFromMetric, type WindUnit } from '~/lib/units';

/** "5.4 m/s" or "19 km/h". */
export function formatWindSpeed(speedMs: number, windUnit: WindUnit, t: Translate): string {
  const speed = roundTo(convertFromMetric(speedMs, windUnit), windUnit === 'ms' ? 1 : 0);
  return `${speed} ${t(`units.symbols.${windUnit}`)}`;
}
