import { randomUUID } from 'node:crypto';

import { createFakeHours } from '~/dev/fakes/fakeWeatherSource';
import { defaultDimensions, itemColors } from '~/lib/items/itemKinds';

export const defaultPlanId = '11111111-1111-4111-8111-111111111111';

export function buildRectangle(widthM, lengthM) {
  return [
    { x: 0, y: 0 },
    { x: widthM, y: 0 },
    { x: widthM, y: lengthM },
    { x: 0, y: lengthM },
  ];
}

export function buildPlan(overrides = {}) {
  return {
    id: defaultPlanId,
    name: 'Midsummer',
    siteName: 'Lakeside B3',
    lat: 24,
    lon: 121,
    tripDate: '2027-06-21',
    northBearing: 0,
    outline: buildRectangle(10, 8),
    createdAt: '2027-06-01T00:00:00.000Z',
    updatedAt: '2027-06-01T00:00:00.000Z',
    status: 'draft',
    ...overrides,
  };
}

export function buildItem({ kind = 'tent', ...overrides } = {}) {
  return {
    id: randomUUID(),
    planId: defaultPlanId,
    kind,
    label: '',
    ...defaultDimensions[kind],
    x: 3,
    y: 4,
    rotation: 0,
    castsShadow: kind !== 'zone',
    z: 0,
    ...overrides,
  };
}

/** One household for each of `names`, numbered from 1. */
export function buildHouseholds(names) {
  return names.map((name, index) => ({
    id: randomUUID(),
    name,
    number: index + 1,
    color: itemColors[index % itemColors.length],
  }));
}

/** Takes the plan's field overrides together with `items` and `draftVertices`. */
export function buildPlanRecord({ items = [], draftVertices = [], ...planOverrides } = {}) {
  const plan = buildPlan(planOverrides);
  return { plan, items: items.map((item) => ({ ...item, planId: plan.id })), draftVertices };
}

/** A picture of 40 × 30 m. */
export function buildTracing(overrides = {}) {
  const pose = { x: 5, y: 4, scale: 0.02, rotationDeg: 0 };
  const picture = { fileName: 'site-map.jpg', widthPx: 2000, heightPx: 1500 };
  return { ...picture, ...pose, visibility: 'full', ...overrides };
}

export function buildGearItem(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Dome tent',
    category: 'shelter',
    quantity: 1,
    notes: '',
    ...overrides,
  };
}

/** Each element of `entries` overrides the fields of one entry. */
export function buildChecklist({ id = randomUUID(), entries = [], ...overrides } = {}) {
  return {
    id,
    planId: defaultPlanId,
    createdAt: '2027-06-01T00:00:00.000Z',
    entries: entries.map((entry) => ({
      id: randomUUID(),
      checklistId: id,
      name: 'Dome tent',
      category: 'shelter',
      quantity: 1,
      packed: false,
      ...entry,
    })),
    ...overrides,
  };
}

export function buildDiaryEntry(overrides = {}) {
  return {
    id: randomUUID(),
    planSnapshot: { plan: buildPlan(), items: [buildItem()] },
    visitDate: '2027-06-21',
    notes: '',
    photoUris: [],
    sourceImported: false,
    ...overrides,
  };
}

/** The fake source's hours, as fetched for the default plan at `fetchTime`. */
export function buildWeatherCache(fetchTime, overrides = {}) {
  const time = new Date(fetchTime);
  return {
    planId: defaultPlanId,
    lat: 24,
    lon: 121,
    fetchedAt: time.toISOString(),
    hours: createFakeHours(time),
    ...overrides,
  };
}
