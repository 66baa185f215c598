import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFooter, StackScreen, type StackScreenProps } from './Screen';
import { prominentFontScale } from './Text';

/** Room under a focused field for two lines of its error message, at a font scale of 1. */
const fieldClearancePx = 44;

interface ScrollBodyProps {
  footer?: ReactNode;
  children?: ReactNode;
}

/** Scrolling cards for a `StackScreen`. The footer and the focused field stay above the keyboard. */
export function ScrollBody({ footer, children }: ScrollBodyProps) {
  const insets = useSafeAreaInsets();
  const errorScale = Math.min(useWindowDimensions().fontScale, prominentFontScale);
  const [footerHeightPx, setFooterHeightPx] = useState(insets.bottom);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeightPx - insets.bottom + fieldClearancePx * errorScale}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={{ paddingBottom: footer ? 0 : insets.bottom }}
      >
        <View className="gap-3 px-gutter pb-5 pt-1">{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeightPx(event.nativeEvent.layout.height)}
        >
          <ScreenFooter>{footer}</ScreenFooter>
        </KeyboardStickyView>
      )}
    </>
  );
}

export function ScrollScreen({
  footer,
  children,
  ...screenProps
}: StackScreenProps & ScrollBodyProps) {
  return (
    <StackScreen {...screenProps}>
      <ScrollBody footer={footer}>{children}</ScrollBody>
    </StackScreen>
  );
}
