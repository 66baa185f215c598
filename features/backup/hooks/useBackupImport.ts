import { startTransition, useEffect, useEffectEvent, useRef, useState } from 'react';

import { getCopyName } from '~/features/plan';
import { useDatabase } from '~/hooks/useDatabase';
import { useExclusiveAction } from '~/hooks/useExclusiveAction';
import { useServices } from '~/hooks/useServices';
import { useTranslation } from '~/hooks/useTranslation';

import { readBackup } from '../api/readBackup';
import { prepareMerge, restoreBackup } from '../api/restoreBackup';
import type { Backup, BackupRefusal } from '../model/backup';
import { getAdditionCount, type Merge } from '../util/mergeBackup';

/** `ready`, `stopped` and `failed` offer the import; `upToDate` has nothing to add. */
export type SummaryStatus = 'ready' | 'stopped' | 'failed' | 'upToDate' | 'done';

type ImportState =
  | { status: 'checking' | 'restoring'; fraction: number }
  | { status: 'refused'; refusal: BackupRefusal }
  | { status: SummaryStatus; backup: Backup; merge: Merge };

/** Validates the temporary file at `uri`, imports it on request, and deletes it on unmount. */
export function useBackupImport(uri: string) {
  const database = useDatabase();
  const services = useServices();
  const { files, photoFiles } = services;
  const { t } = useTranslation();
  const [state, setState] = useState<ImportState>({ status: 'checking', fraction: 0 });
  const controllerRef = useRef<AbortController>(null);

  function startTransfer(status: 'checking' | 'restoring') {
    controllerRef.current = new AbortController();
    // An urgent update would restart the render that mounts the screen's body.
    const onProgress = (fraction: number) => startTransition(() => setState({ status, fraction }));
    return { signal: controllerRef.current.signal, onProgress };
  }

  function getMerge(backup: Backup) {
    return prepareMerge(backup, { database, photoFiles }, (name) => getCopyName(name, t));
  }

  /** The merge compares with memory, so nothing is complete while storage is behind memory. */
  function getFinalStatus(status: 'upToDate' | 'done') {
    return database.writeStatus.getState().failedWriteCount === 0 ? status : 'failed';
  }

  const checkFile = useEffectEvent(async (): Promise<ImportState> => {
    const result = await readBackup(files, uri, startTransfer('checking'));
    if (!result.ok) return { status: 'refused', refusal: result };
    const merge = await getMerge(result.backup);
    const status = getAdditionCount(merge) === 0 ? getFinalStatus('upToDate') : 'ready';
    return { status, backup: result.backup, merge };
  });

  useEffect(() => {
    void checkFile().then(setState);
    return () => {
      controllerRef.current?.abort();
      void files.remove(uri);
    };
  }, [files, uri]);

  const { run: restore } = useExclusiveAction(async (backup: Backup) => {
    const options = startTransfer('restoring');
    setState({ status: 'restoring', fraction: 0 });
    await database.retryFailedWrites();
    // Merged again, because another import can have run since the preview.
    const merge = await getMerge(backup);
    await restoreBackup({ uri, backup, merge }, database, services, options).then(
      () => setState({ status: getFinalStatus('done'), backup, merge }),
      async () => {
        const status = options.signal.aborted ? 'stopped' : 'failed';
        setState({ status, backup, merge: await getMerge(backup) });
      },
    );
  });

  return { state, restore, stop: () => controllerRef.current?.abort() };
}
