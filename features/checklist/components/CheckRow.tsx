import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AdaptiveRow, Icon, recordOpener, Text } from '~/components/ui';
import { QuantityText } from '~/features/gear';
import { useTranslation } from '~/hooks/useTranslation';
import { cn } from '~/lib/theme/cn';

interface CheckRowProps {
  name: string;
  quantity: number;
  isChecked: boolean;
  /** `packing` strikes a checked name through; `selection` has a square box. */
  variant: 'packing' | 'selection';
  badge?: ReactNode;
  onPress: () => void;
  /** A long press, or an action of the row for a screen reader. */
  onEdit?: () => void;
}

export function CheckRow({
  name,
  quantity,
  isChecked,
  variant,
  badge,
  onPress,
  onEdit,
}: CheckRowProps) {
  const { t } = useTranslation();
  const isPacked = isChecked && variant === 'packing';
  return (
    <Pressable
      role="checkbox"
      aria-label={name}
      aria-checked={isChecked}
      accessibilityHint={t('gear.quantityValue', { quantity })}
      onPress={onPress}
      onLongPress={onEdit}
      accessibilityActions={onEdit && [{ name: 'edit', label: t('common.edit') }]}
      onAccessibilityAction={(event) => {
        recordOpener(event);
        onEdit?.();
      }}
      className="min-h-12 shrink grow flex-row items-center gap-3 px-card py-1.5 active:opacity-60"
    >
      <View
        className={cn(
          'h-[26px] w-[26px] items-center justify-center border-2',
          variant === 'packing' ? 'rounded-full' : 'rounded-lg',
          isChecked ? 'border-primary bg-primary' : 'border-control-border',
        )}
      >
        {isChecked && <Icon icon={Check} color="onPrimary" size={15} strokeWidth={3} />}
      </View>
      <AdaptiveRow
        trailing={
          <>
            {badge}
            <QuantityText quantity={quantity} />
          </>
        }
      >
        <Text
          variant="subheading"
          color={isPacked ? 'mutedForeground' : 'foreground'}
          className={cn('font-medium', isPacked && 'line-through')}
        >
          {name}
        </Text>
      </AdaptiveRow>
    </Pressable>
  );
}
