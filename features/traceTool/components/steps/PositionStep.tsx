import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '~/components/ui';
import type { Tracing } from '~/features/plan';
import { getPixelsPerMetre, ScaleBar } from '~/features/scene';
import { useAdjustableProps } from '~/hooks/useAdjustableProps';
import { useTranslation } from '~/hooks/useTranslation';
import { roundDegrees } from '~/lib/geometry/angle';
import { addPoints, scalePoint, type Point } from '~/lib/geometry/point';

import { applyStagePose, toStagePose, turnTracing, type Alignment } from '../../util/calibration';
import { PictureStage } from '../PictureStage';
import { PlanGuide, type GuideLayout } from './PlanGuide';
import { StepPanel } from './StepPanel';

const moveStepM = 0.25;
const screenReaderTurnDeg = 15;
const moves = [
  { name: 'left', icon: ArrowLeft, x: -1, y: 0 },
  { name: 'up', icon: ArrowUp, x: 0, y: -1 },
  { name: 'down', icon: ArrowDown, x: 0, y: 1 },
  { name: 'right', icon: ArrowRight, x: 1, y: 0 },
] as const;
const turns = [
  { name: 'turnLeft', icon: RotateCcw, angle: -1 },
  { name: 'turnRight', icon: RotateCw, angle: 1 },
] as const;

interface PositionStepProps {
  alignment: Alignment;
  layout: GuideLayout;
  hasLayout: boolean;
  onChange: (alignment: Alignment) => void;
  onBack: () => void;
  onNext: () => void;
}

export function PositionStep(props: PositionStepProps) {
  const { alignment, layout, hasLayout, onChange, onBack, onNext } = props;
  const { tracing, view } = alignment;
  const { t } = useTranslation();

  function setTracing(nextTracing: Tracing) {
    onChange({ tracing: nextTracing, view });
  }

  function movePicture(direction: Point) {
    setTracing({ ...tracing, ...addPoints(tracing, scalePoint(direction, moveStepM)) });
  }

  function turnPicture(angleDeg: number) {
    setTracing(turnTracing(tracing, angleDeg, view.center));
  }

  const accessibilityProps = useAdjustableProps(
    t('tracing.position.angle'),
    `${roundDegrees(tracing.rotationDeg)}°`,
    (sign) => turnPicture(sign * screenReaderTurnDeg),
  );

  return (
    <>
      <PictureStage
        isAligning
        tracing={tracing}
        pose={toStagePose(alignment)}
        accessibilityProps={accessibilityProps}
        onPoseChange={(pose) => onChange(applyStagePose(alignment, pose))}
        renderDrawing={(size) => <PlanGuide layout={layout} view={view} size={size} />}
      >
        <View className="flex-row items-end justify-between" style={styles.passThrough}>
          <View className="pointer-events-none rounded-field bg-ground px-2.5 py-1.5">
            <ScaleBar zoom={view.pixelsPerMetre / getPixelsPerMetre(1)} />
          </View>
          <IconButton
            label={t('tracing.position.turnRight', { angle: 90 })}
            icon={RotateCwSquare}
            variant="outline"
            onPress={() => turnPicture(90)}
          />
        </View>
      </PictureStage>
      <StepPanel
        hint={t(`tracing.position.hints.${hasLayout ? 'existingLayout' : 'emptyPlan'}`)}
        action={{ label: t('tracing.next'), onPress: onNext }}
        onBack={onBack}
      >
        <View className="flex-row justify-between">
          {moves.map(({ name, icon, ...direction }) => (
            <IconButton
              key={name}
              label={t(`tracing.position.${name}`)}
              icon={icon}
              variant="secondary"
              onPress={() => movePicture(direction)}
            />
          ))}
          {turns.map(({ name, icon, angle }) => (
            <IconButton
              key={name}
              label={t(`tracing.position.${name}`, { angle: Math.abs(angle) })}
              icon={icon}
              variant="secondary"
              onPress={() => turnPicture(angle)}
            />
          ))}
        </View>
      </StepPanel>
    </>
  );
}

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });
