import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '~/dev/fakes/fakeServices';
import { slowResponseMs } from '~/dev/fakes/fakeWeatherSource';
import { planRecordType } from '~/features/plan';
import { weatherCacheRecordType } from '~/features/weather';
import { buildGearItem, buildPlanRecord } from '~/test/builders';
import { dragCanvas } from '~/test/canvas';
import { answerQuestions, createCampHere, findCampSummary } from '~/test/hereNow';
import { press } from '~/test/interactions';
import { readStoredRecords, renderApp } from '~/test/renderApp';
import { getShownTime } from '~/test/sunSheet';

const summaryPattern = /, low edge /;
const neverSettle = () => new Promise(() => {});
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const readPlans = (services) => readStoredRecords(services, planRecordType);

/** `configure` changes the fakes before launch. */
async function renderAppWith(configure) {
  const services = createFakeServices();
  configure(services);
  return renderApp({}, services);
}

it('reaches an arranged camp with the sun at Now in four taps and no typing', async () => {
  const taps = ['I’m here now', '6 × 8 m', 'Solo', 'Set north and arrange'];
  await renderApp({ plans: [buildPlanRecord()] });

  for (const name of taps) await press(name);

  expect(await findCampSummary()).toHaveTextContent(/low edge (N|NE|E), shaded/);
  expect(getShownTime()).toHaveTextContent('09:15');
});

it('stores today, the position, the nearest place and north', async () => {
  const services = await renderAppWith(({ location }) => {
    location.coordinates = { lat: 40.377, lon: -105.522 };
  });

  await createCampHere();

  const [{ plan }] = await readPlans(services);
  expect(plan).toMatchObject({
    name: 'Estes Park',
    tripDate: '2027-06-18',
    lat: 40.377,
    lon: -105.522,
    northBearing: 270,
  });
});

it('offers sizes in feet and the camper’s own gear', async () => {
  const tent = buildGearItem();
  const services = await renderApp({ gear: [tent], settings: { lengthUnit: 'ft' } });

  await createCampHere('25 × 25 ft', 'My usual gear');

  const [{ plan, items }] = await readPlans(services);
  expect(plan.outline).toContainEqual({ x: 7.62, y: 7.62 });
  expect(items).toMatchObject([{ gearId: tent.id }]);
});

it('removes the sentence after an edit that makes it untrue, until Undo', async () => {
  const services = await renderApp();
  await createCampHere();
  const [{ items }] = await readPlans(services);
  const tarp = items.find(({ kind }) => kind === 'tarp');
  const grabPoint = { x: tarp.x + 0.9, y: tarp.y + 0.9 };

  await dragCanvas(grabPoint, { x: grabPoint.x + 3, y: grabPoint.y + 3 });
  await advanceTime(1000);
  expect(screen.queryByText(summaryPattern)).not.toBeOnTheScreen();

  await press('Undo');
  expect(await findCampSummary()).toBeOnTheScreen();
});

it('goes on without a position, and requests no forecast', async () => {
  const services = await renderAppWith(({ location }) => (location.error = 'permissionDenied'));
  await answerQuestions();

  await press('Arrange anyway');

  await findCampSummary();
  expect(screen.getByText('No location, so north is a guess.')).toBeOnTheScreen();
  expect(services.weatherSource.requests).toEqual([]);
});

it('goes on by itself when the position never arrives', async () => {
  const services = await renderAppWith(({ location }) => {
    location.getCurrentCoordinates = location.getTrueHeading = neverSettle;
  });

  await createCampHere();

  expect(await readPlans(services)).toMatchObject([
    { plan: { name: 'Camp on 19 Jun', lat: null } },
  ]);
});

describe('a position that arrives after the camp is arranged', () => {
  /** The first request times out. The returned function answers the second. */
  async function createCampWithoutPosition() {
    let resolvePosition;
    const services = await renderAppWith(({ location }) => {
      location.getTrueHeading = neverSettle;
      location.getCurrentCoordinates = jest
        .fn()
        .mockResolvedValueOnce({ ok: false, reason: 'timeout' })
        .mockReturnValueOnce(new Promise((resolve) => (resolvePosition = resolve)));
    });
    await createCampHere();
    async function deliverPosition() {
      resolvePosition({ ok: true, coordinates: { lat: 24, lon: 121 } });
      await advanceTime(2000);
    }
    return { services, deliverPosition };
  }

  it('is stored with its forecast', async () => {
    const { services, deliverPosition } = await createCampWithoutPosition();

    await deliverPosition();

    expect(await readPlans(services)).toMatchObject([{ plan: { lat: 24, lon: 121 } }]);
    expect(await readStoredRecords(services, weatherCacheRecordType)).toHaveLength(1);
  });

  it('shows the sun at Now, the shade, and that north is still a guess', async () => {
    const { deliverPosition } = await createCampWithoutPosition();

    await deliverPosition();

    expect(await findCampSummary()).toHaveTextContent(/, shaded /);
    expect(getShownTime()).toHaveTextContent('09:15');
    expect(screen.getByText('North is a guess: tap N to set it.')).toBeOnTheScreen();
  });
});

it('lets the camper leave a compass that does not settle', async () => {
  await renderAppWith(({ location }) => (location.getTrueHeading = neverSettle));
  await answerQuestions();
  await press('Set north and arrange');

  await press('Go on without north');

  expect(screen.queryByRole('button', { name: 'Hold still…' })).not.toBeOnTheScreen();
  await findCampSummary();
  expect(screen.getByText('North is a guess: tap N to set it.')).toBeOnTheScreen();
});

it('makes no request while offline', async () => {
  const services = await renderAppWith(({ connectivity }) => connectivity.setConnected(false));

  await createCampHere();

  expect(screen.getByText('Arranged without a forecast.')).toBeOnTheScreen();
  expect(services.weatherSource.requests).toEqual([]);
});

it('does not wait for a slow forecast, and stores it when it arrives', async () => {
  const services = await renderAppWith(({ weatherSource }) => (weatherSource.mode = 'slow'));
  await createCampHere();
  expect(screen.getByText('Arranged without a forecast.')).toBeOnTheScreen();

  await advanceTime(slowResponseMs);

  expect(await readStoredRecords(services, weatherCacheRecordType)).toHaveLength(1);
});

it('writes the plan and its forecast once after a double tap', async () => {
  const services = await renderApp();
  await answerQuestions();
  const button = await screen.findByRole('button', { name: 'Go on without north' });
  const recordWrite = jest.fn(() => false);
  services.keyValueStorage.shouldFailWrite = recordWrite;

  // Both taps arrive before the button is replaced.
  await act(async () => {
    button.props.onClick({ nativeEvent: {} });
    button.props.onClick({ nativeEvent: {} });
  });

  await findCampSummary();
  expect(recordWrite).toHaveBeenCalledTimes(2);
});

it('stores nothing when it is cancelled during the compass reading', async () => {
  const services = await renderAppWith(({ location }) => (location.getTrueHeading = neverSettle));
  await answerQuestions();
  await press('Set north and arrange');

  await press('Cancel');
  await advanceTime(20_000);

  expect(await screen.findByText(/^No plans yet/)).toBeOnTheScreen();
  expect(await readPlans(services)).toEqual([]);
  expect(await readStoredRecords(services, weatherCacheRecordType)).toEqual([]);
});

it('returns to the previous question on Back', async () => {
  await renderApp();
  await answerQuestions();

  await press('Back');

  expect(await screen.findByRole('heading', { name: 'What did you bring?' })).toBeOnTheScreen();
});
