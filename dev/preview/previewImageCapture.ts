import { captureRef } from 'react-native-view-shot';

import type { ImageCapture } from '~/services';

function getAncestors({ parentElement }: HTMLElement): HTMLElement[] {
  return parentElement ? [parentElement, ...getAncestors(parentElement)] : [];
}

export const previewImageCapture: ImageCapture = {
  capturePng(view, { widthPx, heightPx }) {
    // A phone ignores an ancestor's transform; html2canvas applies it to boxes but not to text.
    // It clones the document synchronously, so the transforms are restored before the next frame.
    const ancestors = view.current instanceof HTMLElement ? getAncestors(view.current) : [];
    const transforms = new Map(ancestors.map(({ style }) => [style, style.transform]));
    for (const style of transforms.keys()) style.transform = 'none';
    const dataUri = captureRef(view, { result: 'data-uri', width: widthPx, height: heightPx });
    for (const [style, transform] of transforms) style.transform = transform;
    return dataUri;
  },
};
