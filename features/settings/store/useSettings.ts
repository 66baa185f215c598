import { useCollection, useRecordSelector } from '~/hooks/useDatabase';

import { defaultSettings, settingsId, settingsRecordType, type Settings } from '../model/settings';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useRecordSelector(
    settingsRecordType,
    (records) => (records.get(settingsId) ?? defaultSettings)[name],
  );
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const collection = useCollection(settingsRecordType);
  return (changes) => {
    void collection.save({ ...(collection.get(settingsId) ?? defaultSettings), ...changes });
  };
}

/** Unreadable settings prove an earlier launch, so they count as seen. */
export function useIsTutorialSeen(): boolean {
  const isUnreadable = useCollection(settingsRecordType).isUnreadable(settingsId);
  return useSetting('tutorialSeen') || isUnreadable;
}
