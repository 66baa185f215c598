import { Dimensions } from 'react-native';

import { lightColors } from '~/lib/theme/tokens';

/**
 * react-native-web always reports a `fontScale` of 1. After each resize, this reports the
 * `window.fontScale` that a screenshot scenario has set. Call it before the app subscribes.
 */
export function emulateFontScale(): void {
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = (window as { fontScale?: number }).fontScale ?? 1;
  });
}

/** A phone applies `thumbColor` in both states; react-native-web paints the active thumb teal. */
export function overrideSwitchThumbColor(): void {
  const style = document.createElement('style');
  style.textContent = `div:has(+ input[role="switch"]) {
    background-color: ${lightColors.card} !important;
  }`;
  document.head.append(style);
}

function countDialogs(): number {
  return document.querySelectorAll('[role="dialog"]').length;
}

/**
 * A browser follows a touch with a click on whatever lies there by then, such as the backdrop of a
 * dialog that a canvas tap or a long press opened. A phone sends no such click. Gesture Handler
 * marks its views with `touch-action: none`; a button inside one still needs its click.
 */
export function suppressGhostClicks(): void {
  let initialDialogCount = 0;
  document.addEventListener('touchstart', () => (initialDialogCount = countDialogs()), true);
  document.addEventListener('touchend', (event) => {
    const isGestureView =
      event.target instanceof HTMLElement && event.target.style.touchAction === 'none';
    const hasOpenedDialog = countDialogs() > initialDialogCount;
    if ((isGestureView || hasOpenedDialog) && event.cancelable) event.preventDefault();
  });
}
