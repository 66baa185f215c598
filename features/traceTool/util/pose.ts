import { rotatePoint } from '~/lib/geometry/angle';
import { addPoints, scalePoint, subtractPoints, type Point } from '~/lib/geometry/point';
import { clamp } from '~/lib/math';

// Picture points are in picture pixels from the picture's centre. Stage points are in screen pixels
// from the centre of the view in which the picture is calibrated.

/** Maps picture points to a target frame: plan metres for a `Tracing`, or else the stage. */
export interface Pose extends Point {
  /** Target units per picture pixel. */
  scale: number;
  rotationDeg: number;
}

export interface PictureSize {
  widthPx: number;
  heightPx: number;
}

const minStageScale = 0.04;
const maxStageScale = 16;
/** A pinch twists a little, which must not turn an aligned picture. */
const twistThresholdDeg = 6;

export function toTargetPoint(picturePoint: Point, pose: Pose): Point {
  return addPoints(pose, rotatePoint(scalePoint(picturePoint, pose.scale), pose.rotationDeg));
}

export function toPicturePoint(targetPoint: Point, pose: Pose): Point {
  return scalePoint(
    rotatePoint(subtractPoints(targetPoint, pose), -pose.rotationDeg),
    1 / pose.scale,
  );
}

/** Translates `pose` so that it maps `picturePoint` to `targetPoint`. */
export function alignPoint<Value extends Pose>(
  pose: Value,
  picturePoint: Point,
  targetPoint: Point,
): Value {
  const offset = subtractPoints(targetPoint, toTargetPoint(picturePoint, pose));
  return { ...pose, ...addPoints(pose, offset) };
}

/** The stage pose that shows the whole picture, centred in a square of `sizePx`. */
export function fitPicture(picture: PictureSize, rotationDeg: number, sizePx: number): Pose {
  const scale = sizePx / Math.max(picture.widthPx, picture.heightPx);
  return { x: 0, y: 0, scale, rotationDeg };
}

/** The midpoint of the first two touches, and the vector between them: zero for a single touch. */
function measureTouches([first = { x: 0, y: 0 }, second = first]: readonly Point[]) {
  'worklet';
  return {
    center: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    spanPx: Math.hypot(second.x - first.x, second.y - first.y),
    angleRad: Math.atan2(second.y - first.y, second.x - first.x),
  };
}

/**
 * The stage pose after the touches moved from `fromPoints` to `toPoints`. While `isAligning`, a
 * twist turns the picture, and a pinch zooms about the stage's centre, as the plan does.
 */
export function applyTouches(
  pose: Pose,
  fromPoints: readonly Point[],
  toPoints: readonly Point[],
  isAligning: boolean,
): Pose {
  'worklet';
  const from = measureTouches(fromPoints);
  const to = measureTouches(toPoints);
  const scale = clamp(
    from.spanPx > 0 ? (pose.scale * to.spanPx) / from.spanPx : pose.scale,
    Math.min(minStageScale, pose.scale),
    Math.max(maxStageScale, pose.scale),
  );
  const factor = scale / pose.scale;
  const x = pose.x - from.center.x;
  const y = pose.y - from.center.y;
  if (!isAligning) {
    return { ...pose, scale, x: to.center.x + x * factor, y: to.center.y + y * factor };
  }

  const twistDeg = ((((to.angleRad - from.angleRad) * 180) / Math.PI + 540) % 360) - 180;
  const turnDeg = twistDeg - clamp(twistDeg, -twistThresholdDeg, twistThresholdDeg);
  const cosine = Math.cos((turnDeg * Math.PI) / 180);
  const sine = Math.sin((turnDeg * Math.PI) / 180);
  return {
    scale,
    rotationDeg: pose.rotationDeg + turnDeg,
    x: (to.center.x + x * cosine - y * sine) * factor,
    y: (to.center.y + x * sine + y * cosine) * factor,
  };
}
