import { screen } from '@testing-library/react-native';

import { gearRecordType } from '~/features/gear';
import { buildGearItem } from '~/test/builders';
import { fillField, openTab, press } from '~/test/interactions';
import { readStoredRecords, renderApp } from '~/test/renderApp';

async function openForm(gearItem, settings = {}) {
  const services = await renderApp({ gear: gearItem ? [gearItem] : [], settings });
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

it('keeps the sizes when the selected kind is pressed', async () => {
  await openForm();
  await press('Bell tent', 'radio');

  await press('Tent', 'radio');

  expect(screen.getByLabelText('Diameter')).toHaveDisplayValue('4');
});

it('changes no stored value when opened and saved in feet', async () => {
  const tent = buildGearItem({ widthM: 2.7, lengthM: 4.05, heightM: 1.85 });
  const services = await openForm(tent, { lengthUnit: 'ft' });
  expect(screen.getByLabelText('Width')).toHaveDisplayValue('8.86');

  await press('Save');

  await screen.findByText('8.9 × 13.3 ft · 6.1 ft high');
  expect(await readStoredRecords(services, gearRecordType)).toEqual([tent]);
});

it('offers 4.05 m for a bare 405', async () => {
  await openForm();
  await fillField('Width', '405');

  await press(/4\.05 m/);

  expect(screen.getByLabelText('Width')).toHaveDisplayValue('4.05');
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
