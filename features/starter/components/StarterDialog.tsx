import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Dialog, Stepper, Text } from '~/components/ui';
import type { Plan } from '~/features/plan';
import { PlanThumbnail } from '~/features/scene';
import { useFormatter } from '~/hooks/useFormatter';
import { useIsLayoutStacked } from '~/hooks/useIsLayoutStacked';
import { useServices } from '~/hooks/useServices';
import { useTranslation } from '~/hooks/useTranslation';
import { clamp } from '~/lib/math';
import { cn } from '~/lib/theme/cn';

import { createGroupLayout, groupHouseholdCounts } from '../model/groupLayout';
import {
  starterLayouts,
  type Layout,
  type StarterLayout,
  type StarterName,
} from '../model/starterLayouts';
import { createStarterLayout, fitLayoutToOutline } from '../util/starterPlacement';

const noBreakSpace = '\u00a0';

interface StarterCardProps {
  name: StarterName;
  starter: StarterLayout;
  plan: Plan;
  onChoose: (layout: Layout) => void;
}

function StarterCard({ name, starter, plan, onChoose }: StarterCardProps) {
  const { t, formatSize } = useFormatter();
  const { generateId } = useServices();
  const isStacked = useIsLayoutStacked();
  const [ownLayout] = useState(() =>
    createStarterLayout(starter, { planId: plan.id, generateId, group: plan }),
  );
  const layout = fitLayoutToOutline(ownLayout, plan.outline);
  const { outline, items, households } = layout ?? ownLayout;

  const title = t(`starter.names.${name}`);
  const size = formatSize({ shape: 'rect', width: starter.widthM, length: starter.lengthM });
  const description = layout
    ? t(`starter.descriptions.${name}`, { householdCount: starter.householdCount ?? 0 })
    : t('starter.tooLarge', { size: size.replace(/ /g, noBreakSpace) });

  return (
    <Pressable
      role="button"
      aria-label={title}
      accessibilityHint={description}
      disabled={!layout}
      onPress={() => layout && onChoose(layout)}
      className={cn(
        'gap-3 rounded-tile bg-background p-2 active:opacity-70',
        !isStacked && 'flex-row items-center',
      )}
    >
      <View
        className={cn(
          'h-[88px] overflow-hidden rounded-field',
          !isStacked && 'w-[42%]',
          !layout && 'opacity-40',
        )}
      >
        <PlanThumbnail plan={{ ...plan, outline, households }} items={items} />
      </View>
      <View className={cn('gap-0.5', isStacked ? 'px-1' : 'flex-1')}>
        <Text variant="subheading" color={layout ? 'foreground' : 'mutedForeground'}>
          {title}
        </Text>
        <Text variant="secondary" color="mutedForeground">
          {description}
        </Text>
        {plan.outline.length === 0 && (
          <Text variant="secondary" color="primary" isTabular className="font-semibold">
            {size}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

export function StarterDialog({
  plan,
  onChoose,
  onClose,
}: Pick<StarterCardProps, 'plan' | 'onChoose'> & { onClose: () => void }) {
  const { t } = useTranslation();
  const { min, max } = groupHouseholdCounts;
  const [householdCount, setHouseholdCount] = useState(
    clamp(plan.households?.length || groupHouseholdCounts.default, min, max),
  );
  const cardProps = { plan, onChoose };
  return (
    <Dialog title={t('starter.open')} onClose={onClose}>
      <Text variant="secondary" color="mutedForeground">
        {t(`starter.${plan.outline.length > 0 ? 'ownOutlineHint' : 'newOutlineHint'}`)}
      </Text>
      <StarterCard name="solo" starter={starterLayouts.solo} {...cardProps} />
      <StarterCard name="family" starter={starterLayouts.family} {...cardProps} />
      <View className="rounded-tile bg-background">
        <StarterCard
          key={householdCount}
          name="group"
          starter={createGroupLayout(householdCount)}
          {...cardProps}
        />
        <View className="flex-row flex-wrap items-center justify-between gap-2 pb-2 pl-3 pr-2">
          <Text className="font-medium">{t('starter.householdCount')}</Text>
          <Stepper
            label={t('starter.householdCount')}
            value={householdCount}
            min={min}
            max={max}
            onChange={setHouseholdCount}
          />
        </View>
      </View>
    </Dialog>
  );
}
