import path from 'node:path';
import type { Config } from 'tailwindcss';

import { fontFamily, fontSizes, getColorVariableName, lightColors } from './lib/theme/tokens';

const sourceDirectories = ['app', 'components', 'features', 'hooks', 'dev'];

export default {
  // Absolute, because dev/ loads this config from its own working directory.
  content: sourceDirectories.map((directory) => path.join(__dirname, directory, '**/*.tsx')),
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's typings declare no module
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeScope assigns the variables, so a subtree can have its own colour scheme.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(lightColors).map((token) => {
          const variableName = getColorVariableName(token);
          return [variableName.slice('--'.length), `var(${variableName})`];
        }),
      ),
    },
    fontSize: Object.fromEntries(
      Object.entries(fontSizes).map(([name, { sizePx, lineHeightPx }]) => [
        name,
        [`${sizePx}px`, `${lineHeightPx}px`] as [string, string],
      ]),
    ),
    extend: {
      fontFamily: { sans: [fontFamily] },
      borderRadius: { card: '24px', tile: '18px', field: '14px' },
      spacing: { gutter: '14px', card: '18px' },
    },
  },
} satisfies Config;
