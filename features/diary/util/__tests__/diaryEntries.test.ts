import { createFormatter } from '~/lib/formatter';
import { buildDiaryEntry, buildPlan } from '~/test/builders';

import { findTripEntry, getVisitedPlan, searchEntries } from '../diaryEntries';

function buildVisit(planOverrides, visitDate) {
  return buildDiaryEntry({
    planSnapshot: { plan: buildPlan(planOverrides), items: [] },
    visitDate,
  });
}

it.each([
  ['en', 'Oct'],
  ['en', 'october 2026'],
  ['en', 'Nov'],
  ['zh-TW', '10月'],
  ['zh-TW', '2026年11月'],
])('in %s, the search for "%s" finds a stay from 31 October', (language, query) => {
  const entries = [buildVisit({ nightCount: 1 }, '2026-10-31'), buildVisit({}, '2026-05-01')];

  expect(searchEntries(entries, query, createFormatter({ language }))).toEqual([entries[0]]);
});

it('drops the forecast wind of a visit that moved to another date', () => {
  const entry = buildVisit({ wind: { source: 'day', fromDeg: 45, speedMs: 5 } }, '2026-05-01');

  expect(getVisitedPlan(entry).plan).not.toHaveProperty('wind');
});

describe('findTripEntry', () => {
  it('finds the entry of a plan after its visit date changed', () => {
    const entry = buildVisit({}, '2027-06-22');

    expect(findTripEntry([entry], buildPlan())).toBe(entry);
  });

  it('finds no entry once the plan has a new date', () => {
    expect(
      findTripEntry([buildDiaryEntry()], buildPlan({ tripDate: '2028-06-21' })),
    ).toBeUndefined();
  });

  it('ignores the entry of an imported file', () => {
    expect(findTripEntry([buildDiaryEntry({ sourceImported: true })], buildPlan())).toBeUndefined();
  });
});
