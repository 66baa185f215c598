import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import { buildGearItem, buildItem } from '~/test/builders';
import { leaveEditor, openEditor, tapCanvas } from '~/test/canvas';
import { fillField, press } from '~/test/interactions';

async function inspectItem(overrides, { otherItems = [], gear = [] } = {}) {
  const item = buildItem(overrides);
  const services = await openEditor({ items: [item, ...otherItems] }, { gear });
  await tapCanvas(item);
  return services;
}

async function readSavedItem(services) {
  return (await leaveEditor(services)).items[0];
}

it('says where the door faces', async () => {
  await inspectItem({ rotation: 90 });

  expect(screen.getByText('3 × 3 m · door faces W')).toBeOnTheScreen();
});

it('names the warning of an item that is outside', async () => {
  await inspectItem({ x: 0 });

  expect(screen.getByText('Outside site')).toBeOnTheScreen();
});

describe('typed sizes', () => {
  it('are saved', async () => {
    const services = await inspectItem();

    await press('Size');
    await fillField('Width', '2,75');
    await fillField('Height', '2 m');
    await press('Save');

    expect(await readSavedItem(services)).toMatchObject({ width: 2.75, length: 3, heightM: 2 });
  });

  it('keep a circle round', async () => {
    const services = await inspectItem({ kind: 'shade' });

    await press('Size');
    await fillField('Diameter', '6');
    await press('Save');

    expect(await readSavedItem(services)).toMatchObject({ width: 6, length: 6 });
  });

  it('have no height for a living area', async () => {
    await inspectItem({ kind: 'zone' });

    await press('Size');

    expect(screen.queryByLabelText('Height')).not.toBeOnTheScreen();
  });

  it('include where the branches of a tree start', async () => {
    const services = await inspectItem({ kind: 'shade' });

    await press('Size');
    await fillField('Branches start at', '350 cm');
    await press('Save');

    expect((await readSavedItem(services)).crownBaseM).toBe(3.5);
  });

  it('refuse branches above the top of the tree', async () => {
    await inspectItem({ kind: 'shade' });

    await press('Size');
    await fillField('Branches start at', '9');
    await press('Save');

    expect(await screen.findByText(/must start below the top/)).toBeOnTheScreen();
  });

  it('show the range when outside it', async () => {
    await inspectItem();

    await press('Size');
    await fillField('Length', '31');
    await press('Save');

    expect(await screen.findByText('Enter a length from 0.2 to 30 m')).toBeOnTheScreen();
  });

  it('stay in the dialog when the user declines to discard them', async () => {
    await inspectItem();

    await press('Size');
    await fillField('Width', '4.2');
    await press('Close');
    await press('Keep editing');

    expect(screen.getByLabelText('Width')).toHaveDisplayValue('4.2');
  });
});

it('rotates anticlockwise past zero', async () => {
  const services = await inspectItem();

  await press('Rotate 15° anticlockwise');

  expect((await readSavedItem(services)).rotation).toBe(345);
});

it('saves a typed rotation in whole degrees', async () => {
  const services = await inspectItem();

  await press('Size');
  await fillField('Rotation', '37.4');
  await press('Save');

  expect((await readSavedItem(services)).rotation).toBe(37);
});

it('saves a trimmed label', async () => {
  const services = await inspectItem();

  await press('Options for Tent');
  await press('Rename');
  await fillField('Label', ' 林家 ');
  await press('Save');

  expect((await readSavedItem(services)).label).toBe('林家');
});

it('duplicates the item', async () => {
  const services = await inspectItem({ label: 'Ours' });

  await press('Duplicate');

  expect((await leaveEditor(services)).items).toMatchObject([{ label: 'Ours' }, { label: 'Ours' }]);
});

it('deletes the item', async () => {
  const services = await inspectItem();

  await press('Delete');

  expect((await leaveEditor(services)).items).toEqual([]);
});

describe('the options page', () => {
  it.each([
    ['Sky blue', 'radio', { color: 'blue' }],
    ['Bell tent', 'radio', { variant: 'bellTent', shape: 'circle', width: 4, heightM: 2.5 }],
    ['Guy lines', 'switch', { guyLineMarginM: 1 }],
    ['Casts a shadow', 'switch', { castsShadow: false }],
    ['Lock in place', 'switch', { locked: true }],
  ])('saves the choice of "%s"', async (name, role, expected) => {
    const services = await inspectItem();

    await press('Options for Tent');
    await press(name, role);

    expect(await readSavedItem(services)).toMatchObject(expected);
  });

  it('keeps the real size of library gear when its type changes', async () => {
    const gearItem = buildGearItem();
    const services = await inspectItem({ gearId: gearItem.id, width: 2.4 }, { gear: [gearItem] });

    await press('Options for Tent');
    await press('Tunnel tent', 'radio');

    expect(await readSavedItem(services)).toMatchObject({ variant: 'tunnelTent', width: 2.4 });
  });

  it('offers Undo when a round type replaces a typed length', async () => {
    const services = await inspectItem({ width: 2.4, length: 3.1 });

    await press('Options for Tent');
    await press('Bell tent', 'radio');
    await screen.findByText('Size changed to ø 2.4 m');
    await fireEvent.press(screen.getAllByRole('button', { name: 'Undo' }).at(-1));

    expect(await readSavedItem(services)).toMatchObject({ shape: 'rect', width: 2.4, length: 3.1 });
  });

  it('warns when longer guy lines reach outside the site', async () => {
    await inspectItem({ guyLineMarginM: 1.5 });

    await press('Options for Tent');
    await press('Increase Distance to pegs');

    expect(screen.getByText('Pegs fall outside the site')).toBeOnTheScreen();
  });

  it('switches the rotate handle to free rotation', async () => {
    await inspectItem();

    await press('Options for Tent');
    await press('Rotate in 15° steps', 'switch');

    expect(screen.getByRole('switch', { name: 'Rotate in 15° steps' })).not.toBeChecked();
  });

  it('turns a living area without its furniture when that is switched off', async () => {
    const otherItems = [buildItem({ kind: 'chair', x: 4.5, y: 5 })];
    const services = await inspectItem({ kind: 'zone' }, { otherItems });

    await press('Options for Living area');
    await press('Move furniture with it', 'switch');
    await press('Back to size and rotation');
    await press('Rotate 15° clockwise');

    expect((await leaveEditor(services)).items).toMatchObject([
      { rotation: 15 },
      { x: 4.5, y: 5, rotation: 0 },
    ]);
  });

  it('brings the item forward', async () => {
    const id = randomUUID();
    const otherItems = [buildItem({ kind: 'tarp', z: 1 })];
    const services = await inspectItem({ id, kind: 'table' }, { otherItems });

    await press('Options for Table');
    await press('Bring forward');

    expect((await leaveEditor(services)).items).toMatchObject([{ z: 0 }, { id, z: 1 }]);
  });
});

describe('a locked item', () => {
  it('cannot be resized or rotated', async () => {
    await inspectItem({ locked: true });

    expect(screen.queryByRole('button', { name: /^(Size|Rotate)/ })).not.toBeOnTheScreen();
  });

  it('is kept when its deletion is not confirmed', async () => {
    const services = await inspectItem({ locked: true });

    await press('Delete');
    await press('Cancel');

    expect((await leaveEditor(services)).items).toHaveLength(1);
  });

  it('is unlocked with one tap', async () => {
    const services = await inspectItem({ locked: true });

    await press('Unlock');

    expect((await readSavedItem(services)).locked).toBeUndefined();
  });
});
