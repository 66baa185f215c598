import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Field } from './Field';

/** A labelled choice among `Chip`s, which scroll sideways to the edges of the card. */
export function ChipRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Field label={label} className="gap-0">
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={label}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-card"
        contentContainerClassName="gap-2 px-card"
      >
        {children}
      </ScrollView>
    </Field>
  );
}
