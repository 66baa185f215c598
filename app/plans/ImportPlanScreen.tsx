import { StackScreen } from '~/components/ui';

export function ImportPlanScreen() {
  return <StackScreen title="ImportPlan" />;
}
