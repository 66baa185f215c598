import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, Stepper } from '~/components/ui';
import { NorthDial, type Tracing } from '~/features/plan';
import { useTranslation } from '~/hooks/useTranslation';
import { roundDegrees } from '~/lib/geometry/angle';

import { fitPicture } from '../../util/pose';
import { PictureStage, useStageFitSize } from '../PictureStage';
import { StepPanel } from './StepPanel';

interface NorthStepProps {
  tracing: Tracing;
  northBearing: number;
  isSaving: boolean;
  onChange: (northBearing: number) => void;
  onBack: () => void;
  onDone: () => void;
}

/** Shows the whole picture, since a map has its north arrow in a corner. */
export function NorthStep(props: NorthStepProps) {
  const { tracing, northBearing, isSaving, onChange, onBack, onDone } = props;
  const { t } = useTranslation();
  const fitSizePx = useStageFitSize();
  const [pose, setPose] = useState(() => fitPicture(tracing, tracing.rotationDeg, fitSizePx));

  return (
    <>
      <PictureStage tracing={tracing} pose={pose} onPoseChange={setPose}>
        <View className="self-end rounded-full bg-background">
          <NorthDial bearingDeg={northBearing} onChange={onChange} />
        </View>
      </PictureStage>
      <StepPanel
        hint={t('tracing.north.hint')}
        action={{ label: t('common.done'), icon: Check, isBusy: isSaving, onPress: onDone }}
        onBack={onBack}
      >
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Stepper
            label={t('tracing.north.angle')}
            value={northBearing}
            valueText={`${northBearing}°`}
            // One step beyond each end of the range, so that the value wraps.
            min={-1}
            max={360}
            onChange={(bearingDeg) => onChange(roundDegrees(bearingDeg))}
          />
          <Button
            label={t('tracing.north.pictureTop')}
            variant="secondary"
            size="small"
            onPress={() => onChange(roundDegrees(tracing.rotationDeg))}
          />
        </View>
      </StepPanel>
    </>
  );
}
