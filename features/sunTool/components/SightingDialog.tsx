import Check from 'lucide-react-native/icons/check';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useState } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { Button, Dialog, Notice, NoticeButton, Text } from '~/components/ui';
import { useSensorRequest } from '~/features/plan';
import { useServices } from '~/hooks/useServices';
import { useTheme } from '~/hooks/useTheme';
import { useTranslation } from '~/hooks/useTranslation';

import { sightRidge } from '../api/sightRidge';
import { applySightings, type Skyline, type SkylinePoint } from '../util/skylineEdits';
import { formatRidge } from '../util/skylineText';

/** From the side: an eye, the phone's edge, and the line along it to a ridge. */
function SightingIllustration() {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width="100%"
      height={96}
      viewBox="0 0 280 96"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path
        d="M120 94L176 48L192 58L226 16L278 94Z"
        fill={colors.site}
        stroke={colors.siteEdge}
        strokeWidth={2}
      />
      <Path d="M44 66L226 16" stroke={colors.sun} strokeWidth={2} strokeDasharray={[2, 6]} />
      <Path d="M52 69L104 54.7" stroke={colors.foreground} strokeWidth={7} />
      <Path d="M6 74Q18 58 36 68Q24 82 6 74Z" stroke={colors.foreground} strokeWidth={2} />
      <Circle cx={23} cy={70.5} r={3.5} fill={colors.foreground} />
    </Svg>
  );
}

interface SightingDialogProps {
  skyline: Skyline;
  onChange: (skyline: Skyline) => void;
  onClose: () => void;
}

/** Measures one point of the ridge after another. Each is stored at once. */
export function SightingDialog({ skyline, onChange, onClose }: SightingDialogProps) {
  const { t } = useTranslation();
  const services = useServices();
  const [sightings, setSightings] = useState<SkylinePoint[]>([]);
  const { isPending, error, requestReading } = useSensorRequest((signal) =>
    sightRidge(services, signal),
  );
  const latestSighting = sightings.at(-1);

  async function addSighting() {
    const sighting = await requestReading();
    if (!sighting) return;
    services.haptics.playSuccess();
    const nextSightings = [...sightings, sighting];
    setSightings(nextSightings);
    onChange(applySightings(skyline, nextSightings));
  }

  const footer = (
    <Button
      label={t(latestSighting ? 'skyline.sighting.startAgain' : 'skyline.sighting.start')}
      icon={Crosshair}
      isBusy={isPending}
      className="flex-1"
      onPress={() => void addSighting()}
    />
  );

  return (
    <Dialog title={t('skyline.sighting.title')} onClose={onClose} footer={footer}>
      <SightingIllustration />
      {isPending && (
        <Notice
          icon={Hourglass}
          tone="primary"
          message={t('skyline.sighting.pending')}
          detail={t('skyline.sighting.pendingHint')}
        />
      )}
      {error && (
        <Notice
          icon={LocateOff}
          message={t(`skyline.sighting.errors.${error}`)}
          action={
            error === 'permissionDenied' && (
              <NoticeButton
                label={t('common.openSettings')}
                onPress={() => void services.system.openSettings()}
              />
            )
          }
        />
      )}
      {latestSighting && !isPending && !error && (
        <Notice
          icon={Check}
          tone="primary"
          message={formatRidge(latestSighting, t)}
          detail={t('skyline.sighting.added')}
        />
      )}
      <Text variant="secondary">{t('skyline.sighting.instructions')}</Text>
    </Dialog>
  );
}
