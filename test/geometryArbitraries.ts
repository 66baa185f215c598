import fc from 'fast-check';

import { getDirection } from '~/lib/geometry/angle';
import { scalePoint } from '~/lib/geometry/point';

/** A multiple of `stepM`. A coarse step makes exactly touching shapes common. */
function createLengthArbitrary(minM, maxM, stepM) {
  return fc.integer({ min: minM / stepM, max: maxM / stepM }).map((count) => count * stepM);
}

const coordinateArbitrary = createLengthArbitrary(-6, 6, 0.25);
const sizeArbitrary = createLengthArbitrary(0.5, 7, 0.5);

export const pointArbitrary = fc.record({ x: coordinateArbitrary, y: coordinateArbitrary });

export const rotationArbitrary = fc.oneof(
  fc.constantFrom(0, 90, 180, 270),
  fc.integer({ min: 0, max: 359 }),
);

export const footprintArbitrary = fc.record({
  shape: fc.constantFrom('rect', 'circle'),
  x: coordinateArbitrary,
  y: coordinateArbitrary,
  width: sizeArbitrary,
  length: sizeArbitrary,
  rotation: rotationArbitrary,
});

/** A simple, usually concave polygon around the origin. */
export const polygonArbitrary = fc
  .array(createLengthArbitrary(2, 12, 0.5), { minLength: 3, maxLength: 12 })
  .map((radii) =>
    radii.map((radiusM, index) => scalePoint(getDirection((360 * index) / radii.length), radiusM)),
  );
