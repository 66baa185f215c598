import { lightColors } from '~/lib/theme/tokens';

/** A phone applies `thumbColor` in both states; react-native-web paints the active thumb teal. */
export function overrideSwitchThumbColor(): void {
  const style = document.createElement('style');
  style.textContent = `div:has(+ input[role="switch"]) {
    background-color: ${lightColors.card} !important;
  }`;
  document.head.append(style);
}
