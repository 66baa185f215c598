import { buildItem, buildPlanRecord } from '../builders';
import { createCanvasDriver, openPlan } from './canvas';
import { expect, openApp, tap, test } from './preview';
import { tapHour } from './weatherSheet';

test('turns the camp to a forecast hour and keeps the wind after a reload', async ({ page }) => {
  const items = [buildItem({ rotation: 225 }), buildItem({ kind: 'tarp', x: 7 })];
  await openApp(page, { data: { plans: [buildPlanRecord({ items })] } });
  await openPlan(page);

  await tap(page, 'Weather');
  await expect(page.getByText(/^Tent: door faces into the wind/)).toBeVisible();
  await tapHour(page, '08:00');
  await tap(page, 'Turn tarp and tents');
  await tap(page, 'Turn them');
  await tap(page, 'Back');
  await page.reload();
  await openPlan(page);
  await tap(page, 'Weather');

  await expect(page.getByText('Tarp and tents are set for this wind')).toBeInViewport();
  await expect(page.getByRole('radio', { name: /^08:00,/, checked: true })).toBeInViewport();
});

test('sets a wind on the dial while offline', async ({ page }) => {
  const plans = [buildPlanRecord({ northBearing: 90 })];
  await openApp(page, { data: { plans }, query: { offline: '1' } });
  await openPlan(page);
  await tap(page, 'Weather');
  await tap(page, 'Set wind by hand');

  await page.getByLabel('Wind direction').tap({ position: { x: 72, y: 134 } });

  await expect(page.getByLabel('Wind arrow pointing W. From E, 3 m/s')).toBeVisible();
});

test('moves a tent to the best spot by its preview, after which none is better', async ({
  page,
}) => {
  const items = [buildItem({ x: 2 }), buildItem({ kind: 'shade', x: 6 })];
  await openApp(page, { data: { plans: [buildPlanRecord({ items })] } });
  await openPlan(page);
  const canvas = await createCanvasDriver(page);
  await canvas.tap(items[0]);
  await tap(page, 'Best spot');
  await page.getByTestId('placement-previews').waitFor();

  await canvas.tap({ x: 8, y: 4 });
  await tap(page, 'Best spot');

  await expect(page.getByText('No spot is shadier than this one')).toBeVisible();
});
