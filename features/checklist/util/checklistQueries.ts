import type { Checklist } from '../model/checklist';

export interface ChecklistProgress {
  packedCount: number;
  totalCount: number;
}

export function findChecklist(
  checklists: Iterable<Checklist>,
  planId: string,
): Checklist | undefined {
  return [...checklists].find((checklist) => checklist.planId === planId);
}

/** Counts entries, whatever their quantities. */
export function getChecklistProgress({ entries }: Checklist): ChecklistProgress {
  return {
    packedCount: entries.filter((entry) => entry.packed).length,
    totalCount: entries.length,
  };
}
