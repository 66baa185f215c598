import { runToCompletion } from '~/bench/runToCompletion';
import { formatTime } from '~/lib/format';
import { buildItem, buildPlan } from '~/test/builders';

import { findWesternSun } from '../westernSun';

const livingArea = buildItem({ kind: 'zone', width: 4, length: 4 });

function getWesternSun(items) {
  return runToCompletion(findWesternSun(buildPlan(), items));
}

it('reports an open living area from the first sample after solar noon', () => {
  const [westernSun] = getWesternSun([livingArea]);

  expect([westernSun.itemId, formatTime(westernSun.start)]).toEqual([livingArea.id, '12:00']);
});

it('reports when the sun reaches under a tarp', () => {
  const [westernSun] = getWesternSun([livingArea, buildItem({ kind: 'tarp' })]);

  expect(formatTime(westernSun.start)).toMatch(/^1[45]:/);
});

it('reports nothing under a large tree', () => {
  const tree = buildItem({ kind: 'shade', x: 1, width: 9, length: 9 });

  expect(getWesternSun([livingArea, tree])).toEqual([]);
});
