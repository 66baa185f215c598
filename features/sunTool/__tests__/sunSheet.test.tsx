import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildHouseholds, buildItem } from '~/test/builders';
import { dragCanvas, fingers, openPlan, tapCanvas, toCanvasPixels } from '~/test/canvas';
import { press } from '~/test/interactions';
import { restartApp } from '~/test/renderApp';
import { getShadowRange, getShownTime, getSlider, openSunSheet, slideTo } from '~/test/sunSheet';

const tent = buildItem({ kind: 'tent', x: 3, y: 4 });
const tree = buildItem({ kind: 'shade', x: 8, y: 4 });
const queenstown = { lat: -45.03, lon: 168.66 };

async function openWithReadouts(items = [tent, tree]) {
  const services = await openSunSheet({ items });
  await screen.findAllByText(/in sun from/);
  return services;
}

it('shows the time, the sun’s position, sunrise and sunset', async () => {
  await openWithReadouts();

  expect(getSlider()).toHaveAccessibilityValue({ text: '15:00, West, 48° high' });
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

  await screen.findByText(/in sun from/);
  expect(getShownTime()).toHaveTextContent('11:30');
});

it('has the readout of another time at once, without computing the day again', async () => {
  await openWithReadouts();

  await slideTo('07:00');

  expect(screen.getByText('in shade from 06:35')).toBeOnTheScreen();
});

it('keeps the readout until a drag is released', async () => {
  await openWithReadouts();

  await fingers.down(toCanvasPixels(tent));
  await fingers.move(toCanvasPixels({ x: 3, y: -2 }));
  await act(() => jest.advanceTimersByTimeAsync(500));

  expect(screen.getByText('back in sun from 09:35')).toBeOnTheScreen();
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
    Array.from({ length: 200 }, (_, index) => buildItem({ x: 0, y: 4 * index })),
  );

  expect(screen.getAllByText(/in sun from/).length).toBeLessThan(30);
});

describe('rows', () => {
  const chair = buildItem({ kind: 'chair', x: 1, y: 1 });

  it('has none for furniture', async () => {
    await openWithReadouts([tent, chair]);

    expect(screen.queryByRole('button', { name: /^Chair in/ })).toBeNull();
  });

  it('has one for the selected furniture', async () => {
    await openWithReadouts([tent, chair]);

    await tapCanvas(chair);

    expect(await screen.findByRole('button', { name: /^Chair in sun/ })).toBeSelected();
  });

  it('names a tent after its household', async () => {
    const households = buildHouseholds(['Lin']);

    await openSunSheet({ households, items: [{ ...tent, householdId: households[0].id }] });

    expect(await screen.findByRole('button', { name: 'Lin in sun from 05:15' })).toBeOnTheScreen();
  });
});

it('warms the light toward sunset', async () => {
  await openSunSheet();
  const getWarmth = () => screen.getByTestId('warm-light').props.fillOpacity;
  const afternoonWarmth = getWarmth();

  await slideTo('18:00');

  expect(getWarmth()).toBeGreaterThan(afternoonWarmth);
});

describe('the stay', () => {
  it('shows the sunset of the chosen day', async () => {
    await openSunSheet({ tripDate: '2027-10-15', nightCount: 2 });

    await press('Sun', 'radio');

    expect(screen.getByLabelText('Sunset 17:28')).toBeOnTheScreen();
  });

  it('offers the days of a long stay in a menu', async () => {
    await openSunSheet({ tripDate: '2027-10-15', nightCount: 7 });

    await press(/^Day of the stay/);
    await press('Fri 22 Oct');

    expect(screen.getByRole('button', { name: 'Day of the stay, Fri 22 Oct' })).toBeOnTheScreen();
  });

  it('has no Now button before the stay', async () => {
    await openSunSheet();

    expect(screen.queryByRole('button', { name: 'Now' })).toBeNull();
  });

  it('shows the present day and time on Now', async () => {
    await openSunSheet({ tripDate: '2027-06-18', nightCount: 2 });

    await press('Now');

    expect(getShownTime()).toHaveTextContent('09:15');
    expect(screen.getByRole('radio', { name: 'Sat' })).toBeChecked();
  });

  it('says that it is dark on Now after sunset', async () => {
    const services = await openSunSheet({ tripDate: '2027-06-19' });
    services.clock.set('2027-06-19T21:00+08:00');

    await press('Now');

    expect(screen.getByText(/dark at camp now/)).toBeOnTheScreen();
  });
});

describe('clocks', () => {
  afterEach(() => jest.restoreAllMocks());

  it('shows the campsite’s time beside the phone’s when they differ', async () => {
    await openSunSheet({ ...queenstown, sunOffsetMinutes: 0 });

    expect(getShownTime()).toHaveTextContent('08:45');
    expect(screen.getByText(/Camp 12:45$/)).toBeOnTheScreen();
  });

  it('shows only the phone’s time and offset when the runtime rejects the zone', async () => {
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
      throw new RangeError('Incorrect timeZone information provided');
    });

    await openSunSheet({ lat: 27.7, lon: 85.3 });

    expect(screen.getByText('Phone time (UTC+8)')).toBeOnTheScreen();
    expect(screen.queryByText(/Camp /)).toBeNull();
  });
});

it('notes the midnight sun, which shines on a tent all day', async () => {
  await openSunSheet({ lat: 69.65, lon: 18.96, items: [tent] });

  expect(screen.getByText(/^Midnight sun/)).toBeOnTheScreen();
  expect(await screen.findByText('in sun all day')).toBeOnTheScreen();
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
