import { buildItem, buildPlanRecord } from '../builders';
import { createCanvasDriver, openPlan } from './canvas';
import { expect, fillField, openApp, tap, test } from './preview';
import { getCenter } from './touch';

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
  await tap(page, 'Solo tent, Outside site, Less than 3 m from Fire pit');
  await tap(page, 'Move down');
  await expect(page.getByRole('button', { name: /Outside site/ })).toHaveCount(0);
});

test('six taps on one spot turn a tent beside the edge by 90°', async ({ page }) => {
  const tent = buildItem({ x: 1.5, y: 4 });
  await openApp(page, { data: { plans: [buildPlanRecord({ items: [tent] })] } });
  await openPlan(page);
  const canvas = await createCanvasDriver(page);
  await canvas.tap(tent);
  const button = page.getByRole('button', { name: 'Rotate 15° clockwise' });
  await button.tap({ trial: true });
  const buttonCenter = await getCenter(button);

  for (let tapIndex = 0; tapIndex < 6; tapIndex++) await canvas.touchscreen.tap(buttonCenter);

  await expect(page.getByText('door faces W')).toBeVisible();
});
