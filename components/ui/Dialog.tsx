import * as DialogPrimitive from '@rn-primitives/dialog';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '~/hooks/useTheme';
import { useTranslation } from '~/hooks/useTranslation';
import { cn } from '~/lib/theme/cn';

import { IconButton } from './Button';
import { cardClasses } from './Card';
import { ErrorRevealingScrollView } from './ErrorRevealingScrollView';
import { Overlay, OverlayContent } from './Overlay';
import { compactFontScale, prominentFontScale, Text } from './Text';

interface DialogProps {
  title: string;
  onClose: () => void;
  /** Buttons that stay visible below the scrolling children. */
  footer?: ReactNode;
  /** Omits the close button, for a `footer` that has a button for `onClose`. */
  hasCancelButton?: boolean;
  children?: ReactNode;
}

const marginPx = 10;
/** Below this height, as above a small phone's keyboard, the title and padding yield to the fields. */
const compactHeightPx = 360;

/** A modal card at the bottom of the screen, above the keyboard. It is open while mounted. */
export function Dialog({ title, onClose, footer, hasCancelButton, children }: DialogProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const [areaHeightPx, setAreaHeightPx] = useState(useWindowDimensions().height);
  const maxHeightPx = areaHeightPx - insets.top - insets.bottom - 2 * marginPx;
  const isCompact = maxHeightPx < compactHeightPx;
  return (
    <Overlay onClose={onClose}>
      <Animated.View
        entering={FadeIn.duration(150)}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1 }}
      >
        <View
          onLayout={(event) => setAreaHeightPx(event.nativeEvent.layout.height)}
          className="flex-1"
          style={{ paddingHorizontal: marginPx, paddingBottom: insets.bottom + marginPx }}
        >
          {/* On iOS, `aria-hidden` hides a view's children but not the view itself. */}
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            className="flex-1"
          />
          <OverlayContent>
            <Animated.View entering={FadeInDown.duration(180)}>
              <View
                className={cn(cardClasses, isCompact ? 'pb-2.5' : 'pb-card')}
                style={{ maxHeight: maxHeightPx }}
              >
                <View className={cn('flex-row items-center pl-card pr-2', !isCompact && 'py-2')}>
                  {/* On a phone, Title nests its child in a Text, which ignores the child's layout. */}
                  <View
                    className={cn(
                      'min-h-11 flex-1 justify-center py-2',
                      hasCancelButton && 'pr-2.5',
                    )}
                  >
                    <DialogPrimitive.Title asChild numberOfLines={isCompact ? 1 : 3}>
                      <Text
                        variant="heading"
                        maxFontSizeMultiplier={isCompact ? compactFontScale : prominentFontScale}
                      >
                        {title}
                      </Text>
                    </DialogPrimitive.Title>
                  </View>
                  {!hasCancelButton && (
                    <IconButton
                      label={t('common.close')}
                      icon={X}
                      color="mutedForeground"
                      onPress={onClose}
                    />
                  )}
                </View>
                <ErrorRevealingScrollView contentClassName="gap-3 px-card">
                  {children}
                </ErrorRevealingScrollView>
                {footer && (
                  <View className={cn('flex-row gap-2 px-card', isCompact ? 'pt-2' : 'pt-4')}>
                    {footer}
                  </View>
                )}
              </View>
            </Animated.View>
          </OverlayContent>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
