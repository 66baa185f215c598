import { Circle, G, Path, Text as SvgText } from 'react-native-svg';

import { useEditor, useZoom } from '~/features/editor';
import type { PlacedItem } from '~/features/plan';
import {
  getPixelsPerMetre,
  getPolygonPath,
  ItemShape,
  ShadowPath,
  toPixels,
  useShadowPaths,
} from '~/features/scene';
import { getPlanSun } from '~/features/sun';
import { useTheme } from '~/hooks/useTheme';
import { getFootprintPolygon } from '~/lib/geometry/footprint';
import { getItemTraits } from '~/lib/items/itemTraits';
import { fontFamily } from '~/lib/theme/tokens';

import { rankBadgeRadiusPx, usePreviewItems } from './SuggestionProvider';

const previewOpacity = 0.5;

function TarpShadows({ tarps }: { tarps: PlacedItem[] }) {
  const details = useEditor((state) => state.details);
  const sunOffsetMinutes = useEditor((state) => state.details.sunOffsetMinutes);
  const { groundPath } = useShadowPaths({
    items: tarps,
    solarPosition: getPlanSun({ ...details, sunOffsetMinutes })?.solarPosition,
    northBearing: details.northBearing,
  });
  return <ShadowPath path={groundPath} />;
}

/** Each suggested placement, translucent, in plan metres. A tarp shows where its shadow falls. */
export function CanvasPreviews() {
  const { colors } = useTheme();
  const previewItems = usePreviewItems();
  const pixelM = 1 / getPixelsPerMetre(useZoom());
  if (previewItems.length === 0) return null;

  return (
    <G testID="placement-previews">
      {previewItems.some((item) => getItemTraits(item).isRoof) && (
        <TarpShadows tarps={previewItems} />
      )}
      {previewItems.map((item, index) => (
        <ItemShape key={index} item={item} opacity={previewOpacity} />
      ))}
      <Path
        d={previewItems.map((item) => getPolygonPath(getFootprintPolygon(item))).join('')}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2 * pixelM}
        strokeDasharray={[6 * pixelM, 4 * pixelM]}
        strokeLinejoin="round"
      />
    </G>
  );
}

function RankBadge({ item, rank }: { item: PlacedItem; rank: number }) {
  const { colors } = useTheme();
  const { x, y } = useEditor((state) => toPixels(item, state.viewport));
  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={rankBadgeRadiusPx}
        fill={colors.primary}
        stroke={colors.card}
        strokeWidth={2}
      />
      <SvgText
        x={x}
        y={y + 5}
        fill={colors.onPrimary}
        fontFamily={fontFamily}
        fontSize={14}
        fontWeight="700"
        textAnchor="middle"
      >
        {String(rank)}
      </SvgText>
    </>
  );
}

/** The number that ties each preview to its card, in screen pixels. */
export function CanvasPreviewRanks() {
  return usePreviewItems().map((item, index) => (
    <RankBadge key={index} item={item} rank={index + 1} />
  ));
}
