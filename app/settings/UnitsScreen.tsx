import Ruler from 'lucide-react-native/icons/ruler';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wind from 'lucide-react-native/icons/wind';

import { Card, ScrollScreen, Text } from '~/components/ui';
import { PreferenceRow, useUpdateSettings } from '~/features/settings';
import { useFormatter } from '~/hooks/useFormatter';
import { lengthUnits, temperatureUnits, windUnits } from '~/lib/units';

export function UnitsScreen() {
  const { t, units } = useFormatter();
  const updateSettings = useUpdateSettings();
  return (
    <ScrollScreen title={t('units.title')}>
      <Card className="gap-5">
        <PreferenceRow
          icon={Ruler}
          label={t('units.length')}
          hint={t('units.lengthHint')}
          options={lengthUnits.map((value) => ({ value, label: t(`units.names.${value}`) }))}
          value={units.lengthUnit}
          onChange={(lengthUnit) => updateSettings({ lengthUnit })}
        />
        <PreferenceRow
          icon={Thermometer}
          label={t('units.temperature')}
          options={temperatureUnits.map((value) => ({ value, label: t(`units.symbols.${value}`) }))}
          value={units.temperatureUnit}
          onChange={(temperatureUnit) => updateSettings({ temperatureUnit })}
        />
        <PreferenceRow
          icon={Wind}
          label={t('units.wind')}
          options={windUnits.map((value) => ({ value, label: t(`units.symbols.${value}`) }))}
          value={units.windUnit}
          onChange={(windUnit) => updateSettings({ windUnit })}
        />
      </Card>
      <Text variant="secondary" color="mutedForeground" className="px-5">
        {t('units.clockHint')}
      </Text>
    </ScrollScreen>
  );
}
