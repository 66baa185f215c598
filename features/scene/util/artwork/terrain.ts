import { addPoints, getMidpoint, scalePoint, type Point } from '~/lib/geometry/point';
import { getEdges } from '~/lib/geometry/polygon';

import { materials } from '../palettes';
import { formatPoint } from '../svgPath';
import {
  createPolygon,
  createRegularPolygon,
  roundBody,
  squareBody,
  type Artwork,
} from './artwork';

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
  body: roundBody,
  parts: [
    { path: getLobedPath(createRegularPolygon(12), 0.89), fill: 'dark' },
    { path: getLobedPath(createRegularPolygon(9), 0.57), fill: 'main' },
    { path: getLobedPath(createRegularPolygon(6), 0.26), fill: 'light' },
  ],
};

// prettier-ignore
const hedgeVertices = createPolygon(
  [-46, -46], [-25, -50], [0, -50], [25, -50], [46, -46], [50, -25], [50, 0], [50, 25],
  [46, 46], [25, 50], [0, 50], [-25, 50], [-46, 46], [-50, 25], [-50, 0], [-50, -25],
);

export const hedge: Artwork = {
  palette: materials.foliage,
  body: squareBody,
  parts: [
    { path: getLobedPath(hedgeVertices, 0.87), fill: 'dark' },
    { path: getLobedPath(hedgeVertices, 0.58), fill: 'main' },
    { path: getLobedPath(createRegularPolygon(6), 0.3), fill: 'light' },
  ],
};

export const livingArea: Artwork = {
  palette: materials.livingArea,
  body: squareBody,
  cornerRadius: 0.12,
  parts: [{ fill: 'main', fillOpacity: 0.35, stroke: 'dark', isDashed: true }],
};

export const roundLivingArea: Artwork = { ...livingArea, body: roundBody, cornerRadius: 0 };
