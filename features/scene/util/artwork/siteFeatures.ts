import { materials, type Palette } from '../palettes';
import { getCirclePath } from '../svgPath';
import { getBoxPath, origin, type Artwork } from './artwork';

const roofTiles: Palette = { light: '#B9A398', main: '#96796C', dark: '#5E463C' };
const stone: Palette = { light: '#CFCBC0', main: '#ABA79A', dark: '#6E6B61' };
const gravel: Palette = { light: '#F4F2EA', main: '#A9ABA4', dark: '#7D8079' };
const water: Palette = { light: '#BFE0F2', main: '#6FB1DB', dark: '#3678A8' };
const signalYellow: Palette = { light: '#FFF1B0', main: '#F7D24E', dark: '#8A6A0B' };

/** Lines across the full width, at each of `positions` along the length. */
function getCrossLinesPath(positions: readonly number[]): string {
  return positions.map((y) => `M-50 ${y}L50 ${y}`).join('');
}

/** A hipped roof. */
export const building: Artwork = {
  palette: roofTiles,
  parts: [
    { fill: 'main', stroke: 'dark' },
    { path: 'M-50 -50L50 -50L22 0L-22 0Z', fill: 'light' },
    { path: 'M-50 50L50 50L22 0L-22 0Z', fill: 'dark', fillOpacity: 0.3 },
    {
      path: 'M-42 -34L42 -34M-32 -17L32 -17M-32 17L32 17M-42 34L42 34M-41 -34L-41 34M41 -34L41 34M-32 -17L-32 17M32 -17L32 17',
      stroke: 'dark',
      lineWeight: 0.25,
    },
    {
      path: 'M-50 -50L-22 0L-50 50M50 -50L22 0L50 50M-22 0L22 0M-50 -50L50 -50',
      stroke: 'dark',
      lineWeight: 0.9,
    },
  ],
};

const stoneOffsets = [-50, -30, -10, 10, 30];

/** Two courses of staggered stones. */
export const wall: Artwork = {
  palette: stone,
  parts: [
    { fill: 'main', stroke: 'dark', lineWeight: 3 },
    {
      path: stoneOffsets
        .map((x) => getBoxPath(x + 1, -42, x + 11, -4) + getBoxPath(x + 7, 4, x + 18, 42))
        .join(''),
      fill: 'light',
    },
    {
      path:
        getCrossLinesPath([0]) +
        stoneOffsets.map((x) => `M${x + 12} -50L${x + 12} 0M${x + 6} 0L${x + 6} 50`).join(''),
      stroke: 'dark',
      lineWeight: 2,
    },
  ],
};

/** Open at both ends, so that two roads join without a seam. */
export const road: Artwork = {
  palette: gravel,
  parts: [
    { fill: 'main', fillOpacity: 0.75 },
    { path: getCrossLinesPath([-50, 50]), stroke: 'dark', lineWeight: 0.8 },
    {
      path: [-46, -26, -6, 14, 34].map((x) => `M${x} 0L${x + 12} 0`).join(''),
      stroke: 'light',
      lineWeight: 1.5,
    },
  ],
};

export const deck: Artwork = {
  palette: materials.wood,
  cornerRadius: 0.015,
  parts: [
    { fill: 'light', stroke: 'dark', lineWeight: 0.8 },
    {
      path: [-40, -20, 0, 20, 40].map((y) => getBoxPath(-49, y, 49, Math.min(y + 10, 49))).join(''),
      fill: 'main',
      fillOpacity: 0.5,
    },
    {
      path:
        getCrossLinesPath([-40, -30, -20, -10, 0, 10, 20, 30, 40]) +
        'M-15 -50L-15 -40M22 -30L22 -20M-25 -10L-25 0M10 10L10 20M-12 30L-12 40',
      stroke: 'dark',
      lineWeight: 0.25,
    },
  ],
};

export const waterTap: Artwork = {
  palette: water,
  parts: [
    { path: getCirclePath(origin, 48), fill: 'dark', stroke: 'light', lineWeight: 2 },
    { path: 'M0 -32C10 -16 21 -4 21 9C21 37 -21 37 -21 9C-21 -4 -10 -16 0 -32Z', fill: '#FFFFFF' },
  ],
};

export const powerPoint: Artwork = {
  palette: signalYellow,
  cornerRadius: 0.25,
  parts: [
    { fill: 'main', stroke: 'dark', lineWeight: 2 },
    { path: 'M10 -36L-23 7L-3 7L-10 36L23 -8L3 -8Z', fill: '#3B3010' },
  ],
};

export const wetGround: Artwork = {
  palette: water,
  parts: [
    {
      path: 'M0 -47C18 -52 30 -40 36 -29C44 -18 52 -10 48 6C45 20 38 24 32 35C22 50 6 50 -8 46C-22 43 -36 40 -42 26C-48 14 -52 4 -47 -10C-43 -22 -36 -24 -29 -34C-22 -44 -12 -44 0 -47Z',
      fill: 'main',
      fillOpacity: 0.45,
      stroke: 'dark',
      lineWeight: 0.5,
    },
    {
      path: 'M-24 -16Q-18 -22 -12 -16Q-6 -10 0 -16Q6 -22 12 -16M-8 2Q-2 -4 4 2Q10 8 16 2Q22 -4 28 2M-26 20Q-20 14 -14 20Q-8 26 -2 20Q4 14 10 20',
      stroke: '#EAF6FC',
      lineWeight: 0.9,
    },
  ],
};

/** A paper square with a folded corner. The label layer draws the text. */
export const note: Artwork = {
  palette: signalYellow,
  parts: [
    { path: 'M-50 -50L50 -50L50 20L20 50L-50 50Z', fill: 'light', stroke: 'dark' },
    { path: 'M50 20L20 20L20 50Z', fill: 'main', stroke: 'dark' },
    { path: 'M-30 -24L30 -24M-30 -2L30 -2M-30 20L0 20', stroke: 'dark', lineWeight: 2 },
  ],
};
