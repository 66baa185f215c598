import { getSiteDate, getSiteInstant, getSiteOffsetMinutes } from '../siteClock';

const yosemite = { lat: 37.7, lon: -119.6 };

it.each([
  ['Kiritimati', { lat: 1.87, lon: -157.4 }, 840],
  ['Honolulu', { lat: 21.3, lon: -157.9 }, -600],
  ['Kathmandu', { lat: 27.7, lon: 85.3 }, 345],
])('gives the offset of %s across the end of a week', (_name, coordinates, expectedMinutes) => {
  const offsets = ['2027-06-19T23:30:00Z', '2027-06-20T00:30:00Z'].map((time) =>
    getSiteOffsetMinutes(new Date(time), coordinates),
  );

  expect(offsets).toEqual([expectedMinutes, expectedMinutes]);
});

it('assigns an instant to the campsite’s date', () => {
  expect(getSiteDate(new Date('2027-06-22T06:00:00+08:00'), yosemite)).toBe('2027-06-21');
});

it('finds an hour that follows a daylight saving change', () => {
  expect(getSiteInstant('2027-03-14', 6, yosemite)).toEqual(new Date('2027-03-14T06:00:00-07:00'));
});
