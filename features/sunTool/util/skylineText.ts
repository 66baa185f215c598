import type { SunDay } from '~/features/sun/util/sunDay';
import type { Formatter } from '~/lib/formatter';
import { getCompassPoint } from '~/lib/geometry/angle';
import type { Translate } from '~/lib/i18n/translator';

import type { SkylinePoint } from './skylineEdits';

/** Such as "East: 18° high". */
export function formatRidge({ bearingDeg, elevationDeg }: SkylinePoint, t: Translate): string {
  return t('skyline.ridge', {
    direction: t(`sun.directions.${getCompassPoint(bearingDeg)}`),
    elevation: Math.round(elevationDeg),
  });
}

/** What the skyline does to the day's sun, with the campsite's clock where it differs. */
export function formatSkylineEffect(
  { skylineEffect, coordinates }: SunDay,
  { t, formatSiteTime }: Formatter,
): string {
  if (skylineEffect.kind !== 'shortenedDay') return t(`sun.skylineEffect.${skylineEffect.kind}`);
  const { clearTime, leaveTime } = skylineEffect;
  const clear = clearTime && formatSiteTime(clearTime, coordinates);
  const leave = leaveTime && formatSiteTime(leaveTime, coordinates);
  if (clear && leave) return t('sun.skylineEffect.clearsAndLeaves', { clear, leave });
  return t(clear ? 'sun.skylineEffect.clears' : 'sun.skylineEffect.leaves', {
    time: clear ?? leave ?? '',
  });
}

/** One line on a polar day or night and on the horizon. The times of a ridge are not part of it. */
export function formatDayNote({ daylight, skylineEffect }: SunDay, t: Translate): string {
  if (daylight.kind === 'polarNight') return t('sun.polarNight');
  return [
    ...(daylight.kind === 'polarDay' ? [t('sun.midnightSun')] : []),
    ...(skylineEffect.kind === 'shortenedDay'
      ? []
      : [t(`sun.skylineEffect.${skylineEffect.kind}`)]),
  ].join(' · ');
}
