import type { PlacedItem } from '~/features/plan/model/placedItem';
import { getOverlapArea, translateBounds, type Bounds } from '~/lib/geometry/bounds';
import { getFootprintBounds } from '~/lib/geometry/footprint';

import { layOutLabels } from './labelLayout';
import { toScreenBounds, type Viewport } from './viewport';

const minAreaGainPx2 = 1;

/** The screen bounds of the items. Trees and living areas stay recognisable when partly covered. */
export function getGearBounds(items: readonly PlacedItem[], viewport: Viewport): Bounds[] {
  return items
    .filter(({ kind }) => kind !== 'shade' && kind !== 'zone')
    .map((item) => toScreenBounds(getFootprintBounds(item), viewport));
}

/** The screen bounds of what a marker must not cover: the labels and the gear. */
export function getMarkerObstacles(
  items: readonly PlacedItem[],
  viewport: Viewport,
  getName: (item: PlacedItem) => string,
): Bounds[] {
  const { zoom, offsetX, offsetY } = viewport;
  const labels = layOutLabels(items, { zoom, getName });
  return [
    ...labels.map(({ bounds }) => translateBounds(bounds, offsetX, offsetY)),
    ...getGearBounds(items, viewport),
  ];
}

/** The first of the candidates whose bounds cover the least area of `obstacles`. */
export function findClearestCandidate<Candidate>(
  [first, ...others]: readonly [Candidate, ...Candidate[]],
  getCoveredBounds: (candidate: Candidate) => Bounds,
  obstacles: readonly Bounds[],
): Candidate {
  function getCoveredArea(candidate: Candidate): number {
    const bounds = getCoveredBounds(candidate);
    return obstacles.reduce((area, obstacle) => area + getOverlapArea(bounds, obstacle), 0);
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
