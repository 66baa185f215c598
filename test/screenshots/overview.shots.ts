import { createSampleData } from '~/dev/samples';

import { openPlan } from '../e2e/canvas';
import { expect, openApp, tap } from '../e2e/preview';
import { defineScenario } from './scenario';

/** The screens of docs/images/overview.png. */
defineScenario('overview', async ({ page, t, language, capture }) => {
  const data = createSampleData(new Date('2027-06-19'), language);
  const { plan } = data.plans.find((record) => record.plan.households);
  // The group's stay becomes the next trip, within the range of the forecast.
  plan.tripDate = '2027-06-21';
  await openApp(page, { data });
  await capture('overview-1-plans');
  await openPlan(page, plan.name);
  await capture('overview-2-canvas');
  await tap(page, t('editor.toolbar.sun'));
  await capture('overview-3-sun');
  await tap(page, t('editor.toolbar.weather'));
  await capture('overview-4-weather');
  await tap(page, t('editor.toolbar.weather'));
  await tap(page, t('suggestion.arrange.title'));
  await page.getByRole('button', { name: t('suggestion.arrange.apply') }).waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0, { timeout: 60_000 });
  await capture('overview-5-arrange');
});
