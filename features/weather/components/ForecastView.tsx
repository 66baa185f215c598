import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { FlatList, Pressable, useWindowDimensions, View } from 'react-native';

import { Text } from '~/components/ui';
import type { Plan, PlanWind } from '~/features/plan';
import { useFontScale } from '~/hooks/useFontScale';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import { useOpenLink } from '~/hooks/useOpenLink';
import { useTranslation } from '~/hooks/useTranslation';
import type { Hour } from '~/services';

import type { CachedWeather } from '../hooks/usePlanWeather';
import { licenceUrl } from '../model/forecast';
import { getHourWind, getStartMs } from '../util/forecastHours';
import { getHourDate } from '../util/formatWeather';
import { DayCards } from './DayCards';
import { ForecastChart } from './ForecastChart';
import { ApproximateLocationNotice, CoverageNotice } from './ForecastNotices';
import { getHourListEntries, HourExcerpt, HourListItem, type HourListEntry } from './HourList';

/** Window heights, in units of the font scale, below which the sheet has too little room. */
const minCardsFirstHeightPx = 740;
const minRegularWindowHeightPx = 640;
/** Advice that would leave the rows less than this scrolls with them. */
const minRowsHeightPx = 66;
/** Stands for a section's height until its first layout. */
const estimatedSectionHeightPx = 200;
const adviceIndex = 1;

/** A part of the column above the hours. Its height is measured, whereas a row's is constant. */
interface Section {
  key: string;
  content: ReactNode;
  heightPx: number;
}

interface ForecastViewProps {
  plan: Plan;
  weather: CachedWeather;
  /** Stays above the column, or follows the advice where that would not fit below it. */
  banner: ReactNode;
  advice: ReactNode;
  hazardNotes: ReactNode;
  comfortNotes: ReactNode;
  /** Shown in place of the day cards, for a stay that is beyond the forecast. */
  manualControls: ReactNode;
  onChooseWind: (wind: PlanWind) => void;
  onEditPlan: () => void;
}

function SourceCredit() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <Pressable
      role="link"
      onPress={() => openLink(licenceUrl)}
      className="mx-card min-h-11 justify-center active:opacity-60"
    >
      <Text variant="secondary" color="mutedForeground" className="text-center underline">
        {t('weather.credit')}
      </Text>
    </Pressable>
  );
}

/** One virtualized column. The advice stays in view while the hours scroll under it. */
export function ForecastView(props: ForecastViewProps) {
  const { plan, weather, banner, advice, manualControls, onChooseWind, onEditPlan } = props;
  const { stay, currentWind, cache, now } = weather;
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const listRef = useRef<FlatList<Section | HourListEntry>>(null);
  const hasOpenedRef = useRef(false);
  const { size: viewportSize, onLayout: onViewportLayout } = useLayoutSize();
  const [heightPxByKey, setHeightPxByKey] = useState<Record<string, number>>({});
  const adviceHeightPx = heightPxByKey.advice ?? 0;
  const isWindowShort = height / fontScale < minRegularWindowHeightPx;
  const isAdviceFirst = stay.summary !== null && height / fontScale < minCardsFirstHeightPx;
  const isBannerPinned = !isWindowShort || !isAdviceFirst;
  const rowsHeightPx = (viewportSize?.height ?? Infinity) - adviceHeightPx;
  const isSticky = !isWindowShort && rowsHeightPx >= minRowsHeightPx;

  const { lat, lon, tripDate, nightCount, northBearing } = plan;
  // Each entry needs a time zone conversion, and choosing a wind changes `plan` but not `site`.
  const { site, hours, entries } = useMemo(() => {
    const site = { lat, lon, tripDate, nightCount, northBearing };
    const hours = cache?.hours ?? [];
    return { site, hours, entries: getHourListEntries(hours, site) };
  }, [cache, lat, lon, tripDate, nightCount, northBearing]);
  const findHour = (time: string | null | undefined) =>
    hours.find((hour) => time && getStartMs(hour) === Date.parse(time));
  const selectedHour = findHour(currentWind?.time);
  const peakHour = findHour(stay.summary?.windiestHour.time);

  function chooseHour(hour: Hour) {
    onChooseWind({ source: 'hour', time: hour.time, ...getHourWind(hour) });
  }

  function selectHour(hour: Hour) {
    chooseHour(hour);
    if (!isSticky) listRef.current?.scrollToOffset({ offset: 0 });
  }

  const coverageNotice = stay.hours.every((hour) => hour.isOutlook) && (
    <CoverageNotice plan={plan} stay={stay} now={now} onChangeDate={onEditPlan} />
  );
  const overview = stay.summary ? (
    <View className="pb-2">
      <DayCards
        days={stay.days}
        selectedDate={currentWind?.time ? getHourDate(currentWind.time, plan) : null}
        onSelectHour={chooseHour}
      />
    </View>
  ) : (
    <View className="gap-2 px-card pb-2">
      {coverageNotice}
      {manualControls}
    </View>
  );
  const listProps = { hours, plan: site, now, selectedHour, onSelectHour: selectHour };
  const sections = Object.entries({
    overview: !isAdviceFirst && overview,
    advice: <View className="bg-card px-card pb-2">{advice}</View>,
    details: (
      <>
        {!isBannerPinned && banner}
        <View className="px-card">{props.hazardNotes}</View>
        {peakHour && <HourExcerpt {...listProps} centerHour={peakHour} />}
        {isAdviceFirst && overview}
        <View className="gap-2.5 px-card pb-1 pt-2">
          {props.comfortNotes}
          {stay.summary && coverageNotice}
          <ApproximateLocationNotice plan={plan} onEditPlan={onEditPlan} />
          <ForecastChart {...listProps} />
        </View>
      </>
    ),
  }).map(([key, content]) => ({
    key,
    content,
    heightPx: heightPxByKey[key] ?? estimatedSectionHeightPx,
  }));
  const cells = [...sections, ...entries];

  useEffect(() => {
    const isMeasured = viewportSize && sections.every(({ key }) => key in heightPxByKey);
    if (hasOpenedRef.current || !isMeasured) return;
    hasOpenedRef.current = true;
    const item = entries.find(({ key }) => key === selectedHour?.time);
    if (!item || !isSticky || manualControls || currentWind?.wind.source !== 'hour') return;
    listRef.current?.scrollToItem({ item, viewOffset: adviceHeightPx, animated: false });
  });

  function renderCell({ item }: { item: Section | HourListEntry }) {
    if ('hour' in item) return <HourListItem entry={item} {...listProps} />;
    return (
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          setHeightPxByKey((current) => ({ ...current, [item.key]: layout.height }))
        }
      >
        {item.content}
      </View>
    );
  }

  return (
    <>
      {isBannerPinned && banner}
      <FlatList
        ref={listRef}
        testID="forecast-list"
        data={cells}
        renderItem={renderCell}
        getItemLayout={(_, index) => ({
          index,
          length: cells[index]?.heightPx ?? 0,
          offset: cells.slice(0, index).reduce((sum, { heightPx }) => sum + heightPx, 0),
        })}
        onLayout={onViewportLayout}
        stickyHeaderIndices={isSticky ? [adviceIndex] : undefined}
        // Defaults to true on Android, where clipping conflicts with a sticky cell.
        removeClippedSubviews={false}
        initialNumToRender={sections.length}
        maxToRenderPerBatch={4}
        windowSize={5}
        ListFooterComponent={SourceCredit}
      />
    </>
  );
}
