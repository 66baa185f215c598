import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, Text } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';

const deleteThresholdPx = 110;

function DeleteBackground() {
  const { t } = useTranslation();
  return (
    <View
      aria-hidden
      className="flex-1 flex-row items-center justify-end gap-2 bg-destructive px-card"
    >
      <Icon icon={Trash} color="onPrimary" size={18} />
      <Text color="onPrimary" className="font-semibold">
        {t('common.delete')}
      </Text>
    </View>
  );
}

/** Calls `onDelete` once the opaque row has slid out to the left. The caller then unmounts it. */
export function SwipeToDelete({
  onDelete,
  children,
}: {
  onDelete: () => void;
  children: ReactNode;
}) {
  return (
    <Swipeable
      rightThreshold={deleteThresholdPx}
      overshootRight={false}
      renderRightActions={() => <DeleteBackground />}
      onSwipeableOpen={onDelete}
    >
      {children}
    </Swipeable>
  );
}
