import type { TimeInterval } from '~/features/sun/util/daylight';
import type { ShadowSample } from '~/features/sun/util/exposure';
import { createReceiver, inShadeFraction, measureShade } from '~/features/sun/util/shadeFraction';
import type { SolidItem } from '~/features/sun/util/solid';
import { sampleStepMinutes } from '~/features/sun/util/sunSamples';

/** The longest unbroken time in shade, and whether it reaches either end of the period. */
export interface ShadeRun extends TimeInterval {
  minutes: number;
  isFromStart: boolean;
  isUntilEnd: boolean;
}

export interface PeriodShade {
  /** The mean shade fraction of the samples; 1 when the period has no daylight. */
  meanFraction: number;
  /** Time in sun by the rule of the Sun sheet's readouts. */
  sunMinutes: number;
  longestRun: ShadeRun | null;
}

export function getPeriodShade(samples: readonly ShadowSample[], item: SolidItem): PeriodShade {
  const receiver = createReceiver(item);
  let fractionSum = 0;
  let sunMinutes = 0;
  let openRun: ShadeRun | null = null;
  let longestRun: ShadeRun | null = null;

  for (const [index, { start, end, field }] of samples.entries()) {
    const fraction = measureShade(field, receiver);
    fractionSum += fraction;
    if (fraction < inShadeFraction) {
      sunMinutes += sampleStepMinutes;
      openRun = null;
      continue;
    }
    openRun ??= { start, end, minutes: 0, isFromStart: index === 0, isUntilEnd: false };
    openRun.end = end;
    openRun.minutes += sampleStepMinutes;
    openRun.isUntilEnd = index === samples.length - 1;
    if (!longestRun || openRun.minutes > longestRun.minutes) longestRun = openRun;
  }

  const meanFraction = samples.length === 0 ? 1 : fractionSum / samples.length;
  return { meanFraction, sunMinutes, longestRun };
}
