import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { FormDialog, FormLengthRow } from '~/components/form';
import { Chip, Field } from '~/components/ui';
import { createRectangleOutline, maxCoordinateM } from '~/features/plan';
import { useFormatter } from '~/hooks/useFormatter';
import { getBounds } from '~/lib/geometry/bounds';
import { createLengthTextSchema, toLengthText } from '~/lib/input/lengthText';

import { useEditor, useEditorActions } from '../../../hooks/useEditor';

/** Width and length, in the unit that they are listed under. */
const commonSizes = {
  m: [
    [5, 8],
    [6, 8],
    [8, 8],
    [10, 8],
    [10, 10],
    [18, 10],
  ],
  ft: [
    [15, 15],
    [20, 20],
    [20, 30],
    [30, 25],
    [30, 40],
    [60, 35],
  ],
} as const;
const defaultSizeIndex = 3;
const sideNames = ['width', 'length'] as const;
const sideSchema = z.number().min(1).max(maxCoordinateM);

export function RectangleDialog({ onClose }: { onClose: () => void }) {
  const formatter = useFormatter();
  const {
    t,
    units: { lengthUnit },
  } = formatter;
  const { setOutline } = useEditorActions();
  const outline = useEditor((state) => state.document.outline);
  const { minX, minY, maxX, maxY } = getBounds(outline);
  const hasOutline = outline.length > 0;
  const sizes = commonSizes[lengthUnit];
  const [width = '', length = ''] = hasOutline
    ? [maxX - minX, maxY - minY].map((sideM) => toLengthText(sideM, lengthUnit))
    : sizes[defaultSizeIndex].map(String);

  const sideTextSchema = createLengthTextSchema(sideSchema, formatter);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(z.object({ width: sideTextSchema, length: sideTextSchema })),
    defaultValues: { width, length },
  });
  const typedSize = useWatch({ control, name: sideNames }).join(' × ');

  const submit = handleSubmit(({ width, length }) => {
    // Keeping the top left corner keeps the placed items inside the outline.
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
      <FormLengthRow
        control={control}
        fields={sideNames.map((name) => ({ name, label: t(`items.${name}`), schema: sideSchema }))}
        onSubmitEditing={submit}
      />
      <Field label={t('panels.outline.commonSizes')}>
        <View
          role="radiogroup"
          aria-label={t('panels.outline.commonSizes')}
          className="flex-row flex-wrap gap-x-2"
        >
          {sizes.map((size) => (
            <Chip
              key={size.join()}
              label={`${size.join(' × ')} ${lengthUnit}`}
              isSelected={size.join(' × ') === typedSize}
              onPress={() => reset({ width: String(size[0]), length: String(size[1]) })}
            />
          ))}
        </View>
      </Field>
    </FormDialog>
  );
}
