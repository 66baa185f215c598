import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Backpack from 'lucide-react-native/icons/backpack';
import BookOpen from 'lucide-react-native/icons/book-open';
import Settings from 'lucide-react-native/icons/settings';
import Tent from 'lucide-react-native/icons/tent';

import { BottomBar } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';

import { DiaryScreen } from '../diary/DiaryScreen';
import { GearScreen } from '../gear/GearScreen';
import { PlansScreen } from '../plans/PlansScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import type { TabParams } from './routes';

const Tabs = createBottomTabNavigator<TabParams>();

const tabs = [
  { name: 'Plans', labelKey: 'common.tabs.plans', icon: Tent, component: PlansScreen },
  { name: 'Gear', labelKey: 'common.tabs.gear', icon: Backpack, component: GearScreen },
  { name: 'Diary', labelKey: 'common.tabs.diary', icon: BookOpen, component: DiaryScreen },
  { name: 'Settings', labelKey: 'common.tabs.settings', icon: Settings, component: SettingsScreen },
] as const;

function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <BottomBar
      variant="tabs"
      buttons={tabs.map(({ name, labelKey, icon }, index) => ({
        label: t(labelKey),
        icon,
        isActive: index === state.index,
        onPress: () => navigation.navigate(name),
      }))}
    />
  );
}

export function HomeTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
