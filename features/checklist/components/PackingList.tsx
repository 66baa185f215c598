import PartyPopper from 'lucide-react-native/icons/party-popper';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Chip, IconBadge, prominentFontScale, Text } from '~/components/ui';
import { CategoryList } from '~/features/gear';
import type { Plan } from '~/features/plan';
import { useConfirm } from '~/hooks/useConfirm';
import { useTranslation } from '~/hooks/useTranslation';

import type { Checklist, ChecklistEntry } from '../model/checklist';
import { useEditChecklist } from '../store/useChecklist';
import { resetChecklist } from '../util/checklistEdits';
import { getChecklistProgress } from '../util/checklistQueries';
import { EntryDialog } from './EntryDialog';
import { EntryRow } from './EntryRow';
import { ProgressCard } from './ProgressCard';

interface PackingListProps {
  /** Has at least one entry. */
  checklist: Checklist;
  planStatus: Plan['status'];
  onAddOneOff: () => void;
  onMarkReady: () => void;
}

const filters = ['all', 'unpacked'] as const;

export function PackingList({ checklist, planStatus, onAddOneOff, onMarkReady }: PackingListProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const confirm = useConfirm();
  const { planId } = checklist;
  const editChecklist = useEditChecklist(planId);
  const [filter, setFilter] = useState<(typeof filters)[number]>('all');
  const [editedEntry, setEditedEntry] = useState<ChecklistEntry | null>(null);
  const visibleEntries = checklist.entries.filter((entry) => filter === 'all' || !entry.packed);

  // A stable identity limits a tick's re-render to its own row.
  const renderRow = useCallback(
    (entry: ChecklistEntry) => <EntryRow planId={planId} entry={entry} onEdit={setEditedEntry} />,
    [planId],
  );

  async function confirmReset() {
    const isConfirmed = await confirm({
      title: t('checklist.reset.title'),
      message: t('checklist.reset.message'),
      confirmLabel: t('checklist.reset.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) editChecklist(resetChecklist);
  }

  return (
    <>
      <ProgressCard
        progress={getChecklistProgress(checklist)}
        planStatus={planStatus}
        onReset={() => void confirmReset()}
        onMarkReady={onMarkReady}
      />
      <CategoryList
        items={visibleEntries}
        renderRow={renderRow}
        bottomPaddingPx={insets.bottom}
        header={
          <View role="radiogroup" className="flex-row flex-wrap gap-x-2 pb-2">
            {filters.map((value) => (
              <Chip
                key={value}
                label={t(`checklist.filters.${value}`)}
                isSelected={value === filter}
                onPress={() => setFilter(value)}
              />
            ))}
          </View>
        }
        emptyContent={
          <View className="items-center gap-3 py-10">
            <IconBadge icon={PartyPopper} isLarge />
            <Text
              variant="heading"
              maxFontSizeMultiplier={prominentFontScale}
              className="text-center"
            >
              {t('checklist.nothingLeft')}
            </Text>
          </View>
        }
        footer={
          <Button
            label={t('checklist.addOneOff')}
            icon={Plus}
            variant="ghost"
            className="mb-5 border border-border bg-card"
            onPress={onAddOneOff}
          />
        }
      />
      {editedEntry && (
        <EntryDialog planId={planId} entry={editedEntry} onClose={() => setEditedEntry(null)} />
      )}
    </>
  );
}
