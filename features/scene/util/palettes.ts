import type { ItemColor } from '~/lib/items/itemKinds';

export type HexColor = `#${string}`;

/** Three tones of one material. Gear has the same colours in both colour schemes. */
export interface Palette {
  light: HexColor;
  main: HexColor;
  dark: HexColor;
}

/** After the Okabe–Ito palette, which stays distinct with each common form of colour blindness. */
export const householdColors: Record<ItemColor, Palette> = {
  orange: { light: '#F7A64F', main: '#E8820E', dark: '#9C4F00' },
  blue: { light: '#9BD5F7', main: '#5CBAF0', dark: '#24719F' },
  yellow: { light: '#FBF29A', main: '#F2E14A', dark: '#8F7F0A' },
  green: { light: '#3FB594', main: '#008F6B', dark: '#005540' },
  pink: { light: '#F5BCD6', main: '#E68FB0', dark: '#9A4470' },
  navy: { light: '#4F6FC0', main: '#27449A', dark: '#14255C' },
};

export const materials = {
  // Tent fabrics have low saturation, so that a tent without a household resembles no household's.
  khakiNylon: { light: '#CDB08E', main: '#A98863', dark: '#6B4F30' },
  greyNylon: { light: '#B9BFBD', main: '#8F9896', dark: '#515A58' },
  brownNylon: { light: '#B08F7E', main: '#8A6756', dark: '#52382B' },
  oliveNylon: { light: '#B8B47E', main: '#96925A', dark: '#5D5A2F' },
  cotton: { light: '#F8EFDC', main: '#E2CFA8', dark: '#A08755' },
  tealNylon: { light: '#7DB8C6', main: '#4C93A4', dark: '#28626F' },
  tarp: { light: '#F1DDB0', main: '#DDBD7E', dark: '#966A24' },
  whiteTarp: { light: '#FAF8F0', main: '#D9D8CB', dark: '#7F8377' },
  foliage: { light: '#6FB378', main: '#549A63', dark: '#3F8353' },
  needles: { light: '#5FA283', main: '#3F8267', dark: '#2B624E' },
  wood: { light: '#DDB27A', main: '#C9985A', dark: '#86592A' },
  canvas: { light: '#7C8E85', main: '#5E7268', dark: '#2F3E37' },
  steel: { light: '#E3E8EC', main: '#B7C1C9', dark: '#5F6C77' },
  whitePaint: { light: '#DCE2EA', main: '#F1F4F8', dark: '#7C8796' },
  redPaint: { light: '#E98F84', main: '#D6665A', dark: '#8C3226' },
  greyPaint: { light: '#B4C0CC', main: '#93A3B3', dark: '#4C5A69' },
  bluePlastic: { light: '#EEF4F8', main: '#4A90C8', dark: '#275C87' },
  slate: { light: '#BCC8DA', main: '#9AAAC4', dark: '#62749A' },
  livingArea: { light: '#FBE9B4', main: '#F3CF6B', dark: '#C18F1F' },
} satisfies Record<string, Palette>;

export const glassColor = '#42536A';
export const flameColors = { outer: '#EE6C2B', inner: '#FFD25E' } as const;
