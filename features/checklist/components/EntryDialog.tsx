import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button, Dialog } from '~/components/ui';
import { BasicFields, createBasicFieldsSchema } from '~/features/gear';
import { useConfirmDiscard } from '~/hooks/useConfirmDiscard';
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
  const confirmDiscard = useConfirmDiscard();
  const editChecklist = useEditChecklist(planId);
  // Fixed for the dialog's lifetime, so a double tap on Add writes one entry.
  const [id] = useState(() => entry?.id ?? generateId());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createBasicFieldsSchema(t)),
    defaultValues: {
      name: entry?.name ?? '',
      category: entry?.category ?? 'other',
      quantity: String(entry?.quantity ?? 1),
    },
  });
  const { isDirty } = formState;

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

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Dialog
      title={t(entry ? 'checklist.entry.editTitle' : 'checklist.entry.newTitle')}
      onClose={requestClose}
      footer={
        <>
          {entry && (
            <Button
              label={t('checklist.entry.remove')}
              variant="destructive"
              className="flex-1"
              onPress={deleteEntry}
            />
          )}
          <Button
            label={t(entry ? 'common.save' : 'checklist.entry.add')}
            className="flex-1"
            onPress={handleSubmit(saveEntry)}
          />
        </>
      }
    >
      <BasicFields
        control={control}
        namePlaceholder={t('checklist.entry.namePlaceholder')}
        autoFocus={!entry}
      />
    </Dialog>
  );
}
