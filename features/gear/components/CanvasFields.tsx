import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { FormNumberField, FormRowError } from '~/components/form';
import {
  Card,
  CardTitle,
  ChipRow,
  compactFontScale,
  SegmentedControl,
  Text,
} from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';
import { itemShapes, type ItemTemplate } from '~/lib/items/itemKinds';
import { getVariantsOfKind } from '~/lib/items/itemTemplates';

import {
  applyCanvasType,
  getPreviewFields,
  type GearFields,
  type GearFormValues,
} from '../util/gearForm';
import { getGearTemplate } from '../util/gearTemplate';

/** Trees and living areas are not gear. */
const gearKinds = ['tent', 'tarp', 'table', 'chair', 'car', 'custom'] as const;

interface CanvasFieldsProps {
  form: UseFormReturn<GearFormValues, unknown, GearFields>;
  renderPreview: (template: ItemTemplate) => ReactNode;
}

/** The kind and size that the gear has on the canvas, with a live preview. */
export function CanvasFields({ form, renderPreview }: CanvasFieldsProps) {
  const { t } = useTranslation();
  const { control } = form;
  const template = useWatch({
    control,
    compute: (values: GearFormValues) => getGearTemplate(getPreviewFields(values)),
  });
  const { kind, shape } = template;
  const variants = getVariantsOfKind(kind);
  const sizeFieldProps = {
    control,
    unit: t('common.units.metres'),
    isErrorTextHidden: true,
    maxFontSizeMultiplier: compactFontScale,
    // Wide enough for "12.25" and its unit at the largest scale.
    className: 'min-w-[98px] flex-1',
  };

  function changeType(type: Parameters<typeof applyCanvasType>[1]) {
    form.setValues(applyCanvasType(form.getValues(), type), { shouldDirty: true });
  }

  return (
    <Card className="gap-3">
      <CardTitle title={t('gear.form.canvasTitle')} />
      <ChipRow
        label={t('gear.form.kind')}
        chips={gearKinds.map((gearKind) => ({
          label: t(`items.kinds.${gearKind}`),
          isSelected: gearKind === kind,
          onPress: () => changeType({ kind: gearKind }),
        }))}
      />
      {variants.length > 0 && (
        <ChipRow
          label={t('gear.form.preset')}
          chips={variants.map((variant) => ({
            label: t(`items.variants.${variant}`),
            isSelected: variant === template.variant,
            onPress: () => changeType({ kind, variant }),
          }))}
        />
      )}
      {renderPreview(template)}
      <SegmentedControl
        label={t('gear.form.shape')}
        options={itemShapes.map((value) => ({ value, label: t(`items.shapes.${value}`) }))}
        value={shape}
        onChange={(value) => form.setValue('shape', value, { shouldDirty: true })}
      />
      <View className="flex-row flex-wrap gap-2">
        <FormNumberField
          {...sizeFieldProps}
          name="widthM"
          label={t(shape === 'circle' ? 'items.diameter' : 'items.width')}
          placeholder={String(template.width)}
        />
        {shape === 'rect' && (
          <FormNumberField
            {...sizeFieldProps}
            name="lengthM"
            label={t('items.length')}
            placeholder={String(template.length)}
          />
        )}
        <FormNumberField
          {...sizeFieldProps}
          name="heightM"
          label={t('items.height')}
          placeholder={String(template.heightM)}
        />
      </View>
      <FormRowError control={control} names={['widthM', 'lengthM', 'heightM']} />
      <Text variant="secondary" color="mutedForeground" className="px-1">
        {t('gear.form.sizeHint')}
      </Text>
    </Card>
  );
}
