import { TabScreen } from '~/components/ui';

export function DiaryScreen() {
  return <TabScreen title="Diary" />;
}
