import { fireEvent, screen } from '@testing-library/react-native';

import { buildItem } from '~/test/builders';
import { leaveEditor, openEditor } from '~/test/canvas';
import { press } from '~/test/interactions';

async function openCheckLayout(overrides) {
  const services = await openEditor(overrides);
  await press('Select', 'radio');
  await press('Check layout');
  return services;
}

function getRowLabels() {
  return screen
    .getAllByRole('button', { name: /^(Tent|Car|Living area)/ })
    .map((row) => row.props.accessibilityLabel);
}

it('counts the warnings while nothing is selected', async () => {
  await openEditor({ items: [buildItem(), buildItem()] });

  await press('Select', 'radio');

  expect(screen.getByText('2 things to check')).toBeOnTheScreen();
});

it('lists every item, the most serious warning first', async () => {
  await openCheckLayout({
    wind: { source: 'manual', fromDeg: 0, speedMs: 3 },
    items: [
      buildItem({ kind: 'car', x: 8 }),
      buildItem({ kind: 'zone', x: 5 }),
      buildItem({ x: 1, rotation: 180 }),
    ],
  });

  expect(getRowLabels()).toEqual([
    'Tent, Outside site, Door faces into the wind',
    expect.stringMatching(/^Living area, Western sun from \d\d:\d\d$/),
    'Car',
  ]);
});

it('says that it found no warning, and that its checks are rules of thumb', async () => {
  await openCheckLayout({ items: [buildItem()] });

  expect(screen.getByText('No warnings found')).toBeOnTheScreen();
  expect(screen.getByText(/rules of thumb/)).toBeOnTheScreen();
});

it('says which checks need a location or a wind', async () => {
  await openCheckLayout({ lat: null, lon: null, items: [buildItem()] });

  expect(screen.getByText(/Add a location/)).toBeOnTheScreen();
  expect(screen.getByText(/Choose a wind/)).toBeOnTheScreen();
});

it('opens the inspector of the tapped item', async () => {
  await openCheckLayout({ items: [buildItem()] });

  await press('Tent');
  await press('Edit');

  expect(screen.getByRole('button', { name: 'Rename Tent' })).toBeOnTheScreen();
});

it('moves and rotates an item without a drag', async () => {
  const services = await openCheckLayout({ items: [buildItem({ x: 3, y: 4 })] });

  await press('Tent');
  await press('Move right');
  await press('Move up');
  await press('Rotate 15° clockwise');

  expect((await leaveEditor(services)).items).toMatchObject([{ x: 3.5, y: 3.5, rotation: 15 }]);
});

it('moves an item through the screen-reader actions of its row', async () => {
  const services = await openCheckLayout({ items: [buildItem({ y: 4 })] });

  await fireEvent(screen.getByRole('button', { name: 'Tent' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'Move down' },
  });

  expect((await leaveEditor(services)).items).toMatchObject([{ y: 4.5 }]);
});

it('does not move a locked item', async () => {
  await openCheckLayout({ items: [buildItem({ locked: true })] });

  await press('Tent · Locked');

  expect(screen.getByRole('button', { name: 'Move left' })).toBeDisabled();
});

it('keeps the order of the rows when a warning is resolved', async () => {
  await openCheckLayout({ items: [buildItem({ kind: 'car', x: 8 }), buildItem({ x: 1 })] });

  await press('Tent, Outside site');
  await press('Move right');

  expect(getRowLabels()).toEqual(['Tent', 'Car']);
});
