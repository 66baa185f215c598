import type { PlacedItem } from '~/features/plan/model/placedItem';
import { getFootprintBounds } from '~/lib/geometry/footprint';
import { getItemTraits } from '~/lib/items/itemTraits';
import type { Point } from '~/lib/geometry/point';
import { getEdges } from '~/lib/geometry/polygon';
import type { Segment } from '~/lib/geometry/segment';

import type { AlignmentGuide, AlignmentGuides } from '../model/gesture';

/** The start, the centre and the end of the item's bounds along each axis. */
function getAlignmentCoordinates(item: PlacedItem) {
  const { minX, minY, maxX, maxY } = getFootprintBounds(item);
  return { x: [minX, item.x, maxX], y: [minY, item.y, maxY] };
}

/** The displacements that align `item` with one of `others`, or with an axis-parallel edge. */
export function getAlignmentGuides(
  item: PlacedItem,
  others: readonly PlacedItem[],
  outline: readonly Point[],
): AlignmentGuides {
  const coordinates = getAlignmentCoordinates(item);
  // Furniture is a reference only for other furniture.
  const references = others.filter(
    (other) => getItemTraits(item).isFurniture || !getItemTraits(other).isFurniture,
  );

  function getGuides(axis: keyof Point): AlignmentGuide[] {
    const createGuide = (anchor: Point, coordinateIndex: number) => ({
      anchor,
      displacementM: anchor[axis] - (coordinates[axis][coordinateIndex] ?? 0),
    });
    const itemGuides = references.flatMap((other) =>
      getAlignmentCoordinates(other)[axis].map((coordinateM, index) =>
        createGuide({ x: other.x, y: other.y, [axis]: coordinateM }, index),
      ),
    );
    const edgeGuides = getEdges(outline)
      .filter(({ start, end }) => start[axis] === end[axis])
      .flatMap(({ start }) => [createGuide(start, 0), createGuide(start, 2)]);
    return [...itemGuides, ...edgeGuides];
  }

  return { x: getGuides('x'), y: getGuides('y') };
}

function snapAxis(displacementM: number, guides: readonly AlignmentGuide[], toleranceM: number) {
  'worklet';
  let snappedM = Math.round(displacementM * 100) / 100;
  let minErrorM = toleranceM;
  for (const guide of guides) {
    const errorM = Math.abs(guide.displacementM - displacementM);
    if (errorM >= minErrorM) continue;
    snappedM = guide.displacementM;
    minErrorM = errorM;
  }
  return snappedM;
}

/** Moves each component of `displacement` to a guide within `toleranceM`, or else to a centimetre. */
export function snapDisplacement(
  displacement: Point,
  guides: AlignmentGuides,
  toleranceM: number,
): Point {
  'worklet';
  return {
    x: snapAxis(displacement.x, guides.x, toleranceM),
    y: snapAxis(displacement.y, guides.y, toleranceM),
  };
}

/** For each axis on which `draftItem` is aligned, a line to the nearest matching `anchor`. */
export function getAlignmentLines(
  item: PlacedItem,
  draftItem: PlacedItem,
  guides: AlignmentGuides,
): Segment[] {
  return (['x', 'y'] as const).flatMap((axis) => {
    const crossAxis = axis === 'x' ? 'y' : 'x';
    const getLength = (anchor: Point) => Math.abs(anchor[crossAxis] - draftItem[crossAxis]);
    const [start] = guides[axis]
      .filter(({ displacementM }) => Math.abs(item[axis] + displacementM - draftItem[axis]) < 1e-3)
      .map(({ anchor }) => anchor)
      .sort((first, second) => getLength(first) - getLength(second));
    return start ? [{ start, end: { ...start, [crossAxis]: draftItem[crossAxis] } }] : [];
  });
}
