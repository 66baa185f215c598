export { PolarNightNotice } from './components/PolarNightNotice';
export { getDaylight, isSolarMidnight, type Daylight, type TimeInterval } from './util/daylight';
export { computeExposure, getTotalMinutes, hasExposure } from './util/exposure';
export { getPlanSun, getSliderSteps, toSunOffsetMinutes, toSunTime } from './util/planSun';
export { getPlaybackFrame, type PlaybackFrame } from './util/playback';
export {
  formatReadout,
  formatSolarPosition,
  formatSunIntervals,
  formatSunMinutes,
  getDayPercent,
  getReadout,
} from './util/readout';
export { computeBandedShadeMap, type BandedShadeMap, type ShadeBand } from './util/shadeBands';
export { getSunMinutesAt, type ShadeMapInput } from './util/shadeMap';
export { formatShadeSummary } from './util/shadeSummary';
export { getSunlight, groundPlane } from './util/shadows';
export { getSkylineElevationDeg } from './util/skyline';
export { getSolarPosition, isSunVisible, type SolarPosition } from './util/solarPosition';
export { createSunDay, type SunDay } from './util/sunDay';
export {
  dayPeriods,
  getSunSample,
  getSunSamples,
  type DayPeriod,
  type SunSample,
  type SunSite,
} from './util/sunSamples';
export { findWesternSun, type WesternSun } from './util/westernSun';
