import { parseNumber } from '../parseNumber';

it.each([
  ['2.5', 2.5],
  ['2,5', 2.5],
  ['２．５', 2.5],
  ['２，５', 2.5],
  ['2。5', 2.5],
  [' 3 ', 3],
  ['3.', 3],
  ['.5', 0.5],
  ['−45.03', -45.03],
  ['-0', 0],
  ['90°', 90],
])('reads "%s" as %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

it.each(['', ' ', '-', '1.2.3', '1,234.5', '1e3', '0x10', '3 m', '3 4', 'Infinity'])(
  'rejects "%s"',
  (text) => {
    expect(parseNumber(text)).toBeNull();
  },
);
