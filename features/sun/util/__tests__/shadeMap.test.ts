import { createRandomScene } from '~/bench/randomScene';
import { getReferenceSunMinutes } from '~/bench/referenceShadeMap';
import { runToCompletion } from '~/bench/runToCompletion';
import { isPointInPolygon } from '~/lib/geometry/polygon';
import { buildItem, buildPlan, buildRectangle } from '~/test/builders';

import { computeBandedShadeMap } from '../shadeBands';
import { computeShadeMap, getSunMinutesAt } from '../shadeMap';

const tree = buildItem({ kind: 'shade', x: 5, y: 4, width: 3, length: 3 });

function getShadeMap(plan, items, dayPeriod) {
  return runToCompletion(computeShadeMap({ site: plan, outline: plan.outline, items, dayPeriod }));
}

it.each([
  [31, 12, 'morning'],
  [32, 25, 'afternoon'],
  [33, 60, 'day'],
])(
  'is within 15 minutes of the point reference on 98%% of the cells of scene %i',
  (seed, sideM, dayPeriod) => {
    const scene = createRandomScene({ seed, itemCount: 20, sideM });
    const expectedMinutes = getReferenceSunMinutes(scene, dayPeriod);

    const { sunMinutes } = getShadeMap(scene.plan, scene.items, dayPeriod);

    const agreeingCells = sunMinutes.filter(
      (minutes, index) => Math.abs(minutes - expectedMinutes[index]) <= 15,
    );
    expect(agreeingCells.length / expectedMinutes.length).toBeGreaterThanOrEqual(0.98);
  },
);

it('divides the day into morning and afternoon without a gap or an overlap', () => {
  const [morning, afternoon, day] = ['morning', 'afternoon', 'day'].map(
    (dayPeriod) => getShadeMap(buildPlan(), [], dayPeriod).periodMinutes,
  );

  expect(morning + afternoon).toBe(day);
});

it('gives the ground west of a tree the whole afternoon’s sun', () => {
  const shadeMap = getShadeMap(buildPlan(), [tree], 'afternoon');

  expect(getSunMinutesAt(shadeMap, { x: 1, y: 4 })).toBe(shadeMap.periodMinutes);
});

it('keeps the cell count of a 2 km site below 8,000', () => {
  const shadeMap = getShadeMap(buildPlan({ outline: buildRectangle(2000, 2000) }), [], 'day');

  expect(shadeMap.sunMinutes.length).toBeLessThan(8000);
});

it('puts open ground in every band and the ground under a tree only in the first', () => {
  const site = buildPlan();
  const input = { site, outline: site.outline, items: [tree], dayPeriod: 'afternoon' };
  const { bands } = runToCompletion(computeBandedShadeMap(input, 5));

  const countBands = (point) =>
    bands.filter((rings) => rings.filter((ring) => isPointInPolygon(point, ring)).length % 2)
      .length;

  expect([countBands({ x: 1, y: 4 }), countBands(tree)]).toEqual([5, 1]);
});
