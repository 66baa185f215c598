import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormTextField } from '~/components/form';
import { Button, Card, ScrollBody } from '~/components/ui';
import { useCommit } from '~/hooks/useCommit';
import { useDiscardGuard } from '~/hooks/useDiscardGuard';
import { useFormatter } from '~/hooks/useFormatter';
import { useServices } from '~/hooks/useServices';
import { useSubmitLock } from '~/hooks/useSubmitLock';
import type { ItemTemplate } from '~/lib/items/itemKinds';
import { putRecord } from '~/lib/storage/recordChange';

import { gearRecordType, type GearItem } from '../model/gearItem';
import { createGearFormSchema, getGearFormValues, type GearFields } from '../util/gearForm';
import { BasicFields } from './BasicFields';
import { CanvasFields } from './CanvasFields';

interface GearFormProps {
  /** Absent for a new item. */
  gearItem?: GearItem;
  renderPreview: (template: ItemTemplate) => ReactNode;
  onSaved: () => void;
}

export function GearForm({ gearItem, renderPreview, onSaved }: GearFormProps) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { generateId } = useServices();
  const commit = useCommit();
  const form = useForm({
    resolver: zodResolver(createGearFormSchema(formatter, gearItem)),
    defaultValues: getGearFormValues(formatter.units.lengthUnit, gearItem),
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);

  const saveGearItem = useSubmitLock(async (fields: GearFields) => {
    const id = gearItem?.id ?? generateId();
    if (!(await commit([putRecord(gearRecordType, { ...fields, id })]))) return false;
    markSaved();
    onSaved();
    return true;
  });

  return (
    <ScrollBody
      footer={<Button label={t('common.save')} onPress={form.handleSubmit(saveGearItem)} />}
    >
      <Card className="gap-3">
        <BasicFields control={form.control} namePlaceholder={t('gear.form.namePlaceholder')} />
      </Card>
      <CanvasFields form={form} renderPreview={renderPreview} />
      <Card>
        <FormTextField
          control={form.control}
          name="notes"
          label={t('gear.form.notes')}
          placeholder={t('gear.form.notesPlaceholder')}
          multiline
        />
      </Card>
    </ScrollBody>
  );
}
