import type { PlacedItem } from '~/features/plan/model/placedItem';
import { getDirection, roundDegrees } from '~/lib/geometry/angle';
import { getItemTraits } from '~/lib/items/itemTraits';

// Every position here is relative to the centre of the living area, whose back is toward −y.

const seatGapM = 0.2;
const tableGapM = 0.02;
const storageGapM = 0.15;
const maxTableEndSeatCount = 2;

function getDepth({ shape, width, length }: PlacedItem): number {
  return shape === 'circle' ? width : length;
}

function getMaxDepth(items: readonly PlacedItem[]): number {
  return Math.max(0, ...items.map(getDepth));
}

function getRowWidth(items: readonly PlacedItem[], gapM: number): number {
  return items.reduce((sum, { width }) => sum + width + gapM, -gapM);
}

/** `items` side by side along x, centred on x = 0. */
export function setInRow(items: readonly PlacedItem[], gapM: number, y = 0): PlacedItem[] {
  let startX = -getRowWidth(items, gapM) / 2;
  return items.map((item) => {
    const x = startX + item.width / 2;
    startX += item.width + gapM;
    return { ...item, x, y, rotation: 0 };
  });
}

/** Splits `items` into consecutive rows that are at most `widthM` wide, or hold one item. */
function wrapRows(items: readonly PlacedItem[], widthM: number, gapM: number): PlacedItem[][] {
  const rows: PlacedItem[][] = [];
  for (const item of items) {
    const lastRow = rows.at(-1);
    if (lastRow && getRowWidth([...lastRow, item], gapM) <= widthM) lastRow.push(item);
    else rows.push([item]);
  }
  return rows;
}

/** Rows behind one another, the first with its front edge at `frontY`. */
function stackRows(rows: PlacedItem[][], frontY: number, gapM: number): PlacedItem[] {
  let rowFrontY = frontY;
  return rows.flatMap((row) => {
    const y = rowFrontY - getMaxDepth(row) / 2;
    rowFrontY -= getMaxDepth(row) + gapM;
    return setInRow(row, gapM, y);
  });
}

function turnHalfway(item: PlacedItem): PlacedItem {
  return { ...item, x: -item.x, y: -item.y, rotation: roundDegrees(item.rotation + 180) };
}

/** Seats that face the centre, evenly spaced on a circle that clears a table of `innerRadiusM`. */
function setSeatsInCircle(seats: readonly PlacedItem[], innerRadiusM: number): PlacedItem[] {
  const seatWidthM = Math.max(...seats.map(({ width }) => width)) + seatGapM;
  const frontRadiusM = seatWidthM / 2 / Math.tan(Math.PI / Math.max(3, seats.length));
  return seats.map((seat, index) => {
    const rotation = roundDegrees((360 * index) / seats.length);
    const radiusM = Math.max(innerRadiusM + seatGapM, frontRadiusM) + getDepth(seat) / 2;
    const { x, y } = getDirection(rotation);
    return { ...seat, x: x * radiusM, y: y * radiusM, rotation };
  });
}

/** Seats that face a table of this size: along its long sides, and at its ends once those are full. */
function setSeatsAtTable(seats: readonly PlacedItem[], widthM: number, depthM: number) {
  const sideCapacity = wrapRows(seats, widthM + 2 * seatGapM, seatGapM)[0]?.length ?? 0;
  const extraCount = seats.length - 2 * sideCapacity;
  const endCount = extraCount > 0 ? maxTableEndSeatCount - (seats.length % 2) : 0;
  const sideSeats = seats.slice(endCount);
  const backCount = Math.ceil(sideSeats.length / 2);
  const setSide = (side: PlacedItem[]) => stackRows([side], -depthM / 2 - seatGapM, seatGapM);
  const endSeats = seats.slice(0, endCount).map((seat, index) => {
    const atLeftEnd = {
      ...seat,
      x: -(widthM + getDepth(seat)) / 2 - seatGapM,
      y: 0,
      rotation: 270,
    };
    return index === 0 ? atLeftEnd : turnHalfway(atLeftEnd);
  });
  return [
    ...setSide(sideSeats.slice(0, backCount)),
    ...setSide(sideSeats.slice(backCount)).map(turnHalfway),
    ...endSeats,
  ];
}

function setDiningGroup(tables: PlacedItem[], seats: PlacedItem[]): PlacedItem[] {
  const tableRow = setInRow(tables, tableGapM);
  if (tables.length === 0) return setSeatsInCircle(seats, seats.length > 1 ? 0.4 : -0.5);
  const widthM = getRowWidth(tables, tableGapM);
  // An end seat must fit between the two side rows.
  const depthM = Math.max(getMaxDepth(tables), ...seats.map(({ width }) => width - seatGapM));
  return [...tableRow, ...setSeatsAtTable(seats, widthM, depthM)];
}

/** The same footprint with its longer side along x. */
function lieAlongX(item: PlacedItem): PlacedItem {
  return getDepth(item) > item.width ? { ...item, width: item.length, length: item.width } : item;
}

/**
 * Tables end to end in the middle, seats around them in the order given, and everything else in
 * rows at the back, of at most `widthM`.
 */
export function setFurniture(furniture: readonly PlacedItem[], widthM: number): PlacedItem[] {
  const seats = furniture.filter((item) => getItemTraits(item).isSeat);
  const others = furniture.filter((item) => !seats.includes(item)).map(lieAlongX);
  const tables = others.filter((item) => getItemTraits(item).isTable);
  const storage = others.filter((item) => !tables.includes(item));

  const diningGroup = setDiningGroup(tables, seats);
  const backY = Math.min(0, ...diningGroup.map((item) => item.y - getDepth(item) / 2));
  const storageRows = stackRows(wrapRows(storage, widthM, storageGapM), backY - 0.3, storageGapM);

  const originalById = new Map(furniture.map((item) => [item.id, item]));
  return [...diningGroup, ...storageRows].map(({ id, x, y, rotation, width }) => {
    const original = originalById.get(id) as PlacedItem;
    return { ...original, x, y, rotation: width === original.width ? rotation : 90 };
  });
}
