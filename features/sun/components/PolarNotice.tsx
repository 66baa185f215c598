import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';

import { Notice } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';

export function PolarNotice({
  kind,
  className,
}: {
  kind: 'polarDay' | 'polarNight';
  className?: string;
}) {
  const { t } = useTranslation();
  return (
    <Notice
      icon={kind === 'polarDay' ? Sun : Moon}
      tone={kind === 'polarDay' ? 'warning' : 'wind'}
      message={t(`sun.${kind}`)}
      className={className}
    />
  );
}
