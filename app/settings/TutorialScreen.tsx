import { StackScreen } from '~/components/ui';

export function TutorialScreen() {
  return <StackScreen title="Tutorial" />;
}
