import { horizonPointCount, maxHorizonDeg } from '~/features/plan/model/plan';
import type { Size } from '~/features/scene/util/viewport';
import { getSkylineElevationDeg, skylineStepDeg } from '~/features/sun/util/skyline';
import { getSolarPosition } from '~/features/sun/util/solarPosition';
import type { SunDay } from '~/features/sun/util/sunDay';
import type { SunSample } from '~/features/sun/util/sunSamples';
import { getAngleDifference, normalizeDegrees } from '~/lib/geometry/angle';
import type { Point } from '~/lib/geometry/point';
import { clamp } from '~/lib/math';

import type { Skyline, SkylinePoint } from './skylineEdits';

/** Maps bearing to x and elevation to y, in pixels. */
export interface Panorama extends Size {
  /** The bearing at the left edge. */
  startDeg: number;
  horizonY: number;
}

const groundHeightPx = 20;
/** The y of the highest skyline. The sky above it is compressed to leave more room for the ridge. */
const maxSkylineY = 30;
const zenithY = 12;

/** The noon sun is near the middle, so the day's path is one arch. */
export function createPanorama({ daylight, coordinates }: SunDay, size: Size): Panorama {
  const { azimuthDeg } = getSolarPosition(daylight.solarNoon, coordinates);
  const firstSideDeg = getAngleDifference(azimuthDeg, 180) <= 90 ? 0 : 180;
  // No stored point lies on an edge.
  const startDeg = firstSideDeg - skylineStepDeg / 2;
  return { ...size, startDeg, horizonY: size.height - groundHeightPx };
}

export function toPanoramaPoint(
  { bearingDeg, elevationDeg }: SkylinePoint,
  panorama: Panorama,
): Point {
  const { width, startDeg, horizonY } = panorama;
  const y =
    elevationDeg <= maxHorizonDeg
      ? horizonY - ((horizonY - maxSkylineY) * elevationDeg) / maxHorizonDeg
      : maxSkylineY -
        ((maxSkylineY - zenithY) * (elevationDeg - maxHorizonDeg)) / (90 - maxHorizonDeg);
  return { x: (width * normalizeDegrees(bearingDeg - startDeg)) / 360, y };
}

/** The bearing grows from left to right without wrapping. A position outside is clamped. */
export function toSkylinePoint(
  { x, y }: Point,
  { width, startDeg, horizonY }: Panorama,
): SkylinePoint {
  return {
    bearingDeg: startDeg + (360 * clamp(x, 1, width - 1)) / width,
    elevationDeg: maxHorizonDeg * clamp((horizonY - y) / (horizonY - maxSkylineY), 0, 1),
  };
}

/** The left edge, each stored point from left to right, and the right edge. */
export function getRidgePoints(skyline: Skyline, panorama: Panorama): Point[] {
  const getPoint = (bearingDeg: number) =>
    toPanoramaPoint(
      { bearingDeg, elevationDeg: getSkylineElevationDeg(skyline, bearingDeg) },
      panorama,
    );
  const storedPoints = Array.from({ length: horizonPointCount }, (_, index) =>
    getPoint(panorama.startDeg + (index + 0.5) * skylineStepDeg),
  );
  const { y } = getPoint(panorama.startDeg);
  return [{ x: 0, y }, ...storedPoints, { x: panorama.width, y }];
}

/** An SVG path, which breaks where the sun leaves by one edge and enters by the other. */
export function getSunTrackPath(samples: readonly SunSample[], panorama: Panorama): string {
  return samples
    .map(({ solarPosition: { azimuthDeg, elevationDeg } }) =>
      toPanoramaPoint({ bearingDeg: azimuthDeg, elevationDeg }, panorama),
    )
    .map(({ x, y }, index, points) => {
      const previous = points[index - 1];
      return `${previous && Math.abs(x - previous.x) < panorama.width / 2 ? 'L' : 'M'}${x} ${y}`;
    })
    .join('');
}
