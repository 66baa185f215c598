import { createRandomScene } from '~/bench/randomScene';

const dayPeriods = ['morning', 'afternoon', 'day'];

/** Vertices as fractions of the site's side. */
const shapes = {
  square: [
    [0, 0],
    [1, 0],
    [1, 1],
    [0, 1],
  ],
  concave: [
    [0.013, 0.02],
    [1, 0.07],
    [0.96, 1],
    [0.66, 0.97],
    [0.58, 0.41],
    [0.34, 0.45],
    [0.3, 0.93],
    [0.03, 1],
  ],
  diagonalStrip: [
    [0, 0.26],
    [0.21, 0.013],
    [1, 0.72],
    [0.79, 0.97],
  ],
};

export const sceneTypes = {
  small: { sideM: 8, itemCount: 5, shape: 'square' },
  large: { sideM: 24, itemCount: 12, shape: 'square' },
  concave: { sideM: 17, itemCount: 12, shape: 'concave' },
  crowded: { sideM: 15, itemCount: 26, shape: 'square' },
  tight: { sideM: 13, itemCount: 5, shape: 'diagonalStrip' },
};

/** An odd seed searches for a tent, and an even seed for a living area. */
export function createSearchInput({ sideM, itemCount, shape }, seed) {
  const { plan, items } = createRandomScene({ seed, itemCount, sideM });
  const outline = shapes[shape].map(([x, y]) => ({ x: x * sideM, y: y * sideM }));
  const wind =
    seed % 4 === 1 ? { source: 'manual', fromDeg: (seed * 37) % 360, speedMs: 4 } : undefined;
  return {
    plan: { ...plan, outline, wind },
    items,
    itemId: items.find(({ kind }) => kind === (seed % 2 === 1 ? 'tent' : 'zone')).id,
    dayPeriod: dayPeriods[seed % dayPeriods.length],
  };
}
