import fc from 'fast-check';

import { buildItem, buildRectangle } from '~/test/builders';
import { pointArbitrary } from '~/test/geometryArbitraries';

import { getGridPath, getScaleBarLength } from '../util/grid';
import {
  fitViewport,
  getPlanBounds,
  getVisibleBounds,
  maxZoom,
  minZoom,
  toPlanPoint,
  toScreenPoint,
} from '../util/viewport';

const rect = { xPx: 0, yPx: 60, width: 400, height: 400 };

it('draws one metre as 40 px times the zoom', () => {
  expect(toScreenPoint({ x: 3, y: 1 }, { zoom: 2, offsetX: 10, offsetY: 0 })).toEqual({
    xPx: 250,
    yPx: 80,
  });
});

it('converts pixels back to the same metres', () => {
  const viewport = { zoom: 0.7, offsetX: -31, offsetY: 88 };
  fc.assert(
    fc.property(pointArbitrary, (point) => {
      const result = toPlanPoint(toScreenPoint(point, viewport), viewport);
      expect(Math.hypot(result.x - point.x, result.y - point.y)).toBeCloseTo(0);
    }),
  );
});

it('centres the bounds in the rectangle, inside the padding', () => {
  const viewport = fitViewport({ minX: 0, minY: 0, maxX: 9, maxY: 5 }, rect, { paddingPx: 20 });

  expect(getVisibleBounds(viewport, rect)).toEqual({
    minX: -0.5,
    minY: -2.5,
    maxX: 9.5,
    maxY: 7.5,
  });
});

describe('a 200 m site', () => {
  const bounds = { minX: 0, minY: 0, maxX: 200, maxY: 200 };

  it('is fitted whole without a zoom range', () => {
    expect(fitViewport(bounds, rect).zoom).toBe(0.05);
  });

  it('stops at the limit of a zoom range', () => {
    expect(fitViewport(bounds, rect, { zoomRange: [minZoom, maxZoom] }).zoom).toBe(minZoom);
  });
});

it('includes an item outside the outline in the plan bounds', () => {
  const tree = buildItem({ kind: 'shade', x: 12, y: 4 });

  expect(getPlanBounds(buildRectangle(10, 8), [tree])).toEqual({
    minX: 0,
    minY: 0,
    maxX: 14,
    maxY: 8,
  });
});

it('gives an empty plan finite bounds', () => {
  expect(Object.values(getPlanBounds([], [])).every(Number.isFinite)).toBe(true);
});

it('draws a grid line at each whole metre', () => {
  expect(getGridPath({ minX: -0.5, minY: 0.5, maxX: 1.5, maxY: 1.5 }, 1)).toBe(
    'M0 0V2M1 0V2M-1 1H2',
  );
});

it.each([
  [0.25, 5, 50],
  [1, 2, 80],
  [4, 0.5, 80],
])('at zoom %d the scale bar is %d m and %d px', (zoom, lengthM, lengthPx) => {
  expect(getScaleBarLength(zoom, 'm')).toEqual({ lengthM, lengthPx });
});

it('gives the scale bar a round length in feet', () => {
  const { lengthM, lengthPx } = getScaleBarLength(0.25, 'ft');

  expect(lengthM).toBeCloseTo(20 * 0.3048);
  expect(lengthPx).toBeCloseTo(60.96);
});
