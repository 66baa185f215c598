import { glassColor, materials, type Palette } from '../palettes';
import { getBoxPath, type Artwork } from './artwork';

interface VehiclePaths {
  roof: string;
  windows: string;
  /** Panel lines and roof rails. */
  trim: string;
}

const headlightsPath = 'M-38 45L-20 48L-20 46L-37 42ZM38 45L20 48L20 46L37 42Z';

function createVehicle(palette: Palette, cornerRadius: number, paths: VehiclePaths): Artwork {
  return {
    palette,
    cornerRadius,
    parts: [
      { fill: 'main', stroke: 'dark', lineWeight: 0.7 },
      { path: paths.roof, fill: 'light' },
      { path: paths.windows, fill: glassColor },
      { path: paths.trim, stroke: 'dark', lineWeight: 0.5 },
      { path: headlightsPath, fill: '#FFF3C4' },
    ],
  };
}

export const car = createVehicle(materials.whitePaint, 0.38, {
  roof: getBoxPath(-31, -23, 31, 8),
  windows:
    'M-32 9L32 9L40 23Q0 31 -40 23ZM-31 -24L31 -24L36 -35Q0 -40 -36 -35ZM-36 -21L-36 7L-43 17L-42 -28ZM36 -21L36 7L43 17L42 -28Z',
  trim: 'M-30 29L-24 43M30 29L24 43',
});

export const smallCar = createVehicle(materials.redPaint, 0.4, {
  roof: getBoxPath(-32, -32, 32, 12),
  windows:
    'M-32 13L32 13L40 29Q0 37 -40 29ZM-31 -33L31 -33L34 -42Q0 -47 -34 -42ZM-36 -29L-36 11L-43 22L-42 -34ZM36 -29L36 11L43 22L42 -34Z',
  trim: 'M-18 -12L18 -12L18 4L-18 4Z',
});

export const suv = createVehicle(materials.greyPaint, 0.28, {
  roof: getBoxPath(-34, -38, 34, 11),
  windows:
    'M-34 12L34 12L41 24Q0 31 -41 24ZM-33 -39L33 -39L37 -45Q0 -48 -37 -45ZM-38 -36L-38 10L-44 18L-44 -39ZM38 -36L38 10L44 18L44 -39Z',
  trim: 'M-25 -34L-25 6M25 -34L25 6M-25 -24L25 -24M-25 -5L25 -5M-28 30L-24 43M28 30L24 43',
});

export const van = createVehicle(materials.whitePaint, 0.22, {
  roof: getBoxPath(-39, -46, 39, 26),
  windows: 'M-37 27L37 27L42 37Q0 43 -42 37ZM-20 8L20 8L20 19L-20 19Z',
  trim: 'M-26 -42L-26 1M-9 -42L-9 1M9 -42L9 1M26 -42L26 1',
});

export const rooftopTentCar: Artwork = {
  palette: materials.greyPaint,
  cornerRadius: 0.28,
  parts: [
    { fill: 'main', stroke: 'dark', lineWeight: 0.7 },
    { path: 'M-34 12L34 12L41 24Q0 31 -41 24Z', fill: glassColor },
    { path: getBoxPath(-42, -43, 42, 10), fill: materials.khakiNylon.main },
    {
      path: 'M-42 -43L0 -33L0 0L-42 10ZM-42 -43L42 -43M42 -43L0 -33M42 -43L42 10M42 10L0 0M42 10L-42 10',
      fill: materials.khakiNylon.light,
      stroke: materials.khakiNylon.dark,
      lineWeight: 0.8,
    },
    { path: headlightsPath, fill: '#FFF3C4' },
  ],
};

export const roundCar: Artwork = {
  palette: materials.whitePaint,
  parts: [
    { fill: 'main', stroke: 'dark', lineWeight: 0.7 },
    { path: getBoxPath(-24, -18, 24, 10), fill: 'light' },
    {
      path: 'M-25 12L25 12L33 26Q0 42 -33 26ZM-24 -20L24 -20L29 -30Q0 -42 -29 -30Z',
      fill: glassColor,
    },
  ],
};
