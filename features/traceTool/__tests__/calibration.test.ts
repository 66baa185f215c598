import { getDistance } from '~/lib/geometry/point';
import { buildTracing } from '~/test/builders';

import {
  addCalibrationPoint,
  applyStagePose,
  placeTracing,
  rescaleTracing,
  toStagePose,
  turnTracing,
} from '../util/calibration';
import { applyTouches, toPicturePoint, toTargetPoint } from '../util/pose';

const tracing = buildTracing({ x: 12, y: -3, rotationDeg: 30 });
const view = { center: { x: 5, y: 4 }, pixelsPerMetre: 20 };
const alignment = { tracing, view };
const pose = { x: 0, y: 0, scale: 0.5, rotationDeg: 0 };
const origin = { x: 0, y: 0 };
const measurement = { points: [origin, { x: 300, y: 400 }], distanceM: 20 };

function closeTo({ x, y }) {
  return { x: expect.closeTo(x), y: expect.closeTo(y) };
}

function measureInPlan({ tracing }) {
  return getDistance(...measurement.points.map((point) => toTargetPoint(point, tracing)));
}

describe('addCalibrationPoint', () => {
  it('stores a tap in picture pixels', () => {
    const { points } = addCalibrationPoint([], { x: 10, y: -20 }, pose, tracing);

    expect(points).toEqual([closeTo({ x: 20, y: -40 })]);
  });

  it.each([0, 10])('rejects a second point %i screen pixels from the first', (x) => {
    expect(addCalibrationPoint([origin], { x, y: 0 }, pose, tracing).reason).toBe('tooClose');
  });

  it('rejects two points in neighbouring picture pixels at any zoom', () => {
    const result = addCalibrationPoint([origin], { x: 32, y: 0 }, { ...pose, scale: 16 }, tracing);

    expect(result.reason).toBe('tooClose');
  });

  it('rejects a point outside the picture', () => {
    expect(addCalibrationPoint([], { x: 501, y: 0 }, pose, tracing).reason).toBe('outsidePicture');
  });

  it('replaces the nearer of two points', () => {
    const { points } = addCalibrationPoint(measurement.points, { x: 5, y: 0 }, pose, tracing);

    expect(points).toEqual([{ x: 300, y: 400 }, closeTo({ x: 10, y: 0 })]);
  });
});

it('scales a new picture to the typed distance', () => {
  expect(measureInPlan(placeTracing(alignment, measurement, pose))).toBeCloseTo(20);
});

it('leaves a new picture where the stage shows it', () => {
  const zoomedPose = { x: 80, y: -40, scale: 2, rotationDeg: 0 };

  const placedPose = toStagePose(placeTracing(alignment, measurement, zoomedPose));

  expect(placedPose).toEqual({ ...closeTo(zoomedPose), scale: expect.closeTo(2), rotationDeg: 0 });
});

it('rescales an aligned picture to the typed distance', () => {
  expect(measureInPlan(rescaleTracing(alignment, measurement))).toBeCloseTo(20);
});

it.each([
  ['rescaled', rescaleTracing(alignment, measurement).tracing],
  ['turned', turnTracing(tracing, 90, view.center)],
])('keeps the point under the centre of the plan when the picture is %s', (_name, changed) => {
  expect(toPicturePoint(view.center, changed)).toEqual(
    closeTo(toPicturePoint(view.center, tracing)),
  );
});

describe('aligning by touch', () => {
  const startPoints = [
    { x: 10, y: 50 },
    { x: 110, y: 50 },
  ];

  function moveTouches(fromPoints, toPoints) {
    return applyStagePose(
      alignment,
      applyTouches(toStagePose(alignment), fromPoints, toPoints, true),
    );
  }

  it('moves the picture with one finger', () => {
    expect(moveTouches([origin], [{ x: 40, y: -20 }]).tracing).toMatchObject(
      closeTo({ x: 14, y: -4 }),
    );
  });

  it('zooms only the view with a pinch that twists slightly', () => {
    const result = moveTouches(startPoints, [
      { x: -40, y: 45 },
      { x: 160, y: 55 },
    ]);

    expect(result.tracing).toEqual({ ...tracing, ...closeTo(tracing) });
    expect(result.view.pixelsPerMetre).toBeCloseTo(40, 0);
  });

  it('turns the picture by the twist beyond the threshold', () => {
    const result = moveTouches(startPoints, [
      { x: 60, y: 0 },
      { x: 60, y: 100 },
    ]);

    expect(result.tracing.rotationDeg).toBeCloseTo(30 + 84);
  });
});
