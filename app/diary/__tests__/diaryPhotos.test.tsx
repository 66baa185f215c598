import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '~/dev/fakes/fakeServices';
import { diaryRecordType } from '~/features/diary';
import { openDiaryEntry, openNewDiaryForm } from '~/test/diary';
import { press } from '~/test/interactions';
import { readStoredRecords } from '~/test/renderApp';

async function saveEntry(services) {
  await press('Save');
  const [entry] = await readStoredRecords(services, diaryRecordType);
  return entry;
}

function getFileNames(services) {
  return [...services.photoFiles.contents.keys()];
}

async function discardForm() {
  await press('Back');
  await press('Discard');
}

it('keeps the files of a saved entry', async () => {
  const services = await openNewDiaryForm();
  services.photoPicker.selectionCount = 2;

  await press('Add photos');
  const entry = await saveEntry(services);

  await screen.findByRole('button', { name: 'Reuse layout' });
  expect(entry.photoUris).toHaveLength(2);
  expect(getFileNames(services)).toEqual(entry.photoUris);
});

it('asks for no more than the free slots', async () => {
  const { services } = await openDiaryEntry({ photoUris: ['a.jpg', 'b.jpg'] });
  await press('Edit');

  await press('Add photos');

  expect(services.photoPicker.requestedMaxCounts).toEqual([4]);
});

it('hides adding at six', async () => {
  const services = await openNewDiaryForm();
  services.photoPicker.selectionCount = 9;

  await press('Add photos');

  expect(await screen.findByText('6 / 6')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add photos' })).not.toBeOnTheScreen();
});

it('removes the files of removed photos on save', async () => {
  const { services } = await openDiaryEntry({ photoUris: ['a.jpg', 'b.jpg'] });
  await press('Edit');
  await press('Add photos');

  await press('Remove photo 3');
  await press('Remove photo 1');

  expect((await saveEntry(services)).photoUris).toEqual(['b.jpg']);
  await waitFor(() => expect(getFileNames(services)).toEqual(['b.jpg']));
});

it('leaves the files as they were when the form is discarded', async () => {
  const { services } = await openDiaryEntry({ photoUris: ['a.jpg'] });
  await press('Edit');
  await press('Remove photo 1');
  await press('Add photos');

  await discardForm();

  await waitFor(() => expect(getFileNames(services)).toEqual(['a.jpg']));
});

it('leaves no file when the picker returns after the form has closed', async () => {
  const services = await openNewDiaryForm();
  let resolvePicker;
  services.photoPicker.pickPhotos = () => new Promise((resolve) => (resolvePicker = resolve));
  await press('Add photos');
  await press('Back');

  await act(async () => resolvePicker({ ok: true, uris: ['file:///cache/late.jpg'] }));

  expect(services.photoFiles.writeCount).toBe(1);
  await waitFor(() => expect(getFileNames(services)).toEqual([]));
});

describe('when one of three cannot be stored', () => {
  beforeEach(async () => {
    const services = await openNewDiaryForm();
    services.photoPicker.selectionCount = 3;
    services.photoFiles.shouldFailWrite = (writeIndex) => writeIndex === 1;
    await press('Add photos');
  });

  it('reports it', async () => {
    expect(await screen.findByText(/Couldn’t add every photo/)).toBeOnTheScreen();
  });

  it('keeps the others', async () => {
    expect(await screen.findByText('2 / 6')).toBeOnTheScreen();
  });
});

it('reports a picker failure', async () => {
  const services = await openNewDiaryForm();
  services.photoPicker.shouldFail = true;

  await press('Add photos');

  expect(await screen.findByText(/Couldn’t open those photos/)).toBeOnTheScreen();
});

describe('when permission was refused earlier', () => {
  function openFormWithoutPermission() {
    const services = createFakeServices();
    services.photoPicker.permission = 'denied';
    return openNewDiaryForm({}, services);
  }

  it('hides adding', async () => {
    await openFormWithoutPermission();

    await screen.findByText('Photo access is off');

    expect(screen.queryByRole('button', { name: 'Add photos' })).not.toBeOnTheScreen();
  });

  it('opens the phone’s settings', async () => {
    const services = await openFormWithoutPermission();

    await press('Open settings');

    expect(services.system.openSettingsCount).toBe(1);
  });
});

it('hides adding when permission is refused at the prompt', async () => {
  const services = await openNewDiaryForm();
  services.photoPicker.permission = 'willDeny';

  await press('Add photos');

  expect(await screen.findByText('Photo access is off')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add photos' })).not.toBeOnTheScreen();
});
