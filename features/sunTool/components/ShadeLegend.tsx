import { View } from 'react-native';

import { Text } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';
import { formatDuration } from '~/lib/format';
import { shadeMapColors } from '~/lib/theme/tokens';

/** `periodMinutes` is the sun on open ground, or undefined while the map is being computed. */
export function ShadeLegend({ periodMinutes }: { periodMinutes: number | undefined }) {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <View className="h-2.5 flex-row overflow-hidden rounded-full">
        {shadeMapColors.map((color) => (
          <View key={color} className="flex-1" style={{ backgroundColor: color }} />
        ))}
      </View>
      <View className="flex-row justify-between gap-3">
        <Text variant="caption" color="mutedForeground" className="shrink">
          {t('sun.shadeMap.fullShade')}
        </Text>
        <Text variant="caption" color="mutedForeground" isTabular className="shrink text-right">
          {periodMinutes === undefined
            ? t('sun.shadeMap.fullSun')
            : t('sun.shadeMap.fullSunWithDuration', { duration: formatDuration(periodMinutes, t) })}
        </Text>
      </View>
    </View>
  );
}
