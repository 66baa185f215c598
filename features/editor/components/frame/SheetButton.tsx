import type { ComponentProps } from 'react';
import { View, type ViewProps } from 'react-native';

import { Button } from '~/components/ui';
import { cn } from '~/lib/theme/cn';

/** Fills its share of a `SheetButtonRow`. */
export function SheetButton(props: Omit<ComponentProps<typeof Button>, 'size' | 'className'>) {
  return <Button variant="secondary" {...props} size="small" className={sheetButtonClasses} />;
}

/** For a button of an earlier feature, which cannot import `SheetButton`. */
export const sheetButtonClasses = 'shrink grow gap-1 px-1.5';

/** Wraps where large text makes its buttons wider than the sheet. */
export function SheetButtonRow({ className, ...viewProps }: ViewProps) {
  return (
    <View {...viewProps} className={cn('flex-row flex-wrap items-center gap-1.5', className)} />
  );
}
