import { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';
import { useTranslation } from '~/hooks/useTranslation';
import { getDirection } from '~/lib/geometry/angle';
import { getCenteredBounds } from '~/lib/geometry/bounds';
import { scalePoint } from '~/lib/geometry/point';

import { northArrowSizePx } from '../util/controlBounds';
import { SceneSvg } from './SceneSvg';
import { SceneText } from './SceneText';

const letterDistancePx = 12;
const bounds = getCenteredBounds(northArrowSizePx, northArrowSizePx);

/** The needle turns with `northBearing`; its letter follows the tip and stays upright. */
export function NorthArrow({ northBearing }: { northBearing: number }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <SceneSvg bounds={bounds} label={t('scene.northArrow')}>
      <Circle r={northArrowSizePx / 2 - 0.5} fill={colors.card} stroke={colors.border} />
      <G transform={`rotate(${northBearing})`} fill={colors.destructive}>
        <Path d="M0 -5L-6 15L0 11Z" fillOpacity={0.6} />
        <Path d="M0 -5L6 15L0 11Z" />
      </G>
      <SceneText
        {...scalePoint(getDirection(northBearing), letterDistancePx)}
        fill={colors.foreground}
        fontWeight="700"
      >
        N
      </SceneText>
    </SceneSvg>
  );
}
