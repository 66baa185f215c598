import Copy from 'lucide-react-native/icons/copy';
import ImageOff from 'lucide-react-native/icons/image-off';
import Settings from 'lucide-react-native/icons/settings';

import { Notice } from '~/components/ui';
import { diaryRecordType, getEntryTitle } from '~/features/diary';
import { planRecordType } from '~/features/plan';
import { useTranslation } from '~/hooks/useTranslation';
import { getRecordFileNames } from '~/lib/storage/recordFiles';

import type { Backup } from '../model/backup';
import type { Merge } from '../util/mergeBackup';

const maxOwnerCount = 3;

/** The titles of the diary entries and plans that refer to a damaged photo. */
function getDamagedPhotoOwners({ records, damagedPhotoNames }: Backup): string[] {
  const isDamaged = (name: string) => damagedPhotoNames.has(name);
  const titles = [
    ...records.diary
      .filter((entry) => getRecordFileNames(diaryRecordType, entry).some(isDamaged))
      .map(getEntryTitle),
    ...records.plan
      .filter((record) => getRecordFileNames(planRecordType, record).some(isDamaged))
      .map(({ plan }) => plan.name),
  ];
  return [...new Set(titles)];
}

/** What the import leaves out or changes. */
export function MergeNotices({ backup, merge }: { backup: Backup; merge: Merge }) {
  const { t } = useTranslation();
  const damagedCount = backup.damagedPhotoNames.size;
  const owners = getDamagedPhotoOwners(backup);
  const ownerText = [
    ...owners.slice(0, maxOwnerCount),
    ...(owners.length > maxOwnerCount ? ['…'] : []),
  ].join(' · ');
  return (
    <>
      {damagedCount > 0 && (
        <Notice
          icon={ImageOff}
          message={t('backup.import.damagedPhotos', { count: damagedCount })}
          detail={[ownerText, t('backup.import.damagedPhotosDetail')].filter(Boolean).join('\n')}
        />
      )}
      {merge.copyCount > 0 && (
        <Notice
          icon={Copy}
          tone="wind"
          message={t('backup.import.copies', { count: merge.copyCount })}
          detail={t('backup.import.copiesDetail')}
        />
      )}
      {merge.records.settings.length > 0 && (
        <Notice icon={Settings} tone="primary" message={t('backup.import.settings')} />
      )}
      {merge.areSettingsSkipped && (
        <Notice
          icon={Settings}
          tone="wind"
          message={t('backup.import.settingsSkipped')}
          detail={t('backup.import.settingsSkippedDetail')}
        />
      )}
    </>
  );
}
