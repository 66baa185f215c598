import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '~/dev/fakes/fakeServices';
import { diaryRecordType } from '~/features/diary';
import { buildItem } from '~/test/builders';
import { dragCanvas, openEditor } from '~/test/canvas';
import { openDiaryEntry, openNewDiaryForm } from '~/test/diary';
import { fillField, press } from '~/test/interactions';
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

describe('a new entry', () => {
  it('saves the rating and notes on the trip date, and shows the entry', async () => {
    const services = await openNewDiaryForm();

    await press('4 stars', 'radio');
    await fillField('Notes', 'Shade until noon\n');

    expect(await saveEntry(services)).toMatchObject({
      visitDate: '2027-06-21',
      rating: 4,
      notes: 'Shade until noon',
      photoUris: [],
      sourceImported: false,
    });
    expect(await screen.findByRole('button', { name: 'Reuse layout' })).toBeOnTheScreen();
  });

  it('holds an edit made within the autosave second', async () => {
    const services = await openEditor({ items: [buildItem()] });
    await dragCanvas({ x: 3, y: 4 }, { x: 6, y: 4 });

    await press('Save to Diary');

    expect((await saveEntry(services)).planSnapshot.items[0].x).toBeCloseTo(6);
  });

  it('refuses notes beyond 2,000 characters and keeps them', async () => {
    const services = await openNewDiaryForm();

    await fillField('Notes', 'x'.repeat(2001));

    expect(await saveEntry(services)).toBeUndefined();
    expect(screen.getByText('Use 2000 characters or fewer')).toBeOnTheScreen();
    expect(screen.getByText('2001 / 2000')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('changes the notes and keeps the snapshot and the imported mark', async () => {
    const { services, entry } = await openDiaryEntry({ sourceImported: true });
    await press('Edit');

    await fillField('Notes', 'Bring pegs');

    expect(await saveEntry(services)).toEqual({ ...entry, notes: 'Bring pegs' });
    expect(await screen.findByText('Bring pegs')).toBeOnTheScreen();
  });

  it('clears the rating on a tap on the chosen star', async () => {
    const { services } = await openDiaryEntry({ rating: 3 });
    await press('Edit');

    await press('3 stars', 'radio');

    expect(await saveEntry(services)).not.toHaveProperty('rating');
  });
});

describe('photos', () => {
  it('keeps the files of a saved entry', async () => {
    const services = await openNewDiaryForm();
    services.photoPicker.selectionCount = 2;

    await press('Add photos');
    const entry = await saveEntry(services);

    await screen.findByRole('button', { name: 'Reuse layout' });
    expect(entry.photoUris).toHaveLength(2);
    expect(getFileNames(services)).toEqual(entry.photoUris);
  });

  it('asks for no more than the free slots, and hides adding at six', async () => {
    const { services } = await openDiaryEntry({ photoUris: ['a.jpg', 'b.jpg'] });
    services.photoPicker.selectionCount = 9;
    await press('Edit');

    await press('Add photos');

    expect(await screen.findByText('6 / 6')).toBeOnTheScreen();
    expect(services.photoPicker.requestedMaxCounts).toEqual([4]);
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

  it('reports a photo that could not be stored, and keeps the others', async () => {
    const services = await openNewDiaryForm();
    services.photoPicker.selectionCount = 3;
    services.photoFiles.shouldFailWrite = (writeIndex) => writeIndex === 1;

    await press('Add photos');

    expect(await screen.findByText(/Couldn’t add every photo/)).toBeOnTheScreen();
    expect(screen.getByText('2 / 6')).toBeOnTheScreen();
  });

  it('reports a picker failure', async () => {
    const services = await openNewDiaryForm();
    services.photoPicker.shouldFail = true;

    await press('Add photos');

    expect(await screen.findByText(/Couldn’t open those photos/)).toBeOnTheScreen();
  });

  it('hides adding and offers the settings when permission was refused earlier', async () => {
    const services = createFakeServices();
    services.photoPicker.permission = 'denied';
    await openNewDiaryForm({}, services);

    await press('Open settings');

    expect(screen.queryByRole('button', { name: 'Add photos' })).not.toBeOnTheScreen();
    expect(services.system.openSettingsCount).toBe(1);
  });

  it('hides adding when permission is refused at the prompt', async () => {
    const services = await openNewDiaryForm();
    services.photoPicker.permission = 'willDeny';

    await press('Add photos');

    expect(await screen.findByText('Photo access is off')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add photos' })).not.toBeOnTheScreen();
  });
});
