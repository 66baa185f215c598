import { maxItemCount } from '~/features/plan/model/placedItem';
import { maxVertexCount } from '~/features/plan/util/outline';
import { getDirection } from '~/lib/geometry/angle';
import { scalePoint } from '~/lib/geometry/point';
import { itemPresets } from '~/lib/items/itemPresets';

import { buildItem, buildPlanRecord, buildRectangle } from '../builders';
import { createCanvasDriver, openPlan } from '../e2e/canvas';
import { fillField, openApp, tap } from '../e2e/preview';
import { defineScenario } from './scenario';

const outline = [
  { x: 0, y: 1 },
  { x: 8, y: 0 },
  { x: 13, y: 2 },
  { x: 13.5, y: 11 },
  { x: 10.5, y: 15 },
  { x: 0.5, y: 14.5 },
  { x: -1, y: 7.5 },
];

defineScenario('canvas: drawing an outline', async ({ page, t, capture }) => {
  await openApp(page, { data: { plans: [buildPlanRecord({ outline: [] })] } });
  await openPlan(page);
  const canvas = await createCanvasDriver(page);
  await capture('canvas-empty');

  const vertices = [
    { x: 0, y: 0.5 },
    { x: 6, y: -1 },
    { x: 10.5, y: 2 },
    { x: 9, y: 8.5 },
    { x: 1, y: 8 },
  ];
  for (const vertex of vertices) await canvas.tap(vertex);
  await canvas.tap({ x: 11, y: -1 });
  await capture('canvas-edges-cross');

  await canvas.tap(vertices[0]);
  await capture('canvas-outline');

  const [start, end] = await canvas.toPagePixels(vertices[3], { x: 7.5, y: 6 });
  await canvas.touchscreen.dispatch('touchStart', [start]);
  await canvas.touchscreen.slide([start], [end]);
  await capture('canvas-vertex-drag');
  await canvas.touchscreen.dispatch('touchCancel', []);

  await canvas.tap({ x: 5, y: 8.25 });
  await fillField(page, t('editor.edgeLength.label'), '0');
  await tap(page, t('common.save'));
  await capture('canvas-edge-length');
});

defineScenario('canvas: too few vertices and zero area', async ({ page, t, capture }) => {
  const draftVertices = [0, 4].map((x) => ({ x, y: 0 }));
  await openApp(page, { data: { plans: [buildPlanRecord({ outline: [], draftVertices })] } });
  await openPlan(page);
  await tap(page, t('common.done'));
  await capture('canvas-too-few-vertices');

  await (await createCanvasDriver(page)).tap({ x: 5.5, y: 0 });
  await tap(page, t('common.done'));
  await capture('canvas-zero-area');
});

defineScenario('canvas: too many vertices', async ({ page, capture }) => {
  const draftVertices = Array.from({ length: maxVertexCount }, (_, index) =>
    scalePoint(getDirection(3 * index), 6),
  );
  await openApp(page, { data: { plans: [buildPlanRecord({ outline: [], draftVertices })] } });
  await openPlan(page);
  await (await createCanvasDriver(page)).tap({ x: 0, y: 0 });
  await capture('canvas-too-many-vertices');
});

defineScenario('canvas: arranging items', async ({ page, t, capture }) => {
  const items = [
    buildItem({ label: 'Lin family', x: 3, y: 3.5, rotation: 345 }),
    buildItem({ variant: 'bellTent', shape: 'circle', width: 4, length: 4, x: 10.5, y: 5 }),
    buildItem({ kind: 'zone', x: 6, y: 8 }),
    buildItem({ kind: 'table', x: 6, y: 8 }),
    buildItem({ kind: 'chair', x: 6, y: 9 }),
    buildItem({ kind: 'tarp', x: 5.5, y: 8, z: 1 }),
    buildItem({ kind: 'car', x: 3.5, y: 13, rotation: 90, locked: true }),
    buildItem({ kind: 'shade', x: 13.5, y: 0.5 }),
  ];
  await openApp(page, { data: { plans: [buildPlanRecord({ outline, items })] } });
  await openPlan(page);
  const canvas = await createCanvasDriver(page);
  await capture('canvas-items');

  await canvas.tap(items[0]);
  await capture('canvas-selected');

  const [start, end] = await canvas.toPagePixels(items[0], { x: 4.4, y: 2.8 });
  await canvas.touchscreen.dispatch('touchStart', [start]);
  await canvas.touchscreen.slide([start], [{ x: end.x + 15, y: end.y }]);
  await capture('canvas-dragging');
  await canvas.touchscreen.dispatch('touchCancel', []);

  await canvas.drag(items[0], { x: 0.5, y: 3.5 });
  await canvas.drag(items[1], { x: 9, y: 6.5 });
  await capture('canvas-warnings');

  await canvas.tap(items[6]);
  await capture('canvas-locked');

  await tap(page, t('common.moreActions'));
  await capture('canvas-plan-menu');
});

defineScenario('canvas: a large site and north', async ({ page, t, capture }) => {
  const record = buildPlanRecord({
    outline: buildRectangle(60, 40),
    items: [buildItem({ x: 20, y: 15 })],
  });
  await openApp(page, { data: { plans: [record] } });
  await openPlan(page);
  await capture('canvas-large-site');

  await tap(page, t('editor.north.action'));
  await capture('canvas-north');
});

defineScenario('canvas: an outline that cannot be closed', async ({ page, t, capture }) => {
  const draftVertices = [0, 6].map((x) => ({ x, y: 0 }));
  const record = buildPlanRecord({ outline: [], draftVertices, items: [buildItem()] });
  await openApp(page, { data: { plans: [record] } });
  await openPlan(page);
  await tap(page, t('common.share'));
  await capture('canvas-open-outline-share');

  await tap(page, t('common.back'));
  await tap(page, t('editor.toolbar.saveToDiary'));
  await capture('canvas-open-outline-diary');
});

defineScenario('canvas: longest text', async ({ page, t, language, capture }) => {
  const text =
    language === 'en'
      ? 'The Featherstonehaugh-Cholmondeley family and their friends'
      : '王小明一家人和他們從小一起長大的好朋友們的客廳帳'.repeat(2);
  const items = [
    buildItem({ label: text, x: 1, y: 3, rotation: 180 }),
    buildItem({ ...itemPresets.firePit, variant: 'firePit', x: 3.5, y: 4 }),
    buildItem({ kind: 'zone', x: 8, y: 9 }),
  ];
  const wind = { source: 'manual', fromDeg: 330, speedMs: 12.5 };
  const record = buildPlanRecord({ name: text, siteName: text, outline, items, wind });
  await openApp(page, { data: { plans: [record] } });
  await openPlan(page, text);
  const canvas = await createCanvasDriver(page);
  await canvas.drag({ x: 9, y: 13 }, { x: 10, y: 14 });
  await capture('canvas-long-panned');

  await canvas.tap(items[0]);
  await capture('canvas-long-selected');

  await tap(page, t('editor.toolbar.sun'));
  await capture('canvas-long-sun');
});

defineScenario('canvas: a full plan', async ({ page, t, capture }) => {
  const items = Array.from({ length: maxItemCount }, (_, index) =>
    buildItem({ kind: 'chair', x: 1 + (index % 25), y: 1 + Math.floor(index / 25) }),
  );
  const plans = [buildPlanRecord({ outline: buildRectangle(26, 21), items })];
  await openApp(page, { data: { plans } });
  await openPlan(page);
  await tap(page, t('editor.modes.place'), 'radio');
  await tap(page, t('items.kinds.tent'));
  await capture('canvas-plan-full');
});
