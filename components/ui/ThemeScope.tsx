import { vars } from 'nativewind';
import { View, type ViewProps } from 'react-native';

import { ColorSchemeContext } from '~/hooks/useTheme';
import { colorsByScheme, getColorVariableName, type ColorScheme } from '~/lib/theme/tokens';

function createVariables(colorScheme: ColorScheme) {
  const entries = Object.entries(colorsByScheme[colorScheme]);
  return vars(
    Object.fromEntries(entries.map(([token, color]) => [getColorVariableName(token), color])),
  );
}

const variablesByScheme = { light: createVariables('light'), dark: createVariables('dark') };

/** A view whose descendants take `colorScheme`'s colours, in class names and in `useTheme`. */
export function ThemeScope({
  colorScheme,
  ...viewProps
}: Omit<ViewProps, 'style'> & { colorScheme: ColorScheme }) {
  return (
    <ColorSchemeContext value={colorScheme}>
      <View {...viewProps} style={variablesByScheme[colorScheme]} />
    </ColorSchemeContext>
  );
}
