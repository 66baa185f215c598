import { formatDate, formatDuration } from '../format';
import { translators } from '../i18n/translator';

it.each([
  ['en', 'Mon 21 Jun'],
  ['zh-TW', '6月21日 週一'],
])('formats a calendar date in %s', (language, expected) => {
  expect(formatDate('2027-06-21', language)).toBe(expected);
});

it.each([
  [45, '45 min'],
  [119.8, '2 h'],
  [190, '3 h 10 min'],
])('formats %d minutes as "%s"', (durationMinutes, expected) => {
  expect(formatDuration(durationMinutes, translators.en)).toBe(expected);
});
