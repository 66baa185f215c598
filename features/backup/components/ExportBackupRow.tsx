import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';

import { Button, Dialog, ListRow } from '~/components/ui';
import { useConfirm } from '~/hooks/useConfirm';
import { useDatabase } from '~/hooks/useDatabase';
import { useExclusiveAction } from '~/hooks/useExclusiveAction';
import { useServices } from '~/hooks/useServices';
import { useToast } from '~/hooks/useToast';
import { useTranslation } from '~/hooks/useTranslation';

import { countMissingFiles, exportBackup } from '../api/exportBackup';
import { TransferProgress } from './TransferProgress';

/** A settings row that writes the backup, with its progress in a dialog, and shares it. */
export function ExportBackupRow() {
  const database = useDatabase();
  const services = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const { t } = useTranslation();
  const [progress, setProgress] = useState<{ fraction: number; cancel: () => void } | null>(null);

  async function confirmOmissions() {
    const omissions = [
      { kind: 'records', count: database.unreadableRecords.length },
      // When the directory cannot be listed, the export itself fails and reports it.
      {
        kind: 'photos',
        count: await countMissingFiles(database, services.photoFiles).catch(() => 0),
      },
    ] as const;
    for (const { kind, count } of omissions.filter((omission) => omission.count > 0)) {
      const isConfirmed = await confirm({
        title: t(`backup.export.omitted.${kind}.title`, { count }),
        message: t(`backup.export.omitted.${kind}.message`),
        confirmLabel: t('backup.export.omittedConfirm'),
      });
      if (!isConfirmed) return false;
    }
    return true;
  }

  const { run } = useExclusiveAction(async () => {
    if (!(await confirmOmissions())) return;
    const controller = new AbortController();
    const uri = await exportBackup(database, services, {
      signal: controller.signal,
      onProgress: (fraction) => setProgress({ fraction, cancel: () => controller.abort() }),
    }).catch(() => null);
    setProgress(null);
    if (controller.signal.aborted) return;
    if (!uri) return void showToast({ message: t('transfer.writeFailed') });
    await services.sharing
      .shareFile(uri, 'backup')
      .catch(() => void showToast({ message: t('transfer.shareFailed') }));
  });

  return (
    <>
      <ListRow
        icon={Upload}
        label={t('backup.export.action')}
        description={t('backup.export.description')}
        onPress={() => run()}
      />
      {progress && (
        <Dialog
          title={t('backup.export.title')}
          onClose={progress.cancel}
          hasCancelButton
          footer={
            <Button
              label={t('common.cancel')}
              variant="outline"
              className="flex-1"
              onPress={progress.cancel}
            />
          }
        >
          <TransferProgress label={t('backup.export.progress')} fraction={progress.fraction} />
        </Dialog>
      )}
    </>
  );
}
