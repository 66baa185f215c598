import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import { checklistRecordType } from '~/features/checklist';
import { planRecordType } from '~/features/plan';
import { buildChecklist, buildGearItem, buildItem, buildPlanRecord } from '~/test/builders';
import { openChecklist } from '~/test/checklistNavigation';
import { fillField, press } from '~/test/interactions';
import { readStoredRecords, renderApp } from '~/test/renderApp';

import { maxEntryCount } from '../model/checklist';

const tent = buildGearItem({ name: 'Dome tent' });
const stove = buildGearItem({ name: 'Stove', category: 'kitchen' });

async function renderChecklist({ gear = [], items = [], entries }) {
  const checklists = entries ? [buildChecklist({ entries })] : [];
  const services = await renderApp({ gear, plans: [buildPlanRecord({ items })], checklists });
  await openChecklist();
  return services;
}

function buildEntries(entryCount) {
  return Array.from({ length: entryCount }, (_, index) => ({ name: `Peg ${index}` }));
}

function getRowNames() {
  return screen.queryAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);
}

describe('gear picker', () => {
  it('starts with the whole library selected', async () => {
    await renderChecklist({ gear: [tent, stove] });

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  it('leaves out deselected gear', async () => {
    await renderChecklist({ gear: [tent, stove] });

    await press('Dome tent', 'checkbox');
    await press('Create checklist');

    expect(getRowNames()).toEqual(['Stove']);
  });

  it('selects only the gear on the canvas', async () => {
    await renderChecklist({ gear: [tent, stove], items: [buildItem({ gearId: tent.id })] });

    await press('Only gear on the canvas', 'radio');
    await press('Create checklist');

    expect(getRowNames()).toEqual(['Dome tent']);
  });

  it('keeps ticks when gear is added later', async () => {
    await renderChecklist({ gear: [tent, stove], entries: [{ gearId: tent.id, packed: true }] });

    await press('More actions');
    await press('Choose gear');
    await press('Stove', 'checkbox');
    await press('Update checklist');

    expect(screen.getByText('1 / 2')).toBeOnTheScreen();
  });

  it('asks before a selection removes a ticked entry', async () => {
    await renderChecklist({ gear: [tent], entries: [{ gearId: tent.id, packed: true }] });
    await press('More actions');
    await press('Choose gear');
    await press('None', 'radio');

    await press('Update checklist');

    expect(await screen.findByText('Remove 1 packed item?')).toBeOnTheScreen();
  });

  it('starts from another trip’s checklist, unticked', async () => {
    const earlier = buildPlanRecord({ id: randomUUID(), name: 'Autumn lake' });
    const checklists = [
      buildChecklist({ planId: earlier.plan.id, entries: [{ name: 'Ice', packed: true }] }),
    ];
    await renderApp({ gear: [tent], plans: [buildPlanRecord(), earlier], checklists });
    await press(/^Checklist for Midsummer/);

    await press('Copy from a trip or the canvas');
    await press('Autumn lake');

    expect(await screen.findByRole('checkbox', { name: 'Ice' })).not.toBeChecked();
    expect(getRowNames()).toEqual(['Ice']);
  });

  it('starts from the canvas without any gear', async () => {
    await renderChecklist({ items: [buildItem()] });

    await press('Copy from a trip or the canvas');
    await press('What’s on the canvas');

    expect(getRowNames()).toEqual(['Tent']);
  });

  it('goes back to the unchanged checklist', async () => {
    await renderChecklist({ gear: [tent, stove], entries: [{ gearId: tent.id }] });
    await press('More actions');
    await press('Choose gear');
    await press('Stove', 'checkbox');

    await press('Back');

    expect(screen.getByText('0 / 1')).toBeOnTheScreen();
  });

  it('lists the picks from the starter set at once when the library is empty', async () => {
    await renderChecklist({});

    await press('Pick from a starter set');
    await press('Lantern', 'checkbox');
    await press('Add 1 item');

    expect(screen.getByText('0 / 1')).toBeOnTheScreen();
    expect(getRowNames()).toEqual(['Lantern']);
  });
});

describe('entries', () => {
  it('adds a one-off item without any gear', async () => {
    const services = await renderChecklist({});

    await press('Add a one-off item');
    await fillField('Name', 'Marshmallows');
    await fillField('Quantity', '3');
    await press('Add');

    await screen.findByText('0 / 1');
    expect(await readStoredRecords(services, checklistRecordType)).toMatchObject([
      { entries: [{ name: 'Marshmallows', quantity: 3, category: 'other' }] },
    ]);
  });

  it('removes a one-off item', async () => {
    await renderChecklist({ entries: [{ name: 'Ice' }, { name: 'Eggs' }] });

    await press('Edit Ice');
    await press('Remove');

    expect(getRowNames()).toEqual(['Eggs']);
  });

  it('keeps a ticked entry when its removal is cancelled', async () => {
    await renderChecklist({ entries: [{ name: 'Ice', packed: true }] });
    await press('Edit Ice');
    await press('Remove');

    await press('Cancel');
    await press('Close');

    expect(screen.getByText('1 / 1')).toBeOnTheScreen();
  });

  it('rejects renaming an entry to a listed name', async () => {
    await renderChecklist({ entries: [{ name: 'Ice' }, { name: 'Eggs' }] });
    await press('Edit Eggs');
    await fillField('Name', 'ice');

    await press('Save');

    expect(await screen.findByText('“Ice” is already on the list')).toBeOnTheScreen();
  });

  it('changes the quantity of gear for this trip', async () => {
    await renderChecklist({ gear: [tent], entries: [{ gearId: tent.id }] });

    await press('Edit Dome tent');
    await press('Increase Quantity');
    await press('Save');

    expect(await screen.findByText('× 2')).toBeOnTheScreen();
  });

  it('opens the editor of a gear row from its accessibility action', async () => {
    await renderChecklist({ gear: [tent], entries: [{ gearId: tent.id }] });

    await fireEvent(screen.getByRole('checkbox', { name: 'Dome tent' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'edit' },
    });

    expect(await screen.findByLabelText('Quantity')).toBeOnTheScreen();
  });

  it('asks before discarding a typed one-off item', async () => {
    await renderChecklist({});
    await press('Add a one-off item');
    await fillField('Name', 'Marshmallows');

    await press('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('refuses an entry above maxEntryCount and keeps its text', async () => {
    await renderChecklist({ entries: buildEntries(maxEntryCount) });

    await press('Add a one-off item');
    await fillField('Name', 'Ice');
    await press('Add');

    expect(await screen.findByText('A checklist holds up to 2000 items')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Ice')).toBeOnTheScreen();
  });
});

describe('packing', () => {
  it('counts rows, not quantities', async () => {
    await renderChecklist({ entries: [{ quantity: 16, packed: true }, { quantity: 2 }] });

    expect(screen.getByText('1 / 2')).toBeOnTheScreen();
  });

  it('filters out packed entries', async () => {
    await renderChecklist({ entries: [{ name: 'Ice', packed: true }, { name: 'Eggs' }] });

    await press('Still to pack', 'radio');

    expect(getRowNames()).toEqual(['Eggs']);
  });

  it('keeps the ticks when Reset is cancelled', async () => {
    await renderChecklist({ entries: [{ packed: true }] });

    await press('Reset');
    await press('Cancel');

    expect(screen.getByText('1 / 1')).toBeOnTheScreen();
  });

  it('offers to mark the plan ready after the last tick', async () => {
    const services = await renderChecklist({ entries: [{ name: 'Ice' }] });

    await press('Ice', 'checkbox');
    await press('Mark plan as ready');

    const [{ plan }] = await readStoredRecords(services, planRecordType);
    expect(plan.status).toBe('ready');
  });

  it('shares the checklist as text', async () => {
    const { sharing } = await renderChecklist({ entries: [{ name: 'Ice' }] });

    await press('More actions');
    await press('Share as text');

    expect(sharing.sharedTexts).toEqual([expect.stringContaining('☐ Ice')]);
  });

  it('deletes the checklist after confirmation', async () => {
    const services = await renderChecklist({ entries: [{ name: 'Ice' }] });

    await press('More actions');
    await press('Delete checklist');
    await press('Delete');

    expect(await readStoredRecords(services, checklistRecordType)).toEqual([]);
  });
});

describe('rendering 300 entries', () => {
  it('mounts only the first rows', async () => {
    await renderChecklist({ entries: buildEntries(300) });

    expect(getRowNames().length).toBeLessThan(30);
  });

  it('re-renders one row and the progress for one tick', async () => {
    await renderChecklist({ entries: buildEntries(300) });
    // A host element receives a new props object each time that its component renders.
    const previousProps = new Set(screen.getAllByRole('checkbox').map(({ props }) => props));

    await press('Peg 3', 'checkbox');

    const renderedRows = screen
      .getAllByRole('checkbox')
      .filter(({ props }) => !previousProps.has(props));
    expect(renderedRows.map(({ props }) => props.accessibilityLabel)).toEqual(['Peg 3']);
    expect(screen.getByText('1 / 300')).toBeOnTheScreen();
  });
});
