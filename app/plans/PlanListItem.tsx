import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { useChecklistProgress } from '~/features/checklist';
import { ReturnVisitRow } from '~/features/diary';
import { CompactPlanCard, NextTripCard, type PlanRecord } from '~/features/plan';
import { PlanThumbnail } from '~/features/scene';
import { StayWeatherRow } from '~/features/weather';

import type { TabRouteProps } from '../navigation/routes';
import { GroupRow, TripDiaryRow } from './planCardRows';

interface PlanListItemProps {
  record: PlanRecord;
  /** YYYY-MM-DD. */
  today: string;
  isNextTrip: boolean;
  isPastTrip: boolean;
  onOpenMenu: (planId: string) => void;
}

/** Memoized, so that an autosave of one plan redraws one thumbnail. */
export const PlanListItem = memo(function PlanListItem({
  record: { plan, items },
  today,
  isNextTrip,
  isPastTrip,
  onOpenMenu,
}: PlanListItemProps) {
  const navigation = useNavigation<TabRouteProps<'Plans'>['navigation']>();
  const checklistProgress = useChecklistProgress(plan.id);
  const PlanCard = isNextTrip ? NextTripCard : CompactPlanCard;
  const openEntry = (entryId: string) => navigation.navigate('DiaryEntry', { entryId });
  return (
    <PlanCard
      plan={plan}
      today={today}
      thumbnail={
        <PlanThumbnail plan={plan} items={items} paddingPx={isNextTrip ? 14 : undefined} />
      }
      checklistProgress={checklistProgress}
      footer={
        isPastTrip ? (
          <TripDiaryRow
            plan={plan}
            onOpenEntry={openEntry}
            onCreateEntry={() => navigation.navigate('DiaryForm', { planId: plan.id })}
          />
        ) : (
          <>
            {isNextTrip && (
              <StayWeatherRow
                plan={plan}
                onPress={() =>
                  navigation.navigate('Editor', { planId: plan.id, sheetId: 'weather' })
                }
              />
            )}
            <GroupRow
              plan={plan}
              items={items}
              onPress={() => navigation.navigate('Group', { planId: plan.id })}
            />
            <ReturnVisitRow trip={plan} onOpenEntry={openEntry} />
          </>
        )
      }
      onOpen={() => navigation.navigate('Editor', { planId: plan.id })}
      onOpenMenu={() => onOpenMenu(plan.id)}
      onOpenChecklist={() => navigation.navigate('Checklist', { planId: plan.id })}
    />
  );
});
