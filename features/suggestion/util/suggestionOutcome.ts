import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { Plan } from '~/features/plan/model/plan';
import { getDaylight } from '~/features/sun/util/daylight';
import { getCoordinates } from '~/lib/coordinates';
import { getDistance } from '~/lib/geometry/point';
import type { Translate } from '~/lib/i18n/translator';
import { getItemName } from '~/lib/items/itemName';
import { getItemTraits } from '~/lib/items/itemTraits';

import { maxSuggestionCount } from '../model/suggestion';
import { aimTarp, type TarpAimFailure, type TarpAimInput } from './aimTarp';
import { describeSuggestion, describeTarpAim, type DescribedPlacement } from './describeSuggestion';
import type { Suggestion } from './searchPlacements';

/** What must change before a search makes sense. */
export type Blocker = 'noCoordinates' | 'polarNight' | 'noOutline' | 'noItem' | 'locked';

/** Why a search has nothing to offer. */
export type EmptyReason = 'nothingFits' | 'nothingBetter' | 'noLivingArea' | TarpAimFailure;

export type SuggestionOutcome =
  | { kind: 'blocked'; reason: Blocker }
  | { kind: 'searching'; progress: number }
  | { kind: 'empty'; reason: EmptyReason }
  | { kind: 'found'; options: DescribedPlacement[] };

/** Tents and living areas get a best spot, and a tarp is aimed. */
export function hasSuggestions(item: PlacedItem): boolean {
  const { isShelter, isLivingArea } = getItemTraits(item);
  return isShelter || isLivingArea;
}

/** The item to suggest for when the user has not chosen one: the living area, or else a tent. */
export function findDefaultItem(items: readonly PlacedItem[]): PlacedItem | undefined {
  const candidates = (['isLivingArea', 'hasDoor'] as const).flatMap((trait) =>
    items.filter((item) => getItemTraits(item)[trait]),
  );
  return candidates.find((item) => !item.locked) ?? candidates[0];
}

export function findBlocker(plan: Plan, item: PlacedItem | undefined): Blocker | null {
  const coordinates = getCoordinates(plan);
  if (!coordinates) return 'noCoordinates';
  if (getDaylight(plan.tripDate, coordinates).kind === 'polarNight') return 'polarNight';
  if (plan.outline.length === 0) return 'noOutline';
  if (!item) return 'noItem';
  return item.locked ? 'locked' : null;
}

export function getBestSpotOutcome(suggestions: Suggestion[], t: Translate): SuggestionOutcome {
  if (suggestions.length === 0) return { kind: 'empty', reason: 'nothingFits' };
  const options = suggestions
    .filter((suggestion) => suggestion.isImprovement)
    .map((suggestion) => describeSuggestion(suggestion, t));
  return options.length > 0
    ? { kind: 'found', options }
    : { kind: 'empty', reason: 'nothingBetter' };
}

/** One option for each of the nearest living areas; without any, the nearest one's reason. */
export function getTarpOutcome(
  input: Omit<TarpAimInput, 'livingArea'>,
  t: Translate,
): SuggestionOutcome {
  const { items, tarp } = input;
  const attempts = items
    .filter((item) => getItemTraits(item).isLivingArea)
    .sort((first, second) => getDistance(first, tarp) - getDistance(second, tarp))
    .slice(0, maxSuggestionCount)
    .map((livingArea) => ({ livingArea, result: aimTarp({ ...input, livingArea }) }));
  const options = attempts.flatMap(({ livingArea, result }) =>
    result.ok ? describeTarpAim(result.aim, getItemName(livingArea, t), t) : [],
  );
  if (options.length > 0) return { kind: 'found', options };
  const nearest = attempts[0]?.result;
  return { kind: 'empty', reason: nearest?.ok === false ? nearest.reason : 'noLivingArea' };
}
