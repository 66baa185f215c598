import Calendar from 'lucide-react-native/icons/calendar';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Wind from 'lucide-react-native/icons/wind';
import { View } from 'react-native';

import { Card, CardTitle, IconText, Text } from '~/components/ui';
import type { PlacedItem, PlanWithItems } from '~/features/plan';
import { FittedPlanScene, ItemPreview } from '~/features/scene';
import { getPlanSun } from '~/features/sun';
import { formatWind } from '~/features/weather';
import { useFormatter } from '~/hooks/useFormatter';
import { useTranslation } from '~/hooks/useTranslation';
import { getCoordinates } from '~/lib/coordinates';
import type { Translate } from '~/lib/i18n/translator';
import { getItemTypeName } from '~/lib/items/itemName';
import { roundTo } from '~/lib/math';

function groupByTypeName(items: PlacedItem[], t: Translate) {
  const groups = new Map<string, { name: string; firstItem: PlacedItem; count: number }>();
  for (const item of items) {
    const name = getItemTypeName(item, t);
    const group = groups.get(name) ?? { name, firstItem: item, count: 0 };
    groups.set(name, { ...group, count: group.count + 1 });
  }
  return [...groups.values()];
}

function ItemSummary({ items }: { items: PlacedItem[] }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      <CardTitle title={t('planFile.import.itemCount', { count: items.length })} />
      <View className="flex-row flex-wrap gap-2">
        {groupByTypeName(items, t).map(({ name, firstItem, count }) => (
          <View
            key={name}
            className="max-w-full flex-row items-center gap-2 rounded-field bg-muted py-1.5 pl-2 pr-3"
          >
            <ItemPreview template={firstItem} sizePx={24} />
            <Text variant="secondary" className="shrink font-semibold">
              {count > 1 ? `${name} × ${count}` : name}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

export function PlanFilePreview({ plan, items }: PlanWithItems) {
  const formatter = useFormatter();
  const coordinates = getCoordinates(plan);
  return (
    <>
      <Card className="overflow-hidden p-0">
        <View className="aspect-[5/4]">
          <FittedPlanScene
            outline={plan.outline}
            items={items}
            households={plan.households}
            northBearing={plan.northBearing}
            solarPosition={getPlanSun(plan)?.solarPosition}
            paddingPx={28}
            showGrid
            showLabels
            showCompass
          />
        </View>
        <View className="gap-1.5 p-card">
          <Text role="heading" variant="heading">
            {plan.name}
          </Text>
          <View className="flex-row flex-wrap gap-x-4 gap-y-1.5">
            {plan.siteName ? <IconText icon={MapPin} text={plan.siteName} /> : null}
            <IconText icon={Calendar} text={formatter.formatStay(plan)} />
            {coordinates && (
              <IconText
                icon={LocateFixed}
                text={`${roundTo(coordinates.lat, 4)}, ${roundTo(coordinates.lon, 4)}`}
              />
            )}
            {plan.wind && <IconText icon={Wind} text={formatWind(plan.wind, formatter)} />}
          </View>
        </View>
      </Card>
      {items.length > 0 && <ItemSummary items={items} />}
    </>
  );
}
