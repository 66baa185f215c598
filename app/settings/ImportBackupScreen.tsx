import { usePreventRemove } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Download from 'lucide-react-native/icons/download';
import { View } from 'react-native';

import { Button, EmptyState, IconBadge, ScrollScreen, StackScreen } from '~/components/ui';
import {
  BackupSummary,
  describeBackupRefusal,
  TransferProgress,
  useBackupImport,
} from '~/features/backup';
import { useTranslation } from '~/hooks/useTranslation';

import { RefusedFile } from '../import/RefusedFile';
import type { StackRouteProps } from '../navigation/routes';

export function ImportBackupScreen({ navigation, route }: StackRouteProps<'ImportBackup'>) {
  const { t } = useTranslation();
  const { state, restore, stop } = useBackupImport(route.params.uri);
  const title = t('backup.import.action');

  // Going back stops the import and stays, so the user sees that it is incomplete.
  usePreventRemove(state.status === 'restoring', stop);

  /** A reset also closes the tutorial, above which a backup can open on a new phone. */
  function showPlans() {
    navigation.reset({ routes: [{ name: 'Home' }] });
  }

  switch (state.status) {
    case 'refused':
      return (
        <StackScreen title={title}>
          <RefusedFile expectedKind="backup" {...describeBackupRefusal(state.refusal, t)} />
        </StackScreen>
      );
    case 'checking':
    case 'restoring':
      return (
        <StackScreen title={title}>
          <EmptyState
            illustration={<IconBadge icon={Archive} isLarge />}
            title={t(`backup.import.${state.status}`)}
          >
            <View className="w-64 gap-6">
              <TransferProgress
                label={t(`backup.import.${state.status}Detail`)}
                fraction={state.fraction}
              />
              {state.status === 'restoring' && (
                <Button label={t('backup.import.stop')} variant="outline" onPress={stop} />
              )}
            </View>
          </EmptyState>
        </StackScreen>
      );
    case 'done':
    case 'upToDate':
      return (
        <ScrollScreen
          title={title}
          footer={<Button label={t('common.done')} onPress={showPlans} />}
        >
          <BackupSummary {...state} />
        </ScrollScreen>
      );
    default:
      return (
        <ScrollScreen
          title={title}
          footer={
            <Button
              label={t(state.status === 'ready' ? 'backup.import.confirm' : 'backup.import.resume')}
              icon={Download}
              onPress={() => restore(state.backup)}
            />
          }
        >
          <BackupSummary {...state} />
        </ScrollScreen>
      );
  }
}
