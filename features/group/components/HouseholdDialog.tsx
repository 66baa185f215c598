import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { FormDialog, FormTextField } from '~/components/form';
import { SwitchRow } from '~/components/ui';
import { ColorPicker } from '~/features/itemControls';
import { findHousehold, getHouseholdName, type Household, type Plan } from '~/features/plan';
import { useTranslation } from '~/hooks/useTranslation';

import { useDialogEdits } from '../hooks/useEditGroup';
import { putHousehold, removeHousehold, setIsMine } from '../util/groupEdits';
import { createHouseholdFormSchema } from '../util/groupForms';

interface HouseholdDialogProps {
  plan: Plan;
  /** Saving adds it when `plan` does not have it. */
  household: Household;
  onClose: () => void;
}

export function HouseholdDialog({ plan, household, onClose }: HouseholdDialogProps) {
  const { t } = useTranslation();
  const { saveEdit, removeWithUndo } = useDialogEdits(plan.id, onClose);
  // Read once, so that the write does not change the dialog before it closes.
  const [isNew] = useState(!findHousehold(plan.households, household.id));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createHouseholdFormSchema(t)),
    defaultValues: {
      name: household.name,
      color: household.color,
      isMine: !plan.households?.length || plan.myHouseholdId === household.id,
    },
  });

  const submit = handleSubmit(({ isMine, ...fields }) =>
    saveEdit((current) =>
      setIsMine(putHousehold(current, { ...household, ...fields }), household.id, isMine),
    ),
  );

  function deleteHousehold() {
    void removeWithUndo({
      name: getHouseholdName(household, t),
      edit: (current) => removeHousehold(current, household.id),
      undo: (current) => putHousehold(current, household),
    });
  }

  return (
    <FormDialog
      title={t(isNew ? 'group.household.add' : 'group.household.edit')}
      control={control}
      submitLabel={t(isNew ? 'group.add' : 'common.save')}
      onSubmit={submit}
      onRemove={isNew ? undefined : deleteHousehold}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('group.name')}
        placeholder={getHouseholdName({ ...household, name: '' }, t)}
        autoFocus={isNew}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <Controller
        control={control}
        name="color"
        render={({ field }) => (
          <ColorPicker value={field.value} isRequired onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="isMine"
        render={({ field }) => (
          <SwitchRow
            label={t('group.household.isMine')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </FormDialog>
  );
}
