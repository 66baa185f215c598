import { openApp, tap } from '../e2e/preview';
import { defineScenario } from './scenario';

const afternoon = '2027-06-19T14:10:00+08:00';

async function waitForEditor(page) {
  await page.getByTestId('canvas-area').waitFor({ timeout: 60_000 });
}

defineScenario('here now', async ({ page, t, capture }) => {
  await openApp(page, { query: { now: afternoon } });
  await capture('here-now-plans');
  await tap(page, t('hereNow.title'));
  await capture('here-now-size');
  await tap(page, '12 × 12 m');
  await capture('here-now-gear');
  await tap(page, t('hereNow.gear.usual'));
  await capture('here-now-north');
  await tap(page, t('hereNow.north.confirm'));
  await waitForEditor(page);
  await capture('here-now-result');
});

defineScenario('here now, offline and in feet', async ({ page, t, capture }) => {
  await openApp(page, {
    data: { settings: { lengthUnit: 'ft' } },
    query: { now: afternoon, offline: 'true', region: 'us' },
  });
  await capture('here-now-empty-plans');
  await tap(page, t('hereNow.title'));
  await tap(page, '40 × 40 ft');
  await tap(page, t('starter.names.family'));
  await tap(page, t('hereNow.north.confirm'));
  await waitForEditor(page);
  await capture('here-now-result-offline');
});

defineScenario('here now without a position', async ({ page, t, capture }) => {
  await openApp(page, { data: {}, query: { location: 'denied' } });
  await tap(page, t('hereNow.title'));
  await tap(page, '6 × 8 m');
  await tap(page, t('starter.names.family'));
  await capture('here-now-no-position');
  await tap(page, t('hereNow.north.goOn'));
  await waitForEditor(page);
  await capture('here-now-result-no-position');
});
