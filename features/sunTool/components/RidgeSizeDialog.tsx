import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormDialog, FormLengthRow } from '~/components/form';
import { Text } from '~/components/ui';
import { maxHorizonDeg } from '~/features/plan';
import { useFormatter } from '~/hooks/useFormatter';
import { getCompassPoint } from '~/lib/geometry/angle';
import { createLengthTextSchema } from '~/lib/input/lengthText';

import { getElevationAngleDeg } from '../util/skylineEdits';

const ridgeHeightSchema = z.number().min(0).max(9000);
const ridgeDistanceSchema = z.number().min(1).max(100_000);

interface RidgeSizeDialogProps {
  sideDeg: number;
  onSubmit: (elevationDeg: number) => void;
  onClose: () => void;
}

/** Takes a ridge's height above the pitch and its distance, as read from a map. */
export function RidgeSizeDialog({ sideDeg, onSubmit, onClose }: RidgeSizeDialogProps) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(
      z.object({
        heightM: createLengthTextSchema(ridgeHeightSchema, formatter),
        distanceM: createLengthTextSchema(ridgeDistanceSchema, formatter),
      }),
    ),
    defaultValues: { heightM: '', distanceM: '' },
  });

  const submitSize = handleSubmit(({ heightM, distanceM }) => {
    const elevationDeg = getElevationAngleDeg(heightM, distanceM);
    if (elevationDeg > maxHorizonDeg) {
      const message = t('skyline.size.tooSteep', {
        elevation: Math.ceil(elevationDeg),
        max: maxHorizonDeg,
      });
      return setError('distanceM', { message });
    }
    onSubmit(elevationDeg);
    onClose();
  });

  return (
    <FormDialog
      title={t('skyline.size.title', {
        direction: t(`sun.directions.${getCompassPoint(sideDeg)}`),
      })}
      control={control}
      onSubmit={submitSize}
      onClose={onClose}
    >
      <FormLengthRow
        control={control}
        fields={[
          {
            name: 'heightM',
            label: t('skyline.size.height'),
            schema: ridgeHeightSchema,
            autoFocus: true,
          },
          { name: 'distanceM', label: t('skyline.size.distance'), schema: ridgeDistanceSchema },
        ]}
        onSubmitEditing={submitSize}
      />
      <Text variant="secondary" color="mutedForeground">
        {t('skyline.size.hint')}
      </Text>
    </FormDialog>
  );
}
