import { buildItem, buildRectangle } from '~/test/builders';

import { findGaps } from '../distances';
import { createEditor } from './editorDriver';

const outline = buildRectangle(20, 15);
const tent = buildItem({ x: 4, y: 7 });

function getGapLengths(item, others, vertices = []) {
  return findGaps(item, others, vertices).map(({ lengthM }) => Number(lengthM.toFixed(2)));
}

describe('findGaps', () => {
  it('measures from the middle of a side to the nearest edge', () => {
    expect(findGaps(tent, [], outline)).toMatchObject([
      { start: { x: 2.5, y: 7 }, end: { x: 0, y: 7 }, lengthM: 2.5 },
    ]);
  });

  it("measures from a turned item's corner", () => {
    expect(getGapLengths({ ...tent, rotation: 45 }, [], outline)).toEqual([1.88]);
  });

  it('gives no edge distance for an item that crosses the outline', () => {
    expect(findGaps({ ...tent, x: 1 }, [], outline)).toEqual([]);
  });

  it('measures to the two nearest neighbours', () => {
    const others = [
      { x: 15, y: 7 },
      { x: 9, y: 7 },
      { x: 4, y: 11 },
    ].map((point) => buildItem(point));

    expect(getGapLengths(tent, others)).toEqual([1, 2]);
  });

  it("measures to a tree's trunk", () => {
    expect(getGapLengths(tent, [buildItem({ kind: 'shade', x: 7, y: 7 })])).toEqual([1.25]);
  });

  it('gives no distance to an overlapping item', () => {
    expect(findGaps(tent, [buildItem({ x: 5, y: 8 })], [])).toEqual([]);
  });
});

describe('a moved item', () => {
  function dragTentTo(point) {
    const car = buildItem({ kind: 'car', x: 10, y: 4 });
    const editor = createEditor({ outline, items: [tent, car] });
    editor.drag(tent, point);
    return editor.items[0];
  }

  it("snaps to a neighbour's centre line", () => {
    expect(dragTentTo({ x: 5, y: 4.1 })).toMatchObject({ x: 5, y: 4 });
  });

  it("snaps to a neighbour's side", () => {
    expect(dragTentTo({ x: 5, y: 3.3 }).y).toBe(3.2);
  });

  it("snaps to the outline's edge", () => {
    expect(dragTentTo({ x: 1.42, y: 9 }).x).toBe(1.5);
  });

  it('does not snap from further than 5 pt', () => {
    expect(dragTentTo({ x: 5, y: 4.2 }).y).toBe(4.2);
  });
});
