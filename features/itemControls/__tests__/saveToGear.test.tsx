import { screen } from '@testing-library/react-native';

import { gearRecordType } from '~/features/gear';
import { buildItem } from '~/test/builders';
import { leaveEditor, openEditor } from '~/test/canvas';
import { press } from '~/test/interactions';
import { readStoredRecords } from '~/test/renderApp';

async function openOptions(item, name) {
  const services = await openEditor({ items: [buildItem({ x: 4, y: 4, ...item })] });
  for (const label of ['Check layout', 'All items (1)', name, 'Edit', `Options for ${name}`]) {
    await press(label);
  }
  return services;
}

it('stores a placed item as gear and links it', async () => {
  const services = await openOptions({ width: 2.4, length: 3.1 }, 'Tent');

  await press('Save to my gear');

  await screen.findByText('“Tent” is in your gear');
  const { items } = await leaveEditor(services);
  expect(await readStoredRecords(services, gearRecordType)).toMatchObject([
    { id: items[0].gearId, name: 'Tent', category: 'shelter', widthM: 2.4, lengthM: 3.1 },
  ]);
});

it('is not offered for a tree', async () => {
  await openOptions({ kind: 'shade' }, 'Tree');

  expect(screen.queryByRole('button', { name: 'Save to my gear' })).not.toBeOnTheScreen();
});
