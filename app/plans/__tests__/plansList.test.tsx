import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import { checklistRecordType } from '~/features/checklist';
import { diaryRecordType } from '~/features/diary';
import { planRecordType } from '~/features/plan';
import { buildChecklist, buildDiaryEntry, buildItem, buildPlanRecord } from '~/test/builders';
import { openTab, press } from '~/test/interactions';
import { readStoredRecords, renderApp } from '~/test/renderApp';

async function chooseMenuAction(label) {
  await press('More actions for Midsummer');
  await press(label);
}

function buildOtherPlan(overrides) {
  return buildPlanRecord({ id: randomUUID(), ...overrides });
}

it('counts down to the next trip only', async () => {
  const plans = [buildOtherPlan({ name: 'Coast', tripDate: '2027-07-10' }), buildPlanRecord()];
  await renderApp({ plans });

  expect(await screen.findByRole('button', { name: /^Midsummer,.*In 2 days/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Coast,/ })).not.toHaveTextContent(/days/);
});

it('shows the year of a trip in another year', async () => {
  await renderApp({ plans: [buildPlanRecord({ tripDate: '2026-01-01' })] });

  expect(await screen.findByText('Thu 1 Jan 2026')).toBeOnTheScreen();
});

it('opens the menu on a long press', async () => {
  await renderApp({ plans: [buildPlanRecord()] });

  await fireEvent(await screen.findByRole('button', { name: /^Midsummer,/ }), 'longPress');

  expect(screen.getByRole('button', { name: 'Duplicate' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
});

it('duplicates a plan as a draft with its own items', async () => {
  const record = buildPlanRecord({ status: 'ready', items: [buildItem({ label: 'Ours' })] });
  const services = await renderApp({ plans: [record] });

  await chooseMenuAction('Duplicate');

  const [original, copy] = await readStoredRecords(services, planRecordType);
  expect(original).toEqual(record);
  expect(copy.plan).toMatchObject({ name: 'Midsummer copy', status: 'draft' });
  expect(copy.items).toMatchObject([{ label: 'Ours', planId: copy.plan.id }]);
  expect(screen.getByText('2 plans')).toBeOnTheScreen();
});

it('duplicates an outline that is not closed yet', async () => {
  const draftVertices = [
    { x: 0, y: 0 },
    { x: 4, y: 0 },
  ];
  const services = await renderApp({ plans: [buildPlanRecord({ outline: [], draftVertices })] });

  await chooseMenuAction('Duplicate');

  const [, copy] = await readStoredRecords(services, planRecordType);
  expect(copy.draftVertices).toEqual(draftVertices);
});

it('hides an archived plan', async () => {
  await renderApp({ plans: [buildPlanRecord()] });

  await chooseMenuAction('Archive');

  await screen.findByText('1 archived plan');
  expect(screen.queryByText('Midsummer')).not.toBeOnTheScreen();
});

it('lists archived plans on request', async () => {
  await renderApp({ plans: [buildPlanRecord({ status: 'archived' })] });

  await press('1 archived plan');

  expect(screen.getByRole('button', { name: /^Midsummer,.*Archived/ })).toBeOnTheScreen();
});

it('shows that a plan is ready once it is marked as ready', async () => {
  await renderApp({ plans: [buildPlanRecord()] });

  await chooseMenuAction('Mark as ready');

  expect(await screen.findByRole('button', { name: /^Midsummer,.*Ready/ })).toBeOnTheScreen();
});

it('shows the date range of a stay that has begun', async () => {
  await renderApp({ plans: [buildPlanRecord({ tripDate: '2027-06-18', nightCount: 2 })] });

  expect(await screen.findByRole('button', { name: /18–20 Jun, Under way/ })).toBeOnTheScreen();
});

it('opens the diary form from a past trip without an entry', async () => {
  await renderApp({ plans: [buildPlanRecord({ tripDate: '2027-06-01' })] });

  await press('How was it? Save to Diary, Midsummer');

  expect(await screen.findByLabelText('Notes')).toBeOnTheScreen();
});

it('opens the diary entry of a past trip', async () => {
  const { plan, items, draftVertices } = buildPlanRecord({ tripDate: '2027-06-01' });
  const entry = buildDiaryEntry({ planSnapshot: { plan, items }, notes: 'Windy' });
  await renderApp({ plans: [{ plan, items, draftVertices }], diary: [entry] });

  await press('Open the diary entry, Midsummer');

  expect(await screen.findByText('Windy')).toBeOnTheScreen();
});

it('keeps the plan when its deletion is cancelled', async () => {
  const services = await renderApp({ plans: [buildPlanRecord()] });

  await chooseMenuAction('Delete');
  await press('Cancel');

  expect(await readStoredRecords(services, planRecordType)).toHaveLength(1);
});

it('deletes a plan and its checklist after confirmation', async () => {
  const services = await renderApp({ plans: [buildPlanRecord()], checklists: [buildChecklist()] });

  await chooseMenuAction('Delete');
  await press('Delete');

  expect(await screen.findByText('No plans yet – draw your first site')).toBeOnTheScreen();
  expect(await readStoredRecords(services, checklistRecordType)).toEqual([]);
});

it('keeps the diary entries of a deleted plan', async () => {
  const entry = buildDiaryEntry({ notes: 'Shade until noon' });
  const services = await renderApp({ plans: [buildPlanRecord()], diary: [entry] });

  await chooseMenuAction('Delete');
  await press('Delete');
  await openTab('Diary');

  expect(await screen.findByText('Shade until noon')).toBeOnTheScreen();
  expect(await readStoredRecords(services, diaryRecordType)).toEqual([entry]);
});

it.each([
  ['the next trip', '2027-06-21'],
  ['a past trip', '2027-01-01'],
])('opens the checklist from the progress on the card of %s', async (_, tripDate) => {
  const checklist = buildChecklist({ entries: [{ packed: true }, { name: 'Steel pegs' }] });
  await renderApp({ plans: [buildPlanRecord({ tripDate })], checklists: [checklist] });

  await fireEvent.press(await screen.findByText('1 / 2'));

  expect(await screen.findByText('Steel pegs')).toBeOnTheScreen();
});

it('shows the rating and notes of an earlier visit on the card, and opens its entry', async () => {
  const entry = buildDiaryEntry({ rating: 4, notes: 'Windy', visitDate: '2026-06-20' });
  await renderApp({ plans: [buildOtherPlan()], diary: [entry] });

  await press('You were here in Jun 2026, 4 out of 5 stars, Windy');

  expect(await screen.findByRole('button', { name: 'Reuse layout' })).toBeOnTheScreen();
});

it('renders only the first cards of 200 plans', async () => {
  await renderApp({ plans: Array.from({ length: 200 }, () => buildOtherPlan()) });

  await screen.findByText('200 plans');

  expect(screen.getAllByText('Midsummer').length).toBeLessThan(20);
});

it.each([0, 1])('opens the file picker from Import with %d plans', async (length) => {
  const services = await renderApp({ plans: Array.from({ length }, () => buildOtherPlan()) });

  await press('Import plan file');

  expect(services.documentPicker.openCount).toBe(1);
});
