import { StackScreen } from '~/components/ui';

export function ChecklistScreen() {
  return <StackScreen title="Checklist" />;
}
