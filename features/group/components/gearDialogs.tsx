import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { FormCountField, FormDialog, FormTextField } from '~/components/form';
import { Dialog } from '~/components/ui';
import { HouseholdPicker } from '~/features/itemControls';
import {
  findHousehold,
  getHouseholds,
  maxGroupGearQuantity,
  type GroupGearRow,
  type Plan,
} from '~/features/plan';
import { useServices } from '~/hooks/useServices';
import { useTranslation } from '~/hooks/useTranslation';

import { useDialogEdits } from '../hooks/useEditGroup';
import { putGearRow, removeGearRow } from '../util/groupEdits';
import { createGearRowFormSchema } from '../util/groupForms';
import { formatRow } from '../util/groupGear';

interface RowDialogProps {
  plan: Plan;
  row: GroupGearRow;
  onClose: () => void;
}

export function ClaimDialog({ plan, row, onClose }: RowDialogProps) {
  const { t } = useTranslation();
  const { saveEdit } = useDialogEdits(plan.id, onClose);
  return (
    <Dialog title={formatRow(row)} onClose={onClose}>
      <HouseholdPicker
        label={t('group.gear.whoBrings')}
        households={getHouseholds(plan)}
        value={findHousehold(plan.households, row.householdId)}
        noneLabel={t('group.gear.unclaimed')}
        onChange={(householdId) =>
          void saveEdit((current) => putGearRow(current, { ...row, householdId }))
        }
      />
    </Dialog>
  );
}

/** Without `row`, it adds one. */
export function GearRowDialog({
  plan,
  row,
  onClose,
}: Omit<RowDialogProps, 'row'> & { row?: GroupGearRow }) {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const { saveEdit, removeWithUndo } = useDialogEdits(plan.id, onClose);
  const [id] = useState(() => row?.id ?? generateId());
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createGearRowFormSchema(t)),
    defaultValues: { name: row?.name ?? '', quantity: String(row?.quantity ?? 1) },
  });

  const submit = handleSubmit((fields) =>
    saveEdit((current) => putGearRow(current, { ...row, ...fields, id })),
  );

  function deleteRow(removedRow: GroupGearRow) {
    void removeWithUndo({
      name: removedRow.name,
      edit: (current) => removeGearRow(current, id),
      undo: (current) => putGearRow(current, removedRow),
    });
  }

  return (
    <FormDialog
      title={t(row ? 'group.gear.edit' : 'group.gear.add')}
      control={control}
      submitLabel={t(row ? 'common.save' : 'group.add')}
      onSubmit={submit}
      onRemove={row && (() => deleteRow(row))}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('group.name')}
        placeholder={t('group.gear.namePlaceholder')}
        autoFocus={!row}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <FormCountField
        control={control}
        name="quantity"
        label={t('group.gear.quantity')}
        max={maxGroupGearQuantity}
      />
    </FormDialog>
  );
}
