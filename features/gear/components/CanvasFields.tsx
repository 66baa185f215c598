import Backpack from 'lucide-react-native/icons/backpack';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { FormLengthRow } from '~/components/form';
import { Card, CardTitle, ChipRow, Notice, SegmentedControl } from '~/components/ui';
import { useFormatter } from '~/hooks/useFormatter';
import { heightSchema, itemShapes, sizeSchema, type ItemTemplate } from '~/lib/items/itemKinds';
import { getVariantsOfKind } from '~/lib/items/itemTemplates';

import {
  applyCanvasType,
  getPreviewFields,
  type CanvasType,
  type GearFields,
  type GearFormValues,
} from '../util/gearForm';
import { getGearTemplate, isPlaceable } from '../util/gearTemplate';

/** Trees and living areas are not gear. */
const gearKinds = ['tent', 'tarp', 'table', 'chair', 'car', 'custom'] as const;
/** In a narrower window, three fields in one row clip their values. */
const minSingleRowWidthPx = 375;

interface CanvasFieldsProps {
  form: UseFormReturn<GearFormValues, unknown, GearFields>;
  renderPreview: (template: ItemTemplate) => ReactNode;
}

/** The kind and size that the gear has on the canvas, with a live preview. */
export function CanvasFields({ form, renderPreview }: CanvasFieldsProps) {
  const { t, units, formatLengthValue } = useFormatter();
  const { control } = form;
  const { width: windowWidthPx } = useWindowDimensions();
  const { template, isOnCanvas } = useWatch({
    control,
    compute(values: GearFormValues) {
      const fields = getPreviewFields(values, units.lengthUnit);
      return { template: getGearTemplate(fields), isOnCanvas: isPlaceable(fields) };
    },
  });
  const { kind, shape } = template;
  const variants = getVariantsOfKind(kind);
  const sizeFields = [
    {
      name: 'widthM',
      label: t(shape === 'circle' ? 'items.diameter' : 'items.width'),
      schema: sizeSchema,
      placeholder: formatLengthValue(template.width),
    },
    {
      name: 'lengthM',
      label: t('items.length'),
      schema: sizeSchema,
      placeholder: formatLengthValue(template.length),
    },
    {
      name: 'heightM',
      label: t('items.height'),
      schema: heightSchema,
      placeholder: formatLengthValue(template.heightM),
    },
  ] as const;
  const visibleFields = sizeFields.filter(({ name }) => shape === 'rect' || name !== 'lengthM');
  const columnCount = windowWidthPx < minSingleRowWidthPx ? 2 : 3;

  function createTypeChip(label: string, isSelected: boolean, type: CanvasType) {
    function onPress() {
      // A kind that was guessed from the name becomes the user's choice, and no size changes.
      if (isSelected) return form.setValue('kind', type.kind);
      form.setValues(applyCanvasType(form.getValues(), type, units.lengthUnit), {
        shouldDirty: true,
      });
    }
    return { label, isSelected, onPress };
  }

  return (
    <Card className="gap-3">
      <CardTitle title={t('gear.form.canvasTitle')} />
      <ChipRow
        label={t('gear.form.kind')}
        chips={gearKinds.map((value) =>
          createTypeChip(t(`items.kinds.${value}`), isOnCanvas && value === kind, { kind: value }),
        )}
      />
      {isOnCanvas && variants.length > 0 && (
        <ChipRow
          label={t('gear.form.preset')}
          chips={variants.map((variant) =>
            createTypeChip(t(`items.variants.${variant}`), variant === template.variant, {
              kind,
              variant,
            }),
          )}
        />
      )}
      {isOnCanvas ? (
        renderPreview(template)
      ) : (
        <Notice icon={Backpack} tone="primary" message={t('gear.form.packedOnly')} isSilent />
      )}
      <SegmentedControl
        label={t('gear.form.shape')}
        options={itemShapes.map((value) => ({ value, label: t(`items.shapes.${value}`) }))}
        value={shape}
        onChange={(value) => form.setValue('shape', value, { shouldDirty: true })}
      />
      <FormLengthRow control={control} fields={visibleFields.slice(0, columnCount)} />
      {visibleFields.length > columnCount && (
        <FormLengthRow control={control} fields={visibleFields.slice(columnCount)} />
      )}
    </Card>
  );
}
