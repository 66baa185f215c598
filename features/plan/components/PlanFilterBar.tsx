import { ScrollView, View } from 'react-native';

import { Chip } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';

import { planFilters, type PlanFilter } from '../util/planList';

interface PlanFilterBarProps {
  value: PlanFilter;
  onChange: (filter: PlanFilter) => void;
}

export function PlanFilterBar({ value, onChange }: PlanFilterBarProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('plans.filterLabel')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-gutter pb-2"
      >
        {planFilters.map((filter) => (
          <Chip
            key={filter}
            label={t(`plans.filters.${filter}`)}
            isSelected={filter === value}
            onPress={() => onChange(filter)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
