import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ActionMenu, Button, IconButton, SegmentedControl } from '~/components/ui';
import { useFontScale } from '~/hooks/useFontScale';
import { useTranslation } from '~/hooks/useTranslation';
import { formatDate } from '~/lib/format';

import { useSunDay } from '../hooks/useSunDay';

const segmentWidthPx = 50;
/** The width, in units of the text size, that the rest of the picker's row needs. */
const reservedWidthPx = 220;
const maxSegmentCount = 4;
/** In a narrower window, in units of the text size, the time needs the label's space. */
const minLabelledButtonWidthPx = 280;

/** Chooses a day of the stay: in segments where they fit, and otherwise from a menu. */
export function DayPicker({ date }: { date: string }) {
  const { t, language } = useTranslation();
  const { stayDates, setDate } = useSunDay();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (stayDates.length === 1) return null;

  const segmentsWidthPx = stayDates.length * segmentWidthPx;
  if (
    stayDates.length <= maxSegmentCount &&
    width / fontScale >= reservedWidthPx + segmentsWidthPx
  ) {
    return (
      <View style={{ width: segmentsWidthPx * fontScale }}>
        <SegmentedControl
          label={t('sun.day')}
          options={stayDates.map((value) => ({
            value,
            label: formatDate(value, language, 'weekdayName'),
          }))}
          value={date}
          onChange={setDate}
          variant="prominent"
          className="bg-muted"
        />
      </View>
    );
  }

  const menuLabel = `${t('sun.day')}, ${formatDate(date, language)}`;
  const buttonProps = {
    variant: 'outline',
    onPress: () => setIsMenuOpen(true),
  } as const;
  return (
    <>
      {width / fontScale < minLabelledButtonWidthPx ? (
        <IconButton {...buttonProps} label={menuLabel} icon={Calendar} />
      ) : (
        <Button
          {...buttonProps}
          label={formatDate(date, language, 'day')}
          aria-label={menuLabel}
          size="small"
        />
      )}
      {isMenuOpen && (
        <ActionMenu
          title={t('sun.day')}
          actions={stayDates.map((stayDate) => ({
            label: formatDate(stayDate, language),
            icon: stayDate === date ? Check : Calendar,
            onPress: () => setDate(stayDate),
          }))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
