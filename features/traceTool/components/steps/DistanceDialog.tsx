import { zodResolver } from '@hookform/resolvers/zod';
import Car from 'lucide-react-native/icons/car';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormDialog, FormLengthRow } from '~/components/form';
import { Button } from '~/components/ui';
import { useFormatter } from '~/hooks/useFormatter';
import { createLengthTextSchema, toLengthText } from '~/lib/input/lengthText';
import { defaultDimensions } from '~/lib/items/itemKinds';

const distanceSchema = z.number().min(0.5).max(2000);
const carLengthM = defaultDimensions.car.length;

interface DistanceDialogProps {
  initialDistanceM?: number;
  onSubmit: (distanceM: number) => void;
  onClose: () => void;
}

export function DistanceDialog({ initialDistanceM, onSubmit, onClose }: DistanceDialogProps) {
  const formatter = useFormatter();
  const { t, units, formatLength } = formatter;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ distanceM: createLengthTextSchema(distanceSchema, formatter, initialDistanceM) }),
    ),
    defaultValues: { distanceM: toLengthText(initialDistanceM, units.lengthUnit) },
  });
  const submitDistance = handleSubmit(({ distanceM }) => onSubmit(distanceM));

  return (
    <FormDialog
      title={t('tracing.distance.title')}
      submitLabel={t('tracing.distance.submit')}
      control={control}
      onSubmit={submitDistance}
      onClose={onClose}
    >
      <FormLengthRow
        control={control}
        fields={[
          {
            name: 'distanceM',
            label: t('tracing.distance.label'),
            schema: distanceSchema,
            autoFocus: true,
          },
        ]}
        onSubmitEditing={submitDistance}
      />
      <Button
        label={t('tracing.distance.parkedCar', { length: formatLength(carLengthM, 1) })}
        icon={Car}
        variant="secondary"
        size="small"
        onPress={() => onSubmit(carLengthM)}
      />
    </FormDialog>
  );
}
