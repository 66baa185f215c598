import { checkLayout } from '~/features/layoutCheck/util/checkLayout';
import { languages } from '~/lib/i18n/language';

import { createSampleData } from '..';
import { createMemoryStorage } from '../../fakes/memoryStorage';
import { seedStorage } from '../../seed';

const now = new Date('2027-06-19T09:12:00+08:00');

it.each(languages)('creates records that storage accepts in %s', async (language) => {
  const seeding = seedStorage(createMemoryStorage(), createSampleData(now, language));

  await expect(seeding).resolves.toBeUndefined();
});

it.each(createSampleData(now, 'en').plans)(
  'lays out $plan.name without warnings',
  ({ plan, items }) => {
    expect(checkLayout(plan, items).map(({ type }) => type)).toEqual([]);
  },
);
