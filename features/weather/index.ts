export { readForecast } from './api/loadForecast';
export { createMetWeatherSource } from './api/metWeatherSource';
export { ConditionIcon } from './components/ConditionIcon';
export { StayWeatherRow } from './components/StayWeatherRow';
export { WeatherPanel } from './components/WeatherPanel';
export { usePlanWeather, type CachedWeather } from './hooks/usePlanWeather';
export { weatherCacheRecordType, type WeatherCache } from './model/weatherCache';
export {
  formatCurrentWindSource,
  formatSummary,
  formatWind,
  formatWindSource,
} from './util/formatWeather';
export type { Wind } from '~/features/layoutCheck';
export type { CurrentWind, PlanWeather } from './util/planWeather';
