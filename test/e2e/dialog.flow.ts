import { buildPlanRecord } from '../builders';
import { expect, fillField, openApp, tap, test } from './preview';

test('scrolls a field’s error into view in a dialog above a small phone’s keyboard', async ({
  page,
}) => {
  await openApp(page, { data: { plans: [buildPlanRecord()] } });
  await tap(page, 'Checklist for Midsummer');
  await tap(page, 'Add a one-off item');
  await page.setViewportSize({ width: 320, height: 278 });
  await fillField(page, 'Name', 'Marshmallows');
  await fillField(page, 'Quantity', '0');

  await tap(page, 'Add');

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 0.9 });
});
