import { useShallow } from 'zustand/react/shallow';

import { useCollection, useRecordSelector } from '~/hooks/useDatabase';
import { useServices } from '~/hooks/useServices';
import { getRegionalUnits, type Units } from '~/lib/units';

import { defaultSettings, settingsId, settingsRecordType, type Settings } from '../model/settings';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useRecordSelector(
    settingsRecordType,
    (records) => (records.get(settingsId) ?? defaultSettings)[name],
  );
}

/** Undefined on a new install, whose units follow the phone's region until settings are stored. */
export function useUnits(): Units | undefined {
  return useRecordSelector(
    settingsRecordType,
    useShallow((records) => {
      const settings = records.get(settingsId);
      if (!settings) return undefined;
      const { lengthUnit, temperatureUnit, windUnit } = settings;
      return { lengthUnit, temperatureUnit, windUnit };
    }),
  );
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const collection = useCollection(settingsRecordType);
  const { system } = useServices();
  return (changes) => {
    const settings = collection.get(settingsId) ?? {
      ...defaultSettings,
      ...getRegionalUnits(system.getRegionalSettings()),
    };
    void collection.save({ ...settings, ...changes });
  };
}

/** Unreadable settings prove an earlier launch, so they count as seen. */
export function useIsTutorialSeen(): boolean {
  const isUnreadable = useCollection(settingsRecordType).isUnreadable(settingsId);
  return useSetting('tutorialSeen') || isUnreadable;
}
