import fc from 'fast-check';

import { getDistanceToFootprint } from '~/lib/geometry/footprint';
import { itemPresets } from '~/lib/items/itemPresets';
import { buildItem, buildPlan } from '~/test/builders';
import { footprintArbitrary } from '~/test/geometryArbitraries';

import { getClearanceWarnings, getGuyLines } from '../clearances';

const firePit = buildItem({ ...itemPresets.firePit, variant: 'firePit', x: 0, y: 0 });

function getWindWarnings(items, wind, northBearing = 0) {
  return getClearanceWarnings(buildPlan({ wind, northBearing }), [firePit, ...items]);
}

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

  it.each([
    ['outside the outline', 2.4, {}, true],
    ['on the outline', 2.5, {}, false],
    ['on a plan without an outline', 2.4, { outline: [] }, false],
  ])('with pegs %s', (_name, x, planFields, expected) => {
    const tent = buildItem({ x, guyLineMarginM: 1 });

    const { pegsOutsideIds } = getClearanceWarnings(buildPlan(planFields), [tent]);

    expect(pegsOutsideIds.has(tent.id)).toBe(expected);
  });
});

describe('a fire pit', () => {
  it.each([
    [2.9, true],
    [3, false],
  ])('with a tent %d m from its rim warns: %s', (gapM, expected) => {
    const tent = buildItem({ x: 0.25 + gapM + 1.5, y: 0 });

    expect(getWindWarnings([tent]).nearFireIds.has(tent.id)).toBe(expected);
  });

  it('does not warn about a chair beside it', () => {
    const chair = buildItem({ kind: 'chair', x: 1, y: 0 });

    expect(getWindWarnings([chair]).nearFireIds.size).toBe(0);
  });

  it('warns about smoke only at the tarp that is downwind', () => {
    const [eastTarp, westTarp] = [6, -6].map((x) => buildItem({ kind: 'tarp', x, y: 0 }));

    const { inSmokeIds } = getWindWarnings([eastTarp, westTarp], { fromDeg: 270, speedMs: 3 });

    expect(inSmokeIds).toEqual(new Set([eastTarp.id]));
  });

  it('rotates its smoke with the north bearing', () => {
    const lowerTent = buildItem({ x: 0, y: 6 });

    const { inSmokeIds } = getWindWarnings([lowerTent], { fromDeg: 270, speedMs: 3 }, 90);

    expect(inSmokeIds.has(lowerTent.id)).toBe(true);
  });

  it('has no smoke direction at 0 m/s', () => {
    const tent = buildItem({ x: 6, y: 0 });

    expect(getWindWarnings([tent], { fromDeg: 270, speedMs: 0 }).inSmokeIds.size).toBe(0);
  });

  it.each([
    [4.9, false],
    [5, true],
  ])('in a wind of %d m/s warns: %s', (speedMs, expected) => {
    expect(getWindWarnings([], { fromDeg: 0, speedMs }).windyFireIds.has(firePit.id)).toBe(
      expected,
    );
  });
});
