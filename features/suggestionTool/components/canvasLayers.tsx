import { Circle, G, Path } from 'react-native-svg';

import { useEditor } from '~/features/editor';
import {
  getPolygonPath,
  ItemShape,
  PixelSpace,
  SceneText,
  usePixelSize,
  ShadowPath,
  useShadowPaths,
} from '~/features/scene';
import { useTheme } from '~/hooks/useTheme';
import { getFootprintPolygon, type Footprint } from '~/lib/geometry/footprint';

import { rankBadgeRadiusPx, useBestSpot } from '../hooks/useBestSpot';

const previewOpacity = 0.5;

function DashedOutlines({ footprints }: { footprints: readonly Footprint[] }) {
  const { colors } = useTheme();
  const pixelM = usePixelSize();
  return (
    <Path
      d={footprints.map((footprint) => getPolygonPath(getFootprintPolygon(footprint))).join('')}
      fill="none"
      stroke={colors.primary}
      strokeWidth={2 * pixelM}
      strokeDasharray={[6 * pixelM, 4 * pixelM]}
      strokeLinejoin="round"
    />
  );
}

/** The shadows of a previewed aim or layout. */
export function PreviewShadows({ layer = 'groundPath' }: { layer?: 'groundPath' | 'itemPath' }) {
  const input = useEditor(({ preview, details, document }) => ({
    items: preview?.items ?? document.items,
    solarPosition: preview?.solarPosition,
    northBearing: details.northBearing,
  }));
  return <ShadowPath path={useShadowPaths(input)[layer]} />;
}

/** The shade on items, the target of an aim, and each offered spot with the items that move along. */
export function PreviewOverItems() {
  const target = useEditor((state) => state.preview?.target);
  const units = useBestSpot().offered.map(({ movedItems }) => movedItems);
  return (
    <>
      <PreviewShadows layer="itemPath" />
      {target && <DashedOutlines footprints={[target]} />}
      {units.length > 0 && (
        <G testID="placement-previews">
          {units.flat().map((item, index) => (
            <ItemShape key={index} item={item} opacity={previewOpacity} />
          ))}
          <DashedOutlines footprints={units.flatMap((items) => items.slice(0, 1))} />
        </G>
      )}
    </>
  );
}

/** The number that ties each offered spot to its card. */
export function SpotRanks() {
  const { colors } = useTheme();
  return useBestSpot().offered.map((center, index) => (
    <PixelSpace key={index} center={center}>
      <Circle r={rankBadgeRadiusPx} fill={colors.primary} stroke={colors.card} strokeWidth={2} />
      <SceneText fill={colors.onPrimary} fontSize={14} fontWeight="700">
        {String(index + 1)}
      </SceneText>
    </PixelSpace>
  ));
}
