import { fireEvent, screen } from '@testing-library/react-native';

import { buildGearItem, buildItem, buildRectangle } from '~/test/builders';
import { leaveEditor, openEditor } from '~/test/canvas';
import { fillField, press } from '~/test/interactions';

async function openPlacePanel(overrides, data) {
  const services = await openEditor(overrides, data);
  await press('Place', 'radio');
  return services;
}

it('places each kind at its default size, without a choice of group', async () => {
  const services = await openPlacePanel();

  for (const name of ['Tent', 'Tarp', 'Tree', 'Table', 'Chair', 'Car', 'Living area']) {
    await press(name);
  }

  const { items } = await leaveEditor(services);
  expect(items.map(({ kind, width, length, heightM }) => [kind, width, length, heightM])).toEqual([
    ['tent', 3, 3, 1.8],
    ['tarp', 4, 4, 2.2],
    ['shade', 4, 4, 8],
    ['table', 1.2, 0.7, 0.7],
    ['chair', 0.6, 0.6, 0.8],
    ['car', 1.8, 4.6, 1.6],
    ['zone', 5, 4, 0],
  ]);
});

describe('two taps', () => {
  async function pressTwice(name, intervalMs) {
    for (const timeStamp of [1000, 1000 + intervalMs]) {
      await fireEvent.press(await screen.findByRole('button', { name }), { timeStamp });
    }
  }

  it.each([
    ['Tent', 150, 1],
    ['Tent', 400, 2],
    ['Chair', 150, 2],
  ])('on %s, %i ms apart, place %i', async (name, intervalMs, expectedCount) => {
    const services = await openPlacePanel();

    await pressTwice(name, intervalMs);

    expect((await leaveEditor(services)).items).toHaveLength(expectedCount);
  });

  it('on Duplicate, 150 ms apart, add one copy', async () => {
    const services = await openPlacePanel();
    await press('Tent');
    await press('Select', 'radio');

    await pressTwice('Duplicate', 150);

    expect((await leaveEditor(services)).items).toHaveLength(2);
  });
});

it('places a custom circle', async () => {
  const services = await openPlacePanel();

  await press('Living', 'radio');
  await press('Circle');

  expect((await leaveEditor(services)).items).toMatchObject([{ kind: 'custom', shape: 'circle' }]);
});

it('places a preset as a variant of its kind', async () => {
  const services = await openPlacePanel();

  await press('Cars', 'radio');
  await press('Van');

  expect((await leaveEditor(services)).items).toMatchObject([
    { kind: 'car', variant: 'van', width: 2, length: 5.2 },
  ]);
});

it('sizes a new item without a change of mode', async () => {
  const services = await openPlacePanel();

  await press('Tent');
  await press('Size');
  await fillField('Width', '240 cm');
  await press('Save');

  expect(screen.getByRole('radio', { name: 'Place' })).toBeChecked();
  expect((await leaveEditor(services)).items).toMatchObject([{ width: 2.4 }]);
});

it('asks for the text of a new note', async () => {
  const services = await openPlacePanel();

  await press('Site', 'radio');
  await press('Note');
  await fillField('Text', 'Ants here');
  await press('Save');

  expect((await leaveEditor(services)).items).toMatchObject([
    { variant: 'note', label: 'Ants here', castsShadow: false },
  ]);
});

describe('a row of trees', () => {
  async function placeRow() {
    const services = await openPlacePanel();
    await press('Site', 'radio');
    await press('Row of trees');
    await press('Left', 'radio');
    await fillField('Number of trees', '3');
    await press('Place trees');
    return services;
  }

  it('stands along the chosen side', async () => {
    const { items } = await leaveEditor(await placeRow());

    expect(items).toMatchObject([7, 4, 1].map((y) => ({ kind: 'shade', x: -1, y })));
  });

  it('is one undo step', async () => {
    const services = await placeRow();

    await press('Undo');

    expect((await leaveEditor(services)).items).toEqual([]);
  });
});

describe('My gear', () => {
  it('places a gear item with its name and dimensions', async () => {
    const gearItem = buildGearItem({ name: 'Old faithful', widthM: 2.4, lengthM: 2.1 });
    const services = await openPlacePanel({}, { gear: [gearItem] });

    await press('My gear', 'radio');
    await press('Old faithful');

    expect((await leaveEditor(services)).items).toMatchObject([
      { label: 'Old faithful', gearId: gearItem.id, width: 2.4, length: 2.1 },
    ]);
  });

  it('leads from an empty library to the gear form', async () => {
    await openPlacePanel();

    await press('My gear', 'radio');
    await press('Add gear');

    expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
  });
});

describe('starter layouts', () => {
  it('bring their own pitch to a plan without an outline', async () => {
    const services = await openPlacePanel({ outline: [] });

    await press('Starter layouts');
    await press('Group');

    expect((await leaveEditor(services)).plan.outline).toEqual(buildRectangle(18, 10));
  });

  it('keep an outline that the user drew', async () => {
    const services = await openPlacePanel({ outline: buildRectangle(13, 11) });

    await press('Starter layouts');
    await press('Family');

    const { plan, items } = await leaveEditor(services);
    expect(plan.outline).toEqual(buildRectangle(13, 11));
    expect(items).not.toEqual([]);
  });

  it('say when one is too big for the outline', async () => {
    await openPlacePanel();

    await press('Starter layouts');

    expect(screen.getByRole('button', { name: 'Group' })).toBeDisabled();
    expect(screen.getByText('Too big for your site. It needs about 18 × 10 m.')).toBeOnTheScreen();
  });

  it('are not offered once the plan has an item', async () => {
    await openPlacePanel({ items: [buildItem()] });

    expect(screen.queryByRole('button', { name: 'Starter layouts' })).not.toBeOnTheScreen();
  });
});
