import { openApp, tap } from '../e2e/preview';
import { defineScenario } from './scenario';

defineScenario('pending compass', async ({ page, t, capture }) => {
  await openApp(page, { data: {}, query: { location: 'stalled' } });
  await tap(page, t('plans.create'));
  await tap(page, t('plans.form.positionDetails'));
  await tap(page, t('plans.north.useCompass'));
  await page.getByText(t('plans.north.pendingHint')).scrollIntoViewIfNeeded();
  await capture('plan-form-compass-pending');
});
