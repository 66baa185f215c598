import Calendar from 'lucide-react-native/icons/calendar';
import Download from 'lucide-react-native/icons/download';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Sun from 'lucide-react-native/icons/sun';
import Wind from 'lucide-react-native/icons/wind';
import { View } from 'react-native';

import { Badge, Button, Card, CardTitle, IconText, Text } from '~/components/ui';
import { FittedPlanScene } from '~/features/scene';
import { getPlanSun } from '~/features/sun';
import { formatWind, formatWindSource } from '~/features/weather';
import { useFormatter } from '~/hooks/useFormatter';
import { useTranslation } from '~/hooks/useTranslation';
import { getCoordinates } from '~/lib/coordinates';

import type { DiaryEntry } from '../model/diaryEntry';
import { getVisitedPlan, hasReview } from '../util/diaryEntries';
import { PhotoGrid } from './PhotoGrid';
import { RatingStars } from './Rating';

function SnapshotCard({ entry }: { entry: DiaryEntry }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { plan, items } = getVisitedPlan(entry);
  const { wind } = plan;
  const sun = getPlanSun(plan);

  return (
    <Card className="overflow-hidden p-0">
      <View accessible role="img" aria-label={t('diary.entry.layout')} className="aspect-[6/5]">
        <FittedPlanScene
          outline={plan.outline}
          items={items}
          households={plan.households}
          northBearing={plan.northBearing}
          solarPosition={sun?.solarPosition}
          wind={wind}
          paddingPx={36}
          showGrid
          showLabels
          showCompass
        />
      </View>
      <View className="gap-1.5 p-card pt-3.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="heading" className="shrink">
            {plan.name}
          </Text>
          {entry.sourceImported && <Badge label={t('diary.imported')} icon={Download} />}
        </View>
        <View className="flex-row flex-wrap gap-x-3 gap-y-1.5">
          {plan.siteName !== '' && <IconText icon={MapPin} text={plan.siteName} />}
          <IconText icon={Calendar} text={formatter.formatStay(plan)} />
          {sun && (
            <IconText
              icon={Sun}
              text={t('diary.entry.shadowTime', {
                time: formatter.formatSiteTime(sun.time, getCoordinates(plan)),
              })}
            />
          )}
          {wind && (
            <IconText
              icon={Wind}
              text={`${formatWind(wind, formatter)} · ${formatWindSource(wind, plan, formatter)}`}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

export function DiaryEntryDetails({ entry, onEdit }: { entry: DiaryEntry; onEdit: () => void }) {
  const { t } = useTranslation();
  const { rating, notes, photoUris } = entry;
  return (
    <>
      <SnapshotCard entry={entry} />
      {hasReview(entry) && (
        <Card className="gap-2">
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <CardTitle title={t(notes === '' ? 'diary.rating.label' : 'diary.form.notes')} />
            {rating !== undefined && <RatingStars rating={rating} sizePx={20} />}
          </View>
          {notes !== '' && <Text selectable>{notes}</Text>}
        </Card>
      )}
      {photoUris.length > 0 && (
        <Card className="gap-3">
          <CardTitle title={t('diary.photos.title')} />
          <PhotoGrid names={photoUris} />
        </Card>
      )}
      {!hasReview(entry) && (
        <Button
          label={t('diary.entry.addNotes')}
          icon={Pencil}
          variant="secondary"
          onPress={onEdit}
        />
      )}
    </>
  );
}
