import { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';
import { useTranslation } from '~/hooks/useTranslation';
import { formatCompassPoint } from '~/lib/format';
import { rotatePoint } from '~/lib/geometry/angle';
import { getBoundsCenter, getCenteredBounds } from '~/lib/geometry/bounds';

import type { MarkerDirection, Overlay } from '../model/overlay';
import { markerArrowLengthPx, markerRadiusPx } from '../util/controlBounds';
import { formatPoint, getCirclePath } from '../util/svgPath';
import { getLabelSize } from '../util/textWidth';
import { getRectBounds, toScreenPoint, type ScreenPoint, type Size } from '../util/viewport';
import { SceneSvg } from './SceneSvg';
import { Label } from './SceneText';

// Each component is a view that is positioned in its parent's pixels.

const streakSpacingPx = 54;
/** In pixels about the centre of the disc. */
const glyphPaths = {
  sun: `${getCirclePath({ x: 0, y: 0 }, 3.2)}M0 -8V-6.3M0 8V6.3M-8 0H-6.3M8 0H6.3M-5.7 -5.7L-4.5 -4.5M5.7 5.7L4.5 4.5M5.7 -5.7L4.5 -4.5M-5.7 5.7L-4.5 4.5`,
  wind: 'M-7.5 -3.2H-0.5C2.6 -3.2 2.4 -8.4 -1.5 -7M-7.5 0H5C9 0 8.6 -5.6 4.6 -4.4M-7.5 3.2H1.5C4.8 3.2 4.6 8.6 0.5 7',
};
/** Contains a marker at any angle. Android keeps the bitmap of an `Svg` whose size is constant. */
const markerSizePx = 2 * (markerArrowLengthPx + 4);

/** An arrow along the screen angle `angleDeg`, in commands relative to its tail. */
function getArrowCommands(angleDeg: number, lengthPx: number, headPx: number): string {
  const formatOffset = (x: number, y: number) => formatPoint(rotatePoint({ x, y }, angleDeg));
  return `l${formatOffset(0, -lengthPx)}m${formatOffset(-headPx, headPx)}l${formatOffset(headPx, -headPx)}l${formatOffset(headPx, headPx)}`;
}

interface DirectionMarkerProps extends MarkerDirection {
  source: 'sun' | 'wind';
  center: ScreenPoint;
  /** The wind in words, for screen readers. */
  text?: string;
}

/** A disc with an arrow. */
export function DirectionMarker(props: DirectionMarkerProps) {
  const { source, center, sourceBearingDeg, arrowAngleDeg, text = '' } = props;
  const { colors } = useTheme();
  const { t } = useTranslation();
  const sunDirection = formatCompassPoint(sourceBearingDeg, t);
  const direction = formatCompassPoint(sourceBearingDeg + 180, t);
  const label =
    source === 'sun'
      ? t('scene.sunMarker', { sunDirection, shadowDirection: direction })
      : t('scene.windMarker', { direction, wind: text });
  const arrowPath = `M0 0${getArrowCommands(arrowAngleDeg, markerArrowLengthPx, 7)}`;
  return (
    <SceneSvg bounds={getCenteredBounds(markerSizePx, markerSizePx)} origin={center} label={label}>
      <G strokeLinecap="round" strokeLinejoin="round" fill="none" stroke={colors.card}>
        <Path d={arrowPath} strokeWidth={6} />
        <Path d={arrowPath} stroke={colors[source]} strokeWidth={3} />
        <Circle r={markerRadiusPx} fill={colors[source]} strokeWidth={2} />
        <Path d={glyphPaths[source]} strokeWidth={1.5} />
      </G>
    </SceneSvg>
  );
}

export function DirectionMarkers({ overlay }: { overlay: Overlay }) {
  const { sunMarker, windMarker, viewport } = overlay;
  const { width, height } = getLabelSize(windMarker?.text ?? '');
  return (
    <>
      {sunMarker && (
        <DirectionMarker
          {...sunMarker}
          source="sun"
          center={toScreenPoint(sunMarker.center, viewport)}
        />
      )}
      {windMarker && (
        <>
          <DirectionMarker
            {...windMarker}
            source="wind"
            center={toScreenPoint(windMarker.center, viewport)}
          />
          <SceneSvg
            bounds={getCenteredBounds(width, height)}
            origin={toScreenPoint(getBoundsCenter(windMarker.labelBounds), viewport)}
          >
            <Label text={windMarker.text} tone="wind" />
          </SceneSvg>
        </>
      )}
    </>
  );
}

/** Faint arrows in staggered rows across `area`. */
export function WindStreaks({ arrowAngleDeg, area }: { arrowAngleDeg: number; area: Size }) {
  const { colors } = useTheme();
  const arrow = getArrowCommands(arrowAngleDeg, 20, 3);
  let path = '';
  for (let rowIndex = 0; rowIndex * streakSpacingPx < area.height; rowIndex++) {
    const y = (rowIndex + 0.5) * streakSpacingPx;
    const firstX = streakSpacingPx * (rowIndex % 2 === 0 ? 0.25 : 0.75);
    for (let x = firstX; x < area.width; x += streakSpacingPx) path += `M${x} ${y}${arrow}`;
  }
  return (
    <SceneSvg bounds={getRectBounds(area)} origin={{ xPx: 0, yPx: 0 }}>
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
