export { settingsRecordType, type Settings, type WindUnit } from './model/settings';
export { useSetting, useUpdateSettings } from './store/useSettings';
export { formatWindSpeed } from './util/windSpeed';
