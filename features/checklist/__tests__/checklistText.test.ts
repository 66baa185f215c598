import { parseGearList } from '~/features/gear/util/parseGearList';
import { createFormatter } from '~/lib/formatter';
import { buildChecklist, buildPlanRecord } from '~/test/builders';

import { formatChecklistText } from '../util/checklistText';

const entries = [
  { name: 'Pegs', category: 'shelter', quantity: 8, packed: true },
  { name: 'Tongs', category: 'kitchen', quantity: 1, packed: false },
];

function formatText(language) {
  const { plan } = buildPlanRecord({ name: 'Lake\nside', tripDate: '2027-06-21' });
  return formatChecklistText(buildChecklist({ entries }), plan, createFormatter({ language }));
}

it('lists the entries by category, with their ticks', () => {
  expect(formatText('en')).toBe(
    'Checklist · Lake side · Mon 21 Jun 2027\n\nShelter:\n☑ Pegs ×8\n\nKitchen:\n☐ Tongs',
  );
});

it.each(['en', 'zh-TW'])('can be imported as a gear list, in %s', (language) => {
  expect(parseGearList(formatText(language)).rows).toEqual(
    entries.map(({ name, category, quantity }) => ({ name, category, quantity })),
  );
});
