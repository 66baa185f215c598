import fc from 'fast-check';

import { checkLayout } from '~/features/layoutCheck/util/checkLayout';
import { buildItem, buildPlan, buildRectangle } from '~/test/builders';

import { getPlanWeather } from '../util/planWeather';
import { getShelterState, getWeatherAdvice } from '../util/weatherAdvice';
import { buildCache } from './fixtures/buildCache';

const hourMs = 3_600_000;
const now = new Date('2027-06-19T09:12:00+08:00');
const evening = '2027-06-20T11:00:00.000Z';
const calm = { windSpeedMs: 0.7 };
const morningWind = { source: 'hour', time: '2027-06-20T01:00:00.000Z', fromDeg: 45, speedMs: 3 };

function getAdvice(cache, { items = [], ...planOverrides } = {}) {
  const plan = buildPlan({ tripDate: '2027-06-20', ...planOverrides });
  const { currentWind, stay } = getPlanWeather(plan, cache, now);
  return getWeatherAdvice(currentWind, stay, items);
}

describe('the all-clear', () => {
  it('shows when the whole stay is calm and dry', () => {
    expect(getAdvice(buildCache(now, {}, calm)).headline).toBe('allClear');
  });

  it('is withheld when only part of the stay is forecast', () => {
    expect(getAdvice(buildCache(now, {}, calm), { tripDate: '2027-06-21' }).headline).toBe('calm');
  });

  it('is withheld for a calm hour of a day with wind later', () => {
    const cache = buildCache(now, { [evening]: { windSpeedMs: 6 } }, calm);

    expect(getAdvice(cache, { wind: morningWind }).headline).toBe('calm');
  });
});

describe('warnings', () => {
  const cache = buildCache(now, { [evening]: { windSpeedMs: 11, rainMm: 1 } });

  it('name the worst hour of the stay, whichever hour is chosen', () => {
    expect(getAdvice(cache, { wind: morningWind })).toMatchObject({
      strongWind: { time: evening },
      rain: { time: evening, rainMm: 1 },
    });
  });

  it('leave out rain below 1 mm', () => {
    expect(getAdvice(buildCache(now, { [evening]: { rainMm: 0.9 } })).rain).toBeNull();
  });

  it('take the tarp down at 11 m/s', () => {
    expect(getAdvice(cache, { items: [buildItem({ kind: 'tarp' })] }).tarpDown).not.toBeNull();
  });

  it('take no tarp down on a plan without one', () => {
    expect(getAdvice(cache, { items: [buildItem()] }).tarpDown).toBeNull();
  });
});

describe('for any forecast with a stay hour ahead that reaches a warning threshold', () => {
  const valuesArbitrary = fc.record({
    windSpeedMs: fc.constantFrom(0, 0.7, 1.4),
    windFromDeg: fc.nat(360),
    rainMm: fc.constantFrom(0, 0.9),
  });
  const stormArbitrary = fc.oneof(
    fc.record({ windSpeedMs: fc.integer({ min: 8, max: 40 }) }),
    fc.record({ rainMm: fc.integer({ min: 1, max: 40 }) }),
  );
  const scenarioArbitrary = fc
    .record({
      site: fc.constantFrom(
        { lat: 24, lon: 121, startTime: '2027-06-20T00:00+08:00' },
        { lat: 37.7, lon: -119.6, startTime: '2027-06-20T00:00-07:00' },
      ),
      nightCount: fc.nat(3),
      values: fc.array(fc.option(valuesArbitrary, { freq: 200 }), {
        minLength: 120,
        maxLength: 120,
      }),
      storm: stormArbitrary,
      stormIndex: fc.nat(),
      leadMinutes: fc.integer({ min: -59, max: 3000 }),
      chosenIndex: fc.nat(119),
      source: fc.constantFrom(undefined, 'manual', 'day', 'hour'),
    })
    .map(({ site, nightCount, values, storm, stormIndex, leadMinutes, chosenIndex, source }) => {
      // The series starts 24 hours before the stay.
      const getTime = (index) => new Date(Date.parse(site.startTime) + (index - 24) * hourMs);
      const stormHourIndex = 24 + (stormIndex % (24 * (nightCount + 1)));
      const defaults = { tempC: 20, symbol: 'cloudy', windSpeedMs: 0, windFromDeg: 0, rainMm: 0 };
      const series = values.flatMap((value, index) => {
        const hour = { ...defaults, ...value, time: getTime(index).toISOString() };
        if (index === stormHourIndex) return { ...hour, ...storm };
        return value ? hour : [];
      });
      const outlook = series.slice(48).map((hour) => ({ ...hour, durationHours: 1 }));
      const time = getTime(chosenIndex).toISOString();
      const wind = source && { source, fromDeg: 0, speedMs: 0.5, time };
      const plan = buildPlan({ ...site, tripDate: '2027-06-20', nightCount, wind });
      const checkTime = new Date(getTime(stormHourIndex).getTime() - leadMinutes * 60_000);
      const weather = getPlanWeather(plan, { hours: series.slice(0, 48), outlook }, checkTime);
      return { plan, storm, ...weather };
    });
  const options = { seed: 15, numRuns: 200 };

  it('the advice warns and gives no all-clear', () => {
    fc.assert(
      fc.property(scenarioArbitrary, ({ storm, currentWind, stay }) => {
        const advice = getWeatherAdvice(currentWind, stay, []);

        expect(advice.headline).not.toBe('allClear');
        expect(storm.rainMm ? advice.rain : advice.strongWind).not.toBeNull();
      }),
      options,
    );
  });

  it('a strong wind gives a tent a layout warning', () => {
    const windyArbitrary = scenarioArbitrary.filter(({ storm }) => storm.windSpeedMs);
    fc.assert(
      fc.property(windyArbitrary, ({ plan, currentWind, peak }) => {
        const warnings = checkLayout({ ...plan, wind: currentWind.wind }, [buildItem()], { peak });

        expect(warnings.map(({ type }) => type)).toContain('strongWind');
      }),
      options,
    );
  });
});

it.each([
  ['none', [buildItem({ kind: 'car' })]],
  ['aligned', [buildItem({ rotation: 45 }), buildItem({ kind: 'tarp', rotation: 80 })]],
  ['turnable', [buildItem({ rotation: 45 }), buildItem({ x: 7.5, rotation: 0 })]],
  ['locked', [buildItem({ rotation: 45 }), buildItem({ rotation: 135, locked: true })]],
])('rates shelters under a NE wind as %s', (expectedState, items) => {
  expect(getShelterState(items, { fromDeg: 45, speedMs: 5 }, buildPlan())).toBe(expectedState);
});

it('rates a shelter that fits only at exactly 45° from downwind as aligned', () => {
  const tent = buildItem({ x: 1, width: 2, length: 6 });
  const plan = buildPlan({ outline: buildRectangle(2, 8) });

  expect(getShelterState([tent], { fromDeg: 45, speedMs: 5 }, plan)).toBe('aligned');
});
