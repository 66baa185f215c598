import { parseForecast, parseOutlook } from '../util/parseForecast';
import beijing from './fixtures/beijing.json';
import gothenburg from './fixtures/gothenburg.json';
import newYork from './fixtures/newYork.json';
import oslo from './fixtures/oslo.json';
import {
  buildForecastBody,
  buildHourlyEntry,
  buildSixHourlyEntry,
} from './fixtures/syntheticForecast';

it('maps the six fields of an entry', () => {
  expect(parseForecast(buildForecastBody())[0]).toEqual({
    time: '2027-06-19T01:00:00Z',
    tempC: 27.4,
    windSpeedMs: 5.1,
    windFromDeg: 45.3,
    rainMm: 0.3,
    symbol: 'lightrainshowers_day',
  });
});

it('keeps the first 48 hours', () => {
  const hours = parseForecast(buildForecastBody());

  expect(hours).toHaveLength(48);
  expect(hours.at(-1).time).toBe('2027-06-21T00:00:00Z');
});

it('never substitutes a six-hour rain total', () => {
  const body = buildForecastBody([buildHourlyEntry(0), buildSixHourlyEntry(6)]);

  expect(parseForecast(body).map((hour) => hour.rainMm)).toEqual([0.3]);
});

it.each([
  ['no temperature', (data) => delete data.instant.details.air_temperature],
  ['no wind speed', (data) => delete data.instant.details.wind_speed],
  ['no wind direction', (data) => delete data.instant.details.wind_from_direction],
  ['no summary', (data) => delete data.next_1_hours.summary],
  ['empty rain details', (data) => (data.next_1_hours.details = {})],
  ['a null rain amount', (data) => (data.next_1_hours.details.precipitation_amount = null)],
  ['a negative wind speed', (data) => (data.instant.details.wind_speed = -1)],
])('drops an hour with %s', (_description, corruptData) => {
  const entries = [buildHourlyEntry(0), buildHourlyEntry(1)];
  corruptData(entries[0].data);

  const hours = parseForecast(buildForecastBody(entries));

  expect(hours.map((hour) => hour.time)).toEqual([entries[1].time]);
});

it.each([
  ['null', null],
  ['HTML', '<html></html>'],
  ['an empty series', buildForecastBody([])],
  ['only six-hourly entries', buildForecastBody([buildSixHourlyEntry(0)])],
])('throws for %s', (_description, body) => {
  expect(() => parseForecast(body)).toThrow();
});

it('sorts a reversed series', () => {
  const { timeseries } = buildForecastBody().properties;

  const hours = parseForecast(buildForecastBody([...timeseries].reverse()));

  expect(hours).toEqual(parseForecast(buildForecastBody()));
});

it('does not fill a gap with an hour after the first 48', () => {
  const body = buildForecastBody();
  body.properties.timeseries.splice(10, 3);

  expect(parseForecast(body)).toHaveLength(45);
});

it('gives the outlook no six-hour total that overlaps later entries', () => {
  const body = buildForecastBody();
  delete body.properties.timeseries[49].data.next_1_hours;

  expect(parseOutlook(body).map((period) => period.durationHours)).toEqual([1, 1, 1, 1, 1, 1]);
});

describe.each([
  ['Beijing', beijing, 33],
  ['New York', newYork, 33],
  ['Oslo', oslo, 34],
  ['Gothenburg', gothenburg, 31],
])('the recording for %s', (_name, body, expectedPeriodCount) => {
  it('has an outlook period for every entry after the first 48, except the last', () => {
    expect(parseOutlook(body)).toHaveLength(expectedPeriodCount);
  });

  it('has periods that each end when the next entry begins, so no rain counts twice', () => {
    const endTimesMs = [...parseForecast(body), ...parseOutlook(body)].map(
      ({ time, durationHours = 1 }) => Date.parse(time) + durationHours * 3_600_000,
    );

    const entryTimesMs = body.properties.timeseries.map(({ time }) => Date.parse(time));
    expect(endTimesMs).toEqual(entryTimesMs.slice(1));
  });
});
