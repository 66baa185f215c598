import { Pressable, View } from 'react-native';

import { Field, prominentFontScale, Text, type FieldProps } from '~/components/ui';
import { getHouseholdName, getSpokenHouseholdName, type Household } from '~/features/plan';
import { NumberBadge } from '~/features/scene';
import { useTranslation } from '~/hooks/useTranslation';
import { cn } from '~/lib/theme/cn';

interface HouseholdPickerProps extends FieldProps {
  households: readonly Household[];
  value: Household | undefined;
  /** The label of the option for no household. */
  noneLabel: string;
  onChange: (householdId: string | undefined) => void;
}

export function HouseholdPicker(props: HouseholdPickerProps) {
  const { households, value, noneLabel, onChange, ...fieldProps } = props;
  const { t } = useTranslation();
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} className="flex-row flex-wrap gap-2">
        {[...households, undefined].map((household) => {
          const name = household ? getHouseholdName(household, t) : noneLabel;
          const isSelected = household?.id === value?.id;
          return (
            <Pressable
              key={household?.id ?? 'none'}
              role="radio"
              aria-label={household ? getSpokenHouseholdName(household, t) : name}
              aria-checked={isSelected}
              onPress={() => onChange(household?.id)}
              className={cn(
                'min-h-11 max-w-full flex-row items-center gap-1.5 rounded-card border-2 py-1 pr-3 active:opacity-70',
                household ? 'pl-1.5' : 'pl-3',
                isSelected ? 'border-primary bg-accent' : 'border-transparent bg-muted',
              )}
            >
              {household && (
                <NumberBadge
                  number={household.number}
                  householdColor={household.color}
                  sizePx={28}
                />
              )}
              <Text
                variant="secondary"
                maxFontSizeMultiplier={prominentFontScale}
                className="shrink font-semibold"
              >
                {name}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
