import type { PlacedItem } from '~/features/plan/model/placedItem';
import { doItemsOverlap, getPlacementWarnings } from '~/features/plan/util/placementWarnings';
import { doBoundsOverlap } from '~/lib/geometry/bounds';

import {
  warningTypes,
  type LayoutConditions,
  type LayoutSite,
  type LayoutWarning,
  type WarningSeverity,
} from '../model/layoutWarning';
import { createItemGeometry, type ItemGeometry } from './itemGeometry';
import { itemRules, layoutRules, pairRules, type RuleContext } from './rules';

/** Limits the time and the result for a pile of items. The least serious pair rules are cut first. */
const maxWarningsPerItem = 12;

function isSymmetric({ type }: LayoutWarning): boolean {
  return 'isSymmetric' in layoutRules[type];
}

/** Equal for the same warning in two states of a plan. */
export function getWarningKey(warning: LayoutWarning): string {
  const ids = [warning.item.id, warning.otherItem?.id];
  return [warning.type, ...(isSymmetric(warning) ? ids.sort() : ids)].join(' ');
}

function findWarnings(
  subject: ItemGeometry,
  geometries: readonly ItemGeometry[],
  context: RuleContext,
): LayoutWarning[] {
  const { item } = subject;
  const warnings = itemRules
    .filter((rule) => rule.checkItem(subject, context))
    .map(({ type }): LayoutWarning => {
      if (type !== 'westernSun') return { type, item };
      const start = context.westernSun?.find(({ itemId }) => itemId === item.id)?.start;
      return { type, item, start };
    });
  const neighbors = geometries.filter(
    (other) => other !== subject && doBoundsOverlap(subject.bounds, other.bounds),
  );
  for (const { type, checkPair } of pairRules) {
    for (const other of neighbors) {
      if (warnings.length >= maxWarningsPerItem) return warnings;
      if (checkPair(subject, other, context)) warnings.push({ type, item, otherItem: other.item });
    }
  }
  return warnings;
}

/** Every warning of a plan, most serious first. One overlap is one warning. */
export function checkLayout(
  site: LayoutSite,
  items: readonly PlacedItem[],
  conditions: LayoutConditions = {},
): LayoutWarning[] {
  const { outsideSiteIds, overlappingIds } = getPlacementWarnings(site.outline, items);
  const context: RuleContext = {
    ...conditions,
    site,
    isOutside: ({ id }) => outsideSiteIds.has(id),
    doOverlap: (first, second) => overlappingIds.has(first.id) && doItemsOverlap(first, second),
  };
  const geometries = items.map((item) => createItemGeometry(item, site));
  const warnings = geometries.flatMap((subject) => findWarnings(subject, geometries, context));
  const warningsByKey = new Map(warnings.map((warning) => [getWarningKey(warning), warning]));
  return [...warningsByKey.values()].sort(
    (first, second) => warningTypes.indexOf(first.type) - warningTypes.indexOf(second.type),
  );
}

/**
 * The warnings of each item that has any, by item id and in the order of `warnings`. An overlap is
 * listed for both items, each time with that item as `item`.
 */
export function groupWarningsByItem(
  warnings: readonly LayoutWarning[],
): Map<string, LayoutWarning[]> {
  const warningsById = new Map<string, LayoutWarning[]>();
  for (const warning of warnings) {
    const { item, otherItem } = warning;
    const entries =
      otherItem && isSymmetric(warning)
        ? [warning, { ...warning, item: otherItem, otherItem: item }]
        : [warning];
    for (const entry of entries) {
      warningsById.set(entry.item.id, [...(warningsById.get(entry.item.id) ?? []), entry]);
    }
  }
  return warningsById;
}

/** The highest severity of each item that a warning involves, as `item` or as `otherItem`. */
export function getSeverityByItem(
  warnings: readonly LayoutWarning[],
): Map<string, WarningSeverity> {
  const severityById = new Map<string, WarningSeverity>();
  for (const { type, item, otherItem = item } of warnings) {
    for (const { id } of [item, otherItem]) {
      if (severityById.get(id) !== 'danger') severityById.set(id, layoutRules[type].severity);
    }
  }
  return severityById;
}

/** The placement warnings that `nextItems` has and `items` does not. */
export function findAddedWarnings(
  site: LayoutSite,
  items: readonly PlacedItem[],
  nextItems: readonly PlacedItem[],
): LayoutWarning[] {
  const existingKeys = new Set(checkLayout(site, items).map(getWarningKey));
  return checkLayout(site, nextItems).filter(
    (warning) => layoutRules[warning.type].isPlacement && !existingKeys.has(getWarningKey(warning)),
  );
}
