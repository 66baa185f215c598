import { zodResolver } from '@hookform/resolvers/zod';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormDialog, FormLengthRow, FormNumberField } from '~/components/form';
import { Button } from '~/components/ui';
import { useFormatter } from '~/hooks/useFormatter';
import { useTranslation } from '~/hooks/useTranslation';
import { createNumberTextSchema } from '~/lib/input/fieldSchemas';
import {
  createLengthTextSchema,
  createOptionalLengthTextSchema,
  toLengthText,
} from '~/lib/input/lengthText';
import { heightSchema, sizeSchema } from '~/lib/items/itemKinds';
import { getItemTraits, hasHeight } from '~/lib/items/itemTraits';

import type { ItemControlProps } from './itemControlProps';

const rotationSchema = z.number().min(0).max(360);

/** Edits the item's dimensions and rotation as one undo step. */
function SizeDialog({ item, onChange, onClose }: ItemControlProps & { onClose: () => void }) {
  const formatter = useFormatter();
  const { t, units } = formatter;
  const { hasTrunk } = getItemTraits(item);
  const schema = z
    .object({
      width: createLengthTextSchema(sizeSchema, formatter, item.width),
      length: createLengthTextSchema(sizeSchema, formatter, item.length),
      heightM: createLengthTextSchema(heightSchema, formatter, item.heightM),
      crownBaseM: createOptionalLengthTextSchema(heightSchema, formatter, item.crownBaseM),
      rotation: createNumberTextSchema(rotationSchema, t),
    })
    .refine(({ crownBaseM, heightM }) => !hasTrunk || !crownBaseM || crownBaseM < heightM, {
      path: ['crownBaseM'],
      error: t('panels.inspector.crownBaseTooHigh'),
    });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      width: toLengthText(item.width, units.lengthUnit),
      length: toLengthText(item.length, units.lengthUnit),
      heightM: toLengthText(item.heightM, units.lengthUnit),
      crownBaseM: toLengthText(item.crownBaseM, units.lengthUnit),
      rotation: String(item.rotation),
    },
  });
  const submit = handleSubmit((changes) => {
    onChange(item.id, changes);
    onClose();
  });

  const isRound = item.shape === 'circle';
  const widthLabel = t(isRound ? 'items.diameter' : 'items.width');
  const fields = [
    { name: 'width', label: widthLabel, schema: sizeSchema, autoFocus: true } as const,
    !isRound && ({ name: 'length', label: t('items.length'), schema: sizeSchema } as const),
    hasHeight(item) &&
      ({ name: 'heightM', label: t('items.height'), schema: heightSchema } as const),
  ].filter((field) => field !== false);
  const crownBaseField = {
    name: 'crownBaseM',
    label: t('panels.inspector.crownBase'),
    placeholder: t('panels.inspector.crownBaseDefault'),
    schema: heightSchema,
  } as const;

  return (
    <FormDialog
      title={t('panels.inspector.size')}
      control={control}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormLengthRow control={control} fields={fields} onSubmitEditing={submit} />
      {hasTrunk && (
        <FormLengthRow control={control} fields={[crownBaseField]} onSubmitEditing={submit} />
      )}
      {!(hasTrunk && isRound) && (
        <FormNumberField
          control={control}
          name="rotation"
          label={t('panels.inspector.rotation')}
          unit="°"
          onSubmitEditing={submit}
        />
      )}
    </FormDialog>
  );
}

export function SizeButton({
  item,
  onChange,
  className,
}: ItemControlProps & { className?: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('panels.inspector.size')}
        icon={Ruler}
        variant="secondary"
        size="small"
        disabled={item.locked}
        onPress={() => setIsOpen(true)}
        className={className}
      />
      {isOpen && <SizeDialog item={item} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
