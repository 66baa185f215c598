import { formatTime } from '~/lib/format';
import { buildItem, buildPlan } from '~/test/builders';

import { findWesternSun } from '../westernSun';

const livingArea = buildItem({ kind: 'zone', width: 4, length: 4 });

it('reports an open living area from the first sample after solar noon', () => {
  const [westernSun] = findWesternSun(buildPlan(), [livingArea]);

  expect([westernSun.itemId, formatTime(westernSun.start)]).toEqual([livingArea.id, '12:00']);
});

it('reports when the sun reaches under a tarp', () => {
  const [westernSun] = findWesternSun(buildPlan(), [livingArea, buildItem({ kind: 'tarp' })]);

  expect(formatTime(westernSun.start)).toMatch(/^1[45]:/);
});

it('reports nothing under a large tree', () => {
  const tree = buildItem({ kind: 'shade', x: 1, width: 9, length: 9 });

  expect(findWesternSun(buildPlan(), [livingArea, tree])).toEqual([]);
});
