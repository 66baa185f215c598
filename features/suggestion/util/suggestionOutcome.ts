import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { Plan } from '~/features/plan/model/plan';
import { getDaylight } from '~/features/sun/util/daylight';
import { getCoordinates } from '~/lib/coordinates';
import { getItemTraits } from '~/lib/items/itemTraits';

import type { SpotGoal } from '../model/suggestion';
import type { TarpAimFailure } from './aimTarp';
import { getGainedMinutes } from './describeSuggestion';
import type { Suggestion } from './searchPlacements';

/** What must change before a search makes sense. */
export type Blocker = 'noCoordinates' | 'polarNight' | 'noOutline' | 'noItem' | 'locked';

/** Why a search has nothing to offer. */
export type EmptyReason =
  'nothingFits' | 'nothingShadier' | 'nothingSunnier' | 'noTarget' | TarpAimFailure;

/** Tents and living areas get a best spot. A tarp is aimed instead. */
export function hasBestSpot(item: PlacedItem): boolean {
  const { hasDoor, isLivingArea } = getItemTraits(item);
  return hasDoor || isLivingArea;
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

/** The improvements. Those that lose time by the Sun sheet's rule are offered only if all do. */
export function getOfferedSuggestions(suggestions: Suggestion[], goal: SpotGoal): Suggestion[] {
  const improvements = suggestions.filter(({ isImprovement }) => isImprovement);
  const withoutLoss = improvements.filter((suggestion) => getGainedMinutes(suggestion, goal) >= 0);
  return withoutLoss.length > 0 ? withoutLoss : improvements;
}
