import { randomUUID } from 'node:crypto';

import { createStarterGearItem, starterItems } from '~/features/gear/util/starterGear';

import { buildChecklist, buildGearItem, buildItem, buildPlanRecord } from '../builders';
import { fillField, openApp, tap } from '../e2e/preview';
import { longNames } from './longText';
import { defineScenario } from './scenario';

function buildLibrary(t) {
  const indexesByCategory = { shelter: [2, 8, 12], furniture: [0, 1], kitchen: [0, 1] };
  return Object.entries(indexesByCategory).flatMap(([category, indexes]) =>
    indexes.map((index) =>
      createStarterGearItem(starterItems[category][index], buildGearItem({ category }), t),
    ),
  );
}

async function openChecklist(page, t, data) {
  await openApp(page, { data });
  await tap(page, t('plans.card.checklist', { name: data.plans[0].plan.name }));
}

defineScenario('empty checklist', async ({ page, t, capture }) => {
  await openChecklist(page, t, { plans: [buildPlanRecord()] });
  await capture('checklist-empty');
});

defineScenario('checklist', async ({ page, t, language, capture }) => {
  const gear = buildLibrary(t);
  const plans = [buildPlanRecord({ items: [buildItem({ gearId: gear[0].id })] })];
  await openChecklist(page, t, { gear, plans });
  await capture('checklist-picker');

  await tap(page, t('checklist.picker.create'));
  await tap(page, t('common.moreActions'));
  await capture('checklist-menu');
  await page.getByRole('dialog').getByLabel(t('checklist.addOneOff')).tap();
  await tap(page, t('checklist.entry.add'));
  await capture('checklist-one-off-error');
  const oneOffName = language === 'en' ? 'Marshmallows and skewers for the kids' : '棉花糖';
  await fillField(page, t('gear.form.name'), oneOffName);
  await tap(page, t('gear.categories.kitchen'), 'radio');
  await capture('checklist-one-off');
  await tap(page, t('checklist.entry.add'));

  const names = [...gear.map(({ name }) => name), oneOffName];
  for (const name of [names[0], names[1], names[5]]) await tap(page, name, 'checkbox');
  await capture('checklist-packing');
  await tap(page, t('checklist.reset.action'));
  await capture('checklist-reset');
  await tap(page, t('common.cancel'));

  for (const name of [...names.slice(2, 5), ...names.slice(6)]) await tap(page, name, 'checkbox');
  await capture('checklist-finished');
  await tap(page, t('checklist.markReady'));
  await tap(page, t('checklist.filters.unpacked'), 'radio');
  await capture('checklist-ready');
});

defineScenario('checklist with long text', async ({ page, t, language, capture }) => {
  const name = longNames[language].name.slice(0, 40).trim();
  const checklists = [buildChecklist({ entries: [{ name, quantity: 99 }] })];
  await openApp(page, { data: { plans: [buildPlanRecord(longNames[language])], checklists } });
  await page.getByRole('button', { name: t('plans.card.checklist', longNames[language]) }).tap();
  await capture('checklist-long-text');

  await tap(page, t('checklist.editEntry', { name }));
  await capture('checklist-entry-edit');
  await fillField(page, t('gear.form.quantity'), '0');
  await tap(page, t('common.save'));
  await capture('checklist-entry-error');
});

defineScenario('checklist from another trip', async ({ page, t, language, capture }) => {
  const gear = buildLibrary(t);
  const earlier = buildPlanRecord({ id: randomUUID(), name: longNames[language].name });
  const entries = gear.map(({ id, name, category }) => ({ gearId: id, name, category }));
  await openChecklist(page, t, {
    gear,
    plans: [buildPlanRecord({ items: [buildItem()] }), earlier],
    checklists: [buildChecklist({ planId: earlier.plan.id, entries })],
  });
  await tap(page, t('checklist.source.open'));
  await capture('checklist-sources');

  await page.getByRole('dialog').getByLabel(earlier.plan.name).tap();
  await tap(page, gear[0].name, 'checkbox');
  await tap(page, t('checklist.editEntry', { name: gear[0].name }));
  await tap(page, t('common.remove'));
  await capture('checklist-remove-packed');
});
