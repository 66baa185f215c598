import { fireEvent, screen } from '@testing-library/react-native';

import { planRecordType } from '~/features/plan';
import { buildDiaryEntry, buildPlan, buildPlanRecord } from '~/test/builders';
import { fillField, press } from '~/test/interactions';
import { readStoredRecords, renderApp } from '~/test/renderApp';

const town = { placeName: 'Estes Park, Colorado', isLocationApproximate: true };

async function openNamedPlanForm(data = {}) {
  const services = await renderApp(data);
  await press('New plan');
  await fillField('Name', 'Coast');
  return services;
}

async function openTownPlanForm() {
  const services = await renderApp({ plans: [buildPlanRecord(town)] });
  await press('More actions for Midsummer');
  await press('Edit details');
  return services;
}

async function savePlan(services) {
  await press('Save');
  const [record] = await readStoredRecords(services, planRecordType);
  return record?.plan;
}

it('reads the index only once the search opens', async () => {
  const { gazetteer } = await openNamedPlanForm();
  expect(gazetteer.readCount).toBe(0);

  await fireEvent(screen.getByLabelText('Where?'), 'focus');
  await fillField('Where?', 'zurich');

  expect(gazetteer.readCount).toBe(1);
});

it('saves a chosen town as an approximate location', async () => {
  const services = await openNamedPlanForm();

  await fillField('Where?', 'estes park co');
  await press(/^Estes Park, Colorado/);

  expect(await savePlan(services)).toMatchObject({ lat: 40.38, lon: -105.52, ...town });
});

it('asks for a choice when a name is saved without one', async () => {
  const services = await openNamedPlanForm();
  await fillField('Where?', 'springfield');

  expect(await savePlan(services)).toBeUndefined();
  expect(await screen.findByText(/^Choose a place below/)).toBeOnTheScreen();
});

it('lists an earlier site before the towns, and copies its name and position', async () => {
  const planSnapshot = { plan: buildPlan({ siteName: 'Moab Rim' }), items: [] };
  const services = await openNamedPlanForm({ diary: [buildDiaryEntry({ planSnapshot })] });
  await fillField('Where?', 'moab');
  await screen.findByRole('button', { name: /^Moab, Utah/ });

  await fireEvent.press(screen.getAllByRole('button', { name: /^Moab/ })[0]);

  expect(await savePlan(services)).toMatchObject({ siteName: 'Moab Rim', lat: 24, lon: 121 });
});

it('uses the address of a pasted message without a further tap', async () => {
  const services = await openNamedPlanForm();

  await fillField('Where?', '星空露營區 宜蘭縣三星鄉某某路 1 號 https://maps.app.goo.gl/Ab3dE9');
  await screen.findByText(/^Approximate/);

  expect((await savePlan(services)).placeName).toBe('宜蘭縣三星鄉');
});

it('pins a pasted short Plus Code', async () => {
  await openNamedPlanForm();

  await fillField('Where?', 'Q2C2+2X 寶山鄉 新竹縣');

  expect(await screen.findByText('Pinned at 24.770062, 121.002437')).toBeOnTheScreen();
});

it('opens a bare short link', async () => {
  const { system } = await openNamedPlanForm();
  await fillField('Where?', 'https://maps.app.goo.gl/Ab3dE9');

  await press('Open link');

  expect(system.openedUrls).toEqual(['https://maps.app.goo.gl/Ab3dE9']);
});

it('says that the index could not be read, and retries on the next edit', async () => {
  const { gazetteer } = await openNamedPlanForm();
  gazetteer.shouldFail = true;
  await fillField('Where?', 'troms');
  await screen.findByText(/^The list of places couldn’t be read/);

  gazetteer.shouldFail = false;
  await fillField('Where?', 'tromso');

  expect(await screen.findByRole('button', { name: /^Tromsø,/ })).toBeOnTheScreen();
});

it('keeps the town when another field is edited', async () => {
  const services = await openTownPlanForm();

  await fillField('Name', 'Rockies');

  expect(await savePlan(services)).toMatchObject(town);
});

it.each([
  ['pasted', () => fillField('Where?', '24.5, 121.5')],
  ['measured', () => press('Use my location')],
  ['typed', () => press('Coordinates and north').then(() => fillField('Latitude', '24.5'))],
  ['cleared', () => press('Clear')],
])('drops the town once the coordinates are %s', async (_method, editCoordinates) => {
  const services = await openTownPlanForm();

  await editCoordinates();

  const { placeName, isLocationApproximate } = await savePlan(services);
  expect([placeName, isLocationApproximate]).toEqual([undefined, undefined]);
});
