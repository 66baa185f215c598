import { useConfirm } from './useConfirm';
import { useTranslation } from './useTranslation';

/** The returned function resolves to true when the user agrees to lose unsaved input. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  const { t } = useTranslation();
  return () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}
