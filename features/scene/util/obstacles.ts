import type { PlacedItem } from '~/features/plan/model/placedItem';
import { getOverlapArea, scaleBounds, translateBounds, type Bounds } from '~/lib/geometry/bounds';
import { getFootprintBounds } from '~/lib/geometry/footprint';

import { isSmall, layOutLabels } from './labelLayout';
import { getPixelsPerMetre, type Viewport } from './viewport';

const minAreaGainPx2 = 1;

/** The screen bounds of what a marker must not cover: the labels, tents and small gear. */
export function getMarkerObstacles(
  items: readonly PlacedItem[],
  { zoom, offsetX, offsetY }: Viewport,
  getName: (item: PlacedItem) => string,
): Bounds[] {
  const scale = getPixelsPerMetre(zoom);
  return [
    ...layOutLabels(items, { zoom, getName }).map(({ bounds }) => bounds),
    ...items.flatMap((item) => {
      const bounds = scaleBounds(getFootprintBounds(item), scale);
      return item.kind === 'tent' || (item.kind !== 'shade' && isSmall(bounds)) ? bounds : [];
    }),
  ].map((bounds) => translateBounds(bounds, offsetX, offsetY));
}

/** The first of the candidates whose bounds cover the least area of `obstacles`. */
export function findClearestCandidate<Candidate>(
  [first, ...others]: readonly [Candidate, ...Candidate[]],
  getCoveredBounds: (candidate: Candidate) => readonly Bounds[],
  obstacles: readonly Bounds[],
): Candidate {
  function getCoveredArea(candidate: Candidate): number {
    let area = 0;
    for (const bounds of getCoveredBounds(candidate)) {
      for (const obstacle of obstacles) area += getOverlapArea(bounds, obstacle);
    }
    return area;
  }

  let best = { candidate: first, area: getCoveredArea(first) };
  for (const candidate of others) {
    if (best.area === 0) break;
    const area = getCoveredArea(candidate);
    // The margin keeps rounding error from beating an earlier candidate.
    if (area < best.area - minAreaGainPx2) best = { candidate, area };
  }
  return best.candidate;
}
