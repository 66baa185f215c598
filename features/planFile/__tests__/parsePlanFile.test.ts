import fc from 'fast-check';

import { createMemoryFiles } from '~/dev/fakes/memoryFiles';
import { planWithItemsSchema } from '~/features/plan/model/plan';
import { buildHouseholds, buildItem, buildPlan } from '~/test/builders';
import { buildMutationArbitrary, planWithItemsArbitrary } from '~/test/planArbitraries';
import { readFixture } from '~/test/readFixture';

import { readPlanFile } from '../hooks/usePlanFile';
import { maxPlanFileBytes } from '../model/planFile';
import { parsePlanFile } from '../util/parsePlanFile';
import { serializePlanFile } from '../util/serializePlanFile';

const fixtureText = readFixture('plan-v1.campplan');

function parseText(text) {
  return parsePlanFile(new TextEncoder().encode(text));
}

function parseFile({ plan, items = [], ...envelope }) {
  const file = { format: 'campplan', version: 1, plan: buildPlan(plan), items, ...envelope };
  return parseText(JSON.stringify(file));
}

describe('accepted files', () => {
  it.each(['plan-v1.campplan', 'plan-v1-minimal.campplan', 'plan-v1-group.campplan'])(
    'loads every field of %s',
    (name) => {
      const { plan, items } = JSON.parse(readFixture(name));

      expect(parseText(readFixture(name))).toEqual({ ok: true, plan, items });
    },
  );

  it.each([
    ['a byte-order mark', `\uFEFF${fixtureText}`],
    ['CRLF line endings', fixtureText.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(JSON.parse(fixtureText), null, '\t')],
    ['unknown fields', fixtureText.replaceAll('{', '{"addedLater":[1],')],
    ['null optional fields', fixtureText.replace('"kind": "car"', '"gearId":null,"kind":"car"')],
  ])('ignores %s', (_description, text) => {
    expect(parseText(text)).toEqual(parseText(fixtureText));
  });

  it('reads absent coordinates and site name as not given', () => {
    const result = parseFile({ plan: { lat: undefined, lon: undefined, siteName: null } });

    expect(result.plan).toMatchObject({ lat: null, lon: null, siteName: '' });
  });

  it.each(['2027-06-01 10:30:00+08:00', '2027-06-01T10:30:00+0800'])(
    'reads the timestamp %s',
    (createdAt) => {
      expect(parseFile({ plan: { createdAt } }).plan.createdAt).toBe('2027-06-01T10:30:00+08:00');
    },
  );

  it('reads an unknown item colour as no colour', () => {
    const item = buildItem();

    expect(parseFile({ items: [{ ...item, color: 'teal' }] }).items).toEqual([item]);
  });

  it('reads an unknown household colour as the first colour', () => {
    const [household] = buildHouseholds(['Lin']);

    const { plan } = parseFile({ plan: { households: [{ ...household, color: 'teal' }] } });

    expect(plan.households).toEqual([household]);
  });

  it('accepts 500 items', () => {
    expect(parseFile({ items: Array.from({ length: 500 }, () => buildItem()) }).ok).toBe(true);
  });
});

describe('refused files', () => {
  const item = buildItem();
  const crossingOutline = [
    { x: 0, y: 0 },
    { x: 4, y: 4 },
    { x: 4, y: 0 },
    { x: 0, y: 4 },
  ];

  it.each([
    ['notPlanFile', undefined, { format: 'otherapp' }],
    ['notPlanFile', undefined, { version: 0 }],
    ['notPlanFile', undefined, { version: '1' }],
    ['newerVersion', undefined, { version: 2 }],
    ['outOfRange', 'plan.lat', { plan: { lat: 90.1 } }],
    ['outOfRange', 'items[1].width', { items: [item, buildItem({ width: 31 })] }],
    ['outOfRange', 'items[0].x', { items: [buildItem({ x: -1001 })] }],
    ['invalidDate', 'plan.tripDate', { plan: { tripDate: '2027-02-30' } }],
    ['invalidDate', 'plan.createdAt', { plan: { createdAt: 'yesterday' } }],
    ['invalidOutline', 'plan.outline', { plan: { outline: crossingOutline } }],
    ['duplicateId', 'items[1].id', { items: [item, item] }],
    ['missingField', 'plan.name', { plan: { name: null } }],
    ['newerVersion', undefined, { items: [{ ...item, kind: 'boat' }] }],
    ['invalidValue', 'items[0].kind', { items: [{ ...item, kind: 7 }] }],
    ['invalidValue', 'plan.lon', { plan: { lon: '121' } }],
    ['tooManyItems', undefined, { items: Array.from({ length: 501 }, () => buildItem()) }],
  ])('reports %s at %s (case %#)', (reason, path, overrides) => {
    expect(parseFile(overrides)).toEqual({ ok: false, reason, path });
  });

  it.each(['', 'null', '[]', '<html>', '['.repeat(100_000)])(
    'reports other content as not a plan file (case %#)',
    (text) => {
      expect(parseText(text)).toEqual({ ok: false, reason: 'notPlanFile' });
    },
  );

  it('reports a truncated file as damaged', () => {
    expect(parseText(fixtureText.slice(0, 400))).toEqual({ ok: false, reason: 'damaged' });
  });

  it('refuses a file in another encoding, whose names would be garbled', () => {
    const bytes = Buffer.from(fixtureText.replace(/[^\0-\x7f]/g, 'é'), 'latin1');

    expect(parsePlanFile(Uint8Array.from(bytes))).toEqual({ ok: false, reason: 'damaged' });
  });

  it.each([
    ['a plan', 'tooLarge', fixtureText],
    ['a picture', 'notPlanFile', '\u0089PNG'],
  ])('refuses %s above 2 MB as %s from its first bytes', async (_description, reason, start) => {
    const files = createMemoryFiles();

    const result = await readPlanFile(files, files.add(start.padEnd(maxPlanFileBytes + 1)));

    expect(result).toEqual({ ok: false, reason });
    expect(files.readByteCount).toBeLessThan(1024);
  });

  it('reports a missing file as unreadable', async () => {
    const result = await readPlanFile(createMemoryFiles(), 'file:///missing');

    expect(result).toEqual({ ok: false, reason: 'unreadable' });
  });
});

describe('properties', () => {
  it('returns any valid plan unchanged after export', () => {
    fc.assert(
      fc.property(planWithItemsArbitrary, (content) => {
        expect(parseText(serializePlanFile(content))).toEqual({ ok: true, ...content });
      }),
    );
  });

  it('either refuses a mutated file or returns a valid plan', () => {
    fc.assert(
      fc.property(buildMutationArbitrary(fixtureText), (bytes) => {
        const result = parsePlanFile(bytes);
        return !result.ok || planWithItemsSchema.safeParse(result).success;
      }),
      { numRuns: 1000 },
    );
  });
});
