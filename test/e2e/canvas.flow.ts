import { buildItem, buildPlanRecord } from '../builders';
import { createCanvasDriver, openPlan } from './canvas';
import { expect, fillField, openApp, tap, test } from './preview';
import { readStoredRecords } from './storage';
import { getCenter } from './touch';

function getCanvasLabel(page, text) {
  return page.getByTestId('canvas-plan').getByText(text, { exact: true });
}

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
  for (const [group, name] of [
    ['Tents', 'Tent'],
    ['Tarps', 'Tarp'],
    ['Site', 'Tree'],
  ]) {
    await tap(page, group, 'radio');
    await tap(page, name);
  }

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

test('fingers pinch, pan, drag and type a length without disturbing each other', async ({
  page,
}) => {
  const tent = buildItem({ x: 3, y: 4 });
  await openApp(page, { data: { plans: [buildPlanRecord({ items: [tent] })] } });
  await openPlan(page);
  const canvas = await createCanvasDriver(page);
  const { touchscreen } = canvas;
  const undoButton = page.getByRole('button', { name: 'Undo' });

  await test.step('a pinch that starts on the tent only zooms', async () => {
    const { scale } = await canvas.getView();
    await touchscreen.pinch(
      await canvas.toPagePixels(tent, { x: 7, y: 4 }),
      await canvas.toPagePixels({ x: 4, y: 4 }, { x: 6, y: 4 }),
    );
    expect((await canvas.getView()).scale).toBeCloseTo(scale / 2, 0);
    await expect(undoButton).toBeDisabled();
    await expect(getCanvasLabel(page, '3 × 3 m')).toBeHidden();
  });

  await test.step('one finger on empty ground pans', async () => {
    const [start, end] = await canvas.toPagePixels({ x: 8, y: 6 }, { x: 8, y: 2 });
    await touchscreen.drag(start, end);
    const [pannedStart] = await canvas.toPagePixels({ x: 8, y: 6 });
    expect(pannedStart.y).toBeCloseTo(end.y, 0);
  });

  await test.step('a cancelled drag leaves no edit', async () => {
    const [start, end] = await canvas.toPagePixels(tent, { x: 10, y: 4 });
    await touchscreen.dispatch('touchStart', [start]);
    await touchscreen.slide([start], [end]);
    await expect(getCanvasLabel(page, 'Outside site')).toBeVisible();
    await touchscreen.dispatch('touchCancel', []);
    await expect(getCanvasLabel(page, 'Outside site')).toBeHidden();
    await expect(undoButton).toBeDisabled();
  });

  await test.step('a finished drag is one undo step', async () => {
    await canvas.drag(tent, { x: 10, y: 4 });
    await expect(getCanvasLabel(page, 'Outside site')).toBeVisible();
    await undoButton.tap();
    await expect(undoButton).toBeDisabled();
  });

  await test.step('a tapped length can be typed', async () => {
    await tap(page, 'Outline', 'radio');
    await canvas.tap({ x: 5, y: 0 });
    await fillField(page, 'Length', '12');
    await tap(page, 'Save');
    await expect(page.getByText('96 m²')).toBeVisible();
  });

  await test.step("dragging a sheet's handle down closes it", async () => {
    await tap(page, 'Sun');
    await canvas.getView();
    const handle = await getCenter(
      page.getByRole('button', { name: /^(Enlarge|Shrink) the panel/ }),
    );
    await touchscreen.drag(handle, { x: handle.x, y: handle.y + 120 });
    await expect(page.getByRole('radio', { name: 'Outline' })).toBeVisible();
  });
});
