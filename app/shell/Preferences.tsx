import { StatusBar } from 'expo-status-bar';
import { colorScheme as nativeColorScheme } from 'nativewind';
import { useEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeScope } from '~/components/ui';
import { useSetting, type Settings } from '~/features/settings';
import { useAppStateChange } from '~/hooks/useAppStateChange';
import { useServices } from '~/hooks/useServices';
import { LanguageContext } from '~/hooks/useTranslation';
import { resolveLanguage } from '~/lib/i18n/language';

interface PreferencesProps extends Partial<Pick<Settings, 'language' | 'appearance'>> {
  children: ReactNode;
}

function useDeviceLanguage() {
  const { system } = useServices();
  const [language, setLanguage] = useState(() => resolveLanguage(system.getLanguageTags()));
  // Android changes its language without restarting the app.
  useAppStateChange(() => setLanguage(resolveLanguage(system.getLanguageTags())));
  return language;
}

/** Provides the language and colour scheme; each follows the device unless it is given. */
export function DevicePreferences({
  language = 'system',
  appearance = 'system',
  children,
}: PreferencesProps) {
  const deviceLanguage = useDeviceLanguage();
  const deviceColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? deviceColorScheme : appearance;

  // System pickers, the share sheet and Android's navigation bar follow the native setting.
  useEffect(() => nativeColorScheme.set(appearance), [appearance]);

  return (
    <LanguageContext value={language === 'system' ? deviceLanguage : language}>
      <ThemeScope colorScheme={colorScheme} className="flex-1 bg-background">
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeScope>
    </LanguageContext>
  );
}

export function StoredPreferences({ children }: { children: ReactNode }) {
  return (
    <DevicePreferences language={useSetting('language')} appearance={useSetting('appearance')}>
      {children}
    </DevicePreferences>
  );
}
