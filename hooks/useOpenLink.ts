import { useServices } from './useServices';
import { useToast } from './useToast';
import { useTranslation } from './useTranslation';

/** The returned function opens a web page in the browser, or says that it could not. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const { system } = useServices();
  const showToast = useToast();
  return (url) => {
    system.openUrl(url).catch(() => showToast({ message: t('common.linkFailed') }));
  };
}
