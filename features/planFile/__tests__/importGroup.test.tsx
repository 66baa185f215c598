import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { createFakeServices } from '~/dev/fakes/fakeServices';
import { checklistRecordType } from '~/features/checklist';
import { diaryRecordType } from '~/features/diary';
import { planRecordType } from '~/features/plan';
import { buildDiaryEntry, buildHouseholds, buildItem, buildPlanRecord } from '~/test/builders';
import { press } from '~/test/interactions';
import { readStoredRecords, renderApp } from '~/test/renderApp';

import { serializePlanFile } from '../util/serializePlanFile';

const households = buildHouseholds(['Lin', 'Chen']);
const [lin, chen] = households;
const groupGear = [
  { id: randomUUID(), name: 'Tarp', quantity: 1, householdId: lin.id },
  { id: randomUUID(), name: 'Chair', quantity: 4, householdId: chen.id },
];
const items = [buildItem({ householdId: chen.id })];
const sent = buildPlanRecord({ households, groupGear, items, myHouseholdId: lin.id });

async function openFile(data = {}) {
  const services = createFakeServices();
  services.incomingFiles.receive(serializePlanFile(sent));
  return renderApp(data, services);
}

async function confirmImport() {
  await press(/^Import/);
  await screen.findByText('Imported as your own copy');
}

it('keeps the households, their items and the group gear', async () => {
  const services = await openFile();

  await confirmImport();

  expect(await readStoredRecords(services, planRecordType)).toMatchObject([
    { plan: { households, groupGear }, items: [{ householdId: chen.id }] },
  ]);
});

it('stores the sender’s own household in neither the plan nor the diary', async () => {
  const services = await openFile();

  await confirmImport();

  const [{ plan }] = await readStoredRecords(services, planRecordType);
  const [{ planSnapshot }] = await readStoredRecords(services, diaryRecordType);
  expect([plan.myHouseholdId, planSnapshot.plan.myHouseholdId]).toEqual([undefined, undefined]);
});

it('starts the checklist with the share of the chosen household', async () => {
  const services = await openFile();

  await press('Chen, Household 2', 'radio');
  await confirmImport();

  const [{ plan }] = await readStoredRecords(services, planRecordType);
  expect(plan.myHouseholdId).toBe(chen.id);
  expect(await readStoredRecords(services, checklistRecordType)).toMatchObject([
    { planId: plan.id, entries: [{ name: 'Chair', quantity: 4, packed: false }] },
  ]);
});

describe('a newer file of an imported plan', () => {
  const earlier = buildPlanRecord({ households, updatedAt: '2027-05-01T00:00:00.000Z' });
  const copy = buildPlanRecord({ id: randomUUID(), households, myHouseholdId: chen.id });
  const data = {
    plans: [copy],
    diary: [buildDiaryEntry({ planSnapshot: earlier, sourceImported: true })],
  };

  it('is called newer', async () => {
    await openFile(data);

    expect(await screen.findByText(/^This is a newer version/)).toBeOnTheScreen();
  });

  it('has the earlier choice of household', async () => {
    await openFile(data);

    expect(await screen.findByRole('radio', { name: 'Chen, Household 2' })).toBeChecked();
  });

  it('gets another name than the earlier copy', async () => {
    await openFile(data);

    await confirmImport();

    expect(await screen.findByRole('heading', { name: 'Midsummer copy' })).toBeOnTheScreen();
  });

  it('leaves the earlier copy unchanged', async () => {
    const services = await openFile(data);

    await confirmImport();

    expect(await readStoredRecords(services, planRecordType)).toContainEqual(copy);
  });
});
