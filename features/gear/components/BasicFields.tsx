import type { Control } from 'react-hook-form';

import { FormChoiceField, FormCountField, FormTextField } from '~/components/form';
import { useTranslation } from '~/hooks/useTranslation';

import { gearCategories, maxQuantity } from '../model/gearItem';
import type { BasicFieldValues } from '../util/gearForm';
import { categoryIcons } from './categoryIcons';

type BasicControl = Control<BasicFieldValues, unknown, unknown>;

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
      <FormCountField
        control={control}
        name="quantity"
        label={t('gear.form.quantity')}
        max={maxQuantity}
      />
    </>
  );
}
