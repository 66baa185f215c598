import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import { useIsTutorialSeen } from '~/features/settings';
import { useTheme } from '~/hooks/useTheme';

import { DiaryEntryScreen } from '../diary/DiaryEntryScreen';
import { DiaryFormScreen } from '../diary/DiaryFormScreen';
import { GearFormScreen } from '../gear/GearFormScreen';
import { GearImportScreen } from '../gear/GearImportScreen';
import { ChecklistScreen } from '../plans/ChecklistScreen';
import { EditorScreen } from '../plans/EditorScreen';
import { GroupScreen } from '../plans/GroupScreen';
import { HereNowScreen } from '../plans/HereNowScreen';
import { ImportPlanScreen } from '../plans/ImportPlanScreen';
import { PlanFormScreen } from '../plans/PlanFormScreen';
import { ShareScreen } from '../plans/ShareScreen';
import { AboutScreen } from '../settings/AboutScreen';
import { ImportBackupScreen } from '../settings/ImportBackupScreen';
import { TutorialScreen } from '../settings/TutorialScreen';
import { UnitsScreen } from '../settings/UnitsScreen';
import { HomeTabs } from './HomeTabs';
import type { StackParams } from './routes';
import { useIncomingFiles } from './useIncomingFiles';

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator() {
  const { colors, colorScheme } = useTheme();
  const tutorialSeen = useIsTutorialSeen();
  const navigationRef = useNavigationContainerRef<StackParams>();
  const [isReady, setIsReady] = useState(false);
  useIncomingFiles(isReady ? navigationRef : null);

  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.card },
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => setIsReady(true)}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        initialRouteName={tutorialSeen ? 'Home' : 'Tutorial'}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="Tutorial" component={TutorialScreen} />
        <Stack.Screen name="PlanForm" component={PlanFormScreen} />
        <Stack.Screen name="HereNow" component={HereNowScreen} />
        {/* iOS's swipe-back would capture a canvas drag that starts near the left edge. */}
        <Stack.Screen name="Editor" component={EditorScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Checklist" component={ChecklistScreen} />
        <Stack.Screen name="Group" component={GroupScreen} />
        <Stack.Screen name="GearForm" component={GearFormScreen} />
        <Stack.Screen name="GearImport" component={GearImportScreen} />
        <Stack.Screen name="DiaryEntry" component={DiaryEntryScreen} />
        <Stack.Screen name="DiaryForm" component={DiaryFormScreen} />
        <Stack.Screen name="Share" component={ShareScreen} />
        <Stack.Screen name="ImportPlan" component={ImportPlanScreen} />
        <Stack.Screen name="ImportBackup" component={ImportBackupScreen} />
        <Stack.Screen name="Units" component={UnitsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
