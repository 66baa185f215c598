import { z } from 'zod';

import { LengthDialog } from '~/components/form';
import { Text } from '~/components/ui';
import { maxHorizonDeg } from '~/features/plan';
import { useTranslation } from '~/hooks/useTranslation';
import { getCompassPoint } from '~/lib/geometry/angle';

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
  const { t } = useTranslation();
  const direction = t(`sun.directions.${getCompassPoint(sideDeg)}`);
  return (
    <LengthDialog
      title={t('skyline.size.title', { direction })}
      fields={[
        { name: 'heightM', label: t('skyline.size.height'), schema: ridgeHeightSchema },
        { name: 'distanceM', label: t('skyline.size.distance'), schema: ridgeDistanceSchema },
      ]}
      onSubmit={({ heightM, distanceM }, showError) => {
        const elevationDeg = getElevationAngleDeg(heightM, distanceM);
        if (elevationDeg > maxHorizonDeg) {
          const elevation = Math.ceil(elevationDeg);
          return showError(t('skyline.size.tooSteep', { elevation, max: maxHorizonDeg }));
        }
        onSubmit(elevationDeg);
        onClose();
      }}
      onClose={onClose}
    >
      <Text variant="secondary" color="mutedForeground">
        {t('skyline.size.hint')}
      </Text>
    </LengthDialog>
  );
}
