import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { IconButton } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';
import { parseNumber } from '~/lib/input/parseNumber';
import { clamp } from '~/lib/math';

import type { FieldBinding } from './fieldBinding';
import { FormNumberField } from './FormTextField';

/** A whole number from 1 to `max`, typed or stepped. */
export function FormCountField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  max,
}: FieldBinding<Values, Output, string> & { label: string; max: number }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const count = Math.round(parseNumber(field.value) ?? 0);

  function changeCountBy(delta: number) {
    field.onChange(String(clamp(count + delta, 1, max)));
  }

  return (
    <FormNumberField
      control={control}
      name={name}
      label={label}
      keyboardType="number-pad"
      trailing={
        <View className="-mr-3 flex-row">
          <IconButton
            label={t('common.decrease', { label })}
            icon={Minus}
            color="primary"
            disabled={count <= 1}
            onPress={() => changeCountBy(-1)}
          />
          <IconButton
            label={t('common.increase', { label })}
            icon={Plus}
            color="primary"
            disabled={count >= max}
            onPress={() => changeCountBy(1)}
          />
        </View>
      }
    />
  );
}
