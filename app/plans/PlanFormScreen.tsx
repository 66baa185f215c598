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
  type PlanRecord,
} from '~/features/plan';
import { useConfirm } from '~/hooks/useConfirm';
import { useRecord, useRecords } from '~/hooks/useDatabase';
import { useTranslation } from '~/hooks/useTranslation';
import { compareCodeUnits } from '~/lib/text';

import { useDuplicatePlan } from '../actions/useDuplicatePlan';
import type { StackRouteProps } from '../navigation/routes';

export function PlanFormScreen({ navigation, route }: StackRouteProps<'PlanForm'>) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const editedRecord = useRecord(planRecordType, route.params?.planId);
  const plan = editedRecord?.plan;
  const layout = useRecord(diaryRecordType, route.params?.layoutEntryId)?.planSnapshot;
  const earlierPlans = [
    ...useRecords(planRecordType).map((record) => record.plan),
    ...useRecords(diaryRecordType).map((entry) => entry.planSnapshot.plan),
  ]
    .filter(({ id }) => id !== plan?.id)
    .sort((first, second) => compareCodeUnits(second.tripDate, first.tripDate));
  const createPlan = useCreatePlan();
  const updatePlan = useUpdatePlan();
  const duplicatePlan = useDuplicatePlan();

  async function confirmReplacement({
    plan: { outline },
    items,
    draftVertices,
    tracing,
  }: PlanRecord) {
    const isBlank = outline.length + items.length + draftVertices.length === 0 && !tracing;
    if (isBlank) return true;
    return confirm({
      title: t('diary.reuse.replaceTitle'),
      message: t('diary.reuse.replaceMessage'),
      confirmLabel: t('diary.reuse.replace'),
      isDestructive: true,
    });
  }

  async function savePlan(details: PlanDetails) {
    if (layout) {
      if (editedRecord && !(await confirmReplacement(editedRecord))) return null;
      return duplicatePlan(layout, details, plan);
    }
    if (!plan) return createPlan(details);
    return (await updatePlan(plan.id, details)) ? plan : null;
  }

  function leaveForm(planId: string) {
    if (!plan) return navigation.popTo('Editor', { planId });
    if (!layout) return navigation.goBack();
    // An editor below has the mode, viewport and history of the replaced layout.
    navigation.popToTop();
    navigation.navigate('Editor', { planId });
  }

  return (
    <StackScreen title={t(plan ? 'plans.menu.edit' : 'plans.create')}>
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
