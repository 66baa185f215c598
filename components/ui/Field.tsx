import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '~/hooks/useScreenReader';
import { cn } from '~/lib/theme/cn';

import { ErrorRefContext } from './ErrorRevealingScrollView';
import { Icon } from './Icon';
import { maxFontScale, prominentFontScale, Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

export const fieldBoxClasses =
  'min-h-12 flex-row items-center gap-2 rounded-field border border-border bg-background px-3.5';

export function FieldError({ label, message }: { label?: string; message: string }) {
  const ref = use(ErrorRefContext);
  useAnnouncement([label, message]);

  return (
    <View ref={ref} className="flex-row items-start gap-1.5 px-1">
      <View className="pt-0.5">
        <Icon icon={CircleAlert} color="destructive" size={14} />
      </View>
      <Text
        role="alert"
        variant="secondary"
        color="destructive"
        // Any larger, and a small phone cannot show it together with its field above the keyboard.
        maxFontSizeMultiplier={prominentFontScale}
        className="flex-1"
      >
        {message}
      </Text>
    </View>
  );
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  className,
  maxLabelScale = maxFontScale,
  children,
}: FieldProps & { maxLabelScale?: number | null; children: ReactNode }) {
  return (
    <View className={cn('gap-1.5', className)}>
      <Text
        variant="secondary"
        color="mutedForeground"
        maxFontSizeMultiplier={maxLabelScale}
        className="px-1 font-semibold"
      >
        {label}
      </Text>
      {children}
      {error ? <FieldError label={label} message={error} /> : null}
      {hint && !error ? (
        <Text variant="secondary" color="mutedForeground" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
