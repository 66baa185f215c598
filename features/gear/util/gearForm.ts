import { z } from 'zod';

import type { Formatter } from '~/lib/formatter';
import type { Translate } from '~/lib/i18n/translator';
import {
  createNumberTextSchema,
  createRequiredTextSchema,
  createTextSchema,
} from '~/lib/input/fieldSchemas';
import { createOptionalLengthTextSchema, toLengthText } from '~/lib/input/lengthText';
import { parseLength } from '~/lib/input/parseLength';
import { heightSchema, itemKinds, itemShapes, sizeSchema } from '~/lib/items/itemKinds';
import { getKnownVariant, itemPresets, type ItemVariant } from '~/lib/items/itemPresets';
import type { LengthUnit } from '~/lib/units';

import {
  gearCategories,
  maxGearNameLength,
  maxGearNotesLength,
  quantitySchema,
  type GearItem,
} from '../model/gearItem';
import { getGearKind, getGearShape } from './gearTemplate';

/** The fields that a gear item and a checklist entry share. */
export function createBasicFieldsSchema(t: Translate) {
  return z.object({
    name: createRequiredTextSchema(maxGearNameLength, t),
    category: z.enum(gearCategories),
    quantity: createNumberTextSchema(quantitySchema, t),
  });
}

export type BasicFieldValues = z.input<ReturnType<typeof createBasicFieldsSchema>>;

/** An unedited size of `gearItem` keeps its stored value, whatever the unit that it is shown in. */
export function createGearFormSchema(formatter: Formatter, gearItem?: GearItem) {
  const { t } = formatter;
  const fieldsSchema = createBasicFieldsSchema(t).extend({
    kind: z.enum(itemKinds).optional(),
    variant: z.string().optional(),
    shape: z.enum(itemShapes).optional(),
    widthM: createOptionalLengthTextSchema(sizeSchema, formatter, gearItem?.widthM),
    lengthM: createOptionalLengthTextSchema(sizeSchema, formatter, gearItem?.lengthM),
    heightM: createOptionalLengthTextSchema(heightSchema, formatter, gearItem?.heightM),
    notes: createTextSchema(maxGearNotesLength, t),
  });
  // A circle has no length field, so its hidden text is replaced before validation.
  return z
    .transform((values: z.input<typeof fieldsSchema>) =>
      getGearShape(values) === 'circle' ? { ...values, lengthM: values.widthM } : values,
    )
    .pipe(fieldsSchema)
    .superRefine(({ widthM, lengthM }, context) => {
      if ((widthM === undefined) === (lengthM === undefined)) return;
      const path = [widthM === undefined ? 'widthM' : 'lengthM'];
      context.addIssue({ code: 'custom', path, message: t('gear.form.incompleteFootprint') });
    });
}

export type GearFormValues = z.input<ReturnType<typeof createGearFormSchema>>;
export type GearFields = Omit<GearItem, 'id'>;

export function getGearFormValues(unit: LengthUnit, gearItem?: GearItem): GearFormValues {
  return {
    name: gearItem?.name ?? '',
    category: gearItem?.category ?? 'shelter',
    quantity: String(gearItem?.quantity ?? 1),
    kind: gearItem?.kind,
    variant: gearItem?.variant,
    shape: gearItem?.shape,
    widthM: toLengthText(gearItem?.widthM, unit),
    lengthM: toLengthText(gearItem?.lengthM, unit),
    heightM: toLengthText(gearItem?.heightM, unit),
    notes: gearItem?.notes ?? '',
  };
}

/** What the preview draws while the user types: a size that is not valid yet counts as blank. */
export function getPreviewFields(values: GearFormValues, unit: LengthUnit): GearFields {
  return {
    ...values,
    quantity: 1,
    widthM: sizeSchema.safeParse(parseLength(values.widthM, unit)).data,
    lengthM: sizeSchema.safeParse(parseLength(values.lengthM, unit)).data,
    heightM: heightSchema.safeParse(parseLength(values.heightM, unit)).data,
  };
}

export interface CanvasType {
  kind: GearItem['kind'];
  variant?: ItemVariant;
}

function getPresetSizeTexts(variant: ItemVariant | undefined, unit: LengthUnit) {
  const preset = variant && itemPresets[variant];
  return {
    widthM: toLengthText(preset?.width, unit),
    lengthM: toLengthText(preset?.length, unit),
    heightM: toLengthText(preset?.heightM, unit),
  };
}

/** Sets what the gear is drawn as. The footprint and the height each follow the preset unless typed. */
export function applyCanvasType(
  values: GearFormValues,
  { kind, variant }: CanvasType,
  unit: LengthUnit,
): GearFormValues {
  const previousVariant = getKnownVariant({ kind: getGearKind(values), variant: values.variant });
  const previousSizes = getPresetSizeTexts(previousVariant, unit);
  const presetSizes = getPresetSizeTexts(variant, unit);
  const isTyped = (name: keyof typeof presetSizes) =>
    values[name] !== '' && values[name] !== previousSizes[name];

  const hasTypedFootprint = isTyped('widthM') || isTyped('lengthM');
  const { widthM, lengthM } = hasTypedFootprint ? values : presetSizes;
  const { heightM } = isTyped('heightM') ? values : presetSizes;
  const typedShape = hasTypedFootprint ? values.shape : undefined;
  const shape = variant ? itemPresets[variant].shape : typedShape;
  return { ...values, kind, variant, shape, widthM, lengthM, heightM };
}
