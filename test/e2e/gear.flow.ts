import { buildGearItem } from '../builders';
import { expect, openApp, tap, test } from './preview';
import { createTouchscreen, getCenter } from './touch';

const gear = [buildGearItem({ name: 'Dome tent' }), buildGearItem({ name: 'Hexa tarp' })];

async function swipeLeft(page, locator, distancePx) {
  const { y } = await getCenter(locator);
  const touchscreen = await createTouchscreen(page);
  await touchscreen.drag({ x: 310, y }, { x: 310 - distancePx, y });
}

test('a swipe deletes gear, and Undo brings it back', async ({ page }) => {
  await openApp(page, { data: { gear } });
  await tap(page, 'Gear', 'tab');
  const row = page.getByRole('button', { name: 'Dome tent', exact: true });

  await swipeLeft(page, row, 220);
  await expect(row).toBeHidden();
  await tap(page, 'Undo');

  await expect(row).toBeInViewport({ ratio: 1 });
});

test('releasing a swipe over the row does not open its form', async ({ page }) => {
  await openApp(page, { data: { gear } });
  await tap(page, 'Gear', 'tab');
  const { y } = await getCenter(page.getByRole('button', { name: 'Dome tent', exact: true }));

  await page.mouse.move(300, y);
  await page.mouse.down();
  await page.mouse.move(80, y, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Gear', exact: true })).toBeVisible();
});

test('the tutorial follows a swipe and the Next button', async ({ page }) => {
  await openApp(page, { data: { settings: { tutorialSeen: false } } });
  const heading = page.getByRole('heading');

  await swipeLeft(page, heading, 280);
  await expect(heading).toHaveText('Place your gear');
  await tap(page, 'Next');

  await expect(heading).toHaveText('Check sun and wind');
});
