import ListChecks from 'lucide-react-native/icons/list-checks';
import Tent from 'lucide-react-native/icons/tent';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, Dialog, ListRow } from '~/components/ui';
import { useFormatter } from '~/hooks/useFormatter';
import { useServices } from '~/hooks/useServices';
import { useSubmitLock } from '~/hooks/useSubmitLock';
import { useToast } from '~/hooks/useToast';
import { useToday } from '~/hooks/useToday';

import { useEditChecklist } from '../store/useChecklist';
import { addEntries, type NewEntry } from '../util/checklistEdits';
import type { TripSource } from '../util/entrySources';

interface EntrySourceDialogProps {
  planId: string;
  canvasEntries: readonly NewEntry[];
  trips: readonly TripSource[];
  onClose: () => void;
}

const tripPageSize = 10;

/** Adds what is on the canvas, or on another trip's checklist, unticked. */
export function EntrySourceDialog({
  planId,
  canvasEntries,
  trips,
  onClose,
}: EntrySourceDialogProps) {
  const { t, formatStay } = useFormatter();
  const { generateId } = useServices();
  const today = useToday();
  const showToast = useToast();
  const editChecklist = useEditChecklist(planId);
  const [tripCount, setTripCount] = useState(tripPageSize);
  const formatCount = ({ length }: readonly NewEntry[]) => t('gear.itemCount', { count: length });

  const addSource = useSubmitLock(async (entries: readonly NewEntry[]) => {
    let count = 0;
    const isStored = await editChecklist((checklist) => {
      const result = addEntries(checklist, entries, generateId);
      count = result.entries.length - checklist.entries.length;
      return result;
    });
    if (!isStored) return false;
    onClose();
    const message = count > 0 ? t('gearImport.added', { count }) : t('checklist.source.noneNew');
    void showToast({ message });
    return true;
  });

  return (
    <Dialog title={t('checklist.source.title')} onClose={onClose}>
      <View>
        {canvasEntries.length > 0 && (
          <ListRow
            icon={Tent}
            label={t('checklist.source.canvas')}
            description={formatCount(canvasEntries)}
            onPress={() => addSource(canvasEntries)}
          />
        )}
        {trips.slice(0, tripCount).map(({ plan, entries }) => (
          <ListRow
            key={plan.id}
            icon={ListChecks}
            label={plan.name}
            description={`${formatStay(plan, today)} · ${formatCount(entries)}`}
            onPress={() => addSource(entries)}
          />
        ))}
      </View>
      {trips.length > tripCount && (
        <Button
          label={t('checklist.source.more')}
          variant="ghost"
          onPress={() => setTripCount(tripCount + tripPageSize)}
        />
      )}
    </Dialog>
  );
}
