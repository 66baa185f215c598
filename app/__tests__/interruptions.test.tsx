import { act, screen } from '@testing-library/react-native';

import { planRecordType } from '~/features/plan';
import { buildItem, defaultPlanId } from '~/test/builders';
import { dragCanvas, openEditor } from '~/test/canvas';
import { fillField, openTab, press } from '~/test/interactions';
import { readFixture } from '~/test/readFixture';
import { readStoredRecords, renderApp } from '~/test/renderApp';

const planFileText = readFixture('plan-v1.campplan');
const backupText = readFixture('backup-v1.campbackup');

async function receiveFile(services, text) {
  await act(async () => services.incomingFiles.receive(text));
}

async function openAndMoveTent() {
  const services = await openEditor({ items: [buildItem({ x: 3, y: 4 })] });
  await dragCanvas({ x: 3, y: 4 }, { x: 5, y: 4 });
  return services;
}

async function readEditedItems(services) {
  const records = await readStoredRecords(services, planRecordType);
  return records.find(({ plan }) => plan.id === defaultPlanId).items;
}

it('keeps an edit that a plan file interrupts within the autosave delay', async () => {
  const services = await openAndMoveTent();

  await receiveFile(services, planFileText);
  await press('Import');

  expect(await readEditedItems(services)).toMatchObject([{ x: 5 }]);
});

it('keeps an edit that a backup interrupts within the autosave delay', async () => {
  const services = await openAndMoveTent();

  await receiveFile(services, backupText);
  await press('Import');
  await press('Done');

  expect(await readEditedItems(services)).toMatchObject([{ x: 5 }]);
});

it('keeps typed text under a plan file that is opened and closed', async () => {
  const services = await renderApp();
  await press('New plan');
  await fillField('Name', 'Lakeside');

  await receiveFile(services, planFileText);
  await screen.findByRole('button', { name: 'Import' });
  await press('Back');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Lakeside');
});

it('asks before an imported backup closes a form with typed text', async () => {
  const services = await renderApp();
  await press('New plan');
  await fillField('Name', 'Lakeside');

  await receiveFile(services, backupText);
  await press('Import');
  await press('Done');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps a plan whose deletion was not yet confirmed when a file arrived', async () => {
  const services = await openEditor();
  await press('More actions');
  await press('Delete');

  await receiveFile(services, planFileText);
  await screen.findByRole('button', { name: 'Import' });

  expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen();
  expect(await readStoredRecords(services, planRecordType)).toHaveLength(1);
});

it('previews a plan file that is picked in Settings', async () => {
  const services = await renderApp();
  services.documentPicker.content = planFileText;

  await openTab('Settings');
  await press('Import plan file');

  expect(await screen.findByRole('heading', { name: '湖畔團露 Lakeside' })).toBeOnTheScreen();
});
