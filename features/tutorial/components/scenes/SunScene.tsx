import { PlanScene } from '~/features/scene';

import {
  exampleHouseholds,
  exampleItems,
  exampleOutline,
  exampleWind,
  getExampleSun,
  getExampleViewport,
} from '../../util/exampleSite';
import { getPhase, type TutorialSceneProps } from './sceneParts';

const windStartProgress = 0.85;

/** Animates the sun from morning to afternoon, and shows the wind from `windStartProgress`. */
export function SunScene({ size, progress }: TutorialSceneProps) {
  return (
    <PlanScene
      outline={exampleOutline}
      items={exampleItems}
      households={exampleHouseholds}
      northBearing={0}
      size={size}
      viewport={getExampleViewport(size)}
      solarPosition={getExampleSun(getPhase(progress, 0, windStartProgress))}
      wind={progress >= windStartProgress ? exampleWind : null}
      showGrid
      showLabels
      showSunMarker
    />
  );
}
