import { Path } from 'react-native-svg';

import { getFireClearance, getGuyLines, getSmokePolygon, type PlacedItem } from '~/features/plan';
import type { Wind } from '~/features/weather';
import { useTheme } from '~/hooks/useTheme';
import { rotatePoint } from '~/lib/geometry/angle';
import {
  addPoints,
  interpolatePoint,
  scalePoint,
  subtractPoints,
  type Point,
} from '~/lib/geometry/point';
import { getItemTraits } from '~/lib/items/itemTraits';

import { usePixelSize } from './PlanSpace';
import { flameColors } from '../util/palettes';
import { formatPoint, getCirclePath, getPolygonPath, getSegmentPath } from '../util/svgPath';

const maxPegRadiusPx = 2.5;
const maxPegRadiusM = 0.1;
/** Where the half waves of a line end, as fractions of the distance from the fire. */
const waveFractions = [0.35, 0.5, 0.65, 0.8, 0.95];

function getWavePath(start: Point, end: Point): string {
  const getPoint = (fraction: number) => interpolatePoint(start, end, fraction);
  const amplitude = scalePoint(rotatePoint(subtractPoints(end, start), 90), 0.05);
  const [first, ...others] = waveFractions.map((fraction) => formatPoint(getPoint(fraction)));
  const control = formatPoint(addPoints(getPoint(0.275), amplitude));
  return `M${formatPoint(getPoint(0.2))}Q${control} ${first}T${others.join('T')}`;
}

/**
 * `polygon` is the fire followed by the arc of the smoke's sector. The warm tint and the wavy lines
 * distinguish it from a shadow.
 */
function Smoke({ polygon }: { polygon: Point[] }) {
  const { colors } = useTheme();
  const pixelM = usePixelSize();
  const [fire, ...arc] = polygon;
  if (!fire) return null;
  const wavePaths = arc.slice(1, -1).map((end) => getWavePath(fire, end));
  return (
    <>
      <Path d={getPolygonPath(polygon)} fill={flameColors.outer} fillOpacity={0.14} />
      <Path
        d={wavePaths.join('')}
        fill="none"
        stroke={colors.mutedForeground}
        strokeOpacity={0.8}
        strokeWidth={1.5 * pixelM}
        strokeLinecap="round"
      />
    </>
  );
}

/** What the direction of a fire's smoke depends on. */
export interface Clearances {
  wind?: Wind | null;
  northBearing: number;
}

/** Guy lines with their pegs, and each fire pit's clearance and smoke. */
export function ClearanceLayer(props: Clearances & { items: readonly PlacedItem[] }) {
  const { items, wind, northBearing } = props;
  const { colors } = useTheme();
  const pixelM = usePixelSize();
  const pegRadiusM = Math.min(maxPegRadiusM, maxPegRadiusPx * pixelM);
  const guyLines = items.flatMap(getGuyLines);
  const firePits = items.filter((item) => getItemTraits(item).isFire);

  return (
    <>
      {firePits.length > 0 && (
        <Path
          d={firePits
            .map(getFireClearance)
            .map((circle) => getCirclePath(circle, circle.width / 2))
            .join('')}
          fill={flameColors.outer}
          fillOpacity={0.08}
          stroke={flameColors.outer}
          strokeOpacity={0.75}
          strokeWidth={1.25 * pixelM}
          strokeDasharray={[2 * pixelM, 4 * pixelM]}
          strokeLinecap="round"
        />
      )}
      {firePits.map((firePit) => (
        <Smoke
          key={firePit.id}
          polygon={getSmokePolygon(firePit, wind ?? undefined, northBearing)}
        />
      ))}
      {guyLines.length > 0 && (
        <>
          <Path
            d={guyLines.map(getSegmentPath).join('')}
            fill="none"
            stroke={colors.mutedForeground}
            strokeWidth={pixelM}
          />
          <Path
            d={guyLines.map(({ end }) => getCirclePath(end, pegRadiusM)).join('')}
            fill={colors.mutedForeground}
          />
        </>
      )}
    </>
  );
}
