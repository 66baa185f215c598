import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { FormDialog } from '~/components/form';
import { Button } from '~/components/ui';
import { BasicFields, createBasicFieldsSchema } from '~/features/gear';
import { useServices } from '~/hooks/useServices';
import { useTranslation } from '~/hooks/useTranslation';

import type { ChecklistEntry } from '../model/checklist';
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
  // Fixed for the dialog's lifetime, so a double tap on Add writes one entry.
  const [id] = useState(() => entry?.id ?? generateId());
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createBasicFieldsSchema(t)),
    defaultValues: {
      name: entry?.name ?? '',
      category: entry?.category ?? 'other',
      quantity: String(entry?.quantity ?? 1),
    },
  });

  function saveEntry(fields: EntryFields) {
    const isAccepted = editChecklist((checklist) =>
      checklist.entries.some((other) => other.id === id)
        ? updateEntry(checklist, id, fields)
        : addEntry(checklist, { ...fields, id }),
    );
    if (isAccepted) onClose();
  }

  function deleteEntry() {
    editChecklist((checklist) => removeEntry(checklist, id));
    onClose();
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
        <Button label={t('checklist.entry.remove')} variant="destructive" onPress={deleteEntry} />
      )}
    </FormDialog>
  );
}
