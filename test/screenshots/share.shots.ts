import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';

import { createFakeOutlook } from '~/dev/fakes/fakeWeatherSource';
import { createSampleData } from '~/dev/samples';
import { defaultDimensions, itemColors, itemKinds } from '~/lib/items/itemKinds';
import { itemPresets } from '~/lib/items/itemPresets';

import {
  buildDiaryEntry,
  buildHouseholds,
  buildItem,
  buildPlan,
  buildPlanRecord,
  buildRectangle,
  buildWeatherCache,
} from '../builders';
import { shareFile } from '../e2e/files';
import { openApp, tap } from '../e2e/preview';
import { readFixture } from '../readFixture';
import { defineScenario } from './scenario';

const imageDirectory = 'screenshots/images';

async function openShare(page, t, record, weather = []) {
  await openApp(page, { data: { plans: [record], weather } });
  await page.getByRole('button', { name: record.plan.name }).first().tap();
  await tap(page, t('common.share'));
  await page.getByTestId('share-image').waitFor();
}

async function saveImage(page, t, name, language) {
  const { content } = await shareFile(page, t('share.shareImage'));
  await mkdir(imageDirectory, { recursive: true });
  await writeFile(`${imageDirectory}/${name}.${language}.png`, content);
}

/** Every kind and preset, and enough named tents to make 60 items. */
function buildCrowdedItems() {
  const labels = [
    'The Featherstonehaugh-Cholmondeley family',
    '王小明一家人和他們的好朋友',
    'Mia 🐶🏕️',
    '林家',
  ];
  const templates = [
    ...Object.entries(itemPresets).map(([variant, { typicalGuyLineMarginM, ...preset }]) => ({
      ...preset,
      variant,
      guyLineMarginM: typicalGuyLineMarginM && 0.5,
    })),
    ...itemKinds.map((kind) => ({ kind, ...defaultDimensions[kind] })),
  ];
  return Array.from({ length: 60 }, (_, index) =>
    buildItem({
      ...(templates[index] ?? {
        kind: index % 3 === 0 ? 'tent' : 'chair',
        ...(index % 3 === 0 && { label: labels[index % 4], color: itemColors[index % 4] }),
      }),
      x: 3.5 + (index % 8) * 6,
      y: 4.5 + Math.floor(index / 8) * 6.5,
    }),
  );
}

defineScenario('share', async ({ page, t, language, capture }) => {
  const [record] = createSampleData(new Date('2027-06-19T09:12:00+08:00'), language).plans;
  record.plan.wind = { source: 'hour', fromDeg: 45, speedMs: 5, time: '2027-06-21T07:00:00Z' };
  await openShare(page, t, record);
  await capture('share');
  await saveImage(page, t, 'share', language);

  for (const option of ['showWind', 'showSun', 'showLegend']) {
    await tap(page, t(`share.options.${option}`), 'switch');
  }
  await capture('share-options-off');
});

const householdNames = {
  en: [
    'The Featherstonehaugh-Cholmondeleys',
    'Lin',
    'Grandma Rosalind and Grandpa Will',
    '',
    'Mia 🐶',
  ],
  'zh-TW': [
    '王小明一家人和他們從高雄來的好朋友們',
    '林家',
    '陽明山登山社第三小隊與眷屬',
    '',
    '阿嬤 🐶',
  ],
};
const gearNames = {
  en: ['Tarp', 'Lantern', 'Fire pit', 'Roll-up table', 'Stove', 'Cooler', 'First-aid kit'],
  'zh-TW': ['天幕', '營燈', '焚火台', '蛋捲桌', '卡式爐', '冰桶', '急救包'],
};

/** Tents in a ring around a shared tarp, each household with a row or two of group gear. */
function buildGroupRecord(householdCount, widthM, lengthM, language) {
  const households = buildHouseholds(
    Array.from({ length: householdCount }, (_, index) => householdNames[language][index % 5]),
  );
  const center = { x: widthM / 2, y: lengthM / 2 };
  const tents = households.map(({ id }, index) => {
    const variant = ['domeTent4', 'bellTent', 'tunnelTent'][index % 3];
    const angleRad = (2 * Math.PI * index) / householdCount;
    return buildItem({
      ...itemPresets[variant],
      variant,
      householdId: id,
      x: center.x - 0.36 * widthM * Math.cos(angleRad),
      y: center.y - 0.33 * lengthM * Math.sin(angleRad),
      rotation: Math.round(270 + (360 * index) / householdCount) % 360,
    });
  });
  return buildPlanRecord({
    name: language === 'en' ? 'Autumn in the hills' : '秋季團露',
    siteName: language === 'en' ? 'Terrace B' : 'B 區',
    nightCount: 2,
    outline: buildRectangle(widthM, lengthM),
    households,
    groupGear: gearNames[language].map((name, index) => ({
      id: randomUUID(),
      name,
      quantity: index === 1 ? 2 : 1,
      householdId: index < 6 ? households[index % householdCount].id : undefined,
    })),
    items: [
      ...tents,
      ...['zone', 'table', 'tarp'].map((kind, z) => buildItem({ kind, ...center, z })),
      buildItem({ ...itemPresets.firePit, variant: 'firePit', x: 0.9 * widthM, y: 0.5 * lengthM }),
      buildItem({ kind: 'shade', x: -0.5, y: 1 }),
      buildItem({ kind: 'shade', x: widthM + 30, y: 0 }),
    ],
  });
}

for (const [householdCount, widthM, lengthM] of [
  [1, 14, 9],
  [5, 22, 18],
  [12, 60, 30],
]) {
  defineScenario(`share a trip of ${householdCount} households`, async (scenario) => {
    const { page, t, language, capture } = scenario;
    const fetchTime = new Date('2027-06-19T09:00:00+08:00');
    const cache = buildWeatherCache(fetchTime, { outlook: createFakeOutlook(fetchTime) });
    await openShare(page, t, buildGroupRecord(householdCount, widthM, lengthM, language), [cache]);
    await capture(`share-households-${householdCount}`);
    await saveImage(page, t, `share-households-${householdCount}`, language);
  });
}

defineScenario('share a solo camp', async ({ page, t, language, capture }) => {
  const items = [
    { variant: 'soloTent', x: 1.2, y: 2 },
    { variant: 'soloTarp', x: 3.8, y: 2 },
    { variant: 'firePit', x: 3, y: 7 },
  ].map((item) => buildItem({ ...itemPresets[item.variant], ...item }));
  const chair = buildItem({ kind: 'chair', x: 3, y: 5.6 });
  const wind = { source: 'manual', fromDeg: 315, speedMs: 3 };
  await openShare(
    page,
    t,
    buildPlanRecord({ outline: buildRectangle(6, 8), wind, items: [...items, chair] }),
  );
  await capture('share-solo');
  await saveImage(page, t, 'share-solo', language);
});

defineScenario('share a crowded plan', async ({ page, t, language, capture }) => {
  const record = buildPlanRecord({
    name:
      language === 'en'
        ? 'Annual midsummer gathering of the Wednesday walking club 🏕️'
        : `🏕️${'二〇二七年夏至湖畔親子團露暨烤肉大會'.repeat(3)}`,
    siteName:
      language === 'en'
        ? 'Upper meadow behind the old water mill, pitches 12 to 19'
        : '南投縣魚池鄉日月潭湖畔露營區第三層草皮包區',
    outline: buildRectangle(49, 54),
    northBearing: 135,
    wind: { source: 'day', fromDeg: 270, speedMs: 3 },
    items: buildCrowdedItems(),
  });
  await openShare(page, t, record);
  await capture('share-crowded');
  await saveImage(page, t, 'share-crowded', language);
});

defineScenario('share an empty plan', async ({ page, t, capture }) => {
  await openShare(page, t, buildPlanRecord({ outline: [], lat: null, lon: null, siteName: '' }));
  await capture('share-empty');

  await page.evaluate(() => {
    HTMLCanvasElement.prototype.getContext = () => {
      throw new Error('Simulated capture failure');
    };
  });
  await tap(page, t('share.shareImage'));
  await page.getByText(t('share.errors.capture')).waitFor();
  await capture('share-error');
});

defineScenario('share an entry that is deleted meanwhile', async ({ page, t, capture }) => {
  const planText = readFixture('plan-v1.campplan');
  const plan = buildPlan({ siteName: JSON.parse(planText).plan.siteName });
  const entry = buildDiaryEntry({
    planSnapshot: { plan, items: [buildItem()] },
    notes: 'Breezy',
    visitDate: '2027-05-01',
  });
  await openApp(page, { data: { diary: [entry] } });
  await tap(page, t('common.tabs.diary'), 'tab');
  await page.getByRole('button', { name: /2027/ }).tap();
  await tap(page, t('common.share'));
  await capture('share-diary-entry');

  // A file opens above Share, and its plan's form links to the earlier visit to the same site.
  await page.evaluate((text) => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([text], 'plan.campplan'));
    window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  }, planText);
  await tap(page, t('planFile.import.confirm'));
  await tap(page, t('common.moreActions'));
  await tap(page, t('plans.menu.edit'));
  await page.getByRole('button', { name: /Breezy/ }).tap();
  await tap(page, t('diary.entry.delete'));
  await tap(page, t('common.delete'));
  await page.getByRole('heading', { name: t('plans.menu.edit') }).waitFor();
  await tap(page, t('common.back'));
  await tap(page, t('common.back'));
  await page.getByRole('heading', { name: t('diary.missing.title') }).waitFor();
  await capture('share-deleted');
});
