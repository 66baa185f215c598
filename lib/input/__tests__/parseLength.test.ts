import { parseLength } from '../parseLength';

it.each([
  ['4.05', 4.05],
  ['4,05', 4.05],
  ['0,200', 0.2],
  ['.5', 0.5],
  ['4.', 4],
  ['４．０５ ｍ', 4.05],
  ['4。05', 4.05],
  ['405cm', 4.05],
  ['405 CM', 4.05],
  ['405 公分', 4.05],
  ['4050 mm', 4.05],
  ['4 metres', 4],
  ['4公尺', 4],
  ['1米8', 1.8],
  ['1m05', 1.05],
  ['1 m 8 cm', 1.08],
  ['1,200.5 cm', 12.005],
  ['30 ft', 9.144],
  ['30 ft.', 9.144],
  ['30英尺', 9.144],
  ['72 in', 1.8288],
  ['1.2 km', 1200],
  ['2 miles', 3218.688],
  ['2 yd', 1.8288],
  [`10'6"`, 3.2004],
  ['10’ 6”', 3.2004],
  ['10′6″', 3.2004],
  [`10'-6"`, 3.2004],
  [`10'6`, 3.2004],
  ['10 ft 6 in', 3.2004],
  ['6½ ft', 1.9812],
  [`10' 6 1/2"`, 3.2131],
])('reads %s as %d m', (text, expectedM) => {
  expect(parseLength(text, 'm')).toBe(expectedM);
});

it('reads a bare number in the default unit', () => {
  expect(parseLength('10', 'ft')).toBe(3.048);
});

it('prefers a typed unit to the default unit', () => {
  expect(parseLength('4 m', 'ft')).toBe(4);
});

it.each([
  '',
  'm',
  '-3',
  '3 4',
  '1.2.3',
  '3 kg',
  '3x4',
  '1e3',
  '1/0',
  `10'14"`,
  '1 m 6 in',
  '1m8.5',
  '1,200',
  '1，200 cm',
  '9'.repeat(5000),
])('returns null for invalid text %#', (text) => {
  expect(parseLength(text, 'm')).toBeNull();
});
