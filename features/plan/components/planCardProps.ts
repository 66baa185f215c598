import type { ReactNode } from 'react';

import type { Translate } from '~/lib/i18n/translator';

import type { Plan } from '../model/plan';

export interface PlanCardProps {
  plan: Plan;
  /** YYYY-MM-DD. */
  today: string;
  /** Fills its parent. */
  thumbnail: ReactNode;
  /** Null when the plan has no checklist. */
  checklistProgress: { packedCount: number; totalCount: number } | null;
  /** A row at the bottom of the card. */
  footer: ReactNode;
  onOpen: () => void;
  onOpenMenu: () => void;
  onOpenChecklist: () => void;
}

export function getChecklistLabel(
  { plan: { name }, checklistProgress }: PlanCardProps,
  t: Translate,
): string {
  return checklistProgress
    ? t('plans.card.checklistProgress', { name, ...checklistProgress })
    : t('plans.card.checklist', { name });
}
