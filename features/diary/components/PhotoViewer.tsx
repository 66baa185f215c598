import * as DialogPrimitive from '@rn-primitives/dialog';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Overlay, OverlayContent, Text, ThemeScope } from '~/components/ui';
import { useChangeAnnouncement } from '~/hooks/useScreenReader';
import { useTranslation } from '~/hooks/useTranslation';
import { clamp } from '~/lib/math';

import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  names: readonly string[];
  initialIndex: number;
  onClose: () => void;
}

function PhotoPager({ names, initialIndex, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const listRef = useRef<FlatList<string>>(null);
  const [index, setIndex] = useState(initialIndex);
  const [zoomedName, setZoomedName] = useState<string | null>(null);
  const lastIndex = names.length - 1;
  const positionText = t('diary.photos.position', { number: index + 1, total: names.length });
  useChangeAnnouncement([positionText]);

  function showPhoto(photoIndex: number) {
    setIndex(photoIndex);
    setZoomedName(null);
    listRef.current?.scrollToIndex({ index: photoIndex, animated: false });
  }

  return (
    <View style={{ width, height }}>
      <FlatList
        ref={listRef}
        data={names}
        horizontal
        pagingEnabled
        scrollEnabled={zoomedName === null}
        extraData={zoomedName}
        showsHorizontalScrollIndicator={false}
        initialScrollIndex={initialIndex}
        windowSize={3}
        keyExtractor={(name) => name}
        getItemLayout={(_, itemIndex) => ({
          index: itemIndex,
          length: width,
          offset: width * itemIndex,
        })}
        onScroll={({ nativeEvent }) =>
          setIndex(clamp(Math.round(nativeEvent.contentOffset.x / width), 0, lastIndex))
        }
        renderItem={({ item: name }) => (
          <ZoomablePhoto
            name={name}
            size={{ width, height }}
            isZoomed={name === zoomedName}
            onZoomChange={(isZoomed) => setZoomedName(isZoomed ? name : null)}
          />
        )}
      />
      <View className="absolute right-gutter" style={{ top: insets.top + 8 }}>
        <IconButton label={t('common.close')} icon={X} variant="outline" onPress={onClose} />
      </View>
      <View
        className="absolute flex-row items-center gap-1 self-center rounded-full border border-border bg-card"
        style={{ bottom: insets.bottom + 16 }}
      >
        <IconButton
          label={t('diary.photos.previous')}
          icon={ChevronLeft}
          disabled={index === 0}
          onPress={() => showPhoto(index - 1)}
        />
        {/* On a phone, Title nests its child in a Text, which ignores the child's label. */}
        <DialogPrimitive.Title asChild aria-label={positionText}>
          <Text isTabular className="font-semibold">
            {`${index + 1} / ${names.length}`}
          </Text>
        </DialogPrimitive.Title>
        <IconButton
          label={t('diary.photos.next')}
          icon={ChevronRight}
          disabled={index === lastIndex}
          onPress={() => showPhoto(index + 1)}
        />
      </View>
    </View>
  );
}

/** Full screen and always dark. It is open while mounted. */
export function PhotoViewer(props: PhotoViewerProps) {
  return (
    <Overlay onClose={props.onClose}>
      <ThemeScope colorScheme="dark" className="flex-1 bg-background">
        <StatusBar style="light" />
        <OverlayContent>
          <PhotoPager {...props} />
        </OverlayContent>
      </ThemeScope>
    </Overlay>
  );
}
