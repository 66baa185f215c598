import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button, Card, IconText, Text } from '~/components/ui';
import { useChangeAnnouncement } from '~/hooks/useScreenReader';
import { useServices } from '~/hooks/useServices';
import { useTranslation } from '~/hooks/useTranslation';

import { useLocationFields } from '../hooks/useLocationFields';
import type { PlanFormApi } from '../hooks/usePlanForm';
import { useSensorRequest } from '../hooks/useSensorRequest';
import type { Plan } from '../model/plan';
import { SensorNotice } from './SensorNotice';
import { WhereField } from './WhereField';

/** What the form will save. Its own component, so that a keystroke does not render the card. */
function LocationStatus({ control }: Pick<PlanFormApi, 'control'>) {
  const { t } = useTranslation();
  const [lat, lon, placeName, isApproximate, chosenText] = useWatch({
    control,
    name: ['lat', 'lon', 'placeName', 'isLocationApproximate', 'chosenText'],
  });
  const hasLocation = lat !== '' && lon !== '';
  const approximateText =
    chosenText === placeName
      ? t('placeSearch.approximate')
      : t('placeSearch.approximateAt', { placeName });
  const text = isApproximate ? approximateText : t('placeSearch.pinned', { lat, lon });
  useChangeAnnouncement([text], hasLocation);

  return (
    <View className="px-1">
      {hasLocation ? (
        <IconText icon={isApproximate ? CircleDashed : CircleCheck} text={text} />
      ) : (
        <Text variant="secondary" color="mutedForeground">
          {t('placeSearch.purpose')}
        </Text>
      )}
    </View>
  );
}

interface LocationCardProps {
  form: PlanFormApi;
  earlierPlans: readonly Plan[];
  footer: ReactNode;
}

export function LocationCard({ form, earlierPlans, footer }: LocationCardProps) {
  const { t } = useTranslation();
  const { location } = useServices();
  const { setChosenText, setCoordinates } = useLocationFields(form);
  const request = useSensorRequest(
    (signal) => location.getCurrentCoordinates(signal),
    () => form.getValues(['locationText', 'lat', 'lon']).join(),
  );

  async function fillCurrentLocation() {
    const reading = await request.requestReading();
    if (!reading) return;
    setChosenText('');
    setCoordinates(reading.coordinates);
  }

  return (
    <Card className="gap-3">
      <WhereField
        form={form}
        earlierPlans={earlierPlans}
        status={<LocationStatus control={form.control} />}
      />
      <Button
        label={t('plans.location.useCurrent')}
        icon={LocateFixed}
        variant="secondary"
        size="small"
        isBusy={request.isPending}
        onPress={() => void fillCurrentLocation()}
      />
      <SensorNotice sensor="location" request={request} />
      {footer}
    </Card>
  );
}
