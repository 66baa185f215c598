import { fireEvent, screen } from '@testing-library/react-native';

import { buildItem } from '~/test/builders';
import { dragCanvas, getCanvasTexts, tapCanvas } from '~/test/canvas';
import { press } from '~/test/interactions';
import { openSunSheet } from '~/test/sunSheet';

const tree = buildItem({ kind: 'shade', x: 7, y: 4, crownBaseM: 0 });
const westOfTree = { x: 2.5, y: 4 };

async function openShadeMap(overrides) {
  await openSunSheet({ items: [tree], ...overrides });
  await press('Shade map');
  await screen.findByTestId('shade-map');
}

it('opens on the afternoon, with its length in the legend', async () => {
  await openShadeMap();

  expect(screen.getByRole('radio', { name: 'Afternoon' })).toBeChecked();
  expect(screen.getByText('Always sunny · 6 h 50 min')).toBeOnTheScreen();
});

it('reads the hours of sun at a tapped spot, in the sheet and on the canvas', async () => {
  await openShadeMap();

  await tapCanvas(westOfTree);

  expect(screen.getByText('This spot: 6 h 50 min of sun')).toBeOnTheScreen();
  expect(getCanvasTexts()).toContain('6 h 50 min of sun');
});

it('gives a screen reader a summary in place of the hint to tap', async () => {
  await openShadeMap();

  expect(screen.getByHintText(/choose a spot/)).toHaveAccessibleName(/shadiest first\. Right: /);
});

it('reads the hours of a spot that a screen reader chooses', async () => {
  await openShadeMap({ items: [] });

  await fireEvent(screen.getByHintText(/choose a spot/), 'accessibilityAction', {
    nativeEvent: { actionName: 'Move left' },
  });

  expect(screen.getByText('This spot: 6 h 50 min of sun')).toBeOnTheScreen();
});

it('reads less sun west of a tree in the morning', async () => {
  await openShadeMap();
  await tapCanvas(westOfTree);

  await press('Morning', 'radio');

  expect(await screen.findByText(/^This spot: [123] h/)).toBeOnTheScreen();
});

it('reads a tent’s own hours, not those of the ground under it', async () => {
  await openShadeMap({ items: [buildItem(westOfTree)] });

  await tapCanvas(westOfTree);

  expect(await screen.findByText('Tent: 6 h 50 min of sun')).toBeOnTheScreen();
});

it('offers no search for shade on a day when the sun only touches the horizon', async () => {
  await openShadeMap({ lat: 69.65, lon: 18.96, tripDate: '2027-11-27' });

  expect(screen.getByText(/^No direct sun reaches/)).toBeOnTheScreen();
  expect(screen.queryByText(/Always sunny/)).toBeNull();
});

it('follows an edit', async () => {
  await openShadeMap();

  await dragCanvas(tree, westOfTree);
  await tapCanvas(westOfTree);

  expect(await screen.findByText('This spot: No sun')).toBeOnTheScreen();
});

it('says so when a tap is outside the site', async () => {
  await openShadeMap();

  await tapCanvas({ x: -0.5, y: 4 });

  expect(screen.getByText(/outside the site/)).toBeOnTheScreen();
});

it('leaves the canvas when the user returns to the shadows', async () => {
  await openShadeMap();

  await press('Shadows');

  expect(screen.queryByTestId('shade-map')).toBeNull();
});

it('asks for an outline when the plan has none', async () => {
  await openSunSheet({ outline: [] });

  await press('Shade map');

  expect(screen.getByRole('button', { name: 'Draw the outline' })).toBeOnTheScreen();
});

it('maps the day that is chosen in the Sun sheet', async () => {
  // At this latitude the polar night starts during the stay.
  await openSunSheet({ lat: 69.65, lon: 18.96, tripDate: '2027-11-24', nightCount: 7 });
  await press(/^Day of the stay/);
  await press('Wed 1 Dec');

  await press('Shade map');

  expect(screen.getByText(/^Polar night/)).toBeOnTheScreen();
});
