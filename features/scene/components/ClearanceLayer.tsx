import { Path } from 'react-native-svg';

import { getFireClearance, getGuyLines, getSmokePolygon, type PlacedItem } from '~/features/plan';
import type { Wind } from '~/features/weather';
import { useTheme } from '~/hooks/useTheme';
import { getItemTraits } from '~/lib/items/itemTraits';

import { usePixelSize } from './PlanSpace';
import { Smoke } from './Smoke';
import { flameColors } from '../util/palettes';
import { getCirclePath, getSegmentPath } from '../util/svgPath';

const maxPegRadiusPx = 2.5;
const maxPegRadiusM = 0.1;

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
          lineWidth={1.5 * pixelM}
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
