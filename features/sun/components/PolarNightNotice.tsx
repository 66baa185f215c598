import Moon from 'lucide-react-native/icons/moon';

import { Notice } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';

export function PolarNightNotice() {
  const { t } = useTranslation();
  return <Notice icon={Moon} tone="wind" message={t('sun.polarNight')} />;
}
