import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, Button, Chip, ScreenFooter, Text } from '~/components/ui';
import { CategoryList, type GearItem } from '~/features/gear';
import type { PlanRecord } from '~/features/plan';
import { useChangeAnnouncement } from '~/hooks/useScreenReader';
import { useServices } from '~/hooks/useServices';
import { useSubmitLock } from '~/hooks/useSubmitLock';
import { useTranslation } from '~/hooks/useTranslation';

import type { Checklist } from '../model/checklist';
import { useConfirmPackedRemoval, useEditChecklist } from '../store/useChecklist';
import { applyGearSelection, getSelectionQuantity } from '../util/checklistEdits';
import { createEntryFinder } from '../util/checklistQueries';
import { CheckRow } from './CheckRow';

interface GearPickerProps {
  planRecord: PlanRecord;
  library: readonly GearItem[];
  /** Its gear starts selected. Without it, the whole library does. */
  checklist?: Checklist;
  /** A button for another way to start the checklist. */
  otherStart?: ReactNode;
  onDone: () => void;
}

function getLinkedGearIds(library: readonly GearItem[], links: readonly { gearId?: string }[]) {
  const linkedIds = new Set(links.map(({ gearId }) => gearId));
  return library.map(({ id }) => id).filter((id) => linkedIds.has(id));
}

export function GearPicker({
  planRecord,
  library,
  checklist,
  otherStart,
  onDone,
}: GearPickerProps) {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const confirmRemoval = useConfirmPackedRemoval();
  const findEntry = createEntryFinder(checklist?.entries ?? []);
  const editChecklist = useEditChecklist(planRecord.plan.id);
  const allIds = library.map(({ id }) => id);
  const canvasIds = getLinkedGearIds(library, planRecord.items);
  const [selectedIds, setSelectedIds] = useState(
    () => new Set(checklist ? getLinkedGearIds(library, checklist.entries) : allIds),
  );
  const selectedGear = library.filter(({ id }) => selectedIds.has(id));
  const countText = t('checklist.picker.selected', {
    selectedCount: selectedGear.length,
    totalCount: library.length,
  });
  useChangeAnnouncement([countText]);
  const shortcuts = [
    { label: t('checklist.picker.everything'), ids: allIds },
    { label: t('checklist.picker.none'), ids: [] },
    ...(canvasIds.length > 0 ? [{ label: t('checklist.picker.onlyCanvas'), ids: canvasIds }] : []),
  ];

  function toggleGear(id: string) {
    const ids = new Set(selectedIds);
    if (!ids.delete(id)) ids.add(id);
    setSelectedIds(ids);
  }

  const saveSelection = useSubmitLock(async () => {
    const deselectedGear = library.filter(({ id }) => !selectedIds.has(id));
    const count = deselectedGear.filter(({ id, name }) => {
      const entry = findEntry({ gearId: id, name });
      return entry?.gearId === id && entry.packed;
    }).length;
    if (count > 0 && !(await confirmRemoval(count))) return false;
    const isStored = await editChecklist((current) =>
      applyGearSelection(current, { selectedGear, deselectedGear }, generateId),
    );
    if (isStored) onDone();
    return isStored;
  });

  return (
    <>
      <CategoryList
        items={library}
        header={
          <View className="gap-1 pb-2 pt-1">
            <Text role="heading" variant="heading" className="px-1">
              {t('checklist.picker.title')}
            </Text>
            <Text color="mutedForeground" className="px-1">
              {countText}
            </Text>
            <View
              role="radiogroup"
              aria-label={t('checklist.picker.title')}
              className="flex-row flex-wrap gap-x-2"
            >
              {shortcuts.map(({ label, ids }) => (
                <Chip
                  key={label}
                  label={label}
                  isSelected={
                    ids.length === selectedGear.length && ids.every((id) => selectedIds.has(id))
                  }
                  onPress={() => setSelectedIds(new Set(ids))}
                />
              ))}
            </View>
          </View>
        }
        renderRow={({ id, name, quantity }) => (
          <CheckRow
            variant="selection"
            name={name}
            quantity={getSelectionQuantity(quantity, findEntry({ gearId: id, name }))}
            isChecked={selectedIds.has(id)}
            badge={canvasIds.includes(id) && <Badge label={t('checklist.picker.onCanvas')} />}
            onPress={() => toggleGear(id)}
          />
        )}
      />
      <ScreenFooter>
        <Button
          label={t(checklist ? 'checklist.picker.update' : 'checklist.picker.create')}
          onPress={saveSelection}
        />
        {otherStart}
      </ScreenFooter>
    </>
  );
}
