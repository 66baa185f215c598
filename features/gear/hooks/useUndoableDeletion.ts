import { useState } from 'react';

import { useToast } from '~/hooks/useToast';
import { useTranslation } from '~/hooks/useTranslation';

import type { GearItem } from '../model/gearItem';

/** Calls `deleteGear` only when the Undo toast ends. Until then, the id is in `pendingIds`. */
export function useUndoableDeletion(deleteGear: (gearId: string) => Promise<void>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [pendingIds, setPendingIds] = useState<readonly string[]>([]);

  async function requestDeletion({ id, name }: GearItem) {
    setPendingIds((ids) => [...ids, id]);
    const isUndone = await showToast({
      message: t('gear.deleted', { name }),
      actionLabel: t('common.undo'),
    });
    if (!isUndone) await deleteGear(id);
    setPendingIds((ids) => ids.filter((pendingId) => pendingId !== id));
  }

  return { pendingIds, requestDeletion };
}
