import { useDeferredValue, useEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import { Text } from '~/components/ui';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import { useOpenLink } from '~/hooks/useOpenLink';
import { useTranslation } from '~/hooks/useTranslation';

import { licenceUrl } from '../model/forecast';
import { ForecastChart } from './ForecastChart';
import { getHourRowOffsetPx, HourExcerpt, HourList, type HourListProps } from './HourList';

/** Window heights, in units of the font scale, below which the sheet has too little room. */
const minCardsFirstHeightPx = 740;
const minRegularWindowHeightPx = 640;
/** Advice that would leave the rows less than this scrolls with them. */
const minRowsHeightPx = 66;

interface ForecastViewProps extends HourListProps {
  /** Stays above the column, or follows the advice where that would not fit below it. */
  banner: ReactNode;
  /** The day cards, or what takes their place. */
  overview: ReactNode;
  /** Keeps `overview` above `advice` in any window. */
  isOverviewFirst: boolean;
  advice: ReactNode;
  /** Shown above the rows around `peakIndex`. */
  hazardNotes: ReactNode;
  /** The index in `hours` of the stay's strongest wind, or -1. */
  peakIndex: number;
  /** Shown above the chart. */
  notes: ReactNode;
  /** Scrolls to the row at `selectedIndex` when the view opens. */
  opensAtSelectedHour: boolean;
}

function SourceCredit() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <Pressable
      role="link"
      onPress={() => openLink(licenceUrl)}
      className="min-h-11 justify-center active:opacity-60"
    >
      <Text variant="secondary" color="mutedForeground" className="text-center underline">
        {t('weather.credit')}
      </Text>
    </Pressable>
  );
}

/** One scrolling column. The advice stays in view while the hours scroll under it. */
export function ForecastView(props: ForecastViewProps) {
  const { banner, overview, isOverviewFirst, advice, notes, opensAtSelectedHour } = props;
  const { hazardNotes, peakIndex, hours, plan, now, selectedIndex, onSelectHour } = props;
  const { height, fontScale } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const hasOpenedRef = useRef(false);
  const { size: viewportSize, onLayout: onViewportLayout } = useLayoutSize();
  const { size: adviceSize, onLayout: onAdviceLayout } = useLayoutSize();
  const [listY, setListY] = useState<number | null>(null);
  // The 48 rows render after the first commit, in a background render that touches interrupt.
  const isListMounted = useDeferredValue(true, false);
  const isWindowShort = height / fontScale < minRegularWindowHeightPx;
  const isAdviceFirst = !isOverviewFirst && height / fontScale < minCardsFirstHeightPx;
  const isBannerPinned = !isWindowShort || !isAdviceFirst;
  const rowsHeightPx = (viewportSize?.height ?? Infinity) - (adviceSize?.height ?? 0);
  const isSticky = !isWindowShort && rowsHeightPx >= minRowsHeightPx;

  useEffect(() => {
    if (hasOpenedRef.current || !viewportSize || !adviceSize || listY === null) return;
    hasOpenedRef.current = true;
    if (!isSticky || !opensAtSelectedHour) return;
    const rowY = listY + getHourRowOffsetPx(hours, selectedIndex, plan);
    scrollViewRef.current?.scrollTo({ y: rowY - adviceSize.height, animated: false });
  });

  const selectHour: HourListProps['onSelectHour'] = (hour) => {
    onSelectHour(hour);
    if (!isSticky) scrollViewRef.current?.scrollTo({ y: 0 });
  };

  const listProps = { hours, plan, now, selectedIndex, onSelectHour: selectHour };

  // Only a direct child of a ScrollView can be sticky, so each slot is always a view.
  return (
    <>
      {isBannerPinned && banner}
      <ScrollView
        ref={scrollViewRef}
        onLayout={onViewportLayout}
        stickyHeaderIndices={isSticky ? [1] : undefined}
      >
        <View>{!isAdviceFirst && overview}</View>
        <View>
          <View onLayout={onAdviceLayout} className="bg-card px-card pb-2">
            {advice}
          </View>
        </View>
        <View>
          {!isBannerPinned && banner}
          {isAdviceFirst && overview}
        </View>
        <View className="px-card">
          {hazardNotes}
          {peakIndex >= 0 && <HourExcerpt {...listProps} centerIndex={peakIndex} />}
        </View>
        <View className="gap-2.5 px-card pb-1 pt-2">
          {notes}
          <ForecastChart {...listProps} />
        </View>
        {isListMounted && (
          <View onLayout={(event) => setListY(event.nativeEvent.layout.y)} className="px-card">
            <HourList {...listProps} />
            <SourceCredit />
          </View>
        )}
      </ScrollView>
    </>
  );
}
