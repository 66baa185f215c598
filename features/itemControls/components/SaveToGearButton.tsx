import Backpack from 'lucide-react-native/icons/backpack';

import { Button } from '~/components/ui';
import { canBeGear, gearRecordType, getGearToSave, toGearFields } from '~/features/gear';
import { useCommit } from '~/hooks/useCommit';
import { useCollection, useRecord } from '~/hooks/useDatabase';
import { useExclusiveAction } from '~/hooks/useExclusiveAction';
import { useServices } from '~/hooks/useServices';
import { useToast } from '~/hooks/useToast';
import { useTranslation } from '~/hooks/useTranslation';
import { putRecord } from '~/lib/storage/recordChange';

import type { ItemControlProps } from './itemControlProps';

/** Stores the item in the gear library and links it. Renders nothing once it is linked. */
export function SaveToGearButton({ item, onChange }: ItemControlProps) {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const commit = useCommit();
  const showToast = useToast();
  const gear = useCollection(gearRecordType);
  const linkedGear = useRecord(gearRecordType, item.gearId);

  const { run: saveToGear } = useExclusiveAction(async () => {
    const gearItem = getGearToSave(toGearFields(item, t), gear.getAll(), generateId);
    if (!(await commit([putRecord(gearRecordType, gearItem)]))) return;
    onChange(item.id, { gearId: gearItem.id });
    void showToast({ message: t('gear.savedFromCanvas', { name: gearItem.name }) });
  });

  if (linkedGear || !canBeGear(item)) return null;
  return (
    <Button
      label={t('gear.saveFromCanvas')}
      icon={Backpack}
      variant="outline"
      size="small"
      onPress={() => saveToGear()}
    />
  );
}
