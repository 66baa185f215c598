import { ActivityIndicator, Pressable, useWindowDimensions, View } from 'react-native';

import { Text } from '~/components/ui';
import type { Plan } from '~/features/plan';
import { PlanThumbnail } from '~/features/scene';
import { layoutGoals, type CampLayout } from '~/features/suggestion';
import { useTheme } from '~/hooks/useTheme';
import { useTranslation } from '~/hooks/useTranslation';
import { clamp } from '~/lib/math';
import { cn } from '~/lib/theme/cn';

interface LayoutChoicesProps {
  plan: Plan;
  layouts: CampLayout[];
  selectedIndex: number;
  /** Fills the slots of the layouts that may still arrive. */
  isSearching: boolean;
  onSelect: (index: number) => void;
}

export function LayoutChoices(props: LayoutChoicesProps) {
  const { plan, layouts, selectedIndex, isSearching, onSelect } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const heightPx = clamp(useWindowDimensions().height / 10, 56, 96);

  function renderSlot(index: number) {
    const layout = layouts[index];
    if (!layout) {
      return (
        <View
          key={`empty ${index}`}
          className={cn(
            'flex-1 items-center justify-center rounded-field border-2 border-transparent',
            isSearching && 'bg-background',
          )}
        >
          {isSearching && (
            <ActivityIndicator
              aria-label={t('suggestion.arrange.searching')}
              color={colors.primary}
            />
          )}
        </View>
      );
    }

    const name = layout.goal
      ? t(`suggestion.arrange.goals.${layout.goal}`)
      : t('suggestion.arrange.numbered', { number: index + 1 });
    return (
      <Pressable
        key={index}
        role="radio"
        aria-label={name}
        aria-checked={index === selectedIndex}
        onPress={() => onSelect(index)}
        className={cn(
          'flex-1 overflow-hidden rounded-field border-2 bg-background active:opacity-70',
          index === selectedIndex ? 'border-primary' : 'border-background',
        )}
      >
        <View style={{ height: heightPx }}>
          <PlanThumbnail plan={plan} items={layout.items} paddingPx={3} />
        </View>
        <Text variant="caption" className="py-1.5 text-center font-bold">
          {name}
        </Text>
      </Pressable>
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('suggestion.arrange.layouts')}
      className="flex-row gap-1.5"
    >
      {layoutGoals.map((_, index) => renderSlot(index))}
    </View>
  );
}
