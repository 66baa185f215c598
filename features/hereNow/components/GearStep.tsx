import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '~/components/ui';
import { gearRecordType } from '~/features/gear';
import { createItem, planRecordType, type PlacedItem } from '~/features/plan';
import { FittedPlanScene } from '~/features/scene';
import { createStarterLayout, starterLayouts, starterNames } from '~/features/starter';
import { formatNameList } from '~/features/suggestion';
import { useRecords } from '~/hooks/useDatabase';
import { useIsLayoutStacked } from '~/hooks/useIsLayoutStacked';
import { useServices } from '~/hooks/useServices';
import { useTranslation } from '~/hooks/useTranslation';
import { getItemName } from '~/lib/items/itemName';
import { getItemTraits } from '~/lib/items/itemTraits';
import { cn } from '~/lib/theme/cn';

import type { CampGear } from '../util/arrivalPlan';
import { getUsualGear } from '../util/usualGear';
import { StepLayout } from './StepLayout';

const shelterGapM = 0.5;

interface GearOption {
  title: string;
  description: string;
  gear: CampGear;
  pictureItems: PlacedItem[];
}

/** The shelters of `items`, side by side. */
function lineUpShelters(items: readonly PlacedItem[]): PlacedItem[] {
  const shelters = items.filter((item) => getItemTraits(item).isShelter);
  return shelters.map((item, index) => ({
    ...item,
    x: shelters.slice(0, index).reduce((x, { width }) => x + width + shelterGapM, item.width / 2),
  }));
}

/** The camper's own gear, when the library has a shelter, and then the starters. */
function useGearOptions(planId: string): GearOption[] {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const library = useRecords(gearRecordType);
  const plans = useRecords(planRecordType);

  const [options] = useState(() => {
    const starterOptions = starterNames.map((name) => {
      const gear = createStarterLayout(starterLayouts[name], { planId, generateId });
      const householdCount = gear.households.length;
      const description = t(`starter.descriptions.${name}`, { householdCount });
      return { title: t(`starter.names.${name}`), description, gear, pictureItems: gear.items };
    });
    const templates = getUsualGear(library, plans);
    if (templates.length === 0) return starterOptions;

    const items = templates.map((template, index) => {
      const { isRoof, isTable, isSeat } = getItemTraits(template);
      const z = isRoof ? templates.length + index : index;
      // A name on every chair would cover the camp.
      const label = isTable || isSeat ? '' : template.label;
      return createItem({ ...template, label }, { id: generateId(), planId, x: 0, y: 0, z });
    });
    const names = templates.map((template) => getItemName(template, t));
    const ownOption = {
      title: t('hereNow.gear.usual'),
      description: formatNameList(names, t),
      gear: { items, households: [] },
      pictureItems: lineUpShelters(items),
    };
    return [ownOption, ...starterOptions];
  });
  return options;
}

function GearCard({ option, onPress }: { option: GearOption; onPress: () => void }) {
  const isStacked = useIsLayoutStacked();
  const { title, description, gear, pictureItems } = option;
  return (
    <Pressable
      role="button"
      aria-label={title}
      accessibilityHint={description}
      onPress={onPress}
      className={cn(
        'grow overflow-hidden rounded-tile border border-border bg-card active:opacity-70',
        !isStacked && 'max-h-44 flex-row',
      )}
    >
      <View aria-hidden className={cn('min-h-[88px] overflow-hidden', !isStacked && 'w-[42%]')}>
        <FittedPlanScene
          outline={[]}
          items={pictureItems}
          households={gear.households}
          northBearing={0}
          paddingPx={8}
          isThumbnail
        />
      </View>
      <View className={cn('justify-center gap-0.5 px-3 py-2', !isStacked && 'flex-1')}>
        <Text variant="heading">{title}</Text>
        <Text variant="secondary" color="mutedForeground" numberOfLines={3}>
          {description}
        </Text>
      </View>
    </Pressable>
  );
}

export function GearStep(props: { planId: string; onChoose: (gear: CampGear) => void }) {
  const { t } = useTranslation();
  const options = useGearOptions(props.planId);
  return (
    <StepLayout title={t('hereNow.gear.title')} hint={t('hereNow.gear.hint')}>
      {options.map((option) => (
        <GearCard key={option.title} option={option} onPress={() => props.onChoose(option.gear)} />
      ))}
    </StepLayout>
  );
}
