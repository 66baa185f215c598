import { buildItem, buildPlanRecord } from '../builders';
import { createCanvasDriver, openPlan } from './canvas';
import { expect, fillField, openApp, tap, test } from './preview';
import { getCenter } from './touch';

const tent = buildItem({ x: 3, y: 4 });

async function openCanvas(page) {
  await openApp(page, { data: { plans: [buildPlanRecord({ items: [tent] })] } });
  await openPlan(page);
  return createCanvasDriver(page);
}

function getOutsideLabel(page) {
  return page.getByTestId('canvas-plan').getByText('Outside site', { exact: true });
}

function getUndoButton(page) {
  return page.getByRole('button', { name: 'Undo' });
}

async function holdTentAt(canvas, point) {
  const [start, end] = await canvas.toPagePixels(tent, point);
  await canvas.touchscreen.dispatch('touchStart', [start]);
  await canvas.touchscreen.slide([start], [end]);
  return end;
}

test('a pinch that starts on an item only zooms', async ({ page }) => {
  const canvas = await openCanvas(page);
  const { scale } = await canvas.getView();

  await canvas.touchscreen.pinch(
    await canvas.toPagePixels(tent, { x: 7, y: 4 }),
    await canvas.toPagePixels({ x: 4, y: 4 }, { x: 6, y: 4 }),
  );

  expect((await canvas.getView()).scale).toBeCloseTo(scale / 2, 0);
  await expect(getUndoButton(page)).toBeDisabled();
  await expect(page.getByTestId('selection-frame')).toBeHidden();
});

test('one finger on empty ground pans', async ({ page }) => {
  const canvas = await openCanvas(page);
  const [start, end] = await canvas.toPagePixels({ x: 8, y: 6 }, { x: 8, y: 2 });

  await canvas.touchscreen.drag(start, end);

  const [pannedStart] = await canvas.toPagePixels({ x: 8, y: 6 });
  expect(pannedStart.y).toBeCloseTo(end.y, 0);
});

test('a dragged item is drawn under the finger', async ({ page }) => {
  const touch = await holdTentAt(await openCanvas(page), { x: 6, y: 5 });

  await expect
    .poll(() => getCenter(page.getByTestId('selection-frame')))
    .toEqual({ x: expect.closeTo(touch.x, 0), y: expect.closeTo(touch.y, 0) });
});

test('a cancelled drag leaves no edit', async ({ page }) => {
  const canvas = await openCanvas(page);
  await holdTentAt(canvas, { x: 10, y: 4 });
  await expect(getOutsideLabel(page)).toBeVisible();

  await canvas.touchscreen.dispatch('touchCancel', []);

  await expect(getOutsideLabel(page)).toBeHidden();
  await expect(getUndoButton(page)).toBeDisabled();
});

test('a finished drag is one undo step', async ({ page }) => {
  const canvas = await openCanvas(page);
  await canvas.drag(tent, { x: 10, y: 4 });
  await expect(getOutsideLabel(page)).toBeVisible();

  await getUndoButton(page).tap();

  await expect(getUndoButton(page)).toBeDisabled();
});

test('selecting an item keeps the plan still', async ({ page }) => {
  const canvas = await openCanvas(page);
  const view = await canvas.getView();

  await canvas.tap(tent);

  await expect(page.getByRole('button', { name: 'Size' })).toBeVisible();
  expect(await canvas.getView()).toEqual(view);
});

test('a tapped length can be typed', async ({ page }) => {
  const canvas = await openCanvas(page);
  await tap(page, 'Outline', 'radio');

  await canvas.tap({ x: 5, y: 0 });
  await fillField(page, 'Length', '12');
  await tap(page, 'Save');

  await expect(page.getByText('96 m²')).toBeVisible();
});

test("dragging a tool's sheet down closes it", async ({ page }) => {
  const canvas = await openCanvas(page);
  await tap(page, 'Sun');
  await canvas.getView();
  const handle = await getCenter(page.getByRole('button', { name: /^(Enlarge|Shrink) the panel/ }));

  await canvas.touchscreen.drag(handle, { x: handle.x, y: handle.y + 120 });

  await expect(page.getByRole('radio', { name: 'Select' })).toBeVisible();
});
