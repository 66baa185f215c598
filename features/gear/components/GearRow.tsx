import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AdaptiveRow, IconBadge, IconButton, Text } from '~/components/ui';
import { useFormatter } from '~/hooks/useFormatter';
import { useIsLayoutStacked } from '~/hooks/useIsLayoutStacked';
import type { ItemTemplate } from '~/lib/items/itemKinds';

import type { GearItem } from '../model/gearItem';
import { formatGearSize, getGearTemplate, hasFootprint } from '../util/gearTemplate';
import { categoryIcons } from './categoryIcons';
import { QuantityText } from './QuantityText';
import { SwipeToDelete } from './SwipeToDelete';

export type RenderGearIcon = (template: ItemTemplate, sizePx: number) => ReactNode;

interface GearRowProps {
  gearItem: GearItem;
  renderIcon: RenderGearIcon;
  onEdit: () => void;
  onOpenMenu: () => void;
  onDelete: () => void;
}

const iconSizePx = 40;

function GearIcon({ gearItem, renderIcon }: Pick<GearRowProps, 'gearItem' | 'renderIcon'>) {
  if (!hasFootprint(gearItem)) return <IconBadge icon={categoryIcons[gearItem.category]} />;
  return renderIcon(getGearTemplate(gearItem), iconSizePx);
}

export function GearRow({ gearItem, renderIcon, onEdit, onOpenMenu, onDelete }: GearRowProps) {
  const formatter = useFormatter();
  const { t } = formatter;
  const isStacked = useIsLayoutStacked();
  const { name, quantity, notes } = gearItem;
  const details = [formatGearSize(gearItem, formatter), notes].filter(Boolean).join(' · ');
  return (
    <SwipeToDelete testID={`swipe-${gearItem.id}`} onDelete={onDelete}>
      {(isSwiping) => (
        <View className="flex-row items-center pr-1">
          <Pressable
            role="button"
            aria-label={name}
            accessibilityHint={[t('gear.quantityValue', { quantity }), details].join(' ')}
            disabled={isSwiping}
            onPress={onEdit}
            className="min-h-14 flex-1 flex-row items-center gap-3 py-1.5 pl-card active:opacity-60"
          >
            {!isStacked && <GearIcon gearItem={gearItem} renderIcon={renderIcon} />}
            <AdaptiveRow trailing={<QuantityText quantity={quantity} />}>
              <Text variant="subheading" className="font-semibold">
                {name}
              </Text>
              {details !== '' && (
                <Text variant="secondary" color="mutedForeground" numberOfLines={2}>
                  {details}
                </Text>
              )}
            </AdaptiveRow>
          </Pressable>
          <IconButton
            label={t('gear.actionsFor', { name })}
            icon={EllipsisVertical}
            color="mutedForeground"
            onPress={onOpenMenu}
          />
        </View>
      )}
    </SwipeToDelete>
  );
}
