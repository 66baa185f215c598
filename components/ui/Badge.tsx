import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { cn } from '~/lib/theme/cn';

import { Icon, tintClasses, type Tone } from './Icon';
import { compactFontScale, Text } from './Text';

interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
  className?: string;
}

export function Badge({ label, icon, tone = 'primary', className }: BadgeProps) {
  return (
    <View
      className={cn(
        'flex-row items-center gap-1 rounded-full px-2.5 py-[3px]',
        tintClasses[tone],
        className,
      )}
    >
      {icon && <Icon icon={icon} color={tone} size={13} />}
      <Text
        variant="secondary"
        color={tone}
        maxFontSizeMultiplier={compactFontScale}
        className="shrink font-semibold"
      >
        {label}
      </Text>
    </View>
  );
}
