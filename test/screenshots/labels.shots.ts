import { itemPresets } from '~/lib/items/itemPresets';

import { buildHouseholds, buildItem, buildPlanRecord, buildRectangle } from '../builders';
import { createCanvasDriver, openPlan } from '../e2e/canvas';
import { openApp } from '../e2e/preview';
import { defineScenario } from './scenario';

const names = {
  en: ['The Lin family', 'Wang', 'Grandma and Grandpa', 'Chen'],
  'zh-TW': ['林家', '王小明一家人', '阿公阿嬤和兩個孫子', '陳家'],
};

/** `getFields(index)` gives the name or the household of one tent and one car. */
function buildGroupItems(getFields) {
  return [
    ...[0, 1, 2, 3].flatMap((index) => [
      buildItem({ x: 2.5 + 3.6 * index, y: 2.5, ...getFields(index) }),
      buildItem({ kind: 'car', x: 2 + 2.3 * index, y: 12, ...getFields(index) }),
    ]),
    ...[13, 16.5].map((x) => buildItem({ kind: 'tarp', x, y: 11.5 })),
    buildItem({ ...itemPresets.firePit, variant: 'firePit', x: 17, y: 3 }),
    buildItem({ ...itemPresets.domeTent2, variant: 'domeTent2', x: 19.8, y: 7.5 }),
  ];
}

defineScenario('labels: named tents and cars', async ({ page, language, capture }) => {
  const items = buildGroupItems((index) => ({ label: names[language][index] }));
  const record = buildPlanRecord({ outline: buildRectangle(20, 15), items });
  await openApp(page, { data: { plans: [record] } });
  await openPlan(page);
  await capture('labels-names');

  const canvas = await createCanvasDriver(page);
  await canvas.tap(items[3]);
  await capture('labels-selected');
});

defineScenario('labels: households', async ({ page, language, capture }) => {
  const households = buildHouseholds(names[language]);
  const items = buildGroupItems((index) => ({ householdId: households[index].id }));
  const record = buildPlanRecord({ outline: buildRectangle(20, 15), households, items });
  await openApp(page, { data: { plans: [record] } });
  await capture('labels-thumbnail');
  await openPlan(page);
  await capture('labels-households');
});
