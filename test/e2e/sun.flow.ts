import { buildItem, buildPlanRecord } from '../builders';
import { createCanvasDriver, openPlan } from './canvas';
import { expect, openApp, tap, test } from './preview';
import { getCenter, getRestingCenter } from './touch';

test('slides through the day, moves a tent into the shade and reads the shade map', async ({
  page,
}) => {
  const tent = buildItem({ kind: 'tent', x: 3, y: 4 });
  const tree = buildItem({ kind: 'shade', x: 8, y: 4 });
  await openApp(page, { data: { plans: [buildPlanRecord({ items: [tent, tree] })] } });
  await openPlan(page);
  const canvas = await createCanvasDriver(page);
  await tap(page, 'Sun');
  await expect(page.getByRole('button', { name: 'Tent back in sun from 09:35' })).toBeVisible();

  await canvas.getView();
  const center = await getCenter(page.getByRole('slider', { name: 'Time of day' }));
  await canvas.touchscreen.drag(center, { x: center.x - 120, y: center.y });
  await expect(page.getByRole('button', { name: 'Tent in shade from 06:35' })).toBeVisible();

  await tap(page, 'Play the day');
  await expect(page.getByRole('img', { name: /shadows pointing E$/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Play the day' })).toBeVisible();

  await canvas.drag(tent, tree);
  await expect(page.getByRole('button', { name: /^Tent in shade/ })).toBeVisible();

  await tap(page, 'Shade map');
  await page.getByTestId('shade-map').waitFor();
  await canvas.tap({ x: 2, y: 4 });
  await expect(page.getByText('This spot: 6 h 50 min of sun')).toBeVisible();
});

test('draws a ridge in the east, which delays the tent’s morning sun', async ({ page }) => {
  await openApp(page, { data: { plans: [buildPlanRecord({ items: [buildItem()] })] } });
  await openPlan(page);
  const { touchscreen } = await createCanvasDriver(page);
  await tap(page, 'Sun');
  await getRestingCenter(page.getByRole('button', { name: 'Tent in sun from 05:15' }));
  await tap(page, 'Skyline');

  const { x, y } = await getRestingCenter(page.getByTestId('skyline-panorama'));
  await touchscreen.drag({ x: x - 150, y }, { x: x - 40, y });
  await expect(page.getByText('The sun clears the ridge at 07:50.')).toBeVisible();

  await tap(page, 'Done');
  await expect(page.getByRole('button', { name: 'Tent in sun from 07:50' })).toBeVisible();
});
