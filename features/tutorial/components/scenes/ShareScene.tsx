import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';

import { IconBadge, Text } from '~/components/ui';
import { PlanScene } from '~/features/scene';
import { useTranslation } from '~/hooks/useTranslation';

import {
  exampleHouseholds,
  exampleItems,
  exampleOutline,
  exampleWind,
  getExampleSun,
  getExampleViewport,
} from '../../util/exampleSite';
import { getPhase, type TutorialSceneProps } from './sceneParts';

const imageSize = { width: 380, height: 400 };
const imageViewport = getExampleViewport(imageSize);
const solarPosition = getExampleSun(1);
const marginsHeightPx = 44;
const replyHeightPx = 76;
/** A shorter scene, as above large text, omits the reply. */
const minReplySceneHeightPx = 240;

function getEntranceStyle(phase: number) {
  return { opacity: phase, transform: [{ translateY: 24 * (1 - phase) }] };
}

/** Animates a chat message with the plan's image, then a reaction and a reply. */
export function ShareScene({ size, progress }: TutorialSceneProps) {
  const { t } = useTranslation();
  const hasReply = size.height >= minReplySceneHeightPx;
  const reservedHeightPx = marginsHeightPx + (hasReply ? replyHeightPx : 0);
  const imageScale = Math.min(
    (size.width * 0.76) / imageSize.width,
    (size.height - reservedHeightPx) / imageSize.height,
  );
  const sendPhase = getPhase(progress, 0, 0.25);
  return (
    <View aria-hidden className="flex-1 justify-center gap-5 bg-wind-tint px-4">
      <View
        className="self-end"
        style={{
          transform: [{ translateY: 40 * (1 - sendPhase) }, { scale: 0.8 + 0.2 * sendPhase }],
        }}
      >
        <View className="rounded-card rounded-br-md bg-primary p-1.5">
          <View className="overflow-hidden rounded-tile">
            <PlanScene
              outline={exampleOutline}
              items={exampleItems}
              households={exampleHouseholds}
              northBearing={0}
              isThumbnail
              size={imageSize}
              scale={imageScale}
              viewport={imageViewport}
              solarPosition={solarPosition}
              wind={exampleWind}
              showCompass
            />
          </View>
        </View>
        <View
          className="absolute -bottom-3 right-3 rounded-full border-2 border-card"
          style={getEntranceStyle(getPhase(progress, 0.3, 0.42))}
        >
          <IconBadge icon={ThumbsUp} tone="warning" />
        </View>
      </View>
      {hasReply && (
        <View
          className="flex-row items-end gap-2 pr-6"
          style={getEntranceStyle(getPhase(progress, 0.5, 0.65))}
        >
          <IconBadge icon={UserRound} />
          <View className="shrink rounded-tile rounded-bl-md bg-card px-3.5 py-2.5">
            <Text allowFontScaling={false}>{t('tutorial.share.reply')}</Text>
          </View>
        </View>
      )}
    </View>
  );
}
