import { Circle, G, Path, Rect } from 'react-native-svg';

import type { WarningSeverity } from '~/features/layoutCheck';
import { useTheme } from '~/hooks/useTheme';
import { getBoundsCenter, getCenteredBounds, type Bounds } from '~/lib/geometry/bounds';
import type { Segment } from '~/lib/geometry/segment';
import { lightColors } from '~/lib/theme/tokens';

import type { Caption, Mark, Overlay } from '../model/overlay';
import { householdColors } from '../util/palettes';
import { getCirclePath, getPolygonPath, getSegmentPath } from '../util/svgPath';
import { SceneSvg } from './SceneSvg';
import { CenteredLabel, SceneText } from './SceneText';

/** The severities differ in the icon's shape as well as in colour. Paths are centred on the origin. */
const warningStyles = {
  danger: { colorToken: 'destructive', iconPath: getCirclePath({ x: 0, y: 0 }, 8) },
  caution: { colorToken: 'sun', iconPath: 'M0 -8.5L9 7L-9 7Z' },
} as const satisfies Record<WarningSeverity, unknown>;
const exclamationPath = 'M0 -3.5V0.8M0 4V4.1';

/**
 * A household's number is round and any other number is square. A badge has the same colours in
 * both colour schemes, as items do.
 */
function Badge({
  bounds,
  number,
  name,
  householdColor,
  isFilled,
}: Caption & { bounds: Bounds; isFilled?: boolean }) {
  const { minX, minY, maxX, maxY } = bounds;
  const height = maxY - minY;
  const y = minY + height / 2;
  const color = householdColor ? householdColors[householdColor].dark : lightColors.foreground;
  const isNumberInverted = isFilled || name !== undefined;
  const shapeProps = { x: minX, y: minY, height, rx: height * (householdColor ? 0.5 : 0.25) };
  return (
    <>
      <Rect
        {...shapeProps}
        width={maxX - minX}
        fill={lightColors.card}
        stroke={color}
        strokeWidth={height / 18}
      />
      {isNumberInverted && <Rect {...shapeProps} width={height} fill={color} />}
      <SceneText
        x={minX + height / 2}
        y={y}
        fontSize={height * (number < 10 ? 0.64 : 0.56)}
        fontWeight="700"
        fill={isNumberInverted ? lightColors.card : lightColors.foreground}
      >
        {String(number)}
      </SceneText>
      {name !== undefined && (
        <SceneText x={(minX + height + maxX) / 2 - 2} y={y} fill={lightColors.foreground}>
          {name}
        </SceneText>
      )}
    </>
  );
}

/** The number of a caption, for a list that explains the numbers on a plan. Decorative. */
export function NumberBadge({ number, householdColor, sizePx }: Caption & { sizePx: number }) {
  const bounds = getCenteredBounds(0.92 * sizePx, 0.92 * sizePx);
  return (
    <SceneSvg bounds={getCenteredBounds(sizePx, sizePx)}>
      <Badge {...{ bounds, number, householdColor }} isFilled={householdColor !== undefined} />
    </SceneSvg>
  );
}

function getMarkKey({ type, itemId }: Mark, index: number): string {
  return `${type}-${itemId ?? index}`;
}

function Pointer({ segment }: { segment: Segment }) {
  const { colors } = useTheme();
  const { x, y } = segment.end;
  return (
    <>
      <Path d={getSegmentPath(segment)} stroke={colors.foreground} strokeWidth={1.25} />
      <Circle
        cx={x}
        cy={y}
        r={2.25}
        fill={colors.foreground}
        stroke={colors.card}
        strokeWidth={0.75}
      />
    </>
  );
}

function MarkShape({ mark }: { mark: Mark }) {
  const { colors } = useTheme();
  const { x, y } = getBoundsCenter(mark.bounds);
  if (mark.type === 'label') return <CenteredLabel text={mark.text} tone={mark.tone} x={x} y={y} />;
  if (mark.type === 'badge') return <Badge {...mark} />;
  const { colorToken, iconPath } = warningStyles[mark.severity];
  return (
    <G transform={[1, 0, 0, 1, x, y]} stroke={colors.card} testID={`warning-icon-${mark.itemId}`}>
      <Path d={iconPath} fill={colors[colorToken]} strokeWidth={1.25} />
      <Path d={exclamationPath} strokeWidth={2} />
    </G>
  );
}

interface OverlayLayerProps {
  overlay: Overlay;
  /** Their marks keep their space, so that no other mark moves when a drag starts. */
  hiddenItemIds?: readonly string[];
}

/** The warning borders and the marks of `overlay`, for an `Svg` in screen pixels. */
export function OverlayLayer({ overlay, hiddenItemIds = [] }: OverlayLayerProps) {
  const { colors } = useTheme();
  const isShown = ({ itemId }: { itemId?: string }) => !itemId || !hiddenItemIds.includes(itemId);
  const borders = overlay.warningBorders.filter(isShown);
  const marks = overlay.marks.filter(isShown);
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      {(['caution', 'danger'] as const).map((severity) => {
        const color = colors[warningStyles[severity].colorToken];
        const path = borders
          .filter((border) => border.severity === severity)
          .map(({ polygon }) => getPolygonPath(polygon))
          .join('');
        return path === '' ? null : (
          <Path
            key={severity}
            d={path}
            fill={color}
            fillOpacity={0.14}
            stroke={color}
            strokeWidth={2.5}
          />
        );
      })}
      {/* Pointers are drawn first, since one may pass under another item's mark. */}
      {marks.map(
        (mark, index) =>
          mark.pointer && <Pointer key={getMarkKey(mark, index)} segment={mark.pointer} />,
      )}
      {marks.map((mark, index) => (
        <MarkShape key={getMarkKey(mark, index)} mark={mark} />
      ))}
    </G>
  );
}
