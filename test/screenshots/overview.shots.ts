import { createSampleData } from '~/dev/samples';

import { openPlan } from '../e2e/canvas';
import { openApp, tap } from '../e2e/preview';
import { defineScenario } from './scenario';

/** The screens of docs/images/overview.png. */
defineScenario('overview', async ({ page, t, language, capture }) => {
  const [{ plan }] = createSampleData(new Date(), language).plans;
  await openApp(page);
  await capture('overview-plans');
  await openPlan(page, plan.name);
  await tap(page, t('editor.modes.place'), 'radio');
  await capture('overview-canvas');
  await tap(page, t('editor.toolbar.sun'));
  await capture('overview-sun');
  await tap(page, t('sun.shadeMap.title'));
  await page.getByTestId('shade-map').waitFor();
  await capture('overview-shade-map');
});
