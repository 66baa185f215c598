import Share2 from 'lucide-react-native/icons/share-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, compactFontScale, Notice, ScrollBody } from '~/components/ui';
import type { PlanWithItems } from '~/features/plan';
import { useSetting } from '~/features/settings';
import { usePlanWeather } from '~/features/weather';
import { useFormatter } from '~/hooks/useFormatter';
import { useLayoutSize } from '~/hooks/useLayoutSize';

import { useShareImage } from '../hooks/useShareImage';
import { getImageContent, getUnavailableReasons } from '../util/imageContent';
import { getImageScales } from '../util/imageScales';
import { ImagePreview } from './ImagePreview';
import { ShareOptionsCard } from './ShareOptionsCard';

const gutterPx = 14;
/** The header, the options and the footer at the default font scale. */
const controlsHeightPx = 328;
const minPreviewHeightPx = 300;
/** Height over width, until the image has been measured. */
const defaultAspectRatio = 1.35;

interface ShareImageFormProps {
  /** `date` is a plan's trip date, or a diary entry's visit date, as YYYY-MM-DD. */
  subject: PlanWithItems & { date: string };
  /** Shown below the options. */
  otherActions: ReactNode;
  /** At the default font scale. The preview leaves room for it. */
  otherActionsHeightPx: number;
}

export function ShareImageForm({
  subject,
  otherActions,
  otherActionsHeightPx,
}: ShareImageFormProps) {
  const formatter = useFormatter();
  const { t } = formatter;
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { imageRef, shareImage, isSharing, error } = useShareImage();
  const shareOptions = useSetting('shareOptions');
  const { size: imageSize, onLayout: onImageLayout } = useLayoutSize();
  const plan = { ...subject.plan, tripDate: subject.date };
  const weather = usePlanWeather(plan);

  const imageSubject = { plan, items: subject.items, weather };
  const content = getImageContent(imageSubject, shareOptions, formatter);
  const unavailableReasons = getUnavailableReasons(imageSubject);
  // The preview's area has a fixed size, so toggling a switch does not move the switches.
  const previewSize = {
    width: window.width - insets.left - insets.right - 2 * gutterPx,
    height: Math.max(
      minPreviewHeightPx,
      window.height - insets.top - insets.bottom - controlsHeightPx - otherActionsHeightPx,
    ),
  };
  const aspectRatio = imageSize ? imageSize.height / imageSize.width : defaultAspectRatio;
  const scales = getImageScales(aspectRatio, previewSize, window.scale);

  return (
    <ScrollBody
      footer={
        <>
          {error && (
            <Notice
              icon={TriangleAlert}
              tone="destructive"
              message={t(`share.errors.${error}`)}
              maxFontSizeMultiplier={compactFontScale}
            />
          )}
          <Button
            label={t('share.shareImage')}
            icon={Share2}
            isBusy={isSharing}
            onPress={() => shareImage(scales.pixelSize)}
          />
        </>
      }
    >
      <View className="items-center justify-center" style={{ height: previewSize.height }}>
        <ImagePreview {...{ content, scales, imageRef, onImageLayout }} />
      </View>
      <ShareOptionsCard unavailableReasons={unavailableReasons} />
      {otherActions}
    </ScrollBody>
  );
}
