import { act, screen } from '@testing-library/react-native';

import { openDatabase } from '~/lib/storage/database';
import { tabRole } from '~/test/interactions';
import { renderApp } from '~/test/renderApp';
import { storingActions } from '~/test/storingActions';

import { recordTypes } from '../recordTypes';

/** What a restart would load. Generated ids differ between attempts, so every id is masked. */
async function readStoredState({ keyValueStorage, photoFiles }) {
  const { getCollection } = await openDatabase(keyValueStorage, recordTypes);
  const records = recordTypes.flatMap((recordType) => getCollection(recordType).getAll());
  return [...records.map((record) => JSON.stringify(record)), ...photoFiles.contents.values()]
    .map((text) => text.replace(/[\da-f]{8}-[\da-f-]{27}|"\d{4}-[\d-]+T[^"]+"/g, '*'))
    .sort();
}

/** Fills the disk at write `failingIndex` of the action. Records and photos share one count. */
async function runAction({ data = {}, prepare, submit }, failingIndex) {
  const services = await renderApp(data);
  await screen.findByRole(tabRole, { name: 'Plans' });
  await prepare(services);
  const disk = { writeCount: 0, isFreed: false };
  const shouldFailWrite = () => disk.writeCount++ >= failingIndex && !disk.isFreed;
  services.keyValueStorage.shouldFailWrite = services.photoFiles.shouldFailWrite = shouldFailWrite;
  await submit();
  return { services, disk };
}

describe.each(storingActions)('$name', (action) => {
  const { writeCount, successText, submit, retry = submit } = action;
  const failureText = /^Couldn’t (save|finish)/;
  let expectedState;

  async function waitForSuccess() {
    if (successText) await screen.findByText(successText);
    await act(() => jest.advanceTimersByTimeAsync(0));
  }

  // The reference run, which also proves that `writeCount` covers every write.
  beforeAll(async () => {
    const { services, disk } = await runAction(action, Infinity);
    await waitForSuccess();
    expect(disk.writeCount).toBe(writeCount);
    expectedState = await readStoredState(services);
    await screen.unmount();
  });

  it.each([...Array(writeCount).keys()])(
    'reports no success after a failure at write %i, and a retry finishes it',
    async (failingIndex) => {
      const { services, disk } = await runAction(action, failingIndex);
      await screen.findAllByText(failureText);
      if (successText) expect(screen.queryByText(successText)).not.toBeOnTheScreen();

      disk.isFreed = true;
      await retry();

      await waitForSuccess();
      expect(await readStoredState(services)).toEqual(expectedState);
    },
  );
});
