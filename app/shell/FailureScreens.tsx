import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';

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

function CrashScreen({ onReset }: { onReset: () => void }) {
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

/** Resetting remounts the children, so navigation starts again at the Plans tab. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onReset={() => this.setState({ hasError: false })} />;
  }
}
