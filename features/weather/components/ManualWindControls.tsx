import { View } from 'react-native';
import { Circle, Path, Text as SvgText } from 'react-native-svg';

import { Dial, Stepper, Text } from '~/components/ui';
import type { Wind } from '~/features/layoutCheck';
import type { PlanWind } from '~/features/plan';
import { useFormatter } from '~/hooks/useFormatter';
import { useTheme } from '~/hooks/useTheme';
import { useTranslation } from '~/hooks/useTranslation';
import { formatCompassPoint } from '~/lib/format';
import { getDirection, roundDegrees, toBearing, toScreenAngle } from '~/lib/geometry/angle';
import { fontFamily } from '~/lib/theme/tokens';

const maxSpeedMs = 30;
const initialWind: Wind = { fromDeg: 0, speedMs: 3 };
/** No touch yields this angle, so a touch at any angle is a change. */
const unsetAngleDeg = 360;
const cardinalBearingsDeg = [0, 90, 180, 270];
const labelRadiusPx = 46;

function CompassFace({ northBearing }: { northBearing: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return cardinalBearingsDeg.map((bearingDeg) => {
    const { x, y } = getDirection(toScreenAngle(bearingDeg, northBearing));
    return (
      <SvgText
        key={bearingDeg}
        x={x * labelRadiusPx}
        y={y * labelRadiusPx + 4}
        fill={bearingDeg === 0 ? colors.destructive : colors.mutedForeground}
        fontFamily={fontFamily}
        fontSize={12}
        fontWeight="700"
        textAnchor="middle"
      >
        {formatCompassPoint(bearingDeg, t)}
      </SvgText>
    );
  });
}

/** The knob is where the wind comes from, and the arrow points downwind. */
function WindNeedle() {
  const { colors } = useTheme();
  return (
    <>
      <Circle cy={-62} r={8} fill={colors.wind} stroke={colors.card} strokeWidth={2} />
      <Path
        d="M0 -30V30M-11 18L0 30L11 18"
        fill="none"
        stroke={colors.wind}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

interface ManualWindControlsProps {
  /** Nothing is stored until the user changes the direction or the speed. */
  wind: Wind | undefined;
  northBearing: number;
  onWindChange: (wind: PlanWind) => void;
}

/** The dial is in the canvas's frame, so its arrow is parallel to the one on the plan. */
export function ManualWindControls({ wind, northBearing, onWindChange }: ManualWindControlsProps) {
  const { t, formatWindSpeed } = useFormatter();
  const { fromDeg, speedMs } = wind ?? initialWind;
  const directionText = t(wind ? 'weather.manual.directionValue' : 'weather.manual.unset', {
    direction: formatCompassPoint(fromDeg, t),
    degrees: roundDegrees(fromDeg),
  });

  function changeWind(changes: Partial<Wind>) {
    onWindChange({ source: 'manual', fromDeg, speedMs, ...changes });
  }

  return (
    <View className="-mx-2 flex-row items-center justify-evenly">
      <Dial
        label={t('weather.manual.direction')}
        valueDeg={wind ? toScreenAngle(fromDeg, northBearing) : unsetAngleDeg}
        valueText={directionText}
        onChange={(angleDeg) => changeWind({ fromDeg: toBearing(angleDeg, northBearing) })}
        face={<CompassFace northBearing={northBearing} />}
        needle={wind && <WindNeedle />}
      />
      <View className="shrink items-center">
        <Text variant="secondary" color="mutedForeground">
          {t('weather.manual.direction')}
        </Text>
        <Text variant="subheading" isTabular className="text-center">
          {directionText}
        </Text>
        <Text variant="secondary" color="mutedForeground" className="mb-1 mt-3">
          {t('weather.manual.speed')}
        </Text>
        <Stepper
          label={t('weather.manual.speed')}
          value={Math.round(speedMs)}
          valueText={formatWindSpeed(speedMs)}
          min={0}
          max={maxSpeedMs}
          onChange={(newSpeedMs) => changeWind({ speedMs: newSpeedMs })}
        />
      </View>
    </View>
  );
}
