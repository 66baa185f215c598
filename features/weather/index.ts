export { loadForecast } from './api/loadForecast';
export { createMetWeatherSource } from './api/metWeatherSource';
export { WeatherPanel } from './components/WeatherPanel';
export { usePlanWeather } from './hooks/usePlanWeather';
export { weatherCacheRecordType } from './model/weatherCache';
export { formatWind, formatWindSource } from './util/formatWeather';
export type { Wind } from '~/features/layoutCheck';
export type { CurrentWind, PeakWeather, PlanWeather } from './util/planWeather';
