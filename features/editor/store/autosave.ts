import { gearRecordType } from '~/features/gear';
import { planRecordType, type PlanRecord } from '~/features/plan';
import type { Database } from '~/lib/storage/database';

import { hasUnsavedEdits, toRecord } from '../util/recordSync';
import type { EditorStore } from './editorStore';

const autosaveDelayMs = 1000;

export interface Autosave {
  /** Saves pending edits at once. */
  flush(): void;
  /** Subscribes to the store and the database until the returned function is called, which flushes. */
  start(): () => void;
}

/** Synchronizes the editor's store and the plan's record, in both directions. */
export function createAutosave(
  store: EditorStore,
  database: Database,
  getNow: () => Date,
): Autosave {
  const planId = store.getState().details.id;
  const plans = database.getCollection(planRecordType);
  const gear = database.getCollection(gearRecordType);
  /** The record as this editor last read or wrote it. */
  let knownRecord: PlanRecord | undefined = plans.get(planId);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flush() {
    clearTimeout(timer);
    const record = plans.get(planId);
    // A plan that was deleted meanwhile stays deleted.
    if (!record || !hasUnsavedEdits(store.getState(), record)) return;
    knownRecord = toRecord(store.getState(), getNow());
    void plans.save(knownRecord);
  }

  function syncRecord() {
    const record = plans.get(planId);
    const previousRecord = knownRecord;
    if (!record || !previousRecord || record === previousRecord) return;
    knownRecord = record;
    store.actions.syncRecord(record, previousRecord);
  }

  function start() {
    syncRecord();
    const unsubscribes = [
      store.subscribe((state, previousState) => {
        const isEdit =
          state.document !== previousState.document ||
          state.details !== previousState.details ||
          state.extras !== previousState.extras;
        if (!isEdit) return;
        clearTimeout(timer);
        timer = setTimeout(flush, autosaveDelayMs);
      }),
      plans.store.subscribe(syncRecord),
      gear.store.subscribe(({ records }) =>
        store.actions.unlinkDeletedGear(new Set(records.keys())),
      ),
    ];
    return () => {
      unsubscribes.forEach((unsubscribe) => unsubscribe());
      flush();
    };
  }

  return { flush, start };
}
