import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path, Rect, Text as SvgText, type TextProps } from 'react-native-svg';

import { Text } from '~/components/ui';
import { useFormatter } from '~/hooks/useFormatter';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import { useTheme } from '~/hooks/useTheme';
import { getCoordinates } from '~/lib/coordinates';
import { formatDate } from '~/lib/format';
import { getStayDates } from '~/lib/stay';
import { cn } from '~/lib/theme/cn';
import { fontFamily } from '~/lib/theme/tokens';

import { layOutChart } from '../util/chartLayout';
import { getHourTense, isHourPast } from '../util/forecastHours';
import { formatRain, getHourDate } from '../util/formatWeather';
import type { HourListProps } from './HourList';

const heightPx = 96;
/** The room around the plot for the axes' labels. */
const insetsPx = { left: 46, right: 28, top: 18, bottom: 17 };
const tickStepHours = 12;
/** A shorter day has no room for its name. */
const minLabelledHourCount = 9;

function AxisLabel(textProps: TextProps) {
  const { colors } = useTheme();
  return (
    <SvgText
      fill={colors.mutedForeground}
      fontFamily={fontFamily}
      fontSize={11}
      fontWeight="600"
      textAnchor="middle"
      {...textProps}
    />
  );
}

function LegendEntry({ label, swatchClassName }: { label: string; swatchClassName: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={cn('rounded-sm', swatchClassName)} />
      <Text variant="caption" color="mutedForeground">
        {label}
      </Text>
    </View>
  );
}

function Plot(props: HourListProps & { widthPx: number }) {
  const { hours, plan, now, selectedHour, onSelectHour, widthPx } = props;
  const { t, language, formatHour, formatTemperature, formatWindSpeed } = useFormatter();
  const { colors } = useTheme();
  const area = {
    x: insetsPx.left,
    y: insetsPx.top,
    width: widthPx - insetsPx.left - insetsPx.right,
    height: heightPx - insetsPx.top - insetsPx.bottom,
  };
  const bottomY = area.y + area.height;
  const chart = layOutChart(hours, area);
  const { getX, hourWidthPx } = chart;
  const presentHour = hours.find((hour) => getHourTense(hour, now) === 'present');
  const dates = hours.map(({ time }) => getHourDate(time, plan));
  const days = [...new Set(dates)].map((date) => {
    const columnXs = hours.filter((_, index) => dates[index] === date).map(getX);
    const x = Math.min(...columnXs) - hourWidthPx / 2;
    return { date, x, width: Math.max(...columnXs) + hourWidthPx / 2 - x };
  });
  // A tick beside the present hour would overlap its label.
  const tickHours = hours.filter(
    (hour) =>
      new Date(hour.time).getHours() % tickStepHours === 0 &&
      !(presentHour && Math.abs(getX(hour) - getX(presentHour)) < 32),
  );
  const lineProps = { fill: 'none', strokeLinejoin: 'round', strokeLinecap: 'round' } as const;
  const windLabelProps = { x: area.x - 4, textAnchor: 'end', fill: colors.primary } as const;
  const temperatureLabelProps = {
    x: area.x + area.width + 4,
    textAnchor: 'start',
    fill: colors.warning,
  } as const;

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => {
      const hour = chart.findNearestHour(x);
      if (hour && !isHourPast(hour, now)) onSelectHour(hour);
    });

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View collapsable={false}>
        <Svg width={widthPx} height={heightPx}>
          {days.map(({ date, x, width }) => (
            <Rect
              key={date}
              x={x}
              width={Math.max(0, width - 1.5)}
              height={bottomY}
              rx={6}
              fill={getStayDates(plan).includes(date) ? colors.accent : colors.background}
            />
          ))}
          {days
            .filter(({ width }) => width >= minLabelledHourCount * hourWidthPx)
            .map(({ date, x, width }) => (
              <AxisLabel key={date} x={x + width / 2} y={12}>
                {formatDate(date, language, 'day')}
              </AxisLabel>
            ))}
          {selectedHour && (
            <Path
              d={`M${getX(selectedHour)} ${area.y - 3}V${bottomY}`}
              stroke={colors.primary}
              strokeOpacity={0.25}
              strokeWidth={hourWidthPx + 2}
            />
          )}
          <Path d={chart.rainPath} stroke={colors.wind} strokeWidth={hourWidthPx * 0.7} />
          <Path d={chart.temperaturePath} {...lineProps} stroke={colors.sun} strokeWidth={1.5} />
          <Path d={chart.windPath} {...lineProps} stroke={colors.primary} strokeWidth={2} />
          {presentHour && (
            <>
              <Path
                d={`M${getX(presentHour)} ${area.y - 3}V${bottomY + 3}`}
                stroke={colors.foreground}
                strokeDasharray="2 2"
              />
              <AxisLabel x={getX(presentHour)} y={heightPx - 3} fill={colors.foreground}>
                {t('weather.hours.present')}
              </AxisLabel>
            </>
          )}
          {tickHours.map((hour) => (
            <AxisLabel key={hour.time} x={getX(hour)} y={heightPx - 3}>
              {formatHour(new Date(hour.time))}
            </AxisLabel>
          ))}
          <AxisLabel {...windLabelProps} y={area.y + 4}>
            {formatWindSpeed(chart.windScaleMs)}
          </AxisLabel>
          <AxisLabel {...windLabelProps} y={bottomY}>
            0
          </AxisLabel>
          <AxisLabel {...temperatureLabelProps} y={area.y + 4}>
            {formatTemperature(chart.highC)}
          </AxisLabel>
          <AxisLabel {...temperatureLabelProps} y={bottomY}>
            {formatTemperature(chart.lowC)}
          </AxisLabel>
        </Svg>
      </View>
    </GestureDetector>
  );
}

/** Wind, temperature and rain. A tap picks an hour; a screen reader picks its row. */
export function ForecastChart(props: HourListProps) {
  const { hours, plan, now } = props;
  const formatter = useFormatter();
  const { t } = formatter;
  const { size, onLayout } = useLayoutSize();
  const speed = formatter.formatWindSpeed(Math.max(...hours.map((hour) => hour.windSpeedMs)));
  const rain = formatRain(Math.max(...hours.map((hour) => hour.rainMm)));
  const campTime = formatter.formatCampTime(now, getCoordinates(plan));

  return (
    <View accessible role="img" aria-label={t('weather.chart.label', { speed, rain })}>
      <View onLayout={onLayout} style={{ height: heightPx }}>
        {size && <Plot {...props} widthPx={size.width} />}
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-3 pt-0.5">
        <LegendEntry label={t('weather.chart.wind')} swatchClassName="h-0.5 w-3 bg-primary" />
        <LegendEntry label={t('weather.chart.temperature')} swatchClassName="h-0.5 w-3 bg-sun" />
        <LegendEntry
          label={t('weather.chart.rain', { rain })}
          swatchClassName="h-2.5 w-1.5 bg-wind"
        />
        {campTime !== null && (
          <Text variant="caption" color="mutedForeground">
            {t('weather.hours.phoneTime')}
          </Text>
        )}
      </View>
    </View>
  );
}
