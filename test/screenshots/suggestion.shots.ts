import { createSampleData } from '~/dev/samples';

import { buildItem, buildPlanRecord, buildRectangle } from '../builders';
import { createCanvasDriver, openPlan } from '../e2e/canvas';
import { expect, openApp, tap } from '../e2e/preview';
import { defineScenario } from './scenario';

defineScenario('suggestion: best spot', async ({ page, t, language, capture }) => {
  const [sample] = createSampleData(new Date('2027-06-19'), language).plans;
  const items = sample.items
    .filter(
      (item) =>
        item.kind === 'shade' ||
        item.kind === 'car' ||
        item.kind === 'zone' ||
        item.color === 'orange',
    )
    .map((item) => (item.color === 'orange' ? { ...item, x: 9 } : item));
  await openApp(page, { data: { plans: [{ ...sample, items }] } });
  await openPlan(page, sample.plan.name);
  await tap(page, t('editor.toolbar.sun'));
  await tap(page, t('sun.shadeMap.title'));
  await capture('suggestion-01-shade-map');
  await tap(page, t('suggestion.findShade'));
  await page.getByTestId('placement-previews').waitFor();
  await capture('suggestion-02-living-area');
  await tap(page, items.find((item) => item.color === 'orange').label, 'radio');
  await page.getByTestId('placement-previews').waitFor();
  await capture('suggestion-03-tent');
  await page.getByRole('button', { name: / 1[:：]/ }).tap();
  await capture('suggestion-04-applied');
  await tap(page, t('suggestion.findShade'));
  await page.getByText(t('suggestion.notices.nothingShadier.title')).waitFor();
  await capture('suggestion-05-nothing-better');
  await tap(page, t('suggestion.seekSun'), 'checkbox');
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await capture('suggestion-05-morning-sun');
});

const tarpItems = [
  buildItem({ kind: 'zone', x: 7, width: 4, length: 3.5 }),
  buildItem({ kind: 'tarp', x: 7.5, y: 5.5 }),
];
const states = {
  '06-tarp': { items: tarpItems },
  '08-locked': { items: [buildItem({ locked: true })] },
  '09-nothing-fits': { items: [buildItem({ x: 1, y: 3 })], outline: buildRectangle(2, 6) },
  '10-no-coordinates': { items: [buildItem()], lat: null, lon: null },
  '11-no-target': { items: [buildItem({ kind: 'tarp' })] },
  '12-no-outline': { items: [buildItem()], outline: [] },
  '13-polar-night': { items: [buildItem()], lat: -80 },
  '14-no-shadow': { items: [tarpItems[0], { ...tarpItems[1], castsShadow: false }] },
  '15-no-room': { items: tarpItems, outline: buildRectangle(10, 3) },
  '18-near-fire': {
    items: [
      buildItem({
        kind: 'custom',
        variant: 'firePit',
        shape: 'circle',
        x: 5,
        width: 0.6,
        length: 0.6,
      }),
      buildItem({ x: 2 }),
    ],
    outline: buildRectangle(8, 8),
  },
};

for (const [name, overrides] of Object.entries(states)) {
  defineScenario(`suggestion: ${name}`, async ({ page, t, capture }) => {
    await openApp(page, { data: { plans: [buildPlanRecord(overrides)] } });
    await openPlan(page);
    const item = overrides.items.at(-1);
    const canvas = await createCanvasDriver(page);
    await canvas.tap({ x: item.x, y: item.y + 1 });
    await tap(page, t(item.kind === 'tarp' ? 'suggestion.aimTarpAction' : 'suggestion.findShade'));
    await page.getByRole('progressbar').waitFor({ state: 'hidden' });
    await capture(`suggestion-${name}`);
  });
}

defineScenario('suggestion: 17-no-item', async ({ page, t, capture }) => {
  await openApp(page, { data: { plans: [buildPlanRecord()] } });
  await openPlan(page);
  await tap(page, t('editor.toolbar.sun'));
  await tap(page, t('sun.shadeMap.title'));
  await tap(page, t('suggestion.findShade'));
  await capture('suggestion-17-no-item');
});

async function openItems(page, overrides) {
  await openApp(page, { data: { plans: [buildPlanRecord(overrides)] } });
  await openPlan(page);
}

async function openArrange(page, t) {
  await tap(page, t('suggestion.arrange.title'));
  await page.getByRole('button', { name: t('suggestion.arrange.apply') }).waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0, { timeout: 60_000 });
}

defineScenario('suggestion: aim at a point and a time', async ({ page, t, capture }) => {
  await openItems(page, { items: tarpItems });
  const canvas = await createCanvasDriver(page);
  await canvas.tap({ x: 7.5, y: 7 });
  await tap(page, t('suggestion.aimTarpAction'));
  await tap(page, t('suggestion.aim.time'), 'radio');
  await canvas.tap({ x: 5, y: 3 });
  await page.getByText(/100%/).waitFor();
  await capture('suggestion-07-aim-time');
  await tap(page, t('suggestion.aim.apply'));
  await tap(page, t('suggestion.aimTarpAction'));
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await capture('suggestion-07-aim-again');
});

defineScenario('suggestion: arrange', async ({ page, t, language, capture }) => {
  const [sample] = createSampleData(new Date('2027-06-19'), language).plans;
  await openApp(page, { data: { plans: [sample] } });
  await openPlan(page, sample.plan.name);
  await capture('suggestion-20-select-panel');
  await openArrange(page, t);
  await capture('suggestion-21-arrange');
});

const arrangeStates = {
  '22-arrange-starter': {
    outline: buildRectangle(14, 11),
    items: [buildItem({ kind: 'shade', x: 0 })],
  },
  '22-arrange-locked': {
    outline: buildRectangle(14, 11),
    items: [buildItem({ x: 1, locked: true }), buildItem({ x: 7 }), buildItem({ kind: 'tarp' })],
  },
  '23-arrange-without': {
    outline: buildRectangle(4.5, 4.5),
    items: [buildItem({ x: 2, y: 2 }), buildItem({ kind: 'car', x: 2, y: 2 })],
  },
};

for (const [name, overrides] of Object.entries(arrangeStates)) {
  defineScenario(`suggestion: ${name}`, async ({ page, t, capture }) => {
    await openItems(page, overrides);
    await openArrange(page, t);
    await capture(`suggestion-${name}`);
  });
}

defineScenario('suggestion: turn', async ({ page, t, capture }) => {
  const items = [
    buildItem({ x: 1.6, y: 1.6 }),
    buildItem({ kind: 'tarp', x: 7, y: 4 }),
    buildItem({ x: 2, y: 6.4, color: 'blue', locked: true }),
  ];
  await openItems(page, { items, wind: { source: 'manual', fromDeg: 240, speedMs: 5 } });
  await tap(page, t('editor.toolbar.weather'));
  await tap(page, t('weather.advice.turn'));
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await capture('suggestion-24-turn');
});
