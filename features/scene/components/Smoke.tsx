import { Path } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';
import { rotatePoint } from '~/lib/geometry/angle';
import {
  addPoints,
  interpolatePoint,
  scalePoint,
  subtractPoints,
  type Point,
} from '~/lib/geometry/point';

import { flameColors } from '../util/palettes';
import { formatPoint, getPolygonPath } from '../util/svgPath';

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
export function Smoke({ polygon, lineWidth }: { polygon: Point[]; lineWidth: number }) {
  const { colors } = useTheme();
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
        strokeWidth={lineWidth}
        strokeLinecap="round"
      />
    </>
  );
}
