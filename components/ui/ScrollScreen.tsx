import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFooter, StackScreen, type StackScreenProps } from './Screen';

/** Room under a focused field for its error message. */
const fieldClearancePx = 44;

/** A stack screen of scrolling cards. The footer and the focused field stay above the keyboard. */
export function ScrollScreen({
  footer,
  children,
  ...screenProps
}: StackScreenProps & { footer?: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [footerHeightPx, setFooterHeightPx] = useState(insets.bottom);
  return (
    <StackScreen {...screenProps}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeightPx - insets.bottom + fieldClearancePx}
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
    </StackScreen>
  );
}
