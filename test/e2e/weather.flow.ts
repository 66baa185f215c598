import { buildItem, buildPlanRecord, buildWeatherCache } from '../builders';
import { createCanvasDriver, openPlan } from './canvas';
import { expect, openApp, tap, test } from './preview';

test('picks an hour by a tap on the chart', async ({ page }) => {
  await openApp(page, { data: { plans: [buildPlanRecord({ tripDate: '2027-06-20' })] } });
  await openPlan(page);
  await tap(page, 'Weather');
  // Until the sheet has risen, its lower part lies under the toolbar.
  await expect(page.getByTestId('hour-excerpt')).toBeInViewport();
  await (await createCanvasDriver(page)).getView();

  await page
    .getByRole('img', { name: /^Chart of wind/ })
    .getByText('Sun 20')
    .tap();

  await expect(page.getByText(/^Forecast for 1[12]:00$/)).toBeInViewport();
});

test('shows the banner, advice, button and hours offline in a storm at 360 × 780', async ({
  page,
}) => {
  const cache = buildWeatherCache('2027-06-19T08:42:00+08:00');
  const { time } = cache.hours.findLast((hour) => hour.windSpeedMs === 11);
  const wind = { source: 'hour', time, fromDeg: 65, speedMs: 11 };
  const items = [buildItem({ rotation: 225 }), buildItem({ kind: 'tarp', x: 7 })];
  const plans = [buildPlanRecord({ tripDate: '2027-06-20', nightCount: 1, wind, items })];
  await page.setViewportSize({ width: 360, height: 780 });
  await openApp(page, { data: { plans, weather: [cache] }, query: { offline: '1' } });
  await openPlan(page);

  await tap(page, 'Weather');

  for (const locator of [
    page.getByText('Offline – data from 08:42'),
    page.getByText('Take the tarp down'),
    page.getByRole('button', { name: 'Turn tarp and tents' }),
    page.getByRole('radio', { name: /, rain /, checked: true }),
  ]) {
    await expect(locator).toBeInViewport({ ratio: 1 });
  }
});

test('marks a fire on the canvas by the worst hour, with Weather closed', async ({ page }) => {
  const items = [buildItem({ kind: 'custom', variant: 'firePit' })];
  const wind = { source: 'manual', fromDeg: 45, speedMs: 3 };
  const plans = [buildPlanRecord({ tripDate: '2027-06-20', wind, items })];
  await openApp(page, { data: { plans, weather: [buildWeatherCache('2027-06-19T08:42+08:00')] } });

  await openPlan(page);

  await expect(page.getByTestId('canvas-overlay')).toContainText('Too windy for a fire');
});
