import Download from 'lucide-react-native/icons/download';
import Images from 'lucide-react-native/icons/images';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { Badge, cardClasses, IconText, Text, ThumbnailRow } from '~/components/ui';
import { PlanThumbnail } from '~/features/scene';
import { useFormatter } from '~/hooks/useFormatter';

import type { DiaryEntry } from '../model/diaryEntry';
import { getEntryTitle, getVisitedPlan, isUpcomingVisit } from '../util/diaryEntries';
import { Photo } from './Photo';
import { RatingStars } from './Rating';

interface DiaryCardProps {
  entry: DiaryEntry;
  /** YYYY-MM-DD. */
  today: string;
  onOpen: (entryId: string) => void;
}

export const DiaryCard = memo(function DiaryCard({ entry, today, onOpen }: DiaryCardProps) {
  const { t, formatStay } = useFormatter();
  const { rating, notes, photoUris, sourceImported } = entry;
  const [coverName] = photoUris;
  const title = getEntryTitle(entry);
  const dateText = formatStay(getVisitedPlan(entry).plan);
  const isUpcoming = isUpcomingVisit(entry, today);
  const layout = <PlanThumbnail {...entry.planSnapshot} />;
  const labelParts = [
    title,
    dateText,
    rating && t('diary.rating.value', { rating }),
    coverName && t('diary.photos.count', { count: photoUris.length }),
    sourceImported && t('diary.imported'),
    isUpcoming && t('diary.upcoming'),
  ];

  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityHint={notes}
      onPress={() => onOpen(entry.id)}
      className={`${cardClasses} p-2.5 pr-3 active:opacity-70`}
    >
      <ThumbnailRow thumbnail={coverName ? <Photo name={coverName} fallback={layout} /> : layout}>
        <Text variant="subheading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="secondary" color="mutedForeground">
          {dateText}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1 py-0.5">
          {rating !== undefined && <RatingStars rating={rating} />}
          {photoUris.length > 0 && <IconText icon={Images} text={String(photoUris.length)} />}
          {sourceImported && <Badge label={t('diary.imported')} icon={Download} />}
          {isUpcoming && <Badge label={t('diary.upcoming')} tone="wind" />}
        </View>
        <Text variant="secondary" numberOfLines={1}>
          {notes || (entry.planSnapshot.plan.siteName && entry.planSnapshot.plan.name)}
        </Text>
      </ThumbnailRow>
    </Pressable>
  );
});
