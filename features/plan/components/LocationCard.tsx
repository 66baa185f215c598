import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Platform, useWindowDimensions, View } from 'react-native';

import { Button, Card, CardTitle, compactFontScale, IconButton, Text } from '~/components/ui';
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

type AxisTexts = Record<Axis, string>;

const axes = ['lat', 'lon'] as const;

/** About 0.1 m. */
const fractionDigits = 6;

/** iOS's numeric keypads have no minus key; Android's has one. */
const signedKeyboardType = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Its own component, so that a keystroke does not render the whole card. */
function ClearButton({ control, onPress }: Pick<PlanFormApi, 'control'> & { onPress: () => void }) {
  const { t } = useTranslation();
  const text = useWatch({ control, name: 'locationText' });
  if (text === '') return null;
  return (
    <IconButton
      label={t('common.clear')}
      icon={X}
      color="mutedForeground"
      className="-mr-3"
      onPress={onPress}
    />
  );
}

export function LocationCard({ form, footer }: { form: PlanFormApi; footer: ReactNode }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { location } = useServices();
  const { control, getValues, setValue, trigger } = form;
  const request = useSensorRequest(
    (signal) => location.getCurrentCoordinates(signal),
    () => getValues(axes).join(),
  );

  /** What the axis fields held before the location text filled them. */
  const replacedTextsRef = useRef<AxisTexts>({ lat: '', lon: '' });

  function setAxisTexts(texts: AxisTexts) {
    for (const axis of axes) setValue(axis, texts[axis], { shouldDirty: true });
    void trigger(axes);
  }

  function setCoordinates({ lat, lon }: Coordinates) {
    setAxisTexts({
      lat: formatCoordinate(roundTo(lat, fractionDigits)),
      lon: formatCoordinate(roundTo(lon, fractionDigits)),
    });
  }

  function clearLocationText() {
    setValue('locationText', '', { shouldDirty: true, shouldValidate: true });
  }

  async function fillCurrentLocation() {
    const reading = await request.requestReading();
    if (!reading) return;
    clearLocationText();
    setCoordinates(reading.coordinates);
  }

  function handleLocationTextEdit(text: string, isPasted: boolean, previousText: string) {
    const result = parseCoordinates(text);
    const wasValid = parseCoordinates(previousText).ok;
    if (result.ok) {
      if (!wasValid) replacedTextsRef.current = { lat: getValues('lat'), lon: getValues('lon') };
      setCoordinates(result);
    } else if (wasValid && result.reason !== 'empty') {
      // Erasing "24.5, 121" passes through "24.5, 1", whose coordinates must not stay behind.
      setAxisTexts(replacedTextsRef.current);
    }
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
        isBusy={request.isPending}
        onPress={() => void fillCurrentLocation()}
      />
      <SensorNotice sensor="location" request={request} />
      <LocationField
        control={control}
        name="locationText"
        label={t('plans.location.text')}
        placeholder={t('plans.location.textPlaceholder')}
        onEdit={handleLocationTextEdit}
        trailing={<ClearButton control={control} onPress={clearLocationText} />}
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
