import CopyPlus from 'lucide-react-native/icons/copy-plus';
import X from 'lucide-react-native/icons/x';

import { compactFontScale, IconButton, Notice, StackScreen } from '~/components/ui';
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

import { useDuplicatePlan } from '../actions/useDuplicatePlan';
import type { StackRouteProps } from '../navigation/routes';

export function PlanFormScreen({ navigation, route }: StackRouteProps<'PlanForm'>) {
  const { t } = useTranslation();
  const plan = useRecord(planRecordType, route.params?.planId)?.plan;
  const layout = useRecord(diaryRecordType, route.params?.layoutEntryId)?.planSnapshot;
  const isEditing = plan !== undefined && !layout;
  const earlierPlans = [
    ...useRecords(planRecordType).map((record) => record.plan),
    ...useRecords(diaryRecordType).map((entry) => entry.planSnapshot.plan),
  ]
    .filter(({ id }) => id !== plan?.id)
    .sort((first, second) => compareCodeUnits(second.tripDate, first.tripDate));
  const createPlan = useCreatePlan();
  const updatePlan = useUpdatePlan();
  const duplicatePlan = useDuplicatePlan();

  async function savePlan(details: PlanDetails) {
    if (layout) return duplicatePlan(layout, details);
    if (!plan) return createPlan(details);
    return (await updatePlan(plan.id, details)) ? plan : null;
  }

  function leaveForm(planId: string) {
    if (isEditing) navigation.goBack();
    else navigation.popTo('Editor', { planId });
  }

  return (
    <StackScreen title={t(isEditing ? 'plans.menu.edit' : 'plans.create')}>
      <PlanForm
        plan={plan}
        earlierPlans={earlierPlans}
        layoutPlan={layout?.plan}
        footerNote={
          layout && (
            <Notice
              icon={CopyPlus}
              tone="primary"
              message={t('diary.reuse.chosen', { name: layout.plan.name })}
              maxFontSizeMultiplier={compactFontScale}
              action={
                <IconButton
                  label={t('diary.reuse.remove')}
                  icon={X}
                  onPress={() => navigation.setParams({ layoutEntryId: undefined })}
                />
              }
            />
          )
        }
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
