import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';
import type { Bounds } from '~/lib/geometry/bounds';
import type { Point } from '~/lib/geometry/point';

import { getGridPath, isGridVisible } from '../util/grid';
import { getPolygonPath } from '../util/svgPath';
import { getPixelsPerMetre } from '../util/viewport';

const majorGridSpacingM = 5;

/** One-metre cells within `bounds`. Every fifth line is drawn twice, which makes it darker. */
export const GridLayer = memo(function GridLayer({
  bounds,
  zoom,
}: {
  bounds: Bounds;
  zoom: number;
}) {
  const { colors } = useTheme();
  if (!isGridVisible(zoom)) return null;
  return (
    <G
      fill="none"
      stroke={colors.foreground}
      strokeOpacity={0.075}
      strokeWidth={1 / getPixelsPerMetre(zoom)}
    >
      <Path d={getGridPath(bounds, 1)} />
      <Path d={getGridPath(bounds, majorGridSpacingM)} />
    </G>
  );
});

export const SiteLayer = memo(function SiteLayer({
  outline,
  zoom,
}: {
  outline: readonly Point[];
  zoom: number;
}) {
  const { colors } = useTheme();
  if (outline.length === 0) return null;
  const scale = getPixelsPerMetre(zoom);
  const edgeWidthPx = scale < 10 ? 1.25 : 2;
  return (
    <Path
      d={getPolygonPath(outline)}
      fill={colors.site}
      stroke={colors.siteEdge}
      strokeWidth={edgeWidthPx / scale}
      strokeLinejoin="round"
    />
  );
});
