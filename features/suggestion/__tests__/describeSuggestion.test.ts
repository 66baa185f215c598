import { createFormatter } from '~/lib/formatter';

import { describeSuggestion } from '../util/describeSuggestion';

const run = {
  start: new Date('2027-06-21T13:10:00+08:00'),
  end: new Date('2027-06-21T16:00:00+08:00'),
  minutes: 170,
};

const formatter = createFormatter({ language: 'en' });

function describeWith(shadeChanges, options = {}) {
  const { isDoorDownwind = false, goal = 'shade', coordinates = null } = options;
  const currentShade = { meanFraction: 0.2, sunMinutes: 300, longestRun: null };
  const shade = { ...currentShade, ...shadeChanges };
  return describeSuggestion({ shade, currentShade, isDoorDownwind }, goal, {
    formatter,
    coordinates,
  });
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
  ['More partial shade, but 40 min more sun', { sunMinutes: 340, meanFraction: 0.3 }],
  ['Fits with no warning, but 40 min more sun', { sunMinutes: 340 }],
  ['Fits with no warning', {}],
])('has the detail "%s"', (expectedDetail, shadeChanges) => {
  expect(describeWith(shadeChanges).detail).toBe(expectedDetail);
});

it('counts added sun as the gain when seeking sun', () => {
  expect(describeWith({ sunMinutes: 360 }, { goal: 'sun' })).toMatchObject({
    title: '6 h of sun',
    detail: '1 h more sun than now',
    score: 0.8,
  });
});

it.each([
  ['Shaded from 13:10 phone time (14:10 at camp)', { ...run, isUntilEnd: true }],
  ['Shaded 13:10–16:00 phone time (14:10–17:00 at camp)', run],
])('has the title "%s" for a campsite abroad', (expectedTitle, longestRun) => {
  const coordinates = { lat: 35.7, lon: 139.7 };

  expect(describeWith({ longestRun }, { coordinates }).title).toBe(expectedTitle);
});

it('mentions a door that faces downwind', () => {
  expect(describeWith({}, { isDoorDownwind: true }).detail).toMatch(/door away from the wind$/);
});
