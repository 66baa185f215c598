import { recordTypes } from '~/app/recordTypes';
import { createMemoryStorage } from '~/dev/fakes/memoryStorage';
import { seedStorage } from '~/dev/seed';
import { openDatabase } from '~/lib/storage/database';
import { buildChecklist, buildDiaryEntry, buildPlanRecord, defaultPlanId } from '~/test/builders';

import { getPlanDeletion } from '../deletePlan';

const otherPlanId = '22222222-2222-4222-8222-222222222222';
const writeIndexes = [0, 1, 2];

function buildPlanData(planId) {
  return {
    plans: [buildPlanRecord({ id: planId })],
    checklists: [buildChecklist({ id: planId, planId })],
    weather: [{ planId, lat: 24, lon: 121, fetchedAt: '2027-06-19T00:00:00.000Z', hours: [] }],
  };
}

/** Deletes the default plan. `shouldFailWrite` counts from the deletion's first write. */
async function runDeletion(shouldFailWrite = (_writeIndex) => false) {
  const storage = createMemoryStorage();
  await seedStorage(storage, { ...buildPlanData(otherPlanId), diary: [buildDiaryEntry()] });
  const otherValues = Object.fromEntries(storage.values);
  await seedStorage(storage, buildPlanData(defaultPlanId));
  const allValues = Object.fromEntries(storage.values);
  Object.assign(storage, { writeCount: 0, shouldFailWrite });

  const database = await openDatabase(storage, recordTypes);
  await database.commit(getPlanDeletion(database, defaultPlanId));
  database.close();
  return { storage, otherValues, allValues };
}

it('removes the plan, its checklist and its weather cache, and nothing else', async () => {
  const { storage, otherValues } = await runDeletion();

  expect(Object.fromEntries(storage.values)).toEqual(otherValues);
  expect(storage.writeCount).toBe(writeIndexes.length);
});

describe.each([
  ['stops at', (faultIndex) => (writeIndex) => writeIndex >= faultIndex],
  ['fails only at', (faultIndex) => (writeIndex) => writeIndex === faultIndex],
])('when storage %s', (_, createFault) => {
  it.each(writeIndexes)('write %d, loses no record of a plan that remains', async (faultIndex) => {
    const { storage, otherValues, allValues } = await runDeletion(createFault(faultIndex));

    const isPlanStored = storage.values.has(`sunpitch/plan/${defaultPlanId}`);
    expect(Object.fromEntries(storage.values)).toMatchObject(
      isPlanStored ? allValues : otherValues,
    );
    expect((await openDatabase(storage, recordTypes)).unreadableRecords).toEqual([]);
  });
});
