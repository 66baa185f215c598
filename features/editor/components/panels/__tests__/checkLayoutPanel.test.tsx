import { fireEvent, screen } from '@testing-library/react-native';

import { buildItem } from '~/test/builders';
import { dragCanvas, leaveEditor, openEditor, tapCanvas } from '~/test/canvas';
import { fillField, press } from '~/test/interactions';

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

it('counts one overlap once', async () => {
  await openEditor({ items: [buildItem(), buildItem()] });

  await press('Select', 'radio');

  expect(screen.getByText('1 thing to check')).toBeOnTheScreen();
});

it('gives no count until the sun check has ended', async () => {
  await openEditor({ items: [buildItem({ kind: 'zone', x: 5 })] });

  await press('Select', 'radio');

  expect(screen.getByText('Checking…')).toBeOnTheScreen();
  expect(await screen.findByText('1 thing to check')).toBeOnTheScreen();
});

it('drops the western sun warning once the living area has moved into shade', async () => {
  const livingArea = buildItem({ kind: 'zone', x: 2, y: 4, width: 2, length: 2 });
  const tree = buildItem({ kind: 'shade', x: 7, y: 4, width: 5, length: 5, crownBaseM: 0 });
  await openEditor({ items: [livingArea, tree] });
  await press('Select', 'radio');
  await screen.findByText('1 thing to check');

  await dragCanvas(livingArea, { x: 8, y: 4 });
  await tapCanvas({ x: 1, y: 1 });

  expect(await screen.findByText('No warnings found')).toBeOnTheScreen();
});

it('checks for western sun again when the location changes', async () => {
  await openEditor({ items: [buildItem({ kind: 'zone', x: 5 })] });
  await screen.findByText('1 thing to check');

  await press('More actions');
  await press('Edit details');
  await fillField('Where?', '-80, 121');
  await press('Save');

  expect(await screen.findByText('No warnings found')).toBeOnTheScreen();
});

it('lists the items with a warning, the most serious first', async () => {
  await openCheckLayout({
    wind: { source: 'manual', fromDeg: 0, speedMs: 3 },
    items: [
      buildItem({ kind: 'car', x: 9 }),
      buildItem({ kind: 'zone', x: 5.2 }),
      buildItem({ x: 1, rotation: 180 }),
    ],
  });
  await screen.findByText('3 things to check');

  expect(getRowLabels()).toEqual([
    'Tent, Outside site, Door faces into the wind',
    expect.stringMatching(/^Living area, Western sun from \d\d:\d\d$/),
  ]);
});

it('lists an overlap once, with the name of the other item', async () => {
  await openCheckLayout({ items: [buildItem({ label: 'Lin' }), buildItem({ kind: 'car' })] });

  await press('Other items (1)');

  expect(screen.getAllByText(/^Overlaps/)).toHaveLength(1);
  expect(getRowLabels()).toEqual(['Car, Overlaps Lin']);
});

it('shows the row of an item that is selected on the canvas', async () => {
  const car = buildItem({ kind: 'car', x: 8 });
  await openCheckLayout({ items: [buildItem(), car] });

  await tapCanvas(car);

  expect(screen.getByRole('button', { name: 'Car' })).toBeSelected();
});

it('gives no all-clear while the outline cannot be closed', async () => {
  const draftVertices = [
    { x: 0, y: 0 },
    { x: 5, y: 0 },
  ];
  await openCheckLayout({ outline: [], draftVertices, items: [buildItem()] });

  expect(screen.getByText('The outline is not closed')).toBeOnTheScreen();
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

  await press('All items (1)');
  await press('Tent');
  await press('Edit');

  expect(screen.getByRole('button', { name: 'Options for Tent' })).toBeOnTheScreen();
});

it('moves and rotates an item without a drag', async () => {
  const services = await openCheckLayout({ items: [buildItem({ x: 3, y: 4 })] });

  await press('All items (1)');
  await press('Tent');
  await press('Move right');
  await press('Move up');
  await press('Rotate 15° clockwise');

  expect((await leaveEditor(services)).items).toMatchObject([{ x: 3.5, y: 3.5, rotation: 15 }]);
});

it('moves an item through the screen-reader actions of its row', async () => {
  const services = await openCheckLayout({ items: [buildItem({ y: 4 })] });
  await press('All items (1)');

  await fireEvent(screen.getByRole('button', { name: 'Tent' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'Move down' },
  });

  expect((await leaveEditor(services)).items).toMatchObject([{ y: 4.5 }]);
});

it('does not move a locked item', async () => {
  await openCheckLayout({ items: [buildItem({ locked: true })] });

  await press('All items (1)');
  await press('Tent');

  expect(screen.queryByRole('button', { name: 'Move left' })).not.toBeOnTheScreen();
});

it('keeps a row when its warning is resolved', async () => {
  await openCheckLayout({ items: [buildItem({ kind: 'car', x: 8 }), buildItem({ x: 1 })] });

  await press('Tent, Outside site');
  await press('Move right');

  expect(getRowLabels()).toEqual(['Tent']);
});
