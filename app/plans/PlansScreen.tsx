import { TabScreen } from '~/components/ui';

export function PlansScreen() {
  return <TabScreen title="Plans" />;
}
