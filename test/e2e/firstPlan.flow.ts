import { createCanvasDriver, openPlan } from './canvas';
import { expect, fillField, openApp, tap, test } from './preview';
import { readStoredRecords } from './storage';
import { getCenter } from './touch';

async function readStoredPlan(page) {
  const [record] = await readStoredRecords(page, 'plan');
  return record;
}

test('a new user draws a site, places gear, sees the sun and finds it all after a restart', async ({
  page,
}) => {
  await openApp(page, { data: {} });
  await tap(page, 'New plan');
  await fillField(page, 'Name', 'Midsummer');
  await fillField(page, 'Where?', '24, 121');
  await page.getByRole('button', { name: /^Save/ }).tap();

  const canvas = await createCanvasDriver(page);
  const outline = [
    { x: -1, y: 0 },
    { x: 6, y: -1 },
    { x: 11, y: 1.5 },
    { x: 10, y: 9 },
    { x: 5, y: 8 },
    { x: -0.5, y: 9 },
  ];
  for (const vertex of [...outline, outline[0]]) await canvas.tap(vertex);
  await tap(page, 'Done');
  for (const name of ['Tent', 'Tarp', 'Tree']) await tap(page, name);

  await tap(page, 'Sun');
  const slider = page.getByRole('slider', { name: 'Time of day' });
  await canvas.getView();
  const initialTime = await slider.getAttribute('aria-valuetext');
  const center = await getCenter(slider);
  await canvas.touchscreen.drag(center, { x: center.x - 100, y: center.y });
  await expect(slider).not.toHaveAttribute('aria-valuetext', initialTime);
  const chosenTime = await slider.getAttribute('aria-valuetext');
  await expect(page.getByText(/^in (sun|shade) /).first()).toBeVisible();

  await expect
    .poll(async () => (await readStoredPlan(page)).plan.sunOffsetMinutes)
    .toBeLessThan(-120);
  await page.reload();
  await openPlan(page);

  await expect(page.getByText('3 items')).toBeVisible();
  await tap(page, 'Sun');
  await expect(slider).toHaveAttribute('aria-valuetext', chosenTime);
  expect((await readStoredPlan(page)).plan.outline).toEqual(outline);
});
