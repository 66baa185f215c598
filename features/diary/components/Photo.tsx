import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { compactFontScale, Icon, Text } from '~/components/ui';
import { useServices } from '~/hooks/useServices';
import { useTranslation } from '~/hooks/useTranslation';

function MissingPhoto() {
  const { t } = useTranslation();
  return (
    <View className="absolute inset-0 items-center justify-center gap-1 bg-muted p-2">
      <Icon icon={ImageOff} color="mutedForeground" size={24} />
      <Text
        variant="caption"
        color="mutedForeground"
        maxFontSizeMultiplier={compactFontScale}
        className="text-center"
      >
        {t('diary.photos.missing')}
      </Text>
    </View>
  );
}

interface PhotoProps {
  /** A file name in `photoFiles`. */
  name: string;
  contentFit?: 'cover' | 'contain';
  /** Shown when the file is missing or unreadable. */
  fallback?: ReactNode;
}

/** Fills its parent. */
export function Photo({ name, contentFit = 'cover', fallback }: PhotoProps) {
  const { photoFiles } = useServices();
  const [failedName, setFailedName] = useState<string | null>(null);
  if (failedName === name) return fallback ?? <MissingPhoto />;
  return (
    <Image
      testID={`photo-${name}`}
      source={{ uri: photoFiles.getUri(name) }}
      contentFit={contentFit}
      // The default disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
      accessibilityIgnoresInvertColors
      onError={() => setFailedName(name)}
      style={StyleSheet.absoluteFill}
    />
  );
}
