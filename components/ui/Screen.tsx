import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '~/hooks/useTranslation';

import { Badge } from './Badge';
import { IconButton } from './Button';
import { useDoubleTapGuard } from './DoubleTapGuard';
import { compactFontScale, Text } from './Text';

interface ScreenProps {
  title: string;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** Clears the status bar. The bottom inset is left to the tab bar, footer or list inside. */
export function Screen({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  useDoubleTapGuard();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {children}
    </View>
  );
}

/** The root screen of a tab, with a large title. */
export function TabScreen({ title, badge, actions, children }: ScreenProps & { badge?: string }) {
  return (
    <Screen>
      <View className="min-h-16 flex-row items-center gap-2 pl-card pr-gutter pt-2">
        <Text
          role="heading"
          variant="title"
          maxFontSizeMultiplier={compactFontScale}
          className="flex-1"
        >
          {title}
        </Text>
        {badge ? <Badge label={badge} /> : null}
        {actions}
      </View>
      <View className="flex-1">{children}</View>
    </Screen>
  );
}

export interface StackScreenProps extends ScreenProps {
  subtitle?: string;
  /** Follows the subtitle, and stays whole when the subtitle is truncated. */
  subtitleSuffix?: string;
}

const subtitleProps = {
  variant: 'secondary',
  color: 'mutedForeground',
  numberOfLines: 1,
  // Keeps a date range across two months whole beside three buttons in a 320 px window.
  maxFontSizeMultiplier: 1.15,
} as const;

/** A screen above the tabs, with a back button. */
export function StackScreen({
  title,
  subtitle,
  subtitleSuffix,
  actions,
  children,
}: StackScreenProps) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <Screen>
      <View className="min-h-14 flex-row items-center px-1">
        <IconButton
          label={t('common.back')}
          icon={ChevronLeft}
          onPress={() => navigation.goBack()}
        />
        <View className="flex-1 px-1">
          <Text
            role="heading"
            variant={subtitle ? 'subheading' : 'heading'}
            numberOfLines={1}
            maxFontSizeMultiplier={compactFontScale}
          >
            {title}
          </Text>
          {subtitle ? (
            <View className="flex-row gap-1">
              <Text {...subtitleProps} className="shrink">
                {subtitle}
              </Text>
              {subtitleSuffix ? (
                <Text {...subtitleProps} className="shrink-0">{`· ${subtitleSuffix}`}</Text>
              ) : null}
            </View>
          ) : null}
        </View>
        {actions}
      </View>
      <View className="flex-1">{children}</View>
    </Screen>
  );
}

const footerPaddingPx = 12;

/** Holds a stack screen's main buttons above the home bar. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  useDoubleTapGuard();
  return (
    <View
      className="gap-2 border-t border-border bg-card px-gutter"
      style={{ paddingTop: footerPaddingPx, paddingBottom: insets.bottom + footerPaddingPx }}
    >
      {children}
    </View>
  );
}
