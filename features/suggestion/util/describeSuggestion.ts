import type { PlacedItem } from '~/features/plan/model/placedItem';
import { formatSunMinutes } from '~/features/sun/util/readout';
import type { Coordinates } from '~/lib/coordinates';
import { formatDuration } from '~/lib/format';
import type { Formatter } from '~/lib/formatter';
import type { Translate } from '~/lib/i18n/translator';

import { getGoalScore, minShadeGain, type SpotGoal } from '../model/suggestion';
import type { PeriodShade, ShadeRun } from './periodShade';
import type { Suggestion } from './searchPlacements';

/** Shorter times are not worth stating. */
const minStatedMinutes = 15;

/** A placement with the words that say why it is suggested. */
export interface DescribedPlacement {
  /** The item at the placement, followed by those that move with it. */
  movedItems: PlacedItem[];
  title: string;
  detail: string;
  goal: SpotGoal;
  /** The figure that placements are ranked by, 0 to 1. */
  score: number;
}

/** `coordinates` select the campsite's clock. */
export interface WordingContext {
  formatter: Formatter;
  coordinates: Coordinates | null;
}

function formatRunTimes({ start, end }: ShadeRun, { formatter, coordinates }: WordingContext) {
  const { t, formatTime, formatCampTime } = formatter;
  const phoneTime = `${formatTime(start)}–${formatTime(end)}`;
  const [campStart, campEnd] = [start, end].map((time) => formatCampTime(time, coordinates));
  if (!campStart || !campEnd) return phoneTime;
  return t('units.clock.both', { phoneTime, campTime: `${campStart}–${campEnd}` });
}

/** "Shaded from 13:10". */
export function describeShade({ longestRun: run }: PeriodShade, context: WordingContext): string {
  const { t, formatSiteTime } = context.formatter;
  if (run?.isFromStart && run.isUntilEnd) return t('suggestion.reasons.throughout');
  if (!run || run.minutes < minStatedMinutes) return t('suggestion.reasons.mostlySun');
  if (run.isUntilEnd)
    return t('suggestion.reasons.from', { time: formatSiteTime(run.start, context.coordinates) });
  if (run.isFromStart)
    return t('suggestion.reasons.until', { time: formatSiteTime(run.end, context.coordinates) });
  return t('suggestion.reasons.between', { time: formatRunTimes(run, context) });
}

/** The change in time in sun, by the Sun sheet's rule. Positive when it serves `goal`. */
export function getGainedMinutes({ shade, currentShade }: Suggestion, goal: SpotGoal): number {
  const addedSunMinutes = shade.sunMinutes - currentShade.sunMinutes;
  return goal === 'sun' ? addedSunMinutes : -addedSunMinutes;
}

function describeGain(suggestion: Suggestion, goal: SpotGoal, t: Translate): string {
  const { shade, currentShade } = suggestion;
  const gainedMinutes = getGainedMinutes(suggestion, goal);
  const duration = formatDuration(Math.abs(gainedMinutes), t);
  const hasBetterScore =
    getGoalScore(goal, shade.meanFraction) - getGoalScore(goal, currentShade.meanFraction) >=
    minShadeGain;
  if (gainedMinutes >= minStatedMinutes) return t(`suggestion.gains.${goal}.time`, { duration });
  if (gainedMinutes >= 0)
    return t(hasBetterScore ? `suggestion.gains.${goal}.area` : 'suggestion.reasons.noWarning');
  const key = hasBetterScore ? 'areaForTime' : 'validityForTime';
  return t(`suggestion.gains.${goal}.${key}`, { duration });
}

/** "Shaded from 13:10", "3 h less sun than now". */
export function describeSuggestion(
  suggestion: Suggestion,
  goal: SpotGoal,
  context: WordingContext,
): DescribedPlacement {
  const { t } = context.formatter;
  const { movedItems, shade, isDoorDownwind } = suggestion;
  const gain = describeGain(suggestion, goal, t);
  return {
    movedItems,
    title: goal === 'sun' ? formatSunMinutes(shade.sunMinutes, t) : describeShade(shade, context),
    detail: isDoorDownwind ? `${gain} · ${t('suggestion.reasons.doorDownwind')}` : gain,
    goal,
    score: getGoalScore(goal, shade.meanFraction),
  };
}
