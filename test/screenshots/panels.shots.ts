import { itemPresets } from '~/lib/items/itemPresets';

import { buildGearItem, buildItem, buildPlanRecord, buildRectangle } from '../builders';
import { createCanvasDriver, openPlan } from '../e2e/canvas';
import { fillField, openApp, tap } from '../e2e/preview';
import { defineScenario } from './scenario';

function buildPreset(variant, overrides) {
  const { typicalGuyLineMarginM: _margin, ...preset } = itemPresets[variant];
  return buildItem({ ...preset, variant, ...overrides });
}

defineScenario('Outline and Place sheets', async ({ page, t, capture }) => {
  await openApp(page, { data: { plans: [buildPlanRecord({ outline: [] })] } });
  await openPlan(page);
  const canvas = await createCanvasDriver(page);
  await capture('panels-outline-empty');
  await tap(page, t('starter.open'));
  await capture('panels-starters');
  await tap(page, t('common.close'));

  await tap(page, t('panels.outline.rectangle'));
  await capture('panels-outline-rectangle');
  await fillField(page, t('items.width'), '');
  await tap(page, t('panels.outline.applyRectangle'));
  await capture('panels-outline-rectangle-error');
  await fillField(page, t('items.width'), '10');
  await tap(page, t('panels.outline.applyRectangle'));
  await capture('panels-outline-closed');
  await canvas.tap({ x: 10, y: 0 });
  await capture('panels-outline-corner');
  await tap(page, t('panels.outline.listCorners'));
  await tap(page, t('panels.outline.addCorner'));
  await tap(page, t('panels.check.move.right'));
  await capture('panels-outline-corner-list');
  await tap(page, t('common.close'));

  await tap(page, t('common.done'));
  await capture('panels-place-items');
  await tap(page, t('palette.groups.gear'), 'radio');
  await capture('panels-place-no-gear');

  await tap(page, t('editor.modes.select'), 'radio');
  await capture('panels-select-empty');
  await tap(page, t('starter.open'));
  await capture('panels-starters-own-outline');
  await tap(page, t('starter.names.family'));
  await capture('panels-select-family');

  await tap(page, t('common.undo'));
  await tap(page, t('editor.modes.outline'), 'radio');
  await tap(page, t('panels.outline.startOver'));
  await tap(page, t('starter.open'));
  await tap(page, t('starter.names.group'));
  await capture('panels-select-group');
});

defineScenario('Inspector and Check layout', async ({ page, t, language, capture }) => {
  const label = language === 'en' ? 'Lin family' : '林家';
  const tent = buildItem({ label, x: 1.5, y: 2.5, rotation: 345, color: 'orange' });
  const record = buildPlanRecord({
    wind: { source: 'manual', fromDeg: 135, speedMs: 6 },
    items: [
      tent,
      buildItem({ kind: 'zone', x: 7, y: 2.5 }),
      buildPreset('hexaTarp', { x: 7, y: 2.5, rotation: 135, width: 3, length: 3, z: 1 }),
      buildPreset('firePit', { x: 5, y: 6 }),
      buildItem({ kind: 'chair', x: 6.2, y: 6.5, locked: true }),
    ],
  });
  const gear = [
    buildGearItem({ name: 'Amenity Dome M with the long porch', widthM: 2.8, lengthM: 5.05 }),
    buildGearItem({ name: '蛋捲桌', category: 'furniture' }),
  ];
  await openApp(page, { data: { plans: [record], gear } });
  await openPlan(page);
  const canvas = await createCanvasDriver(page);

  await tap(page, t('editor.modes.place'), 'radio');
  await tap(page, t('palette.groups.gear'), 'radio');
  await capture('panels-place-gear');

  await tap(page, t('editor.modes.select'), 'radio');
  await tap(page, t('panels.check.title'));
  await capture('panels-check');
  await page.getByRole('button', { name: new RegExp(`^${label} ·`) }).tap();
  await capture('panels-check-selected');

  await tap(page, t('common.edit'));
  await capture('panels-inspector');
  await tap(page, t('panels.inspector.size'));
  await fillField(page, t('items.width'), '45');
  await tap(page, t('common.save'));
  await capture('panels-inspector-size-error');
  await fillField(page, t('items.width'), '2.7');
  await tap(page, t('common.save'));

  await tap(page, t('panels.inspector.options', { name: `${label} · ${t('items.kinds.tent')}` }));
  await capture('panels-inspector-options');
  await tap(page, t('panels.inspector.guyLines'), 'switch');
  await page.getByRole('button', { name: t('panels.inspector.forward') }).scrollIntoViewIfNeeded();
  await capture('panels-inspector-options-end');
  await tap(page, t('gear.saveFromCanvas'));
  await capture('panels-inspector-toast');
  await tap(page, t('panels.inspector.rename'));
  await page.getByRole('textbox').tap();
  await capture('panels-inspector-label');
  await tap(page, t('common.close'));

  await tap(page, t('panels.inspector.closeOptions'));
  await canvas.tap({ x: 6.2, y: 6.5 });
  await capture('panels-inspector-locked');
});

defineScenario('Site features', async ({ page, t, language, capture }) => {
  const record = buildPlanRecord({
    outline: buildRectangle(14, 10),
    items: [
      buildPreset('road', { x: 7, y: 11.6, width: 18 }),
      buildPreset('deck', { x: 3.5, y: 3 }),
      buildPreset('wetGround', { x: 7.5, y: 7.5 }),
      buildPreset('building', { x: 16.5, y: 2, rotation: 90 }),
      buildPreset('wall', { x: -0.4, y: 6, rotation: 90 }),
      buildPreset('waterTap', { x: 15, y: 5.5 }),
      buildPreset('powerPoint', { x: 0.8, y: 9 }),
      buildPreset('note', { x: 3.5, y: 7.5, label: language === 'en' ? 'Ant nest' : '有螞蟻窩' }),
      buildPreset('domeTent4', { x: 3.5, y: 3 }),
      buildPreset('rooftopTentCar', { x: 12.5, y: 4 }),
      buildPreset('awning', { x: 10.3, y: 4, rotation: 90 }),
    ].map((item, z) => ({ ...item, z })),
  });
  await openApp(page, { data: { plans: [record] } });
  await openPlan(page);

  await tap(page, t('editor.modes.place'), 'radio');
  await tap(page, t('palette.groups.site'), 'radio');
  await tap(page, t('palette.treeRow.title'));
  await capture('panels-tree-row');
  await tap(page, t('palette.treeRow.submit'));
  await capture('panels-site-features');
  await tap(page, t('items.kinds.shade'));
  await tap(page, t('panels.inspector.size'));
  await capture('panels-tree-size');
  await tap(page, t('common.close'));
  await tap(page, t('items.variants.waterTap'));
  await capture('panels-place-selected');
});

defineScenario('Inspector of a living area abroad', async ({ page, t, capture }) => {
  const livingArea = buildItem({ kind: 'zone', x: 5 });
  const stay = { tripDate: '2027-10-30', nightCount: 2 };
  const record = buildPlanRecord({ ...stay, lat: 35.7, lon: 139.7, items: [livingArea] });
  await openApp(page, { data: { plans: [record] } });
  await openPlan(page);
  await (await createCanvasDriver(page)).tap(livingArea);
  await capture('panels-inspector-western-sun');
  await tap(page, t('panels.inspector.size'));
  await capture('panels-living-area-size');
});
