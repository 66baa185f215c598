import type { Tracing } from '~/features/plan/model/tracing';
import { normalizeDegrees } from '~/lib/geometry/angle';
import { getBoundsCenter, type Bounds } from '~/lib/geometry/bounds';
import {
  addPoints,
  getDistance,
  scalePoint,
  subtractPoints,
  type Point,
} from '~/lib/geometry/point';

import { alignPoint, toPicturePoint, type PictureSize, type Pose } from './pose';

type PointPair = [Point, Point];
export type CalibrationPoints = [] | [Point] | PointPair;
export type PointError = 'tooClose' | 'outsidePicture';

/** Two picture points and their real distance. */
export interface Measurement {
  points: PointPair;
  distanceM: number;
}

/** How the stage shows the plan. */
export interface PlanView {
  /** The plan point at the stage's centre. */
  center: Point;
  pixelsPerMetre: number;
}

export interface Alignment {
  tracing: Tracing;
  view: PlanView;
}

const fitMarginM = 3;
/** Closer points give a scale that is mostly the error of the two taps. */
const minScreenDistancePx = 16;
const minPictureDistancePx = 4;

/** Adds the picture point under a tap on the stage. A third one replaces the nearer of the two. */
export function addCalibrationPoint(
  points: CalibrationPoints,
  stagePoint: Point,
  pose: Pose,
  { widthPx, heightPx }: PictureSize,
): { ok: true; points: CalibrationPoints } | { ok: false; reason: PointError } {
  const point = toPicturePoint(stagePoint, pose);
  if (Math.abs(point.x) > widthPx / 2 || Math.abs(point.y) > heightPx / 2) {
    return { ok: false, reason: 'outsidePicture' };
  }
  const [first, second] = points;
  if (!first) return { ok: true, points: [point] };

  const isSecondKept = second && getDistance(point, second) > getDistance(point, first);
  const keptPoint = isSecondKept ? second : first;
  const minDistancePx = Math.max(minPictureDistancePx, minScreenDistancePx / pose.scale);
  if (getDistance(point, keptPoint) < minDistancePx) return { ok: false, reason: 'tooClose' };
  return { ok: true, points: [keptPoint, point] };
}

export function getFullWidthPoints({ widthPx }: PictureSize): PointPair {
  return [
    { x: -widthPx / 2, y: 0 },
    { x: widthPx / 2, y: 0 },
  ];
}

/** Shows `bounds`, in plan metres, with a margin in a square of `sizePx`. */
export function fitPlanView(bounds: Bounds, sizePx: number): PlanView {
  const spanM = Math.max(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY) + 2 * fitMarginM;
  return { center: getBoundsCenter(bounds), pixelsPerMetre: sizePx / spanM };
}

export function toStagePose({ tracing, view: { center, pixelsPerMetre } }: Alignment): Pose {
  return {
    ...scalePoint(subtractPoints(tracing, center), pixelsPerMetre),
    scale: tracing.scale * pixelsPerMetre,
    rotationDeg: tracing.rotationDeg,
  };
}

/** The inverse of `toStagePose`. A change of `pose.scale` zooms the view and keeps `tracing.scale`. */
export function applyStagePose({ tracing, view: { center } }: Alignment, pose: Pose): Alignment {
  const pixelsPerMetre = pose.scale / tracing.scale;
  return {
    tracing: {
      ...tracing,
      ...addPoints(center, scalePoint(pose, 1 / pixelsPerMetre)),
      rotationDeg: normalizeDegrees(pose.rotationDeg),
    },
    view: { center, pixelsPerMetre },
  };
}

function applyScale(tracing: Tracing, { points, distanceM }: Measurement): Tracing {
  return { ...tracing, scale: distanceM / getDistance(...points) };
}

/** Gives a new picture its scale, and puts the plan over it without changing its stage `pose`. */
export function placeTracing(
  alignment: Alignment,
  measurement: Measurement,
  pose: Pose,
): Alignment {
  return applyStagePose(
    { ...alignment, tracing: applyScale(alignment.tracing, measurement) },
    pose,
  );
}

/** Changes the scale. The picture point under the view's centre stays there. */
export function rescaleTracing({ tracing, view }: Alignment, measurement: Measurement): Alignment {
  const pivot = toPicturePoint(view.center, tracing);
  return { tracing: alignPoint(applyScale(tracing, measurement), pivot, view.center), view };
}

/** Turns the picture clockwise about `planPoint`. */
export function turnTracing(tracing: Tracing, angleDeg: number, planPoint: Point): Tracing {
  const turned = { ...tracing, rotationDeg: normalizeDegrees(tracing.rotationDeg + angleDeg) };
  return alignPoint(turned, toPicturePoint(planPoint, tracing), planPoint);
}
