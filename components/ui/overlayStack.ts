import type { HostInstance } from 'react-native';
import { create } from 'zustand';

interface OpenOverlay {
  id: string;
  /** The overlay may ask first, and stay open. */
  requestClose: () => void;
}

interface OverlayStack {
  /** From bottom to top. */
  overlays: readonly OpenOverlay[];
  /** The control that was last pressed outside any overlay. */
  opener: HostInstance | null;
}

export const useOverlayStack = create<OverlayStack>(() => ({ overlays: [], opener: null }));

/** Returns the function that removes `overlay` again. */
export function pushOverlay(overlay: OpenOverlay): () => void {
  useOverlayStack.setState(({ overlays }) => ({ overlays: [...overlays, overlay] }));
  return () =>
    useOverlayStack.setState(({ overlays }) => ({
      overlays: overlays.filter((other) => other !== overlay),
    }));
}

/** Call on a press that may open an overlay. A screen reader returns to the control afterwards. */
export function recordOpener({ currentTarget }: { currentTarget: HostInstance }): void {
  if (useOverlayStack.getState().overlays.length > 0) return;
  useOverlayStack.setState({ opener: currentTarget });
}

/** Asks each overlay to close, and resolves once none is open, however long the user keeps one. */
export async function closeOverlays(): Promise<void> {
  const { overlays } = useOverlayStack.getState();
  if (overlays.length === 0) return;
  return new Promise((resolve) => {
    const unsubscribe = useOverlayStack.subscribe((state) => {
      if (state.overlays.length > 0) return;
      unsubscribe();
      resolve();
    });
    for (const overlay of [...overlays].reverse()) overlay.requestClose();
  });
}
