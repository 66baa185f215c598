import Layers from 'lucide-react-native/icons/layers';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button, CardTitle, IconButton } from '~/components/ui';
import {
  LocationPrompt,
  SheetScrollView,
  useEditor,
  useEditorActions,
  useItems,
} from '~/features/editor';
import {
  createSunDay,
  describeSunStep,
  ExposureList,
  SunControls,
  SunStepContext,
  toSunTime,
  usePlayback,
  type SunDay,
} from '~/features/sun';
import { useTranslation } from '~/hooks/useTranslation';
import { getCoordinates } from '~/lib/coordinates';

import { useSetSunTime } from '../hooks/useSetSunTime';
import { useSetSweepTime } from './SunProvider';
import { useSunSite } from '../hooks/useSunSite';

/** Below this window width, in units of the text size, the sun's position needs the label's space. */
const minLabelledButtonWidthPx = 385;

function ShadeMapButton() {
  const { t } = useTranslation();
  const { openSheet } = useEditorActions();
  const { width, fontScale } = useWindowDimensions();
  const props = {
    label: t('sun.shadeMap.title'),
    icon: Layers,
    onPress: () => openSheet('shadeMap'),
  };
  return width / fontScale < minLabelledButtonWidthPx ? (
    <IconButton {...props} variant="outline" />
  ) : (
    <Button {...props} variant="outline" size="small" />
  );
}

function SunDayView({ day }: { day: SunDay }) {
  const { t } = useTranslation();
  const { selectItem, setMode } = useEditorActions();
  const setSunTime = useSetSunTime();
  const setSweepTime = useSetSweepTime();
  const sunOffsetMinutes = useEditor((state) => state.details.sunOffsetMinutes);
  const time = toSunTime(sunOffsetMinutes, day.daylight, day.steps);
  const site = useSunSite();
  const items = useItems();
  const selectedItemId = useEditor((state) => state.selectedItemId);

  function setTime(step: Date) {
    setSunTime(step, day.daylight);
  }

  const { isPlaying, play, pause, stop } = usePlayback({
    steps: day.steps,
    time,
    onTimeChange: setTime,
    onSweep: setSweepTime,
  });

  return (
    <SunStepContext value={describeSunStep(day, time, t)}>
      <SunControls
        day={day}
        isPlaying={isPlaying}
        action={<ShadeMapButton />}
        onTimeChange={(step) => {
          stop();
          setTime(step);
        }}
        onTogglePlay={isPlaying ? pause : play}
      />
      <ExposureList
        site={site}
        items={items}
        daylight={day.daylight}
        selectedItemId={selectedItemId}
        onSelectItem={selectItem}
        onPlaceGear={() => setMode('place')}
      />
    </SunStepContext>
  );
}

export function SunSheet() {
  const { t } = useTranslation();
  const site = useSunSite();
  const day = useMemo(() => {
    const coordinates = getCoordinates(site);
    return coordinates && createSunDay(site.tripDate, coordinates);
  }, [site]);

  if (day) return <SunDayView day={day} />;
  return (
    <SheetScrollView>
      <CardTitle title={t('sun.title')} hasInitialFocus />
      <LocationPrompt />
    </SheetScrollView>
  );
}
