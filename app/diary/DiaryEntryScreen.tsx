import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { Button, IconButton, ScrollScreen } from '~/components/ui';
import {
  deleteEntry,
  DiaryEntryDetails,
  diaryRecordType,
  getEntryTitle,
  ReuseLayoutDialog,
  type DiaryEntry,
} from '~/features/diary';
import { useConfirm } from '~/hooks/useConfirm';
import { useDatabase, useRecord } from '~/hooks/useDatabase';
import { useServices } from '~/hooks/useServices';
import { useTranslation } from '~/hooks/useTranslation';

import type { StackRouteProps } from '../navigation/routes';
import { MissingRecordScreen } from './MissingRecordScreen';

export function DiaryEntryScreen({ navigation, route }: StackRouteProps<'DiaryEntry'>) {
  const { entryId } = route.params;
  const { t } = useTranslation();
  const { photoFiles } = useServices();
  const database = useDatabase();
  const confirm = useConfirm();
  const entry = useRecord(diaryRecordType, entryId);
  const [isReuseDialogOpen, setIsReuseDialogOpen] = useState(false);
  if (!entry) return <MissingRecordScreen />;

  function openForm() {
    navigation.navigate('DiaryForm', { entryId });
  }

  async function confirmDeletion(deletedEntry: DiaryEntry) {
    const isConfirmed = await confirm({
      title: t('diary.entry.deleteTitle'),
      message: t('diary.entry.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await deleteEntry(database, photoFiles, deletedEntry);
  }

  return (
    <ScrollScreen
      title={getEntryTitle(entry)}
      actions={
        <>
          <IconButton label={t('common.edit')} icon={Pencil} onPress={openForm} />
          <IconButton
            label={t('common.share')}
            icon={Share}
            onPress={() => navigation.navigate('Share', { entryId })}
          />
        </>
      }
      footer={
        <Button
          label={t('diary.reuse.action')}
          icon={CopyPlus}
          onPress={() => setIsReuseDialogOpen(true)}
        />
      }
    >
      <DiaryEntryDetails entry={entry} onEdit={openForm} />
      <Button
        label={t('diary.entry.delete')}
        icon={Trash}
        variant="destructive"
        onPress={() => void confirmDeletion(entry)}
      />
      {isReuseDialogOpen && (
        <ReuseLayoutDialog
          entry={entry}
          // Replaces any editor below, so Back never leads to an earlier plan of the same name.
          onCreated={(planId) => navigation.popTo('Editor', { planId })}
          onClose={() => setIsReuseDialogOpen(false)}
        />
      )}
    </ScrollScreen>
  );
}
