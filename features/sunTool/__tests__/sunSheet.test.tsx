import { fireEvent, screen } from '@testing-library/react-native';

import * as exposure from '~/features/sun/util/exposure';
import { buildItem } from '~/test/builders';
import { dragCanvas, fingers, openPlan, toCanvasPixels } from '~/test/canvas';
import { press } from '~/test/interactions';
import { restartApp } from '~/test/renderApp';
import { getShadowRange, getShownTime, getSlider, openSunSheet, slideTo } from '~/test/sunSheet';

const tent = buildItem({ kind: 'tent', x: 3, y: 4 });
const tree = buildItem({ kind: 'shade', x: 8, y: 4 });
const queenstown = { lat: -45.03, lon: 168.66 };

async function openWithReadouts(items = [tent, tree]) {
  const services = await openSunSheet({ items });
  await screen.findAllByText(/^in sun from/);
  return services;
}

afterEach(() => jest.restoreAllMocks());

it('shows the time, the sun’s position, sunrise and sunset', async () => {
  await openWithReadouts();

  expect(getSlider()).toHaveAccessibilityValue({ text: '15:00, Sun in the west, 48° high' });
  expect(screen.getByLabelText('Sunrise 05:09')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sunset 18:46')).toBeOnTheScreen();
});

it('moves 15 minutes on a screen reader’s increment', async () => {
  await openWithReadouts();

  await fireEvent(getSlider(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(getShownTime()).toHaveTextContent('15:15');
});

it('keeps the chosen time after a restart', async () => {
  const services = await openWithReadouts();
  await slideTo('11:30');
  await press('Back');

  await restartApp(services);
  await openPlan();
  await press('Sun');

  await screen.findByText(/^in sun from/);
  expect(getShownTime()).toHaveTextContent('11:30');
});

it('does not recompute the day on a slider step', async () => {
  await openWithReadouts();
  const computeDay = jest.spyOn(exposure, 'computeDayExposure');

  await slideTo('07:00');

  expect(screen.getByText('in shade from 06:35')).toBeOnTheScreen();
  expect(computeDay).not.toHaveBeenCalled();
});

it('recomputes the day once for a drag, on release', async () => {
  await openWithReadouts();
  const computeDay = jest.spyOn(exposure, 'computeDayExposure');

  await fingers.down(toCanvasPixels(tent));
  for (const y of [3, 2, 1]) await fingers.move(toCanvasPixels({ x: 3, y }));
  expect(computeDay).not.toHaveBeenCalled();
  await fingers.up(toCanvasPixels({ x: 3, y: 1 }));

  expect(computeDay).toHaveBeenCalledTimes(1);
});

it('moves a shadow with its item during a drag', async () => {
  await openWithReadouts([tent]);

  await fingers.down(toCanvasPixels(tent));
  await fingers.move(toCanvasPixels({ x: 6, y: 4 }));

  expect(getShadowRange().minX).toBeCloseTo(4.5, 1);
});

it('updates the readout after the tent is dragged under the tree', async () => {
  await openWithReadouts([tent, { ...tree, crownBaseM: 0 }]);

  await dragCanvas(tent, tree);

  expect(await screen.findByText('in shade all day')).toBeOnTheScreen();
});

it('mounts only the first readouts of 200 items', async () => {
  await openWithReadouts(
    Array.from({ length: 200 }, (_, index) =>
      buildItem({ kind: 'chair', x: index % 20, y: index / 20 }),
    ),
  );

  expect(screen.getAllByText(/^in sun from/).length).toBeLessThan(30);
});

describe('clocks', () => {
  it('shows the campsite’s time beside the phone’s when they differ', async () => {
    await openSunSheet({ ...queenstown, sunOffsetMinutes: 0 });

    expect(getShownTime()).toHaveTextContent('08:45');
    expect(screen.getByText('Camp 12:45')).toBeOnTheScreen();
  });

  it('shows only the phone’s time and offset when the runtime rejects the zone', async () => {
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
      throw new RangeError('Incorrect timeZone information provided');
    });

    await openSunSheet(queenstown);

    expect(screen.getByText('Phone time (UTC+8)')).toBeOnTheScreen();
    expect(screen.queryByText(/^Camp /)).toBeNull();
  });
});

it('notes the midnight sun', async () => {
  await openSunSheet({ lat: 78.22, lon: 15.65 });

  expect(screen.getByText(/^Midnight sun/)).toBeOnTheScreen();
});

it('notes polar night and draws no sun', async () => {
  await openSunSheet({ lat: -77.85, lon: 166.67 });

  expect(screen.getByText(/^Polar night/)).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: /^Sunlight/ })).toBeNull();
});

it('leads to the plan form when the plan has no location', async () => {
  await openSunSheet({ lat: null, lon: null });

  await press('Add location');

  expect(await screen.findByLabelText('Where?')).toBeOnTheScreen();
});
