import fc from 'fast-check';

import { planStatuses } from '~/features/plan/model/plan';
import { itemColors, itemKinds, itemShapes } from '~/lib/items/itemKinds';

import { buildRectangle } from './builders';

/** Adding 0 removes −0, which JSON cannot represent. */
function buildNumber(min, max) {
  return fc.double({ min, max, noNaN: true }).map((value) => value + 0);
}

/** Any code points; `maxLength` is in UTF-16 code units. */
function buildText(minLength, maxLength) {
  return fc.string({ unit: 'binary', minLength, maxLength: maxLength / 2 });
}

function buildRecord(requiredFields, optionalFields) {
  return fc.record(
    { ...requiredFields, ...optionalFields },
    { requiredKeys: Object.keys(requiredFields), noNullPrototype: true },
  );
}

const timestamp = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

const windFields = { fromDeg: buildNumber(0, 360), speedMs: buildNumber(0, 120) };

const household = buildRecord(
  {
    id: fc.uuid(),
    name: buildText(0, 40),
    number: fc.integer({ min: 1, max: 12 }),
    color: fc.constantFrom(...itemColors),
  },
  {},
);

const groupGearRow = buildRecord(
  { id: fc.uuid(), name: buildText(1, 40), quantity: fc.integer({ min: 1, max: 99 }) },
  { householdId: fc.uuid() },
);

const plan = buildRecord(
  {
    id: fc.uuid(),
    name: buildText(1, 60),
    siteName: buildText(0, 60),
    lat: fc.option(buildNumber(-90, 90)),
    lon: fc.option(buildNumber(-180, 180)),
    tripDate: timestamp.map((text) => text.slice(0, 10)),
    northBearing: fc.integer({ min: 0, max: 359 }),
    outline: fc.oneof(
      fc.constant([]),
      fc.tuple(buildNumber(1, 1000), buildNumber(1, 1000)).map((size) => buildRectangle(...size)),
    ),
    createdAt: timestamp,
    updatedAt: timestamp,
    status: fc.constantFrom(...planStatuses),
  },
  {
    wind: fc.oneof(
      buildRecord({ source: fc.constantFrom('manual', 'day'), ...windFields }, {}),
      buildRecord({ source: fc.constant('hour'), time: timestamp, ...windFields }, {}),
    ),
    sunOffsetMinutes: buildNumber(-720, 720),
    nightCount: fc.integer({ min: 0, max: 14 }),
    horizonDeg: fc.array(buildNumber(0, 60), { minLength: 16, maxLength: 16 }),
    placeName: buildText(1, 60),
    isLocationApproximate: fc.boolean(),
    households: fc.array(household, { maxLength: 12 }),
    groupGear: fc.array(groupGearRow, { maxLength: 4 }),
  },
);

const item = buildRecord(
  {
    id: fc.uuid(),
    kind: fc.constantFrom(...itemKinds),
    label: buildText(0, 200),
    shape: fc.constantFrom(...itemShapes),
    x: buildNumber(-1000, 1000),
    y: buildNumber(-1000, 1000),
    width: buildNumber(0.2, 30),
    length: buildNumber(0.2, 30),
    rotation: buildNumber(0, 359),
    heightM: buildNumber(0, 15),
    castsShadow: fc.boolean(),
    z: fc.integer(),
  },
  {
    gearId: fc.uuid(),
    variant: buildText(0, 40),
    color: fc.constantFrom(...itemColors),
    guyLineMarginM: buildNumber(0.1, 5),
    locked: fc.boolean(),
    crownBaseM: buildNumber(0, 15),
    householdId: fc.uuid(),
  },
);

/** Any valid plan with its items. */
export const planWithItemsArbitrary = fc
  .tuple(plan, fc.uniqueArray(item, { selector: ({ id }) => id, maxLength: 8 }))
  .map(([plan, items]) => ({ plan, items: items.map((item) => ({ ...item, planId: plan.id })) }));

/** The UTF-8 bytes of `text` with one short range replaced by random bytes or by a JSON token. */
export function buildMutationArbitrary(text) {
  const bytes = Buffer.from(text);
  const tokens = ['', 'null', '-', '9', '1e999', '"', '[]', '{}', ',', '\n', '"__proto__":{},'];
  return fc
    .tuple(
      fc.noBias(fc.nat(bytes.length)),
      fc.oneof(fc.nat(4), fc.nat(bytes.length)),
      fc.oneof(
        fc.uint8Array({ maxLength: 4 }),
        fc.constantFrom(...tokens).map((token) => Buffer.from(token)),
      ),
    )
    .map(([start, removedCount, inserted]) =>
      Uint8Array.from([
        ...bytes.subarray(0, start),
        ...inserted,
        ...bytes.subarray(start + removedCount),
      ]),
    );
}
