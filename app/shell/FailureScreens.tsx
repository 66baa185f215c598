import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button, EmptyState, IconBadge, Screen } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';

interface FailureScreenProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

function FailureScreen({ title, message, actionLabel, onAction }: FailureScreenProps) {
  return (
    <Screen>
      <EmptyState
        illustration={<IconBadge icon={TriangleAlert} tone="warning" isLarge />}
        title={title}
        message={message}
      >
        <Button label={actionLabel} onPress={onAction} />
      </EmptyState>
    </Screen>
  );
}

export function LoadFailedScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <FailureScreen
      title={t('common.storage.loadFailedTitle')}
      message={t('common.storage.loadFailedMessage')}
      actionLabel={t('common.retry')}
      onAction={onRetry}
    />
  );
}

export function CrashScreen({ onReset }: { onReset: () => void }) {
  const { t } = useTranslation();
  return (
    <FailureScreen
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      actionLabel={t('common.crash.action')}
      onAction={onReset}
    />
  );
}
