import { randomUUID } from 'node:crypto';

import { parseCoordinates } from '~/features/plan/util/parseCoordinates';
import { getStayForecast } from '~/features/weather/util/stayForecast';
import { createFormatter } from '~/lib/formatter';
import { buildHouseholds, buildPlan, buildWeatherCache } from '~/test/builders';

import { formatTripText } from '../util/tripText';

const formatter = createFormatter({ language: 'en' });
const noLocation = { lat: null, lon: null };

function formatPlan(overrides) {
  return formatTripText(buildPlan(overrides), undefined, formatter);
}

function getLink(overrides) {
  return formatPlan(overrides).match(/https:\S+$/m)[0];
}

function formatWithForecast(overrides) {
  const plan = buildPlan(overrides);
  const cache = buildWeatherCache('2027-06-19T09:12:00+08:00');
  const stay = getStayForecast(plan, cache, new Date(cache.fetchedAt));
  return formatTripText(plan, { stay, fetchedAt: cache.fetchedAt }, formatter);
}

it('gives the dates, the place and who brings what, unclaimed gear first', () => {
  const households = buildHouseholds(['Lin', '']);
  const groupGear = [
    { id: randomUUID(), name: 'Chair', quantity: 4, householdId: households[0].id },
    { id: randomUUID(), name: 'Firewood', quantity: 1 },
  ];

  expect(formatPlan({ nightCount: 2, households, groupGear }).split('\n')).toEqual([
    'Midsummer',
    '21–23 Jun 2027',
    'Lakeside B3',
    'Map: https://www.google.com/maps/search/?api=1&query=24%2C121',
    '',
    'Who brings what',
    'Unclaimed: Firewood',
    '1. Lin: Chair × 4',
    '2. Household 2: nothing yet',
  ]);
});

it('has only the name and the date for a plan without anything else', () => {
  expect(formatPlan({ ...noLocation, siteName: '' })).toBe('Midsummer\nMon 21 Jun 2027');
});

describe('the forecast', () => {
  it('is credited and dated, with a line for a forecast day', () => {
    expect(formatWithForecast({ tripDate: '2027-06-20' })).toMatch(
      /Forecast by MET Norway, as of 19 Jun\nSun 20 Jun: .+° \/ .+° · wind .+ m\/s/,
    );
  });

  it('is absent for a stay beyond it', () => {
    expect(formatWithForecast({ tripDate: '2027-08-20' })).not.toMatch('Forecast');
  });
});

describe('the map link', () => {
  it('can be pasted into a plan’s location', () => {
    const coordinates = { lat: -33.85678, lon: 151.21529 };

    expect(JSON.stringify(parseCoordinates(getLink(coordinates)))).toMatch(
      '"lat":-33.85678,"lon":151.21529',
    );
  });

  it('says when it leads to a town centre', () => {
    expect(formatPlan({ isLocationApproximate: true })).toMatch('Map (town centre): https://');
  });

  it.each(['A&B #3 ?x=1', '100% (east)!', '杉嶺 A1 🏕', 'Camp St.'])(
    'searches for the site name %s as text',
    (siteName) => {
      const link = getLink({ ...noLocation, siteName });

      expect([...new URL(link).searchParams]).toEqual([
        ['api', '1'],
        ['query', siteName],
      ]);
      expect(link).toMatch(/query=[\w%.-]*\w$/);
    },
  );

  it('survives half of an emoji in the site name', () => {
    expect(getLink({ ...noLocation, siteName: 'Lake\ud83c' })).toMatch(/query=Lake$/);
  });
});

it.each([
  ['a placeholder', '%{value} $& $1', '1. %{value} $& $1'],
  ['a line break', 'Lin\n2. Chen', '1. Lin 2. Chen'],
])('keeps %s in a name as text on one line', (_description, name, expectedLine) => {
  const lines = formatPlan({ households: buildHouseholds([name]) }).split('\n');

  expect(lines.at(-1)).toBe(expectedLine);
});
