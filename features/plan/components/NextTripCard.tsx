import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Badge, cardClasses, Icon, IconButton, IconText, ProgressBar, Text } from '~/components/ui';
import { useFormatter } from '~/hooks/useFormatter';
import { useTranslation } from '~/hooks/useTranslation';
import { parseCalendarDate } from '~/lib/calendarDate';

import { getChecklistLabel, type PlanCardProps } from './planCardProps';

const maxThumbnailHeightPx = 204;
/** Of the window height, so that a short screen also shows the rest of the card. */
const maxThumbnailFraction = 0.25;

function ChecklistRow(props: PlanCardProps) {
  const { t } = useTranslation();
  const { checklistProgress: progress } = props;
  return (
    <Pressable
      role="button"
      aria-label={getChecklistLabel(props, t)}
      onPress={props.onOpenChecklist}
      className="min-h-11 flex-row items-center gap-2 border-t border-border py-1.5 pl-card pr-4 active:opacity-60"
    >
      <Icon icon={ListChecks} color="primary" size={16} />
      <Text variant="secondary" color="primary" isTabular className="shrink font-semibold">
        {progress
          ? `${progress.packedCount} / ${progress.totalCount}`
          : t('plans.card.startChecklist')}
      </Text>
      <View aria-hidden className="flex-1 px-1">
        {progress && (
          <ProgressBar
            label={t('plans.menu.checklist')}
            fraction={progress.packedCount / progress.totalCount}
          />
        )}
      </View>
      <Icon icon={ChevronRight} color="mutedForeground" size={18} />
    </Pressable>
  );
}

/** The large card of the soonest upcoming trip. */
export function NextTripCard(props: PlanCardProps) {
  const { plan, today, thumbnail, footer } = props;
  const { t, formatStay } = useFormatter();
  const { height } = useWindowDimensions();
  const thumbnailHeightPx = Math.min(
    maxThumbnailHeightPx,
    Math.round(height * maxThumbnailFraction),
  );
  const dayCount = differenceInCalendarDays(
    parseCalendarDate(plan.tripDate),
    parseCalendarDate(today),
  );
  const countdownText =
    dayCount > 0
      ? t('plans.card.daysUntil', { count: dayCount })
      : t(dayCount === 0 ? 'plans.card.today' : 'plans.card.underWay');
  const dateText = formatStay(plan, today);
  const statusText = t(`plans.statuses.${plan.status}`);

  return (
    <View className={`${cardClasses} overflow-hidden`}>
      <Pressable
        role="button"
        aria-label={[plan.name, plan.siteName, dateText, countdownText, statusText]
          .filter(Boolean)
          .join(', ')}
        onPress={props.onOpen}
        onLongPress={props.onOpenMenu}
        className="active:opacity-70"
      >
        <View className="bg-ground" style={{ height: thumbnailHeightPx }}>
          {thumbnail}
        </View>
        <View className="gap-1 px-card pb-3 pt-3.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1 pr-7">
            <Text variant="heading" numberOfLines={2} className="shrink">
              {plan.name}
            </Text>
            <Badge label={countdownText} />
          </View>
          <View className="flex-row flex-wrap gap-x-3 gap-y-1">
            {plan.siteName !== '' && (
              <IconText icon={MapPin} text={plan.siteName} numberOfLines={2} />
            )}
            <IconText icon={Calendar} text={dateText} />
            {plan.status === 'ready' && <IconText icon={CircleCheck} text={statusText} />}
          </View>
        </View>
      </Pressable>
      {/* A sibling of the card's button: a screen reader cannot reach a button inside another. */}
      <View className="absolute right-1" style={{ top: thumbnailHeightPx + 4 }}>
        <IconButton
          label={t('plans.card.menu', { name: plan.name })}
          icon={EllipsisVertical}
          color="mutedForeground"
          onPress={props.onOpenMenu}
        />
      </View>
      <ChecklistRow {...props} />
      {footer}
    </View>
  );
}
