import { StackScreen } from '~/components/ui';

export function DiaryFormScreen() {
  return <StackScreen title="DiaryForm" />;
}
