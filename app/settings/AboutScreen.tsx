import { StackScreen } from '~/components/ui';

export function AboutScreen() {
  return <StackScreen title="About" />;
}
