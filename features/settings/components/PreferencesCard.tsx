import type { LucideIcon } from 'lucide-react-native';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Wind from 'lucide-react-native/icons/wind';
import { View } from 'react-native';

import { Card, CardTitle, Icon, SegmentedControl, Text, type Option } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';

import { appearances, windUnits } from '../model/settings';
import { useSetting, useUpdateSettings } from '../store/useSettings';

interface PreferenceRowProps<Value extends string> {
  icon: LucideIcon;
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function PreferenceRow<Value extends string>({ icon, ...controlProps }: PreferenceRowProps<Value>) {
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <Icon icon={icon} color="mutedForeground" size={18} />
        <Text className="flex-1 font-semibold">{controlProps.label}</Text>
      </View>
      <SegmentedControl {...controlProps} />
    </View>
  );
}

export function PreferencesCard() {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <Card className="gap-3.5">
      <CardTitle title={t('settings.preferences')} />
      <PreferenceRow
        icon={Wind}
        label={t('settings.windUnit')}
        options={windUnits.map((value) => ({ value, label: t(`common.units.${value}`) }))}
        value={useSetting('windUnit')}
        onChange={(windUnit) => updateSettings({ windUnit })}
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
