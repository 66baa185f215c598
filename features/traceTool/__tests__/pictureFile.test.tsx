import { fireEvent, screen } from '@testing-library/react-native';

import { diaryRecordType } from '~/features/diary';
import { planRecordType } from '~/features/plan';
import { buildDiaryEntry, buildPlan } from '~/test/builders';
import { leaveEditor, openPlan } from '~/test/canvas';
import { openTab, press } from '~/test/interactions';
import { readStoredRecords, restartApp } from '~/test/renderApp';

import {
  choosePictureAction,
  finishSteps,
  listFiles,
  openTracedOutline,
  readStoredPlan,
  renderTracedPlan,
  setPictureWidth,
  storedTracing,
} from './traceSteps';

const storedFiles = [storedTracing.fileName];
const tracedEntry = buildDiaryEntry({
  planSnapshot: { plan: buildPlan(), items: [], tracing: storedTracing },
});

async function choosePlanAction(label) {
  await fireEvent(await screen.findByRole('button', { name: /^Midsummer,/ }), 'longPress');
  await press(label);
}

async function startReplacement() {
  await choosePictureAction('Replace picture');
  await press('Choose a picture');
  await setPictureWidth('50');
}

async function removePicture() {
  await choosePictureAction('Remove picture');
  await press('Remove');
}

describe('the picture survives', () => {
  it('a restart', async () => {
    const services = await renderTracedPlan();

    await restartApp(services);
    await openPlan();

    expect(listFiles(services)).toEqual(storedFiles);
  });

  it('Duplicate', async () => {
    const services = await renderTracedPlan();

    await choosePlanAction('Duplicate');

    const records = await readStoredRecords(services, planRecordType);
    expect(records.map(({ tracing }) => tracing)).toEqual([storedTracing, storedTracing]);
  });

  it('Save to Diary', async () => {
    const services = await renderTracedPlan();
    await openPlan();

    await press('Save to Diary');
    await press('Save');

    const [entry] = await readStoredRecords(services, diaryRecordType);
    expect(entry.planSnapshot.tracing).toEqual(storedTracing);
  });

  it('Reuse', async () => {
    const services = await renderTracedPlan({}, { plans: [], diary: [tracedEntry] });
    await openTab('Diary');
    await press(/^Lakeside B3,/);

    await press('Reuse layout');
    await press('Create plan');

    expect((await readStoredPlan(services)).tracing).toEqual(storedTracing);
  });
});

describe('the file is deleted', () => {
  it('with the only plan that has it', async () => {
    const services = await renderTracedPlan();

    await choosePlanAction('Delete');
    await press('Delete');

    expect(listFiles(services)).toEqual([]);
  });

  it('with the only diary entry that has it', async () => {
    const services = await renderTracedPlan({}, { plans: [], diary: [tracedEntry] });
    await openTab('Diary');
    await press(/^Lakeside B3,/);

    await press('Delete entry');
    await press('Delete');

    expect(listFiles(services)).toEqual([]);
  });

  it('when the picture is removed', async () => {
    const services = await openTracedOutline();

    await removePicture();

    expect(listFiles(services)).toEqual([]);
  });

  it('when the picture is replaced', async () => {
    const services = await openTracedOutline();

    await startReplacement();
    await finishSteps();

    expect(listFiles(services)).not.toEqual(storedFiles);
    expect(listFiles(services)).toEqual([(await readStoredPlan(services)).tracing.fileName]);
  });
});

describe('the file is kept', () => {
  it('while a diary entry has it', async () => {
    const services = await openTracedOutline({}, { diary: [tracedEntry] });

    await removePicture();

    expect(listFiles(services)).toEqual(storedFiles);
  });

  it('when its replacement is cancelled, which deletes the new file', async () => {
    const services = await openTracedOutline();
    await startReplacement();

    await press('Cancel');
    await press('Discard');

    expect(listFiles(services)).toEqual(storedFiles);
  });

  it('when realigning is cancelled', async () => {
    const services = await openTracedOutline();
    await choosePictureAction('Move or rotate');

    await press('Cancel');

    expect(listFiles(services)).toEqual(storedFiles);
  });

  it('when its removal cannot be stored', async () => {
    const services = await openTracedOutline();
    services.keyValueStorage.shouldFailWrite = () => true;

    await removePicture();

    expect(listFiles(services)).toEqual(storedFiles);
  });
});

it('does not bring a removed picture back with a pending autosave', async () => {
  const services = await openTracedOutline();
  await choosePictureAction('Fade picture');

  await removePicture();

  expect(await leaveEditor(services)).not.toHaveProperty('tracing');
});
