import { StackScreen } from '~/components/ui';
import { diaryRecordType, ReturnVisitNotes } from '~/features/diary';
import {
  PlanForm,
  planRecordType,
  useCreatePlan,
  useUpdatePlan,
  type PlanDetails,
} from '~/features/plan';
import { useRecord, useRecords } from '~/hooks/useDatabase';
import { useTranslation } from '~/hooks/useTranslation';
import { compareCodeUnits } from '~/lib/text';

import type { StackRouteProps } from '../navigation/routes';

export function PlanFormScreen({ navigation, route }: StackRouteProps<'PlanForm'>) {
  const { t } = useTranslation();
  const plan = useRecord(planRecordType, route.params?.planId)?.plan;
  const earlierPlans = [
    ...useRecords(planRecordType).map((record) => record.plan),
    ...useRecords(diaryRecordType).map((entry) => entry.planSnapshot.plan),
  ]
    .filter(({ id }) => id !== plan?.id)
    .sort((first, second) => compareCodeUnits(second.tripDate, first.tripDate));
  const createPlan = useCreatePlan();
  const updatePlan = useUpdatePlan();

  async function savePlan(details: PlanDetails) {
    if (!plan) return createPlan(details);
    return (await updatePlan(plan.id, details)) ? plan : null;
  }

  function leaveForm(planId: string) {
    if (plan) navigation.goBack();
    else navigation.replace('Editor', { planId });
  }

  return (
    <StackScreen title={t(plan ? 'plans.menu.edit' : 'plans.create')}>
      <PlanForm
        plan={plan}
        earlierPlans={earlierPlans}
        renderSiteNote={(site, field) => (
          <ReturnVisitNotes
            matchedBy={field}
            trip={{ ...site, id: plan?.id }}
            onOpenEntry={(entryId) => navigation.navigate('DiaryEntry', { entryId })}
          />
        )}
        onSave={savePlan}
        onSaved={leaveForm}
      />
    </StackScreen>
  );
}
