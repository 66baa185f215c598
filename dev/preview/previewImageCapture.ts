import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Asset } from 'expo-asset';
import { captureRef } from 'react-native-view-shot';

import { fontFamily } from '~/lib/theme/tokens';
import type { ImageCapture } from '~/services';

/** html2canvas finds a font's baseline with an inline image, which Tailwind's reset makes a block. */
const baselineProbeRule = 'body > div > img { display: inline }';

/** An SVG that is drawn as an image loads no URL, so the font is embedded in the rule. */
async function createFontRule(): Promise<string> {
  const response = await fetch(Asset.fromModule(Figtree_600SemiBold).uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  const base64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  return `@font-face { font-family: ${fontFamily}; font-weight: 600; src: url("data:font/ttf;base64,${base64}"); }`;
}

/**
 * In a browser view-shot uses html2canvas, which applies the parent's transform and draws each SVG
 * without the page's fonts. A phone does neither, so this captures a copy that undoes both.
 */
export const previewImageCapture: ImageCapture = {
  async capturePng(view, { widthPx, heightPx }) {
    const fontRule = await createFontRule();
    const source = view.current as unknown as HTMLElement;
    const copy = source.cloneNode(true) as HTMLElement;
    const width = `${source.offsetWidth}px`;
    Object.assign(copy.style, { position: 'fixed', top: 0, left: 0, zIndex: -1, width });
    for (const svg of copy.querySelectorAll('svg:has(text)')) {
      svg.appendChild(document.createElementNS(svg.namespaceURI, 'style')).textContent = fontRule;
    }
    copy.appendChild(document.createElement('style')).textContent = baselineProbeRule;
    // html2canvas would otherwise clone every mounted screen, which takes seconds on a large plan.
    document.getElementById('root')?.setAttribute('data-html2canvas-ignore', '');
    document.body.append(copy);
    const options = {
      format: 'png',
      result: 'data-uri',
      width: widthPx,
      height: heightPx,
    } as const;
    return captureRef({ current: copy }, options).finally(() => copy.remove());
  },
};
