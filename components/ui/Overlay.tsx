import * as DialogPrimitive from '@rn-primitives/dialog';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '~/hooks/useTheme';

import { ThemeScope } from './ThemeScope';

/**
 * Renders above every screen while mounted; Android back calls `onClose` once the children include
 * a `DialogPrimitive.Content`. The children mount at the app's root, so they see the app-wide
 * contexts but not a screen's own (navigation, form, editor): pass those values as props.
 */
export function Overlay({ onClose, children }: { onClose: () => void; children: ReactNode }) {
  const { colorScheme } = useTheme();
  return (
    <DialogPrimitive.Root open onOpenChange={onClose} style={styles.root}>
      <DialogPrimitive.Portal>
        <ThemeScope colorScheme={colorScheme} className="pointer-events-auto absolute inset-0">
          {children}
        </ThemeScope>
      </DialogPrimitive.Portal>
    </DialogPrimitive.Root>
  );
}

// The root is an empty view, which would otherwise add a gap to its parent's layout.
const styles = StyleSheet.create({ root: { position: 'absolute' } });
