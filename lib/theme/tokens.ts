export const lightColors = {
  background: '#F1F5F0',
  card: '#FFFFFF',
  foreground: '#14211B',
  muted: '#E9EEE8',
  /** A selected segment on a `muted` track: lighter than the track in both schemes. */
  raised: '#FFFFFF',
  mutedForeground: '#5C6B63',
  primary: '#1B7550',
  onPrimary: '#FFFFFF',
  accent: '#DAEDE1',
  border: '#DCE4DB',
  /** The edge of an empty control, such as an unticked checkbox: 3:1 against a card. */
  controlBorder: '#84948A',
  destructive: '#C73A32',
  destructiveTint: '#FEF1EF',
  warning: '#8A5600',
  warningTint: '#FDEFD3',
  /** Graphics only; text about the sun uses `warning`. */
  sun: '#E8930C',
  /** Dark enough for 4.5:1 as text on `accent` and `windTint`. */
  wind: '#1C66B0',
  windTint: '#DFECFA',
  ground: '#E9EDE3',
  site: '#D3E5BF',
  siteEdge: '#4F7D4A',
  shadow: '#1F355045',
  scrim: '#0B110E80',
};

export type ColorToken = keyof typeof lightColors;
export type ThemeColors = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: ThemeColors = {
  background: '#0B110E',
  card: '#18211D',
  foreground: '#F2F6F3',
  muted: '#232E29',
  raised: '#46564E',
  mutedForeground: '#9AA9A0',
  primary: '#5FD19B',
  onPrimary: '#06281A',
  accent: '#1D3A2C',
  border: '#313F38',
  controlBorder: '#66776D',
  destructive: '#F2867E',
  destructiveTint: '#3A1F1C',
  warning: '#F5B942',
  warningTint: '#382C12',
  sun: '#F5B942',
  wind: '#7DB7F0',
  windTint: '#182E44',
  ground: '#121A16',
  site: '#2A4030',
  siteEdge: '#7FB88A',
  shadow: '#0000006B',
  scrim: '#000000A6',
};

export const colorsByScheme: Record<ColorScheme, ThemeColors> = {
  light: lightColors,
  dark: darkColors,
};

/** Bands of the shade map, from full shade to full sun. The same in both colour schemes. */
export const shadeMapColors = ['#2F4B7C', '#4F7FA3', '#9CC1B4', '#F3DC8C', '#F5A742'] as const;

export const fontFamily = 'Figtree';

export const fontSizes = {
  title: { sizePx: 30, lineHeightPx: 38 },
  figure: { sizePx: 26, lineHeightPx: 32 },
  heading: { sizePx: 18, lineHeightPx: 24 },
  subheading: { sizePx: 16, lineHeightPx: 22 },
  body: { sizePx: 15, lineHeightPx: 21 },
  secondary: { sizePx: 13, lineHeightPx: 18 },
  caption: { sizePx: 11, lineHeightPx: 15 },
};

/** `mutedForeground` is the CSS variable `--muted-foreground` and the class `text-muted-foreground`. */
export function getColorVariableName(token: string): string {
  return `--${token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}`;
}
