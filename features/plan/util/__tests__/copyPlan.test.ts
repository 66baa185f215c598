import { translators } from '~/lib/i18n/translator';

import { getCopyName } from '../copyPlan';

it('shortens a long name so that the suffix fits in 60 characters', () => {
  expect(getCopyName('x'.repeat(60), translators.en)).toBe(`${'x'.repeat(55)} copy`);
});

it('does not split an emoji when it shortens a name', () => {
  expect(getCopyName('🌲'.repeat(30), translators.en)).toBe(`${'🌲'.repeat(27)} copy`);
});
