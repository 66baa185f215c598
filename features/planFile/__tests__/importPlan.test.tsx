import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '~/dev/fakes/fakeServices';
import { diaryRecordType } from '~/features/diary';
import { planRecordType } from '~/features/plan';
import { buildDiaryEntry, buildPlanRecord } from '~/test/builders';
import { openEditor } from '~/test/canvas';
import { fillField, openTab, press, tabRole } from '~/test/interactions';
import { readFixture } from '~/test/readFixture';
import { readStoredRecords, renderApp, restartApp } from '~/test/renderApp';

const fileText = readFixture('plan-v1-minimal.campplan');
const { plan, items } = JSON.parse(fileText);

async function launchWithFile(content, data = {}) {
  const services = createFakeServices();
  services.incomingFiles.receive(content);
  return renderApp(data, services);
}

async function pickFile(services, content, buttonName) {
  services.documentPicker.content = content;
  await press(buttonName);
}

function findPreview() {
  return screen.findByRole('heading', { name: plan.name });
}

describe('opening a file', () => {
  it('previews the file that launched the app, and stores nothing yet', async () => {
    const services = await launchWithFile(fileText);

    expect(await findPreview()).toBeOnTheScreen();
    expect(await readStoredRecords(services, planRecordType)).toEqual([]);
  });

  it('previews a file that arrives while the app is open', async () => {
    const services = await renderApp();
    await screen.findByRole(tabRole, { name: 'Plans' });

    await act(async () => services.incomingFiles.receive(fileText));

    expect(await findPreview()).toBeOnTheScreen();
  });

  it('previews a file before the tutorial is finished, then returns to the tutorial', async () => {
    await launchWithFile(fileText, null);
    await findPreview();

    await press('Back');

    expect(await screen.findByRole('button', { name: 'Skip' })).toBeOnTheScreen();
  });

  it('previews a file that is picked on the empty Plans screen', async () => {
    const services = await renderApp();

    await pickFile(services, fileText, 'Import plan file');

    expect(await findPreview()).toBeOnTheScreen();
  });

  it('previews a plan file that is picked as a backup', async () => {
    const services = await renderApp();
    await openTab('Settings');

    await pickFile(services, fileText, 'Import all data');

    expect(await findPreview()).toBeOnTheScreen();
  });

  it('deletes its temporary copy of the file', async () => {
    const services = await launchWithFile(fileText);
    await findPreview();

    await waitFor(() => expect(services.files.contents.size).toBe(0));
  });

  it('says so when the incoming file cannot be copied', async () => {
    await launchWithFile(null);

    expect(await screen.findByText(/Couldn’t open the file/)).toBeOnTheScreen();
  });
});

describe('a file that arrives above a dialog', () => {
  async function receiveAboveTypedWidth() {
    const services = await openEditor({ outline: [] });
    await press('Rectangle…');
    await fillField('Width', '7');
    await act(async () => services.incomingFiles.receive(fileText));
  }

  it('closes a menu', async () => {
    const services = await renderApp({ plans: [buildPlanRecord()] });
    await press('More actions for Midsummer');

    await act(async () => services.incomingFiles.receive(fileText));

    expect(await findPreview()).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Duplicate' })).not.toBeOnTheScreen();
  });

  it('opens once the user discards the typed text', async () => {
    await receiveAboveTypedWidth();

    await press('Discard');

    expect(await findPreview()).toBeOnTheScreen();
  });

  it('leaves the typed text when the user keeps editing', async () => {
    await receiveAboveTypedWidth();

    await press('Keep editing');

    expect(screen.getByLabelText('Width')).toHaveDisplayValue('7');
  });

  it('opens after the user has finished editing', async () => {
    await receiveAboveTypedWidth();
    await press('Keep editing');

    await press('Draw rectangle');

    expect(await findPreview()).toBeOnTheScreen();
  });
});

describe('refusing a file', () => {
  it('shows the specified message for another format', async () => {
    await launchWithFile('{"format":"other"}');

    expect(await screen.findByText("This file isn't a plan from this app")).toBeOnTheScreen();
  });

  it('adds a second line for a newer version', async () => {
    await launchWithFile('{"format":"campplan","version":2}');

    expect(await screen.findByText("This file isn't a plan from this app")).toBeOnTheScreen();
    expect(screen.getByText(/made with a newer Sunpitch/)).toBeOnTheScreen();
  });

  it('names the value that is out of range', async () => {
    await launchWithFile(fileText.replace('"width": 3', '"width": 300'));

    expect(await screen.findByText(/out of range \(items\[1\]\.width\)/)).toBeOnTheScreen();
  });

  it('offers to choose another file', async () => {
    const services = await launchWithFile('not a plan');

    await pickFile(services, fileText, 'Choose another file');

    expect(await findPreview()).toBeOnTheScreen();
  });
});

describe('importing', () => {
  it('records the source in a diary entry marked as imported', async () => {
    const services = await launchWithFile(fileText);

    await press('Import');

    expect(await readStoredRecords(services, diaryRecordType)).toMatchObject([
      { sourceImported: true, planSnapshot: { plan, items } },
    ]);
  });

  it('leaves a plan with the same id unchanged', async () => {
    const ownRecord = buildPlanRecord({ id: plan.id, name: 'Mine' });
    const services = await launchWithFile(fileText, { plans: [ownRecord] });

    await press('Import another copy');

    const records = await readStoredRecords(services, planRecordType);
    expect(records).toHaveLength(2);
    expect(records).toContainEqual(ownRecord);
  });

  it('dates the copy of a past trip as chosen, and its diary entry as in the file', async () => {
    const pastPlan = { ...plan, tripDate: '2026-01-10' };
    const services = await launchWithFile(
      JSON.stringify({ ...JSON.parse(fileText), plan: pastPlan }),
    );

    await press(/^Trip date/);
    await fillField('Date picker', '2027-07-03');
    await press('Import');

    const [record] = await readStoredRecords(services, planRecordType);
    const [entry] = await readStoredRecords(services, diaryRecordType);
    expect([record.plan.tripDate, entry.visitDate]).toEqual(['2027-07-03', '2026-01-10']);
  });

  it('keeps the sender’s notes in the diary entry', async () => {
    const services = await launchWithFile(
      JSON.stringify({ ...JSON.parse(fileText), notes: 'Windy' }),
    );

    await press('Import');

    expect(await readStoredRecords(services, diaryRecordType)).toMatchObject([{ notes: 'Windy' }]);
  });

  it('creates one plan on a double tap', async () => {
    const services = await launchWithFile(fileText);
    const button = await screen.findByRole('button', { name: 'Import' });

    // One act, so that the second press arrives before the screen closes.
    await act(async () => {
      await fireEvent.press(button);
      await fireEvent.press(button);
    });

    expect(await readStoredRecords(services, planRecordType)).toHaveLength(1);
  });

  it.each([
    ['You have already imported this plan', items],
    ['You imported a different version of this plan', []],
  ])('says "%s"', async (message, importedItems) => {
    const planSnapshot = { plan, items: importedItems };

    await launchWithFile(fileText, {
      diary: [buildDiaryEntry({ planSnapshot, sourceImported: true })],
    });

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it.each([0, 1])('loses nothing and reopens when storage stops at write %i', async (stopIndex) => {
    const ownRecord = buildPlanRecord();
    const services = await launchWithFile(fileText, { plans: [ownRecord] });
    await findPreview();
    const storage = services.keyValueStorage;
    const firstFailedIndex = storage.writeCount + stopIndex;
    storage.shouldFailWrite = (writeIndex) => writeIndex >= firstFailedIndex;

    await press('Import');
    await screen.findByText(/Couldn’t save/);
    await restartApp(services);

    expect(await screen.findByText(ownRecord.plan.name)).toBeOnTheScreen();
    expect(await readStoredRecords(services, planRecordType)).toHaveLength(1 + stopIndex);
    expect(await readStoredRecords(services, diaryRecordType)).toEqual([]);
  });
});
