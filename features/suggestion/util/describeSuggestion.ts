import { formatDuration, formatTime } from '~/lib/format';
import type { Translate } from '~/lib/i18n/translator';

import { minShadeGain, type Placement } from '../model/suggestion';
import type { TarpAim } from './aimTarp';
import type { ShadeRun } from './periodShade';
import type { Suggestion } from './searchPlacements';

/** Shorter times are not worth stating. */
const minStatedMinutes = 15;

/** A placement with the words that say why it is suggested. */
export interface DescribedPlacement {
  placement: Placement;
  title: string;
  detail: string;
  /** The figure that placements are ranked by, 0 to 1. */
  shadeFraction: number;
}

function describeShadeRun(run: ShadeRun | null, t: Translate): string {
  if (run?.isFromStart && run.isUntilEnd) return t('suggestion.reasons.throughout');
  if (!run || run.minutes < minStatedMinutes) return t('suggestion.reasons.mostlySun');
  const times = { start: formatTime(run.start), end: formatTime(run.end) };
  if (run.isUntilEnd) return t('suggestion.reasons.from', times);
  return t(run.isFromStart ? 'suggestion.reasons.until' : 'suggestion.reasons.between', times);
}

function describeGain({ shade, currentShade }: Suggestion, t: Translate): string {
  const savedMinutes = currentShade.sunMinutes - shade.sunMinutes;
  if (savedMinutes >= minStatedMinutes) {
    return t('suggestion.reasons.lessSun', { duration: formatDuration(savedMinutes, t) });
  }
  const hasMoreShade = shade.meanFraction - currentShade.meanFraction >= minShadeGain;
  return t(hasMoreShade ? 'suggestion.reasons.moreShade' : 'suggestion.reasons.fits');
}

/** "Shaded from 13:10", "3 h less sun than now". */
export function describeSuggestion(suggestion: Suggestion, t: Translate): DescribedPlacement {
  const { x, y, rotation, shade, isDoorDownwind } = suggestion;
  const gain = describeGain(suggestion, t);
  return {
    placement: { x, y, rotation },
    title: describeShadeRun(shade.longestRun, t),
    detail: isDoorDownwind ? `${gain} · ${t('suggestion.reasons.doorDownwind')}` : gain,
    shadeFraction: shade.meanFraction,
  };
}

export function describeTarpAim(
  { coverage, currentCoverage, ...placement }: TarpAim,
  livingAreaName: string,
  t: Translate,
): DescribedPlacement {
  return {
    placement,
    title: t('suggestion.reasons.tarpCovers', { name: livingAreaName }),
    detail: t('suggestion.reasons.tarpCoverage', {
      coverage: Math.round(coverage * 100),
      currentCoverage: Math.round(currentCoverage * 100),
    }),
    shadeFraction: coverage,
  };
}
