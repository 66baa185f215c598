import { Circle, G, Text as SvgText } from 'react-native-svg';

import { useEditor } from '~/features/editor';
import { ItemShape, toPixels } from '~/features/scene';
import { useTheme } from '~/hooks/useTheme';
import type { Point } from '~/lib/geometry/point';
import { fontFamily } from '~/lib/theme/tokens';

import { DashedOutlines } from '../canvasLayers';
import { rankBadgeRadiusPx, useBestSpot } from './BestSpotProvider';

const previewOpacity = 0.5;

/** Each suggested placement with the items that move along, translucent, in plan metres. */
export function SpotPreviews() {
  const { offered } = useBestSpot();
  if (offered.length === 0) return null;
  return (
    <G testID="placement-previews">
      {offered
        .flatMap(({ movedItems }) => movedItems)
        .map((item, index) => (
          <ItemShape key={index} item={item} opacity={previewOpacity} />
        ))}
      <DashedOutlines footprints={offered.flatMap(({ movedItems }) => movedItems.slice(0, 1))} />
    </G>
  );
}

function RankBadge({ center, rank }: { center: Point; rank: number }) {
  const { colors } = useTheme();
  const { x, y } = useEditor((state) => toPixels(center, state.viewport));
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
export function SpotRanks() {
  return useBestSpot().offered.map((suggestion, index) => (
    <RankBadge key={index} center={suggestion} rank={index + 1} />
  ));
}
