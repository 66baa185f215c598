import { TabScreen } from '~/components/ui';

export function GearScreen() {
  return <TabScreen title="Gear" />;
}
