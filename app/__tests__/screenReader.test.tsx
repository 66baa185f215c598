import { act, fireEvent, screen } from '@testing-library/react-native';

import { actionToastDurationMs } from '~/components/ui';
import { buildGearItem, buildHouseholds, buildItem, buildPlanRecord } from '~/test/builders';
import { openEditor } from '~/test/canvas';
import { fillField, openTab, press } from '~/test/interactions';
import { renderApp } from '~/test/renderApp';
import {
  createServicesWithScreenReader,
  getFocusedView,
  recordAnnouncements,
} from '~/test/screenReader';

function openSpokenEditor(overrides) {
  return openEditor(overrides, {}, createServicesWithScreenReader());
}

async function openGearMenu() {
  const gear = [buildGearItem({ name: 'Lantern' })];
  const services = await renderApp({ gear }, createServicesWithScreenReader());
  await openTab('Gear');
  await press('Actions for Lantern');
  return services;
}

async function openGroupTrip(householdName) {
  const items = [buildItem({ kind: 'tarp' }), buildItem({ kind: 'table' })];
  const plans = [buildPlanRecord({ households: buildHouseholds([householdName]), items })];
  const services = await renderApp({ plans }, createServicesWithScreenReader());
  await press(/^1 household/);
  return services;
}

async function selectTent() {
  const services = await openSpokenEditor({ items: [buildItem({ x: 1.5, y: 4 })] });
  await press('Check layout');
  await press(/^All items/);
  await press('Tent');
  return services;
}

describe('announcements', () => {
  it('name the field of an error, once', async () => {
    const services = await renderApp({}, createServicesWithScreenReader());
    await press('New plan');

    const announcements = await recordAnnouncements(services, () => press('Save'));

    expect(announcements).toEqual(['Name, Fill in this field']);
  });

  it('say how much group gear is left after a claim', async () => {
    const services = await openGroupTrip('Lin');
    await press('Who brings what', 'radio');
    await press('Tarp');

    const announcements = await recordAnnouncements(services, () =>
      press('Lin, Household 1', 'radio'),
    );

    expect(announcements).toEqual(['1 unclaimed']);
  });

  it('include a notice when it appears', async () => {
    const services = await renderApp({}, createServicesWithScreenReader());
    services.location.error = 'permissionDenied';
    await press('New plan');

    const announcements = await recordAnnouncements(services, () => press('Use my location'));

    expect(announcements).toEqual(['Location access is off. Enter the place above.']);
  });

  it('include a toast with its action', async () => {
    const services = await openGearMenu();

    const announcements = await recordAnnouncements(services, () => press('Delete'));

    expect(announcements).toContain('Deleted “Lantern”, Undo');
  });

  it('include each refusal of an edit once', async () => {
    const services = await openSpokenEditor({ outline: [], draftVertices: [{ x: 0, y: 0 }] });

    const announcements = await recordAnnouncements(services, async () => {
      await press('Done');
      await press('Done');
    });

    const refusal = 'Edges cross, An outline needs at least 3 corners.';
    expect(announcements).toEqual([refusal, refusal]);
  });

  it('give the item count after an item is placed', async () => {
    const services = await openSpokenEditor({ items: [] });
    await press('Place', 'radio');

    const announcements = await recordAnnouncements(services, () => press('Tent'));

    expect(announcements).toEqual(['1 item']);
  });

  it('give the position and warnings of a moved item', async () => {
    const services = await selectTent();

    const announcements = await recordAnnouncements(services, () => press('Move left'));

    expect(announcements).toContain('1 m across, 4 m down, rotated 0°, Outside site');
  });

  it('skip a value that is replaced at once', async () => {
    const services = await selectTent();

    const announcements = await recordAnnouncements(services, async () => {
      await press('Move right');
      await press('Move right');
    });

    expect(announcements.filter((text) => text.includes('across'))).toEqual([
      '2.5 m across, 4 m down, rotated 0°',
    ]);
  });

  it('give the wind advice before its warnings', async () => {
    const services = await openSpokenEditor({
      wind: { source: 'manual', fromDeg: 45, speedMs: 9 },
    });

    const announcements = await recordAnnouncements(services, () => press('Weather'));

    expect(announcements.slice(0, 2)).toEqual([
      'Put the tarp’s low edge to the NE, Face tent doors SW, away from the wind',
      'Strong wind – add guy lines',
    ]);
  });

  it('omit a screen that another one covers', async () => {
    const services = await renderApp({}, createServicesWithScreenReader());

    await press('New plan');
    await recordAnnouncements(services, () => fillField('Name', 'Lakeside'));

    expect(services.screenReader.announcements).toEqual([]);
  });
});

describe('the focus', () => {
  it.each([
    ['Check layout', 'Check layout'],
    ['Weather', 'Your stay'],
  ])('moves to the heading of the sheet that %s opens', async (buttonName, heading) => {
    const services = await openSpokenEditor({ items: [buildItem()] });

    await press(buttonName);

    expect((await getFocusedView(services)).props['aria-label']).toBe(heading);
  });

  it('moves to the heading of a gear list’s preview', async () => {
    const services = await renderApp({}, createServicesWithScreenReader());
    await openTab('Gear');
    await press('Import a list');
    await fillField('Or paste a list', 'Pegs x8');

    await press('Preview');

    expect((await getFocusedView(services)).props.children).toBe('1 item on this list');
  });

  it('returns to the button of a menu after the menu’s confirmation closes', async () => {
    const services = await renderApp(
      { plans: [buildPlanRecord()] },
      createServicesWithScreenReader(),
    );
    const button = await screen.findByRole('button', { name: 'More actions for Midsummer' });
    const currentTarget = { name: 'menu button' };
    await fireEvent.press(button, { currentTarget });
    await press('Delete');

    await press('Cancel');

    expect(await getFocusedView(services)).toMatchObject(currentTarget);
  });

  it('returns to the Where? field after a search result is chosen', async () => {
    const services = await renderApp({}, createServicesWithScreenReader());
    await press('New plan');
    await fillField('Where?', 'estes park co');

    await press(/^Estes Park, Colorado/);

    expect((await getFocusedView(services)).props['aria-label']).toBe('Where?');
  });

  it('follows a claimed row to its household’s section', async () => {
    const services = await openGroupTrip('Lin');
    await press('Who brings what', 'radio');
    const button = await screen.findByRole('button', { name: 'Tarp' });
    // The claim unmounts this button, so the dialog cannot return the focus to it.
    await fireEvent.press(button, { currentTarget: { isConnected: false } });

    await press('Lin, Household 1', 'radio');

    expect((await getFocusedView(services)).props.accessibilityLabel).toBe('Tarp');
  });

  it('moves to the first control of the palette', async () => {
    const services = await openSpokenEditor({ items: [] });

    await press('Place', 'radio');

    expect((await getFocusedView(services)).props.accessibilityLabel).toBe('Tents');
  });

  it('moves to the name of the inspected item', async () => {
    const services = await selectTent();

    await press('Edit');

    expect((await getFocusedView(services)).props.accessibilityLabel).toBe('Options for Tent');
  });
});

it.each([
  ['Lin', 'Lin, Household 1'],
  ['', 'Household 1'],
])('reads a household named "%s" as "%s"', async (householdName, expectedName) => {
  await openGroupTrip(householdName);

  expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
});

it('leaves more time to reach Undo', async () => {
  await openGearMenu();
  await press('Delete');

  await act(() => jest.advanceTimersByTimeAsync(2 * actionToastDurationMs));

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});
