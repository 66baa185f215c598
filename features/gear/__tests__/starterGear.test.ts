import { randomUUID } from 'node:crypto';

import { languages } from '~/lib/i18n/language';
import { translators } from '~/lib/i18n/translator';

import { gearCategories, gearItemSchema } from '../model/gearItem';
import { createStarterGearItem, starterItems } from '../util/starterGear';

it.each(languages)('makes a valid gear item of every starter item in %s', (language) => {
  const gearItems = gearCategories.flatMap((category) =>
    starterItems[category].map((item) =>
      createStarterGearItem(item, { id: randomUUID(), category }, translators[language]),
    ),
  );

  expect(gearItems.filter((item) => !gearItemSchema.safeParse(item).success)).toEqual([]);
});
