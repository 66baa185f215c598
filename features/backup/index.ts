export { BackupSummary } from './components/BackupSummary';
export { ExportBackupRow } from './components/ExportBackupRow';
export { TransferProgress } from './components/TransferProgress';
export { useBackupImport } from './hooks/useBackupImport';
export { describeBackupRefusal } from './model/backup';
export { isBackupStart } from './util/parseBackupLine';
