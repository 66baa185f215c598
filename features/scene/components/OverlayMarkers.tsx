import { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';
import { useTranslation } from '~/hooks/useTranslation';
import { formatCompassPoint } from '~/lib/format';
import { getBoundsAround, getBoundsCenter, uniteBounds } from '~/lib/geometry/bounds';

import type { DirectionMarker, Overlay } from '../model/overlay';
import { markerArrowLengthPx, markerRadiusPx } from '../util/markerTrack';
import { getCirclePath } from '../util/svgPath';
import { SceneSvg } from './SceneSvg';
import { CenteredLabel } from './SceneText';

const origin = { x: 0, y: 0 };
// Paths in pixels about the centre of the disc. The arrow points up.
const arrowPath = `M0 0V${-markerArrowLengthPx}m-7 7l7 -7l7 7`;
const glyphPaths = {
  sun: `${getCirclePath(origin, 3.2)}M0 -8V-6.3M0 8V6.3M-8 0H-6.3M8 0H6.3M-5.7 -5.7L-4.5 -4.5M5.7 5.7L4.5 4.5M5.7 -5.7L4.5 -4.5M-5.7 5.7L-4.5 4.5`,
  wind: 'M-7.5 -3.2H-0.5C2.6 -3.2 2.4 -8.4 -1.5 -7M-7.5 0H5C9 0 8.6 -5.6 4.6 -4.4M-7.5 3.2H1.5C4.8 3.2 4.6 8.6 0.5 7',
};
/** Contains a marker at any angle. Android keeps the bitmap of an `Svg` whose size is constant. */
const centeredMarkerBounds = getBoundsAround(origin, markerArrowLengthPx + 4);

/** A disc at the origin, with its arrow. */
function MarkerShape({ marker, source }: { marker: DirectionMarker; source: 'sun' | 'wind' }) {
  const { colors } = useTheme();
  return (
    <G strokeLinecap="round" strokeLinejoin="round" fill="none" stroke={colors.card}>
      <G transform={`rotate(${marker.arrowAngleDeg})`}>
        <Path d={arrowPath} strokeWidth={6} />
        <Path d={arrowPath} stroke={colors[source]} strokeWidth={3} />
      </G>
      <Circle r={markerRadiusPx} fill={colors[source]} strokeWidth={2} />
      <Path d={glyphPaths[source]} strokeWidth={1.5} />
    </G>
  );
}

/** The sun and wind markers of `overlay`, as views positioned in the parent's pixels. */
export function DirectionMarkers({ overlay: { sunMarker, windMarker } }: { overlay: Overlay }) {
  const { t } = useTranslation();
  return (
    <>
      {sunMarker && (
        <SceneSvg
          bounds={centeredMarkerBounds}
          origin={sunMarker.center}
          label={t('scene.sunMarker', {
            sunDirection: formatCompassPoint(sunMarker.sourceBearingDeg, t),
            shadowDirection: formatCompassPoint(sunMarker.sourceBearingDeg + 180, t),
          })}
        >
          <MarkerShape marker={sunMarker} source="sun" />
        </SceneSvg>
      )}
      {windMarker && (
        <SceneSvg
          bounds={uniteBounds(windMarker.bounds, windMarker.labelBounds)}
          origin={origin}
          label={t('scene.windMarker', {
            direction: formatCompassPoint(windMarker.sourceBearingDeg + 180, t),
            wind: windMarker.text,
          })}
        >
          <G transform={[1, 0, 0, 1, windMarker.center.x, windMarker.center.y]}>
            <MarkerShape marker={windMarker} source="wind" />
          </G>
          <CenteredLabel
            text={windMarker.text}
            tone="wind"
            {...getBoundsCenter(windMarker.labelBounds)}
          />
        </SceneSvg>
      )}
    </>
  );
}
