import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '~/components/ui';
import { useRecords } from '~/hooks/useDatabase';
import { useToday } from '~/hooks/useToday';
import { useTranslation } from '~/hooks/useTranslation';
import { formatDate } from '~/lib/format';
import { cn } from '~/lib/theme/cn';

import { diaryRecordType, type DiaryEntry } from '../model/diaryEntry';
import { findReturnVisits, hasSameSiteName, type Trip } from '../util/returnVisits';
import { RatingStars } from './Rating';

const maxNoteCount = 2;

interface VisitSummaryProps {
  entry: DiaryEntry;
  noteLineCount: number;
  className: string;
  onOpenEntry: (entryId: string) => void;
}

function VisitSummary({ entry, noteLineCount, className, onOpenEntry }: VisitSummaryProps) {
  const { t, language } = useTranslation();
  const { rating, notes } = entry;
  const title = t(entry.sourceImported ? 'diary.importedVisit' : 'diary.returnVisit', {
    date: formatDate(entry.visitDate, language, 'month'),
  });
  return (
    <Pressable
      role="button"
      aria-label={[title, rating && t('diary.rating.value', { rating }), notes]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onOpenEntry(entry.id)}
      className={cn('min-h-11 flex-row items-center gap-2 py-2.5 active:opacity-60', className)}
    >
      <Icon icon={BookOpen} color="primary" size={16} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="secondary" color="primary" className="shrink font-semibold">
            {title}
          </Text>
          {rating !== undefined && <RatingStars rating={rating} sizePx={13} />}
        </View>
        {notes !== '' && (
          <Text variant="secondary" numberOfLines={noteLineCount}>
            {notes}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} color="mutedForeground" size={18} />
    </Pressable>
  );
}

interface ReturnVisitProps {
  trip: Trip;
  onOpenEntry: (entryId: string) => void;
}

/** The latest other visit to the trip's site, as the last row of a card. Absent on a first visit. */
export function ReturnVisitRow({ trip, onOpenEntry }: ReturnVisitProps) {
  const [entry] = findReturnVisits(useRecords(diaryRecordType), trip, useToday());
  if (!entry) return null;
  return (
    <VisitSummary
      entry={entry}
      noteLineCount={1}
      className="border-t border-border pl-card pr-4"
      onOpenEntry={onOpenEntry}
    />
  );
}

/** The latest other visits that one form field found. A visit that both find counts by name. */
export function ReturnVisitNotes({
  trip,
  matchedBy,
  onOpenEntry,
}: ReturnVisitProps & { matchedBy: 'siteName' | 'location' }) {
  return findReturnVisits(useRecords(diaryRecordType), trip, useToday())
    .filter(
      ({ planSnapshot }) => hasSameSiteName(trip, planSnapshot.plan) === (matchedBy === 'siteName'),
    )
    .slice(0, maxNoteCount)
    .map((entry) => (
      <VisitSummary
        key={entry.id}
        entry={entry}
        noteLineCount={4}
        className="rounded-field bg-accent pl-3.5 pr-2.5"
        onOpenEntry={onOpenEntry}
      />
    ));
}
