import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { Button, IconButton, ScrollScreen } from '~/components/ui';
import {
  DiaryEntryDetails,
  diaryRecordType,
  ReuseLayoutDialog,
  useDiaryActions,
  type DiaryEntry,
} from '~/features/diary';
import { useConfirm } from '~/hooks/useConfirm';
import { useRecord } from '~/hooks/useDatabase';
import { useTranslation } from '~/hooks/useTranslation';

import { useDuplicatePlan } from '../actions/useDuplicatePlan';
import type { StackRouteProps } from '../navigation/routes';
import { MissingRecordScreen } from './MissingRecordScreen';

export function DiaryEntryScreen({ navigation, route }: StackRouteProps<'DiaryEntry'>) {
  const { entryId } = route.params;
  const { t } = useTranslation();
  const { deleteEntry } = useDiaryActions();
  const duplicatePlan = useDuplicatePlan();
  const confirm = useConfirm();
  // Keeps the entry on screen while the screen closes after its deletion.
  const [deletedEntry, setDeletedEntry] = useState<DiaryEntry>();
  const entry = useRecord(diaryRecordType, entryId) ?? deletedEntry;
  const [isReuseDialogOpen, setIsReuseDialogOpen] = useState(false);
  if (!entry) return <MissingRecordScreen />;

  function openForm() {
    navigation.navigate('DiaryForm', { entryId });
  }

  async function confirmDeletion(shownEntry: DiaryEntry) {
    const isConfirmed = await confirm({
      title: t('diary.entry.deleteTitle'),
      message: t('diary.entry.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setDeletedEntry(shownEntry);
    if (await deleteEntry(shownEntry.id)) navigation.goBack();
    else setDeletedEntry(undefined);
  }

  /** A plan form below this screen has the new trip's details already, and its Save confirms. */
  function startReuse() {
    const isAbovePlanForm = navigation.getState().routes.some(({ name }) => name === 'PlanForm');
    if (isAbovePlanForm) navigation.popTo('PlanForm', { layoutEntryId: entryId }, { merge: true });
    else setIsReuseDialogOpen(true);
  }

  async function reuseLayout({ planSnapshot }: DiaryEntry, tripDate: string) {
    const plan = await duplicatePlan(planSnapshot, { tripDate });
    if (!plan) return false;
    setIsReuseDialogOpen(false);
    // Replaces any editor below, so Back never leads to an earlier plan of the same name.
    navigation.popTo('Editor', { planId: plan.id });
    return true;
  }

  return (
    <ScrollScreen
      title={t('common.tabs.diary')}
      actions={
        <>
          <IconButton label={t('common.edit')} icon={Pencil} onPress={openForm} />
          <IconButton
            label={t('common.share')}
            icon={Share2}
            onPress={() => navigation.navigate('Share', { entryId })}
          />
          <IconButton
            label={t('diary.entry.delete')}
            icon={Trash}
            onPress={() => void confirmDeletion(entry)}
          />
        </>
      }
      footer={<Button label={t('diary.reuse.action')} icon={CopyPlus} onPress={startReuse} />}
    >
      <DiaryEntryDetails entry={entry} onEdit={openForm} />
      {isReuseDialogOpen && (
        <ReuseLayoutDialog
          onConfirm={(tripDate) => reuseLayout(entry, tripDate)}
          onClose={() => setIsReuseDialogOpen(false)}
        />
      )}
    </ScrollScreen>
  );
}
