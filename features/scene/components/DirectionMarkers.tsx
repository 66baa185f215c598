import { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';
import { useTranslation } from '~/hooks/useTranslation';
import { formatCompassPoint } from '~/lib/format';
import { rotatePoint } from '~/lib/geometry/angle';
import { getBoundsAround, getBoundsCenter, uniteBounds } from '~/lib/geometry/bounds';

import type { DirectionMarker, Overlay } from '../model/overlay';
import { markerArrowLengthPx, markerRadiusPx } from '../util/markerTrack';
import { formatPoint, getCirclePath } from '../util/svgPath';
import { getRectBounds, type ScreenRect } from '../util/viewport';
import { SceneSvg } from './SceneSvg';
import { CenteredLabel } from './SceneText';

const origin = { x: 0, y: 0 };
const streakSpacingPx = 54;
/** In pixels about the centre of the disc. */
const glyphPaths = {
  sun: `${getCirclePath(origin, 3.2)}M0 -8V-6.3M0 8V6.3M-8 0H-6.3M8 0H6.3M-5.7 -5.7L-4.5 -4.5M5.7 5.7L4.5 4.5M5.7 -5.7L4.5 -4.5M-5.7 5.7L-4.5 4.5`,
  wind: 'M-7.5 -3.2H-0.5C2.6 -3.2 2.4 -8.4 -1.5 -7M-7.5 0H5C9 0 8.6 -5.6 4.6 -4.4M-7.5 3.2H1.5C4.8 3.2 4.6 8.6 0.5 7',
};
/** Contains a marker at any angle. Android keeps the bitmap of an `Svg` whose size is constant. */
const centeredMarkerBounds = getBoundsAround(origin, markerArrowLengthPx + 4);

/** An arrow along the screen angle `angleDeg`, in commands relative to its tail. */
function getArrowCommands(angleDeg: number, lengthPx: number, headPx: number): string {
  const formatOffset = (x: number, y: number) => formatPoint(rotatePoint({ x, y }, angleDeg));
  return `l${formatOffset(0, -lengthPx)}m${formatOffset(-headPx, headPx)}l${formatOffset(headPx, -headPx)}l${formatOffset(headPx, headPx)}`;
}

/** A disc at the origin, with its arrow. */
function MarkerShape({ marker, source }: { marker: DirectionMarker; source: 'sun' | 'wind' }) {
  const { colors } = useTheme();
  const arrowPath = `M0 0${getArrowCommands(marker.arrowAngleDeg, markerArrowLengthPx, 7)}`;
  return (
    <G strokeLinecap="round" strokeLinejoin="round" fill="none" stroke={colors.card}>
      <Path d={arrowPath} strokeWidth={6} />
      <Path d={arrowPath} stroke={colors[source]} strokeWidth={3} />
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

/** Faint arrows in staggered rows across `area`, as a view positioned in the parent's pixels. */
export function WindStreaks({ arrowAngleDeg, area }: { arrowAngleDeg: number; area: ScreenRect }) {
  const { colors } = useTheme();
  const arrow = getArrowCommands(arrowAngleDeg, 20, 3);
  let path = '';
  for (let rowIndex = 0; rowIndex * streakSpacingPx < area.height; rowIndex++) {
    const y = area.y + (rowIndex + 0.5) * streakSpacingPx;
    const firstX = area.x + streakSpacingPx * (rowIndex % 2 === 0 ? 0.25 : 0.75);
    for (let x = firstX; x < area.x + area.width; x += streakSpacingPx)
      path += `M${x} ${y}${arrow}`;
  }
  return (
    <SceneSvg bounds={getRectBounds(area)} origin={origin}>
      <Path
        d={path}
        fill="none"
        stroke={colors.wind}
        strokeOpacity={0.3}
        strokeWidth={1.25}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </SceneSvg>
  );
}
