import { buildItem, buildPlanRecord, buildTracing } from '../builders';
import { createCanvasDriver, openPlan } from '../e2e/canvas';
import { fillField, openApp, tap } from '../e2e/preview';
import { locateOnCanvas, locateOnStage, pickSiteMap, siteMap } from '../e2e/siteMap';
import { defineScenario } from './scenario';

defineScenario('tracing: a new picture', async ({ page, t, capture }) => {
  await openApp(page, { data: { plans: [buildPlanRecord({ outline: [] })] } });
  await openPlan(page);
  const canvas = await createCanvasDriver(page);
  await capture('tracing-01-offer');
  await tap(page, t('tracing.title'));
  await capture('tracing-02-source');
  await pickSiteMap(page, t('tracing.source.library'));
  await page.getByTestId('stage-picture').waitFor();

  const [start, end] = await locateOnStage(page, siteMap.scaleBar);
  await canvas.touchscreen.tap(start);
  await canvas.touchscreen.tap(start);
  await capture('tracing-03-same-point');
  await canvas.touchscreen.tap(end);
  await capture('tracing-04-scale');
  await tap(page, t('tracing.scale.enterDistance'));
  await fillField(page, t('tracing.distance.label'), '30');
  await capture('tracing-05-distance');
  await tap(page, t('tracing.distance.submit'));
  await capture('tracing-06-position');
  await tap(page, t('tracing.next'));
  await capture('tracing-07-north');
  await tap(page, t('common.done'));

  await page.getByTestId('canvas-tracing').waitFor();
  await canvas.getView();
  for (const corner of await locateOnCanvas(page, siteMap.pitchCorners)) {
    await canvas.touchscreen.tap(corner);
  }
  await capture('tracing-08-outline');
  await tap(page, t('tracing.picture'));
  await capture('tracing-09-menu');
});

defineScenario('tracing: under a layout', async ({ page, t, capture }) => {
  const items = [buildItem(), buildItem({ kind: 'car', x: 9.5 })];
  await openApp(page, { data: { plans: [buildPlanRecord({ items })] } });
  await openPlan(page);
  await tap(page, t('editor.modes.outline'), 'radio');
  await tap(page, t('tracing.title'));
  await pickSiteMap(page, t('tracing.source.library'));
  await tap(page, t('tracing.scale.useFullWidth'));
  await fillField(page, t('tracing.distance.label'), '30');
  await tap(page, t('tracing.distance.submit'));
  await capture('tracing-10-align');
  await tap(page, t('tracing.next'));
  await tap(page, t('common.done'));
  await tap(page, t('tracing.picture'));
  await tap(page, t('tracing.visibility.faded'));
  await tap(page, t('editor.modes.select'), 'radio');
  await capture('tracing-11-faded');
});

defineScenario('tracing: missing file', async ({ page, t, capture }) => {
  await openApp(page, { data: { plans: [{ ...buildPlanRecord(), tracing: buildTracing() }] } });
  await openPlan(page);
  await tap(page, t('editor.modes.outline'), 'radio');
  await capture('tracing-13-missing');
});

defineScenario('tracing: no permission', async ({ page, t, capture }) => {
  const data = { plans: [buildPlanRecord({ outline: [] })] };
  await openApp(page, { data, query: { photos: 'denied' } });
  await openPlan(page);
  await tap(page, t('tracing.title'));
  await tap(page, t('tracing.source.camera'));
  await capture('tracing-12-denied');
});
