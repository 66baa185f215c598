import { getDownwindRotation } from '~/features/layoutCheck/util/wind';
import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { Plan } from '~/features/plan/model/plan';
import { getOccupiedFootprint } from '~/features/plan/util/placementWarnings';
import { getDirection, getScreenAngle, rotatePoint, roundDegrees } from '~/lib/geometry/angle';
import { getBounds, getBoundsCenter, type Bounds } from '~/lib/geometry/bounds';
import type { Footprint } from '~/lib/geometry/footprint';
import { getDistance, getMidpoint, subtractPoints, type Point } from '~/lib/geometry/point';
import { getEdges } from '~/lib/geometry/polygon';
import { getItemTraits } from '~/lib/items/itemTraits';
import { getMinimum } from '~/lib/math';

import { isMovable } from '../itemUnit';
import { createBox, getBoxSize, type Box } from './box';

/** What does not move during an arrangement. */
export interface SiteModel {
  plan: Plan;
  fixedItems: PlacedItem[];
  /** The rotation, below 90°, of the axes that rows are squared to: that of the longest edge. */
  axisDeg: number;
  /** The unit vector of the x axis of those axes. */
  axis: Point;
  /** The outline's bounds on those axes. */
  axisBounds: Bounds;
  center: Point;
  edges: Box[];
  isConvex: boolean;
  /** The scenery that people walk around. */
  obstacles: Box[];
  crowns: Box[];
  roads: Box[];
  downwindRotation: number | null;
  /** The unit vector that the wind blows along. */
  downwind: Point | null;
}

function toBox(footprint: Footprint): Box {
  return createBox(getBoxSize(footprint), footprint);
}

/** True when the outline turns the same way at every corner. */
function isConvex(edges: readonly Box[]): boolean {
  const turns = edges.map((edge, index) => {
    const previous = edges.at(index - 1) ?? edge;
    return previous.cosine * edge.sine - previous.sine * edge.cosine;
  });
  return turns.every((turn) => turn >= 0) || turns.every((turn) => turn <= 0);
}

export function createSiteModel(plan: Plan, items: readonly PlacedItem[]): SiteModel {
  const edges = getEdges(plan.outline).map(({ start, end }) => {
    const rotation = getScreenAngle(subtractPoints(end, start)) - 90;
    const size = { halfWidthM: getDistance(start, end) / 2, halfLengthM: 0, radiusM: 0 };
    return createBox(size, { ...getMidpoint(start, end), rotation });
  });
  const axisDeg = roundDegrees(getMinimum(edges, (edge) => -edge.halfWidthM)?.rotation ?? 0) % 90;
  const axisBounds = getBounds(plan.outline.map((vertex) => rotatePoint(vertex, -axisDeg)));
  const scenery = items
    .map((item) => ({ item, ...getItemTraits(item) }))
    .filter(({ isScenery, isNote }) => isScenery && !isNote);
  const downwindRotation = getDownwindRotation(plan.wind, plan.northBearing);
  return {
    plan,
    fixedItems: items.filter((item) => !isMovable(item)),
    axisDeg,
    axis: getDirection(axisDeg + 90),
    axisBounds,
    center: rotatePoint(getBoundsCenter(axisBounds), axisDeg),
    edges,
    isConvex: isConvex(edges),
    obstacles: scenery
      .filter(({ isGround, isRoad, isWetGround }) => !isGround || isRoad || isWetGround)
      .map(({ item }) => toBox(getOccupiedFootprint(item))),
    crowns: scenery.filter(({ hasTrunk }) => hasTrunk).map(({ item }) => toBox(item)),
    roads: scenery.filter(({ isRoad }) => isRoad).map(({ item }) => toBox(item)),
    downwindRotation,
    downwind: downwindRotation === null ? null : getDirection(downwindRotation + 180),
  };
}
