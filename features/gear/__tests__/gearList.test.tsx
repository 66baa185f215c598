import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { actionToastDurationMs } from '~/components/ui';
import { gearRecordType } from '~/features/gear';
import { starterItems } from '~/features/gear/util/starterGear';
import { translators } from '~/lib/i18n/translator';
import { buildGearItem } from '~/test/builders';
import { fillField, openTab, press } from '~/test/interactions';
import { readStoredRecords, renderApp } from '~/test/renderApp';

const tent = buildGearItem({ name: 'Dome tent', widthM: 2.7, lengthM: 3, heightM: 1.8 });
const stove = buildGearItem({ name: 'Twin burner', category: 'kitchen', notes: 'In the red box' });

async function openGear(gear) {
  const services = await renderApp({ gear });
  await openTab('Gear');
  return services;
}

async function deleteFromMenu(name) {
  await press(`Actions for ${name}`);
  await press('Delete');
}

async function swipeRow({ id }, translationX, finalState = State.END) {
  const events = [State.BEGAN, State.ACTIVE, finalState].map((state) => ({ state, translationX }));
  await act(async () => {
    fireGestureHandler(getByGestureTestId(`swipe-${id}`), events);
    await jest.advanceTimersByTimeAsync(500);
  });
}

it('groups gear under its category', async () => {
  await openGear([stove, tent]);

  const texts = screen.getAllByText(/• |Dome tent|Twin burner/);

  expect(texts.map(({ children }) => children.join(''))).toEqual([
    '• Shelter',
    'Dome tent',
    '• Kitchen',
    'Twin burner',
  ]);
});

it('shows the sizes of an item', async () => {
  await openGear([tent]);

  expect(screen.getByText('2.7 × 3 m · 1.8 m high')).toBeOnTheScreen();
});

it.each(['ＴＷＩＮ', 'kitchen', 'red box'])('finds gear by the query "%s"', async (query) => {
  await openGear([stove, tent]);

  await fillField('Search gear', query);

  expect(screen.getByText('Twin burner')).toBeOnTheScreen();
  expect(screen.queryByText('Dome tent')).not.toBeOnTheScreen();
});

it('offers to show all gear when nothing matches', async () => {
  await openGear([tent]);
  await fillField('Search gear', 'kayak');

  await press('Clear search');

  expect(screen.getByText('Dome tent')).toBeOnTheScreen();
});

it('renders only the first rows of 300 items', async () => {
  await openGear(
    Array.from({ length: 300 }, (_, index) => buildGearItem({ name: `Peg ${index}` })),
  );

  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByText('300 items')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Peg \d+$/).length).toBeLessThan(30);
});

it('adds the items picked from the starter set', async () => {
  const services = await openGear([]);

  await press('Pick from a starter set');
  await press('Bell tent', 'checkbox');
  await press('Pegs', 'checkbox');
  await press('Add 2 items');

  expect(await readStoredRecords(services, gearRecordType)).toMatchObject([
    { name: 'Bell tent', category: 'shelter', shape: 'circle', widthM: 4, heightM: 2.5 },
    { name: 'Pegs', quantity: 16 },
  ]);
});

it.each(['pegs', '營釘'])('omits the starter item that the library holds as "%s"', async (name) => {
  await openGear([buildGearItem({ name })]);

  await press('Pick from a starter set');

  expect(await screen.findByRole('checkbox', { name: 'Mallet' })).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: 'Pegs' })).not.toBeOnTheScreen();
});

it('offers no choice once the whole starter set is owned', async () => {
  const items = Object.values(starterItems).flat();
  await openGear(items.map(({ nameKey }) => buildGearItem({ name: translators.en(nameKey) })));

  await press('Pick from a starter set');

  expect(await screen.findByText(/^Everything in the starter set/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Pick your gear' })).not.toBeOnTheScreen();
});

describe('deleting', () => {
  it('starts with a long swipe', async () => {
    await openGear([tent]);

    await swipeRow(tent, -200);

    expect(screen.getByText('Deleted “Dome tent”')).toBeOnTheScreen();
  });

  it.each([
    ['short', -40, State.END],
    ['cancelled', -200, State.CANCELLED],
  ])('does not start with a %s swipe', async (_description, translationX, finalState) => {
    await openGear([tent]);

    await swipeRow(tent, translationX, finalState);

    expect(screen.getByRole('button', { name: 'Dome tent' })).toBeEnabled();
  });

  it('is stored at once', async () => {
    const services = await openGear([tent, stove]);

    await deleteFromMenu('Dome tent');

    expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    expect(await readStoredRecords(services, gearRecordType)).toEqual([stove]);
  });

  it('keeps the item after Undo', async () => {
    await openGear([tent]);
    await deleteFromMenu('Dome tent');

    await press('Undo');
    await act(() => jest.advanceTimersByTimeAsync(actionToastDurationMs));

    expect(screen.getByText('Dome tent')).toBeOnTheScreen();
  });

  it('undoes only the latest of two deletions', async () => {
    const services = await openGear([tent, stove]);
    await deleteFromMenu('Dome tent');
    await deleteFromMenu('Twin burner');

    await press('Undo');

    expect(await readStoredRecords(services, gearRecordType)).toEqual([stove]);
  });
});

it('shows a new item that the search would hide, also at the end of a long list', async () => {
  await openGear(
    Array.from({ length: 100 }, (_, index) => buildGearItem({ name: `Dome ${index}` })),
  );
  await fillField('Search gear', 'dome');
  await press('Add gear');
  await fillField('Name', 'Lantern');

  await press('Save');

  expect(await screen.findByRole('button', { name: 'Lantern' })).toBeOnTheScreen();
});
