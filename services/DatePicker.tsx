import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { parseCalendarDate, toCalendarDate } from '~/lib/calendarDate';
import { colorsByScheme } from '~/lib/theme/tokens';

import type { DatePickerProps } from '.';

/** Stays open after a pick, because its month and year wheel reports each stop as one. */
function InlineDatePicker({ value, language, colorScheme, onPick }: DatePickerProps) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={parseCalendarDate(value)}
      locale={language}
      themeVariant={colorScheme}
      accentColor={colorsByScheme[colorScheme].primary}
      onValueChange={(_event, date) => onPick(toCalendarDate(date))}
    />
  );
}

/** Uses the imperative API, because the component reopens its dialog whenever a callback changes. */
function DialogDatePicker({ value, onPick, onDismiss }: DatePickerProps) {
  const handlePick = useEffectEvent(onPick);
  const handleDismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseCalendarDate(value),
      onValueChange: (_event, date) => {
        handlePick(toCalendarDate(date));
        handleDismiss();
      },
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value]);
  return null;
}

export const DatePicker = Platform.OS === 'ios' ? InlineDatePicker : DialogDatePicker;
