import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';

import type { PitchSize } from '../model/pitchSizes';

/** In units of the view box, whose origin is the middle of the pitch's near edge. */
const maxPitchSize = { width: 190, length: 130 };

/** The chosen pitch from above, and a phone at its near edge that points into it. */
export function PointingPicture({ size }: { size: PitchSize }) {
  const { colors } = useTheme();
  const scale = Math.min(maxPitchSize.width / size.width, maxPitchSize.length / size.length);
  const [width, length] = [size.width * scale, size.length * scale];
  return (
    <View
      aria-hidden
      className="min-h-36 grow overflow-hidden rounded-card border border-border bg-ground"
    >
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="-115 -146 230 230">
          <Rect
            x={-width / 2}
            y={-length}
            width={width}
            height={length}
            rx={2}
            fill={colors.site}
            stroke={colors.siteEdge}
            strokeWidth={2}
          />
          <Path
            d="M0 -14V-92M-16 -76L0 -94L16 -76"
            fill="none"
            stroke={colors.primary}
            strokeWidth={6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Rect
            x={-17}
            y={8}
            width={34}
            height={62}
            rx={8}
            fill={colors.card}
            stroke={colors.foreground}
            strokeWidth={3}
          />
          <Path d="M-5 15H5" stroke={colors.foreground} strokeWidth={3} strokeLinecap="round" />
          <Path d="M0 26L5 41H-5Z" fill={colors.destructive} />
          <Path d="M0 56L5 41H-5Z" fill={colors.controlBorder} />
        </Svg>
      </View>
    </View>
  );
}
