import { flameColors, materials } from '../palettes';
import { getCirclePath } from '../svgPath';
import { createRegularPolygon, getBoxPath, getDotsPath, origin, type Artwork } from './artwork';

export const table: Artwork = {
  palette: materials.wood,
  cornerRadius: 0.08,
  parts: [
    { fill: 'main', stroke: 'dark' },
    { path: getBoxPath(-48, -30, 48, -10) + getBoxPath(-48, 10, 48, 30), fill: 'light' },
    {
      path: 'M-50 -30L50 -30M-50 -10L50 -10M-50 10L50 10M-50 30L50 30',
      stroke: 'dark',
      lineWeight: 0.6,
    },
  ],
};

export const roundTable: Artwork = {
  palette: materials.wood,
  parts: [
    { fill: 'main', stroke: 'dark' },
    {
      path: 'M-40 -30L40 -30M-49 -10L49 -10M-49 10L49 10M-40 30L40 30',
      stroke: 'dark',
      lineWeight: 0.6,
    },
  ],
};

export const kitchenStand: Artwork = {
  palette: materials.steel,
  cornerRadius: 0.1,
  parts: [
    { fill: 'main', stroke: 'dark' },
    { path: getBoxPath(16, -36, 44, 36), fill: materials.wood.light },
    { path: getBoxPath(-44, -36, 10, 36), fill: 'dark' },
    {
      path: 'M-30 -22Q-20 -22 -20 0Q-20 22 -30 22Q-40 22 -40 0Q-40 -22 -30 -22ZM-4 -22Q6 -22 6 0Q6 22 -4 22Q-14 22 -14 0Q-14 -22 -4 -22ZM-35 0L-25 0M-30 -11L-30 11M-9 0L1 0M-4 -11L-4 11',
      stroke: 'light',
    },
  ],
};

export const chair: Artwork = {
  palette: materials.canvas,
  cornerRadius: 0.24,
  parts: [
    { fill: 'main', stroke: 'light' },
    { path: 'M-28 -14L28 -14L28 30Q28 40 18 40L-18 40Q-28 40 -28 30Z', fill: 'light' },
    {
      path: 'M-39 24L-39 -24Q-39 -36 -24 -36L24 -36Q39 -36 39 -24L39 24M-30 -28L30 -28',
      stroke: 'dark',
      lineWeight: 6,
    },
  ],
};

export const roundChair: Artwork = {
  palette: materials.canvas,
  parts: [
    { fill: 'main', stroke: 'light' },
    { path: getCirclePath({ x: 0, y: 8 }, 29), fill: 'light' },
    { path: 'M-39 4C-39 -53 39 -53 39 4', stroke: 'dark', lineWeight: 7 },
  ],
};

export const cot: Artwork = {
  palette: materials.oliveNylon,
  cornerRadius: 0.1,
  parts: [
    { fill: 'main', stroke: 'dark', lineWeight: 1.4 },
    { path: getBoxPath(-40, -20, 40, 46), fill: 'light' },
    {
      path: 'M-30 -44Q0 -46 30 -44Q35 -36 30 -28Q0 -26 -30 -28Q-35 -36 -30 -44Z',
      fill: materials.cotton.light,
    },
    { path: 'M-40 -12L40 -12M-40 8L40 8M-40 27L40 27', stroke: 'main' },
  ],
};

export const cooler: Artwork = {
  palette: materials.bluePlastic,
  cornerRadius: 0.18,
  parts: [
    { fill: 'main', stroke: 'dark' },
    {
      path: 'M-34 -37L34 -37Q40 -37 40 -28L40 28Q40 37 34 37L-34 37Q-40 37 -40 28L-40 -28Q-40 -37 -34 -37Z',
      fill: 'light',
    },
    {
      path: 'M-45 -16L-45 16M45 -16L45 16M-22 34L-22 46M22 34L22 46M-16 -2L16 -2',
      stroke: 'dark',
      lineWeight: 2.4,
    },
  ],
};

export const firePit: Artwork = {
  palette: materials.steel,
  parts: [
    { fill: 'dark' },
    { path: getDotsPath(createRegularPolygon(10, 40), 10), fill: 'main' },
    { path: getCirclePath(origin, 29), fill: '#3A2E29' },
    {
      path: 'M2 -27C6 -13 20 -8 20 7C20 30 -20 30 -20 7C-20 -1 -15 -6 -12 -12C-10 -7 -8 -5 -6 -5C-7 -14 -4 -21 2 -27Z',
      fill: flameColors.outer,
    },
    { path: 'M1 -3C4 4 10 7 10 13C10 25 -10 25 -10 13C-10 7 -2 4 1 -3Z', fill: flameColors.inner },
  ],
};

export const box: Artwork = {
  palette: materials.slate,
  cornerRadius: 0.12,
  parts: [
    { fill: 'main', stroke: 'dark' },
    { path: getBoxPath(-36, -36, 36, 36), fill: 'light' },
  ],
};

export const drum: Artwork = {
  palette: materials.slate,
  parts: [
    { fill: 'main', stroke: 'dark' },
    { path: getCirclePath(origin, 36), fill: 'light' },
  ],
};
