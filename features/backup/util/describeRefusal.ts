import type { Translate } from '~/lib/i18n/translator';

import { maxLineCount, maxLineSizeMb, type BackupRefusal } from '../model/backup';

export function describeBackupRefusal({ reason, lineNumber = 0 }: BackupRefusal, t: Translate) {
  return {
    title: t(reason === 'notBackup' ? 'backup.refusal.otherFormatTitle' : 'backup.refusal.title'),
    message: t(`backup.refusal.${reason}`, { lineNumber, maxLineCount, maxLineSizeMb }),
  };
}
