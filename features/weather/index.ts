export { weatherCacheRecordType } from './model/weatherCache';
