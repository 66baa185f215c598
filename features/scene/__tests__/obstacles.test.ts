import { getBoundsCenter } from '~/lib/geometry/bounds';
import { buildItem } from '~/test/builders';

import { getMarkerObstacles } from '../util/obstacles';

const viewport = { zoom: 1, offsetX: 10, offsetY: 20 };

function getObstacleCenters(item) {
  return getMarkerObstacles([item], viewport, () => 'Name').map(getBoundsCenter);
}

it.each([
  ["a tent's label", 'tent'],
  ['a small item', 'chair'],
])('includes %s, in screen pixels', (_description, kind) => {
  expect(getObstacleCenters(buildItem({ kind, x: 5, y: 4 }))).toEqual([
    { x: expect.closeTo(210), y: expect.closeTo(180) },
  ]);
});

it('leaves out a large item without a label', () => {
  expect(getObstacleCenters(buildItem({ kind: 'shade' }))).toEqual([]);
});
