import { TabScreen } from '~/components/ui';

export function SettingsScreen() {
  return <TabScreen title="Settings" />;
}
