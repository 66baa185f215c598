import { buildChecklist, buildDiaryEntry, buildItem, buildPlanRecord } from '../builders';
import { createCanvasDriver, openPlan } from './canvas';
import { pickPhotos } from './photos';
import { expect, fillField, openApp, tap, test } from './preview';
import { getRestingCenter, waitForDoubleTapGuard, waitForIdle } from './touch';

const tapIntervalMs = 250;

test.beforeEach(({ page }) => page.clock.install());

/** The page's clock is paused, so that a busy machine cannot lengthen the interval. */
async function doubleTap(locator, point = undefined) {
  const page = locator.page();
  await locator.scrollIntoViewIfNeeded();
  const { x, y } = { ...(await getRestingCenter(locator, 200)), ...point };
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(tapIntervalMs);
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
  await waitForDoubleTapGuard(page);
  await waitForIdle(page);
}

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** The list is longer than the screen, so that a row lies under each dialog button. */
async function openChecklist(page, { packed }) {
  const entries = Array.from({ length: 20 }, (_, index) => ({ name: `Peg ${10 + index}`, packed }));
  await openApp(page, {
    data: { plans: [buildPlanRecord()], checklists: [buildChecklist({ entries })] },
  });
  await page.getByRole('button', { name: /^Checklist for Midsummer/ }).tap();
}

async function openInspector(page) {
  const items = [buildItem({ x: 2 }), buildItem({ kind: 'shade', x: 6 })];
  await openApp(page, { data: { plans: [buildPlanRecord({ items })] } });
  await openPlan(page);
  const canvas = await createCanvasDriver(page);
  await canvas.tap(items[0]);
}

test('a double tap in Still to pack ticks one row', async ({ page }) => {
  await openChecklist(page, { packed: false });
  await tap(page, 'Still to pack', 'radio');

  await doubleTap(page.getByRole('checkbox', { name: /^Peg 10/ }));

  await expect(page.getByRole('checkbox').first()).toHaveAccessibleName(/^Peg 11/);
});

test('a double tap on Clear ticks ticks no row', async ({ page }) => {
  await openChecklist(page, { packed: true });
  await tap(page, 'Reset');

  await doubleTap(getButton(page, 'Clear ticks'));

  await expect(page.getByRole('checkbox', { checked: false }).first()).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
});

test('a double tap on Add ticks no row', async ({ page }) => {
  await openChecklist(page, { packed: false });
  await tap(page, 'More actions');
  await page.getByRole('dialog').getByRole('button', { name: 'Add a one-off item' }).tap();
  await fillField(page, 'Name', 'Marshmallows');

  await doubleTap(getButton(page, 'Add'));

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
});

test('a double tap on a photo’s remove button removes one photo', async ({ page }) => {
  await openApp(page, { data: { diary: [buildDiaryEntry()] } });
  await tap(page, 'Diary', 'tab');
  await page.getByRole('button', { name: /^Lakeside B3,/ }).tap();
  await tap(page, 'Edit');
  await pickPhotos(page, 'Add photos', 3);

  await doubleTap(getButton(page, 'Remove photo 1'));

  await expect(page.getByText('2 / 6')).toBeVisible();
});

test('a double tap on Save presses nothing in the editor', async ({ page }) => {
  await openApp(page, { data: {} });
  await tap(page, 'New plan');
  await fillField(page, 'Name', 'Queenstown');

  await doubleTap(getButton(page, 'Save'));

  await expect(page.getByText(/^Tap the ground at each corner/)).toBeVisible();
});

test('a double tap on a suggestion card makes one edit', async ({ page }) => {
  await openInspector(page);
  const rotateButtonCenter = await getRestingCenter(getButton(page, 'Rotate 15° clockwise'));
  await tap(page, 'Best spot');

  await doubleTap(
    page.getByRole('button', { name: /^Move to spot 1/ }).first(),
    rotateButtonCenter,
  );

  await tap(page, 'Undo');
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a double tap on a preview’s close button keeps the hand-set wind', async ({ page }) => {
  const wind = { source: 'manual', fromDeg: 225, speedMs: 4 };
  await openApp(page, { data: { plans: [buildPlanRecord({ wind })] } });
  await openPlan(page);
  await tap(page, 'Weather');
  await page
    .getByRole('radio', { name: /^Mon 21 / })
    .first()
    .tap();

  await doubleTap(getButton(page, 'Back to my hand-set wind'));

  await expect(page.getByText('Set by hand')).toBeVisible();
});

test('six quick taps on 15° turn the tent by 90°', async ({ page }) => {
  await openInspector(page);
  const { x, y } = await getRestingCenter(getButton(page, 'Rotate 15° clockwise'));

  for (let tapCount = 0; tapCount < 6; tapCount++) await page.touchscreen.tap(x, y);

  await expect(page.getByText(/door faces W\b/)).toBeVisible();
});
