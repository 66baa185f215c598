import { buildItem, buildPlanRecord, buildRectangle } from '../builders';
import { createCanvasDriver, openPlan } from './canvas';
import { expect, fillField, openApp, tap, test } from './preview';

test('a starter layout is resized out of the site and repaired from Check layout', async ({
  page,
}) => {
  await openApp(page, { data: { plans: [buildPlanRecord({ outline: [] })] } });
  await openPlan(page);
  const canvas = await createCanvasDriver(page);

  await tap(page, 'Starter layouts');
  await tap(page, 'Solo');
  await expect(page.getByText('No warnings found')).toBeVisible();

  await canvas.tap({ x: 1.2, y: 2 });
  await tap(page, 'Size');
  await fillField(page, 'Length', '4,4');
  await tap(page, 'Save');
  await expect(page.getByTestId('sheet-content').getByText('Outside site')).toBeVisible();

  await canvas.tap({ x: 5.5, y: 5 });
  await tap(page, 'Check layout');
  await tap(page, 'Solo tent, Outside site, Less than 3 m from the fire pit');
  await tap(page, 'Move down');
  await expect(page.getByRole('button', { name: /Outside site/ })).toHaveCount(0);
});

test('selecting an item on the canvas scrolls Check layout to its row', async ({ page }) => {
  const items = Array.from({ length: 30 }, (_, index) =>
    buildItem({
      kind: 'table',
      label: `No. ${index}`,
      x: 2 * (index % 6) + 1,
      y: 2 * Math.floor(index / 6) + 1,
    }),
  );
  await openApp(page, {
    data: { plans: [buildPlanRecord({ outline: buildRectangle(12, 10), items })] },
  });
  await openPlan(page);
  const canvas = await createCanvasDriver(page);
  await tap(page, 'Check layout');
  await tap(page, 'All items (30)');

  await canvas.tap(items[26]);

  await expect(page.getByRole('button', { name: 'No. 26 · Table' })).toBeInViewport();
});
