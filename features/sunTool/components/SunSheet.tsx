import { closestTo } from 'date-fns/closestTo';
import { isWithinInterval } from 'date-fns/isWithinInterval';
import Clock from 'lucide-react-native/icons/clock';
import Layers from 'lucide-react-native/icons/layers';
import Mountain from 'lucide-react-native/icons/mountain';
import { useWindowDimensions, View } from 'react-native';

import { Button, CardTitle } from '~/components/ui';
import { LocationPrompt, SheetScrollView, ToolSlot, useEditorActions } from '~/features/editor';
import { getDaylight, getSliderSteps, type SunDay } from '~/features/sun';
import { useServices } from '~/hooks/useServices';
import { useToast } from '~/hooks/useToast';
import { useTranslation } from '~/hooks/useTranslation';
import { getSiteDate } from '~/lib/siteClock';

import { useSunDay } from '../hooks/useSunDay';
import { ExposureList } from './ExposureList';
import { SunControls } from './SunControls';

/** The window width, in units of the text size, that one button needs to show its icon. */
const minIconButtonWidthPx = 124;

function SunActions({ day: { coordinates } }: { day: SunDay }) {
  const { t } = useTranslation();
  const { getNow } = useServices();
  const showToast = useToast();
  const { openSheet } = useEditorActions();
  const { stayDates, setDate, storeSunTime } = useSunDay();
  const { width, fontScale } = useWindowDimensions();
  const isDuringStay = stayDates.includes(getSiteDate(getNow(), coordinates));

  function showNow() {
    const now = getNow();
    const date = getSiteDate(now, coordinates);
    const daylight = getDaylight(date, coordinates);
    setDate(date);
    storeSunTime(closestTo(now, getSliderSteps(daylight)) ?? now, daylight);
    if (daylight.kind === 'normal' && !isWithinInterval(now, daylight)) {
      void showToast({ message: t('sun.nowIsDark') });
    }
  }

  const actions = [
    ...(isDuringStay ? [{ label: t('sun.now'), icon: Clock, onPress: showNow }] : []),
    { label: t('sun.shadeMap.title'), icon: Layers, onPress: () => openSheet('shadeMap') },
    { label: t('skyline.title'), icon: Mountain, onPress: () => openSheet('skyline') },
  ];
  const hasIcons = width / fontScale >= actions.length * minIconButtonWidthPx;
  return (
    <View className="flex-row gap-2 px-card pb-2 pt-1">
      {actions.map(({ label, icon, onPress }) => (
        <Button
          key={label}
          label={label}
          icon={hasIcons ? icon : undefined}
          variant="secondary"
          size="small"
          className="shrink grow"
          onPress={onPress}
        />
      ))}
    </View>
  );
}

export function SunSheet() {
  const { t } = useTranslation();
  const { day } = useSunDay();
  if (day) {
    return (
      <>
        <SunControls day={day} />
        <ExposureList day={day} />
        <SunActions day={day} />
      </>
    );
  }
  return (
    <SheetScrollView>
      <CardTitle title={t('sun.title')} hasInitialFocus />
      <ToolSlot name="SunNotice" />
      <LocationPrompt />
    </SheetScrollView>
  );
}
