import { createSampleData } from '~/dev/samples';

import { buildWeatherCache } from '../builders';
import { openPlan } from '../e2e/canvas';
import { openApp, tap } from '../e2e/preview';
import { defineScenario } from './scenario';

const now = new Date('2027-06-19T09:12:00+08:00');

async function openWeather({ page, t, language }, { changes = {}, query = {}, cacheTime } = {}) {
  const [sample] = createSampleData(now, language).plans;
  const plan = { ...sample.plan, tripDate: '2027-06-20', wind: undefined, ...changes };
  const { id: planId, lat, lon } = plan;
  const weather = cacheTime ? [buildWeatherCache(cacheTime, { planId, lat, lon })] : [];
  await openApp(page, { data: { plans: [{ ...sample, plan }], weather }, query });
  await openPlan(page, plan.name);
  await tap(page, t('editor.toolbar.weather'));
}

async function waitUntilLoaded({ page, t }) {
  await page.getByRole('heading', { name: t('weather.title') }).waitFor();
  await page.getByText(t('weather.status.loading')).waitFor({ state: 'hidden' });
}

async function tapHour(page, time) {
  await page.getByRole('radio', { name: new RegExp(`^${time}`) }).tap();
}

defineScenario('weather: forecast', async (context) => {
  const { page, t, capture } = context;
  await openWeather(context);
  await waitUntilLoaded(context);
  await capture('weather-01-fresh');
  await tapHour(page, '15:00');
  await capture('weather-02-hour');
  await tap(page, t('weather.advice.turn'));
  await tapHour(page, '16:00');
  await capture('weather-03-turned');
  await tapHour(page, '19:00');
  await capture('weather-04-severe');
  await tapHour(page, '04:00');
  await capture('weather-05-calm');
  await tap(page, t('weather.summary.use'), 'radio');
  await capture('weather-06-day');
  await tap(page, t('weather.manual.open'));
  await capture('weather-07-manual');
});

const states = {
  '08-offline': { query: { offline: '1' }, cacheTime: new Date('2027-06-18T21:40:00+08:00') },
  '09-no-cache': { query: { offline: '1' } },
  '10-beyond': { changes: { tripDate: '2027-07-10' } },
  '11-past': { changes: { tripDate: '2027-05-01' } },
  '12-no-coordinates': { changes: { lat: null, lon: null } },
};

for (const [name, options] of Object.entries(states)) {
  defineScenario(`weather: ${name}`, async (context) => {
    await openWeather(context, options);
    await waitUntilLoaded(context);
    await context.capture(`weather-${name}`);
  });
}

defineScenario('weather: timeout', async (context) => {
  const { page, t, capture } = context;
  await openWeather(context, { query: { weather: 'stalled' } });
  await capture('weather-13-loading');
  await page.getByText(t('weather.status.timeoutDetail')).waitFor();
  await capture('weather-14-timeout');
});
