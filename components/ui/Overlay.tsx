import * as DialogPrimitive from '@rn-primitives/dialog';
import { PortalHost } from '@rn-primitives/portal';
import { useEffect, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { useTheme } from '~/hooks/useTheme';

import { ThemeScope } from './ThemeScope';

const useOverlayCount = create(() => 0);

/** Shows overlays above `children`, which TalkBack would otherwise still reach behind them. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const hasOverlay = useOverlayCount((count) => count > 0);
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
 * a `DialogPrimitive.Content`. The children mount at the app's root, so they see the app-wide
 * contexts but not a screen's own (navigation, form, editor): pass those values as props.
 */
export function Overlay({ onClose, children }: { onClose: () => void; children: ReactNode }) {
  const { colorScheme } = useTheme();
  // PortalHost keys its children by index. Without a key of its own, an overlay that replaces
  // another one in the same render would inherit its state and its Android back listener.
  const key = useId();

  useEffect(() => {
    useOverlayCount.setState((count) => count + 1);
    return () => useOverlayCount.setState((count) => count - 1);
  }, []);

  return (
    <DialogPrimitive.Root open onOpenChange={onClose} style={styles.root}>
      <DialogPrimitive.Portal>
        <ThemeScope
          key={key}
          colorScheme={colorScheme}
          className="pointer-events-auto absolute inset-0"
        >
          {children}
        </ThemeScope>
      </DialogPrimitive.Portal>
    </DialogPrimitive.Root>
  );
}

// The root is an empty view, which would otherwise add a gap to its parent's layout.
const styles = StyleSheet.create({ root: { position: 'absolute' } });
