import { getWindAlignment } from '~/features/layoutCheck/util/wind';
import { translators } from '~/lib/i18n/translator';

import { createCanvasDriver } from './canvas';
import { pickDate } from './datePicker';
import { shareFile } from './files';
import { expect, fillField, openApp, tap, test } from './preview';
import { readStoredRecords, waitForStoredItems } from './storage';
import { tapHour } from './weatherSheet';

/** 20 × 16 m with a notch in its south-eastern corner. */
const concaveOutline = [
  { x: -5, y: -4 },
  { x: 15, y: -4 },
  { x: 15, y: 8 },
  { x: 7, y: 8 },
  { x: 7, y: 12 },
  { x: -5, y: 12 },
];
const starterItemCount = 15;
const t = translators['zh-TW'];
const packedNames = [t('items.variants.groupTarp'), t('gear.starter.items.pegs')];

test.use({ locale: 'zh-TW' });

test('three households plan a June trip in Traditional Chinese', async ({ page }) => {
  test.slow();
  await openApp(page, { query: { data: 'empty' } });
  const canvas = await createCanvasDriver(page);

  await test.step('create the plan from a pasted location', async () => {
    await tap(page, t('tutorial.skip'));
    await tap(page, t('plans.create'));
    await fillField(page, t('plans.form.name'), '夏至團露');
    await pickDate(
      page,
      t('plans.form.tripDate'),
      { from: '2027-06-26', to: '2027-06-20' },
      'zh-TW',
    );
    await fillField(page, t('placeSearch.label'), '24.0, 121.0');
    await expect(page.getByText(t('placeSearch.pinned', { lat: 24, lon: 121 }))).toBeVisible();
    await tap(page, t('common.save'));
  });

  await test.step('draw a concave pitch', async () => {
    await canvas.touchscreen.pinch(
      await canvas.toPagePixels({ x: 0, y: 4 }, { x: 10, y: 4 }),
      await canvas.toPagePixels({ x: 2.5, y: 4 }, { x: 7.5, y: 4 }),
    );
    for (const vertex of concaveOutline) await canvas.tap(vertex);
    await expect(page.getByText('288 m²')).toBeVisible();
    await tap(page, t('common.done'));
    await tap(page, t('starter.open'));
    await tap(page, t('starter.names.group'));
  });

  await test.step('escape the western sun', async () => {
    await tap(page, t('editor.modes.place'), 'radio');
    await tap(page, t('palette.groups.site'), 'radio');
    await tap(page, t('items.kinds.shade'));
    const tree = (await waitForStoredItems(page, starterItemCount + 1)).at(-1);
    await canvas.drag(tree, { x: -2, y: -2.5 });
    await tap(page, t('editor.toolbar.sun'));
    await tap(page, t('sun.shadeMap.title'));
    await tap(page, t('suggestion.findShade'));
    await page.getByRole('button', { name: /^移到位置 1：/ }).tap();
  });

  await test.step('orient to the forecast', async () => {
    await tap(page, t('editor.toolbar.weather'));
    await tapHour(page, '15:00');
    await expect(page.getByText('天幕低的一側朝東北')).toBeVisible();
    await tap(page, t('weather.advice.turn'));
    await tap(page, t('suggestion.turn.apply'));
    await expect(page.getByText(t('weather.advice.turned'))).toBeVisible();
  });

  await test.step('share the image', async () => {
    await tap(page, t('common.share'));
    await expect(page.getByRole('list', { name: t('share.options.showLegend') })).toContainText(
      '第 3 家',
    );
    const { content } = await shareFile(page, t('share.shareImage'));
    expect(content.toString('latin1', 1, 4)).toBe('PNG');
    await tap(page, t('common.back'));
  });

  await test.step('pack', async () => {
    await tap(page, t('common.moreActions'));
    await tap(page, t('plans.menu.checklist'));
    await tap(page, t('gear.starter.open'));
    for (const name of packedNames) await tap(page, name, 'checkbox');
    await tap(page, t('gear.starter.add', { count: 2 }));
    await expect(page.getByText('0 / 2').filter({ visible: true })).toBeVisible();
    for (const name of packedNames) await tap(page, name, 'checkbox');
    await tap(page, t('checklist.markReady'));
    await expect(page.getByText(t('checklist.planIsReady'))).toBeVisible();
  });

  await page.reload();

  await expect(page.getByRole('button', { name: /^夏至團露,.*準備好了$/ })).toBeVisible();
  await expect(page.getByText('2 / 2')).toBeVisible();
  const [{ plan, items }] = await readStoredRecords(page, 'plan');
  const shelters = items.filter(({ kind }) => kind === 'tent' || kind === 'tarp');
  expect(plan.outline).toEqual(concaveOutline);
  expect(shelters.map((item) => getWindAlignment(item, plan.wind, plan.northBearing))).toEqual(
    Array(4).fill('aligned'),
  );
});
