import { View } from 'react-native';

import { IconButton } from '~/components/ui';
import type { PlacedItem } from '~/features/plan';
import { useTranslation } from '~/hooks/useTranslation';

import { useEditorActions } from '../../../hooks/useEditor';
import { getItemNudges } from './itemNudges';

export function NudgeBar({ item }: { item: PlacedItem }) {
  const { t } = useTranslation();
  const { updateItem } = useEditorActions();
  return (
    <View className="flex-row justify-between border-t border-border px-card py-1.5">
      {getItemNudges(item, t).map(({ label, icon, changes }) => (
        <IconButton
          key={label}
          label={label}
          icon={icon}
          variant="secondary"
          disabled={item.locked}
          onPress={() => updateItem(item.id, changes)}
        />
      ))}
    </View>
  );
}
