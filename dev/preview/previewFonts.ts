import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Asset } from 'expo-asset';

import { fontFamily } from '~/lib/theme/tokens';

const fontsByWeight = {
  400: Figtree_400Regular,
  500: Figtree_500Medium,
  600: Figtree_600SemiBold,
  700: Figtree_700Bold,
};

/** A native build embeds these fonts; a browser needs them declared. */
export async function loadPreviewFonts(): Promise<void> {
  const rules = Object.entries(fontsByWeight).map(
    ([weight, font]) =>
      `@font-face { font-family: ${fontFamily}; font-weight: ${weight}; src: url("${Asset.fromModule(font).uri}"); }`,
  );
  document.head.appendChild(document.createElement('style')).textContent = rules.join('\n');
  await Promise.all(
    Object.keys(fontsByWeight).map((weight) => document.fonts.load(`${weight} 16px ${fontFamily}`)),
  );
}
