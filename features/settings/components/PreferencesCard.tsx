import Languages from 'lucide-react-native/icons/languages';
import Ruler from 'lucide-react-native/icons/ruler';
import SunMoon from 'lucide-react-native/icons/sun-moon';

import { Card, CardTitle, ListRow } from '~/components/ui';
import { useFormatter } from '~/hooks/useFormatter';

import { appearances } from '../model/settings';
import { useSetting, useUpdateSettings } from '../store/useSettings';
import { PreferenceRow } from './PreferenceRow';

export function PreferencesCard({ onOpenUnits }: { onOpenUnits: () => void }) {
  const { t, units } = useFormatter();
  const updateSettings = useUpdateSettings();
  return (
    <Card className="gap-3.5">
      <CardTitle title={t('settings.preferences')} />
      <ListRow
        icon={Ruler}
        label={t('units.title')}
        description={[
          t(`units.names.${units.lengthUnit}`),
          t(`units.symbols.${units.temperatureUnit}`),
          t(`units.symbols.${units.windUnit}`),
        ].join(' · ')}
        hasChevron
        onPress={onOpenUnits}
      />
      <PreferenceRow
        icon={Languages}
        label={t('settings.language')}
        // Each language is named in itself, so it can be found from the other one.
        options={[
          { value: 'system', label: t('settings.deviceLanguage') },
          { value: 'zh-TW', label: '繁體中文' },
          { value: 'en', label: 'English' },
        ]}
        value={useSetting('language')}
        onChange={(language) => updateSettings({ language })}
      />
      <PreferenceRow
        icon={SunMoon}
        label={t('settings.appearance')}
        options={appearances.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
        value={useSetting('appearance')}
        onChange={(appearance) => updateSettings({ appearance })}
      />
    </Card>
  );
}
