import { closestTo } from 'date-fns/closestTo';
import { isWithinInterval } from 'date-fns/isWithinInterval';
import Clock from 'lucide-react-native/icons/clock';
import Layers from 'lucide-react-native/icons/layers';
import Mountain from 'lucide-react-native/icons/mountain';

import { CardTitle } from '~/components/ui';
import {
  LocationPrompt,
  SheetButton,
  SheetButtonRow,
  SheetScrollView,
  ToolSlot,
  useEditorActions,
} from '~/features/editor';
import { getDaylight, getSliderSteps, type SunDay } from '~/features/sun';
import { useServices } from '~/hooks/useServices';
import { useToast } from '~/hooks/useToast';
import { useTranslation } from '~/hooks/useTranslation';
import { getSiteDate } from '~/lib/siteClock';

import { useSunDay } from '../hooks/useSunDay';
import { ExposureList } from './ExposureList';
import { SunControls } from './SunControls';

function SunActions({ day: { coordinates } }: { day: SunDay }) {
  const { t } = useTranslation();
  const { getNow } = useServices();
  const showToast = useToast();
  const { openSheet } = useEditorActions();
  const { stayDates, setDate, storeSunTime } = useSunDay();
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

  return (
    <SheetButtonRow className="px-card pb-2 pt-1">
      {isDuringStay && <SheetButton label={t('sun.now')} icon={Clock} onPress={showNow} />}
      <SheetButton
        label={t('sun.shadeMap.title')}
        icon={Layers}
        onPress={() => openSheet('shadeMap')}
      />
      <SheetButton
        label={t('skyline.title')}
        icon={Mountain}
        onPress={() => openSheet('skyline')}
      />
    </SheetButtonRow>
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
