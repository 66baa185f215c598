import { StackScreen } from '~/components/ui';

export function ShareScreen() {
  return <StackScreen title="Share" />;
}
