import fc from 'fast-check';

import { checkLayout, getSeverityByItem } from '~/features/layoutCheck/util/checkLayout';
import {
  containsBounds,
  doBoundsOverlap,
  getCenteredBounds,
  overlapsAny,
} from '~/lib/geometry/bounds';
import { getDistanceToFootprint } from '~/lib/geometry/footprint';
import { doFootprintsOverlap } from '~/lib/geometry/overlap';
import { translators } from '~/lib/i18n/translator';
import { buildHouseholds, buildItem, buildRectangle } from '~/test/builders';

import { getCaptions } from '../util/captions';
import { getControlBounds } from '../util/controlBounds';
import { toFootprint } from '../util/markPlacer';
import { layOutOverlay } from '../util/overlayLayout';
import {
  fitViewport,
  getPlanBounds,
  getVisibleBounds,
  toPlanBounds,
  toPlanPoint,
  toScreenPoint,
} from '../util/viewport';

const area = { width: 390, height: 440 };
const outline = buildRectangle(20, 15);
const viewport = fitViewport(getPlanBounds(outline, []), area, { paddingPx: 20 });
const visibleBounds = getVisibleBounds(viewport, area);
const controlBounds = getControlBounds(area, viewport.zoom).map((bounds) =>
  toPlanBounds(bounds, viewport),
);

function layOut(items, { households = [], ...input } = {}) {
  return layOutOverlay({
    items,
    viewport,
    area,
    captions: getCaptions(items, households, translators.en),
    severities: getSeverityByItem(checkLayout({ outline, northBearing: 0 }, items)),
    ...input,
  });
}

function getItemIds(marks, ...types) {
  return marks.filter(({ type }) => types.includes(type)).map(({ itemId }) => itemId);
}

/** The marks that are neither on their own item nor point to it, or that cover another item. */
function findMisplacedMarks(marks, items) {
  return marks.filter(({ itemId, center, bounds, pointer }) =>
    items.some((item) =>
      item.id === itemId
        ? getDistanceToFootprint(pointer?.end ?? center, item) > 0
        : doFootprintsOverlap(toFootprint(bounds), item),
    ),
  );
}

describe('on a 20 × 15 m site with four named tents, four named cars and two tarps', () => {
  const names = ['The Lin family', '王小明一家人', 'Grandma and Grandpa', 'Chen'];
  const tents = names.map((label, index) => buildItem({ label, x: 2.5 + 3.4 * index, y: 2.5 }));
  const cars = names.map((name, index) =>
    buildItem({ kind: 'car', label: `${name} car`, x: 2 + 2.3 * index, y: 12 }),
  );
  const tarps = [13, 16.5].map((x) => buildItem({ kind: 'tarp', x, y: 8 }));
  const items = [...tents, ...cars, ...tarps];

  it('identifies every named item', () => {
    const expectedIds = [...tents, ...cars].map(({ id }) => id);

    expect(getItemIds(layOut(items).marks, 'label', 'badge')).toEqual(expectedIds);
  });

  it('puts a warning icon on the two overlapping tarps only', () => {
    expect(getItemIds(layOut(items).marks, 'warningIcon')).toEqual(tarps.map(({ id }) => id));
  });

  it('puts each mark on its own item or points to it, and none on a neighbour', () => {
    const { marks } = layOut(items);

    expect(marks).toHaveLength(10);
    expect(findMisplacedMarks(marks, items)).toEqual([]);
  });
});

describe('for any items', () => {
  const coordinate = (max) => fc.integer({ min: 20, max }).map((decimetres) => decimetres / 10);
  const itemsArbitrary = fc.array(
    fc
      .record({
        kind: fc.constantFrom('tent', 'car', 'chair', 'table'),
        label: fc.constantFrom('', 'Lin family', '王小明一家人'),
        x: coordinate(130),
        y: coordinate(130),
        rotation: fc.integer({ min: 0, max: 359 }),
      })
      .map(buildItem),
    { maxLength: 15 },
  );
  // This tent is beyond the reach of the random items, so that every layout has a mark.
  const namedTent = buildItem({ label: 'Lin', x: 18, y: 7 });

  function assertForAnyItems(findFaults) {
    const property = fc.property(itemsArbitrary, (randomItems) => {
      const items = [namedTent, ...randomItems];
      const { marks } = layOut(items);
      expect(getItemIds(marks, 'label')).toContain(namedTent.id);
      expect(findFaults(marks, items)).toEqual([]);
    });
    fc.assert(property, { seed: 1, numRuns: 50 });
  }

  it('puts no mark on a neighbour', () => {
    assertForAnyItems(findMisplacedMarks);
  });

  it('puts no mark on another mark', () => {
    assertForAnyItems((marks) =>
      marks.filter((mark) =>
        marks.some((other) => other !== mark && doBoundsOverlap(mark.bounds, other.bounds)),
      ),
    );
  });
});

describe('names and numbers', () => {
  const center = { x: 10, y: 7.5 };

  it('centres a short name on its tent', () => {
    const { marks } = layOut([buildItem({ label: 'Lin', ...center })]);

    expect(marks).toMatchObject([{ center }]);
  });

  it('shows a number in place of a name that is too long', () => {
    const { marks } = layOut([buildItem({ label: '露'.repeat(30), ...center })]);

    expect(marks).toMatchObject([{ type: 'badge', number: 1 }]);
  });

  it("shows a household's name with its number where both fit on the tent", () => {
    const households = buildHouseholds(['Lin']);
    const tent = buildItem({ householdId: households[0].id, width: 5, ...center });

    expect(layOut([tent], { households }).marks).toMatchObject([{ number: 1, name: 'Lin' }]);
  });

  it("shows only a household's number where its name does not fit on the tent", () => {
    const households = buildHouseholds(['The Featherstonehaughs']);
    const tent = buildItem({ householdId: households[0].id, ...center });

    const { marks } = layOut([tent], { households });

    expect(marks.map(({ number, name }) => [number, name])).toEqual([[1, undefined]]);
  });

  it("numbers other items after the households' numbers", () => {
    const tent = buildItem({ label: '露'.repeat(30), ...center });

    const { marks } = layOut([tent], { households: buildHouseholds(['A', 'B']) });

    expect(marks).toMatchObject([{ number: 3 }]);
  });

  it("shows a household's number on a tent that other items surround", () => {
    const households = buildHouseholds(['']);
    const tent = buildItem({ householdId: households[0].id, ...center });
    const car = buildItem({ kind: 'car', width: 20, length: 15, ...center });

    expect(getItemIds(layOut([car, tent], { households }).marks, 'badge')).toEqual([tent.id]);
  });

  it('numbers a small named tent that cars surround', () => {
    const tent = buildItem({ label: 'Lin', width: 1, length: 1, ...center });
    const cars = [
      [-1.8, 0],
      [1.8, 0],
      [0, -1.8],
      [0, 1.8],
    ].map(([x, y]) =>
      buildItem({ kind: 'car', x: 10 + x, y: 7.5 + y, width: x ? 2.5 : 1, length: x ? 6 : 2.5 }),
    );

    expect(getItemIds(layOut([tent, ...cars]).marks, 'badge')).toEqual([tent.id]);
  });

  it('shows no number for a household that was deleted', () => {
    expect(layOut([buildItem({ householdId: 'deleted', ...center })]).marks).toEqual([]);
  });

  it('names a living area that a tarp and furniture cover', () => {
    const items = ['zone', 'table', 'tarp'].map((kind) => buildItem({ kind, ...center }));

    expect(layOut(items).marks).toMatchObject([{ text: 'Living area' }]);
  });

  it('keeps a name off the door of its tent', () => {
    const tent = buildItem({ label: 'Lin family', rotation: 90, ...center });

    const [{ bounds }] = layOut([tent]).marks;

    const door = { x: 8.8, y: 7.5 };
    expect(getDistanceToFootprint(door, toFootprint(bounds))).toBeGreaterThan(0);
  });

  it('shows only household numbers on a thumbnail', () => {
    const households = buildHouseholds(['Lin']);
    const tent = buildItem({ householdId: households[0].id, ...center });

    const { marks } = layOut([tent, buildItem({ label: 'Chen' })], {
      households,
      isThumbnail: true,
    });

    expect(marks).toMatchObject([{ itemId: tent.id, number: 1 }]);
  });
});

it('marks both a fire pit and the tent near it', () => {
  const tent = buildItem({ x: 8, y: 7 });
  const firePit = buildItem({ kind: 'custom', variant: 'firePit', x: 11, y: 7 });

  expect(getItemIds(layOut([tent, firePit]).marks, 'warningIcon')).toEqual([tent.id, firePit.id]);
});

describe('notes', () => {
  const note = { text: 'Outside site', tone: 'destructive' };

  it('moves a note off the car below its item', () => {
    const table = buildItem({ kind: 'table', x: 10, y: 7 });
    const car = buildItem({ kind: 'car', x: 10, y: 8.5, rotation: 90 });

    const [{ bounds }] = layOut([table, car], { notes: [{ ...note, anchor: table }] }).marks;

    expect(doFootprintsOverlap(toFootprint(bounds), car)).toBe(false);
  });

  it('shows a note even when every position covers an item', () => {
    const car = buildItem({ kind: 'car', x: 10, y: 7, width: 20, length: 15 });

    const { marks } = layOut([car], { notes: [{ ...note, anchor: { x: 10, y: 7 } }] });

    expect(getItemIds(marks, 'label')).toHaveLength(1);
  });

  it('omits an optional note when every position covers an item', () => {
    const car = buildItem({ kind: 'car', x: 10, y: 7.5, width: 20, length: 15 });
    const notes = [{ ...note, anchor: { x: 10, y: 7 }, isOptional: true }];

    expect(layOut([car], { notes }).marks).toEqual([]);
  });

  it('keeps the note of a point at the edge inside the area', () => {
    const [{ bounds }] = layOut([], { notes: [{ ...note, anchor: { x: -0.5, y: 7 } }] }).marks;

    expect(containsBounds(visibleBounds, bounds)).toBe(true);
  });

  it('moves the note of a segment out from under a corner button', () => {
    const [start, end] = [350, 385].map((xPx) => toPlanPoint({ xPx, yPx: 408 }, viewport));

    const [{ bounds }] = layOut([], { notes: [{ ...note, anchor: { start, end } }] }).marks;

    expect(overlapsAny(bounds, controlBounds)).toBe(false);
  });

  it('draws no pointer along the segment of a note', () => {
    // The only free position is on the edge, between the tents.
    const tents = [
      buildItem({ x: 15, y: 5.1, width: 10, length: 10.2 }),
      buildItem({ x: 15, y: 13.4, width: 10, length: 3.2 }),
    ];
    const edge = { start: { x: 20, y: 0 }, end: { x: 20, y: 15 } };

    const { marks } = layOut(tents, { notes: [{ text: '15 m', tone: 'siteEdge', anchor: edge }] });

    expect(marks).toMatchObject([{ text: '15 m', pointer: undefined }]);
  });

  it('points no warning icon to a small item that has a danger note', () => {
    const chair = buildItem({ kind: 'chair', x: 10, y: -1 });

    const { marks } = layOut([chair], { notes: [{ ...note, anchor: chair }] });

    expect(marks).toMatchObject([note]);
  });

  it('omits the note of a point that is out of view', () => {
    expect(layOut([], { notes: [{ ...note, anchor: { x: -10, y: 7 } }] }).marks).toEqual([]);
  });
});

describe('direction markers', () => {
  const bearingsDeg = Array.from({ length: 36 }, (_, index) => index * 10);
  const getWind = (fromDeg) => ({ fromDeg, text: 'From NW, 12 m/s' });
  const getSun = (azimuthDeg) => ({ azimuthDeg, elevationDeg: 30 });

  it('points the arrow of a north-east wind down and to the left', () => {
    expect(layOut([], { wind: getWind(45) }).windMarker.arrowAngleDeg).toBe(225);
  });

  it('puts an eastern sun at the bottom when north is to the right', () => {
    const { center } = layOut([], { sun: getSun(90), northBearing: 90 }).sunMarker;

    expect(toScreenPoint(center, viewport).yPx).toBeGreaterThan(0.9 * area.height);
  });

  it('has no marker for a sun below the horizon', () => {
    expect(layOut([], { sun: { azimuthDeg: 0, elevationDeg: -5 } }).sunMarker).toBeUndefined();
  });

  it("keeps the wind's text inside the area from every direction", () => {
    const clippedBearings = bearingsDeg.filter((fromDeg) => {
      const { labelBounds } = layOut([], { wind: getWind(fromDeg) }).windMarker;
      return !containsBounds(visibleBounds, labelBounds);
    });

    expect(clippedBearings).toEqual([]);
  });

  it('keeps the wind off the controls and off a sun in the same direction', () => {
    const overlappingBearings = bearingsDeg.filter((bearingDeg) => {
      const { sunMarker, windMarker } = layOut([], {
        sun: getSun(bearingDeg),
        wind: getWind(bearingDeg),
      });
      return [sunMarker.bounds, ...controlBounds].some(
        (bounds) =>
          doBoundsOverlap(bounds, windMarker.bounds) ||
          doBoundsOverlap(bounds, windMarker.labelBounds),
      );
    });

    expect(overlappingBearings).toEqual([]);
  });

  it('moves the sun marker off a tent', () => {
    const tent = buildItem({ x: 1.5, y: 7.5 });

    const { bounds } = layOut([tent], { sun: getSun(270) }).sunMarker;

    expect(doFootprintsOverlap(toFootprint(bounds), tent)).toBe(false);
  });

  it('leaves a marker at its source when every position is covered alike', () => {
    const reservedBounds = [getCenteredBounds(2000, 2000)];

    const { center } = layOut([], { sun: getSun(270), reservedBounds }).sunMarker;

    expect(toScreenPoint(center, viewport).yPx).toBeCloseTo(area.height / 2);
  });
});
