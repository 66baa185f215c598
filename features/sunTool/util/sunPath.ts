import { getControlBounds } from '~/features/scene/util/controlBounds';
import {
  getScreenBoundsAround,
  getScreenDistance,
  type ScreenPoint,
  type Size,
} from '~/features/scene/util/viewport';
import { isSunVisible } from '~/features/sun/util/solarPosition';
import type { SunSample } from '~/features/sun/util/sunSamples';
import { getDirection, normalizeDegrees, toScreenAngle } from '~/lib/geometry/angle';
import { overlapsAny } from '~/lib/geometry/bounds';

// The sun's path on the canvas is a ring just inside the edges of the visible area, in screen
// pixels. Each point of it lies in the sun's direction from the centre.

export interface SunPathLayout {
  dots: { center: ScreenPoint; isVisible: boolean }[];
  hourMarks: { center: ScreenPoint; time: Date }[];
}

const insetPx = 19;
/** In a shorter area the corner controls reach the ring's sides, so the ring passes between them. */
const minFullRingHeightPx = 240;
const narrowRingInsetPx = 68;
/** The ring is a superellipse, which is as square as it can be and still clear the corner controls. */
const ringExponent = 2.5;
const dotSpacingPx = 7;
const azimuthStepDeg = 0.5;
const hourMarkInterval = 3;
const minHourMarkSpacingPx = 32;
const hourMarkClearancePx = 4;

export function getSunPathPoint(azimuthDeg: number, northBearing: number, area: Size): ScreenPoint {
  const { x, y } = getDirection(toScreenAngle(azimuthDeg, northBearing));
  const sideInsetPx = area.height < minFullRingHeightPx ? narrowRingInsetPx : insetPx;
  const getTerm = (component: number, semiAxisPx: number) =>
    (Math.abs(component) / Math.max(1, semiAxisPx)) ** ringExponent;
  const termSum = getTerm(x, area.width / 2 - sideInsetPx) + getTerm(y, area.height / 2 - insetPx);
  const radiusPx = termSum ** (-1 / ringExponent);
  return { xPx: area.width / 2 + x * radiusPx, yPx: area.height / 2 + y * radiusPx };
}

/** Drops each mark that is nearer than `spacingPx` to the last one kept. */
function dropCrowdedMarks<Mark extends { center: ScreenPoint }>(
  marks: readonly Mark[],
  spacingPx: number,
): Mark[] {
  const keptMarks: Mark[] = [];
  for (const mark of marks) {
    const lastMark = keptMarks.at(-1);
    if (!lastMark || getScreenDistance(lastMark.center, mark.center) >= spacingPx)
      keptMarks.push(mark);
  }
  return keptMarks;
}

export function layOutSunPath(
  samples: readonly SunSample[],
  northBearing: number,
  area: Size,
): SunPathLayout {
  const risenSamples = samples.filter(({ solarPosition }) => solarPosition.elevationDeg > 0);
  // Near the zenith, the azimuth turns by up to 180° between two samples.
  const dots = risenSamples.flatMap(({ solarPosition }, index) => {
    const { azimuthDeg } = solarPosition;
    const nextAzimuthDeg = risenSamples[index + 1]?.solarPosition.azimuthDeg ?? azimuthDeg;
    const turnDeg = normalizeDegrees(nextAzimuthDeg - azimuthDeg + 180) - 180;
    const length = Math.ceil(Math.abs(turnDeg) / azimuthStepDeg);
    return Array.from({ length }, (_, step) => ({
      center: getSunPathPoint(azimuthDeg + (turnDeg * step) / length, northBearing, area),
      isVisible: isSunVisible(solarPosition),
    }));
  });
  const hourMarks = getHourSamples(risenSamples).map(({ time, solarPosition }) => ({
    time,
    center: getSunPathPoint(solarPosition.azimuthDeg, northBearing, area),
  }));
  const controlBounds = getControlBounds(area, 1);
  const uncoveredHourMarks = hourMarks.filter(
    ({ center }) => !overlapsAny(getScreenBoundsAround(center, hourMarkClearancePx), controlBounds),
  );
  return {
    dots: dropCrowdedMarks(dots, dotSpacingPx),
    hourMarks: dropCrowdedMarks(uncoveredHourMarks, minHourMarkSpacingPx),
  };
}

/** The samples at every third hour of the phone's clock. */
export function getHourSamples(samples: readonly SunSample[]): SunSample[] {
  return samples.filter(
    ({ time }) => time.getMinutes() === 0 && time.getHours() % hourMarkInterval === 0,
  );
}
