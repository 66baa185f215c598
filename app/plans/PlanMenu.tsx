import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';

import { ActionMenu, type MenuAction } from '~/components/ui';
import {
  getCopyName,
  planRecordType,
  planStatuses,
  useUpdatePlan,
  type PlanRecord,
  type PlanStatus,
} from '~/features/plan';
import { useConfirm } from '~/hooks/useConfirm';
import { useDatabase, useRecord } from '~/hooks/useDatabase';
import { useToast } from '~/hooks/useToast';
import { useTranslation } from '~/hooks/useTranslation';

import { useDeletePlan } from '../actions/deletePlan';
import { useDuplicatePlan } from '../actions/useDuplicatePlan';
import type { StackParams } from '../navigation/routes';

const statusIcons = { draft: PencilRuler, ready: CircleCheck, archived: Archive };

interface PlanMenuProps {
  planId: string;
  onClose: () => void;
  /** Called once the copy is stored. */
  onDuplicate?: (copyId: string) => void;
  /** Called once the deletion is stored. */
  onDelete?: () => void;
}

/** Open while mounted. It acts on the saved record, so save pending edits before showing it. */
export function PlanMenu({ planId, onClose, onDuplicate, onDelete }: PlanMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<StackParams>>();
  const database = useDatabase();
  const confirm = useConfirm();
  const showToast = useToast();
  const updatePlan = useUpdatePlan();
  const duplicatePlan = useDuplicatePlan();
  const deletePlan = useDeletePlan();
  const record = useRecord(planRecordType, planId);
  if (!record) return null;

  async function changeStatus(status: PlanStatus) {
    if (!(await updatePlan(planId, { status }))) return;
    void showToast({ message: t(`plans.menu.statusChanged.${status}`) });
  }

  async function createDuplicate(source: PlanRecord) {
    const plans = database.getCollection(planRecordType).getAll();
    const name = getCopyName(
      source.plan.name,
      t,
      plans.map(({ plan }) => plan.name),
    );
    const copy = await duplicatePlan(source, { name });
    if (!copy) return;
    onDuplicate?.(copy.id);
    void showToast({ message: t('plans.menu.duplicated', { name }) });
  }

  async function confirmDeletion(name: string) {
    const isConfirmed = await confirm({
      title: t('plans.menu.deleteTitle', { name }),
      message: t('plans.menu.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await deletePlan(planId))) onDelete?.();
  }

  const actions: MenuAction[] = [
    {
      label: t('plans.menu.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('PlanForm', { planId }),
    },
    {
      label: t('plans.menu.checklist'),
      icon: ListChecks,
      onPress: () => navigation.navigate('Checklist', { planId }),
    },
    {
      label: t('group.title'),
      icon: Users,
      onPress: () => navigation.navigate('Group', { planId }),
    },
    { label: t('common.duplicate'), icon: Copy, onPress: () => void createDuplicate(record) },
    ...planStatuses
      .filter((status) => status !== record.plan.status)
      .map((status) => ({
        label: t(`plans.menu.setStatus.${status}`),
        icon: statusIcons[status],
        onPress: () => void changeStatus(status),
      })),
    {
      label: t('common.delete'),
      icon: Trash,
      tone: 'destructive',
      onPress: () => void confirmDeletion(record.plan.name),
    },
  ];

  return <ActionMenu title={record.plan.name} actions={actions} onClose={onClose} />;
}
