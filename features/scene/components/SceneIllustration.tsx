import { useWindowDimensions, View } from 'react-native';

import { getCenteredBounds } from '~/lib/geometry/bounds';

import { illustrations, type IllustrationSubject } from '../util/illustrations';
import { fitViewport } from '../util/viewport';
import { PlanScene } from './PlanScene';

const maxDiameterPx = 228;
const maxWindowHeightFraction = 0.27;

/** The round picture of an empty state. Its diameter is limited by the window height. */
export function SceneIllustration({ subject }: { subject: IllustrationSubject }) {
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
