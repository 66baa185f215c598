import { View } from 'react-native';

import type { PlacedItem } from '~/features/plan';
import { ItemPreview } from '~/features/scene';

export function ItemAvatar({ item }: { item: PlacedItem }) {
  return (
    <View className="h-11 w-11 items-center justify-center rounded-full bg-accent">
      <ItemPreview template={item} sizePx={28} />
    </View>
  );
}
