import type { LucideIcon } from 'lucide-react-native';
import { Platform, Pressable, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLayoutStacked } from '~/hooks/useIsLayoutStacked';
import { cn } from '~/lib/theme/cn';

import { Icon } from './Icon';
import { compactFontScale, Text } from './Text';

interface BottomBarProps {
  variant: 'tabs' | 'toolbar';
  buttons: readonly { label: string; icon: LucideIcon; isActive?: boolean; onPress: () => void }[];
}

type BarRoles = Record<'bar' | 'button', Pick<ViewProps, 'role' | 'accessibilityRole'>>;

const rolesByVariant: Record<BottomBarProps['variant'], BarRoles> = {
  // iOS has no trait for a tab or a tab list: a tab is a button inside a tab bar.
  tabs:
    Platform.OS === 'ios'
      ? { bar: { accessibilityRole: 'tabbar' }, button: { role: 'button' } }
      : { bar: { role: 'tablist' }, button: { role: 'tab' } },
  toolbar: { bar: { role: 'toolbar' }, button: { role: 'button' } },
};

/** The row of labelled icons above the home bar: the app's tabs or a screen's toolbar. */
export function BottomBar({ variant, buttons }: BottomBarProps) {
  const insets = useSafeAreaInsets();
  const isStacked = useIsLayoutStacked();
  const isTabs = variant === 'tabs';
  const roles = rolesByVariant[variant];
  const inactiveColor = isTabs ? 'mutedForeground' : 'foreground';
  return (
    <View
      {...roles.bar}
      collapsable={false}
      className={cn('flex-row border-t border-border', isTabs ? 'bg-background' : 'bg-card')}
      style={{ paddingBottom: insets.bottom }}
    >
      {buttons.map(({ label, icon, isActive, onPress }) => (
        <Pressable
          key={label}
          {...roles.button}
          aria-label={label}
          aria-selected={isActive}
          onPress={onPress}
          className={cn(
            'min-h-14 items-center gap-0.5 pb-1.5 pt-2 active:opacity-60',
            // At equal widths, a long label in large text would take a second line.
            isStacked ? 'shrink grow' : 'flex-1',
          )}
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
