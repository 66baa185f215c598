import { G, Path } from 'react-native-svg';

import type { PlacedItem } from '~/features/plan';
import { getGridPath, getPolygonPath, type Size } from '~/features/scene';
import { getCenteredBounds, translateBounds } from '~/lib/geometry/bounds';
import { getFootprintPolygon } from '~/lib/geometry/footprint';
import type { Point } from '~/lib/geometry/point';
import { lightColors } from '~/lib/theme/tokens';

import type { PlanView } from '../../util/calibration';

const minCellSizePx = 10;
const crossRadiusPx = 12;
const gridSpacingsM = [1, 5, 10, 50, 100, 500];

/** What the plan holds already, which the picture is aligned with. */
export interface GuideLayout {
  vertices: readonly Point[];
  items: readonly PlacedItem[];
}

function getCrossPath({ x, y }: Point, radius: number): string {
  return `M${x - radius} ${y}h${2 * radius}M${x} ${y - radius}v${2 * radius}`;
}

interface PlanGuideProps {
  layout: GuideLayout;
  view: PlanView;
  size: Size;
}

/** The grid, the footprints and the outline or else the centre, as lines that show on any picture. */
export function PlanGuide({ layout: { vertices, items }, view, size }: PlanGuideProps) {
  const { center, pixelsPerMetre: scale } = view;
  const bounds = getCenteredBounds(size.width / scale, size.height / scale);
  const spacingM = gridSpacingsM.find((candidateM) => candidateM * scale >= minCellSizePx);
  const lines = [
    {
      path: spacingM && getGridPath(translateBounds(bounds, center.x, center.y), spacingM),
      color: lightColors.foreground,
      widthPx: 0.6,
      opacity: 0.25,
    },
    {
      path: items.map((item) => getPolygonPath(getFootprintPolygon(item))).join(''),
      color: lightColors.foreground,
      widthPx: 1.25,
      opacity: 1,
    },
    {
      path:
        vertices.length > 0
          ? getPolygonPath(vertices)
          : getCrossPath(center, crossRadiusPx / scale),
      color: lightColors.primary,
      widthPx: 3,
      opacity: 1,
    },
  ];

  return (
    <G transform={[scale, 0, 0, scale, -center.x * scale, -center.y * scale]}>
      {lines.map(({ path, color, widthPx, opacity }, index) =>
        path ? (
          <G key={index} fill="none" strokeOpacity={opacity} strokeLinejoin="round">
            <Path d={path} stroke={lightColors.card} strokeWidth={(widthPx * 2) / scale} />
            <Path d={path} stroke={color} strokeWidth={widthPx / scale} />
          </G>
        ) : null,
      )}
    </G>
  );
}
