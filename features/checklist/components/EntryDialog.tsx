import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormDialog } from '~/components/form';
import { BasicFields, createBasicFieldsSchema } from '~/features/gear';
import { useServices } from '~/hooks/useServices';
import { useSubmitLock } from '~/hooks/useSubmitLock';
import { useToast } from '~/hooks/useToast';
import { useTranslation } from '~/hooks/useTranslation';

import type { Checklist, ChecklistEntry } from '../model/checklist';
import { useChecklist, useConfirmPackedRemoval, useEditChecklist } from '../store/useChecklist';
import { addEntries, editEntry, removeEntry, type EntryFields } from '../util/checklistEdits';
import { createEntryFinder } from '../util/checklistQueries';

interface EntryDialogProps {
  planId: string;
  /** Absent for a new one-off item. */
  entry?: ChecklistEntry;
  onClose: () => void;
}

interface CommitOptions {
  edit: (checklist: Checklist) => Checklist;
  /** Shown once the edit is stored. */
  message?: string;
}

export function EntryDialog({ planId, entry, onClose }: EntryDialogProps) {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const editChecklist = useEditChecklist(planId);
  const entries = useChecklist(planId)?.entries ?? [];
  const confirmRemoval = useConfirmPackedRemoval();
  const showToast = useToast();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(createBasicFieldsSchema(t)),
    defaultValues: {
      name: entry?.name ?? '',
      category: entry?.category ?? 'other',
      quantity: String(entry?.quantity ?? 1),
    },
  });

  const commitEdit = useSubmitLock(async ({ edit, message }: CommitOptions) => {
    if (!(await editChecklist(edit))) return false;
    onClose();
    if (message) void showToast({ message });
    return true;
  });

  function saveEntry(fields: EntryFields) {
    const namesake = createEntryFinder(entries.filter(({ id }) => id !== entry?.id))(fields);
    const message = namesake && t('checklist.entry.alreadyListed', { name: namesake.name });
    if (!entry) {
      return commitEdit({
        edit: (checklist) => addEntries(checklist, [fields], generateId),
        message,
      });
    }
    if (message && fields.name !== entry.name) return setError('name', { message });
    return commitEdit({ edit: (checklist) => editEntry(checklist, entry, fields) });
  }

  async function remove({ id, packed }: ChecklistEntry) {
    if (packed && !(await confirmRemoval(1))) return;
    await commitEdit({ edit: (checklist) => removeEntry(checklist, id) });
  }

  return (
    <FormDialog
      title={t(entry ? 'checklist.entry.editTitle' : 'checklist.entry.newTitle')}
      control={control}
      submitLabel={t(entry ? 'common.save' : 'checklist.entry.add')}
      onSubmit={handleSubmit(saveEntry)}
      onRemove={entry && (() => void remove(entry))}
      onClose={onClose}
    >
      <BasicFields
        control={control}
        namePlaceholder={t('checklist.entry.namePlaceholder')}
        autoFocus={!entry}
      />
    </FormDialog>
  );
}
