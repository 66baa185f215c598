import { buildGearItem, buildItem, buildPlanRecord } from '../builders';
import { applyDisplay, parseDisplay } from '../screenshots/display';
import { expect, openApp, tap, test } from './preview';

const smallDisplayWithLargeText = parseDisplay('320x568@2');

test('keeps an empty state’s button on a small screen with large text', async ({ page }) => {
  await openApp(page, { data: {} });
  const button = page.getByRole('button', { name: 'New plan' });
  await button.waitFor();

  await applyDisplay(page, smallDisplayWithLargeText);

  await expect(button).toBeInViewport({ ratio: 1 });
});

test('wraps a long chip on a small screen with large text', async ({ page }) => {
  const tent = buildGearItem();
  const plans = [buildPlanRecord({ items: [buildItem({ gearId: tent.id })] })];
  await openApp(page, { data: { gear: [tent], plans } });
  await tap(page, 'Checklist for Midsummer');
  const chip = page.getByRole('radio', { name: 'Only gear on the canvas' });
  await chip.waitFor();

  await applyDisplay(page, smallDisplayWithLargeText);

  await expect(chip).toBeInViewport({ ratio: 1 });
});
