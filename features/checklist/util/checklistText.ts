import { gearCategories } from '~/features/gear/model/gearItem';
import { sortByCategoryAndName } from '~/features/gear/util/sortGear';
import type { Plan } from '~/features/plan/model/plan';
import type { Formatter } from '~/lib/formatter';
import { toSingleLine } from '~/lib/text';

import type { Checklist, ChecklistEntry } from '../model/checklist';

function formatEntry({ name, quantity, packed }: ChecklistEntry): string {
  return `${packed ? '☑' : '☐'} ${toSingleLine(name)}${quantity > 1 ? ` ×${quantity}` : ''}`;
}

/** A message for a chat, which `parseGearList` can also read. */
export function formatChecklistText(
  { entries }: Checklist,
  plan: Plan,
  { t, language, formatStay }: Formatter,
): string {
  const sortedEntries = sortByCategoryAndName(entries, language);
  const sections = gearCategories.flatMap((category) => {
    const lines = sortedEntries.filter((entry) => entry.category === category).map(formatEntry);
    const heading = t('checklist.text.heading', { category: t(`gear.categories.${category}`) });
    return lines.length > 0 ? [[heading, ...lines].join('\n')] : [];
  });
  const title = [t('checklist.title'), toSingleLine(plan.name), formatStay(plan)].join(' · ');
  return [title, ...sections].join('\n\n');
}
