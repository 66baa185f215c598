import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '~/dev/fakes/fakeServices';
import { diaryRecordType } from '~/features/diary';
import { planRecordType } from '~/features/plan';
import { buildDiaryEntry, buildGearItem } from '~/test/builders';
import { openTab, press } from '~/test/interactions';
import { readFixture } from '~/test/readFixture';
import { readStoredRecords, renderApp, restartApp } from '~/test/renderApp';

const backupText = readFixture('backup-v1.campbackup');

async function pickBackup(services, content = backupText) {
  services.documentPicker.content = content;
  await openTab('Settings');
  await press('Import all data');
}

async function importBackup(services, content) {
  await pickBackup(services, content);
  await press('Import');
  await press('Done');
}

async function exportBackup({ sharing, files }) {
  await openTab('Settings');
  await press('Export all data');
  await waitFor(() => expect(sharing.sharedFiles).toMatchObject([{ fileType: 'backup' }]));
  return files.getText(sharing.sharedFiles[0].uri);
}

it('restores every record and photo after export, wipe and import', async () => {
  const oldPhone = await renderApp();
  await importBackup(oldPhone);
  const exportedText = await exportBackup(oldPhone);
  await screen.unmount();

  const newPhone = await renderApp();
  await importBackup(newPhone, exportedText);

  expect(newPhone.keyValueStorage.values.size).toBe(8);
  expect(newPhone.keyValueStorage.values).toEqual(oldPhone.keyValueStorage.values);
  expect(newPhone.photoFiles.contents.size).toBe(2);
  expect(newPhone.photoFiles.contents).toEqual(oldPhone.photoFiles.contents);
});

it('previews the counts before storing anything', async () => {
  const services = await renderApp();

  await pickBackup(services);

  for (const text of ['2 plans', '2 gear items', '1 checklist', '2 diary entries', '2 photos']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  expect(await readStoredRecords(services, planRecordType)).toEqual([]);
});

it('previews a backup that is picked as a plan file', async () => {
  const services = await renderApp();
  services.documentPicker.content = backupText;

  await press('Import plan file');

  expect(await screen.findByText('Ready to import')).toBeOnTheScreen();
});

it('shows the restored plans after importing above the tutorial', async () => {
  const services = createFakeServices();
  services.incomingFiles.receive(backupText);
  await renderApp(null, services);

  await press('Import');
  await press('Done');

  expect(await screen.findByText('Autumn idea')).toBeOnTheScreen();
});

it('says that an imported backup has nothing new', async () => {
  const services = await renderApp();
  await importBackup(services);

  await pickBackup(services);

  expect(await screen.findByText('Nothing new to import')).toBeOnTheScreen();
});

it('refuses a truncated backup and stores none of it', async () => {
  const services = await renderApp();

  await pickBackup(services, backupText.slice(0, -100));

  expect(await screen.findByText(/Part of the file is missing/)).toBeOnTheScreen();
  expect(await readStoredRecords(services, planRecordType)).toEqual([]);
});

it('still reports a failure when Continue meets the same full disk', async () => {
  const services = await renderApp();
  services.keyValueStorage.shouldFailWrite = () => true;
  await pickBackup(services);
  await press('Import');

  await press('Continue');

  expect(await screen.findByText('Couldn’t finish the import')).toBeOnTheScreen();
  expect(screen.queryByText('Already here')).not.toBeOnTheScreen();
});

it('names the entry of a damaged photo after importing the rest', async () => {
  const services = await renderApp();
  await pickBackup(services, backupText.replace(/("base64":".{40}).{80}/, '$1'));

  await press('Import');

  expect(await screen.findByText(/except as noted below/)).toBeOnTheScreen();
  expect(screen.getByText('1 photo is damaged and is left out')).toBeOnTheScreen();
  expect(screen.getByText(/^日月潭 B3/)).toBeOnTheScreen();
});

it('says that the settings are left out on a phone that has data', async () => {
  const services = await renderApp({ gear: [buildGearItem()] });
  await pickBackup(services);

  await press('Import');

  expect(await screen.findByText(/except as noted below/)).toBeOnTheScreen();
  expect(screen.getByText('The backup’s settings are left out')).toBeOnTheScreen();
});

it('warns before exporting without a photo whose file is missing', async () => {
  await renderApp({ diary: [buildDiaryEntry({ photoUris: ['lost.jpg'] })] });
  await openTab('Settings');

  await press('Export all data');

  expect(await screen.findByText('1 photo is missing')).toBeOnTheScreen();
});

it('continues after a full disk', async () => {
  const services = await renderApp();
  services.photoFiles.shouldFailWrite = (writeIndex) => writeIndex === 1;
  await pickBackup(services);
  await press('Import');
  await screen.findByText('Couldn’t finish the import');

  await press('Continue');

  await screen.findByText('Import complete');
  expect(await readStoredRecords(services, diaryRecordType)).toHaveLength(2);
});

it('stops on request and offers to continue', async () => {
  const services = await renderApp();
  let finishWrite;
  const pendingWrite = new Promise((resolve) => (finishWrite = resolve));
  jest.spyOn(services.photoFiles, 'writeBase64').mockReturnValueOnce(pendingWrite);
  await pickBackup(services);
  await press('Import');

  await press('Stop');
  finishWrite();

  expect(await screen.findByText('Import stopped')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

it('opens after a restart in the middle of an import', async () => {
  const services = await renderApp();
  services.keyValueStorage.shouldFailWrite = (_writeIndex, key) => key.includes('checklist');
  await pickBackup(services);
  await press('Import');
  await screen.findByText('Couldn’t finish the import');

  await restartApp(services);

  expect(await screen.findByText('Autumn idea')).toBeOnTheScreen();
});

it('asks for space when the backup cannot be written', async () => {
  const services = await renderApp();
  services.files.isFull = true;
  await openTab('Settings');

  await press('Export all data');

  expect(await screen.findByText(/Couldn’t create the file/)).toBeOnTheScreen();
});

it('warns before exporting without an unreadable record', async () => {
  const services = createFakeServices();
  services.keyValueStorage.values.set('sunpitch/plan/broken', '{');
  await renderApp({}, services);
  await openTab('Settings');

  await press('Export all data');

  expect(await screen.findByText('1 record will be left out')).toBeOnTheScreen();
});
