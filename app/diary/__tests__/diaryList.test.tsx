import { screen } from '@testing-library/react-native';

import { buildDiaryEntry, buildPlan } from '~/test/builders';
import { fillField, openTab, press } from '~/test/interactions';
import { renderApp } from '~/test/renderApp';

function buildVisit(siteName, overrides) {
  return buildDiaryEntry({
    planSnapshot: { plan: buildPlan({ siteName }), items: [] },
    ...overrides,
  });
}

async function openDiary(diary) {
  await renderApp({ diary });
  await openTab('Diary');
}

function getListedTitles() {
  return screen.queryAllByText(/^Site /).map((title) => title.props.children);
}

it('lists the latest visit first', async () => {
  await openDiary([
    buildVisit('Site A', { visitDate: '2025-05-01' }),
    buildVisit('Site B', { visitDate: '2026-05-01' }),
  ]);

  expect(getListedTitles()).toEqual(['Site B', 'Site A']);
});

it('names the rating, the photos and the imported mark of an entry', async () => {
  await openDiary([
    buildDiaryEntry({
      visitDate: '2026-06-21',
      rating: 3,
      photoUris: ['a.jpg'],
      sourceImported: true,
    }),
  ]);

  const name = 'Lakeside B3, Sun 21 Jun 2026, 3 out of 5 stars, 1 photo, Imported';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('shows the dates of a stay', async () => {
  const planSnapshot = { plan: buildPlan({ nightCount: 2 }), items: [] };

  await openDiary([buildDiaryEntry({ planSnapshot, visitDate: '2026-05-01' })]);

  expect(screen.getByText('1–3 May 2026')).toBeOnTheScreen();
});

it('marks an entry that is dated in the future', async () => {
  await openDiary([buildDiaryEntry({ visitDate: '2027-07-20' })]);

  expect(screen.getByText('Upcoming')).toBeOnTheScreen();
});

it('searches the notes', async () => {
  await openDiary([buildVisit('Site A', { notes: '下午西曬很嚴重' }), buildVisit('Site B')]);

  await fillField('Search sites and notes', '西曬');

  expect(getListedTitles()).toEqual(['Site A']);
});

it('offers to clear a search without a match', async () => {
  await openDiary([buildVisit('Site A')]);

  await fillField('Search sites and notes', 'glacier');
  await press('Clear search');

  expect(getListedTitles()).toEqual(['Site A']);
});

it('renders only the rows near the viewport of 200 entries', async () => {
  await openDiary(Array.from({ length: 200 }, (_, index) => buildVisit(`Site ${index}`)));

  expect(screen.getByText('200 trips')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Site /).length).toBeLessThan(20);
});
