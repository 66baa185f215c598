import { screen } from '@testing-library/react-native';

import { gearRecordType } from '~/features/gear';
import { buildGearItem } from '~/test/builders';
import { fillField, openTab, press } from '~/test/interactions';
import { readStoredRecords, renderApp } from '~/test/renderApp';

import { storeBatchSize } from '../store/useStoreGear';

async function openImport(gear = []) {
  const services = await renderApp({ gear });
  await openTab('Gear');
  await press('Import a list');
  return services;
}

async function previewText(text) {
  await fillField('Or paste a list', text);
  await press('Preview');
}

it('stores the rows of a file that the library lacks', async () => {
  const stove = buildGearItem({ name: 'Stove' });
  const services = await openImport([stove]);
  services.documentPicker.content = 'Item Name,Category,desc,qty\nstove,,,1\n營釘,,Steel,8';

  await press('Choose a file');
  await press('Add 1 item');

  await screen.findByRole('button', { name: '營釘' });
  expect(await readStoredRecords(services, gearRecordType)).toMatchObject([
    stove,
    { name: '營釘', category: 'shelter', quantity: 8, notes: 'Steel' },
  ]);
});

it('has nothing to add on a second import', async () => {
  await openImport();
  await previewText('Pegs x8');
  await press('Add 1 item');

  await press('Import a list');
  await previewText('Pegs x8');

  expect(await screen.findByText('You already have everything on this list.')).toBeOnTheScreen();
});

it('says how to save a Big5 file as UTF-8', async () => {
  const services = await openImport();
  services.documentPicker.content = Uint8Array.of(0xc0, 0xe7, 0xb0, 0x76, 0x2c, 0x38);

  await press('Choose a file');

  expect(await screen.findByText(/Big5.*“CSV UTF-8”/)).toBeOnTheScreen();
});

it('keeps the pasted text when going back from the preview', async () => {
  await openImport();
  await previewText('Pegs x8');

  await press('Back');

  expect(await screen.findByDisplayValue('Pegs x8')).toBeOnTheScreen();
});

it('adds only the remaining rows after a later batch failed', async () => {
  const services = await openImport();
  const rowCount = storeBatchSize + 2;
  await previewText(Array.from({ length: rowCount }, (_, index) => `Peg ${index}`).join('\n'));
  let writeCount = 0;
  services.keyValueStorage.shouldFailWrite = () => writeCount++ === storeBatchSize;
  await press(`Add ${rowCount} items`);

  await press('Add 2 items');

  await screen.findByText('Added 2 items');
  expect(await readStoredRecords(services, gearRecordType)).toHaveLength(rowCount);
});
