import { randomUUID } from 'node:crypto';

import { checkLayout } from '~/features/layoutCheck/util/checkLayout';
import { layoutRules } from '~/features/layoutCheck/util/rules';
import { planRecordSchema } from '~/features/plan/model/plan';
import { starterLayouts } from '~/features/starter/model/starterLayouts';
import { createStarterLayout } from '~/features/starter/util/starterPlacement';
import { createFormatter } from '~/lib/formatter';
import { getFootprintPolygon } from '~/lib/geometry/footprint';
import { doFootprintsOverlap, isFootprintInPolygon } from '~/lib/geometry/overlap';
import { runInBatches } from '~/lib/runInBatches';
import { buildPlan, buildWeatherCache, defaultPlanId } from '~/test/builders';

import { completePlan, createArrivalPlan } from '../util/arrivalPlan';
import { findSummaryItems } from '../util/campSummary';

const now = new Date('2027-06-19T14:00:00+08:00');

function arrive({ starterName = 'family', ...overrides } = {}) {
  const context = { planId: defaultPlanId, generateId: randomUUID };
  const input = {
    planId: defaultPlanId,
    now,
    size: { width: 12, length: 12 },
    gear: createStarterLayout(starterLayouts[starterName], context),
    coordinates: { lat: 24, lon: 121 },
    placeName: 'Puli',
    headingDeg: 30,
    forecast: null,
    ...overrides,
  };
  return runInBatches(createArrivalPlan(input, createFormatter({ language: 'en' })));
}

function buildForecast(rainMm) {
  const cache = buildWeatherCache(now);
  return { ...cache, hours: cache.hours.map((hour) => ({ ...hour, rainMm })) };
}

function getPlacementWarnings({ plan, items }) {
  return checkLayout(plan, items).filter(({ type }) => layoutRules[type].isPlacement);
}

it('arranges a storable plan with no placement warning', async () => {
  const { record } = await arrive({ forecast: buildForecast(0) });

  expect(planRecordSchema.safeParse(record).error).toBeUndefined();
  expect(getPlacementWarnings(record)).toEqual([]);
});

it('moves the tarp toward the afternoon sun in dry weather', async () => {
  const { offset } = (await arrive({ forecast: buildForecast(0) })).report.summary;

  expect(offset.direction).toContain('W');
  expect(offset.distanceM).toBeGreaterThan(1);
});

it.each([0, 90, 180, 270])(
  'leaves a gap between tarp and tent at heading %d',
  async (headingDeg) => {
    const { record } = await arrive({ headingDeg, forecast: buildForecast(0) });

    const { tarp, tent } = findSummaryItems(record.items);
    const tarpWithGap = { ...tarp, width: tarp.width + 1, length: tarp.length + 1 };
    expect(doFootprintsOverlap(tarpWithGap, tent)).toBe(false);
  },
);

it('keeps the tarp over the table when rain is forecast', async () => {
  const { record } = await arrive({ forecast: buildForecast(2) });

  const { tarp, table } = findSummaryItems(record.items);
  expect(isFootprintInPolygon(table, getFootprintPolygon(tarp))).toBe(true);
});

it('leaves out and names what has no room', async () => {
  const { record, report } = await arrive({ size: { width: 6, length: 8 } });

  expect(report.omittedNames).toContain('SUV');
  expect(record.items.length + report.omittedNames.length).toBe(starterLayouts.family.items.length);
  expect(getPlacementWarnings(record)).toEqual([]);
});

it('keeps one tent when a whole group meets the smallest pitch', async () => {
  const { record } = await arrive({ starterName: 'group', size: { width: 6, length: 8 } });

  expect(record.items.map(({ kind }) => kind)).toContain('tent');
  expect(getPlacementWarnings(record)).toEqual([]);
});

it('reports the dark, and claims no shade, after sunset', async () => {
  const { report } = await arrive({
    starterName: 'solo',
    now: new Date('2027-06-19T21:30:00+08:00'),
  });

  expect(report.missingInputs).toContain('daylight');
  expect(report.summary.shade).toBeNull();
});

describe('a late position', () => {
  const createdAt = now.toISOString();
  const createdPlan = buildPlan({ name: 'Camp on 19 Jun', lat: null, lon: null, createdAt });
  const reading = { coordinates: { lat: 24, lon: 121 }, placeName: 'Puli', now };
  const completeAfter = (edit) => completePlan({ ...createdPlan, ...edit }, createdPlan, reading);

  it('gives the plan its coordinates and the name of the place', () => {
    expect(completeAfter({})).toMatchObject({ lat: 24, lon: 121, name: 'Puli' });
  });

  it.each([{ name: 'Riverside' }, { tripDate: '2027-08-01' }, { northBearing: 40 }])(
    'keeps the edit %j',
    (edit) => {
      expect(completeAfter(edit)).toMatchObject({ lat: 24, ...edit });
    },
  );

  it('changes nothing once the user has entered coordinates', () => {
    const edit = { lat: 46, lon: 8 };

    expect(completeAfter(edit)).toEqual({ ...createdPlan, ...edit });
  });

  it('is ignored an hour later, when the phone may be elsewhere', () => {
    const lateReading = { ...reading, now: new Date('2027-06-19T15:00:00+08:00') };

    expect(completePlan(createdPlan, createdPlan, lateReading)).toBe(createdPlan);
  });
});
