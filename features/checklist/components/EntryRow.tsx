import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';

import { IconButton } from '~/components/ui';
import { useServices } from '~/hooks/useServices';
import { useTranslation } from '~/hooks/useTranslation';

import type { ChecklistEntry } from '../model/checklist';
import { useSetPacked } from '../store/useChecklist';
import { CheckRow } from './CheckRow';

interface EntryRowProps {
  planId: string;
  entry: ChecklistEntry;
  onEdit: (entry: ChecklistEntry) => void;
}

export function EntryRow({ planId, entry, onEdit }: EntryRowProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const setPacked = useSetPacked(planId);

  function togglePacked() {
    setPacked(entry.id, !entry.packed);
    haptics.playTick();
  }

  return (
    <View className="flex-row items-center">
      <CheckRow
        variant="packing"
        name={entry.name}
        quantity={entry.quantity}
        isChecked={entry.packed}
        onPress={togglePacked}
        onEdit={() => onEdit(entry)}
      />
      <IconButton
        label={t('checklist.editEntry', { name: entry.name })}
        icon={Pencil}
        color="mutedForeground"
        className="-ml-card mr-1"
        onPress={() => onEdit(entry)}
      />
    </View>
  );
}
