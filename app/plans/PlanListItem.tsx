import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { useChecklistProgress } from '~/features/checklist';
import { ReturnVisitRow } from '~/features/diary';
import { CompactPlanCard, NextTripCard, type PlanRecord } from '~/features/plan';
import { PlanThumbnail } from '~/features/scene';

import type { TabRouteProps } from '../navigation/routes';

interface PlanListItemProps {
  record: PlanRecord;
  /** YYYY-MM-DD. */
  today: string;
  isNextTrip: boolean;
  onOpenMenu: (planId: string) => void;
}

/** Memoized, so that an autosave of one plan redraws one thumbnail. */
export const PlanListItem = memo(function PlanListItem({
  record: { plan, items },
  today,
  isNextTrip,
  onOpenMenu,
}: PlanListItemProps) {
  const navigation = useNavigation<TabRouteProps<'Plans'>['navigation']>();
  const checklistProgress = useChecklistProgress(plan.id);
  const PlanCard = isNextTrip ? NextTripCard : CompactPlanCard;
  return (
    <PlanCard
      plan={plan}
      today={today}
      thumbnail={
        <PlanThumbnail plan={plan} items={items} paddingPx={isNextTrip ? 14 : undefined} />
      }
      checklistProgress={checklistProgress}
      footer={
        <ReturnVisitRow
          trip={plan}
          onOpenEntry={(entryId) => navigation.navigate('DiaryEntry', { entryId })}
        />
      }
      onOpen={() => navigation.navigate('Editor', { planId: plan.id })}
      onOpenMenu={() => onOpenMenu(plan.id)}
      onOpenChecklist={() => navigation.navigate('Checklist', { planId: plan.id })}
    />
  );
});
