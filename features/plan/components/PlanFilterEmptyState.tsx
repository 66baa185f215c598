import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Tent from 'lucide-react-native/icons/tent';

import { Button, EmptyState, IconBadge } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';

import type { PlanFilter } from '../util/planList';

const filterIcons = { active: Tent, draft: PencilRuler, ready: CircleCheck, archived: Archive };

interface PlanFilterEmptyStateProps {
  filter: PlanFilter;
  onChangeFilter: (filter: PlanFilter) => void;
}

/** Shown when there are plans, but none that matches `filter`. */
export function PlanFilterEmptyState({ filter, onChangeFilter }: PlanFilterEmptyStateProps) {
  const { t } = useTranslation();
  const suggestedFilter = filter === 'active' ? 'archived' : 'active';
  return (
    <EmptyState
      illustration={<IconBadge icon={filterIcons[filter]} isLarge />}
      title={t(`plans.empty.${filter}.title`)}
      message={t(`plans.empty.${filter}.message`)}
      isUnderFab
    >
      <Button
        label={t(`plans.empty.show.${suggestedFilter}`)}
        variant="secondary"
        onPress={() => onChangeFilter(suggestedFilter)}
      />
    </EmptyState>
  );
}
