import { StackScreen } from '~/components/ui';

export function PlanFormScreen() {
  return <StackScreen title="PlanForm" />;
}
