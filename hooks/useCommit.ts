import type { Database } from '~/lib/storage/database';

import { useDatabase } from './useDatabase';
import { useToast } from './useToast';
import { useTranslation } from './useTranslation';

export type Commit = Database['commit'];

/**
 * `Database.commit` that also tells the user of a failure. Show a success message, close a form or
 * navigate only after the returned function has resolved to true.
 */
export function useCommit(): Commit {
  const database = useDatabase();
  const showToast = useToast();
  const { t } = useTranslation();

  return async function commit(changes) {
    const isStored = await database.commit(changes);
    if (!isStored) void showToast({ message: t('common.storage.actionFailed') });
    return isStored;
  };
}
