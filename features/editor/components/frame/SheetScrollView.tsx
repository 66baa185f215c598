import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

interface SheetScrollViewProps {
  /** Stays in place above the scrolling children. */
  header?: ReactNode;
  children: ReactNode;
}

/** The root of a sheet's content. It scrolls once it is taller than the sheet may be. */
export function SheetScrollView({ header, children }: SheetScrollViewProps) {
  return (
    <>
      {header ? <View className="gap-3 px-card pb-3">{header}</View> : null}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerClassName="gap-3 px-card pb-3.5"
      >
        {children}
      </ScrollView>
    </>
  );
}
