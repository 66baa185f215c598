import { screen, waitFor } from '@testing-library/react-native';

import { checklistRecordType } from '~/features/checklist';
import { planRecordType } from '~/features/plan';
import { buildHouseholds, buildItem, buildPlanRecord } from '~/test/builders';
import { leaveEditor, openEditor, tapCanvas } from '~/test/canvas';
import { fillField, press } from '~/test/interactions';
import { readStoredRecords, renderApp } from '~/test/renderApp';

const households = buildHouseholds(['Lin', 'Chen']);
const [lin, chen] = households;

async function openGroup(overrides) {
  const services = await openEditor(overrides);
  await press('More actions');
  await press('Group trip');
  return services;
}

async function openGroupGear(overrides) {
  const items = [buildItem({ kind: 'tarp' }), buildItem({ kind: 'table' })];
  const services = await openGroup({ households, items, ...overrides });
  await press('Who brings what', 'radio');
  return services;
}

async function readPlan(services) {
  return (await readStoredRecords(services, planRecordType))[0].plan;
}

describe('households', () => {
  it('start with the user’s own', async () => {
    await openGroup();

    await press('Add household');
    await fillField('Name', ' Lin ');
    await press('Add');

    expect(await screen.findByRole('button', { name: 'Lin, Household 1, Mine' })).toBeOnTheScreen();
  });

  it('store a new name, colour and "mine"', async () => {
    const services = await openGroup({ households, myHouseholdId: lin.id });

    await press('Chen, Household 2');
    await fillField('Name', 'Wu');
    await press('Pink', 'radio');
    await press('This is my household', 'switch');
    await press('Save');

    await screen.findByRole('button', { name: 'Wu, Household 2, Mine' });
    expect(await readPlan(services)).toMatchObject({
      households: [lin, { ...chen, name: 'Wu', color: 'pink' }],
      myHouseholdId: chen.id,
    });
  });

  it('return with their items when a removal is undone', async () => {
    await openGroup({ households, items: [buildItem({ householdId: chen.id })] });
    await press('Chen, Household 2');
    await press('Remove');

    await press('Undo');

    expect(await screen.findByRole('button', { name: 'Chen, Household 2' })).toHaveTextContent(
      /Tent/,
    );
  });

  it('come from the group starter in the chosen number', async () => {
    const services = await openEditor({ outline: [] });
    await press('Starter layouts');

    await press('Increase Households');
    await press('Group');

    expect((await leaveEditor(services)).plan.households).toHaveLength(4);
  });
});

it('marks the group starter’s first household as the user’s', async () => {
  const services = await openEditor({ outline: [] });
  await press('Starter layouts');

  await press('Group');

  const { plan } = await leaveEditor(services);
  expect(plan.myHouseholdId).toBe(plan.households[0].id);
});

it('opens from the plan’s card', async () => {
  await renderApp({
    plans: [buildPlanRecord({ households, items: [buildItem({ kind: 'tarp' })] })],
  });

  await press('2 households · 1 unclaimed, Midsummer');

  expect(await screen.findByRole('heading', { name: 'Group trip' })).toBeOnTheScreen();
});

it('lists the seeded gear in the shared image', async () => {
  await openEditor({ households, items: [buildItem({ kind: 'tarp' })] });

  await press('Share');

  expect(await screen.findByText(/: Tarp$/)).toBeOnTheScreen();
});

describe('undoing the group starter', () => {
  async function undoStarter(overrides) {
    const services = await openEditor({ outline: [], ...overrides });
    await press('Starter layouts');
    await press('Group');
    await press('Undo');
    return services;
  }

  it('removes its households', async () => {
    const services = await undoStarter();

    expect((await leaveEditor(services)).plan.households).toEqual([]);
  });

  it('keeps the households that the user named', async () => {
    const services = await undoStarter({ households });

    expect((await leaveEditor(services)).plan.households).toEqual(households);
  });

  it('is reversed by Redo', async () => {
    const services = await undoStarter();

    await press('Redo');

    const { plan, items } = await leaveEditor(services);
    const tents = items.filter(({ kind }) => kind === 'tent');
    expect(plan.households.map(({ id }) => id)).toEqual(tents.map((tent) => tent.householdId));
  });
});

describe('an item’s options', () => {
  async function openOptions(overrides) {
    const tent = buildItem();
    const services = await openEditor({ items: [tent], ...overrides });
    await tapCanvas(tent);
    await press(/^Options for/);
    return services;
  }

  it('have no household for a solo camper', async () => {
    await openOptions();

    expect(screen.queryByText('Household')).not.toBeOnTheScreen();
  });

  it('replace the colours with the chosen household', async () => {
    const services = await openOptions({ households });

    await press('Chen, Household 2', 'radio');

    expect(screen.queryByRole('radio', { name: 'Pink' })).not.toBeOnTheScreen();
    expect((await leaveEditor(services)).items[0].householdId).toBe(chen.id);
  });
});

describe('group gear', () => {
  it('lists a claimed row after the unclaimed ones', async () => {
    await openGroupGear();

    await press('Tarp');
    await press('Chen, Household 2', 'radio');

    await screen.findByRole('heading', { name: 'Chen, Household 2' });
    const rows = screen.getAllByRole('button', { name: /^(Tarp|Table)$/ });
    expect(rows.map(({ props }) => props['aria-label'] ?? props.accessibilityLabel)).toEqual([
      'Table',
      'Tarp',
    ]);
  });

  it('is not stored by an edit to a household, so it still follows the canvas', async () => {
    const services = await openGroup({ households, items: [buildItem({ kind: 'tarp' })] });

    await press('Chen, Household 2');
    await fillField('Name', 'Wu');
    await press('Save');

    await screen.findByRole('button', { name: 'Wu, Household 2' });
    expect((await readPlan(services)).groupGear).toBeUndefined();
  });

  it('adds the user’s share to the checklist', async () => {
    const services = await openGroupGear({ myHouseholdId: lin.id });
    await press('Tarp');
    await press('Lin, Household 1', 'radio');

    await press('Add to my checklist');

    await screen.findByText('Your share is on your checklist');
    expect(await readStoredRecords(services, checklistRecordType)).toMatchObject([
      { entries: [{ name: 'Tarp', packed: false }] },
    ]);
  });
});

describe('Share as text', () => {
  it('sends the trip with its seeded gear', async () => {
    const { sharing } = await openEditor({ households, items: [buildItem({ kind: 'tarp' })] });
    await press('Share');

    await press('Share as text');

    await waitFor(() =>
      expect(sharing.sharedTexts).toEqual([expect.stringContaining('Unclaimed: Tarp')]),
    );
  });

  it('says when the share sheet does not open', async () => {
    const { sharing } = await openGroupGear();
    sharing.shouldFail = true;

    await press('Share as text');

    expect(await screen.findByText(/^Couldn’t open the share sheet/)).toBeOnTheScreen();
  });
});
