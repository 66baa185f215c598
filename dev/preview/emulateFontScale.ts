import { Dimensions } from 'react-native';

/**
 * react-native-web always reports a `fontScale` of 1. After each resize, this reports the
 * `window.fontScale` that a screenshot scenario has set. Call it before the app subscribes.
 */
export function emulateFontScale(): void {
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = (window as { fontScale?: number }).fontScale ?? 1;
  });
}
