import type { ComponentType } from 'react';
import { ScrollView, View } from 'react-native';

import { compactFontScale, prominentFontScale, Text } from '~/components/ui';
import type { Size } from '~/features/scene';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import { useChangeAnnouncement } from '~/hooks/useScreenReader';
import { useTranslation } from '~/hooks/useTranslation';

import { useAnimationProgress } from '../hooks/useAnimationProgress';
import { GearScene } from './scenes/GearScene';
import { OutlineScene } from './scenes/OutlineScene';
import type { TutorialSceneProps } from './scenes/sceneParts';
import { ShareScene } from './scenes/ShareScene';
import { SunScene } from './scenes/SunScene';

export const tutorialTopics = ['outline', 'gear', 'sun', 'share'] as const;
type TutorialTopic = (typeof tutorialTopics)[number];

const animations: Record<
  TutorialTopic,
  { Scene: ComponentType<TutorialSceneProps>; durationMs: number }
> = {
  outline: { Scene: OutlineScene, durationMs: 3200 },
  gear: { Scene: GearScene, durationMs: 4200 },
  sun: { Scene: SunScene, durationMs: 4800 },
  share: { Scene: ShareScene, durationMs: 2600 },
};

interface TutorialCardProps {
  topic: TutorialTopic;
  isVisible: boolean;
  size: Size;
}

function AnimatedScene({ topic, isVisible, size }: TutorialCardProps) {
  const { Scene, durationMs } = animations[topic];
  return <Scene size={size} progress={useAnimationProgress(isVisible, durationMs)} />;
}

export function TutorialCard({ topic, isVisible, size }: TutorialCardProps) {
  const { t } = useTranslation();
  const { size: sceneSize, onLayout } = useLayoutSize();
  const title = t(`tutorial.${topic}.title`);
  const text = t(`tutorial.${topic}.text`);
  useChangeAnnouncement(isVisible ? [title, text] : []);
  return (
    // On a phone, a ScrollView ignores `aria-hidden`.
    <View aria-hidden={!isVisible} collapsable={false} style={size}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerClassName="grow justify-center gap-5 px-gutter"
      >
        <View className="max-h-[480px] min-h-40 flex-1 overflow-hidden rounded-card border border-border bg-ground">
          <View aria-hidden className="absolute inset-0" onLayout={onLayout}>
            {sceneSize && <AnimatedScene topic={topic} isVisible={isVisible} size={sceneSize} />}
          </View>
        </View>
        <View className="min-h-[108px] gap-2 px-2">
          <Text
            role="heading"
            variant="figure"
            maxFontSizeMultiplier={compactFontScale}
            className="text-center"
          >
            {title}
          </Text>
          <Text
            variant="subheading"
            color="mutedForeground"
            maxFontSizeMultiplier={prominentFontScale}
            className="text-center font-normal"
          >
            {text}
          </Text>
        </View>
      </ScrollView>
    </View>
  );
}
