import { defaultSettings } from '~/features/settings/model/settings';
import { buildPlan } from '~/test/builders';

import { getImageContent } from '../util/imageContent';
import { getImageScales, imageWidth, layOutImage } from '../util/imageLayout';

function getContent(planOverrides) {
  const plan = buildPlan(planOverrides);
  return getImageContent(
    { plan, items: [], date: plan.tripDate },
    defaultSettings.shareOptions,
    'en',
  );
}

describe.each([1, 1.5, 2, 2.625, 3, 3.5, 4])('at pixel ratio %d', (pixelRatio) => {
  const { captureScale, previewScale, pixelSize } = getImageScales(
    450,
    { width: 362, height: 460 },
    pixelRatio,
  );

  it('captures at least 1,080 px across', () => {
    expect(pixelSize.widthPx).toBeGreaterThanOrEqual(1080);
  });

  it('lays the view out with as many physical pixels as the PNG', () => {
    expect(imageWidth * captureScale * pixelRatio).toBeCloseTo(pixelSize.widthPx);
  });

  it('never enlarges the view for the preview', () => {
    expect(previewScale).toBeLessThanOrEqual(captureScale);
  });
});

it('gives a 60-character Chinese name enough lines', () => {
  const { title } = layOutImage(getContent({ name: '露'.repeat(60) }));

  expect(title.lineCount * imageWidth).toBeGreaterThan(60 * title.fontSize);
});

it('dates a forecast wind on the trip day too', () => {
  const time = new Date(2027, 5, 21, 15).toISOString();

  const content = getContent({ wind: { source: 'hour', fromDeg: 45, speedMs: 5, time } });

  expect(content.windSource).toBe('Wind for 21 Jun 15:00, from MET Norway');
});

it('leaves the separator out of the subtitle of a plan without a site name', () => {
  const [subtitle] = layOutImage(getContent({ siteName: '' })).subtitles;

  expect(subtitle.text).toBe('Mon 21 Jun 2027');
});

it('adds the campsite’s time when its clock differs from the device’s', () => {
  const content = getContent({ lat: -45.03, lon: 168.66 });

  expect(content.subtitleParts.at(-1)).toBe('Camp 15:00');
});
