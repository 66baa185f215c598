import { StackScreen } from '~/components/ui';

export function DiaryEntryScreen() {
  return <StackScreen title="DiaryEntry" />;
}
