import { createFakeHours, createFakeOutlook } from '~/dev/fakes/fakeWeatherSource';
import { createSampleData } from '~/dev/samples';

import { buildWeatherCache } from '../builders';
import { openPlan } from '../e2e/canvas';
import { openApp, tap } from '../e2e/preview';
import { tapHour } from '../e2e/weatherSheet';
import { defineScenario } from './scenario';

const now = new Date('2027-06-19T09:12:00+08:00');
const stormyWind = { source: 'hour', time: '2027-06-20T11:00:00.000Z', fromDeg: 65, speedMs: 11 };

async function openPlans(
  { page, language },
  { changes = {}, query = {}, cacheTime, settings } = {},
) {
  const [sample] = createSampleData(now, language).plans;
  const stay = { tripDate: '2027-06-20', nightCount: 2 };
  const plan = { ...sample.plan, ...stay, wind: undefined, ...changes };
  const { id: planId, lat, lon } = plan;
  const weather = cacheTime
    ? [buildWeatherCache(cacheTime, { planId, lat, lon, outlook: createFakeOutlook(cacheTime) })]
    : [];
  const items = sample.items.map((item) =>
    item.kind === 'tarp' ? { ...item, rotation: 0 } : item,
  );
  await openApp(page, { data: { plans: [{ ...sample, plan, items }], weather, settings }, query });
  return plan;
}

async function openWeather(context, options) {
  const { page, t } = context;
  await openPlan(page, (await openPlans(context, options)).name);
  await tap(page, t('editor.toolbar.weather'));
}

async function waitUntilLoaded({ page, t }) {
  await page.getByRole('heading', { name: t('weather.title') }).waitFor();
  await page.getByText(t('weather.status.loading')).waitFor({ state: 'hidden' });
}

defineScenario('weather: forecast', async (context) => {
  const { page, t, capture } = context;
  await openWeather(context);
  await waitUntilLoaded(context);
  await capture('weather-01-stay');
  await page
    .getByText(t('weather.chart.temperature'), { exact: true })
    .evaluate((element) => element.scrollIntoView({ block: 'end' }));
  await capture('weather-02-chart');
  await tapHour(page, '15:00');
  await capture('weather-03-hour');
  await tapHour(page, '04:00');
  await capture('weather-04-calm');
  await tap(page, t('weather.manual.open'));
  await capture('weather-05-manual');
});

const cacheTime = new Date('2027-06-18T21:40:00+08:00');

function findStormTime(fetchTime) {
  return createFakeHours(fetchTime).findLast((hour) => hour.windSpeedMs === 11).time;
}

const states = {
  '06-offline': {
    changes: { wind: { ...stormyWind, time: findStormTime(cacheTime) } },
    query: { offline: '1' },
    cacheTime,
  },
  '07-changed': { changes: { wind: { ...stormyWind, fromDeg: 225, speedMs: 5 } } },
  '08-outlook': { changes: { tripDate: '2027-06-24', nightCount: 4 } },
  '08-one-day': { changes: { nightCount: 0 } },
  '09-beyond': { changes: { tripDate: '2027-07-10' } },
  '10-past': { changes: { tripDate: '2027-05-01' } },
  '11-abroad': { changes: { lat: 37.7, lon: -119.6, tripDate: '2027-06-19', wind: stormyWind } },
  '11-us-units': {
    changes: { wind: stormyWind },
    query: { region: 'us' },
    settings: { lengthUnit: 'ft', windUnit: 'mph', temperatureUnit: 'f' },
  },
  '11-twelve-hour-metric': { query: { region: 'us' } },
  '12-no-cache': { query: { offline: '1' } },
  '13-suspended': { query: { weather: 'throttle' } },
  '14-no-coordinates': { changes: { lat: null, lon: null } },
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
  await capture('weather-15-loading');
  await page.getByText(t('weather.status.timeoutDetail')).waitFor();
  await capture('weather-16-timeout');
});

defineScenario('weather: plan card', async (context) => {
  await openPlans(context, { cacheTime: now });
  await context.capture('weather-17-plan-card');
});
