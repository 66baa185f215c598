import { randomUUID } from 'node:crypto';

import { buildDiaryEntry, buildHouseholds, buildPlan } from '~/test/builders';

import { getImportHistory } from '../util/importHistory';

const households = buildHouseholds(['Lin', 'Chen']);
const plan = buildPlan({ households, updatedAt: '2027-06-10T00:00:00Z' });

function getHistory(changes, device) {
  const source = { plan: { ...plan, ...changes }, items: [] };
  return getImportHistory(source, { diaryEntries: [], plans: [], ...device });
}

it.each([
  ['newerVersion', { updatedAt: '2027-06-11T00:00:00Z' }],
  ['olderVersion', { updatedAt: '2027-06-10T07:00:00+08:00' }],
  ['sameVersion', { myHouseholdId: households[0].id }],
])('is %s for an imported plan whose file now has %j', (expected, changes) => {
  const entry = buildDiaryEntry({ planSnapshot: { plan, items: [] }, sourceImported: true });

  expect(getHistory(changes, { diaryEntries: [entry] })).toBe(expected);
});

it.each([
  ['newerVersion', { updatedAt: '2027-06-11T00:00:00Z' }],
  ['ownPlan', {}],
  ['groupCopy', { id: randomUUID() }],
  ['none', { id: randomUUID(), tripDate: '2028-06-21' }],
])('is %s for the user’s own plan (%#)', (expected, changes) => {
  expect(getHistory(changes, { plans: [plan] })).toBe(expected);
});
