import { buildPlanRecord } from '../builders';
import { openPlan } from '../e2e/canvas';
import { openApp, tap } from '../e2e/preview';
import { defineScenario } from './scenario';

defineScenario('storage failures', async ({ page, t, capture }) => {
  await openApp(page, { data: { plans: [buildPlanRecord()] }, query: { storage: 'unreadable' } });
  await capture('failure-load');

  await page.evaluate(() => {
    const planKey = Object.keys(localStorage).find((key) => key.includes('plan'));
    localStorage.setItem(`${planKey}-corrupt`, '{');
    localStorage.setItem(`${planKey}-newer`, '{"version":99,"data":{}}');
  });
  await tap(page, t('common.retry'));
  await capture('failure-unreadable-records');

  await tap(page, t('common.tabs.settings'), 'tab');
  await tap(page, t('backup.export.action'));
  await capture('failure-export-omissions');
});

defineScenario('full disk', async ({ page, t, capture }) => {
  await openApp(page, { data: { plans: [buildPlanRecord()] }, query: { storage: 'full' } });
  await openPlan(page);
  await tap(page, t('editor.modes.select'), 'radio');
  await tap(page, t('starter.open'));
  await tap(page, t('starter.names.family'));
  await page.getByText(t('common.storage.writeFailed')).waitFor();
  await capture('failure-write');
});

defineScenario('crash', async ({ page, t, capture }) => {
  await openApp(page, { data: { plans: [buildPlanRecord()] } });
  const card = page.getByRole('button', { name: /^Midsummer,/ });
  await card.waitFor();
  // Rendering the editor calls Math.cos, and React logs the error that its boundary catches.
  await page.evaluate(() => {
    console.error = () => {};
    Math.cos = () => {
      throw new Error('Simulated render failure');
    };
  });
  await card.tap();
  await page.getByText(t('common.crash.title')).waitFor();
  await capture('failure-crash');
});
