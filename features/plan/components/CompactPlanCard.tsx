import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { Pressable, View } from 'react-native';

import {
  Badge,
  cardClasses,
  compactFontScale,
  Icon,
  IconButton,
  Text,
  ThumbnailRow,
} from '~/components/ui';
import { useFormatter } from '~/hooks/useFormatter';

import { getChecklistLabel, type PlanCardProps } from './planCardProps';

export function CompactPlanCard(props: PlanCardProps) {
  const { plan, today, thumbnail, checklistProgress, footer } = props;
  const { t, formatStay } = useFormatter();
  const dateText = formatStay(plan, today);
  const statusText = t(`plans.statuses.${plan.status}`);
  const details = [plan.siteName, dateText].filter(Boolean);
  const checklistColor = checklistProgress ? 'primary' : 'mutedForeground';

  return (
    <View className={`${cardClasses} overflow-hidden`}>
      <View className="flex-row items-center pr-1">
        <Pressable
          role="button"
          aria-label={[plan.name, ...details, statusText].join(', ')}
          onPress={props.onOpen}
          onLongPress={props.onOpenMenu}
          className="flex-1 py-2.5 pl-2.5 active:opacity-70"
        >
          <ThumbnailRow thumbnail={thumbnail}>
            <Text variant="subheading" numberOfLines={2}>
              {plan.name}
            </Text>
            <View className="max-w-full flex-row flex-wrap">
              {plan.siteName !== '' && (
                <Text variant="secondary" color="mutedForeground" numberOfLines={1}>
                  {plan.siteName}
                  {'\u00A0·\u00A0'}
                </Text>
              )}
              <Text variant="secondary" color="mutedForeground">
                {dateText}
              </Text>
            </View>
            <Badge
              label={statusText}
              tone={plan.status === 'ready' ? 'primary' : 'mutedForeground'}
              className="mt-0.5 self-start"
            />
          </ThumbnailRow>
        </Pressable>
        <View className="items-center">
          <IconButton
            label={t('plans.card.menu', { name: plan.name })}
            icon={EllipsisVertical}
            color="mutedForeground"
            onPress={props.onOpenMenu}
          />
          <Pressable
            role="button"
            aria-label={getChecklistLabel(props, t)}
            onPress={props.onOpenChecklist}
            className="min-h-11 min-w-12 items-center justify-center px-1 active:opacity-60"
          >
            <Icon icon={ListChecks} color={checklistColor} size={18} />
            {checklistProgress && (
              <Text
                variant="caption"
                color="primary"
                isTabular
                maxFontSizeMultiplier={compactFontScale}
              >
                {`${checklistProgress.packedCount} / ${checklistProgress.totalCount}`}
              </Text>
            )}
          </Pressable>
        </View>
      </View>
      {footer}
    </View>
  );
}
