import fc from 'fast-check';

import { getDistanceToFootprint } from '~/lib/geometry/footprint';
import { buildItem } from '~/test/builders';
import { footprintArbitrary } from '~/test/geometryArbitraries';

import { getGuyLines } from '../clearances';

describe('guy lines', () => {
  it('are absent without a margin', () => {
    expect(getGuyLines(buildItem())).toEqual([]);
  });

  it('end the margin beyond each side of a rectangle', () => {
    const [firstLine] = getGuyLines(buildItem({ x: 5, y: 5, guyLineMarginM: 1 }));

    expect(firstLine).toEqual({ start: { x: 3.5, y: 3.5 }, end: { x: 2.5, y: 2.5 } });
  });

  it('start on the footprint and end at least the margin away from it', () => {
    fc.assert(
      fc.property(footprintArbitrary, (footprint) => {
        for (const { start, end } of getGuyLines({ ...footprint, guyLineMarginM: 1.5 })) {
          expect(getDistanceToFootprint(start, footprint)).toBeCloseTo(0, 9);
          expect(getDistanceToFootprint(end, footprint)).toBeGreaterThan(1.499);
        }
      }),
    );
  });
});
