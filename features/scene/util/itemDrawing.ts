import { getDistance, getMidpoint, interpolatePoint, type Point } from '~/lib/geometry/point';
import type { ItemColor, ItemTemplate } from '~/lib/items/itemKinds';

import { artworkSize, defaultBodies, type Paint } from './artwork/artwork';
import { getArtwork } from './artwork/getArtwork';
import { householdColors, type Palette } from './palettes';
import { formatPoint, scalePath } from './svgPath';
import type { Size } from './viewport';

export type DrawableItem = Pick<ItemTemplate, 'kind' | 'variant' | 'shape' | 'width' | 'length'> & {
  color?: ItemColor;
};

/** The attributes of one SVG path, in metres in the item's frame. */
export interface DrawingPath {
  d: string;
  fill: string;
  fillOpacity: number;
  stroke: string;
  strokeWidth: number;
  strokeDasharray?: number[];
}

const maxLineWidthM = 0.07;
const lineWidthPerMetre = 0.026;

export function getDrawingSize({ shape, width, length }: DrawableItem): Size {
  return { width, height: shape === 'circle' ? width : length };
}

function moveToward(start: Point, target: Point, distanceM: number): Point {
  const fraction = Math.min(0.5, distanceM / getDistance(start, target));
  return interpolatePoint(start, target, fraction);
}

/** The body's corners in metres. A rounded corner curves from `entry` to `exit`. */
function getCorners(item: DrawableItem) {
  const { body = defaultBodies[item.shape], cornerRadius = 0 } = getArtwork(item);
  const { width, height } = getDrawingSize(item);
  const radiusM = cornerRadius * Math.min(width, height);
  const vertices = body.map(({ x, y }) => ({
    x: (x * width) / artworkSize,
    y: (y * height) / artworkSize,
  }));
  return vertices.map((vertex, index) => ({
    isSharp: radiusM === 0,
    entry: moveToward(vertex, vertices.at(index - 1) ?? vertex, radiusM),
    vertex,
    exit: moveToward(vertex, vertices[(index + 1) % vertices.length] ?? vertex, radiusM),
  }));
}

function getBodyPath(item: DrawableItem): string {
  const curves = getCorners(item).map(({ isSharp, entry, vertex, exit }) =>
    isSharp
      ? formatPoint(vertex)
      : `${formatPoint(entry)}Q${formatPoint(vertex)} ${formatPoint(exit)}`,
  );
  return `M${curves.join('L')}Z`;
}

/** The convex outline of the drawing, clockwise, in metres in the item's frame. */
export function getSilhouette(item: DrawableItem): Point[] {
  return getCorners(item).flatMap(({ isSharp, entry, vertex, exit }) =>
    isSharp ? [vertex] : [entry, getMidpoint(getMidpoint(entry, exit), vertex), exit],
  );
}

function resolvePaint(paint: Paint | undefined, palette: Palette): string {
  if (paint === 'light' || paint === 'main' || paint === 'dark') return palette[paint];
  return paint ?? 'none';
}

/** The item's artwork at true size, bottom path first. It does not depend on the zoom. */
export function getItemDrawing(item: DrawableItem): DrawingPath[] {
  const artwork = getArtwork(item);
  const palette = item.color ? householdColors[item.color] : artwork.palette;
  const { width, height } = getDrawingSize(item);
  const lineWidthM = Math.min(maxLineWidthM, lineWidthPerMetre * Math.min(width, height));
  return artwork.parts.map(({ path, fill, fillOpacity = 1, stroke, lineWeight = 1, isDashed }) => ({
    d: path ? scalePath(path, width / artworkSize, height / artworkSize) : getBodyPath(item),
    fill: resolvePaint(fill, palette),
    fillOpacity,
    stroke: resolvePaint(stroke, palette),
    strokeWidth: lineWidthM * lineWeight,
    ...(isDashed && { strokeDasharray: [lineWidthM * 3.5, lineWidthM * 3] }),
  }));
}
