import { getBoundsCenter } from '~/lib/geometry/bounds';
import { buildItem } from '~/test/builders';

import { getMarkerObstacles } from '../util/obstacles';

const viewport = { zoom: 1, offsetX: 10, offsetY: 20 };

function getObstacleCenters(overrides) {
  const item = buildItem({ x: 5, y: 4, ...overrides });
  return getMarkerObstacles([item], viewport, () => 'Name').map(getBoundsCenter);
}

const itemCenter = { x: expect.closeTo(210), y: expect.closeTo(180) };

it('includes a small item, in screen pixels', () => {
  expect(getObstacleCenters({ kind: 'chair' })).toEqual([itemCenter]);
});

it('includes both a tent and its label', () => {
  expect(getObstacleCenters({ kind: 'tent' })).toEqual([itemCenter, itemCenter]);
});

it('includes a large item without a label', () => {
  expect(getObstacleCenters({ kind: 'car' })).toEqual([itemCenter]);
});

it('leaves out a small tree, which is scenery', () => {
  expect(getObstacleCenters({ kind: 'shade', width: 0.5, length: 0.5 })).toEqual([]);
});
