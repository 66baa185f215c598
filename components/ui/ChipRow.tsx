import { useRef } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutRectangle } from 'react-native';

import { Chip, type ChipProps } from './Chip';
import { Field } from './Field';

/** A labelled choice among chips that scroll sideways. It opens with the selected one in view. */
export function ChipRow({ label, chips }: { label: string; chips: readonly ChipProps[] }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width: windowWidthPx } = useWindowDimensions();

  function centerChip({ x, width }: LayoutRectangle) {
    const offsetPx = Math.max(0, x + width / 2 - windowWidthPx / 2);
    scrollViewRef.current?.scrollTo({ x: offsetPx, animated: false });
  }

  return (
    <Field label={label} className="gap-0">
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
    </Field>
  );
}
