import { createStarterGearItem, starterItems } from '~/features/gear/util/starterGear';

import { buildGearItem } from '../builders';
import { fillField, openApp, tap } from '../e2e/preview';
import { createTouchscreen, getCenter } from '../e2e/touch';
import { defineScenario } from './scenario';

defineScenario('gear library', async ({ page, t, capture }) => {
  await openApp(page, { data: {} });
  await tap(page, t('common.tabs.gear'), 'tab');
  await capture('gear-empty');

  await tap(page, t('gear.starter.open'));
  const nameKeys = [
    'items.variants.domeTent4',
    'items.variants.bellTent',
    'items.variants.hexaTarp',
    'gear.starter.items.pegs',
    'gear.starter.items.sleepingBag',
    'items.variants.cot',
    'items.variants.cooler',
    'gear.starter.items.chair',
  ];
  for (const [index, nameKey] of nameKeys.entries()) {
    await tap(page, t(nameKey), 'checkbox');
    if (index === 3) await capture('gear-starter-set');
  }
  await tap(page, t('gear.starter.add', { count: nameKeys.length }));
  await capture('gear-list');

  const name = t('items.variants.hexaTarp');
  const touchscreen = await createTouchscreen(page);
  const start = await getCenter(page.getByRole('button', { name, exact: true }));
  await touchscreen.dispatch('touchStart', [start]);
  await touchscreen.slide([start], [{ ...start, x: start.x - 135 }]);
  await capture('gear-swipe');
  await touchscreen.dispatch('touchEnd', []);
  await page.getByRole('button', { name: t('common.undo') }).waitFor();
  await capture('gear-undo');
  await tap(page, t('common.undo'));

  await tap(page, t('gear.actionsFor', { name }));
  await capture('gear-menu');
  await tap(page, t('common.close'));
  await fillField(page, t('gear.search'), 'kayak');
  await capture('gear-no-matches');
});

defineScenario('gear form', async ({ page, t, language, capture }) => {
  const name = language === 'en' ? 'Grandfather’s two-room canvas tunnel ten' : '帳'.repeat(40);
  const gearItem = buildGearItem({
    name,
    quantity: 99,
    notes: name,
    widthM: 30,
    lengthM: 12.25,
    kind: 'tent',
    variant: 'tipi',
  });
  await openApp(page, { data: { gear: [gearItem] } });
  await tap(page, t('common.tabs.gear'), 'tab');
  await capture('gear-longest-text');
  await tap(page, name);
  await capture('gear-form-edit');
  await page.getByRole('radiogroup', { name: t('gear.form.shape') }).scrollIntoViewIfNeeded();
  await capture('gear-form-chips');
  await tap(page, t('common.back'));

  await tap(page, t('gear.add'));
  await capture('gear-form-new');
  await fillField(page, t('gear.form.name'), t('gear.starter.items.pegs'));
  await page.getByText(t('gear.form.packedOnly')).scrollIntoViewIfNeeded();
  await capture('gear-form-packed-only');
  await fillField(page, t('gear.form.name'), '');
  await tap(page, t('items.variants.tunnelTent'), 'radio');
  await page.getByRole('textbox', { name: t('gear.form.notes') }).scrollIntoViewIfNeeded();
  await capture('gear-form-preset');

  await fillField(page, t('gear.form.name'), name);
  await fillField(page, t('items.width'), '350');
  await tap(page, t('common.save'));
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await capture('gear-form-error');
  await tap(page, t('common.back'));
  await page.getByText(t('common.discard.title')).waitFor();
  await capture('gear-form-discard');
});

defineScenario('starter set with everything owned', async ({ page, t, capture }) => {
  const gear = Object.entries(starterItems).flatMap(([category, items]) =>
    items.map((item) => createStarterGearItem(item, buildGearItem({ category }), t)),
  );
  await openApp(page, { data: { gear } });
  await tap(page, t('common.tabs.gear'), 'tab');
  await tap(page, t('gear.starter.open'));
  await page.getByText(t('gear.starter.allOwned')).waitFor();
  await capture('gear-starter-all-owned');
});

defineScenario('gear import', async ({ page, t, language, capture }) => {
  const names = ['pegs', 'mallet', 'stove', 'chair', 'lantern'].map((key) =>
    t(`gear.starter.items.${key}`),
  );
  const longName =
    language === 'en' ? 'Grandfather’s two-room canvas tunnel tent' : '帳'.repeat(41);
  await openApp(page, { data: { gear: [buildGearItem({ name: names[1] })] } });
  await tap(page, t('common.tabs.gear'), 'tab');
  await tap(page, t('gearImport.title'));
  await capture('gear-import');

  await fillField(page, t('gearImport.text.label'), '\uFFFD');
  await tap(page, t('gearImport.preview'));
  await capture('gear-import-error');

  const text = [longName, ...names.map((name) => `${name} x2`)].join('\n');
  await fillField(page, t('gearImport.text.label'), text);
  await tap(page, t('gearImport.preview'));
  await capture('gear-import-preview');
});
