import { computeDayExposure } from '~/features/sun/util/exposure';
import { createFormatter } from '~/lib/formatter';
import { runInBatches } from '~/lib/runInBatches';
import { metricUnits } from '~/lib/units';
import { buildItem, buildPlan } from '~/test/builders';

import { formatCampSummary, measureCamp } from '../util/campSummary';

const table = buildItem({ kind: 'table', x: 5, y: 5, width: 1.2, length: 0.7, heightM: 0.7 });
const buildTarp = (overrides) =>
  buildItem({ kind: 'tarp', x: 5, y: 5, width: 4, length: 4, heightM: 2.2, ...overrides });

async function describeCamp(items, { time = '22:00', units = metricUnits, ...planOverrides } = {}) {
  const plan = buildPlan(planOverrides);
  const summary = await runInBatches(
    measureCamp(plan, items, Date.parse(`${plan.tripDate}T${time}`)),
  );
  return formatCampSummary(summary, null, createFormatter({ language: 'en', units }));
}

async function getTableSunIntervals(items) {
  const exposures = await runInBatches(computeDayExposure(buildPlan(), items));
  return exposures.find(({ itemId }) => itemId === table.id).sunIntervals;
}

const { formatTime } = createFormatter({ language: 'en' });

it('gives the tarp’s distance and direction from the table, and its low edge', async () => {
  expect(await describeCamp([table, buildTarp({ x: 3, rotation: 45 })])).toBe(
    'Tarp 2 m west of the table, low edge NE',
  );
});

it('measures directions from the plan’s north', async () => {
  expect(await describeCamp([table, buildTarp({ x: 3, rotation: 45 })], { northBearing: 90 })).toBe(
    'Tarp 2 m south of the table, low edge NW',
  );
});

it('gives the distance in the user’s unit', async () => {
  const units = { ...metricUnits, lengthUnit: 'ft' };

  expect(await describeCamp([table, buildTarp({ x: 3 })], { units })).toMatch(/^Tarp 7 ft west/);
});

it('describes the tent’s door when there is no tarp', async () => {
  expect(await describeCamp([table, buildItem({ x: 5, y: 1 })])).toBe(
    'Tent 4 m north of the table, door S',
  );
});

it('ends the present shade when the table’s readout has sun again', async () => {
  const items = [table, buildTarp({ x: 3.5 })];
  const { start } = (await getTableSunIntervals(items)).at(-1);

  expect(await describeCamp(items, { time: '13:02' })).toContain(
    `, shaded until ${formatTime(start)}`,
  );
});

it('gives both ends of a shade that has not begun', async () => {
  const items = [table, buildTarp({ x: 2 })];
  const [morning, evening] = await getTableSunIntervals(items);

  expect(await describeCamp(items, { time: '09:00' })).toContain(
    `, shaded from ${formatTime(morning.end)} to ${formatTime(evening.start)}`,
  );
});

it('claims no shade for a table that stays in sun', async () => {
  expect(await describeCamp([table, buildTarp({ y: -10 })], { time: '12:00' })).not.toContain(
    'shaded',
  );
});
