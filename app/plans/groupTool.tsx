import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import Users from 'lucide-react-native/icons/users';

import { SheetButton, useEditorPlan, useItems, type EditorTool } from '~/features/editor';
import { formatGroupSummary } from '~/features/group';
import { useTranslation } from '~/hooks/useTranslation';

import type { StackParams } from '../navigation/routes';
import { StarterHouseholdSync } from './StarterHouseholdSync';

/** Absent from a plan without households. The editor saves its edits when it loses focus. */
function GroupButton() {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<StackParams>>();
  const plan = useEditorPlan();
  const summary = formatGroupSummary({ plan, items: useItems() }, t);
  if (!summary) return null;

  return (
    <SheetButton
      label={summary}
      icon={Users}
      onPress={() => navigation.navigate('Group', { planId: plan.id })}
    />
  );
}

export const groupTool: EditorTool = {
  sheets: {},
  providers: [StarterHouseholdSync],
  SelectActions: GroupButton,
};
