import { useExclusiveAction } from './useExclusiveAction';
import { useServices } from './useServices';
import { useToast } from './useToast';
import { useTranslation } from './useTranslation';

/** `shareText` opens the share sheet with a message, or shows that it could not. */
export function useShareText() {
  const { sharing } = useServices();
  const showToast = useToast();
  const { t } = useTranslation();
  const { run, isPending } = useExclusiveAction((text: string) =>
    sharing.shareText(text).catch(() => void showToast({ message: t('transfer.shareFailed') })),
  );
  return { shareText: run, isSharing: isPending };
}
