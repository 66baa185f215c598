import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { FormDialog, FormNumberField, FormRowError } from '~/components/form';
import { Chip, Field } from '~/components/ui';
import { createRectangleOutline, maxCoordinateM } from '~/features/plan';
import { useTranslation } from '~/hooks/useTranslation';
import { formatFootprintSize } from '~/lib/format';
import { getBounds } from '~/lib/geometry/bounds';
import { createNumberTextSchema } from '~/lib/input/fieldSchemas';
import { parseNumber } from '~/lib/input/parseNumber';
import { roundTo } from '~/lib/math';

import { useEditor, useEditorActions } from '../../../hooks/useEditor';

const defaultSize = { width: 10, length: 8 };
const commonSizes = [
  { width: 5, length: 8 },
  { width: 6, length: 8 },
  { width: 8, length: 8 },
  defaultSize,
  { width: 10, length: 10 },
  { width: 18, length: 10 },
];
const sideNames = ['width', 'length'] as const;
const sideSchema = z.number().min(1).max(maxCoordinateM);

export function RectangleDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { setOutline } = useEditorActions();
  const outline = useEditor((state) => state.document.outline);
  const { minX, minY, maxX, maxY } = getBounds(outline);
  const hasOutline = outline.length > 0;
  const initialSize = hasOutline ? { width: maxX - minX, length: maxY - minY } : defaultSize;

  const sideTextSchema = createNumberTextSchema(sideSchema, t);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(z.object({ width: sideTextSchema, length: sideTextSchema })),
    defaultValues: toFormValues(initialSize),
  });
  const [typedWidth, typedLength] = useWatch({ control, name: sideNames }).map(parseNumber);

  const submit = handleSubmit(({ width, length }) => {
    // Keeping the top left corner keeps the placed items on the pitch.
    const topLeft = {
      x: Math.min(hasOutline ? minX : 0, maxCoordinateM - width),
      y: Math.min(hasOutline ? minY : 0, maxCoordinateM - length),
    };
    const result = createRectangleOutline(width, length, topLeft);
    if (result.ok) setOutline(result.vertices);
    onClose();
  });

  return (
    <FormDialog
      title={t('panels.outline.rectangleTitle')}
      control={control}
      submitLabel={t('panels.outline.applyRectangle')}
      onSubmit={submit}
      onClose={onClose}
    >
      <View className="flex-row gap-2">
        {sideNames.map((name) => (
          <FormNumberField
            key={name}
            control={control}
            name={name}
            label={t(`items.${name}`)}
            unit={t('common.units.metres')}
            onSubmitEditing={submit}
            isErrorTextHidden
            className="flex-1"
          />
        ))}
      </View>
      <FormRowError control={control} names={sideNames} />
      <Field label={t('panels.outline.commonSizes')}>
        <View
          role="radiogroup"
          aria-label={t('panels.outline.commonSizes')}
          className="flex-row flex-wrap gap-x-2"
        >
          {commonSizes.map((size) => (
            <Chip
              key={`${size.width}x${size.length}`}
              label={formatFootprintSize({ shape: 'rect', ...size })}
              isSelected={size.width === typedWidth && size.length === typedLength}
              onPress={() => reset(toFormValues(size))}
            />
          ))}
        </View>
      </Field>
    </FormDialog>
  );
}

function toFormValues({ width, length }: typeof defaultSize) {
  return { width: String(roundTo(width, 2)), length: String(roundTo(length, 2)) };
}
