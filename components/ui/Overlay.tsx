import * as DialogPrimitive from '@rn-primitives/dialog';
import { PortalHost } from '@rn-primitives/portal';
import { useEffect, useEffectEvent, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FontScaleLimitContext } from '~/hooks/useFontScale';
import { focusDelayMs } from '~/hooks/useScreenReader';
import { useServices } from '~/hooks/useServices';
import { useTheme } from '~/hooks/useTheme';

import { DoubleTapGuard, useDoubleTapGuard } from './DoubleTapGuard';
import { pushOverlay, useOverlayStack } from './overlayStack';
import { ThemeScope } from './ThemeScope';

/** Shows overlays above `children`, which a screen reader would otherwise still reach behind them. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const { screenReader } = useServices();
  const hasOverlay = useOverlayStack(({ overlays }) => overlays.length > 0);

  useEffect(() => {
    const { opener } = useOverlayStack.getState();
    if (hasOverlay || !opener || !screenReader.isEnabled()) return;
    const timer = setTimeout(() => screenReader.focus(opener), focusDelayMs);
    return () => clearTimeout(timer);
  }, [hasOverlay, screenReader]);

  return (
    <>
      <View aria-hidden={hasOverlay} collapsable={false} className="flex-1">
        {children}
      </View>
      <PortalHost />
    </>
  );
}

/**
 * Renders above every screen while mounted; Android back calls `onClose` once the children include
 * an `OverlayContent`. The children mount at the app's root, so they see the app-wide
 * contexts but not a screen's own (navigation, form, editor): pass those values as props.
 */
export function Overlay({ onClose, children }: { onClose: () => void; children: ReactNode }) {
  const { colorScheme } = useTheme();
  // PortalHost keys its children by index. Without a key of its own, an overlay that replaces
  // another one in the same render would inherit its state and its Android back listener.
  const id = useId();
  const isCovered = useOverlayStack(({ overlays }) =>
    overlays.slice(0, -1).some((overlay) => overlay.id === id),
  );
  const requestClose = useEffectEvent(onClose);
  useDoubleTapGuard();

  useEffect(() => pushOverlay({ id, requestClose: () => requestClose() }), [id]);

  return (
    <DialogPrimitive.Root open onOpenChange={onClose} style={styles.root}>
      <DialogPrimitive.Portal>
        <ThemeScope
          key={id}
          aria-hidden={isCovered}
          collapsable={false}
          colorScheme={colorScheme}
          className="pointer-events-auto absolute inset-0"
        >
          {/* A portal can mount outside the app's own `DoubleTapGuard`, or inherit a sheet's limit. */}
          <DoubleTapGuard>
            <FontScaleLimitContext value={Infinity}>{children}</FontScaleLimitContext>
          </DoubleTapGuard>
        </ThemeScope>
      </DialogPrimitive.Portal>
    </DialogPrimitive.Root>
  );
}

/** The part of an overlay that takes the screen reader's focus and its escape gesture. */
export function OverlayContent({ children }: { children: ReactNode }) {
  return (
    <DialogPrimitive.Content
      // A role alone creates no native view.
      collapsable={false}
      // iOS disables a scroll view while one of its ancestors is the touch responder.
      onStartShouldSetResponder={undefined}
    >
      {children}
    </DialogPrimitive.Content>
  );
}

// The root is an empty view, which would otherwise add a gap to its parent's layout.
const styles = StyleSheet.create({ root: { position: 'absolute' } });
