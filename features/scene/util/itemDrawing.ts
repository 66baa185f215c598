import { getDistance, getMidpoint, interpolatePoint, type Point } from '~/lib/geometry/point';
import type { ItemColor, ItemTemplate } from '~/lib/items/itemKinds';

import { artworkSize, type Paint } from './artwork/artwork';
import { getArtwork } from './artwork/getArtwork';
import { householdColors, type Palette } from './palettes';
import { formatPoint, getPolygonPath, scalePath } from './svgPath';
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

interface RoundedCorner {
  entry: Point;
  vertex: Point;
  exit: Point;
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

function getBody(item: DrawableItem): { vertices: Point[]; cornerRadiusM: number } {
  const { body, cornerRadius = 0 } = getArtwork(item);
  const { width, height } = getDrawingSize(item);
  return {
    vertices: body.map(({ x, y }) => ({
      x: (x * width) / artworkSize,
      y: (y * height) / artworkSize,
    })),
    cornerRadiusM: cornerRadius * Math.min(width, height),
  };
}

function roundCorners(vertices: readonly Point[], radiusM: number): RoundedCorner[] {
  return vertices.map((vertex, index) => ({
    entry: moveToward(vertex, vertices.at(index - 1) ?? vertex, radiusM),
    vertex,
    exit: moveToward(vertex, vertices[(index + 1) % vertices.length] ?? vertex, radiusM),
  }));
}

function getBodyPath(item: DrawableItem): string {
  const { vertices, cornerRadiusM } = getBody(item);
  if (cornerRadiusM === 0) return getPolygonPath(vertices);
  const curves = roundCorners(vertices, cornerRadiusM).map(
    ({ entry, vertex, exit }) =>
      `${formatPoint(entry)}Q${formatPoint(vertex)} ${formatPoint(exit)}`,
  );
  return `M${curves.join('L')}Z`;
}

/** The convex outline of the drawing, clockwise, in metres in the item's frame. */
export function getSilhouette(item: DrawableItem): Point[] {
  const { vertices, cornerRadiusM } = getBody(item);
  if (cornerRadiusM === 0) return vertices;
  return roundCorners(vertices, cornerRadiusM).flatMap(({ entry, vertex, exit }) => [
    entry,
    getMidpoint(getMidpoint(entry, exit), vertex),
    exit,
  ]);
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
