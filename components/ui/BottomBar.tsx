import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cn } from '~/lib/theme/cn';

import { Icon } from './Icon';
import { compactFontScale, Text } from './Text';

interface BottomBarProps {
  variant: 'tabs' | 'toolbar';
  buttons: readonly { label: string; icon: LucideIcon; isActive?: boolean; onPress: () => void }[];
}

/** The row of labelled icons above the home bar: the app's tabs or a screen's toolbar. */
export function BottomBar({ variant, buttons }: BottomBarProps) {
  const insets = useSafeAreaInsets();
  const isTabs = variant === 'tabs';
  const inactiveColor = isTabs ? 'mutedForeground' : 'foreground';
  return (
    <View
      role={isTabs ? 'tablist' : 'toolbar'}
      className={cn('flex-row border-t border-border', isTabs ? 'bg-background' : 'bg-card')}
      style={{ paddingBottom: insets.bottom }}
    >
      {buttons.map(({ label, icon, isActive, onPress }) => (
        <Pressable
          key={label}
          role={isTabs ? 'tab' : 'button'}
          aria-label={label}
          aria-selected={isActive}
          onPress={onPress}
          className="min-h-14 flex-1 items-center gap-0.5 pb-1.5 pt-2 active:opacity-60"
        >
          <Icon icon={icon} size={23} color={isActive ? 'primary' : inactiveColor} />
          <Text
            variant="caption"
            color={isActive ? 'primary' : inactiveColor}
            maxFontSizeMultiplier={compactFontScale}
            className="text-center"
          >
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
