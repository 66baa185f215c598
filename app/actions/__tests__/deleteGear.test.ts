import { recordTypes } from '~/app/recordTypes';
import { createMemoryStorage } from '~/dev/fakes/memoryStorage';
import { seedStorage } from '~/dev/seed';
import { checklistRecordType } from '~/features/checklist';
import { gearRecordType } from '~/features/gear';
import { planRecordType } from '~/features/plan';
import { openDatabase } from '~/lib/storage/database';
import { buildChecklist, buildGearItem, buildItem, buildPlanRecord } from '~/test/builders';

import { getGearDeletion } from '../deleteGear';

const tent = buildGearItem({ name: 'Blue dome' });
const stove = buildGearItem({ name: 'Stove' });
const otherPlanId = '22222222-2222-4222-8222-222222222222';
const linkedItem = buildItem({ label: tent.name, gearId: tent.id });
const seedData = {
  gear: [tent, stove],
  plans: [
    buildPlanRecord({ items: [linkedItem] }),
    buildPlanRecord({ id: otherPlanId, items: [linkedItem] }),
  ],
  checklists: [
    buildChecklist({
      entries: [{ name: tent.name, gearId: tent.id, packed: true }, { gearId: stove.id }],
    }),
  ],
};
/** Two plans, the checklist and the gear item. */
const writeIndexes = [0, 1, 2, 3];

/** Deletes the tent and returns what a restart would load. */
async function deleteTent(shouldFailWrite = (_writeIndex) => false) {
  const storage = createMemoryStorage();
  await seedStorage(storage, seedData);
  Object.assign(storage, { writeCount: 0, shouldFailWrite });
  const database = await openDatabase(storage, recordTypes);
  await database.commit(getGearDeletion(database, tent).changes);
  database.close();

  const { getCollection } = await openDatabase(storage, recordTypes);
  return {
    writeCount: storage.writeCount,
    gear: getCollection(gearRecordType).getAll(),
    items: getCollection(planRecordType)
      .getAll()
      .flatMap(({ items }) => items),
    entries: getCollection(checklistRecordType).getAll()[0].entries,
  };
}

it('removes the gear item and every link to it', async () => {
  const { gear, items, entries } = await deleteTent();

  expect(gear).toEqual([stove]);
  expect([...items, ...entries].filter((link) => link.gearId === tent.id)).toEqual([]);
});

it('keeps the names and ticks of what was linked', async () => {
  const { items, entries } = await deleteTent();

  expect(items).toMatchObject([{ label: 'Blue dome' }, { label: 'Blue dome' }]);
  expect(entries).toMatchObject([{ name: 'Blue dome', packed: true }, {}]);
});

it('restores the gear item and its links on undo', async () => {
  const storage = createMemoryStorage();
  await seedStorage(storage, seedData);
  const readEnvelopes = () =>
    new Map([...storage.values].map(([key, text]) => [key, JSON.parse(text)]));
  const expected = readEnvelopes();
  const database = await openDatabase(storage, recordTypes);
  const { changes, undoChanges } = getGearDeletion(database, tent);
  await database.commit(changes);

  await database.commit(undoChanges);

  expect(readEnvelopes()).toEqual(expected);
});

it('keeps the links to other gear', async () => {
  expect((await deleteTent()).entries[1].gearId).toBe(stove.id);
});

it('writes each affected record once', async () => {
  expect((await deleteTent()).writeCount).toBe(writeIndexes.length);
});

describe.each([
  ['stops at', (writeIndex, faultIndex) => writeIndex >= faultIndex],
  ['fails only', (writeIndex, faultIndex) => writeIndex === faultIndex],
])('when storage %s', (_faultName, isFaulty) => {
  it.each(writeIndexes)('write %i, no record is lost', async (faultIndex) => {
    const stored = await deleteTent((writeIndex) => isFaulty(writeIndex, faultIndex));

    expect(stored).toMatchObject({
      gear: [tent, stove],
      items: [{ label: 'Blue dome' }, { label: 'Blue dome' }],
      entries: [{ name: 'Blue dome', packed: true }, {}],
    });
  });
});
