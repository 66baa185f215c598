export { getPlanSun } from './util/planSun';
export { canShade, getShadowPolygon, getSunlight, hasShadow, type Sunlight } from './util/shadows';
export type { SolarPosition } from './util/solarPosition';
export { dayPeriods, type DayPeriod, type SunSample } from './util/sunSamples';
export { findWesternSun, type WesternSun } from './util/westernSun';
