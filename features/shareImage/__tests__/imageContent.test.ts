import { createFakeOutlook } from '~/dev/fakes/fakeWeatherSource';
import { metricUnits } from '~/lib/units';
import { buildHouseholds, buildItem, buildRectangle, buildWeatherCache } from '~/test/builders';

import { buildImageContent } from './buildImageContent';

const fetchTime = new Date('2027-06-20T09:00:00+08:00');
const cache = buildWeatherCache(fetchTime);

function getLabels(overrides) {
  return buildImageContent(overrides).scene.overlay.marks.map(({ text }) => text);
}

describe('the header', () => {
  it('gives only the date of a plan without a site name', () => {
    expect(buildImageContent({ siteName: '' }).subtitleParts).toEqual(['Mon 21 Jun 2027']);
  });

  it.each([
    ['en', '21–23 Jun 2027 (3 days, 2 nights)'],
    ['zh-TW', '2027年6月21日–23日（3 天 2 夜）'],
  ])('gives the dates of the stay in %s', (language, expectedDates) => {
    expect(buildImageContent({ nightCount: 2, language }).subtitleParts).toEqual([
      'Lakeside B3',
      expectedDates,
    ]);
  });
});

describe('the drawing', () => {
  it('gives the width and the length of a rectangular site', () => {
    expect(getLabels()).toEqual(['10 m', '8 m']);
  });

  it("gives the dimensions in the user's unit", () => {
    expect(getLabels({ units: { ...metricUnits, lengthUnit: 'ft' } })).toEqual([
      '32.8 ft',
      '26.2 ft',
    ]);
  });

  it('gives the overall dimensions of a round site', () => {
    const outline = Array.from({ length: 40 }, (_, index) => ({
      x: 6 * Math.cos((index * Math.PI) / 20),
      y: 5 * Math.sin((index * Math.PI) / 20),
    }));

    expect(getLabels({ outline })).toEqual(['12 m', '10 m']);
  });

  it('keeps its scale when a tree stands 30 m away', () => {
    const { scene } = buildImageContent({ items: [buildItem({ kind: 'shade', x: 40 })] });

    expect(scene.viewport).toEqual(buildImageContent().scene.viewport);
  });

  it('includes a water tap just outside the site', () => {
    const tap = buildItem({ kind: 'custom', variant: 'waterTap', label: 'Tap', x: 12.5 });

    expect(getLabels({ items: [tap] })).toContain('Tap');
  });

  it('labels a living area under a tarp with furniture', () => {
    const items = ['zone', 'table', 'tarp'].map((kind) => buildItem({ kind, x: 5 }));

    expect(getLabels({ items })).toContain('Living area');
  });

  it('labels the smoke of a fire', () => {
    const items = [buildItem({ kind: 'custom', variant: 'firePit', x: 8, y: 2 })];
    const wind = { source: 'manual', fromDeg: 45, speedMs: 3 };

    expect(getLabels({ items, wind })).toContain('Smoke');
  });
});

describe('the weather', () => {
  const time = '2027-06-21T07:00:00.000Z';
  const chosenWind = { source: 'hour', fromDeg: 180, speedMs: 2, time };

  it('summarizes each day that the forecast covers, and no day that it covers in part', () => {
    const { forecastPeriods } = buildImageContent({ cache, nightCount: 2 });

    expect(forecastPeriods.map(({ text }) => text)).toEqual(['Mon 29°/21° · 8 mm']);
  });

  it('summarizes a long stay as one period', () => {
    const longCache = { ...cache, outlook: createFakeOutlook(fetchTime) };

    const { forecastPeriods } = buildImageContent({ cache: longCache, nightCount: 4 });

    expect(forecastPeriods.map(({ text }) => text)).toEqual([
      expect.stringMatching(/^21–25 Jun 29°/),
    ]);
  });

  it('credits and dates the forecast', () => {
    expect(buildImageContent({ cache }).footnotes).toContain(
      'Forecast by MET Norway, as of 20 Jun',
    );
  });

  it('credits no forecast for a wind that was set by hand', () => {
    const { footnotes } = buildImageContent({
      wind: { source: 'manual', fromDeg: 45, speedMs: 3 },
    });

    expect(footnotes).toEqual(['1 square = 1 m · Shadows at 15:00 · Wind set by hand']);
  });

  it("shows the newest forecast's wind for the chosen hour", () => {
    expect(buildImageContent({ cache, wind: chosenWind }).wind).toMatchObject({
      fromDeg: 45,
      speedMs: 5,
    });
  });

  it('says that a wind which the cache does not confirm is from an earlier forecast', () => {
    expect(buildImageContent({ wind: chosenWind }).footnotes[0]).toContain(
      'Wind from an earlier forecast for 21 Jun 15:00',
    );
  });

  it('shows no wind for an hour that has passed during the stay', () => {
    const now = new Date('2027-06-21T18:00:00+08:00');

    expect(buildImageContent({ now, wind: chosenWind }).wind).toBeNull();
  });

  it('calls the wind of a finished stay past', () => {
    const now = new Date('2027-07-01T09:00:00+08:00');

    const { windMarker } = buildImageContent({ now, wind: chosenWind }).scene.overlay;

    expect(windMarker.text).toMatch(/past/);
  });
});

it("adds the campsite's time of the shadows when its clock differs from the phone's", () => {
  const { footnotes } = buildImageContent({ lat: -45.03, lon: 168.66 });

  expect(footnotes[0]).toContain('Shadows at 11:00 phone time (15:00 at camp)');
});

it.each([3, 4, 6])(
  'numbers 12 tents in a block of %i columns on a 60 × 30 m site',
  (columnCount) => {
    const households = buildHouseholds(Array(12).fill(''));
    const items = households.map(({ id }, index) =>
      buildItem({
        householdId: id,
        x: 3 + 3.2 * (index % columnCount),
        y: 3 + 3.2 * Math.floor(index / columnCount),
      }),
    );

    const { scene } = buildImageContent({ outline: buildRectangle(60, 30), households, items });

    expect(scene.overlay.marks.filter(({ type }) => type === 'badge')).toHaveLength(12);
  },
);
