import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import BookPlus from 'lucide-react-native/icons/book-plus';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Users from 'lucide-react-native/icons/users';
import { Pressable } from 'react-native';

import { Icon, Text } from '~/components/ui';
import { diaryRecordType, findTripEntry } from '~/features/diary';
import { formatGroupSummary } from '~/features/group';
import type { Plan, PlanWithItems } from '~/features/plan';
import { useRecords } from '~/hooks/useDatabase';
import { useTranslation } from '~/hooks/useTranslation';

interface CardRowProps {
  icon: LucideIcon;
  text: string;
  planName: string;
  onPress: () => void;
}

function CardRow({ icon, text, planName, onPress }: CardRowProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${text}, ${planName}`}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2 border-t border-border py-1.5 pl-card pr-4 active:opacity-60"
    >
      <Icon icon={icon} color="primary" size={16} />
      <Text variant="secondary" color="primary" className="flex-1 font-semibold">
        {text}
      </Text>
      <Icon icon={ChevronRight} color="mutedForeground" size={18} />
    </Pressable>
  );
}

interface TripDiaryRowProps {
  plan: Plan;
  onOpenEntry: (entryId: string) => void;
  onCreateEntry: () => void;
}

/** The last row of a past trip's card: its diary entry, or an invitation to write one. */
export function TripDiaryRow({ plan, onOpenEntry, onCreateEntry }: TripDiaryRowProps) {
  const { t } = useTranslation();
  const entry = findTripEntry(useRecords(diaryRecordType), plan);
  return (
    <CardRow
      icon={entry ? BookOpen : BookPlus}
      text={t(entry ? 'plans.card.openDiary' : 'plans.card.writeDiary')}
      planName={plan.name}
      onPress={entry ? () => onOpenEntry(entry.id) : onCreateEntry}
    />
  );
}

/** Opens the households and the group gear. Absent from a plan without households. */
export function GroupRow({ onPress, ...source }: PlanWithItems & { onPress: () => void }) {
  const { t } = useTranslation();
  const summary = formatGroupSummary(source, t);
  if (!summary) return null;
  return <CardRow icon={Users} text={summary} planName={source.plan.name} onPress={onPress} />;
}
