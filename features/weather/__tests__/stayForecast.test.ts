import { buildPlan } from '~/test/builders';

import { parseForecast, parseOutlook } from '../util/parseForecast';
import { getStayForecast } from '../util/stayForecast';
import { buildCache } from './fixtures/buildCache';
import gothenburg from './fixtures/gothenburg.json';

const now = new Date('2027-06-19T09:12:00+08:00');
const plan = buildPlan({ tripDate: '2027-06-20' });

it('summarizes each day', () => {
  const cache = buildCache(now, {
    '2027-06-20T05:00+08:00': { tempC: 11, rainMm: 0.1 },
    '2027-06-20T15:00+08:00': { tempC: 26, rainMm: 2.2, symbol: 'rain', windSpeedMs: 9 },
  });

  expect(getStayForecast(plan, cache, now).days[0].summary).toMatchObject({
    symbol: 'rain',
    highC: 26,
    lowC: 11,
    totalRainMm: 2.3,
    windiestHour: { windSpeedMs: 9 },
    isOutlook: false,
  });
});

it('says how much of each day the forecast covers', () => {
  const longStay = buildPlan({ tripDate: '2027-06-18', nightCount: 4 });

  const { days } = getStayForecast(longStay, buildCache(now), now);

  expect(days.map((day) => day.coverage)).toEqual(['past', 'rest', 'whole', 'partial', 'none']);
});

it.each(['2027-06-19', '2027-06-20'])('calls %s partial when it lacks one hour', (tripDate) => {
  const cache = buildCache(now);
  cache.hours = cache.hours.filter(({ time }) => new Date(time).getHours() !== 19);

  expect(getStayForecast(buildPlan({ tripDate }), cache, now).days[0].coverage).toBe('partial');
});

it('ignores an hour that has ended', () => {
  const cache = buildCache(now, { '2027-06-20T08:00+08:00': { windSpeedMs: 12 } });

  const { summary } = getStayForecast(plan, cache, new Date('2027-06-20T09:00+08:00'));

  expect(summary.windiestHour.windSpeedMs).toBe(3);
});

it('includes the hour in progress', () => {
  const cache = buildCache(now, { '2027-06-20T08:00+08:00': { windSpeedMs: 12 } });

  const { summary } = getStayForecast(plan, cache, new Date('2027-06-20T08:59+08:00'));

  expect(summary.windiestHour.windSpeedMs).toBe(12);
});

it('assigns an hour to a day by the campsite’s clock', () => {
  const california = buildPlan({ lat: 37.7, lon: -119.6, tripDate: '2027-06-19' });
  const cache = buildCache(now, { '2027-06-19T15:00-07:00': { windSpeedMs: 14 } });

  expect(getStayForecast(california, cache, now).summary.windiestHour.windSpeedMs).toBe(14);
});

it('counts the rain of a recording once over a stay that spans it', () => {
  const cache = { hours: parseForecast(gothenburg), outlook: parseOutlook(gothenburg) };
  const stay = buildPlan({ lat: 57.7, lon: 12, tripDate: '2021-11-06', nightCount: 14 });

  const { days } = getStayForecast(stay, cache, new Date(cache.hours[0].time));

  const dayRainMm = days.flatMap((day) => day.hours).reduce((sum, hour) => sum + hour.rainMm, 0);
  const recordedRainMm = gothenburg.properties.timeseries
    .map(({ data }) => (data.next_1_hours ?? data.next_6_hours)?.details.precipitation_amount ?? 0)
    .reduce((sum, rainMm) => sum + rainMm);
  expect(dayRainMm).toBeCloseTo(recordedRainMm);
});

it('marks the days after 48 hours as an outlook', () => {
  const cache = { hours: parseForecast(gothenburg), outlook: parseOutlook(gothenburg) };
  const stay = buildPlan({ lat: 57.7, lon: 12, tripDate: '2021-11-07', nightCount: 2 });

  const { days } = getStayForecast(stay, cache, new Date(cache.hours[0].time));

  expect(days.map((day) => day.summary.isOutlook)).toEqual([false, true, true]);
});
