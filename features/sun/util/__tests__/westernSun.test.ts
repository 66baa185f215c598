import { createFormatter } from '~/lib/formatter';
import { runToCompletion } from '~/lib/runInBatches';
import { buildItem, buildPlan } from '~/test/builders';

import { findWesternSun } from '../westernSun';

const { formatTime } = createFormatter({ language: 'en' });
const livingArea = buildItem({ kind: 'zone', width: 4, length: 4 });

function getWesternSun(items, planOverrides) {
  return runToCompletion(findWesternSun(buildPlan(planOverrides), items));
}

it('reports an open living area from when the summer sun sinks to 45°', () => {
  const [westernSun] = getWesternSun([livingArea]);

  expect([westernSun.itemId, formatTime(westernSun.start)]).toEqual([livingArea.id, '15:20']);
});

it('waits for the low winter sun to reach the south-west', () => {
  const [westernSun] = getWesternSun([livingArea], {
    lat: 24.15,
    lon: 121.27,
    tripDate: '2027-01-16',
  });

  expect(formatTime(westernSun.start)).toBe('14:50');
});

it('reports low sun that comes under the crown of a large tree', () => {
  const tree = buildItem({ kind: 'shade', x: 1, width: 8, length: 8 });

  const [westernSun] = getWesternSun([livingArea, tree]);

  expect(formatTime(westernSun.start)).toMatch(/^17:/);
});

it('reports nothing behind a ridge in the west', () => {
  expect(getWesternSun([livingArea], { horizonDeg: Array(16).fill(45) })).toEqual([]);
});
