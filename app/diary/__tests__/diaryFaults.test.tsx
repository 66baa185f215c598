import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '~/dev/fakes/fakeServices';
import { diaryRecordType } from '~/features/diary';
import { planRecordType } from '~/features/plan';
import { openDiaryEntry, openNewDiaryForm } from '~/test/diary';
import { press, tabRole } from '~/test/interactions';
import { readStoredRecords, renderApp, restartApp } from '~/test/renderApp';

/**
 * Counts record writes, photo writes and photo removals together, and rejects those for which
 * `shouldFail(writeIndex)` holds. Returns a function that ends the fault and gives the count.
 */
function injectFault({ keyValueStorage, photoFiles }, shouldFail) {
  let writeCount = 0;
  let isActive = true;
  const shouldFailWrite = () => isActive && shouldFail(writeCount++);
  const { remove } = photoFiles;
  keyValueStorage.shouldFailWrite = shouldFailWrite;
  photoFiles.shouldFailWrite = shouldFailWrite;
  photoFiles.remove = async (name) => {
    if (shouldFailWrite()) throw new Error(`Simulated removal failure for photo "${name}"`);
    await remove(name);
  };
  return function endFault() {
    isActive = false;
    return writeCount;
  };
}

/** After a restart, the photo files are exactly those that the stored entries name. */
async function expectConsistentRestart(services) {
  await restartApp(services);
  await screen.findByRole(tabRole, { name: 'Diary' });
  const entries = await readStoredRecords(services, diaryRecordType);
  await waitFor(() =>
    expect(new Set(services.photoFiles.contents.keys())).toEqual(
      new Set(entries.flatMap((entry) => entry.photoUris)),
    ),
  );
  return entries;
}

describe.each([
  ['stops at', (faultIndex) => (writeIndex) => writeIndex >= faultIndex],
  ['fails only at', (faultIndex) => (writeIndex) => writeIndex === faultIndex],
])('when storage %s', (_, createFault) => {
  it.each([0, 1, 2])(
    'write %d of a save to the diary, nothing saved is lost',
    async (faultIndex) => {
      const services = await openNewDiaryForm();
      const plans = await readStoredRecords(services, planRecordType);
      services.photoPicker.selectionCount = 2;
      const endFault = injectFault(services, createFault(faultIndex));

      await press('Add photos');
      await press('Save');

      expect(endFault()).toBeGreaterThan(faultIndex);
      await expectConsistentRestart(services);
      expect(await readStoredRecords(services, planRecordType)).toEqual(plans);
    },
  );

  it.each([0, 1, 2])('write %d of a photo swap, the entry has its photos', async (faultIndex) => {
    const { services } = await openDiaryEntry({ photoUris: ['a.jpg'] });
    await press('Edit');
    const endFault = injectFault(services, createFault(faultIndex));

    await press('Remove photo 1');
    await press('Add photos');
    await press('Save');

    expect(endFault()).toBeGreaterThan(faultIndex);
    expect(await expectConsistentRestart(services)).toHaveLength(1);
  });

  it.each([0, 1])('write %d of a deletion, no entry lacks its photo', async (faultIndex) => {
    const { services } = await openDiaryEntry({ photoUris: ['a.jpg'] });
    const endFault = injectFault(services, createFault(faultIndex));

    await press('Delete entry');
    await press('Delete');

    expect(endFault()).toBeGreaterThan(faultIndex);
    await expectConsistentRestart(services);
  });
});

it('saves an entry with its photo on a retry after a full disk', async () => {
  const services = await openNewDiaryForm();
  await press('Add photos');
  const endFault = injectFault(services, () => true);
  await press('Save');

  endFault();
  await press('Save');

  const [entry] = await expectConsistentRestart(services);
  expect(entry.photoUris).toHaveLength(1);
});

it('keeps every photo file at launch while an entry is unreadable', async () => {
  const services = createFakeServices();
  services.keyValueStorage.values.set('sunpitch/diary/future', '{"version":99,"data":{}}');
  services.photoFiles.contents.set('a.jpg', 'AAAA');

  await renderApp({}, services);
  await screen.findByText(/from a newer Sunpitch/);

  expect(services.photoFiles.contents.has('a.jpg')).toBe(true);
});
