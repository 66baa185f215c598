import * as DialogPrimitive from '@rn-primitives/dialog';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { cardClasses, compactFontScale, IconButton, Overlay, Text } from '~/components/ui';
import { parseCalendarDate, toCalendarDate } from '~/lib/calendarDate';
import { formatDate } from '~/lib/format';
import { cn } from '~/lib/theme/cn';
import { colorsByScheme } from '~/lib/theme/tokens';
import type { DatePickerProps } from '~/services';

const labels = {
  en: { previous: 'Previous month', next: 'Next month' },
  'zh-TW': { previous: '上個月', next: '下個月' },
};

function getWeeks(month: Date): Date[][] {
  return eachWeekOfInterval({ start: month, end: endOfMonth(month) }).map((weekStart) =>
    Array.from({ length: 7 }, (_, dayIndex) => addDays(weekStart, dayIndex)),
  );
}

function MonthGrid({ value, language, onPick, onDismiss }: DatePickerProps) {
  const [month, setMonth] = useState(() => startOfMonth(parseCalendarDate(value)));
  const weeks = getWeeks(month);

  function renderDay(day: Date) {
    const date = toCalendarDate(day);
    if (!isSameMonth(day, month)) return <View key={date} className="flex-1" />;
    const isSelected = date === value;
    return (
      <Pressable
        key={date}
        role="button"
        aria-label={formatDate(day, language, 'full')}
        onPress={() => {
          onPick(date);
          onDismiss();
        }}
        className="h-11 flex-1 items-center justify-center active:opacity-60"
      >
        <View
          className={cn(
            'h-9 w-9 items-center justify-center rounded-full',
            isSelected && 'bg-primary',
          )}
        >
          <Text
            isTabular
            maxFontSizeMultiplier={compactFontScale}
            color={isSelected ? 'onPrimary' : 'foreground'}
            className={isSelected ? 'font-bold' : 'font-medium'}
          >
            {day.getDate()}
          </Text>
        </View>
      </Pressable>
    );
  }

  return (
    <View className={cn(cardClasses, 'w-[314px] px-0.5 py-2')}>
      <View className="flex-row items-center pl-3">
        <Text variant="subheading" maxFontSizeMultiplier={compactFontScale} className="flex-1">
          {month.toLocaleDateString(language, { year: 'numeric', month: 'long' })}
        </Text>
        <IconButton
          label={labels[language].previous}
          icon={ChevronLeft}
          color="primary"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          label={labels[language].next}
          icon={ChevronRight}
          color="primary"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden className="flex-row py-1">
        {weeks[0]?.map((day) => (
          <Text
            key={day.getDay()}
            variant="caption"
            color="mutedForeground"
            maxFontSizeMultiplier={compactFontScale}
            className="flex-1 text-center"
          >
            {day.toLocaleDateString(language, { weekday: 'narrow' })}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

/** A modal calendar, like the one that Android shows. Seven 44 px days fit a 320 px screen. */
export function CalendarDatePicker(props: DatePickerProps) {
  const { colorScheme, onDismiss } = props;
  return (
    <Overlay onClose={onDismiss}>
      <View className="flex-1 items-center justify-center">
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onDismiss}
          style={[StyleSheet.absoluteFill, { backgroundColor: colorsByScheme[colorScheme].scrim }]}
        />
        <DialogPrimitive.Content>
          <MonthGrid {...props} />
        </DialogPrimitive.Content>
      </View>
    </Overlay>
  );
}
