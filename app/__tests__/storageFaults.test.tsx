import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '~/dev/fakes/fakeServices';
import { checklistRecordType } from '~/features/checklist';
import { planRecordType } from '~/features/plan';
import { buildChecklist, buildDiaryEntry, buildPlanRecord, defaultPlanId } from '~/test/builders';
import { openEditor } from '~/test/canvas';
import { openTab, press, tabRole } from '~/test/interactions';
import { readStoredRecords, renderApp, restartApp } from '~/test/renderApp';

it('reports a corrupt record and still opens', async () => {
  const services = createFakeServices();
  services.keyValueStorage.values.set('sunpitch/plan/broken', '{"version":1,"da');

  await renderApp({}, services);

  expect(await screen.findByText(/1 saved record couldn’t be read/)).toBeOnTheScreen();
  expect(screen.getByRole(tabRole, { name: 'Plans' })).toBeOnTheScreen();
});

it('asks for an update when a record has a newer version', async () => {
  const services = createFakeServices();
  services.keyValueStorage.values.set('sunpitch/plan/future', '{"version":99,"data":{}}');

  await renderApp({}, services);

  expect(await screen.findByText(/from a newer Sunpitch/)).toBeOnTheScreen();
});

it('opens on a retry after the keys could not be listed', async () => {
  const services = createFakeServices();
  jest.spyOn(services.keyValueStorage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
  await renderApp(null, services);

  await press('Try again');

  await screen.findAllByRole('heading');
  expect(screen.queryByText('Couldn’t open your data')).not.toBeOnTheScreen();
});

it('does not repeat the tutorial when the settings cannot be read', async () => {
  const services = createFakeServices();
  services.keyValueStorage.values.set('sunpitch/settings/device', '{"version":1,"da');

  await renderApp(null, services);

  expect(await screen.findByRole(tabRole, { name: 'Plans' })).toBeOnTheScreen();
});

it('keeps a preference across a restart when the settings cannot be read', async () => {
  const services = createFakeServices();
  services.keyValueStorage.values.set('sunpitch/settings/device', '{"version":99,"data":{}}');
  await renderApp(null, services);
  await openTab('Settings');
  await press('Dark', 'radio');

  await restartApp(services);
  await openTab('Settings');

  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
});

it('keeps the checklist of a plan that cannot be read', async () => {
  const services = createFakeServices();
  services.keyValueStorage.values.set(`sunpitch/plan/${defaultPlanId}`, '{"version":99,"data":{}}');

  await renderApp({ checklists: [buildChecklist()] }, services);
  await screen.findByText(/from a newer Sunpitch/);

  expect(await readStoredRecords(services, checklistRecordType)).toHaveLength(1);
});

it('removes the checklist and forecast of an interrupted plan deletion at launch', async () => {
  const fetchedAt = '2027-06-19T00:00:00.000Z';
  const weather = [{ planId: defaultPlanId, lat: 24, lon: 121, fetchedAt, hours: [] }];

  const services = await renderApp({ checklists: [buildChecklist()], weather });
  await screen.findByRole(tabRole, { name: 'Plans' });

  expect([...services.keyValueStorage.values.keys()]).toEqual([
    expect.stringMatching(/^sunpitch\/settings\//),
  ]);
});

describe('on a full disk', () => {
  /** Adds a tent to a plan and returns to the list, while every write fails. */
  async function makeUnsavedEdit() {
    const services = await openEditor({ name: 'Lakeside' });
    services.keyValueStorage.shouldFailWrite = () => true;
    await press('Place', 'radio');
    await press('Tent');
    await press('Back');
    await screen.findByText(/Couldn’t save/);
    return services;
  }

  it('the edit stays available after a retry that fails', async () => {
    await makeUnsavedEdit();

    await press('Try again');
    await press(/^Lakeside,/);

    expect(await screen.findByRole('heading', { name: '1 item' })).toBeOnTheScreen();
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  });

  it('a retry with free space stores the latest edit and removes the notice', async () => {
    const services = await makeUnsavedEdit();
    const retryButton = screen.getByRole('button', { name: 'Try again' });

    services.keyValueStorage.shouldFailWrite = () => false;
    await fireEvent.press(retryButton);

    expect(screen.queryByText(/Couldn’t save/)).not.toBeOnTheScreen();
    expect(await readStoredRecords(services, planRecordType)).toMatchObject([
      { plan: { name: 'Lakeside' }, items: [{ kind: 'tent' }] },
    ]);
  });
});

it('leads back to the plans after a screen throws', async () => {
  // React logs each error that a boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const diary = [buildDiaryEntry({ photoUris: ['a.jpg'] })];
  const services = await renderApp({ plans: [buildPlanRecord()], diary });
  services.photoFiles.getUri = () => {
    throw new Error('Simulated render failure');
  };
  await openTab('Diary');

  await press('Back to my plans');

  expect(await screen.findByRole('button', { name: /^Midsummer,/ })).toBeOnTheScreen();
  logError.mockRestore();
});
