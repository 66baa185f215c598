import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useIsLayoutStacked } from '~/hooks/useIsLayoutStacked';
import { useTheme } from '~/hooks/useTheme';
import { cn } from '~/lib/theme/cn';
import type { ColorToken } from '~/lib/theme/tokens';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the accessibility label. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'foreground',
  strokeWidth = 2,
  isFilled,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        strokeWidth={strokeWidth}
        fill={isFilled ? colors[color] : 'none'}
      />
    </View>
  );
}

export type Tone = 'primary' | 'mutedForeground' | 'warning' | 'destructive' | 'wind';

/** The tinted background that goes with each foreground colour. */
export const tintClasses: Record<Tone, string> = {
  primary: 'bg-accent',
  mutedForeground: 'bg-muted',
  warning: 'bg-warning-tint',
  destructive: 'bg-destructive-tint',
  wind: 'bg-wind-tint',
};

export function IconBadge({
  icon,
  tone = 'primary',
  isLarge,
}: {
  icon: LucideIcon;
  tone?: Tone;
  isLarge?: boolean;
}) {
  return (
    <View
      className={cn(
        'items-center justify-center rounded-full',
        isLarge ? 'h-20 w-20' : 'h-10 w-10',
        tintClasses[tone],
      )}
    >
      <Icon icon={icon} color={tone} size={isLarge ? 34 : 20} />
    </View>
  );
}

/** A decorative badge before text. It gives way to large text, whose long words need the width. */
export function RowBadge(props: { icon: LucideIcon; tone?: Tone }) {
  return useIsLayoutStacked() ? null : <IconBadge {...props} />;
}
