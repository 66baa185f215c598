import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormDialog, FormTextField } from '~/components/form';
import { maxLabelLength } from '~/features/plan';
import { useTranslation } from '~/hooks/useTranslation';
import { createTextSchema } from '~/lib/input/fieldSchemas';
import { getItemTypeName } from '~/lib/items/itemName';
import { getItemTraits } from '~/lib/items/itemTraits';

import type { ItemControlProps } from './itemControlProps';

export function LabelDialog({
  item,
  onChange,
  onClose,
}: ItemControlProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ label: createTextSchema(maxLabelLength, t) })),
    defaultValues: { label: item.label },
  });
  const typeName = getItemTypeName(item, t);

  const submit = handleSubmit((changes) => {
    onChange(item.id, changes);
    onClose();
  });

  return (
    <FormDialog title={typeName} control={control} onSubmit={submit} onClose={onClose}>
      <FormTextField
        control={control}
        name="label"
        label={t(getItemTraits(item).isNote ? 'panels.inspector.text' : 'panels.inspector.label')}
        hint={t('panels.inspector.labelHint')}
        placeholder={typeName}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </FormDialog>
  );
}
