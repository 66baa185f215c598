import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, CardTitle, Chip, Dialog, Notice, Text } from '~/components/ui';
import { useCollection } from '~/hooks/useDatabase';
import { useServices } from '~/hooks/useServices';
import { useSubmitLock } from '~/hooks/useSubmitLock';
import { useTranslation } from '~/hooks/useTranslation';

import { gearRecordType, type GearItem } from '../model/gearItem';
import {
  createStarterGearItem,
  getUnownedStarterItems,
  type StarterItem,
} from '../util/starterGear';

interface StarterSetDialogProps {
  /** Stores the picked items, and resolves to whether that succeeded. */
  onAdd: (gearItems: GearItem[]) => Promise<boolean>;
  onClose: () => void;
}

export function StarterSetDialog({ onAdd, onClose }: StarterSetDialogProps) {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const gear = useCollection(gearRecordType);
  const [groups] = useState(() => getUnownedStarterItems(gear.getAll()));
  const [selectedItems, setSelectedItems] = useState<readonly StarterItem[]>([]);
  const count = selectedItems.length;

  function toggleItem(item: StarterItem) {
    setSelectedItems((items) =>
      items.includes(item) ? items.filter((other) => other !== item) : [...items, item],
    );
  }

  const addSelectedItems = useSubmitLock(async () => {
    const gearItems = groups.flatMap(({ category, items }) =>
      items
        .filter((item) => selectedItems.includes(item))
        .map((item) => createStarterGearItem(item, { id: generateId(), category }, t)),
    );
    const isStored = await onAdd(gearItems);
    if (isStored) onClose();
    return isStored;
  });

  if (groups.length === 0) {
    return (
      <Dialog title={t('gear.starter.title')} onClose={onClose}>
        <Notice icon={CircleCheck} tone="primary" message={t('gear.starter.allOwned')} />
      </Dialog>
    );
  }

  return (
    <Dialog
      title={t('gear.starter.title')}
      onClose={onClose}
      footer={
        <Button
          label={count === 0 ? t('gear.starter.pickSome') : t('gear.starter.add', { count })}
          disabled={count === 0}
          className="flex-1"
          onPress={addSelectedItems}
        />
      }
    >
      <Text color="mutedForeground">{t('gear.starter.message')}</Text>
      {groups.map(({ category, items }) => (
        <View key={category} className="gap-1">
          <CardTitle title={t(`gear.categories.${category}`)} />
          <View className="flex-row flex-wrap gap-x-2">
            {items.map((item) => (
              <Chip
                key={item.nameKey}
                role="checkbox"
                label={t(item.nameKey)}
                isSelected={selectedItems.includes(item)}
                onPress={() => toggleItem(item)}
              />
            ))}
          </View>
        </View>
      ))}
    </Dialog>
  );
}
