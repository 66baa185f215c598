import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Mountain from 'lucide-react-native/icons/mountain';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pointer from 'lucide-react-native/icons/pointer';
import Sun from 'lucide-react-native/icons/sun';
import { View } from 'react-native';

import { Button, CardTitle, Icon, Notice, ProgressBar, Text } from '~/components/ui';
import {
  LocationPrompt,
  SheetPrompt,
  SheetScrollView,
  TapPointActions,
  isOutlineClosed,
  useEditor,
  useEditorActions,
} from '~/features/editor';
import {
  formatShadeSummary,
  formatSunMinutes,
  getDaylight,
  PolarNightNotice,
} from '~/features/sun';
import { useAnnouncement } from '~/hooks/useScreenReader';
import { useTranslation } from '~/hooks/useTranslation';
import { getCoordinates } from '~/lib/coordinates';
import { getItemName } from '~/lib/items/itemName';

import { useShadeMap } from '../hooks/useShadeMap';
import { useSunDay } from '../hooks/useSunDay';
import { DayPeriodControl } from './DayPeriodControl';
import { ShadeLegend } from './ShadeLegend';

/** One row for the progress, the hint or the tapped value, so the sheet keeps its height. */
function ShadeMapStatus() {
  const { t } = useTranslation();
  const { shadeMap, progress, reading } = useShadeMap();
  const { outline } = useEditor((state) => state.document);
  const sunMinutes = reading?.sunMinutes ?? null;
  const text =
    sunMinutes === null
      ? t(reading ? 'sun.shadeMap.outsideSite' : 'sun.shadeMap.hint')
      : t('sun.shadeMap.reading', {
          name: reading?.item ? getItemName(reading.item, t) : t('sun.shadeMap.spot'),
          value: formatSunMinutes(sunMinutes, t),
        });
  const summary = shadeMap ? formatShadeSummary(shadeMap, outline, t) : undefined;
  // A screen reader gets the summary in place of the hint to tap.
  const spokenText = reading ? text : summary;
  useAnnouncement([progress === null ? spokenText : undefined]);

  if (progress !== null) {
    return (
      <View className="flex-row items-center gap-3">
        <Text variant="secondary" color="mutedForeground" className="shrink">
          {t('sun.shadeMap.progress')}
        </Text>
        <View className="min-w-16 flex-1">
          <ProgressBar label={t('sun.shadeMap.progress')} fraction={progress} />
        </View>
      </View>
    );
  }

  const color = sunMinutes === null ? 'mutedForeground' : 'foreground';
  return (
    <TapPointActions aria-label={spokenText} className="flex-row items-center gap-2">
      <Icon icon={Pointer} size={15} color={color} />
      <Text variant="secondary" color={color} className="flex-1 font-semibold">
        {text}
      </Text>
    </TapPointActions>
  );
}

function ShadeMapContent() {
  const { t } = useTranslation();
  const { openSheet, setMode } = useEditorActions();
  const { site } = useSunDay();
  const hasOutline = useEditor((state) => isOutlineClosed(state.document));
  const { shadeMap } = useShadeMap();

  const coordinates = getCoordinates(site);
  if (!coordinates) return <LocationPrompt />;
  if (getDaylight(site.tripDate, coordinates).kind === 'polarNight') {
    return <PolarNightNotice />;
  }
  if (!hasOutline) {
    return (
      <SheetPrompt
        icon={PenLine}
        title={t('sun.shadeMap.noOutline.title')}
        message={t('sun.shadeMap.noOutline.message')}
        actionLabel={t('sun.shadeMap.noOutline.action')}
        onPress={() => setMode('outline')}
      />
    );
  }

  if (shadeMap?.periodMinutes === 0) {
    return (
      <>
        <DayPeriodControl />
        <Notice icon={Mountain} tone="wind" message={t('sun.shadeMap.noSunlight')} />
      </>
    );
  }

  return (
    <>
      <DayPeriodControl />
      <ShadeLegend periodMinutes={shadeMap?.periodMinutes} />
      <ShadeMapStatus />
      <Button
        label={t('suggestion.findShade')}
        icon={LocateFixed}
        onPress={() => openSheet('suggestion')}
      />
    </>
  );
}

export function ShadeMapSheet() {
  const { t } = useTranslation();
  const { openSheet } = useEditorActions();
  const header = (
    <View className="-mb-3 -mr-3.5 -mt-2 flex-row items-center justify-between gap-3">
      <CardTitle title={t('sun.shadeMap.title')} hasInitialFocus className="shrink" />
      <Button
        label={t('sun.shadeMap.showShadows')}
        icon={Sun}
        variant="ghost"
        size="small"
        onPress={() => openSheet('sun')}
      />
    </View>
  );
  return (
    <SheetScrollView header={header}>
      <ShadeMapContent />
    </SheetScrollView>
  );
}
