import { act, screen } from '@testing-library/react-native';

import { buildItem } from '~/test/builders';
import { leaveEditor } from '~/test/canvas';
import { press } from '~/test/interactions';
import { getShownTime, openSunSheet, slideTo } from '~/test/sunSheet';

async function advanceTime(durationMs) {
  await act(async () => jest.advanceTimersByTime(durationMs));
}

/** The host elements that receive new props during `run`. */
async function findRenderedElements(run) {
  const getElements = () => screen.root.queryAll(() => true);
  const previousProps = new Set(getElements().map(({ props }) => props));
  await run();
  return getElements().filter(({ props }) => !previousProps.has(props));
}

async function playFor(durationMs) {
  const services = await openSunSheet();
  await press('Play the day');
  await advanceTime(durationMs);
  return services;
}

it('runs from sunrise', async () => {
  await playFor(560);

  expect(getShownTime()).toHaveTextContent('06:00');
});

it('resumes where it was paused', async () => {
  await playFor(560);
  await press('Pause');
  await advanceTime(2000);

  await press('Play the day');
  await advanceTime(240);

  expect(getShownTime()).toHaveTextContent('06:15');
});

it('stops when the slider is touched', async () => {
  await playFor(560);

  await slideTo('11:00');
  await advanceTime(1000);

  expect(getShownTime()).toHaveTextContent('11:00');
});

it('returns to the chosen time when the day ends', async () => {
  await playFor(10_000);

  expect(getShownTime()).toHaveTextContent('15:00');
  expect(screen.getByRole('button', { name: 'Play the day' })).toBeOnTheScreen();
});

it.each([
  ['during Play', async () => {}],
  ['during a pause', () => press('Pause')],
])('keeps the chosen time when the sheet is closed %s', async (_title, interrupt) => {
  await openSunSheet();
  await slideTo('16:00');
  await press('Play the day');
  await advanceTime(2000);
  await interrupt();

  await press('Sun');
  await press('Sun');

  expect(getShownTime()).toHaveTextContent('16:00');
});

it('stores no time', async () => {
  const services = await playFor(560);

  expect((await leaveEditor(services)).plan.sunOffsetMinutes).toBeUndefined();
});

it('returns to the chosen time when another day is picked', async () => {
  await openSunSheet({ nightCount: 1 });
  await press('Play the day');
  await advanceTime(560);

  await press('Tue', 'radio');

  expect(getShownTime()).toHaveTextContent('15:00');
});

it.each([20, 200])(
  'renders only the shadows, the sun and the time among %i items',
  async (length) => {
    const items = Array.from({ length }, (_, index) =>
      buildItem({ x: (index % 20) * 30, y: Math.floor(index / 20) * 30 }),
    );
    await openSunSheet({ items });
    await screen.findAllByText(/^in sun from/, {}, { timeout: 20_000 });
    await press('Play the day');
    await advanceTime(2000);

    const renderedElements = await findRenderedElements(() => advanceTime(200));

    // The tint and the shadow path, 8 for the sun marker, 3 for the time, and the slider's value.
    expect(renderedElements).toHaveLength(14);
  },
);
