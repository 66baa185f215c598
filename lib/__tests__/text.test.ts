import { matchesSearch, toSingleLine, truncateText } from '../text';

it('drops an emoji that the length limit would split', () => {
  expect(truncateText('camp🏕', 5)).toBe('camp');
});

it('matches words in any order, case and width', () => {
  expect(matchesSearch(' ＴＥＮＴ dome', ['Dome tent'])).toBe(true);
});

it('requires every word to match', () => {
  expect(matchesSearch('bell tent', ['Dome tent'])).toBe(false);
});

it('matches both spellings of a Taiwanese place name', () => {
  expect(matchesSearch('台中', ['臺中 武陵農場'])).toBe(true);
});

it('puts text on one line and keeps its emoji', () => {
  expect(toSingleLine(' Lin\r\nfamily\u202e 👨‍👩‍👧\ud800')).toBe('Lin family 👨‍👩‍👧');
});

it.each([
  ['2027年1月', true],
  ['2027年11月', false],
])('matches a number from its first digit: 1月 in %s is %s', (field, expected) => {
  expect(matchesSearch('1月', [field])).toBe(expected);
});
