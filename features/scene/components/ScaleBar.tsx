import { Path } from 'react-native-svg';

import { useFormatter } from '~/hooks/useFormatter';
import { useTheme } from '~/hooks/useTheme';

import { getScaleBarLength } from '../util/grid';
import { scaleBarHeightPx } from '../util/controlBounds';
import { SceneSvg } from './SceneSvg';
import { SceneText } from './SceneText';

const textProps = { x: 0, y: -14, textAnchor: 'start' } as const;

export function ScaleBar({ zoom }: { zoom: number }) {
  const { colors } = useTheme();
  const { t, units, formatLength } = useFormatter();
  const { lengthM, lengthPx } = getScaleBarLength(zoom, units.lengthUnit);
  const length = formatLength(lengthM);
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
