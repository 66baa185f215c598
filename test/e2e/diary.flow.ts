import { buildDiaryEntry, buildPlanRecord } from '../builders';
import { pickPhotos } from './photos';
import { expect, fillField, openApp, tap, test } from './preview';
import { createTouchscreen, getCenter, waitForIdle } from './touch';

test('a trip goes from a new plan into the diary and is reused on a return visit', async ({
  page,
}) => {
  await openApp(page, { data: {} });
  const touchscreen = await createTouchscreen(page);

  await tap(page, 'New plan');
  await fillField(page, 'Name', 'Queenstown');
  await fillField(page, 'Where?', `45°01'48"S 168°39'36"E`);
  await tap(page, 'Coordinates and north');
  await expect(page.getByRole('textbox', { name: 'Latitude' })).toHaveValue('-45.03');
  const dial = page.getByLabel('North dial');
  await dial.scrollIntoViewIfNeeded();
  const { x, y } = await getCenter(dial);
  await touchscreen.drag({ x, y: y - 50 }, { x: x + 40, y: y + 40 });
  await expect(page.getByRole('textbox', { name: 'North bearing' })).toHaveValue('135');
  await tap(page, 'Save');

  await tap(page, 'Save to Diary');
  await tap(page, '4 stars', 'radio');
  await fillField(page, 'Notes', 'Pitch nearer the willows');
  await pickPhotos(page, 'Add photos', 2);
  await expect(page.getByText('2 / 6')).toBeVisible();
  await tap(page, 'Save');
  await expect(page.getByText('Saved to your diary')).toBeVisible();

  await openApp(page, { query: { now: '2028-06-19T09:12:00+08:00' } });
  await tap(page, 'Diary', 'tab');
  await page.getByRole('button', { name: /^Queenstown,.*2 photos/ }).tap();
  await tap(page, 'Photo 1 of 2');
  await expect(page.getByTestId('zoomable-photo').first()).toBeVisible();
  await waitForIdle(page);
  await touchscreen.drag({ x: 340, y: 420 }, { x: 40, y: 420 });
  await expect(page.getByText('2 / 2')).toBeVisible();
  await expect(page.getByText('Photo not found')).toHaveCount(0);
  await tap(page, 'Close');

  await tap(page, 'Reuse layout');
  await tap(page, 'Create plan');
  await expect(page.getByRole('button', { name: 'Save to Diary' })).toBeVisible();
  await page.reload();
  await expect(page.getByText('2 plans')).toBeVisible();
  await expect(page.getByRole('button', { name: /Pitch nearer the willows/ })).toHaveCount(1);
});

test('a pinched photo pans instead of paging, until the next one is chosen', async ({ page }) => {
  await openApp(page, { data: { diary: [buildDiaryEntry()] } });
  const touchscreen = await createTouchscreen(page);
  await tap(page, 'Diary', 'tab');
  await page.getByRole('button', { name: /^Lakeside B3,/ }).tap();
  await tap(page, 'Edit');
  await pickPhotos(page, 'Add photos', 2);
  await tap(page, 'Photo 1 of 2');
  const photo = page.getByTestId('zoomable-photo').first();
  await expect(photo).toBeVisible();
  const getBox = () => photo.boundingBox();
  const getFingers = (spreadPx) => [-1, 1].map((side) => ({ x: 195, y: 420 + side * spreadPx }));

  await touchscreen.pinch(getFingers(40), getFingers(200));
  await expect.poll(async () => (await getBox()).width).toBeGreaterThan(780);
  await waitForIdle(page);
  await touchscreen.drag({ x: 340, y: 420 }, { x: 140, y: 420 });

  await expect(page.getByText('1 / 2')).toBeVisible();
  await expect.poll(async () => (await getCenter(photo)).x).toBeLessThan(100);
  await tap(page, 'Next photo');
  await expect.poll(async () => (await getBox()).width).toBe(390);
});

test('a long press on a card opens its menu and not the editor', async ({ page }) => {
  await openApp(page, { data: { plans: [buildPlanRecord()] } });
  const touchscreen = await createTouchscreen(page);
  const cardCenter = await getCenter(page.getByRole('button', { name: /^Midsummer,/ }));

  await touchscreen.dispatch('touchStart', [cardCenter]);
  await expect(page.getByRole('button', { name: 'Duplicate' })).toBeVisible();
  await touchscreen.dispatch('touchEnd', []);
  await tap(page, 'Duplicate');

  await expect(page.getByRole('button', { name: /^Midsummer copy,/ })).toBeVisible();
});

test('a diary of 200 entries mounts only the rows near the viewport', async ({ page }) => {
  const diary = Array.from({ length: 200 }, (_, index) =>
    buildDiaryEntry({ visitDate: `${2100 - index}-06-21` }),
  );
  await openApp(page, { data: { diary } });
  await tap(page, 'Diary', 'tab');
  const rows = page.getByRole('button', { name: /^Lakeside B3,/ });

  await expect(async () => {
    await rows.last().scrollIntoViewIfNeeded();
    await expect(page.getByText(/21 Jun 2030/)).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [100] });

  expect(await rows.count()).toBeLessThan(50);
});
