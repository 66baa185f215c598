import { getDirection } from '~/lib/geometry/angle';
import { scalePoint, type Point } from '~/lib/geometry/point';
import { getEdges } from '~/lib/geometry/polygon';

import type { HexColor, Palette } from '../palettes';
import { getCirclePath, getPolygonPath, getSegmentPath } from '../svgPath';

/** A tone of the item's palette, or a fixed colour. */
export type Paint = keyof Palette | HexColor;

/** One SVG node. Strokes of one colour share a part, which keeps the node count low. */
export interface ArtworkPart {
  /** In the form that `scalePath` accepts. Without it, the part is the artwork's body. */
  path?: string;
  fill?: Paint;
  fillOpacity?: number;
  stroke?: Paint;
  /** A multiple of the item's line width. */
  lineWeight?: number;
  isDashed?: boolean;
}

/** A top-down drawing in a box from −50 to 50 on both axes, with the item's front at y = 50. */
export interface Artwork {
  /** Replaced by the item's household colour, if it has one. */
  palette: Palette;
  /** A convex polygon in clockwise order. Shade is clipped to it. The default fills the footprint. */
  body?: readonly Point[];
  /** A fraction of the footprint's shorter side. */
  cornerRadius?: number;
  parts: readonly ArtworkPart[];
}

export const artworkSize = 100;
export const origin: Point = { x: 0, y: 0 };

export function createPolygon(...vertices: [x: number, y: number][]): Point[] {
  return vertices.map(([x, y]) => ({ x, y }));
}

/** Clockwise, with the midpoint of one edge at the front. */
export function createRegularPolygon(sideCount: number, radius = artworkSize / 2): Point[] {
  return Array.from({ length: sideCount }, (_, index) =>
    scalePoint(getDirection(180 + (360 * (index + 0.5)) / sideCount), radius),
  );
}

export const defaultBodies = {
  rect: createPolygon([-50, -50], [50, -50], [50, 50], [-50, 50]),
  circle: createRegularPolygon(48),
};

export function getBoxPath(left: number, top: number, right: number, bottom: number): string {
  return getPolygonPath(createPolygon([left, top], [right, top], [right, bottom], [left, bottom]));
}

export function getDotsPath(centers: readonly Point[], radius: number): string {
  return centers.map((center) => getCirclePath(center, radius)).join('');
}

/** A line from the centre to each vertex. */
export function getSpokesPath(vertices: readonly Point[]): string {
  return vertices.map((end) => getSegmentPath({ start: origin, end })).join('');
}

/** Every second triangle between the centre and an edge. */
export function getAlternatePanelsPath(vertices: readonly Point[]): string {
  return getEdges(vertices)
    .filter((_, index) => index % 2 === 1)
    .map(({ start, end }) => getPolygonPath([origin, start, end]))
    .join('');
}
