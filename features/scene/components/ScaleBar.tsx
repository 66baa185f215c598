import { Path } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';
import { useTranslation } from '~/hooks/useTranslation';

import { getScaleBarLength } from '../util/grid';
import { scaleBarHeightPx } from '../util/markerLayout';
import { SceneSvg } from './SceneSvg';
import { SceneText } from './SceneText';

const textProps = { x: 0, y: -14, textAnchor: 'start' } as const;

export function ScaleBar({ zoom }: { zoom: number }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { lengthM, lengthPx } = getScaleBarLength(zoom);
  const length = `${lengthM} ${t('common.units.metres')}`;
  return (
    <SceneSvg
      bounds={{ minX: -2, minY: 2 - scaleBarHeightPx, maxX: lengthPx + 2, maxY: 2 }}
      label={t('scene.scaleBar', { length })}
    >
      {/* A halo, for when the site's outline runs behind the text. */}
      <SceneText {...textProps} stroke={colors.ground} strokeWidth={4} strokeLinejoin="round">
        {length}
      </SceneText>
      <SceneText {...textProps} fill={colors.foreground}>
        {length}
      </SceneText>
      <Path
        d={`M0 -5V0H${lengthPx}V-5`}
        fill="none"
        stroke={colors.foreground}
        strokeWidth={1.75}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </SceneSvg>
  );
}
