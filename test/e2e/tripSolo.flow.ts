import { createCanvasDriver, openPlan } from './canvas';
import { pickDate } from './datePicker';
import { expect, fillField, openApp, tap, test } from './preview';
import { readStoredRecords } from './storage';
import { getRestingCenter } from './touch';

test.use({ colorScheme: 'dark' });

test('a solo tarp camp in New Zealand is planned from Taipei, offline', async ({ page }) => {
  test.slow();
  await openApp(page, { query: { data: 'empty', offline: '1' } });
  const canvas = await createCanvasDriver(page);

  /** Drags the dial's needle from screen-up to the direction `end`, in pixels from its centre. */
  async function turnDial(label, end) {
    const dial = page.getByRole('slider', { name: label });
    await dial.scrollIntoViewIfNeeded();
    const { x, y } = await getRestingCenter(dial);
    await canvas.touchscreen.drag({ x, y: y - 50 }, { x: x + end.x, y: y + end.y });
  }

  await test.step('create the plan three weeks ahead, with north at 135°', async () => {
    await tap(page, 'Skip');
    await tap(page, 'New plan');
    await fillField(page, 'Name', 'Queenstown');
    await pickDate(page, 'Trip date', { from: '2027-06-26', to: '2027-07-10' });
    await fillField(page, 'Where?', '−45.03, 168.66');
    await tap(page, 'Coordinates and north');
    await expect(page.getByRole('textbox', { name: 'Latitude' })).toHaveValue('-45.03');
    await turnDial('North dial', { x: 40, y: 40 });
    await expect(page.getByRole('textbox', { name: 'North bearing' })).toHaveValue('135');
    await tap(page, 'Save');
  });

  await test.step('place a tarp on a typed pitch', async () => {
    await tap(page, 'Rectangle…');
    await tap(page, '6 × 8 m', 'radio');
    await tap(page, 'Draw rectangle');
    await tap(page, 'Done');
    await tap(page, 'Tarps', 'radio');
    await tap(page, 'Solo tarp');
  });

  await test.step('read the winter sun on both clocks', async () => {
    await tap(page, 'Sun');
    await expect(page.getByText('04:22', { exact: true })).toBeVisible();
    await expect(page.getByRole('heading', { name: '11:00' })).toBeVisible();
    await expect(page.getByText('Phone time (UTC+8) · Camp 15:00')).toBeVisible();
    await expect(page.getByText(/^North-west,/)).toBeVisible();
  });

  await test.step('turn the tarp to a manual west wind', async () => {
    await tap(page, 'Weather');
    await expect(page.getByText('Connect to load weather')).toBeVisible();
    await tap(page, 'Set wind by hand');
    // West is at 270° + 135° = 45° from screen-up.
    await turnDial('Wind direction', { x: 40, y: -40 });
    await expect(page.getByText('From W · 270°')).toBeVisible();
    await expect(page.getByText('Put the tarp’s low edge to the W')).toBeVisible();
    await tap(page, 'Turn tarp and tents');
    await tap(page, 'Turn them');
    await tap(page, 'Share');
    await expect(page.getByTestId('share-image')).toContainText('(15:00 at camp)');
    await expect(page.getByText('Wind set by hand')).toBeVisible();
  });

  await page.reload();
  await openPlan(page, 'Queenstown');

  const [{ items }] = await readStoredRecords(page, 'plan');
  await canvas.tap(items[0]);
  await expect(page.getByText('low edge W')).toBeVisible();
  expect(items).toMatchObject([{ variant: 'soloTarp', rotation: 45 }]);
});
