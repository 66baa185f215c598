import { randomUUID } from 'node:crypto';

import { createMemoryStorage } from '~/dev/fakes/memoryStorage';
import { gearRecordType } from '~/features/gear';
import { applyPlanChanges, planRecordType } from '~/features/plan';
import { openDatabase } from '~/lib/storage/database';
import { buildGearItem, buildItem, buildPlanRecord, defaultPlanId } from '~/test/builders';

import { createEditorState } from '../../util/recordSync';
import { createAutosave } from '../autosave';
import { createEditorStore } from '../editorStore';

const now = new Date('2027-06-19T01:12:00.000Z');
const gearItem = buildGearItem();
const tent = buildItem({ gearId: gearItem.id });
const forecastWind = { source: 'day', fromDeg: 45, speedMs: 5 };

async function startEditing(planOverrides = {}) {
  const database = await openDatabase(createMemoryStorage(), [planRecordType, gearRecordType]);
  const plans = database.getCollection(planRecordType);
  const gear = database.getCollection(gearRecordType);
  const record = buildPlanRecord({ items: [tent], ...planOverrides });
  await plans.save(record);
  await gear.save(gearItem);
  const store = createEditorStore(
    createEditorState(record, { width: 390, height: 500 }),
    randomUUID,
  );
  const stop = createAutosave(store, database, () => now).start();

  return {
    plans,
    gear,
    actions: store.actions,
    changePlanElsewhere(changes) {
      const current = plans.get(defaultPlanId);
      return plans.save({ ...current, plan: applyPlanChanges(current.plan, changes) });
    },
    /** Returns the saved record. */
    leave() {
      stop();
      return plans.get(defaultPlanId);
    },
  };
}

it('saves the wind and the sun time', async () => {
  const { actions, leave } = await startEditing();

  actions.updateRecord({ plan: { wind: forecastWind } });
  actions.updateRecord({ plan: { sunOffsetMinutes: 90 } });

  expect(leave().plan).toMatchObject({ wind: forecastWind, sunOffsetMinutes: 90 });
});

it('stamps the record with the time of the save', async () => {
  const { actions, leave } = await startEditing();

  actions.updateItem(tent.id, { x: 5 });

  expect(leave().plan.updatedAt).toBe(now.toISOString());
});

it('keeps both a pending edit and details that another screen saved', async () => {
  const { actions, changePlanElsewhere, leave } = await startEditing();
  actions.updateItem(tent.id, { x: 5 });
  actions.updateRecord({ plan: { sunOffsetMinutes: 90 } });

  await changePlanElsewhere({ name: 'Renamed' });

  expect(leave()).toMatchObject({
    plan: { name: 'Renamed', sunOffsetMinutes: 90 },
    items: [{ x: 5 }],
  });
});

it('does not restore a forecast wind that a new date cleared', async () => {
  const { actions, changePlanElsewhere, leave } = await startEditing({ wind: forecastWind });

  await changePlanElsewhere({ tripDate: '2027-07-01' });
  actions.updateItem(tent.id, { x: 5 });

  expect(leave().plan.wind).toBeUndefined();
});

it('does not overwrite a layout that another screen restored', async () => {
  const { plans, leave } = await startEditing();
  const restoredRecord = buildPlanRecord({ items: [buildItem({ kind: 'car' })] });

  await plans.save(restoredRecord);

  expect(leave()).toBe(restoredRecord);
});

it('does not recreate a plan that was deleted with an edit pending', async () => {
  const { actions, plans, leave } = await startEditing();
  actions.updateItem(tent.id, { x: 5 });

  await plans.remove(defaultPlanId);

  expect(leave()).toBeUndefined();
});

it('saves a pending edit without its link to gear that was deleted meanwhile', async () => {
  const { actions, gear, leave } = await startEditing();
  actions.updateItem(tent.id, { x: 5 });

  await gear.remove(gearItem.id);

  expect(leave().items).toEqual([{ ...tent, x: 5, gearId: undefined }]);
});
