export { createMetWeatherSource } from './api/metWeatherSource';
export { WeatherPanel } from './components/WeatherPanel';
export { weatherCacheRecordType } from './model/weatherCache';
export { formatWind, formatWindSource } from './util/formatWeather';
export type { Wind } from '~/features/layoutCheck';
