import { maxItemCount } from '~/features/plan/model/placedItem';
import type { Translate } from '~/lib/i18n/translator';

import { maxPlanFileSizeMb, type PlanFileRefusal } from '../model/planFile';

export function describePlanFileRefusal({ reason, path = '' }: PlanFileRefusal, t: Translate) {
  const isOtherFormat = reason === 'notPlanFile' || reason === 'newerVersion';
  return {
    title: t(isOtherFormat ? 'planFile.refusal.otherFormatTitle' : 'planFile.refusal.title'),
    message: t(`planFile.refusal.${reason}`, { path, maxItemCount, maxSizeMb: maxPlanFileSizeMb }),
  };
}
