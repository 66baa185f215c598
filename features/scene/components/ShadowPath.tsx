import { Path } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';

import { shadowPathUnitM } from '../util/shadowPaths';

/** Draws one of the paths from `useShadowPaths`, in a group whose unit is the metre. */
export function ShadowPath({ path }: { path: string }) {
  const { colors } = useTheme();
  if (path === '') return null;
  return (
    <Path
      d={path}
      transform={[shadowPathUnitM, 0, 0, shadowPathUnitM, 0, 0]}
      fill={colors.shadow}
      fillRule="nonzero"
    />
  );
}
