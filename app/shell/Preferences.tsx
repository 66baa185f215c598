import { StatusBar } from 'expo-status-bar';
import { colorScheme as nativeColorScheme } from 'nativewind';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { shallow } from 'zustand/shallow';

import { ThemeScope } from '~/components/ui';
import { useSetting, useUnits, type Settings } from '~/features/settings';
import { useAppStateChange } from '~/hooks/useAppStateChange';
import { FormatterContext } from '~/hooks/useFormatter';
import { useServices } from '~/hooks/useServices';
import { createFormatter } from '~/lib/formatter';
import { resolveLanguage } from '~/lib/i18n/language';
import { getRegionalUnits, type Units } from '~/lib/units';

interface PreferencesProps extends Partial<Pick<Settings, 'language' | 'appearance'>> {
  units?: Units;
  children: ReactNode;
}

function useDeviceLocale() {
  const { system } = useServices();
  const readLocale = () => ({
    language: resolveLanguage(system.getLanguageTags()),
    ...system.getRegionalSettings(),
  });
  const [locale, setLocale] = useState(readLocale);
  // Android changes its language, and both platforms their clock style, without a restart.
  useAppStateChange(() => {
    const newLocale = readLocale();
    if (!shallow(locale, newLocale)) setLocale(newLocale);
  });
  return locale;
}

/** Provides the language, units and colour scheme; each follows the device unless it is given. */
export function DevicePreferences({
  language = 'system',
  appearance = 'system',
  units,
  children,
}: PreferencesProps) {
  const locale = useDeviceLocale();
  const formatter = useMemo(
    () =>
      createFormatter({
        language: language === 'system' ? locale.language : language,
        units: units ?? getRegionalUnits(locale),
        uses24HourClock: locale.uses24HourClock,
      }),
    [language, locale, units],
  );
  const deviceColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? deviceColorScheme : appearance;

  // System pickers, the share sheet and Android's navigation bar follow the native setting.
  useEffect(() => nativeColorScheme.set(appearance), [appearance]);

  return (
    <FormatterContext value={formatter}>
      <ThemeScope colorScheme={colorScheme} className="flex-1 bg-background">
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeScope>
    </FormatterContext>
  );
}

export function StoredPreferences({ children }: { children: ReactNode }) {
  return (
    <DevicePreferences
      language={useSetting('language')}
      appearance={useSetting('appearance')}
      units={useUnits()}
    >
      {children}
    </DevicePreferences>
  );
}
