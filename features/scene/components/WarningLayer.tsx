import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import type { PlacedItem, PlacementWarnings } from '~/features/plan';
import { useTheme } from '~/hooks/useTheme';
import { getFootprintPolygon } from '~/lib/geometry/footprint';
import { addPoints, scalePoint, type Point } from '~/lib/geometry/point';

import { getCirclePath, getPolygonPath, getSegmentPath } from '../util/svgPath';
import { getPixelsPerMetre } from '../util/viewport';
import { getWarningIconCenter, warningIconRadiusPx } from '../util/warningIcon';

// Icon geometry, in pixels from the icon's centre.
const triangleVertices = [
  { x: 0, y: -8.5 },
  { x: 9, y: 7 },
  { x: -9, y: 7 },
];
const exclamationStrokes = [
  { startY: -3.5, endY: 0.8 },
  { startY: 4, endY: 4.1 },
];

interface WarningMarksProps {
  items: readonly PlacedItem[];
  color: string;
  /** The two warnings differ in the icon's shape as well as in colour. */
  iconShape: 'circle' | 'triangle';
  zoom: number;
}

function WarningMarks({ items, color, iconShape, zoom }: WarningMarksProps) {
  const { colors } = useTheme();
  if (items.length === 0) return null;

  const pixelM = 1 / getPixelsPerMetre(zoom);
  const offsetPoint = (center: Point, offsetPx: Point) =>
    addPoints(center, scalePoint(offsetPx, pixelM));
  const centers = items.map((item) => getWarningIconCenter(item, zoom));
  const iconPaths = centers.map((center) =>
    iconShape === 'circle'
      ? getCirclePath(center, warningIconRadiusPx * pixelM)
      : getPolygonPath(triangleVertices.map((vertex) => offsetPoint(center, vertex))),
  );
  const exclamationPaths = centers.flatMap((center) =>
    exclamationStrokes.map(({ startY, endY }) =>
      getSegmentPath({
        start: offsetPoint(center, { x: 0, y: startY }),
        end: offsetPoint(center, { x: 0, y: endY }),
      }),
    ),
  );

  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Path
        d={items.map((item) => getPolygonPath(getFootprintPolygon(item))).join('')}
        fill={color}
        fillOpacity={0.14}
        stroke={color}
        strokeWidth={2.5 * pixelM}
      />
      <Path d={iconPaths.join('')} fill={color} stroke={colors.card} strokeWidth={1.25 * pixelM} />
      <Path
        d={exclamationPaths.join('')}
        fill="none"
        stroke={colors.card}
        strokeWidth={2 * pixelM}
      />
    </G>
  );
}

/** A red border for an item outside the site, else an amber one for an overlap, each with an icon. */
export const WarningLayer = memo(function WarningLayer({
  items,
  warnings: { outsideSiteIds, overlappingIds },
  zoom,
}: {
  items: readonly PlacedItem[];
  warnings: PlacementWarnings;
  zoom: number;
}) {
  const { colors } = useTheme();
  return (
    <>
      <WarningMarks
        items={items.filter(({ id }) => overlappingIds.has(id) && !outsideSiteIds.has(id))}
        color={colors.sun}
        iconShape="triangle"
        zoom={zoom}
      />
      <WarningMarks
        items={items.filter(({ id }) => outsideSiteIds.has(id))}
        color={colors.destructive}
        iconShape="circle"
        zoom={zoom}
      />
    </>
  );
});
