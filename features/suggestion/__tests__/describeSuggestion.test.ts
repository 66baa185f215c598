import { translators } from '~/lib/i18n/translator';

import { describeSuggestion } from '../util/describeSuggestion';

const run = {
  start: new Date('2027-06-21T13:10:00+08:00'),
  end: new Date('2027-06-21T16:00:00+08:00'),
  minutes: 170,
};

function describeWith(shadeChanges, isDoorDownwind = false) {
  const currentShade = { meanFraction: 0.2, sunMinutes: 300, longestRun: null };
  const shade = { ...currentShade, ...shadeChanges };
  return describeSuggestion({ shade, currentShade, isDoorDownwind }, translators.en);
}

it.each([
  ['Shaded the whole time', { ...run, isFromStart: true, isUntilEnd: true }],
  ['Shaded from 13:10', { ...run, isUntilEnd: true }],
  ['Shaded until 16:00', { ...run, isFromStart: true }],
  ['Shaded 13:10–16:00', run],
  ['Mostly in the sun', { ...run, minutes: 5, isUntilEnd: true }],
])('has the title "%s"', (expectedTitle, longestRun) => {
  expect(describeWith({ longestRun }).title).toBe(expectedTitle);
});

it.each([
  ['3 h less sun than now', { sunMinutes: 120, meanFraction: 0.7 }],
  ['More of it in shade than now', { meanFraction: 0.3 }],
  ['Fits inside the site with no overlap', {}],
])('has the detail "%s"', (expectedDetail, shadeChanges) => {
  expect(describeWith(shadeChanges).detail).toBe(expectedDetail);
});

it('mentions a door that faces downwind', () => {
  expect(describeWith({}, true).detail).toMatch(/door away from the wind$/);
});
