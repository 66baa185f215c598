import { materials, type Palette } from '../palettes';
import { getCirclePath } from '../svgPath';
import {
  createRegularPolygon,
  getAlternatePanelsPath,
  getSpokesPath,
  origin,
  type Artwork,
} from './artwork';

interface TarpPaths {
  sheet: string;
  /** The panels that slope away from the light. */
  darkPanels: string;
  seams: string;
  /** The back edge, which is pitched low into the wind. */
  lowEdge: string;
}

/** Translucent, so that the furniture and the shadow under it show. */
function createTarp(paths: TarpPaths, palette: Palette = materials.tarp): Artwork {
  return {
    palette,
    parts: [
      { path: paths.sheet, fill: 'light', fillOpacity: 0.5 },
      { path: paths.darkPanels, fill: 'main', fillOpacity: 0.35 },
      { path: paths.sheet + paths.seams, stroke: 'dark', lineWeight: 0.75 },
      { path: paths.lowEdge, stroke: 'dark', lineWeight: 3 },
    ],
  };
}

export const squareTarp = createTarp({
  sheet: 'M-50 -50Q0 -42 50 -50Q42 0 50 50Q0 42 -50 50Q-42 0 -50 -50Z',
  darkPanels: 'M-50 -50Q0 -42 50 -50Q46 -25 46 0L-46 0Q-46 -25 -50 -50Z',
  seams: 'M-46 0L46 0',
  lowEdge: 'M-50 -50Q0 -42 50 -50',
});

export const soloTarp = createTarp(
  {
    sheet:
      'M-50 -50L50 -50Q44 -14 50 22Q47 36 50 50Q25 45 0 50Q-25 45 -50 50Q-47 36 -50 22Q-44 -14 -50 -50Z',
    darkPanels: 'M-50 -50L50 -50Q44 -14 50 22L-50 22Q-44 -14 -50 -50Z',
    seams: 'M-50 22L50 22M0 -50L0 50',
    lowEdge: 'M-50 -50L50 -50',
  },
  materials.tealNylon,
);

export const hexaTarp = createTarp({
  sheet: 'M-36 -50Q0 -40 36 -50Q36 -22 50 0Q36 22 36 50Q0 40 -36 50Q-36 22 -50 0Q-36 -22 -36 -50Z',
  darkPanels: 'M-36 -50Q0 -40 36 -50Q36 -22 50 0L-50 0Q-36 -22 -36 -50Z',
  seams: 'M-50 0L50 0',
  lowEdge: 'M-36 -50Q0 -40 36 -50',
});

export const groupTarp = createTarp({
  sheet:
    'M-50 -50Q-25 -46 0 -50Q25 -46 50 -50Q43 -25 50 0Q43 25 50 50Q25 46 0 50Q-25 46 -50 50Q-43 25 -50 0Q-43 -25 -50 -50Z',
  darkPanels: 'M-50 -50Q-25 -46 0 -50Q25 -46 50 -50Q43 -25 50 0L-50 0Q-43 -25 -50 -50Z',
  seams: 'M-50 0L50 0M0 -50L0 50',
  lowEdge: 'M-50 -50Q-25 -46 0 -50Q25 -46 50 -50',
});

export const canopy = createTarp(
  {
    sheet: 'M-50 -50L50 -50L50 50L-50 50Z',
    darkPanels: 'M-50 -50L50 50L50 -50L-50 50Z',
    seams: 'M-50 -50L50 50M50 -50L-50 50M-9 -9L9 -9L9 9L-9 9Z',
    lowEdge: 'M-50 -50L50 -50',
  },
  materials.whiteTarp,
);

/** The heavy back edge is the case that mounts on a vehicle. */
export const awning = createTarp(
  {
    sheet: 'M-50 -50L50 -50L50 50Q37 44 25 50Q12 44 0 50Q-12 44 -25 50Q-37 44 -50 50Z',
    darkPanels: 'M-50 -50L-25 -50L-25 50Q-37 44 -50 50ZM0 -50L25 -50L25 50Q12 44 0 50Z',
    seams: 'M-25 -50L-25 50M0 -50L0 50M25 -50L25 50',
    lowEdge: 'M-50 -50L50 -50',
  },
  materials.oliveNylon,
);

const roundTarpTips = createRegularPolygon(8);

export const roundTarp = createTarp({
  sheet: getCirclePath(origin, 50),
  darkPanels: getAlternatePanelsPath(roundTarpTips),
  seams: getSpokesPath(roundTarpTips),
  lowEdge: 'M-35.4 -35.4C-15.8 -54.9 15.8 -54.9 35.4 -35.4',
});
