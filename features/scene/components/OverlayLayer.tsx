import { Path, Rect } from 'react-native-svg';

import type { WarningSeverity } from '~/features/layoutCheck';
import type { PlacedItem } from '~/features/plan';
import { useTheme } from '~/hooks/useTheme';
import { getCenteredBounds } from '~/lib/geometry/bounds';
import { getFootprintPolygon } from '~/lib/geometry/footprint';
import type { Segment } from '~/lib/geometry/segment';
import { lightColors } from '~/lib/theme/tokens';

import type { Caption, Mark } from '../model/overlay';
import { householdColors } from '../util/palettes';
import { getCirclePath, getDotPath, getPolygonPath, getSegmentPath } from '../util/svgPath';
import type { Size } from '../util/viewport';
import { PixelSpace, usePixelSize } from './PlanSpace';
import { SceneSvg } from './SceneSvg';
import { Label, SceneText } from './SceneText';

/** The severities differ in the icon's shape as well as in colour. Paths are centred on the origin. */
const warningStyles = {
  danger: { colorToken: 'destructive', iconPath: getCirclePath({ x: 0, y: 0 }, 8) },
  caution: { colorToken: 'sun', iconPath: 'M0 -8.5L9 7L-9 7Z' },
} as const satisfies Record<WarningSeverity, unknown>;
const exclamationPath = 'M0 -3.5V0.8M0 4V4.1';

/**
 * Centred on the origin. A household's number is round and any other number is square. A badge has
 * the same colours in both colour schemes, as items do.
 */
function Badge(props: Caption & { size: Size; isFilled?: boolean }) {
  const { size, number, name, householdColor, isFilled } = props;
  const { width, height } = size;
  const color = householdColor ? householdColors[householdColor].dark : lightColors.foreground;
  const isNumberInverted = isFilled || name !== undefined;
  const rx = height * (householdColor ? 0.5 : 0.25);
  const shapeProps = { x: -width / 2, y: -height / 2, width, height, rx };
  return (
    <>
      <Rect {...shapeProps} fill={lightColors.card} stroke={color} strokeWidth={height / 18} />
      {isNumberInverted && <Rect {...shapeProps} width={height} fill={color} />}
      <SceneText
        x={(height - width) / 2}
        fontSize={height * (number < 10 ? 0.64 : 0.56)}
        fontWeight="700"
        fill={isNumberInverted ? lightColors.card : lightColors.foreground}
      >
        {String(number)}
      </SceneText>
      {name !== undefined && (
        <SceneText x={height / 2 - 2} fill={lightColors.foreground}>
          {name}
        </SceneText>
      )}
    </>
  );
}

/** The number of a caption, for a list that explains the numbers on a plan. Decorative. */
export function NumberBadge({ number, householdColor, sizePx }: Caption & { sizePx: number }) {
  const size = { width: 0.92 * sizePx, height: 0.92 * sizePx };
  return (
    <SceneSvg bounds={getCenteredBounds(sizePx, sizePx)}>
      <Badge {...{ size, number, householdColor }} isFilled={householdColor !== undefined} />
    </SceneSvg>
  );
}

function WarningIcon({ severity, itemId }: { severity: WarningSeverity; itemId?: string }) {
  const { colors } = useTheme();
  const { colorToken, iconPath } = warningStyles[severity];
  return (
    <>
      <Path
        testID={`warning-icon-${itemId}`}
        d={iconPath}
        fill={colors[colorToken]}
        stroke={colors.card}
        strokeWidth={1.25}
        strokeLinejoin="round"
      />
      <Path d={exclamationPath} stroke={colors.card} strokeWidth={2} strokeLinecap="round" />
    </>
  );
}

function Pointers({ segments }: { segments: readonly Segment[] }) {
  const { colors } = useTheme();
  const pixelM = usePixelSize();
  const dotsPath = segments.map(({ end }) => getDotPath(end, 2.25 * pixelM)).join('');
  return (
    <>
      <Path
        d={segments.map(getSegmentPath).join('')}
        stroke={colors.foreground}
        strokeWidth={1.25 * pixelM}
      />
      <Path
        d={dotsPath}
        fill={colors.foreground}
        stroke={colors.card}
        strokeWidth={0.75 * pixelM}
      />
    </>
  );
}

interface WarningBordersProps {
  items: readonly PlacedItem[];
  /** By item id. */
  severities: ReadonlyMap<string, WarningSeverity>;
}

export function WarningBorders({ items, severities }: WarningBordersProps) {
  const { colors } = useTheme();
  const pixelM = usePixelSize();
  return (['caution', 'danger'] as const).map((severity) => {
    const color = colors[warningStyles[severity].colorToken];
    const warnedItems = items.filter(({ id }) => severities.get(id) === severity);
    if (warnedItems.length === 0) return null;
    return (
      <Path
        key={severity}
        d={warnedItems.map(getFootprintPolygon).map(getPolygonPath).join('')}
        fill={color}
        fillOpacity={0.14}
        stroke={color}
        strokeWidth={2.5 * pixelM}
        strokeLinejoin="round"
      />
    );
  });
}

/** Draws the marks of an overlay in a `PlanSpace`. */
export function OverlayLayer({ marks }: { marks: readonly Mark[] }) {
  const pointers = marks.flatMap(({ pointer }) => pointer ?? []);
  return (
    <>
      {/* Pointers are drawn first, since one may pass under another item's mark. */}
      {pointers.length > 0 && <Pointers segments={pointers} />}
      {marks.map((mark, index) => (
        <PixelSpace key={`${mark.type}-${mark.itemId ?? index}`} center={mark.center}>
          {mark.type === 'label' && <Label text={mark.text} tone={mark.tone} />}
          {mark.type === 'badge' && <Badge {...mark} />}
          {mark.type === 'warningIcon' && <WarningIcon {...mark} />}
        </PixelSpace>
      ))}
    </>
  );
}
