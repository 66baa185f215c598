import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { checklistRecordType } from '~/features/checklist';
import { planRecordType } from '~/features/plan';
import {
  buildChecklist,
  buildDiaryEntry,
  buildHouseholds,
  buildItem,
  buildPlan,
  buildPlanRecord,
  defaultPlanId,
} from '~/test/builders';
import { openEditor } from '~/test/canvas';
import { openDiaryEntry } from '~/test/diary';
import { fillField, press } from '~/test/interactions';
import { readStoredRecords, renderApp } from '~/test/renderApp';

const checklists = [buildChecklist({ entries: [{ name: 'Ice', packed: true }] })];

async function expectUntickedChecklistCopy(services) {
  const [, copy] = await readStoredRecords(services, planRecordType);
  expect(await readStoredRecords(services, checklistRecordType)).toMatchObject([
    checklists[0],
    { planId: copy.plan.id, entries: [{ name: 'Ice', packed: false }] },
  ]);
}

describe('Duplicate on the canvas', () => {
  async function duplicatePlan(data) {
    const services = await openEditor({}, data);
    await press('More actions');
    await press('Duplicate');
    return services;
  }

  it('opens the copy', async () => {
    await duplicatePlan();

    expect(await screen.findByRole('heading', { name: 'Midsummer copy' })).toBeOnTheScreen();
  });

  it('gives a second copy another name', async () => {
    const services = await duplicatePlan();
    await press('Back');
    await press(/^Midsummer,/);

    await press('More actions');
    await press('Duplicate');

    const records = await readStoredRecords(services, planRecordType);
    expect(records.map(({ plan }) => plan.name)).toEqual([
      'Midsummer',
      'Midsummer copy',
      'Midsummer copy 2',
    ]);
  });

  it('brings the checklist along, unticked', async () => {
    await expectUntickedChecklistCopy(await duplicatePlan({ checklists }));
  });
});

describe('Reuse layout', () => {
  async function reuseLayout(entryOverrides, data) {
    const { services } = await openDiaryEntry(entryOverrides, data);
    await press('Reuse layout');
    await press('Create plan');
    return services;
  }

  it('brings the original plan’s checklist along, unticked', async () => {
    await expectUntickedChecklistCopy(
      await reuseLayout({}, { plans: [buildPlanRecord()], checklists }),
    );
  });

  it('drops the wind of the earlier trip', async () => {
    const plan = buildPlan({ wind: { source: 'manual', fromDeg: 45, speedMs: 5 } });

    const services = await reuseLayout({ planSnapshot: { plan, items: [] } });

    const [copy] = await readStoredRecords(services, planRecordType);
    expect(copy.plan).not.toHaveProperty('wind');
  });
});

describe('Reuse layout from a plan form', () => {
  async function chooseLayout() {
    const planSnapshot = { plan: buildPlan({ northBearing: 40 }), items: [buildItem()] };
    const diary = [buildDiaryEntry({ planSnapshot, visitDate: '2026-06-21', rating: 4 })];
    const services = await renderApp({ diary });
    await press('New plan');
    await fillField('Name', 'This year');
    await fillField('Site name', 'Lakeside B3');
    await press(/^You were here/);
    await press('Reuse layout');
    await screen.findByText('With the layout of “Midsummer”');
    return services;
  }

  it('creates no plan before Save', async () => {
    expect(await readStoredRecords(await chooseLayout(), planRecordType)).toEqual([]);
  });

  it('saves the typed name with the entry’s layout and position', async () => {
    const services = await chooseLayout();

    await press('Save');

    expect(await readStoredRecords(services, planRecordType)).toMatchObject([
      {
        plan: { name: 'This year', lat: 24, lon: 121, northBearing: 40 },
        items: [{ kind: 'tent' }],
      },
    ]);
  });

  it('opens the new plan', async () => {
    await chooseLayout();

    await press('Save');

    expect(await screen.findByRole('heading', { name: 'This year' })).toBeOnTheScreen();
  });

  it('still asks before the typed input is discarded', async () => {
    await chooseLayout();

    await press('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('saves an empty plan once the layout is removed', async () => {
    const services = await chooseLayout();

    await press('Don’t use this layout');
    await press('Save');

    expect(await readStoredRecords(services, planRecordType)).toMatchObject([{ items: [] }]);
  });
});

describe('Reuse layout from Edit details', () => {
  const table = buildItem({ kind: 'table' });

  async function chooseLayout(planOverrides) {
    const plan = buildPlan({ id: randomUUID(), name: 'Last year', northBearing: 40 });
    const planSnapshot = { plan, items: [buildItem({ planId: plan.id })] };
    const diary = [buildDiaryEntry({ planSnapshot, visitDate: '2026-06-21', rating: 4 })];
    const services = await openEditor(planOverrides, { diary });
    await press('More actions');
    await press('Edit details');
    await press(/^You were here/);
    await press('Reuse layout');
    await screen.findByText('With the layout of “Last year”');
    return services;
  }

  it('gives a blank plan the layout, and creates no other plan', async () => {
    const services = await chooseLayout({ outline: [] });

    await press('Save');

    expect(await screen.findByRole('heading', { name: '1 item' })).toBeOnTheScreen();
    expect(await readStoredRecords(services, planRecordType)).toMatchObject([
      {
        plan: { id: defaultPlanId, name: 'Midsummer', northBearing: 40 },
        items: [{ kind: 'tent', planId: defaultPlanId }],
      },
    ]);
  });

  it('keeps the plan’s layout until the replacement is confirmed', async () => {
    const services = await chooseLayout({ items: [table] });

    await press('Save');

    await screen.findByText('Replace this plan’s layout?');
    expect(await readStoredRecords(services, planRecordType)).toMatchObject([{ items: [table] }]);
  });

  it('keeps the plan’s households', async () => {
    const households = buildHouseholds(['Lin']);
    const services = await chooseLayout({ items: [table], households });

    await press('Save');
    await press('Replace');

    expect(await readStoredRecords(services, planRecordType)).toMatchObject([
      { plan: { households }, items: [{ kind: 'tent' }] },
    ]);
  });

  it('keeps the plan’s north once the layout is removed', async () => {
    const services = await chooseLayout({ northBearing: 10 });

    await press('Don’t use this layout');
    await press('Save');

    const [{ plan }] = await readStoredRecords(services, planRecordType);
    expect(plan.northBearing).toBe(10);
  });
});
