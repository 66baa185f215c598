import { StackScreen } from '~/components/ui';
import { PlanChecklist } from '~/features/checklist';
import { planRecordType, useUpdatePlan } from '~/features/plan';
import { SceneIllustration } from '~/features/scene';
import { useRecord } from '~/hooks/useDatabase';
import { useServices } from '~/hooks/useServices';
import { useTranslation } from '~/hooks/useTranslation';

import type { StackRouteProps } from '../navigation/routes';

export function ChecklistScreen({ route }: StackRouteProps<'Checklist'>) {
  const { planId } = route.params;
  const { t } = useTranslation();
  const { haptics } = useServices();
  const planRecord = useRecord(planRecordType, planId);
  const updatePlan = useUpdatePlan();

  async function markPlanReady() {
    if (await updatePlan(planId, { status: 'ready' })) haptics.playSuccess();
  }

  if (!planRecord) return <StackScreen title={t('checklist.title')} />;
  return (
    <PlanChecklist
      planRecord={planRecord}
      emptyIllustration={<SceneIllustration subject="gear" />}
      onMarkReady={markPlanReady}
    />
  );
}
