import { StackScreen } from '~/components/ui';

export function GearFormScreen() {
  return <StackScreen title="GearForm" />;
}
