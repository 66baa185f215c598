import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from '.';

export function createScreenReader(): ScreenReader {
  let isEnabled = false;

  function setEnabled(value: boolean) {
    isEnabled = value;
  }

  void AccessibilityInfo.isScreenReaderEnabled().then(setEnabled);
  AccessibilityInfo.addEventListener('screenReaderChanged', setEnabled);

  return {
    isEnabled: () => isEnabled,
    // Without `queue`, VoiceOver cuts off whatever it is saying.
    announce: (text) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
    focus(view) {
      if (view.isConnected) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
    },
  };
}
