import type { LayoutSite, WarningType } from '~/features/layoutCheck/model/layoutWarning';
import { createPlacementChecker } from '~/features/layoutCheck/util/placementChecker';
import type { PlacedItem } from '~/features/plan/model/placedItem';
import { getAngleDifference, roundDegrees } from '~/lib/geometry/angle';
import { containsBounds, expandBounds, getBounds, getBoundsAround } from '~/lib/geometry/bounds';
import type { Point } from '~/lib/geometry/point';
import { toleranceM } from '~/lib/geometry/segment';
import { getMultiples } from '~/lib/math';

import type { Placement } from '../model/suggestion';
import { createUnitValidator, type ItemUnit } from './itemUnit';

/** These warnings can end when an item turns, so they do not exclude a position. */
const rotationDependentTypes = new Set<WarningType>([
  'doorBlocked',
  'doorIntoWind',
  'openSideIntoWind',
  'pegsOutside',
]);

const circleRotationStepDeg = 15;

export interface PlacementFilter {
  /** `placement`, or else the nearest turn of it that covers the same ground, if that is valid. */
  findValid: (placement: Placement) => Placement | undefined;
  /** False when the lead's inscribed circle fits nowhere that near, so that no rotation can. */
  canFitNear: (position: Point, distanceM: number) => boolean;
}

/** The turn after which the unit covers the same ground and casts the same shadow. */
export function getSymmetryDeg({ lead, followers }: ItemUnit): number {
  if (followers.length > 0) return 360;
  if (lead.shape === 'circle') return 1;
  return lead.width === lead.length ? 90 : 180;
}

/** Applies the rule table to the placements of `unit` among `items`, which may include it. */
export function createPlacementFilter(
  site: LayoutSite,
  items: readonly PlacedItem[],
  unit: ItemUnit,
): PlacementFilter {
  const { lead, followers } = unit;
  const isValid = createUnitValidator(site, items, unit);
  const { getWarnings } = createPlacementChecker(
    site,
    items.filter((item) => !followers.includes(item)),
  );
  const siteBounds = expandBounds(getBounds(site.outline), toleranceM);
  const diameterM = lead.shape === 'circle' ? lead.width : Math.min(lead.width, lead.length);
  const turnsDeg = getMultiples(0, 359, Math.max(getSymmetryDeg(unit), circleRotationStepDeg)).sort(
    (first, second) => getAngleDifference(first, 0) - getAngleDifference(second, 0),
  );

  return {
    findValid: ({ x, y, rotation }) =>
      turnsDeg
        .map((turnDeg) => ({ x, y, rotation: roundDegrees(rotation + turnDeg) }))
        .find(isValid),
    canFitNear({ x, y }, distanceM) {
      // Every inscribed circle within `distanceM` covers this smaller one.
      const coreM = diameterM - 2 * distanceM;
      if (coreM <= 0) return true;
      if (!containsBounds(siteBounds, getBoundsAround({ x, y }, coreM / 2))) return false;
      const core = { ...lead, shape: 'circle', x, y, width: coreM, length: coreM } as const;
      return getWarnings(core).every(({ type }) => rotationDependentTypes.has(type));
    },
  };
}
