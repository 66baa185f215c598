import { StackScreen } from '~/components/ui';
import { GroupTrip } from '~/features/group';
import { planRecordType } from '~/features/plan';
import { useRecord } from '~/hooks/useDatabase';
import { useTranslation } from '~/hooks/useTranslation';

import type { StackRouteProps } from '../navigation/routes';

export function GroupScreen({ route }: StackRouteProps<'Group'>) {
  const { t } = useTranslation();
  const record = useRecord(planRecordType, route.params.planId);
  return (
    <StackScreen title={t('group.title')} subtitle={record?.plan.name}>
      {record && <GroupTrip plan={record.plan} items={record.items} />}
    </StackScreen>
  );
}
