import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { Pressable, View } from 'react-native';

import {
  AdaptiveRow,
  Badge,
  Button,
  Card,
  Icon,
  recordOpener,
  ScrollBody,
  Text,
  useDoubleTapGuard,
} from '~/components/ui';
import {
  getHouseholdName,
  getHouseholds,
  getSpokenHouseholdName,
  maxHouseholdCount,
  type Household,
  type PlanWithItems,
} from '~/features/plan';
import { NumberBadge } from '~/features/scene';
import { useTranslation } from '~/hooks/useTranslation';

import { countItemsByName, formatRows } from '../util/groupGear';

interface HouseholdListProps extends PlanWithItems {
  onEdit: (household: Household) => void;
  onAdd: () => void;
}

export function HouseholdList({ plan, items, onEdit, onAdd }: HouseholdListProps) {
  const { t } = useTranslation();
  const households = getHouseholds(plan);
  const isFull = households.length >= maxHouseholdCount;
  useDoubleTapGuard(households.length);

  function renderRow(household: Household) {
    const ownItems = items.filter(({ householdId }) => householdId === household.id);
    const description =
      formatRows(countItemsByName(ownItems, t), t) || t('group.household.noItems');
    const mineLabel = household.id === plan.myHouseholdId && t('group.household.mine');
    return (
      <Pressable
        key={household.id}
        role="button"
        aria-label={[getSpokenHouseholdName(household, t), mineLabel].filter(Boolean).join(', ')}
        accessibilityHint={description}
        onPress={(event) => {
          recordOpener(event);
          onEdit(household);
        }}
        className="flex-row items-center gap-3 py-2.5 active:opacity-60"
      >
        <NumberBadge number={household.number} householdColor={household.color} sizePx={40} />
        <AdaptiveRow trailing={mineLabel && <Badge label={mineLabel} />}>
          <Text variant="subheading">{getHouseholdName(household, t)}</Text>
          <Text variant="secondary" color="mutedForeground" numberOfLines={2}>
            {description}
          </Text>
        </AdaptiveRow>
        <Icon icon={ChevronRight} color="mutedForeground" />
      </Pressable>
    );
  }

  return (
    <ScrollBody
      footer={
        <Button label={t('group.household.add')} icon={Plus} disabled={isFull} onPress={onAdd} />
      }
    >
      <Card className="py-2">{households.map(renderRow)}</Card>
      <View className="gap-2 px-card">
        {isFull && (
          <Text variant="secondary" color="mutedForeground" className="text-center font-semibold">
            {t('group.household.limit', { max: maxHouseholdCount })}
          </Text>
        )}
        <Text variant="secondary" color="mutedForeground" className="text-center">
          {t('group.household.hint')}
        </Text>
      </View>
    </ScrollBody>
  );
}
