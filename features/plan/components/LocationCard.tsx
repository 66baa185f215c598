import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';

import { Button, Card, CardTitle, compactFontScale, Text } from '~/components/ui';
import { useServices } from '~/hooks/useServices';
import { useTranslation } from '~/hooks/useTranslation';
import type { Coordinates } from '~/lib/coordinates';
import { roundTo } from '~/lib/math';

import type { PlanFormApi } from '../hooks/usePlanForm';
import { useSensorRequest } from '../hooks/useSensorRequest';
import type { Axis } from '../util/coordinates/parseAngle';
import { parseCoordinates } from '../util/parseCoordinates';
import { formatCoordinate, parseAxisField } from '../util/planForm';
import { LocationField } from './LocationField';
import { SensorNotice } from './SensorNotice';

const axes = ['lat', 'lon'] as const;

/** About 0.1 m. */
const fractionDigits = 6;

/** iOS's numeric keypads have no minus key; Android's has one. */
const signedKeyboardType = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function LocationCard({ form, footer }: { form: PlanFormApi; footer: ReactNode }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { location } = useServices();
  const { control, getValues, setValue, trigger } = form;
  const { isPending, error, requestReading } = useSensorRequest(() =>
    location.getCurrentCoordinates(),
  );

  function setCoordinates(coordinates: Coordinates) {
    for (const axis of axes) {
      setValue(axis, formatCoordinate(roundTo(coordinates[axis], fractionDigits)), {
        shouldDirty: true,
      });
    }
    void trigger(axes);
  }

  function clearLocationText() {
    setValue('locationText', '', { shouldDirty: true, shouldValidate: true });
  }

  async function fillCurrentLocation() {
    const textBeforeRequest = getValues(axes).join();
    const reading = await requestReading();
    // A slow fix must not replace what the user entered while waiting.
    if (!reading || getValues(axes).join() !== textBeforeRequest) return;
    clearLocationText();
    setCoordinates(reading.coordinates);
  }

  function handleLocationTextEdit(text: string, isPasted: boolean) {
    const result = parseCoordinates(text);
    if (result.ok) setCoordinates(result);
    // Half-typed text is validated on blur, and pasted text at once.
    if (result.ok || isPasted) void trigger('locationText');
  }

  function handleAxisEdit(axis: Axis, text: string, isPasted: boolean) {
    clearLocationText();
    if (!isPasted || parseAxisField(text, axis) !== null) return;
    const result = parseCoordinates(text);
    if (result.ok) setCoordinates(result);
  }

  return (
    <Card className="gap-3">
      <View className="gap-1">
        <CardTitle title={t('plans.location.title')} />
        <Text variant="secondary" color="mutedForeground">
          {t('plans.location.purpose')}
        </Text>
      </View>
      <Button
        label={t('plans.location.useCurrent')}
        icon={LocateFixed}
        variant="secondary"
        isBusy={isPending}
        onPress={() => void fillCurrentLocation()}
      />
      {error && <SensorNotice sensor="location" error={error} />}
      <LocationField
        control={control}
        name="locationText"
        label={t('plans.location.text')}
        placeholder={t('plans.location.textPlaceholder')}
        onEdit={handleLocationTextEdit}
      />
      <View className="gap-1.5">
        <View className="flex-row flex-wrap gap-3">
          {axes.map((axis) => (
            <LocationField
              key={axis}
              control={control}
              name={axis}
              label={t(`plans.location.${axis}`)}
              unit="°"
              keyboardType={signedKeyboardType}
              className={fontScale > compactFontScale ? 'w-full' : 'min-w-[140px] flex-1'}
              onEdit={(text, isPasted) => handleAxisEdit(axis, text, isPasted)}
            />
          ))}
        </View>
        <Text variant="secondary" color="mutedForeground" className="px-1">
          {t('plans.location.signHint')}
        </Text>
      </View>
      {footer}
    </Card>
  );
}
