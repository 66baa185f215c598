import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormChoiceField, FormDialog, FormLengthRow, FormNumberField } from '~/components/form';
import { createItem, getRowPositions, rowSides, type PlacedItem, type Plan } from '~/features/plan';
import { useFormatter } from '~/hooks/useFormatter';
import { useServices } from '~/hooks/useServices';
import { createNumberTextSchema } from '~/lib/input/fieldSchemas';
import { createLengthTextSchema, toLengthText } from '~/lib/input/lengthText';
import { treeTemplate } from '~/lib/items/palette';

const countSchema = z.int().min(2).max(30);
const spacingSchema = z.number().min(1).max(20);
const defaultSpacingM = 3;

interface TreeRowDialogProps {
  plan: Plan;
  onSubmit: (trees: PlacedItem[]) => void;
  onClose: () => void;
}

export function TreeRowDialog({ plan, onSubmit, onClose }: TreeRowDialogProps) {
  const formatter = useFormatter();
  const { t, units } = formatter;
  const { generateId } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        side: z.enum(rowSides),
        count: createNumberTextSchema(countSchema, t),
        spacingM: createLengthTextSchema(spacingSchema, formatter, defaultSpacingM),
      }),
    ),
    defaultValues: {
      side: 'top' as const,
      count: '4',
      spacingM: toLengthText(defaultSpacingM, units.lengthUnit),
    },
  });

  const submit = handleSubmit((row) => {
    onSubmit(
      getRowPositions(plan.outline, row).map((position) =>
        createItem(treeTemplate, { ...position, id: generateId(), planId: plan.id, z: 0 }),
      ),
    );
    onClose();
  });

  return (
    <FormDialog
      title={t('palette.treeRow.title')}
      control={control}
      submitLabel={t('palette.treeRow.submit')}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormChoiceField
        control={control}
        name="side"
        label={t('palette.treeRow.side')}
        options={rowSides.map((value) => ({ value, label: t(`palette.treeRow.sides.${value}`) }))}
      />
      <FormNumberField control={control} name="count" label={t('palette.treeRow.count')} />
      <FormLengthRow
        control={control}
        fields={[{ name: 'spacingM', label: t('palette.treeRow.spacing'), schema: spacingSchema }]}
        onSubmitEditing={submit}
      />
    </FormDialog>
  );
}
