import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Keyboard, Pressable, View } from 'react-native';

import { Icon, recordOpener, useDoubleTapGuard } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';

import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';

const cellClasses = 'aspect-square w-1/3 p-1';

interface PhotoGridProps {
  names: readonly string[];
  /** Gives each photo a remove button. */
  onRemove?: (name: string) => void;
  /** Fills the cell after the last photo. */
  lastCell?: ReactNode;
}

/** Square tiles, three to a row. A tap opens the viewer. */
export function PhotoGrid({ names, onRemove, lastCell }: PhotoGridProps) {
  const { t } = useTranslation();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  useDoubleTapGuard(names.length);
  return (
    <View className="-m-1 flex-row flex-wrap">
      {names.map((name, index) => (
        <View key={name} className={cellClasses}>
          <Pressable
            role="button"
            aria-label={t('diary.photos.position', { number: index + 1, total: names.length })}
            onPress={(event) => {
              recordOpener(event);
              Keyboard.dismiss();
              setViewedIndex(index);
            }}
            className="flex-1 overflow-hidden rounded-field bg-muted active:opacity-70"
          >
            <Photo name={name} />
          </Pressable>
          {onRemove && (
            <Pressable
              role="button"
              aria-label={t('diary.photos.remove', { number: index + 1 })}
              onPress={() => onRemove(name)}
              className="absolute right-0 top-0 h-11 w-11 items-center justify-center active:opacity-70"
            >
              <View className="h-6 w-6 items-center justify-center rounded-full bg-card">
                <Icon icon={X} size={14} strokeWidth={2.5} />
              </View>
            </Pressable>
          )}
        </View>
      ))}
      {lastCell ? <View className={cellClasses}>{lastCell}</View> : null}
      {viewedIndex !== null && (
        <PhotoViewer
          names={names}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}
