import { createFakeHours, createFakeOutlook } from '~/dev/fakes/fakeWeatherSource';
import { createSampleData } from '~/dev/samples';

import { buildWeatherCache } from '../builders';
import { openPlan } from '../e2e/canvas';
import { expect, openApp, tap } from '../e2e/preview';
import { defineScenario } from './scenario';

const now = new Date('2027-06-19T09:12:00+08:00');

/** A dry forecast that is calm enough for a fire, with a breeze that peaks at 15:00. */
function buildFairWeather({ id, lat, lon }) {
  const hours = createFakeHours(now).map(({ time }) => {
    const siteHour = (new Date(time).getUTCHours() + 8) % 24;
    const peakFraction = Math.cos(((siteHour - 15) * Math.PI) / 12);
    return {
      time,
      tempC: 24 + 4 * peakFraction,
      windSpeedMs: 3 + peakFraction,
      windFromDeg: 45,
      rainMm: 0,
      symbol: siteHour >= 6 && siteHour < 19 ? 'clearsky_day' : 'clearsky_night',
    };
  });
  return buildWeatherCache(now, { planId: id, lat, lon, hours, outlook: createFakeOutlook(now) });
}

/** The screens of docs/images/overview.png. */
defineScenario('overview', async ({ page, t, language, capture }) => {
  const data = createSampleData(now, language);
  const { plan } = data.plans.find((record) => record.plan.households);
  // The group's stay becomes the next trip, within the range of the forecast.
  plan.tripDate = '2027-06-20';
  await openApp(page, { data: { ...data, weather: [buildFairWeather(plan)] } });
  await capture('overview-1-plans');
  await openPlan(page, plan.name);
  await capture('overview-2-canvas');
  await tap(page, t('editor.toolbar.sun'));
  await capture('overview-3-sun');
  await tap(page, t('editor.toolbar.weather'));
  await capture('overview-4-weather');
  await tap(page, t('editor.toolbar.weather'));
  await tap(page, t('suggestion.arrange.title'));
  await page.getByRole('button', { name: t('suggestion.arrange.apply') }).waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0, { timeout: 60_000 });
  await capture('overview-5-arrange');
});
