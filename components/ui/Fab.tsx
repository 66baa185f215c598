import Plus from 'lucide-react-native/icons/plus';
import { use } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { ToastHeightContext } from './ToastProvider';

const marginPx = 18;

/** A list under this button needs `pb-24`, so that its last row can scroll clear of it. */
export function Fab({ label, onPress }: { label: string; onPress: () => void }) {
  const toastHeightPx = use(ToastHeightContext);
  const bottom = toastHeightPx > 0 ? toastHeightPx + 2 * marginPx : marginPx;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="h-[58px] w-[58px] items-center justify-center rounded-full bg-primary active:opacity-80"
      style={{ ...styles.button, bottom }}
    >
      <Icon icon={Plus} color="onPrimary" size={28} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: marginPx, boxShadow: '0 6px 16px #0B110E40' },
});
