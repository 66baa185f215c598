import { fireEvent, screen } from '@testing-library/react-native';

import { buildItem } from '~/test/builders';
import { leaveEditor, openEditor } from '~/test/canvas';
import { press } from '~/test/interactions';
import { findHourRows, pressHour } from '~/test/weatherSheet';

const strongWindText = 'Strong wind – add guy lines';
const severeWindText = 'Take the tarp down';

/** The forecast covers all of the trip day, 20 June. */
async function openWeather(planOverrides = {}, data = {}) {
  const services = await openEditor({ tripDate: '2027-06-20', ...planOverrides }, data);
  await press('Weather');
  return services;
}

it('gives no direction in a calm, but still warns of rain', async () => {
  await openWeather();

  await pressHour('04:00');

  expect(screen.queryByText(/low edge/)).toBeNull();
  expect(screen.getByText('Rain warning – 1.2 mm in this hour')).toBeOnTheScreen();
});

it('gives the advice for the strongest wind of the stay without a chosen hour', async () => {
  await openWeather();

  expect(await screen.findByText('Strongest wind of your stay · 19:00')).toBeOnTheScreen();
  expect(screen.getByText('Put the tarp’s low edge to the NE')).toBeOnTheScreen();
  expect(screen.getByText(strongWindText)).toBeOnTheScreen();
  expect(screen.queryByText(severeWindText)).toBeNull();
});

it('leads with taking the tarp down at 11 m/s', async () => {
  await openWeather({ items: [buildItem({ kind: 'tarp' })] });

  const lines = await screen.findAllByText(/^(Take the tarp|Put the tarp)/);

  expect(lines[0]).toHaveTextContent(severeWindText);
});

it('names a tent whose door faces into the wind', async () => {
  await openWeather({ items: [buildItem({ label: 'Lin family', rotation: 225 })] });

  await pressHour('12:00');

  expect(screen.getByText('Lin family: door faces into the wind')).toBeOnTheScreen();
});

it('dates the advice for an hour outside the trip day', async () => {
  await openWeather();

  await pressHour('Sat 19 Jun 12:00');

  expect(screen.getByText('Forecast for Sat 19 Jun 12:00')).toBeOnTheScreen();
});

it('uses the wind unit from Settings', async () => {
  await openWeather({}, { settings: { windUnit: 'kmh' } });

  await findHourRows();

  expect(screen.getByRole('radio', { name: /^12:00, .*18 km\/h/ })).toBeOnTheScreen();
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
    await pressHour('12:00');
    await press('Turn tarp and tents');
    await screen.findByText(/^Turned away from the wind/);
    await press('Turn them');
    return services;
  }

  it('turns only the unlocked ones, allowing for the north bearing', async () => {
    const record = await leaveEditor(await turnShelters());

    expect(record.items.map((item) => item.rotation)).toEqual([180, 180, 0, 0]);
  });

  it('is one undo step', async () => {
    const services = await turnShelters();

    await press('Undo');

    expect((await leaveEditor(services)).items).toEqual(items);
  });
});

describe('with a hand-set wind, a tap on an hour', () => {
  const wind = { source: 'manual', fromDeg: 270, speedMs: 4 };

  async function tapTodayHour() {
    const services = await openWeather({ tripDate: '2027-07-20', wind });
    await pressHour('Sat 19 Jun 12:00');
    return services;
  }

  it('draws that hour’s arrow', async () => {
    await tapTodayHour();

    expect(screen.getByLabelText('Wind arrow pointing SW. From NE, 5 m/s')).toBeOnTheScreen();
  });

  it('keeps the hand-set wind', async () => {
    expect((await leaveEditor(await tapTodayHour())).plan.wind).toEqual(wind);
  });

  it('replaces it on request', async () => {
    const services = await tapTodayHour();

    await press('Use instead of my hand-set wind');

    expect((await leaveEditor(services)).plan.wind.source).toBe('hour');
  });

  it('can undo that replacement', async () => {
    const services = await tapTodayHour();
    await press('Use instead of my hand-set wind');

    await fireEvent.press(await screen.findByText('Undo'));

    expect((await leaveEditor(services)).plan.wind).toEqual(wind);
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

  it('stores nothing when it is only opened', async () => {
    expect((await leaveEditor(await openManualWind())).plan.wind).toBeUndefined();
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
    const services = await openManualWind({ wind: { source: 'manual', fromDeg: 0, speedMs: 3 } });

    await press('Clear wind');

    expect((await leaveEditor(services)).plan.wind).toBeUndefined();
  });
});
