import { addPoints, getMidpoint, scalePoint, type Point } from '~/lib/geometry/point';
import { getEdges } from '~/lib/geometry/polygon';

import { materials } from '../palettes';
import { formatPoint, getPolygonPath } from '../svgPath';
import { createPolygon, createRegularPolygon, type Artwork } from './artwork';

/** Replaces each edge of the clockwise `vertices`, scaled by `scale`, with an outward lobe. */
function getLobedPath(vertices: readonly Point[], scale: number): string {
  const edges = getEdges(vertices.map((vertex) => scalePoint(vertex, scale)));
  const curves = edges.map(({ start, end }, index) => {
    const bulge = scalePoint({ x: end.y - start.y, y: start.x - end.x }, 0.4);
    const midpoint = getMidpoint(start, end);
    const controls = [start, end].map((vertex) =>
      formatPoint(addPoints(getMidpoint(vertex, getMidpoint(vertex, midpoint)), bulge)),
    );
    return `${index === 0 ? `M${formatPoint(start)}` : ''}C${controls.join(' ')} ${formatPoint(end)}`;
  });
  return `${curves.join('')}Z`;
}

export const tree: Artwork = {
  palette: materials.foliage,
  parts: [
    { path: getLobedPath(createRegularPolygon(12), 0.89), fill: 'dark' },
    { path: getLobedPath(createRegularPolygon(9), 0.57), fill: 'main' },
    { path: getLobedPath(createRegularPolygon(6), 0.26), fill: 'light' },
  ],
};

// prettier-ignore
const squareCrownVertices = createPolygon(
  [-46, -46], [-25, -50], [0, -50], [25, -50], [46, -46], [50, -25], [50, 0], [50, 25],
  [46, 46], [25, 50], [0, 50], [-25, 50], [-46, 46], [-50, 25], [-50, 0], [-50, -25],
);

export const squareTree: Artwork = {
  palette: materials.foliage,
  parts: [
    { path: getLobedPath(squareCrownVertices, 0.87), fill: 'dark' },
    { path: getLobedPath(squareCrownVertices, 0.58), fill: 'main' },
    { path: getLobedPath(createRegularPolygon(6), 0.3), fill: 'light' },
  ],
};

/** A tier of branches: a star whose tips reach `radius`. */
function getTierPath(tipCount: number, radius: number): string {
  const vertices = createRegularPolygon(2 * tipCount, radius);
  return getPolygonPath(vertices.map((vertex, index) => scalePoint(vertex, index % 2 ? 0.76 : 1)));
}

export const conifer: Artwork = {
  palette: materials.needles,
  parts: [
    { path: getTierPath(14, 50), fill: 'dark' },
    { path: getTierPath(11, 35), fill: 'main' },
    { path: getTierPath(7, 18), fill: 'light' },
  ],
};

/** One ellipse for each shrub, which is round at the preset's proportions of 5 to 1. */
function getShrubsPath(radius: number): string {
  return [-40, -24, -8, 8, 24, 40]
    .map((x) =>
      getPolygonPath(
        createRegularPolygon(16, radius).map((vertex) => ({ x: x + vertex.x / 5, y: vertex.y })),
      ),
    )
    .join('');
}

export const hedge: Artwork = {
  palette: materials.foliage,
  cornerRadius: 0.45,
  parts: [
    { fill: 'dark' },
    { path: getShrubsPath(38), fill: 'main' },
    { path: getShrubsPath(16), fill: 'light' },
  ],
};

export const livingArea: Artwork = {
  palette: materials.livingArea,
  cornerRadius: 0.12,
  parts: [{ fill: 'main', fillOpacity: 0.35, stroke: 'dark', isDashed: true }],
};

export const roundLivingArea: Artwork = { ...livingArea, cornerRadius: 0 };
