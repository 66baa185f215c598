import { isEqual } from 'date-fns/isEqual';
import { View } from 'react-native';

import { SegmentedControl, Stepper, Text } from '~/components/ui';
import { useEditor, useItems } from '~/features/editor';
import type { PlacedItem } from '~/features/plan';
import { getAimTargets, pointTargetId } from '~/features/suggestion';
import { dayPeriods, getDaylight, getSliderSteps, toSunTime } from '~/features/sun';
import { useSunDay } from '~/features/sunTool';
import { useFormatter } from '~/hooks/useFormatter';
import { useTranslation } from '~/hooks/useTranslation';
import { getCoordinates } from '~/lib/coordinates';

import type { Aim, AimPeriod } from '../../hooks/useAim';
import { useItemNames } from '../../hooks/useItemNames';
import { Chooser } from '../SuggestionFrame';

/** A tapped spot comes first, so its chip is in view without scrolling. */
export function TargetChooser({ tarp, target, setTarget }: Aim & { tarp: PlacedItem }) {
  const { t } = useTranslation();
  const getName = useItemNames();
  const choices = getAimTargets(tarp, useItems()).map((item) => ({
    id: item.id,
    name: getName(item),
  }));
  if (target?.id === pointTargetId)
    choices.unshift({ id: pointTargetId, name: t('suggestion.aim.tappedSpot') });
  return (
    <Chooser
      label={t('suggestion.aim.target')}
      choices={choices}
      selectedId={target?.id}
      onSelect={(id) => id !== pointTargetId && setTarget(id)}
    />
  );
}

/** Steps the Sun sheet's time. */
function SunTimeStepper() {
  const { t, formatTime, formatCampTime } = useFormatter();
  const { storeSunTime } = useSunDay();
  const details = useEditor((state) => state.details);
  const coordinates = getCoordinates(details);
  if (!coordinates) return null;

  const daylight = getDaylight(details.tripDate, coordinates);
  const steps = getSliderSteps(daylight);
  const time = toSunTime(details.sunOffsetMinutes, daylight);
  const campTime = formatCampTime(time, coordinates);
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="secondary" color="mutedForeground" className="flex-1">
        {campTime
          ? t('suggestion.aim.shadeAtPhoneTime', { campTime })
          : t('suggestion.aim.shadeAt')}
      </Text>
      <Stepper
        label={t('suggestion.aim.time')}
        value={steps.findIndex((step) => isEqual(step, time))}
        valueText={formatTime(time)}
        min={0}
        max={steps.length - 1}
        onChange={(index) => storeSunTime(steps[index] ?? time, daylight)}
      />
    </View>
  );
}

export function PeriodControls({ period, setPeriod }: Aim) {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <SegmentedControl<AimPeriod>
        label={t('sun.shadeMap.period')}
        options={[
          ...dayPeriods.map((value) => ({ value, label: t(`sun.shadeMap.periods.${value}`) })),
          { value: 'time', label: t('suggestion.aim.time') },
        ]}
        value={period}
        onChange={setPeriod}
      />
      {period === 'time' && <SunTimeStepper />}
    </View>
  );
}
