import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildItem } from '~/test/builders';
import { leaveEditor } from '~/test/canvas';
import { fillField, press } from '~/test/interactions';
import { openSunSheet, slideTo } from '~/test/sunSheet';

const eastIndex = 4;
const bowl = Array(16).fill(22);

async function openSkylineSheet(overrides) {
  const services = await openSunSheet(overrides);
  await press('Skyline');
  return services;
}

async function getStoredSkyline(services) {
  return (await leaveEditor(services)).plan.horizonDeg;
}

async function sightOnce() {
  await press('Sight on site');
  await press('Start');
  await act(() => jest.advanceTimersByTimeAsync(3000));
}

/** Drags along the top of a 360 px panorama, from north-east to south-east. */
async function dragRidge({ isReleased }) {
  await fireEvent(screen.getByTestId('skyline-panorama'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 140 } },
  });
  const getHandlers = () => getByGestureTestId('skyline-drag').handlers;
  await act(async () => getHandlers().onStart({ x: 56, y: 0 }));
  await act(async () => getHandlers().onEnd({ x: 146, y: 0 }, isReleased));
}

describe('the Sun sheet', () => {
  it('says that it assumes an open horizon', async () => {
    await openSunSheet();

    expect(screen.getByText('Assumes an open horizon')).toBeOnTheScreen();
  });

  it('says when the sun clears and leaves the ridge, as an open tent’s row does', async () => {
    await openSunSheet({ horizonDeg: bowl, items: [buildItem()] });

    expect(screen.getByText('Ridge until 07:00')).toBeOnTheScreen();
    expect(screen.getByText('Ridge from 17:00')).toBeOnTheScreen();
    expect(await screen.findByText('in sun from 07:00')).toBeOnTheScreen();
  });

  it('shades the whole canvas while the sun is behind the ridge', async () => {
    await openSunSheet({ horizonDeg: bowl });

    await slideTo('06:00');

    expect(screen.getByTestId('skyline-shade')).toBeOnTheScreen();
  });
});

it('stores a preset on the chosen side', async () => {
  const services = await openSkylineSheet();

  await press('W', 'radio');
  await press('Steep mountain', 'radio');

  expect((await getStoredSkyline(services))[12]).toBe(32);
});

it('stores a dragged ridge line', async () => {
  const services = await openSkylineSheet();

  await dragRidge({ isReleased: true });

  expect((await getStoredSkyline(services)).slice(1, 8)).toEqual([0, 60, 60, 60, 60, 60, 0]);
});

it('stores nothing of an interrupted drag', async () => {
  const services = await openSkylineSheet();

  await dragRidge({ isReleased: false });

  expect(await getStoredSkyline(services)).toBeUndefined();
});

it('raises the chosen side on a screen reader’s increment', async () => {
  await openSkylineSheet();
  const getPanorama = () => screen.getByRole('adjustable', { name: 'Ridge height' });

  await fireEvent(getPanorama(), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(getPanorama()).toHaveAccessibilityValue({ text: 'East: 2° high' });
});

it('restores a cleared skyline on Undo', async () => {
  const services = await openSkylineSheet({ horizonDeg: bowl });
  await press('Clear the skyline');

  await fireEvent.press(screen.getByText('Undo'));

  expect(await getStoredSkyline(services)).toEqual(bowl);
});

describe('height and distance', () => {
  async function enterSize(height, distance) {
    await press('Type height');
    await fillField('Height', height);
    await fillField('Distance', distance);
    await press('Save');
  }

  it('stores the angle that they give', async () => {
    const services = await openSkylineSheet();

    await enterSize('500', '1.2 km');

    expect((await getStoredSkyline(services))[eastIndex]).toBe(22.6);
  });

  it('names an angle above the limit', async () => {
    await openSkylineSheet();

    await enterSize('1200', '500');

    expect(await screen.findByText(/^That would be 68° high/)).toBeOnTheScreen();
  });
});

describe('sighting', () => {
  it('stores the phone’s tilt at its compass bearing', async () => {
    const services = await openSkylineSheet();
    services.location.headingDeg = 268;
    services.inclinometer.pitchDeg = 17;

    await sightOnce();

    await press('Close');
    expect((await getStoredSkyline(services))[12]).toBe(17);
  });

  it('offers the settings when location access is refused', async () => {
    const services = await openSkylineSheet();
    services.location.error = 'permissionDenied';

    await sightOnce();

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it('reads no sensor after the dialog is closed', async () => {
    const services = await openSkylineSheet();
    await press('Sight on site');
    await press('Start');

    await press('Close');
    await act(() => jest.advanceTimersByTimeAsync(3000));

    expect(services.location.requestCount).toBe(0);
  });
});
