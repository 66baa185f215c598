import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import X from 'lucide-react-native/icons/x';
import { useController } from 'react-hook-form';
import { Platform, View } from 'react-native';

import { Button, Card, CardTitle, IconButton, Text, TextField } from '~/components/ui';
import type { TextFieldProps } from '~/components/ui';
import { useServices } from '~/hooks/useServices';
import { useTranslation } from '~/hooks/useTranslation';
import type { Coordinates } from '~/lib/coordinates';

import type { PlanFormApi } from '../hooks/usePlanForm';
import { useSensorRequest } from '../hooks/useSensorRequest';
import type { Axis } from '../util/coordinates/parseAngle';
import { parseCoordinates } from '../util/parseCoordinates';
import { formatCoordinate, parseAxisField } from '../util/planForm';
import { SensorNotice } from './SensorNotice';

const axes = ['lat', 'lon'] as const;

/** iOS's numeric keypads have no minus key; Android's has one. */
const signedKeyboardType = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** A keystroke adds one character at the end; a paste adds several or replaces the text. */
function isPaste(previousText: string, text: string): boolean {
  const isReplacement = text.length > 1 && text[0] !== previousText[0];
  return isReplacement || text.length > previousText.length + 1;
}

interface LocationFieldProps extends TextFieldProps {
  control: PlanFormApi['control'];
  name: Axis | 'locationText';
  /** Called after the form has taken `text`. */
  onEdit: (text: string, isPasted: boolean) => void;
}

function LocationField({ control, name, onEdit, ...fieldProps }: LocationFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      error={error?.message}
      autoCapitalize="none"
      autoCorrect={false}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onEdit(text, isPaste(value, text));
      }}
      trailing={
        name === 'locationText' && value !== '' && <ClearButton onPress={() => onChange('')} />
      }
    />
  );
}

function ClearButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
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

export function LocationCard({ form }: { form: PlanFormApi }) {
  const { t } = useTranslation();
  const { location } = useServices();
  const { control, getValues, setValue, trigger } = form;
  const { isPending, error, requestReading } = useSensorRequest(() =>
    location.getCurrentCoordinates(),
  );

  function setCoordinates(coordinates: Coordinates) {
    for (const axis of axes) {
      setValue(axis, formatCoordinate(coordinates[axis]), { shouldDirty: true });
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
        onPress={fillCurrentLocation}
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
        <View className="flex-row gap-3">
          {axes.map((axis) => (
            <LocationField
              key={axis}
              control={control}
              name={axis}
              label={t(`plans.location.${axis}`)}
              unit="°"
              keyboardType={signedKeyboardType}
              className="flex-1"
              onEdit={(text, isPasted) => handleAxisEdit(axis, text, isPasted)}
            />
          ))}
        </View>
        <Text variant="secondary" color="mutedForeground" className="px-1">
          {t('plans.location.signHint')}
        </Text>
      </View>
    </Card>
  );
}
