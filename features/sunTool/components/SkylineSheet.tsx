import Crosshair from 'lucide-react-native/icons/crosshair';
import Eraser from 'lucide-react-native/icons/eraser';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button, CardTitle, ChipRow, IconButton, Text } from '~/components/ui';
import {
  LocationPrompt,
  SheetButton,
  SheetButtonRow,
  SheetScrollView,
  useEditorActions,
} from '~/features/editor';
import { getSkylineElevationDeg, type SunDay } from '~/features/sun';
import { useAdjustableProps } from '~/hooks/useAdjustableProps';
import { useFormatter } from '~/hooks/useFormatter';
import { useChangeAnnouncement } from '~/hooks/useScreenReader';
import { useToast } from '~/hooks/useToast';
import { formatCompassPoint } from '~/lib/format';
import { normalizeDegrees } from '~/lib/geometry/angle';

import { useSunDay } from '../hooks/useSunDay';
import { ridgePresets, setRidge, type Skyline } from '../util/skylineEdits';
import { formatRidge, formatSkylineEffect } from '../util/skylineText';
import { RidgeSizeDialog } from './RidgeSizeDialog';
import { SightingDialog } from './SightingDialog';
import { SkylinePanorama } from './SkylinePanorama';

const sideStepDeg = 45;
const sidesDeg = Array.from({ length: 360 / sideStepDeg }, (_, index) => index * sideStepDeg);
const adjustmentStepDeg = 2;
const minTallWindowHeightPx = 700;

interface SkylineHeaderProps {
  skyline: Skyline;
  sideText: string;
  onChange: (skyline: Skyline) => void;
}

function SkylineHeader({ skyline, sideText, onChange }: SkylineHeaderProps) {
  const { t } = useFormatter();
  const { openSheet } = useEditorActions();
  const showToast = useToast();

  async function clearSkyline() {
    onChange(undefined);
    if (await showToast({ message: t('skyline.cleared'), actionLabel: t('common.undo') }))
      onChange(skyline);
  }

  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1">
        <CardTitle title={t('skyline.title')} hasInitialFocus />
        <Text variant="secondary" isTabular className="font-semibold">
          {sideText}
        </Text>
      </View>
      {skyline && (
        <IconButton label={t('skyline.clear')} icon={Eraser} onPress={() => void clearSkyline()} />
      )}
      <Button
        label={t('common.done')}
        size="small"
        className="px-5"
        onPress={() => openSheet('sun')}
      />
    </View>
  );
}

function SkylineEditor({ day }: { day: SunDay }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { updateRecord } = useEditorActions();
  const { height: windowHeightPx } = useWindowDimensions();
  const [sideDeg, setSideDeg] = useState(90);
  const [dialog, setDialog] = useState<'size' | 'sighting' | null>(null);
  const skyline = day.site.horizonDeg;
  const sideElevationDeg = getSkylineElevationDeg(skyline, sideDeg);
  const effectText = formatSkylineEffect(day, formatter);
  useChangeAnnouncement([effectText]);

  function storeSkyline(horizonDeg: Skyline) {
    updateRecord({ plan: { horizonDeg } });
  }

  function setSideElevation(elevationDeg: number) {
    storeSkyline(setRidge(skyline, { bearingDeg: sideDeg, elevationDeg }));
  }

  const sideText = formatRidge({ bearingDeg: sideDeg, elevationDeg: sideElevationDeg }, t);
  const adjustableProps = useAdjustableProps(t('skyline.ridgeHeight'), sideText, (sign) =>
    setSideElevation(sideElevationDeg + sign * adjustmentStepDeg),
  );

  // The panorama is in the header, so a drag on it never scrolls the sheet.
  const header = (
    <View className="-mb-2 gap-1.5">
      <SkylineHeader skyline={skyline} sideText={sideText} onChange={storeSkyline} />
      <View {...adjustableProps}>
        <SkylinePanorama
          day={day}
          sideDeg={sideDeg}
          heightPx={windowHeightPx < minTallWindowHeightPx ? 96 : 140}
          onChange={storeSkyline}
          onTap={(bearingDeg) =>
            setSideDeg(normalizeDegrees(Math.round(bearingDeg / sideStepDeg) * sideStepDeg))
          }
        />
      </View>
    </View>
  );

  return (
    <SheetScrollView header={header}>
      <View>
        <Text
          variant="secondary"
          color={skyline ? 'foreground' : 'mutedForeground'}
          isTabular
          className="pb-1 font-semibold"
        >
          {skyline ? effectText : t('skyline.hint')}
        </Text>
        <ChipRow
          label={t('skyline.side')}
          isLabelHidden
          chips={sidesDeg.map((bearingDeg) => ({
            label: formatCompassPoint(bearingDeg, t),
            isSelected: bearingDeg === sideDeg,
            onPress: () => setSideDeg(bearingDeg),
          }))}
        />
        <ChipRow
          label={sideText}
          isLabelHidden
          chips={ridgePresets.map(({ name, elevationDeg }) => ({
            label: t(`skyline.presets.${name}`),
            isSelected: elevationDeg === sideElevationDeg,
            onPress: () => setSideElevation(elevationDeg),
          }))}
        />
        <SheetButtonRow className="pt-1">
          <SheetButton
            label={t('skyline.size.action')}
            icon={Ruler}
            onPress={() => setDialog('size')}
          />
          <SheetButton
            label={t('skyline.sighting.action')}
            icon={Crosshair}
            onPress={() => setDialog('sighting')}
          />
        </SheetButtonRow>
      </View>
      {dialog === 'size' && (
        <RidgeSizeDialog
          sideDeg={sideDeg}
          onSubmit={setSideElevation}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'sighting' && (
        <SightingDialog skyline={skyline} onChange={storeSkyline} onClose={() => setDialog(null)} />
      )}
    </SheetScrollView>
  );
}

export function SkylineSheet() {
  const { day } = useSunDay();
  if (day) return <SkylineEditor day={day} />;
  return (
    <SheetScrollView>
      <LocationPrompt />
    </SheetScrollView>
  );
}
