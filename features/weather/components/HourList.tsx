import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

import type { Plan, PlanWind } from '~/features/plan';
import { useIsDeferredMountDone } from '~/hooks/useIsDeferredMountDone';

import { isDayChosen, isHourChosen } from '../util/chosenWind';
import type { ForecastDay } from '../util/forecastDays';
import { summarizeHours } from '../util/summarizeHours';
import { DayHeading, dayHeadingHeightPx } from './DayHeading';
import { HourRow, hourRowHeightPx } from './HourRow';
import { ProviderCredit } from './ProviderCredit';
import { TripDaySummary } from './TripDaySummary';

/** More rows than the sheet shows on either side of the hour that it opens at. */
const initialRowRadius = 5;

interface HourListProps {
  days: ForecastDay[];
  plan: Plan;
  /** Scrolls with the rows, above the first day. */
  header: ReactNode;
  /** Shown below the chosen hour, or above `header` when no listed hour is chosen. */
  inlineAdvice: ReactNode;
  onWindChange: (wind: PlanWind) => void;
}

/** Opens at the chosen hour, or else at the trip day, and returns there when its layout changes. */
export function HourList({ days, plan, header, inlineAdvice, onWindChange }: HourListProps) {
  const { tripDate, northBearing, wind } = plan;
  const scrollViewRef = useRef<ScrollView>(null);
  const heightsRef = useRef({ header: 0, summary: 0 });
  const isEveryRowShown = useIsDeferredMountDone();
  const allHours = days.flatMap((day) => day.hours);
  const chosenHour = allHours.find((hour) => isHourChosen(hour, wind));
  const anchorHour = chosenHour ?? days.find(({ date }) => date === tripDate)?.hours[0];
  const anchorIndex = anchorHour ? allHours.indexOf(anchorHour) : 0;

  function getAnchorY(): number {
    if (inlineAdvice && !chosenHour) return 0;
    let dayY = heightsRef.current.header;
    for (const { date, hours } of days) {
      if (date === tripDate && !chosenHour) return dayY;
      if (date === tripDate) dayY += heightsRef.current.summary;
      const rowIndex = chosenHour ? hours.indexOf(chosenHour) : -1;
      // The hour before stays in view, unless the advice needs its room.
      if (rowIndex >= 0) return dayY + (inlineAdvice ? rowIndex : rowIndex - 1) * hourRowHeightPx;
      dayY += dayHeadingHeightPx + hours.length * hourRowHeightPx;
    }
    return 0;
  }

  function scrollToAnchor() {
    scrollViewRef.current?.scrollTo({ y: Math.max(0, getAnchorY()), animated: false });
  }

  function recordHeight(part: 'header' | 'summary', event: LayoutChangeEvent) {
    heightsRef.current[part] = event.nativeEvent.layout.height;
    scrollToAnchor();
  }

  // A flat list of children, because only a direct child of a ScrollView can be sticky.
  const children: ReactElement[] = [
    <View key="header" onLayout={(event) => recordHeight('header', event)} className="gap-2">
      {!chosenHour && inlineAdvice}
      {header}
    </View>,
  ];
  const headingIndices: number[] = [];
  for (const day of days) {
    headingIndices.push(children.length);
    children.push(<DayHeading key={day.date} day={day} isTripDay={day.date === tripDate} />);
    if (day.date === tripDate) {
      const summary = summarizeHours(day.hours);
      children.push(
        <View key="summary" onLayout={(event) => recordHeight('summary', event)}>
          <TripDaySummary
            summary={summary}
            isSelected={isDayChosen(summary, wind)}
            onWindChange={onWindChange}
          />
        </View>,
      );
    }
    for (const hour of day.hours) {
      const isNearAnchor = Math.abs(allHours.indexOf(hour) - anchorIndex) <= initialRowRadius;
      children.push(
        <View key={hour.time} style={{ minHeight: hourRowHeightPx }}>
          {(isEveryRowShown || isNearAnchor) && (
            <HourRow
              hour={hour}
              tripDate={tripDate}
              northBearing={northBearing}
              isSelected={hour === chosenHour}
              onWindChange={onWindChange}
            />
          )}
          {hour === chosenHour && inlineAdvice && (
            <View onLayout={scrollToAnchor} className="py-1">
              {inlineAdvice}
            </View>
          )}
        </View>,
      );
    }
  }
  children.push(<ProviderCredit key="credit" />);

  return (
    <ScrollView
      ref={scrollViewRef}
      stickyHeaderIndices={headingIndices}
      onLayout={scrollToAnchor}
      contentContainerClassName="px-card"
    >
      {children}
    </ScrollView>
  );
}
