import Ban from 'lucide-react-native/icons/ban';
import { Pressable, View } from 'react-native';

import { Field, Icon } from '~/components/ui';
import { householdColors } from '~/features/scene';
import { useTranslation } from '~/hooks/useTranslation';
import { itemColors, type ItemColor } from '~/lib/items/itemKinds';
import { cn } from '~/lib/theme/cn';

interface ColorPickerProps {
  value: ItemColor | undefined;
  /** Omits the option for no colour. */
  isRequired?: boolean;
  onChange: (color: ItemColor | undefined) => void;
}

export function ColorPicker({ value, isRequired, onChange }: ColorPickerProps) {
  const { t } = useTranslation();

  function getColorName(color: ItemColor | undefined): string {
    return color ? t(`items.colors.${color}`) : t('panels.inspector.noColor');
  }

  return (
    <Field label={`${t('panels.inspector.color')} · ${getColorName(value)}`}>
      {/* The negative margin fits seven 44 pt targets on a 320 pt screen. */}
      <View
        role="radiogroup"
        aria-label={t('panels.inspector.color')}
        className="-mx-3 flex-row justify-evenly"
      >
        {(isRequired ? itemColors : [undefined, ...itemColors]).map((color) => (
          <Pressable
            key={color ?? 'none'}
            role="radio"
            aria-label={getColorName(color)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            className={cn(
              'h-11 w-11 items-center justify-center rounded-full border-2 active:opacity-70',
              color === value ? 'border-foreground' : 'border-transparent',
            )}
          >
            <View
              className="h-8 w-8 items-center justify-center rounded-full border border-border bg-muted"
              style={color && { backgroundColor: householdColors[color].main }}
            >
              {!color && <Icon icon={Ban} size={16} color="mutedForeground" />}
            </View>
          </Pressable>
        ))}
      </View>
    </Field>
  );
}
