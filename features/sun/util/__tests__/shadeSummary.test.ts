import { translators } from '~/lib/i18n/translator';
import { buildRectangle } from '~/test/builders';

import { formatShadeSummary } from '../shadeSummary';

/** Three rows of three 1 m cells. */
const shadeMap = {
  grid: { originX: 0, originY: 0, cellSizeM: 1, columnCount: 3, rowCount: 3 },
  sunMinutes: [120, 60, 0, 180, 240, 30, 300, 300, 360],
};

it('lists the regions from the least sun to the most', () => {
  const summary = formatShadeSummary(shadeMap, buildRectangle(3, 3), translators.en);

  expect(summary).toMatch(
    /first\. Top right: No sun\. Right: 30 min of sun\. Top: 1 h of sun\..* Bottom right: 6 h of sun\.$/,
  );
});

it('omits a region that lies outside the outline', () => {
  const [topLeft, , bottomRight, bottomLeft] = buildRectangle(3, 3);

  const summary = formatShadeSummary(shadeMap, [topLeft, bottomRight, bottomLeft], translators.en);

  expect(summary).not.toContain('Top right');
});
