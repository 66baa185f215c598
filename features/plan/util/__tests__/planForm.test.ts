import { translators } from '~/lib/i18n/translator';
import { buildPlan } from '~/test/builders';

import { createPlanFormSchema, getDefaultTripDate, getPlanFormValues } from '../planForm';

function parseForm(overrides, plan = buildPlan()) {
  const values = { ...getPlanFormValues(plan, new Date()), ...overrides };
  return createPlanFormSchema(translators.en).safeParse(values);
}

it.each([
  ['2027-06-18T23:59:00+08:00', '2027-06-19'],
  ['2027-06-19T00:30:00+08:00', '2027-06-26'],
  ['2027-12-27T12:00:00+08:00', '2028-01-01'],
])('defaults the trip date at %s to the next Saturday, %s', (now, expectedDate) => {
  expect(getDefaultTripDate(new Date(now))).toBe(expectedDate);
});

it.each(['-45.5', '−45,5', '－４５．５', '45.5S', "S 45°30'", '南緯45度30分'])(
  'reads the latitude %j',
  (lat) => {
    expect(parseForm({ lat }).data.lat).toBe(-45.5);
  },
);

it.each([
  ['lat', '90.1', 'Enter a number from -90 to 90'],
  ['lat', '45E', 'Enter a number from -90 to 90'],
  ['lat', '24 12', 'Enter a number from -90 to 90'],
  ['lon', '-181', 'Enter a number from -180 to 180'],
  ['lon', ' ', 'Enter the longitude too'],
  ['northBearing', '360', 'Enter a whole number from 0 to 359'],
  ['name', '  ', 'Fill in this field'],
  ['siteName', 'x'.repeat(61), 'Use 60 characters or fewer'],
])('refuses %s = %j', (name, text, message) => {
  expect(parseForm({ [name]: text }).error.issues).toMatchObject([{ path: [name], message }]);
});

it('reads a blank north bearing as 0', () => {
  expect(parseForm({ northBearing: '' }).data.northBearing).toBe(0);
});

it('keeps every digit of untouched coordinates', () => {
  const coordinates = { lat: 24.123456789012, lon: -0.000012345 };

  expect(parseForm({}, buildPlan(coordinates)).data).toMatchObject(coordinates);
});
