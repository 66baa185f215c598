import { createRandomScene } from '~/bench/randomScene';
import { getReferenceSunMinutes } from '~/bench/referenceShadeMap';
import { isPointInPolygon } from '~/lib/geometry/polygon';
import { runToCompletion } from '~/lib/runInBatches';
import { buildItem, buildPlan, buildRectangle } from '~/test/builders';

import { createGrid } from '../grid';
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

it('counts no sun while it is behind the skyline', () => {
  const shadeMap = getShadeMap(
    buildPlan({ tripDate: '2027-12-21', horizonDeg: Array(16).fill(50) }),
    [],
    'day',
  );

  expect(shadeMap.periodMinutes).toBe(0);
});

it('keeps the cell count of a 2 km site near 500,000', () => {
  const { columnCount, rowCount } = createGrid(buildRectangle(2000, 2000));

  expect(columnCount * rowCount).toBeLessThan(510_000);
});

it.each([10, 500])(
  'puts open ground in every band and a tree’s shade in fewer on a %i m site',
  (sideM) => {
    const site = buildPlan({ outline: buildRectangle(sideM, sideM) });
    const lowTree = buildItem({ kind: 'shade', x: 6, y: 6, crownBaseM: 0 });
    const input = { site, outline: site.outline, items: [lowTree], dayPeriod: 'afternoon' };

    const { bands } = runToCompletion(computeBandedShadeMap(input, 5));

    const countBands = (point) =>
      bands.filter((rings) => rings.filter((ring) => isPointInPolygon(point, ring)).length % 2)
        .length;
    expect([countBands({ x: 1, y: 4 }), countBands(lowTree)]).toEqual([5, 1]);
  },
);
