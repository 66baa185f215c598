import { screen } from '@testing-library/react-native';

import { diaryRecordType } from '~/features/diary';
import { buildDiaryEntry, buildItem } from '~/test/builders';
import { dragCanvas, openEditor } from '~/test/canvas';
import { openDiaryEntry, openNewDiaryForm } from '~/test/diary';
import { fillField, press } from '~/test/interactions';
import { readStoredRecords } from '~/test/renderApp';

async function saveEntry(services) {
  await press('Save');
  const [entry] = await readStoredRecords(services, diaryRecordType);
  return entry;
}

describe('a new entry', () => {
  it('is the user’s own visit on the trip date', async () => {
    const services = await openNewDiaryForm();

    expect(await saveEntry(services)).toMatchObject({
      visitDate: '2027-06-21',
      sourceImported: false,
    });
  });

  it('saves the rating', async () => {
    const services = await openNewDiaryForm();

    await press('4 stars', 'radio');

    expect((await saveEntry(services)).rating).toBe(4);
  });

  it('saves the notes without trailing white space', async () => {
    const services = await openNewDiaryForm();

    await fillField('Notes', 'Shade until noon\n');

    expect((await saveEntry(services)).notes).toBe('Shade until noon');
  });

  it('opens once it is saved', async () => {
    await openNewDiaryForm();

    await press('Save');

    expect(await screen.findByRole('button', { name: 'Reuse layout' })).toBeOnTheScreen();
  });

  it('holds an edit made within the autosave second', async () => {
    const services = await openEditor({ items: [buildItem()] });
    await dragCanvas({ x: 3, y: 4 }, { x: 6, y: 4 });

    await press('Save to Diary');

    expect((await saveEntry(services)).planSnapshot.items[0].x).toBeCloseTo(6);
  });

  it('refuses notes beyond 2,000 characters', async () => {
    const services = await openNewDiaryForm();

    await fillField('Notes', 'x'.repeat(2001));

    expect(await saveEntry(services)).toBeUndefined();
    expect(screen.getByText('Use 2000 characters or fewer')).toBeOnTheScreen();
  });

  it('counts notes beyond the limit without cutting them', async () => {
    await openNewDiaryForm();

    await fillField('Notes', 'x'.repeat(2001));

    expect(screen.getByText('2001 / 2000')).toBeOnTheScreen();
  });
});

describe('a trip that has an entry', () => {
  async function saveToDiaryAgain() {
    const services = await openEditor({}, { diary: [buildDiaryEntry({ notes: 'First entry' })] });
    await press('Save to Diary');
    return services;
  }

  it('offers to open that entry', async () => {
    await saveToDiaryAgain();

    await press('Open the entry');

    expect(await screen.findByText('First entry')).toBeOnTheScreen();
  });

  it('gets a second entry on request', async () => {
    const services = await saveToDiaryAgain();

    await press('Save a new entry');
    await press('Save');

    expect(await readStoredRecords(services, diaryRecordType)).toHaveLength(2);
  });
});

describe('editing', () => {
  it('changes only the edited field', async () => {
    const { services, entry } = await openDiaryEntry({ sourceImported: true });
    await press('Edit');

    await fillField('Notes', 'Bring pegs');

    expect(await saveEntry(services)).toEqual({ ...entry, notes: 'Bring pegs' });
  });

  it('shows the change on the entry', async () => {
    await openDiaryEntry();
    await press('Edit');
    await fillField('Notes', 'Bring pegs');

    await press('Save');

    expect(await screen.findByText('Bring pegs')).toBeOnTheScreen();
  });

  it('clears the rating on a tap on the chosen star', async () => {
    const { services } = await openDiaryEntry({ rating: 3 });
    await press('Edit');

    await press('3 stars', 'radio');

    expect(await saveEntry(services)).not.toHaveProperty('rating');
  });
});
