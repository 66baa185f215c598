import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { useChangeAnnouncement } from '~/hooks/useScreenReader';
import { useTranslation } from '~/hooks/useTranslation';
import { clamp, roundTo } from '~/lib/math';

import { IconButton } from './Button';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number;
  /** What is shown for `value`, with its unit. */
  valueText?: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  valueText = String(value),
  min,
  max,
  step = 1,
  onChange,
}: StepperProps) {
  const { t } = useTranslation();
  useChangeAnnouncement([valueText]);

  function changeBy(delta: number) {
    onChange(clamp(roundTo(value + delta, 3), min, max));
  }

  return (
    <View className="max-w-full flex-row items-center gap-2">
      <IconButton
        label={t('common.decrease', { label })}
        icon={Minus}
        variant="secondary"
        disabled={value <= min}
        onPress={() => changeBy(-step)}
      />
      <Text variant="subheading" isTabular className="min-w-12 shrink text-center">
        {valueText}
      </Text>
      <IconButton
        label={t('common.increase', { label })}
        icon={Plus}
        variant="secondary"
        disabled={value >= max}
        onPress={() => changeBy(step)}
      />
    </View>
  );
}
