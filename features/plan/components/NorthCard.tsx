import Compass from 'lucide-react-native/icons/compass';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Circle, Path, Text as SvgText } from 'react-native-svg';

import { FormNumberField } from '~/components/form';
import { Button, Card, CardTitle, Dial, Text } from '~/components/ui';
import { useIsLayoutStacked } from '~/hooks/useIsLayoutStacked';
import { useServices } from '~/hooks/useServices';
import { useTheme } from '~/hooks/useTheme';
import { useTranslation } from '~/hooks/useTranslation';
import { roundDegrees } from '~/lib/geometry/angle';
import { parseNumber } from '~/lib/input/parseNumber';
import { fontFamily } from '~/lib/theme/tokens';

import type { PlanFormApi } from '../hooks/usePlanForm';
import { useSensorRequest } from '../hooks/useSensorRequest';
import { SensorNotice } from './SensorNotice';

/** The letter turns back by `bearingDeg`, since a sideways N reads as Z. */
function NorthNeedle({ bearingDeg }: { bearingDeg: number }) {
  const { colors } = useTheme();
  return (
    <>
      <Path d="M0 -38L9 0H-9Z" fill={colors.destructive} />
      <Path d="M0 38L9 0H-9Z" fill={colors.controlBorder} />
      <Circle r={3.5} fill={colors.card} />
      <Circle cy={-53} r={13} fill={colors.primary} />
      <SvgText
        y={-48}
        transform={`rotate(${-bearingDeg} 0 -53)`}
        textAnchor="middle"
        fontFamily={fontFamily}
        fontSize={14}
        fontWeight="700"
        fill={colors.onPrimary}
      >
        N
      </SvgText>
    </>
  );
}

export function NorthDial(props: { bearingDeg: number; onChange: (bearingDeg: number) => void }) {
  const { t } = useTranslation();
  const { bearingDeg, onChange } = props;
  return (
    <Dial
      label={t('plans.north.dial')}
      valueDeg={bearingDeg}
      valueText={`${bearingDeg}°`}
      onChange={onChange}
      needle={<NorthNeedle bearingDeg={bearingDeg} />}
    />
  );
}

export function NorthControls({ form: { control, getValues, setValue } }: { form: PlanFormApi }) {
  const { t } = useTranslation();
  const { location, haptics } = useServices();
  const isStacked = useIsLayoutStacked();
  const request = useSensorRequest(
    (signal) => location.getTrueHeading(signal),
    () => getValues('northBearing'),
  );
  const bearingDeg = roundDegrees(parseNumber(useWatch({ control, name: 'northBearing' })) ?? 0);

  function setBearing(valueDeg: number) {
    setValue('northBearing', String(valueDeg), { shouldDirty: true, shouldValidate: true });
  }

  async function setBearingFromCompass() {
    const reading = await request.requestReading();
    if (!reading) return;
    // The phone points at the plan's top, so north lies that far anticlockwise from screen-up.
    setBearing(roundDegrees(-reading.headingDeg));
    haptics.playSuccess();
  }

  return (
    <>
      <View className={isStacked ? 'items-center gap-3' : 'flex-row items-center gap-4'}>
        <NorthDial bearingDeg={bearingDeg} onChange={setBearing} />
        <FormNumberField
          control={control}
          name="northBearing"
          label={t('plans.north.bearing')}
          unit="°"
          keyboardType="number-pad"
          className={isStacked ? 'w-full' : 'flex-1'}
        />
      </View>
      <Button
        label={t('plans.north.useCompass')}
        icon={Compass}
        variant="secondary"
        isBusy={request.isPending}
        onPress={() => void setBearingFromCompass()}
      />
      <SensorNotice sensor="north" request={request} />
      {!request.isPending && !request.error && (
        <Text variant="secondary" color="mutedForeground" className="px-1">
          {t('plans.north.compassHint')}
        </Text>
      )}
    </>
  );
}

export function NorthCard({ form }: { form: PlanFormApi }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      <View className="gap-1">
        <CardTitle title={t('plans.north.title')} />
        <Text variant="secondary" color="mutedForeground">
          {t('plans.north.purpose')}
        </Text>
      </View>
      <NorthControls form={form} />
    </Card>
  );
}
