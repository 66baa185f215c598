import { fireEvent, screen } from '@testing-library/react-native';

import { buildItem, buildWeatherCache } from '~/test/builders';
import { leaveEditor, openEditor } from '~/test/canvas';
import { press } from '~/test/interactions';

const strongWindText = 'Strong wind – add guy lines';
const severeWindText = 'Take the tarp down at this wind speed';

/** The forecast covers all of the trip day, 20 June. */
async function openWeather(planOverrides = {}, data = {}) {
  const services = await openEditor({ tripDate: '2027-06-20', ...planOverrides }, data);
  await press('Weather');
  return services;
}

function tapHour(time) {
  return press(new RegExp(`^${time},`), 'radio');
}

it('gives no direction in a calm, but still warns of rain', async () => {
  await openWeather();

  await tapHour('04:00');

  expect(screen.queryByText(/low edge/)).toBeNull();
  expect(screen.getByText('Rain warning – 1.2 mm in this hour')).toBeOnTheScreen();
});

it('advises guy lines at 8.5 m/s', async () => {
  await openWeather();

  await tapHour('18:00');

  expect(screen.getByText(strongWindText)).toBeOnTheScreen();
  expect(screen.queryByText(severeWindText)).toBeNull();
});

it('adds that the tarp should come down at 11 m/s', async () => {
  await openWeather();

  await tapHour('19:00');

  expect(screen.getByText(strongWindText)).toBeOnTheScreen();
  expect(screen.getByText(severeWindText)).toBeOnTheScreen();
});

it('names a tent whose door faces into the wind', async () => {
  await openWeather({ items: [buildItem({ label: 'Lin family', rotation: 225 })] });

  await tapHour('12:00');

  expect(screen.getByText('Lin family: door faces into the wind')).toBeOnTheScreen();
});

it('dates the advice for an hour outside the trip day', async () => {
  await openWeather();

  await tapHour('Sat 19 Jun 12:00');

  expect(screen.getByText('Forecast for Sat 19 Jun 12:00')).toBeOnTheScreen();
});

it('uses the wind unit from Settings', async () => {
  await openWeather({}, { settings: { windUnit: 'kmh' } });

  expect(await screen.findByRole('radio', { name: /^12:00, .*18 km\/h/ })).toBeOnTheScreen();
});

describe('Turn tarp and tents', () => {
  const items = [
    buildItem({ kind: 'tent' }),
    buildItem({ kind: 'tarp' }),
    buildItem({ kind: 'tent', locked: true }),
    buildItem({ kind: 'car' }),
  ];

  async function turnShelters() {
    const services = await openWeather({ items, northBearing: 135 });
    await tapHour('12:00');
    await press('Turn tarp and tents');
    return services;
  }

  it('turns only the unlocked ones, allowing for the north bearing', async () => {
    const record = await leaveEditor(await turnShelters());

    expect(record.items.map((item) => item.rotation)).toEqual([180, 180, 0, 0]);
  });

  it('names a tent that the turn moves out of the site', async () => {
    await openWeather({ items: [buildItem({ label: 'Lin family', x: 1.5 })] });
    await tapHour('12:00');

    await press('Turn tarp and tents');

    expect(screen.getByText('Lin family: Outside site')).toBeOnTheScreen();
  });

  it('is one undo step', async () => {
    const services = await turnShelters();

    await press('Undo');

    expect((await leaveEditor(services)).items).toEqual(items);
  });
});

describe('the trip day', () => {
  it('stores its prevailing wind with the plan', async () => {
    const services = await openWeather();

    await press('Use the day’s wind', 'radio');

    expect((await leaveEditor(services)).plan.wind).toEqual({
      source: 'day',
      fromDeg: 48,
      speedMs: 5,
    });
  });

  it('warns by its strongest hour, not its mean', async () => {
    await openWeather();

    await press('Use the day’s wind', 'radio');

    expect(screen.getByText(severeWindText)).toBeOnTheScreen();
  });

  it('has a notice when the wind turns by more than 90°', async () => {
    const cache = buildWeatherCache('2027-06-19T09:00:00+08:00');
    const hours = cache.hours.map((hour, index) => ({
      ...hour,
      windFromDeg: index < 29 ? 45 : 180,
    }));

    await openWeather({}, { weather: [{ ...cache, hours }] });

    expect(
      await screen.findByText('The wind turns from NE at 00:00 to S at 14:00'),
    ).toBeOnTheScreen();
  });
});

describe('manual wind', () => {
  async function openManualWind(planOverrides = {}) {
    const services = await openWeather({ lat: null, lon: null, ...planOverrides });
    await press('Set wind by hand');
    return services;
  }

  it('gives an arrow and advice without a forecast', async () => {
    await openManualWind({
      northBearing: 135,
      wind: { source: 'manual', fromDeg: 255, speedMs: 3 },
    });

    await fireEvent(screen.getByLabelText('Wind direction'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByText('From W · 270°')).toBeOnTheScreen();
    expect(screen.getByLabelText('Wind arrow pointing E. From W, 3 m/s')).toBeOnTheScreen();
    expect(screen.getByText('Put the tarp’s low edge to the W')).toBeOnTheScreen();
  });

  it('is stored with the plan', async () => {
    const services = await openManualWind();

    await press('Increase Wind speed');

    expect((await leaveEditor(services)).plan.wind).toEqual({
      source: 'manual',
      fromDeg: 0,
      speedMs: 4,
    });
  });

  it('can be cleared', async () => {
    const services = await openManualWind();

    await press('Clear wind');

    expect((await leaveEditor(services)).plan.wind).toBeUndefined();
  });
});
