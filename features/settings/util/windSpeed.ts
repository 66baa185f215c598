import type { Translate } from '~/lib/i18n/translator';
import { roundTo } from '~/lib/math';

import type { WindUnit } from '../model/settings';

const kmhPerMs = 3.6;

/** "5.4 m/s" or "19 km/h". */
export function formatWindSpeed(speedMs: number, windUnit: WindUnit, t: Translate): string {
  const speed = windUnit === 'kmh' ? Math.round(speedMs * kmhPerMs) : roundTo(speedMs, 1);
  return `${speed} ${t(`common.units.${windUnit}`)}`;
}
