import { randomUUID } from 'node:crypto';

import { buildHouseholds, buildItem, buildPlanRecord } from '../builders';
import { createCanvasDriver } from '../e2e/canvas';
import { pickFile } from '../e2e/files';
import { fillField, openApp, tap } from '../e2e/preview';
import { defineScenario } from './scenario';

const names = {
  en: ['Lin family', 'Mei and Jun', 'The Featherstonehaugh-Montgomery family', '', 'Hao'],
  'zh-TW': ['林家', '小美和阿俊', '住在新竹竹北的陳大哥一家人和兩隻柴犬', '', '阿豪'],
};
const gearNames = {
  en: ['Firewood', 'Water jug', 'Group tarp', 'Chair', 'Two-burner stove with a spare gas bottle'],
  'zh-TW': ['木柴', '水桶', '大天幕', '椅子', '雙口爐和備用的高山瓦斯罐以及擋風板'],
};

function buildGroupRecord(language) {
  const households = buildHouseholds(names[language]);
  const ownerIndexes = [-1, -1, 0, 0, 2];
  return buildPlanRecord({
    households,
    myHouseholdId: households[0].id,
    groupGear: gearNames[language].map((name, index) => ({
      id: randomUUID(),
      name,
      quantity: index === 3 ? 6 : 1,
      householdId: households[ownerIndexes[index]]?.id,
    })),
    items: [
      buildItem({ x: 2, y: 2, householdId: households[0].id }),
      buildItem({ x: 7, y: 2, householdId: households[1].id }),
      buildItem({ kind: 'table', x: 5, y: 6.5 }),
    ],
  });
}

const openPlan = (page) => page.getByRole('button', { name: /^Midsummer,/ }).tap();

defineScenario('start a group trip', async ({ page, t, capture }) => {
  await openApp(page, { data: { plans: [buildPlanRecord({ outline: [] })] } });
  await openPlan(page);
  await tap(page, t('common.moreActions'));
  await tap(page, t('group.title'));
  await capture('group-empty');

  await tap(page, t('common.back'));
  await tap(page, t('starter.open'));
  for (let count = 3; count < 8; count++) {
    await tap(page, t('common.increase', { label: t('starter.householdCount') }));
  }
  await capture('group-starter');

  await tap(page, t('starter.names.group'));
  await capture('group-canvas');

  await tap(page, t('panels.check.title'));
  await capture('group-check');
});

defineScenario('organise a group trip', async ({ page, t, language, capture }) => {
  const record = buildGroupRecord(language);
  await openApp(page, { data: { plans: [record] } });
  await openPlan(page);
  await page.getByRole('button', { name: t('group.householdCount', { count: 5 }) }).tap();
  await capture('group-households');

  await tap(page, `${names[language][1]}, ${t('items.householdName', { number: 2 })}`);
  await capture('group-household-dialog');

  await tap(page, t('common.close'));
  await tap(page, t('group.tabs.gear'), 'radio');
  await capture('group-gear');

  await tap(page, gearNames[language][0]);
  await capture('group-claim');

  await tap(page, t('common.close'));
  await tap(page, t('group.gear.add'));
  await fillField(page, t('group.name'), gearNames[language][0]);
  await capture('group-gear-dialog');

  await tap(page, t('group.add'));
  await tap(page, t('common.back'));
  await (await createCanvasDriver(page)).tap(record.items[0]);
  await page.getByRole('button', { name: names[language][0], expanded: false }).tap();
  await capture('group-item-options');

  await tap(page, t('common.share'));
  await capture('group-share');
});

defineScenario('import a group trip', async ({ page, t, language, capture }) => {
  const { plan, items } = buildGroupRecord(language);
  const text = JSON.stringify({ format: 'campplan', version: 1, plan, items });
  await openApp(page, { data: {} });
  await pickFile(page, t('planFile.import.action'), text);
  await tap(page, `${names[language][0]}, ${t('items.householdName', { number: 1 })}`, 'radio');
  await capture('group-import');
});

defineScenario('the sample group stay', async ({ page, t, language, capture }) => {
  await openApp(page);
  const name = language === 'en' ? /^Ridge campfire,/ : /^杉嶺營火夜,/;
  await page.getByRole('button', { name }).tap();
  await capture('group-sample');

  await page.getByRole('button', { name: t('group.householdCount', { count: 3 }) }).tap();
  await tap(page, t('group.tabs.gear'), 'radio');
  await capture('group-sample-gear');
});
