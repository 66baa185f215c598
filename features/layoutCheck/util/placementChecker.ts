import type { PlacedItem } from '~/features/plan/model/placedItem';
import { doItemsOverlap, isOutsideSite } from '~/features/plan/util/placementWarnings';
import { doBoundsOverlap } from '~/lib/geometry/bounds';

import type { LayoutSite, LayoutWarning } from '../model/layoutWarning';
import { createItemGeometry } from './itemGeometry';
import { itemRules, pairRules, type RuleContext } from './rules';

const placementItemRules = itemRules.filter((rule) => rule.isPlacement);
const placementPairRules = pairRules.filter((rule) => rule.isPlacement);

export interface PlacementChecker {
  /** The placement warnings that `candidate` gets, and those that it causes on other items. */
  getWarnings: (candidate: PlacedItem) => LayoutWarning[];
  /** True when `getWarnings` would be empty. It stops at the first warning. */
  isValid: (candidate: PlacedItem) => boolean;
  /** Adds `item` to the items that candidates are checked against, or replaces the one with its id. */
  setItem: (item: PlacedItem) => void;
}

/** Checks placements of one item at a time. An item with the candidate's id is ignored. */
export function createPlacementChecker(
  site: LayoutSite,
  items: readonly PlacedItem[],
): PlacementChecker {
  const geometries = items.map((item) => createItemGeometry(item, site));
  const context: RuleContext = {
    site,
    isOutside: (item) => isOutsideSite(site.outline, item),
    doOverlap: doItemsOverlap,
  };

  function findWarnings(item: PlacedItem, maxCount: number): LayoutWarning[] {
    const subject = createItemGeometry(item, site);
    const warnings: LayoutWarning[] = [];
    for (const { type, checkItem } of placementItemRules) {
      if (checkItem(subject, context)) warnings.push({ type, item });
      if (warnings.length >= maxCount) return warnings;
    }
    for (const other of geometries) {
      if (!doBoundsOverlap(subject.bounds, other.bounds) || other.item.id === item.id) continue;
      for (const { type, checkPair, isSymmetric } of placementPairRules) {
        if (checkPair(subject, other, context))
          warnings.push({ type, item, otherItem: other.item });
        if (!isSymmetric && checkPair(other, subject, context)) {
          warnings.push({ type, item: other.item, otherItem: item });
        }
        if (warnings.length >= maxCount) return warnings;
      }
    }
    return warnings;
  }

  return {
    getWarnings: (candidate) => findWarnings(candidate, Infinity),
    isValid: (candidate) => findWarnings(candidate, 1).length === 0,
    setItem(item) {
      const index = geometries.findIndex((geometry) => geometry.item.id === item.id);
      geometries[index === -1 ? geometries.length : index] = createItemGeometry(item, site);
    },
  };
}
