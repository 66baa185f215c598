import { useRef, useState } from 'react';
import type { View } from 'react-native';

import { useExclusiveAction } from '~/hooks/useExclusiveAction';
import { useServices } from '~/hooks/useServices';

import type { PixelSize } from '../util/imageScales';

type ShareError = 'capture' | 'sharing';

/** Captures the view at `imageRef` and opens the share sheet. Calls are ignored until it closes. */
export function useShareImage() {
  const { imageCapture, sharing } = useServices();
  const imageRef = useRef<View>(null);
  const [error, setError] = useState<ShareError | null>(null);

  async function captureAndShare(pixelSize: PixelSize): Promise<ShareError | null> {
    const uri = await imageCapture.capturePng(imageRef, pixelSize).catch(() => null);
    if (uri === null) return 'capture';
    // The user left the screen during the capture.
    if (!imageRef.current) return null;
    return sharing.shareFile(uri, 'image').then(
      () => null,
      () => 'sharing',
    );
  }

  const { run, isPending } = useExclusiveAction(async (pixelSize: PixelSize) => {
    setError(null);
    setError(await captureAndShare(pixelSize));
  });

  return { imageRef, shareImage: run, isSharing: isPending, error };
}
