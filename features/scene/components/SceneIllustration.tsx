import { useWindowDimensions, View } from 'react-native';

import { getCenteredBounds } from '~/lib/geometry/bounds';

import { arrangeItems } from '../util/arrangeItems';
import { createPolygon } from '../util/artwork/artwork';
import { fitViewport } from '../util/viewport';
import { PlanScene } from './PlanScene';

const maxDiameterPx = 228;
const maxWindowHeightFraction = 0.27;

/** Small scenes, each centred on the origin. */
const illustrations = {
  plans: {
    diameterM: 13,
    outline: createPolygon([-5, -3.5], [5, -3.5], [5, 3.5], [-5, 3.5]),
    items: arrangeItems('plans', [
      { variant: 'domeTent4', x: -2.6, y: 0.2, rotation: 335, color: 'orange' },
      { kind: 'table', x: 2.1, y: 0.8, rotation: 10 },
      { kind: 'chair', x: 2.3, y: -0.2, rotation: 10 },
      { kind: 'tarp', x: 2.1, y: 0.3, rotation: 10, width: 3.6, length: 3.6 },
      { kind: 'shade', x: 4.4, y: -4.2, width: 3.6, length: 3.6 },
    ]),
    solarPosition: { azimuthDeg: 282, elevationDeg: 55 },
  },
  gear: {
    diameterM: 6.8,
    outline: [],
    items: arrangeItems('gear', [
      { variant: 'domeTent2', x: -1.4, y: -0.8, rotation: 345, color: 'orange' },
      { variant: 'cot', x: 0.35, y: -1.35, rotation: 5 },
      { variant: 'cooler', x: 1.7, y: -1.3, rotation: 15 },
      { kind: 'table', x: 1.4, y: 1, rotation: 350 },
      { kind: 'chair', x: 1.5, y: 0.1, rotation: 350 },
      { variant: 'kitchenStand', x: -1.4, y: 1.4, rotation: 20 },
      { variant: 'firePit', x: 0, y: 2, width: 0.7, length: 0.7 },
    ]),
    solarPosition: { azimuthDeg: 300, elevationDeg: 66 },
  },
  diary: {
    diameterM: 11,
    outline: createPolygon([-4.2, -2.8], [0.5, -4], [4.3, -1.5], [3.6, 3.2], [-3.2, 3.6]),
    items: arrangeItems('diary', [
      { variant: 'bellTent', x: -1.2, y: -0.7, rotation: 310 },
      { variant: 'firePit', x: 1.9, y: 1.9, width: 0.8, length: 0.8 },
      { kind: 'chair', x: 0.7, y: 2.4, rotation: 250 },
      { kind: 'chair', x: 2.6, y: 0.8, rotation: 30 },
      { kind: 'shade', x: 3.6, y: -3.6, width: 3.4, length: 3.4 },
      { kind: 'shade', x: -4.6, y: 3.2, width: 2.4, length: 2.4, heightM: 2 },
    ]),
    solarPosition: { azimuthDeg: 255, elevationDeg: 42 },
  },
};

/** The round picture of an empty state. Its diameter is limited by the window height. */
export function SceneIllustration({ subject }: { subject: keyof typeof illustrations }) {
  const { height: windowHeight } = useWindowDimensions();
  const diameterPx = Math.min(maxDiameterPx, Math.round(windowHeight * maxWindowHeightFraction));
  const size = { width: diameterPx, height: diameterPx };
  const { diameterM, ...scene } = illustrations[subject];
  const viewport = fitViewport(getCenteredBounds(diameterM, diameterM), size);
  return (
    <View className="overflow-hidden rounded-full">
      <PlanScene {...scene} northBearing={0} size={size} viewport={viewport} showGrid />
    </View>
  );
}
