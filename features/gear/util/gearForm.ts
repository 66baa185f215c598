import { z } from 'zod';

import type { Translate } from '~/lib/i18n/translator';
import {
  createNumberTextSchema,
  createOptionalNumberTextSchema,
  createRequiredTextSchema,
  createTextSchema,
} from '~/lib/input/fieldSchemas';
import { parseNumber } from '~/lib/input/parseNumber';
import { heightSchema, itemKinds, itemShapes, sizeSchema } from '~/lib/items/itemKinds';
import { getKnownVariant, itemPresets, type ItemVariant } from '~/lib/items/itemPresets';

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

export function createGearFormSchema(t: Translate) {
  const sizeTextSchema = createOptionalNumberTextSchema(sizeSchema, t);
  const fieldsSchema = createBasicFieldsSchema(t).extend({
    kind: z.enum(itemKinds).optional(),
    variant: z.string().optional(),
    shape: z.enum(itemShapes).optional(),
    widthM: sizeTextSchema,
    lengthM: sizeTextSchema,
    heightM: createOptionalNumberTextSchema(heightSchema, t),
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

export function getGearFormValues(gearItem?: GearItem): GearFormValues {
  return {
    name: gearItem?.name ?? '',
    category: gearItem?.category ?? 'shelter',
    quantity: String(gearItem?.quantity ?? 1),
    kind: gearItem?.kind,
    variant: gearItem?.variant,
    shape: gearItem?.shape,
    widthM: String(gearItem?.widthM ?? ''),
    lengthM: String(gearItem?.lengthM ?? ''),
    heightM: String(gearItem?.heightM ?? ''),
    notes: gearItem?.notes ?? '',
  };
}

/** What the preview draws while the user types: a size that is not valid yet counts as blank. */
export function getPreviewFields(values: GearFormValues): GearFields {
  return {
    ...values,
    quantity: 1,
    widthM: sizeSchema.safeParse(parseNumber(values.widthM)).data,
    lengthM: sizeSchema.safeParse(parseNumber(values.lengthM)).data,
    heightM: heightSchema.safeParse(parseNumber(values.heightM)).data,
  };
}

const sizeFieldNames = ['widthM', 'lengthM', 'heightM'] as const;

function getPresetSizeTexts(variant: ItemVariant | undefined) {
  const preset = variant && itemPresets[variant];
  return {
    widthM: String(preset?.width ?? ''),
    lengthM: String(preset?.length ?? ''),
    heightM: String(preset?.heightM ?? ''),
  };
}

/** Sets what the gear is drawn as. Sizes follow the preset unless the user has typed their own. */
export function applyCanvasType(
  values: GearFormValues,
  { kind, variant }: { kind: GearItem['kind']; variant?: ItemVariant },
): GearFormValues {
  const previousVariant = getKnownVariant({ kind: getGearKind(values), variant: values.variant });
  const previousSizes = getPresetSizeTexts(previousVariant);
  const hasTypedSize = sizeFieldNames.some(
    (name) => values[name] !== '' && values[name] !== previousSizes[name],
  );
  if (hasTypedSize) return { ...values, kind, variant };
  const shape = variant && itemPresets[variant].shape;
  return { ...values, kind, variant, shape, ...getPresetSizeTexts(variant) };
}
