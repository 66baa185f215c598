import { buildDiaryEntry, buildPlan } from '~/test/builders';

import { findReturnVisits } from '../returnVisits';

const latitudeDegPerMetre = 1 / 111_195;

function findVisits(entries, trip) {
  return findReturnVisits(entries, trip, '2028-01-01');
}

function buildTrip(overrides) {
  return { siteName: '', lat: null, lon: null, tripDate: '2028-06-21', ...overrides };
}

function buildVisit(planOverrides, overrides = {}) {
  const planSnapshot = { plan: buildPlan(planOverrides), items: [] };
  return buildDiaryEntry({ planSnapshot, rating: 4, ...overrides });
}

it('matches a site name whatever its case, width and spacing', () => {
  const entry = buildVisit({ siteName: 'Lakeside B3' });

  expect(findVisits([entry], buildTrip({ siteName: ' lakesideＢ３' }))).toEqual([entry]);
});

it('does not match two sites that have neither a name nor coordinates', () => {
  const entry = buildVisit({ siteName: '', lat: null, lon: null });

  expect(findVisits([entry], buildTrip())).toEqual([]);
});

it.each([
  [199, 1],
  [201, 0],
])('at a distance of %d m finds %d visits', (distanceM, expectedCount) => {
  const trip = buildTrip({ lat: 24 + distanceM * latitudeDegPerMetre, lon: 121 });

  expect(findVisits([buildVisit({ lat: 24, lon: 121 })], trip)).toHaveLength(expectedCount);
});

it('measures the distance across the antimeridian', () => {
  const entry = buildVisit({ lat: -16.8, lon: 179.9995 });

  expect(findVisits([entry], buildTrip({ lat: -16.8, lon: -179.9995 }))).toEqual([entry]);
});

it('leaves out the entry of the trip itself', () => {
  expect(findVisits([buildVisit()], buildPlan())).toEqual([]);
});

it('includes the entry of the same plan once the plan has a new date', () => {
  expect(findVisits([buildVisit()], buildPlan({ tripDate: '2028-06-21' }))).toHaveLength(1);
});

it('leaves out an entry with neither a rating nor notes', () => {
  const entry = buildVisit({}, { rating: undefined });

  expect(findVisits([entry], buildTrip({ siteName: 'Lakeside B3' }))).toEqual([]);
});

it('leaves out an entry that is dated in the future', () => {
  const entry = buildVisit({}, { visitDate: '2028-01-02' });

  expect(findVisits([entry], buildTrip({ siteName: 'Lakeside B3' }))).toEqual([]);
});

it('lists the latest visit first', () => {
  const entries = ['2025-05-01', '2026-05-01'].map((visitDate) => buildVisit({}, { visitDate }));

  const visits = findVisits(entries, buildTrip({ siteName: 'Lakeside B3' }));

  expect(visits).toEqual([entries[1], entries[0]]);
});

it('does not match two sites that share only the centre of a town', () => {
  const townCentre = { lat: 24.6, lon: 121.28, isLocationApproximate: true };

  expect(findVisits([buildVisit(townCentre)], buildTrip(townCentre))).toEqual([]);
});
