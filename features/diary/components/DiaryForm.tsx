import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useFormState, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { FormDateField, FormTextField } from '~/components/form';
import { Button, Card, ScrollBody, Text, ThumbnailRow } from '~/components/ui';
import { PlanThumbnail } from '~/features/scene';
import { useDiscardGuard } from '~/hooks/useDiscardGuard';
import { useSubmitLock } from '~/hooks/useSubmitLock';
import { useTranslation } from '~/hooks/useTranslation';

import { usePhotoImport } from '../hooks/usePhotoImport';
import { maxNotesLength, type DiaryEntry } from '../model/diaryEntry';
import { useDiaryActions } from '../store/useDiaryActions';
import { getEntryTitle } from '../util/diaryEntries';
import {
  applyDiaryFormValues,
  createDiaryFormSchema,
  getDiaryFormValues,
  type DiaryFormValues,
} from '../util/diaryForm';
import { PhotosCard } from './PhotosCard';
import { RatingField } from './Rating';

function NotesCounter({ control }: { control: Control<DiaryFormValues> }) {
  const { length } = useWatch({ control, name: 'notes' });
  return (
    <Text
      variant="secondary"
      color={length > maxNotesLength ? 'destructive' : 'mutedForeground'}
      isTabular
      className="absolute right-1 top-0"
    >
      {`${length} / ${maxNotesLength}`}
    </Text>
  );
}

interface DiaryFormProps {
  entry: DiaryEntry;
  /** Called at most once. It must leave the screen. */
  onSaved: () => void;
}

export function DiaryForm({ entry, onSaved }: DiaryFormProps) {
  const { t } = useTranslation();
  const { saveEntry } = useDiaryActions();
  const photoImport = usePhotoImport();
  const form = useForm({
    resolver: zodResolver(createDiaryFormSchema(t)),
    defaultValues: getDiaryFormValues(entry),
    mode: 'onChange',
  });
  const { control, handleSubmit } = form;
  const markSaved = useDiscardGuard(useFormState({ control }).isDirty);
  const saveValues = useSubmitLock(async (values: DiaryFormValues) => {
    if (!(await saveEntry(applyDiaryFormValues(entry, values)))) return false;
    markSaved();
    onSaved();
    return true;
  });

  return (
    <ScrollBody
      footer={
        <Button
          label={t('common.save')}
          disabled={photoImport.isImporting}
          onPress={() => handleSubmit(saveValues)()}
        />
      }
    >
      <Card className="p-2.5">
        <ThumbnailRow thumbnail={<PlanThumbnail {...entry.planSnapshot} />}>
          <Text variant="subheading" numberOfLines={2}>
            {getEntryTitle(entry)}
          </Text>
          <Text variant="secondary" color="mutedForeground">
            {t('diary.form.snapshotHint')}
          </Text>
        </ThumbnailRow>
      </Card>
      <Card className="gap-3">
        <FormDateField control={control} name="visitDate" label={t('diary.form.visitDate')} />
        <Controller
          control={control}
          name="rating"
          render={({ field }) => <RatingField value={field.value} onChange={field.onChange} />}
        />
        <View>
          <FormTextField
            control={control}
            name="notes"
            label={t('diary.form.notes')}
            placeholder={t('diary.form.notesPlaceholder')}
            multiline
          />
          <NotesCounter control={control} />
        </View>
      </Card>
      <PhotosCard form={form} photoImport={photoImport} />
    </ScrollBody>
  );
}
