import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormDialog } from '~/components/form';
import { Button } from '~/components/ui';
import { BasicFields, createBasicFieldsSchema } from '~/features/gear';
import { useServices } from '~/hooks/useServices';
import { useSubmitLock } from '~/hooks/useSubmitLock';
import { useTranslation } from '~/hooks/useTranslation';

import type { Checklist, ChecklistEntry } from '../model/checklist';
import { useEditChecklist } from '../store/useChecklist';
import { addEntry, removeEntry, updateEntry, type EntryFields } from '../util/checklistEdits';

interface EntryDialogProps {
  planId: string;
  /** Absent for a new one-off item. */
  entry?: ChecklistEntry;
  onClose: () => void;
}

export function EntryDialog({ planId, entry, onClose }: EntryDialogProps) {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const editChecklist = useEditChecklist(planId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createBasicFieldsSchema(t)),
    defaultValues: {
      name: entry?.name ?? '',
      category: entry?.category ?? 'other',
      quantity: String(entry?.quantity ?? 1),
    },
  });

  const commitEdit = useSubmitLock(async (edit: (checklist: Checklist) => Checklist) => {
    const isStored = await editChecklist(edit);
    if (isStored) onClose();
    return isStored;
  });

  function saveEntry(fields: EntryFields) {
    return commitEdit((checklist) =>
      entry
        ? updateEntry(checklist, entry.id, fields)
        : addEntry(checklist, { ...fields, id: generateId() }),
    );
  }

  return (
    <FormDialog
      title={t(entry ? 'checklist.entry.editTitle' : 'checklist.entry.newTitle')}
      control={control}
      submitLabel={t(entry ? 'common.save' : 'checklist.entry.add')}
      onSubmit={handleSubmit(saveEntry)}
      onClose={onClose}
    >
      <BasicFields
        control={control}
        namePlaceholder={t('checklist.entry.namePlaceholder')}
        autoFocus={!entry}
      />
      {entry && (
        <Button
          label={t('checklist.entry.remove')}
          variant="destructive"
          onPress={() => commitEdit((checklist) => removeEntry(checklist, entry.id))}
        />
      )}
    </FormDialog>
  );
}
