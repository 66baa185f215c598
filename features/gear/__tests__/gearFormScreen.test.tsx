import { screen } from '@testing-library/react-native';

import { gearRecordType } from '~/features/gear';
import { buildGearItem } from '~/test/builders';
import { fillField, openTab, press } from '~/test/interactions';
import { readStoredRecords, renderApp } from '~/test/renderApp';

async function openForm(gearItem) {
  const services = await renderApp({ gear: gearItem ? [gearItem] : [] });
  await openTab('Gear');
  await press(gearItem?.name ?? 'Add gear');
  return services;
}

it('saves a new item with every field', async () => {
  const services = await openForm();

  await fillField('Name', ' Low chair ');
  await press('Furniture', 'radio');
  await press('Increase Quantity');
  await press('Chair', 'radio');
  await fillField('Width', '0,5');
  await fillField('Length', '0.6');
  await fillField('Height', '0.7');
  await fillField('Notes', 'Left leg is loose');
  await press('Save');

  expect(await screen.findByRole('button', { name: 'Low chair' })).toBeOnTheScreen();
  expect(await readStoredRecords(services, gearRecordType)).toMatchObject([
    {
      name: 'Low chair',
      category: 'furniture',
      quantity: 2,
      kind: 'chair',
      widthM: 0.5,
      lengthM: 0.6,
      heightM: 0.7,
      notes: 'Left leg is loose',
    },
  ]);
});

it('requires a name', async () => {
  await openForm();

  await press('Save');

  expect(await screen.findByText('Fill in this field')).toBeOnTheScreen();
});

it('edits an item without creating another', async () => {
  const tent = buildGearItem({ name: 'Dome tent' });
  const services = await openForm(tent);

  await fillField('Name', 'Old dome');
  await press('Save');

  await screen.findByRole('button', { name: 'Old dome' });
  expect(await readStoredRecords(services, gearRecordType)).toEqual([
    { ...tent, name: 'Old dome' },
  ]);
});

it('removes a height that was cleared', async () => {
  const services = await openForm(buildGearItem({ heightM: 2 }));

  await fillField('Height', '');
  await press('Save');

  await screen.findByText('1 item');
  expect((await readStoredRecords(services, gearRecordType))[0].heightM).toBeUndefined();
});

it('previews the footprint while it is typed', async () => {
  await openForm();

  await fillField('Width', '2.5');
  await fillField('Length', '6');

  expect(screen.getByLabelText('Preview: 2.5 × 6 m')).toBeOnTheScreen();
});

it('fills the sizes from a common type', async () => {
  await openForm();

  await press('Bell tent', 'radio');

  expect(screen.getByLabelText('Diameter')).toHaveDisplayValue('4');
});

it('follows the category with the canvas kind until one is chosen', async () => {
  await openForm();

  await press('Furniture', 'radio');

  expect(screen.getByRole('radio', { name: 'Table' })).toBeChecked();
});

it('asks before discarding typed text', async () => {
  await openForm();
  await fillField('Name', 'Lantern');

  await press('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
