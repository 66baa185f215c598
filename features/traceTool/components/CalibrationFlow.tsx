import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import {
  compactFontScale,
  FontScaleLimit,
  IconButton,
  Overlay,
  OverlayContent,
  Screen,
  Text,
} from '~/components/ui';
import { getLiveVertices, useEditor, useEditorActions, useItems } from '~/features/editor';
import { getPlanBounds } from '~/features/scene';
import { useConfirmDiscard } from '~/hooks/useConfirmDiscard';
import { useExclusiveAction } from '~/hooks/useExclusiveAction';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import { useInitialFocus } from '~/hooks/useScreenReader';
import { useTranslation } from '~/hooks/useTranslation';
import { roundDegrees } from '~/lib/geometry/angle';
import { getBoundsAround } from '~/lib/geometry/bounds';
import { cn } from '~/lib/theme/cn';

import { useTracing, type CalibrationRequest, type CalibrationStep } from '../hooks/useTracing';
import { useTracingStorage } from '../hooks/useTracingStorage';
import { fitPlanView, placeTracing, rescaleTracing, type Measurement } from '../util/calibration';
import type { Pose } from '../util/pose';
import { useStageFitSize } from './PictureStage';
import { NorthStep } from './steps/NorthStep';
import { PositionStep } from './steps/PositionStep';
import { ScaleStep } from './steps/ScaleStep';

const steps = ['scale', 'position', 'north'] as const;

function StepHeader({ step, onClose }: { step: CalibrationStep; onClose: () => void }) {
  const { t } = useTranslation();
  const headingRef = useInitialFocus<View>();
  const stepIndex = steps.indexOf(step);
  return (
    <View className="min-h-14 flex-row items-center gap-1 pl-1 pr-card">
      <IconButton label={t('common.cancel')} icon={X} onPress={onClose} />
      <View ref={headingRef} accessible role="heading" className="flex-1">
        <Text variant="subheading" numberOfLines={1} maxFontSizeMultiplier={compactFontScale}>
          {t(`tracing.${step}.title`)}
        </Text>
        <Text variant="secondary" color="mutedForeground" maxFontSizeMultiplier={compactFontScale}>
          {t('tracing.progress', { number: stepIndex + 1, total: steps.length })}
        </Text>
      </View>
      {steps.map((name, index) => (
        <View
          key={name}
          className={cn('h-1.5 w-5 rounded-full', index <= stepIndex ? 'bg-primary' : 'bg-border')}
        />
      ))}
    </View>
  );
}

/** Sets a picture's scale, position and north on a full screen. Nothing changes until Done. */
export function CalibrationFlow({ request }: { request: CalibrationRequest }) {
  const { showBounds } = useEditorActions();
  const { setDialog } = useTracing();
  const { saveTracing, releaseFile } = useTracingStorage();
  const layout = { vertices: useEditor(getLiveVertices), items: useItems() };
  const planNorthBearing = useEditor((state) => state.details.northBearing);
  const windowSize = useWindowDimensions();
  const { size: overlaySize, onLayout } = useLayoutSize();
  const confirmDiscard = useConfirmDiscard();
  const fitSizePx = useStageFitSize();
  const [step, setStep] = useState(request.firstStep);
  const [measurement, setMeasurement] = useState<Measurement | null>(null);
  const [chosenBearing, setChosenBearing] = useState<number | null>(null);
  const [alignment, setAlignment] = useState(() => ({
    tracing: request.tracing,
    view: fitPlanView(getPlanBounds(layout.vertices, layout.items), fitSizePx),
  }));
  const { tracing, view } = alignment;

  // North belongs to a layout that exists. In an empty plan it turns with the picture.
  const hasLayout = layout.vertices.length > 0 || layout.items.length > 0;
  const pictureBearing = request.isNew ? 0 : planNorthBearing - request.tracing.rotationDeg;
  const northBearing =
    chosenBearing ??
    (hasLayout ? planNorthBearing : roundDegrees(pictureBearing + tracing.rotationDeg));

  // After a failed write, the flow stays open with its input.
  const saving = useExclusiveAction(async () => {
    const visibility = tracing.visibility === 'hidden' ? 'full' : tracing.visibility;
    if (!(await saveTracing({ ...tracing, visibility }, northBearing))) return;
    const viewBounds = getBoundsAround(view.center, fitSizePx / 2 / view.pixelsPerMetre);
    if (layout.vertices.length === 0) showBounds(viewBounds);
    setDialog(null);
  });

  function applyMeasurement(nextMeasurement: Measurement, pose: Pose) {
    const isUnplaced = request.isNew && !measurement;
    setAlignment(
      isUnplaced
        ? placeTracing(alignment, nextMeasurement, pose)
        : rescaleTracing(alignment, nextMeasurement),
    );
    setMeasurement(nextMeasurement);
    setStep('position');
  }

  async function requestClose() {
    // Cancelling deletes a new file, which a pending write is about to refer to.
    if (saving.isPending) return;
    const isEdited = tracing !== request.tracing || chosenBearing !== null;
    if (isEdited && !(await confirmDiscard())) return;
    releaseFile(request.tracing.fileName);
    setDialog(null);
  }

  return (
    <Overlay onClose={() => void requestClose()}>
      <View onLayout={onLayout} className="pointer-events-none absolute inset-0" />
      <OverlayContent>
        <View style={{ height: (overlaySize ?? windowSize).height }}>
          <Screen key={step}>
            <FontScaleLimit>
              <StepHeader step={step} onClose={() => void requestClose()} />
              {step === 'scale' && (
                <ScaleStep
                  tracing={tracing}
                  initialMeasurement={measurement}
                  onMeasure={applyMeasurement}
                />
              )}
              {step === 'position' && (
                <PositionStep
                  alignment={alignment}
                  layout={layout}
                  hasLayout={hasLayout}
                  onChange={setAlignment}
                  onBack={() => setStep('scale')}
                  onNext={() => setStep('north')}
                />
              )}
              {step === 'north' && (
                <NorthStep
                  tracing={tracing}
                  northBearing={northBearing}
                  isSaving={saving.isPending}
                  onChange={setChosenBearing}
                  onBack={() => setStep('position')}
                  onDone={saving.run}
                />
              )}
            </FontScaleLimit>
          </Screen>
        </View>
      </OverlayContent>
    </Overlay>
  );
}
