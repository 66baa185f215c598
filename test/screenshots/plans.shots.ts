import { buildDiaryEntry, buildPlanRecord } from '../builders';
import { fillField, openApp, tap } from '../e2e/preview';
import { longNames } from './longText';
import { defineScenario } from './scenario';

async function scrollTo(page, name) {
  await page
    .getByRole('heading', { name, exact: true })
    .last()
    .evaluate((heading) => heading.scrollIntoView());
}

defineScenario('plans list', async ({ page, t, capture }) => {
  await openApp(page);
  await capture('plans-list');
  await page
    .getByRole('button', { name: t('plans.card.menu', { name: '' }) })
    .first()
    .tap();
  await capture('plans-menu');
  await tap(page, t('common.delete'));
  await capture('plans-delete');
});

defineScenario('plans with long text', async ({ page, t, language, capture }) => {
  const plans = [1, 2].map((index) =>
    buildPlanRecord({
      id: `22222222-2222-4222-8222-22222222222${index}`,
      ...longNames[language],
      tripDate: `202${6 + index}-06-20`,
      status: 'ready',
    }),
  );
  const { name } = longNames[language];
  const diary = [buildDiaryEntry({ rating: 4, notes: name, visitDate: '2026-06-20' })];
  await openApp(page, { data: { plans, diary } });
  await capture('plans-long-text');

  const menuButton = page.getByRole('button', { name: t('plans.card.menu', { name }) }).first();
  await menuButton.tap();
  await tap(page, t('common.delete'));
  await capture('plans-delete-long-text');
  await tap(page, t('common.cancel'));
  await menuButton.tap();
  await tap(page, t('plans.menu.edit'));
  await capture('plan-form-edit');
});

defineScenario('past and archived plans', async ({ page, t, capture }) => {
  const plans = [{ tripDate: '2027-05-01', nightCount: 2 }, { status: 'archived' }].map(
    (fields, index) =>
      buildPlanRecord({ id: `22222222-2222-4222-8222-22222222222${index}`, ...fields }),
  );
  await openApp(page, { data: { plans } });
  await tap(page, t('plans.groups.archived', { count: 1 }));
  await capture('plans-past-and-archived');
});

defineScenario('plans without an outline', async ({ page, capture }) => {
  const plans = [1, 2].map((index) =>
    buildPlanRecord({ id: `22222222-2222-4222-8222-22222222222${index}`, outline: [] }),
  );
  await openApp(page, { data: { plans } });
  await capture('plans-no-outline');
});

defineScenario('new plan', async ({ page, t, capture }) => {
  await openApp(page, { data: {}, query: { location: 'denied' } });
  await capture('plans-empty');
  await tap(page, t('plans.create'));
  await capture('plan-form-new');
  await tap(page, t('common.save'));
  await capture('plan-form-name-error');
  await page.getByRole('button', { name: t('plans.form.tripDate') }).tap();
  await capture('plan-form-date');
  await page.keyboard.press('Escape');
  await tap(page, t('plans.location.useCurrent'));
  await capture('plan-form-location-denied');
  await tap(page, t('plans.form.positionDetails'));
  await fillField(page, t('plans.location.lat'), '95');
  await tap(page, t('common.save'));
  await scrollTo(page, t('plans.location.title'));
  await capture('plan-form-location-errors');
  await fillField(page, t('plans.north.bearing'), '135');
  await tap(page, t('plans.north.useCompass'));
  await scrollTo(page, t('plans.north.title'));
  await capture('plan-form-north');
});

defineScenario('place search', async ({ page, t, language, capture }) => {
  const label = t('placeSearch.label');
  const [query, townName] = language === 'en' ? ['portland', 'Portland'] : ['新竹', '香山區'];
  await openApp(page);
  await tap(page, t('plans.create'));
  await page.getByRole('textbox', { name: label }).tap();
  await capture('place-earlier-sites');
  await fillField(page, label, query);
  const townButton = page.getByRole('button', { name: `${townName},` }).first();
  await townButton.waitFor();
  await capture('place-results');
  await townButton.tap();
  await capture('place-chosen');
  await fillField(page, label, 'https://maps.app.goo.gl/Ab3dE9');
  await capture('place-short-link');
  await fillField(page, label, 'Q2C2+2X 寶山鄉 新竹縣');
  await capture('place-plus-code');
  await fillField(page, label, 'qqzz');
  await capture('place-not-found');
});

defineScenario('return visit', async ({ page, t, capture }) => {
  const notes = 'The west side bakes after three. Put the tarp by the big camphor tree next time.';
  const diary = [buildDiaryEntry({ rating: 4, notes, visitDate: '2026-06-20' })];
  await openApp(page, { data: { diary } });
  await tap(page, t('plans.create'));
  await fillField(page, t('plans.form.name'), 'Midsummer');
  await fillField(page, t('placeSearch.label'), `24°00'03"N 121°00'02"E`);
  await capture('plan-form-return-visit');
});

defineScenario('slow location', async ({ page, t, capture }) => {
  for (const location of ['stalled', 'timeout']) {
    await openApp(page, { data: {}, query: { location } });
    await tap(page, t('plans.create'));
    await tap(page, t('plans.location.useCurrent'));
    await capture(`plan-form-location-${location}`);
  }
});
