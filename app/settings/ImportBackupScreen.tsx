import { StackScreen } from '~/components/ui';

export function ImportBackupScreen() {
  return <StackScreen title="ImportBackup" />;
}
