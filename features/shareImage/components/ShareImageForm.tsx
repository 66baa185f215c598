import Share2 from 'lucide-react-native/icons/share-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, compactFontScale, Notice, ScrollBody } from '~/components/ui';
import { useSetting } from '~/features/settings';
import { useTranslation } from '~/hooks/useTranslation';

import { useShareImage } from '../hooks/useShareImage';
import { getAvailableOptions, getImageContent, type ShareSubject } from '../util/imageContent';
import { getImageScales, layOutImage } from '../util/imageLayout';
import { ImagePreview } from './ImagePreview';
import { ShareOptionsCard } from './ShareOptionsCard';

const gutterPx = 14;
/** The header, the options and the footer at the default font scale. */
const controlsHeightPx = 390;
const minPreviewHeightPx = 300;

interface ShareImageFormProps {
  subject: ShareSubject;
  /** Shown below "Share image". */
  secondaryAction: ReactNode;
}

export function ShareImageForm({ subject, secondaryAction }: ShareImageFormProps) {
  const { t, language } = useTranslation();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { imageRef, shareImage, isSharing, error } = useShareImage();
  const shareOptions = useSetting('shareOptions');

  const content = getImageContent(subject, shareOptions, language);
  const layout = layOutImage(content);
  // The preview's area has a fixed size, so a switch does not move from under the finger.
  const previewSize = {
    width: window.width - insets.left - insets.right - 2 * gutterPx,
    height: Math.max(
      minPreviewHeightPx,
      window.height - insets.top - insets.bottom - controlsHeightPx,
    ),
  };
  const scales = getImageScales(layout.height, previewSize, window.scale);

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
          {secondaryAction}
        </>
      }
    >
      <View className="items-center justify-center" style={{ height: previewSize.height }}>
        <ImagePreview content={content} layout={layout} scales={scales} imageRef={imageRef} />
      </View>
      <ShareOptionsCard availableOptions={getAvailableOptions(subject)} />
    </ScrollBody>
  );
}
