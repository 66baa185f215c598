export { CreditsCard } from './components/CreditsCard';
export { PreferenceRow } from './components/PreferenceRow';
export { PreferencesCard } from './components/PreferencesCard';
export { PrivacyCard } from './components/PrivacyCard';
export { settingsRecordType, type Settings } from './model/settings';
export { useIsTutorialSeen, useSetting, useUnits, useUpdateSettings } from './store/useSettings';
