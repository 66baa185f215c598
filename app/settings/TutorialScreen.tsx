import { useUpdateSettings } from '~/features/settings';
import { Tutorial } from '~/features/tutorial';

import type { StackRouteProps } from '../navigation/routes';

export function TutorialScreen({ navigation }: StackRouteProps<'Tutorial'>) {
  const updateSettings = useUpdateSettings();

  function finishTutorial() {
    if (!navigation.isFocused()) return;
    updateSettings({ tutorialSeen: true });
    // On a replay, Home is below with Settings open. On first launch, Home replaces this screen.
    navigation.popTo('Home');
  }

  return <Tutorial onFinish={finishTutorial} />;
}
