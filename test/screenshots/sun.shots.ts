import { randomUUID } from 'node:crypto';

import { createRandomScene } from '~/bench/randomScene';
import { createLakesideLayout } from '~/dev/samples/layouts';
import { arrangeItems } from '~/features/scene/util/arrangeItems';
import { getVariantTemplate } from '~/lib/items/itemTemplates';

import {
  buildHouseholds,
  buildItem,
  buildPlanRecord,
  buildRectangle,
  defaultPlanId,
} from '../builders';
import { createCanvasDriver, openPlan } from '../e2e/canvas';
import { openApp, tap } from '../e2e/preview';
import { waitUntilSettled } from './display';
import { defineScenario } from './scenario';

async function openSunSheet(page, t, { items = [], ...overrides }, options) {
  const storedItems = items.map((item) => ({ ...item, id: randomUUID() }));
  await openApp(page, {
    data: { plans: [buildPlanRecord({ ...overrides, items: storedItems })] },
    ...options,
  });
  await openPlan(page);
  await tap(page, t('editor.toolbar.sun'));
  await waitUntilSettled(page);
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

const valley = [6, 12, 24, 30, 27, 30, 22, 10, 4, 3, 5, 9, 12, 9, 6, 4];

defineScenario('sun during a stay in a valley', async ({ page, t, language, capture }) => {
  const households = buildHouseholds(
    language === 'en' ? ['Lin', 'Chen', ''] : ['林家', '陳家', ''],
  );
  const { outline, items } = buildLakeside(language);
  const tents = items.filter(({ kind }) => kind === 'tent');
  await openSunSheet(
    page,
    t,
    {
      outline,
      items: items.map((item) => ({
        ...item,
        label: '',
        householdId: households[tents.indexOf(item)]?.id,
      })),
      households,
      tripDate: '2027-10-15',
      nightCount: 2,
      horizonDeg: valley,
      sunOffsetMinutes: 230,
    },
    { query: { now: '2027-10-16T07:30:00+08:00' } },
  );
  await capture('sun-stay');
  await tap(page, t('sun.now'));
  await capture('sun-behind-ridge');
  await tap(page, t('skyline.title'));
  await capture('skyline');
});

defineScenario('sun on a 12-hour clock', async ({ page, t, language, capture }) => {
  const overrides = {
    ...buildLakeside(language),
    nightCount: 2,
    horizonDeg: valley,
    sunOffsetMinutes: -45,
  };
  await openSunSheet(page, t, overrides, { query: { region: 'us' } });
  await capture('sun-12-hour');
});

defineScenario('skyline entry', async ({ page, t, language, capture }) => {
  await openSunSheet(page, t, buildLakeside(language));
  await tap(page, t('skyline.title'));
  await capture('skyline-empty');
  await tap(page, t('skyline.size.action'));
  await capture('skyline-size');
  await tap(page, t('common.close'));
  await tap(page, t('skyline.sighting.action'));
  await tap(page, t('skyline.sighting.start'));
  await capture('skyline-sighting');
  await page.getByText(t('skyline.sighting.added')).waitFor();
  await capture('skyline-sighted');
});

defineScenario('shadows of each solid', async ({ page, t, capture }) => {
  const variants = ['domeTent4', 'bellTent', 'tunnelTent', 'hexaTarp', 'conifer', 'hedge'];
  const items = variants.map((variant, index) =>
    buildItem({
      ...getVariantTemplate(variant),
      x: 3 + 8 * (index % 3),
      y: 4 + 8 * Math.floor(index / 3),
    }),
  );
  await openSunSheet(page, t, {
    outline: buildRectangle(26, 20),
    items: [...items, buildItem({ kind: 'shade', x: 3, y: 18 })],
    sunOffsetMinutes: 240,
  });
  await capture('sun-solids');
});

const siteOverrides = {
  'sun-campsite-time': { lat: -45.03, lon: 168.66, northBearing: 135, nightCount: 1 },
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

defineScenario('shade map of a 500 m site', async ({ page, t, capture }) => {
  const { plan, items } = createRandomScene({ seed: 1, itemCount: 60, sideM: 500 });
  await openSunSheet(page, t, { outline: plan.outline, items });
  await tap(page, t('sun.shadeMap.title'));
  await page.getByTestId('shade-map').waitFor();
  await capture('shade-map-large-site');
});

defineScenario('shade map without sunlight', async ({ page, t, language, capture }) => {
  await openSunSheet(page, t, {
    ...buildLakeside(language),
    lat: 69.65,
    lon: 18.96,
    tripDate: '2027-11-27',
  });
  await capture('sun-on-the-horizon');
  await tap(page, t('sun.shadeMap.title'));
  await page.getByText(t('sun.shadeMap.noSunlight')).waitFor();
  await capture('shade-map-no-sunlight');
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
