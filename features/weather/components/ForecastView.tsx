import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { FlatList, Pressable, useWindowDimensions, View } from 'react-native';

import { Text } from '~/components/ui';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import { useOpenLink } from '~/hooks/useOpenLink';
import { useTranslation } from '~/hooks/useTranslation';
import type { Hour } from '~/services';

import { licenceUrl } from '../model/forecast';
import { ForecastChart } from './ForecastChart';
import {
  getHourListEntries,
  HourExcerpt,
  HourListItem,
  type HourListEntry,
  type HourListProps,
} from './HourList';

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

interface ForecastViewProps extends HourListProps {
  /** Stays above the column, or follows the advice where that would not fit below it. */
  banner: ReactNode;
  /** The day cards, or what takes their place. */
  overview: ReactNode;
  /** Keeps `overview` above `advice` in any window. */
  isOverviewFirst: boolean;
  advice: ReactNode;
  /** Shown above the rows around `peakHour`. */
  hazardNotes: ReactNode;
  /** The element of `hours` with the stay's strongest wind. */
  peakHour: Hour | undefined;
  /** Shown above the chart. */
  notes: ReactNode;
  /** Scrolls to the row of `selectedHour` when the view opens. */
  opensAtSelectedHour: boolean;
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
  const { banner, overview, isOverviewFirst, advice, notes, opensAtSelectedHour } = props;
  const { hazardNotes, peakHour, hours, plan, now, selectedHour, onSelectHour } = props;
  const { height, fontScale } = useWindowDimensions();
  const listRef = useRef<FlatList<Section | HourListEntry>>(null);
  const hasOpenedRef = useRef(false);
  const { size: viewportSize, onLayout: onViewportLayout } = useLayoutSize();
  const [heightPxByKey, setHeightPxByKey] = useState<Record<string, number>>({});
  const adviceHeightPx = heightPxByKey.advice ?? 0;
  const isWindowShort = height / fontScale < minRegularWindowHeightPx;
  const isAdviceFirst = !isOverviewFirst && height / fontScale < minCardsFirstHeightPx;
  const isBannerPinned = !isWindowShort || !isAdviceFirst;
  const rowsHeightPx = (viewportSize?.height ?? Infinity) - adviceHeightPx;
  const isSticky = !isWindowShort && rowsHeightPx >= minRowsHeightPx;

  function selectHour(hour: Hour) {
    onSelectHour(hour);
    if (!isSticky) listRef.current?.scrollToOffset({ offset: 0 });
  }

  const listProps = { hours, plan, now, selectedHour, onSelectHour: selectHour };
  const sections = Object.entries({
    overview: !isAdviceFirst && overview,
    advice: <View className="bg-card px-card pb-2">{advice}</View>,
    details: (
      <>
        {!isBannerPinned && banner}
        {isAdviceFirst && overview}
        <View className="px-card">{hazardNotes}</View>
        {peakHour && <HourExcerpt {...listProps} centerHour={peakHour} />}
        <View className="gap-2.5 px-card pb-1 pt-2">
          {notes}
          <ForecastChart {...listProps} />
        </View>
      </>
    ),
  }).map(([key, content]) => ({
    key,
    content,
    heightPx: heightPxByKey[key] ?? estimatedSectionHeightPx,
  }));
  const entries = useMemo(() => getHourListEntries(hours, plan), [hours, plan]);
  const cells = [...sections, ...entries];

  useEffect(() => {
    const isMeasured = viewportSize && sections.every(({ key }) => key in heightPxByKey);
    if (hasOpenedRef.current || !isMeasured) return;
    hasOpenedRef.current = true;
    const item = entries.find(({ key }) => key === selectedHour?.time);
    if (!item || !isSticky || !opensAtSelectedHour) return;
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
