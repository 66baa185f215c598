import { materials, type Palette } from '../palettes';
import { getCirclePath, getPolygonPath } from '../svgPath';
import {
  createPolygon,
  createRegularPolygon,
  getAlternatePanelsPath,
  getBoxPath,
  getSpokesPath,
  origin,
  type Artwork,
  type ArtworkPart,
} from './artwork';

// In each tent, the dark triangle on the front edge is the door mark.

export const squareTent: Artwork = {
  palette: materials.khakiNylon,
  cornerRadius: 0.06,
  parts: [
    { fill: 'main', stroke: 'dark' },
    { path: 'M-48 -48L48 -48L-48 48L48 48Z', fill: 'light' },
    { path: 'M-48 -48L48 48M48 -48L-48 48', stroke: 'dark', lineWeight: 0.7 },
    { path: 'M-15 50L0 25L15 50Z', fill: 'dark' },
  ],
};

export const domeTent4: Artwork = {
  palette: materials.greyNylon,
  cornerRadius: 0.26,
  parts: [
    { fill: 'main', stroke: 'dark' },
    { path: 'M0 0L-42 -42Q0 -54 42 -42ZM0 0L42 42Q0 54 -42 42Z', fill: 'light' },
    {
      path: 'M-43 -43L43 43M43 -43L-43 43M-22 -22Q0 -31 22 -22Q31 0 22 22Q0 31 -22 22Q-31 0 -22 -22',
      stroke: 'dark',
      lineWeight: 0.7,
    },
    { path: `M-15 50L0 29L15 50Z${getCirclePath(origin, 4)}`, fill: 'dark' },
  ],
};

export const domeTent2: Artwork = {
  palette: materials.brownNylon,
  cornerRadius: 0.22,
  parts: [
    { fill: 'main', stroke: 'dark' },
    {
      path: 'M0 -4Q-30 -16 -43 -46Q0 -51 43 -46Q30 -16 0 -4ZM0 -4Q30 10 43 46Q0 51 -43 46Q-30 10 0 -4Z',
      fill: 'light',
    },
    {
      path: 'M-43 -46Q-30 -16 0 -4Q30 10 43 46M43 -46Q30 -16 0 -4Q-30 10 -43 46M-30 -4L30 -4',
      stroke: 'dark',
      lineWeight: 0.8,
    },
    { path: 'M-20 50L0 26L20 50Z', fill: 'dark' },
  ],
};

export const soloTent: Artwork = {
  palette: materials.oliveNylon,
  body: createPolygon([-32, -50], [32, -50], [50, 18], [42, 50], [-42, 50], [-50, 18]),
  cornerRadius: 0.08,
  parts: [
    { fill: 'main', stroke: 'dark' },
    { path: 'M0 -36L-30 -48L-47 18L0 20ZM0 20L40 49L-40 49Z', fill: 'light' },
    {
      path: 'M-30 -49L0 -36L30 -49M0 -36L0 20M-49 18L0 20L49 18M-40 49L0 20L40 49',
      stroke: 'dark',
      lineWeight: 0.8,
    },
    { path: 'M-22 50L0 32L22 50Z', fill: 'dark' },
  ],
};

export const vestibuleTent: Artwork = {
  palette: materials.khakiNylon,
  body: createPolygon([-50, -50], [50, -50], [50, 12], [34, 50], [-34, 50], [-50, 12]),
  cornerRadius: 0.1,
  parts: [
    { fill: 'main', stroke: 'dark' },
    { path: 'M-46 -48L46 -48L-49 10L49 10ZM-24 11L24 11L20 49L-20 49Z', fill: 'light' },
    {
      path: 'M-47 -48L49 10L-49 10L47 -48M-42 31Q0 27 42 31M-24 10L-20 49M24 10L20 49',
      stroke: 'dark',
      lineWeight: 0.7,
    },
    { path: 'M-16 50L0 35L16 50Z', fill: 'dark' },
  ],
};

export const tunnelTent: Artwork = {
  palette: materials.greyNylon,
  cornerRadius: 0.22,
  parts: [
    { fill: 'main', stroke: 'dark' },
    { path: getBoxPath(-24, -49, 24, 49), fill: 'light' },
    {
      path: 'M-50 -30Q0 -35 50 -30M-50 -10Q0 -12 50 -10M-50 10Q0 12 50 10M-50 30Q0 35 50 30',
      stroke: 'dark',
      lineWeight: 0.8,
    },
    { path: 'M-17 50L0 36L17 50Z', fill: 'dark' },
  ],
};

/** A single-pole tent of `panelCount` panels. `details` are drawn above the seams. */
function createConicalTent(palette: Palette, panelCount: number, details: ArtworkPart[]): Artwork {
  const body = createRegularPolygon(panelCount);
  const frontY = Math.max(...body.map(({ y }) => y));
  const doorPath = getPolygonPath(createPolygon([-11, frontY], [0, 27], [11, frontY]));
  return {
    palette,
    body,
    parts: [
      { fill: 'main', stroke: 'dark', lineWeight: 0.8 },
      { path: getAlternatePanelsPath(body), fill: 'light' },
      { path: getSpokesPath(body), stroke: 'dark', lineWeight: 0.45 },
      ...details,
      { path: doorPath + getCirclePath(origin, 2.5), fill: 'dark' },
    ],
  };
}

export const roundTent = createConicalTent(materials.khakiNylon, 8, []);

export const bellTent = createConicalTent(materials.cotton, 12, []);

export const largeBellTent = createConicalTent(materials.cotton, 16, [
  { path: getCirclePath(origin, 10), fill: 'light', stroke: 'dark', lineWeight: 0.6 },
]);

export const tipi = createConicalTent(materials.oliveNylon, 6, [
  { path: getSpokesPath(createRegularPolygon(6, 20)), stroke: 'dark', lineWeight: 1.6 },
]);
