import Car from 'lucide-react-native/icons/car';
import { z } from 'zod';

import { LengthDialog } from '~/components/form';
import { Button } from '~/components/ui';
import { useFormatter } from '~/hooks/useFormatter';
import { defaultDimensions } from '~/lib/items/itemKinds';

const distanceSchema = z.number().min(0.5).max(2000);
const carLengthM = defaultDimensions.car.length;

interface DistanceDialogProps {
  initialDistanceM?: number;
  onSubmit: (distanceM: number) => void;
  onClose: () => void;
}

export function DistanceDialog({ initialDistanceM, onSubmit, onClose }: DistanceDialogProps) {
  const { t, formatLength } = useFormatter();
  const label = t('tracing.distance.label');
  return (
    <LengthDialog
      title={t('tracing.distance.title')}
      submitLabel={t('tracing.distance.submit')}
      fields={[{ name: 'distanceM', label, schema: distanceSchema, initialM: initialDistanceM }]}
      onSubmit={({ distanceM }) => onSubmit(distanceM)}
      onClose={onClose}
    >
      <Button
        label={t('tracing.distance.parkedCar', { length: formatLength(carLengthM, 1) })}
        icon={Car}
        variant="secondary"
        size="small"
        onPress={() => onSubmit(carLengthM)}
      />
    </LengthDialog>
  );
}
