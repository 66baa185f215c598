import { useRef } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutRectangle } from 'react-native';

import { Chip, type ChipProps } from './Chip';
import { Field } from './Field';

interface ChipRowProps {
  label: string;
  chips: readonly ChipProps[];
  /** Leaves `label` to screen readers. */
  isLabelHidden?: boolean;
}

/** A labelled choice among chips that scroll sideways. It opens with the selected one in view. */
export function ChipRow({ label, chips, isLabelHidden }: ChipRowProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width: windowWidthPx } = useWindowDimensions();

  function centerChip({ x, width }: LayoutRectangle) {
    const offsetPx = Math.max(0, x + width / 2 - windowWidthPx / 2);
    scrollViewRef.current?.scrollTo({ x: offsetPx, animated: false });
  }

  const row = (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-card"
      contentContainerClassName="gap-2 px-card"
    >
      {chips.map((chip) => (
        <View
          key={chip.label}
          onLayout={({ nativeEvent }) => chip.isSelected && centerChip(nativeEvent.layout)}
        >
          <Chip {...chip} />
        </View>
      ))}
    </ScrollView>
  );
  if (isLabelHidden) return row;
  return (
    <Field label={label} className="gap-0">
      {row}
    </Field>
  );
}
