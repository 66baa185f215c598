import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Ruler from 'lucide-react-native/icons/ruler';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Button, Notice } from '~/components/ui';
import type { Tracing } from '~/features/plan';
import { getSegmentPath } from '~/features/scene';
import { useServices } from '~/hooks/useServices';
import { useTranslation } from '~/hooks/useTranslation';
import type { Point } from '~/lib/geometry/point';
import { lightColors } from '~/lib/theme/tokens';

import {
  addCalibrationPoint,
  getFullWidthPoints,
  type CalibrationPoints,
  type Measurement,
  type PointError,
} from '../../util/calibration';
import { fitPicture, toTargetPoint, type Pose } from '../../util/pose';
import { PictureStage, useStageFitSize } from '../PictureStage';
import { DistanceDialog } from './DistanceDialog';
import { StepPanel } from './StepPanel';

const hintNames = ['firstPoint', 'secondPoint', 'adjust'] as const;

/** Red on white in both themes, because it lies on the picture. */
function MeasuredLine({ stagePoints }: { stagePoints: Point[] }) {
  const [start, end] = stagePoints;
  const strokes = [
    { stroke: lightColors.card, strokeWidth: 5.5 },
    { stroke: lightColors.destructive, strokeWidth: 2.5 },
  ];
  return strokes.map((strokeProps) => (
    <G key={strokeProps.stroke} {...strokeProps} fill="none" strokeLinecap="round">
      {start && end && <Path d={getSegmentPath({ start, end })} />}
      {stagePoints.map(({ x, y }, index) => (
        <G key={index}>
          <Circle cx={x} cy={y} r={12} />
          <Circle cx={x} cy={y} r={1} />
        </G>
      ))}
    </G>
  ));
}

interface ScaleStepProps {
  tracing: Tracing;
  initialMeasurement: Measurement | null;
  /** `pose` is how the stage shows the picture at that time. */
  onMeasure: (measurement: Measurement, pose: Pose) => void;
}

export function ScaleStep({ tracing, initialMeasurement, onMeasure }: ScaleStepProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const fitSizePx = useStageFitSize();
  const [pose, setPose] = useState(() => fitPicture(tracing, tracing.rotationDeg, fitSizePx));
  const [points, setPoints] = useState<CalibrationPoints>(initialMeasurement?.points ?? []);
  const [error, setError] = useState<PointError | null>(null);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function addPoint(stagePoint: Point) {
    const result = addCalibrationPoint(points, stagePoint, pose, tracing);
    setError(result.ok ? null : result.reason);
    if (!result.ok) return haptics.playRejection();
    haptics.playTick();
    setPoints(result.points);
  }

  function changePose(nextPose: Pose) {
    setError(null);
    setPose(nextPose);
  }

  function measureFullWidth() {
    setError(null);
    setPoints(getFullWidthPoints(tracing));
    setIsDialogOpen(true);
  }

  return (
    <>
      <PictureStage
        tracing={tracing}
        pose={pose}
        onPoseChange={changePose}
        onTap={addPoint}
        renderDrawing={() => (
          <MeasuredLine stagePoints={points.map((point) => toTargetPoint(point, pose))} />
        )}
      >
        {error && (
          <Notice
            icon={TriangleAlert}
            className="pointer-events-none"
            message={t(`tracing.scale.errors.${error}.title`)}
            detail={t(`tracing.scale.errors.${error}.message`)}
          />
        )}
      </PictureStage>
      <StepPanel
        hint={t(`tracing.scale.hints.${hintNames[points.length]}`)}
        action={{
          label: t('tracing.scale.enterDistance'),
          icon: Ruler,
          disabled: points.length < 2,
          onPress: () => setIsDialogOpen(true),
        }}
      >
        <Button
          label={t('tracing.scale.useFullWidth')}
          icon={MoveHorizontal}
          variant="ghost"
          size="small"
          onPress={measureFullWidth}
        />
      </StepPanel>
      {isDialogOpen && points.length === 2 && (
        <DistanceDialog
          initialDistanceM={initialMeasurement?.distanceM}
          onSubmit={(distanceM) => onMeasure({ points, distanceM }, pose)}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
