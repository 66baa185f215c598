import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import { use } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Icon } from './Icon';
import { ToastHeightContext } from './ToastProvider';

const marginPx = 18;

interface FabAction {
  label: string;
  onPress: () => void;
}

interface FabProps extends FabAction {
  /** A labelled button beside the round one. */
  secondaryAction?: FabAction & { icon: LucideIcon };
}

/** A list under this button needs `pb-24`, so that its last row can scroll clear of it. */
export function Fab({ label, onPress, secondaryAction }: FabProps) {
  const toastHeightPx = use(ToastHeightContext);
  const bottom = toastHeightPx > 0 ? toastHeightPx + 2 * marginPx : marginPx;
  return (
    <View className="flex-row items-center justify-end gap-2.5" style={[styles.row, { bottom }]}>
      {secondaryAction && (
        <View className="shrink rounded-full" style={styles.shadow}>
          <Button {...secondaryAction} variant="secondary" className="border border-primary" />
        </View>
      )}
      <Pressable
        role="button"
        aria-label={label}
        onPress={onPress}
        className="h-[58px] w-[58px] items-center justify-center rounded-full bg-primary active:opacity-80"
        style={styles.shadow}
      >
        <Icon icon={Plus} color="onPrimary" size={28} />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: marginPx, right: marginPx, pointerEvents: 'box-none' },
  shadow: { boxShadow: '0 6px 16px #0B110E40' },
});
