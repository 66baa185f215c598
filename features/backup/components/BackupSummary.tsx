import Archive from 'lucide-react-native/icons/archive';
import Backpack from 'lucide-react-native/icons/backpack';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Images from 'lucide-react-native/icons/images';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Tent from 'lucide-react-native/icons/tent';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { AdaptiveRow, Badge, Card, IconBadge, Text } from '~/components/ui';
import { useFormatter } from '~/hooks/useFormatter';
import { useAnnouncement } from '~/hooks/useScreenReader';
import { useTranslation } from '~/hooks/useTranslation';
import { formatDate } from '~/lib/format';

import type { SummaryStatus } from '../hooks/useBackupImport';
import type { Backup } from '../model/backup';
import type { Merge } from '../util/mergeBackup';
import { MergeNotices } from './MergeNotices';

const rows = [
  { name: 'plan', icon: Tent },
  { name: 'gear', icon: Backpack },
  { name: 'checklist', icon: ListChecks },
  { name: 'diary', icon: BookOpen },
  { name: 'photo', icon: Images },
] as const;

const headerIcons = {
  ready: { icon: Archive, tone: 'primary' },
  stopped: { icon: CirclePause, tone: 'warning' },
  failed: { icon: TriangleAlert, tone: 'destructive' },
  upToDate: { icon: Check, tone: 'primary' },
  done: { icon: Check, tone: 'primary' },
} as const;

interface BackupSummaryProps {
  status: SummaryStatus;
  backup: Backup;
  merge: Merge;
}

function CountRow({
  name,
  icon,
  status,
  backup,
  merge,
}: BackupSummaryProps & (typeof rows)[number]) {
  const { t } = useTranslation();
  const totalCount = name === 'photo' ? backup.photoLines.size : backup.records[name].length;
  const count = name === 'photo' ? merge.photos.size : merge.records[name].length;
  const label = t(`backup.counts.${name}`, { count: totalCount });
  const addedLabel = t(status === 'done' ? 'backup.import.added' : 'backup.import.new', { count });
  const badge =
    count > 0 ? (
      <Badge label={addedLabel} />
    ) : (
      <Badge label={t('backup.import.present')} tone="mutedForeground" />
    );
  return (
    <View accessible className="min-h-[52px] flex-row items-center gap-3 py-1.5">
      <IconBadge icon={icon} tone={totalCount > 0 ? 'primary' : 'mutedForeground'} />
      <AdaptiveRow trailing={totalCount > 0 && badge}>
        <Text variant="subheading" className="font-semibold">
          {label}
        </Text>
      </AdaptiveRow>
    </View>
  );
}

/** What the backup holds, and what importing it adds or has added. */
export function BackupSummary(props: BackupSummaryProps) {
  const { status, backup, merge } = props;
  const { createdAt } = backup;
  const { t, language, formatTime } = useFormatter();
  const title = t(`backup.status.${status}.title`);
  const hasExceptions = merge.areSettingsSkipped || backup.damagedPhotoNames.size > 0;
  const message =
    hasExceptions && (status === 'done' || status === 'upToDate')
      ? t('backup.status.withExceptions')
      : t(`backup.status.${status}.message`);
  useAnnouncement([title, message]);
  return (
    <>
      <View className="items-center gap-2 px-card py-3">
        <IconBadge {...headerIcons[status]} isLarge />
        <Text role="heading" variant="heading" className="pt-1 text-center">
          {title}
        </Text>
        <Text color="mutedForeground" className="text-center">
          {message}
        </Text>
      </View>
      <MergeNotices backup={backup} merge={merge} />
      <Card className="py-3">
        {createdAt && (
          <Text variant="secondary" color="mutedForeground" className="py-1.5 font-semibold">
            {t('backup.import.createdAt', {
              date: formatDate(createdAt, language, 'full'),
              time: formatTime(createdAt),
            })}
          </Text>
        )}
        {rows.map((row) => (
          <CountRow key={row.name} {...row} {...props} />
        ))}
      </Card>
    </>
  );
}
