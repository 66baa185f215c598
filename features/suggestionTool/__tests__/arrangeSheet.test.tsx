import { screen } from '@testing-library/react-native';

import { checkLayout } from '~/features/layoutCheck';
import { buildItem, buildRectangle } from '~/test/builders';
import { getCanvasTexts, leaveEditor, openEditor, tapCanvas } from '~/test/canvas';
import { press } from '~/test/interactions';

const searchOptions = { timeout: 20_000 };
const overlappingItems = [buildItem(), buildItem({ kind: 'tarp' })];

async function openArrange(items, planOverrides = {}) {
  const services = await openEditor({ items, ...planOverrides });
  await press('Select', 'radio');
  await press('Arrange my camp');
  return services;
}

async function applyLayout(name = 'Use this layout') {
  await screen.findByRole('button', { name }, searchOptions);
  await press(name);
}

it('applies a layout that has no warning', async () => {
  const services = await openArrange(overlappingItems);

  await applyLayout();

  const { plan, items } = await leaveEditor(services);
  expect(checkLayout(plan, items)).toEqual([]);
});

it('is one undo step', async () => {
  const services = await openArrange(overlappingItems);
  await applyLayout();

  await press('Undo');

  expect((await leaveEditor(services)).items).toEqual(overlappingItems);
});

it('changes nothing when it is closed', async () => {
  const services = await openArrange(overlappingItems);
  await screen.findByRole('button', { name: 'Use this layout' }, searchOptions);

  await press('Close the panel');

  expect((await leaveEditor(services)).items).toEqual(overlappingItems);
});

it('drops a layout whose plan was changed by Undo', async () => {
  const services = await openEditor({ items: overlappingItems.slice(0, 1) });
  await tapCanvas(overlappingItems[0]);
  await press('Duplicate');
  await tapCanvas({ x: 9.8, y: 0.2 });
  await press('Arrange my camp');
  await screen.findByRole('button', { name: 'Use this layout' }, searchOptions);

  await press('Undo');
  await applyLayout();

  expect((await leaveEditor(services)).items).toHaveLength(1);
});

it('arranges a starter around the scenery of a plan that has no gear', async () => {
  const tree = buildItem({ kind: 'shade', x: 0, y: 0 });
  const services = await openArrange([tree]);
  await press('Solo', 'radio');

  await applyLayout();

  const { items } = await leaveEditor(services);
  expect(items[0]).toEqual(tree);
  expect(items.map(({ variant }) => variant)).toContain('soloTent');
});

it('gives a blank plan the pitch of the starter', async () => {
  const services = await openArrange([], { outline: [] });
  await press('Solo', 'radio');

  await applyLayout();

  expect((await leaveEditor(services)).plan.outline).toEqual(buildRectangle(6, 8));
});

it('previews the households of the group starter on the canvas', async () => {
  await openArrange([], { outline: [] });

  await press('Group', 'radio');
  await screen.findByRole('button', { name: 'Use this layout' }, searchOptions);

  expect(getCanvasTexts()).toEqual(expect.arrayContaining(['1', '2', '3']));
});

it('names a locked item whose warning stays', async () => {
  await openArrange([buildItem({ label: 'Cabin', x: 0, locked: true }), buildItem({ x: 7 })]);

  const text = 'Locked, so a warning stays: Cabin';
  expect(await screen.findByText(text, {}, searchOptions)).toBeOnTheScreen();
});

it('changes nothing when the search is cancelled', async () => {
  // No layout fits, so none arrives before Cancel.
  const items = [buildItem(), buildItem({ kind: 'car' })];
  const services = await openArrange(items, { outline: buildRectangle(4.5, 4.5) });

  await press('Cancel');

  expect(screen.queryByText('Trying layouts…')).toBeNull();
  expect((await leaveEditor(services)).items).toEqual(items);
});

it('stores the households of the group starter, the first as the user’s', async () => {
  const services = await openArrange([], { outline: buildRectangle(24, 20) });
  await press('Group', 'radio');

  await applyLayout();

  const { households, myHouseholdId } = (await leaveEditor(services)).plan;
  expect(households.map(({ id }) => id === myHouseholdId)).toEqual([true, false, false]);
});

it('undoes the households of the group starter on a plan that has a tree', async () => {
  const tree = buildItem({ kind: 'shade' });
  const services = await openArrange([tree], { outline: buildRectangle(24, 20) });
  await press('Group', 'radio');
  await applyLayout();

  await press('Undo');

  expect((await leaveEditor(services)).plan.households).toEqual([]);
});

it('names what is in the way, and applies the layout without it on request', async () => {
  const items = [buildItem(), buildItem({ kind: 'car' })];
  const services = await openArrange(items, { outline: buildRectangle(4.5, 4.5) });
  await screen.findByText('It fits without: Car', {}, searchOptions);

  await applyLayout('Remove and use this layout');

  expect((await leaveEditor(services)).items).toMatchObject([{ kind: 'tent' }]);
});

it.each([
  ['Everything is locked', [buildItem({ locked: true })], {}],
  ['Draw the site first', [buildItem()], { outline: [] }],
])('can say "%s"', async (expectedText, items, planOverrides) => {
  await openArrange(items, planOverrides);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
