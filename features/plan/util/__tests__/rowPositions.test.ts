import { buildRectangle } from '~/test/builders';

import { getRowPositions } from '../rowPositions';

it.each([
  ['clockwise', buildRectangle(10, 8)],
  ['anticlockwise', buildRectangle(10, 8).reverse()],
])('centres a row outside the right edge of a %s outline', (_name, outline) => {
  expect(getRowPositions(outline, { side: 'right', count: 3, spacingM: 2 })).toEqual(
    [2, 4, 6].map((y) => ({ x: 11, y })),
  );
});

it('follows a slanted edge', () => {
  const outline = [
    { x: 0, y: 0 },
    { x: 8, y: 6 },
    { x: 0, y: 6 },
  ];

  expect(getRowPositions(outline, { side: 'top', count: 2, spacingM: 5 })).toEqual([
    { x: 2.6, y: 0.7 },
    { x: 6.6, y: 3.7 },
  ]);
});
