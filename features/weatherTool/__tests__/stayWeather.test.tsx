import { act, screen, within } from '@testing-library/react-native';

import { createFakeServices } from '~/dev/fakes/fakeServices';
import { buildCache } from '~/features/weather/__tests__/fixtures/buildCache';
import { translators } from '~/lib/i18n/translator';
import { buildItem, buildPlanRecord } from '~/test/builders';
import { openEditor } from '~/test/canvas';
import { press } from '~/test/interactions';
import { renderApp } from '~/test/renderApp';
import { findHourRows, pressHour } from '~/test/weatherSheet';

// The fake clock reads 09:12 on 19 June.
const fetchTime = '2027-06-19T09:00:00+08:00';
const stormyCache = buildCache(fetchTime, { '2027-06-20T19:00+08:00': { windSpeedMs: 12 } });

it('has a card for each day, and labels those from the outlook', async () => {
  await openEditor({ tripDate: '2027-06-20', nightCount: 2 });

  await press('Weather');

  expect(
    await screen.findByRole('radio', { name: /^Sun 20.*29° \/ 21°.*NE 11 m\/s.*8 mm$/ }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Tue 22.*Dry.*outlook$/ })).toBeOnTheScreen();
});

it('shows the hours around the strongest wind with no hour chosen', async () => {
  await openEditor({ tripDate: '2027-06-20' }, { weather: [stormyCache] });

  await press('Weather');

  const queryOptions = { includeHiddenElements: true };
  const excerpt = within(await screen.findByTestId('hour-excerpt', queryOptions));
  const times = excerpt.getAllByText(/^\d+:00$/, queryOptions).map(({ props }) => props.children);
  expect(times).toEqual(['18:00', '19:00', '20:00']);
});

it('says that a day is forecast only in part', async () => {
  await openEditor({ tripDate: '2027-06-21' }, { weather: [stormyCache] });

  await press('Weather');

  expect(await screen.findByText('part of the day')).toBeOnTheScreen();
});

it('says what changed after a turn, and offers to turn again', async () => {
  const services = await openEditor({
    tripDate: '2027-06-20',
    items: [buildItem({ rotation: 180 })],
  });
  await press('Weather');
  await pressHour('15:00');
  await press('Turn tarp and tents');
  await screen.findByText(/^Turned away from the wind/);
  await press('Turn them');
  await screen.findByText('Tarp and tents are set for this wind');
  services.clock.set('2027-06-19T10:00:00+08:00');
  const { hours } = buildCache('2027-06-19T10:00+08:00', {}, { windSpeedMs: 13, windFromDeg: 225 });
  services.weatherSource.getHourly = async () => hours;

  await press('Refresh forecast');

  expect(await screen.findByText('Changed from NE 5 m/s to SW 13 m/s')).toBeOnTheScreen();
  expect(screen.getByText('Strong wind – add guy lines')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Turn tarp and tents' })).toBeOnTheScreen();
});

describe('with Weather closed, the worst hour of the stay', () => {
  const items = [buildItem({ kind: 'custom', variant: 'firePit' })];
  const wind = { source: 'day', fromDeg: 45, speedMs: 3 };
  const plan = { tripDate: '2027-06-20', items, wind };

  it('gives a fire its warning in Check layout', async () => {
    await openEditor(plan, { weather: [stormyCache] });

    await press(/^Check layout/);

    expect(await screen.findAllByText(/Too windy for a fire/)).not.toHaveLength(0);
  });

  it('withholds the all-clear when it is rainy', async () => {
    const rainyCache = buildCache(fetchTime, { '2027-06-20T19:00+08:00': { rainMm: 2 } });
    await openEditor(plan, { weather: [rainyCache] });

    await press(/^Check layout/);

    expect(await screen.findAllByText(translators.en('panels.check.badWeather'))).not.toHaveLength(
      0,
    );
  });
});

describe('yesterday’s chosen hour', () => {
  const wind = { source: 'hour', fromDeg: 45, speedMs: 5, time: '2027-06-18T07:00:00.000Z' };

  it('gives way to the strongest wind of the stay', async () => {
    await openEditor({ tripDate: '2027-06-20', wind }, { weather: [stormyCache] });

    await press('Weather');

    expect(
      await screen.findByText('The hour you chose, Fri 18 Jun 15:00, is past'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Wind arrow .*12 m\/s$/)).toBeOnTheScreen();
  });

  it('is marked as past when the stay has no forecast', async () => {
    await openEditor({ tripDate: '2027-07-20', wind });

    await press('Weather');

    expect(await screen.findByText('Forecast for Fri 18 Jun 15:00 · past')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Wind arrow .*\(past\)$/)).toBeOnTheScreen();
  });
});

it('marks every hour of a five-day-old cache as past', async () => {
  const services = createFakeServices();
  services.connectivity.setConnected(false);
  await openEditor({}, { weather: [buildCache('2027-06-14T09:00:00+08:00')] }, services);

  await press('Weather');
  await findHourRows();

  expect(screen.getAllByLabelText(/, Past$/)).toHaveLength(48);
});

it('moves the present hour on with the clock', async () => {
  const services = await openEditor({ tripDate: '2027-06-19' });
  await press('Weather');
  await findHourRows();
  await screen.findByLabelText(/^09:00, .*, Now$/);

  services.clock.set('2027-06-19T10:01:00+08:00');
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByLabelText(/^10:00, .*, Now$/)).toBeOnTheScreen();
});

it('shows the cached summary on the next trip’s card, with no request', async () => {
  const plans = [buildPlanRecord({ tripDate: '2027-06-20' })];

  const services = await renderApp({ plans, weather: [stormyCache] });

  expect(await screen.findByText('20° / 20° · NE 12 m/s · Dry')).toBeOnTheScreen();
  expect(services.weatherSource.requests).toEqual([]);
});
