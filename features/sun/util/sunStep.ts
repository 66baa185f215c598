import { formatTime } from '~/lib/format';
import type { Translate } from '~/lib/i18n/translator';

import { formatSolarPosition, getDayPercent } from './readout';
import { formatUtcOffset } from './siteClock';
import { getSolarPosition } from './solarPosition';
import type { SunDay } from './sunDay';

/** Everything that the Sun sheet shows and that depends on the slider's step. */
export interface SunStep {
  /** One of `SunDay.steps`. */
  time: Date;
  /** The position of `time` in the day, from 0 to 100. */
  dayPercent: number;
  texts: {
    phoneTime: string;
    /** Null while the site's clock agrees with the phone's, or is unknown. */
    siteTime: string | null;
    /** Names the phone's zone. Null while the site's clock agrees with the phone's. */
    phoneZone: string | null;
    position: string;
    /** What a screen reader says for the slider. */
    sliderValue: string;
  };
}

export function describeSunStep(day: SunDay, time: Date, t: Translate): SunStep {
  const phoneTime = formatTime(time);
  const siteClockTime = day.siteClock?.(time);
  const isSameClock = siteClockTime === phoneTime;
  const siteTime =
    siteClockTime && !isSameClock ? t('sun.siteTime', { time: siteClockTime }) : null;
  const position = formatSolarPosition(getSolarPosition(time, day.coordinates), t);
  return {
    time,
    dayPercent: getDayPercent(time, day.daylight),
    texts: {
      phoneTime,
      siteTime,
      phoneZone: isSameClock ? null : t('sun.phoneTime', { offset: formatUtcOffset(time) }),
      position,
      sliderValue: [phoneTime, siteTime, position].filter(Boolean).join(', '),
    },
  };
}
