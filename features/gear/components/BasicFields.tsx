import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { FormChoiceField, FormNumberField, FormTextField } from '~/components/form';
import { IconButton } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';
import { parseNumber } from '~/lib/input/parseNumber';
import { clamp } from '~/lib/math';

import { gearCategories, maxQuantity } from '../model/gearItem';
import type { BasicFieldValues } from '../util/gearForm';
import { categoryIcons } from './categoryIcons';

type BasicControl = Control<BasicFieldValues, unknown, unknown>;

function QuantityField({ control }: { control: BasicControl }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'quantity' });
  const label = t('gear.form.quantity');
  const quantity = Math.round(parseNumber(field.value) ?? 0);

  function changeQuantityBy(delta: number) {
    field.onChange(String(clamp(quantity + delta, 1, maxQuantity)));
  }

  return (
    <FormNumberField
      control={control}
      name="quantity"
      label={label}
      keyboardType="number-pad"
      trailing={
        <View className="-mr-3 flex-row">
          <IconButton
            label={t('common.decrease', { label })}
            icon={Minus}
            color="primary"
            disabled={quantity <= 1}
            onPress={() => changeQuantityBy(-1)}
          />
          <IconButton
            label={t('common.increase', { label })}
            icon={Plus}
            color="primary"
            disabled={quantity >= maxQuantity}
            onPress={() => changeQuantityBy(1)}
          />
        </View>
      }
    />
  );
}

interface BasicFieldsProps<Values extends BasicFieldValues, Output> {
  control: Control<Values, unknown, Output>;
  namePlaceholder: string;
  autoFocus?: boolean;
}

/** Name, category and quantity, in any form that has these fields. */
export function BasicFields<Values extends BasicFieldValues, Output>(
  props: BasicFieldsProps<Values, Output>,
) {
  const { t } = useTranslation();
  // `Control` is invariant in its values, although only the fields of `BasicFieldValues` are used.
  const control = props.control as unknown as BasicControl;
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('gear.form.name')}
        placeholder={props.namePlaceholder}
        autoFocus={props.autoFocus}
        returnKeyType="done"
      />
      <FormChoiceField
        control={control}
        name="category"
        label={t('gear.form.category')}
        options={gearCategories.map((category) => ({
          value: category,
          label: t(`gear.categories.${category}`),
          icon: categoryIcons[category],
        }))}
      />
      <QuantityField control={control} />
    </>
  );
}
