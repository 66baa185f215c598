import { StackScreen } from '~/components/ui';

export function EditorScreen() {
  return <StackScreen title="Editor" />;
}
