import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import Users from 'lucide-react-native/icons/users';

import { Button } from '~/components/ui';
import { useEditorPlan, useItems, type EditorTool } from '~/features/editor';
import { seedGroupGear } from '~/features/group';
import { getGroupGear } from '~/features/plan';
import { useTranslation } from '~/hooks/useTranslation';

import type { StackParams } from '../navigation/routes';
import { StarterHouseholdSync } from './StarterHouseholdSync';

/** Absent from a plan without households. The editor saves its edits when it loses focus. */
function GroupButton() {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<StackParams>>();
  const plan = seedGroupGear({ plan: useEditorPlan(), items: useItems() }, t);
  const count = plan.households?.length ?? 0;
  if (count === 0) return null;

  const rowCount = getGroupGear(plan, undefined).length;
  const labels = [
    t('group.householdCount', { count }),
    rowCount > 0 && t('group.unclaimedCount', { rowCount }),
  ];
  return (
    <Button
      label={labels.filter(Boolean).join(' · ')}
      icon={Users}
      variant="secondary"
      size="small"
      onPress={() => navigation.navigate('Group', { planId: plan.id })}
    />
  );
}

export const groupTool: EditorTool = {
  sheets: {},
  Provider: StarterHouseholdSync,
  SelectActions: GroupButton,
};
