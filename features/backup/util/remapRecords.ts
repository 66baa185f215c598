import type { Checklist } from '~/features/checklist/model/checklist';
import type { DiaryEntry } from '~/features/diary/model/diaryEntry';
import type { PlanRecord, PlanWithItems } from '~/features/plan/model/plan';

/** From an id in the backup to the id of its copy on this device. */
export type IdMap = ReadonlyMap<string, string>;

function remapGearIds<Element extends { gearId?: string }>(elements: Element[], gearIds: IdMap) {
  return elements.map((element) => {
    const gearId = element.gearId && gearIds.get(element.gearId);
    return gearId ? { ...element, gearId } : element;
  });
}

export function remapPlanGear<Value extends PlanWithItems>(value: Value, gearIds: IdMap): Value {
  return { ...value, items: remapGearIds(value.items, gearIds) };
}

export function remapChecklistGear(checklist: Checklist, gearIds: IdMap): Checklist {
  return { ...checklist, entries: remapGearIds(checklist.entries, gearIds) };
}

export function copyPlanRecord(record: PlanRecord, id: string, name: string): PlanRecord {
  return {
    ...record,
    plan: { ...record.plan, id, name },
    items: record.items.map((item) => ({ ...item, planId: id })),
  };
}

export function copyChecklist(checklist: Checklist, id: string, planId: string): Checklist {
  const entries = checklist.entries.map((entry) => ({ ...entry, checklistId: id }));
  return { ...checklist, id, planId, entries };
}

/** The copy has its own photo files, so deleting either entry leaves the other's photos. */
export function copyDiaryEntry(entry: DiaryEntry, id: string): DiaryEntry {
  return { ...entry, id, photoUris: entry.photoUris.map((_name, index) => `${id}-${index}.jpg`) };
}
