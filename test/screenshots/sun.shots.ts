import { randomUUID } from 'node:crypto';

import { createRandomScene } from '~/bench/randomScene';
import { createLakesideLayout } from '~/dev/samples/layouts';
import { arrangeItems } from '~/features/scene/util/arrangeItems';

import { buildPlanRecord, defaultPlanId } from '../builders';
import { createCanvasDriver, openPlan } from '../e2e/canvas';
import { openApp, tap } from '../e2e/preview';
import { defineScenario } from './scenario';

async function openSunSheet(page, t, { items = [], ...overrides }) {
  const storedItems = items.map((item) => ({ ...item, id: randomUUID() }));
  await openApp(page, { data: { plans: [buildPlanRecord({ ...overrides, items: storedItems })] } });
  await openPlan(page);
  await tap(page, t('editor.toolbar.sun'));
}

function buildLakeside(language) {
  const layout = createLakesideLayout((english, chinese) =>
    language === 'en' ? english : chinese,
  );
  return { outline: layout.outline, items: arrangeItems(defaultPlanId, layout.items) };
}

defineScenario('sun and shade map', async ({ page, t, language, capture }) => {
  await openSunSheet(page, t, buildLakeside(language));
  await capture('sun');
  await page.getByRole('slider').tap({ position: { x: 45, y: 40 } });
  await tap(page, t('editor.sheet.expand'));
  await capture('sun-morning-expanded');

  await tap(page, t('sun.shadeMap.title'));
  await page.getByTestId('shade-map').waitFor();
  await capture('shade-map');
  await tap(page, t('sun.shadeMap.periods.day'), 'radio');
  await (await createCanvasDriver(page)).tap({ x: 8, y: 2.5 });
  await capture('shade-map-reading');
});

const siteOverrides = {
  'sun-campsite-time': { lat: -45.03, lon: 168.66, northBearing: 135 },
  'sun-polar-day': { lat: 78.22, lon: 15.65 },
  'sun-polar-night': { lat: 78.22, lon: 15.65, tripDate: '2027-12-22' },
  'sun-no-location': { lat: null, lon: null },
};

for (const [name, overrides] of Object.entries(siteOverrides)) {
  defineScenario(name, async ({ page, t, language, capture }) => {
    await openSunSheet(page, t, { ...buildLakeside(language), ...overrides });
    await capture(name);
  });
}

defineScenario('shade map in polar night', async ({ page, t, language, capture }) => {
  await openSunSheet(page, t, { ...buildLakeside(language), ...siteOverrides['sun-polar-night'] });
  await tap(page, t('sun.shadeMap.title'));
  await capture('shade-map-polar-night');
});

defineScenario('sun on an empty plan', async ({ page, t, capture }) => {
  await openSunSheet(page, t, { outline: [] });
  await capture('sun-no-items');
  await tap(page, t('sun.shadeMap.title'));
  await capture('shade-map-no-outline');
});

defineScenario('shade map of a big plan', async ({ page, t, capture }) => {
  const { plan, items } = createRandomScene({ seed: 1, itemCount: 500, sideM: 90 });
  await openSunSheet(page, t, { outline: plan.outline, items });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 10 });
  await tap(page, t('sun.shadeMap.title'));
  await page.getByRole('progressbar').waitFor();
  await capture('shade-map-progress');
});
