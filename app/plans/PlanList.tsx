import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { SectionList } from 'react-native';

import { Button, CardTitle } from '~/components/ui';
import { groupPlans, type PlanRecord } from '~/features/plan';
import { useToday } from '~/hooks/useToday';
import { useTranslation } from '~/hooks/useTranslation';

import { PlanListItem } from './PlanListItem';

interface PlanListProps {
  records: readonly PlanRecord[];
  header: ReactElement;
  onOpenMenu: (planId: string) => void;
}

/** Upcoming trips, then past ones, then archived ones on request. */
export function PlanList({ records, header, onOpenMenu }: PlanListProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [isArchiveOpen, setIsArchiveOpen] = useState(false);
  const groups = groupPlans(records, today);
  const sections = (['upcoming', 'past', 'archived'] as const)
    .filter((group) => groups[group].length > 0)
    .map((key) => ({ key, data: key === 'archived' && !isArchiveOpen ? [] : groups[key] }));

  return (
    <SectionList
      sections={sections}
      ListHeaderComponent={header}
      keyExtractor={({ plan }) => plan.id}
      renderSectionHeader={({ section: { key } }) =>
        key === 'archived' ? (
          <Button
            label={t('plans.groups.archived', { count: groups.archived.length })}
            icon={isArchiveOpen ? ChevronUp : ChevronDown}
            aria-expanded={isArchiveOpen}
            variant="ghost"
            size="small"
            className="self-start"
            onPress={() => setIsArchiveOpen(!isArchiveOpen)}
          />
        ) : (
          <CardTitle title={t(`plans.groups.${key}`)} className="px-2" />
        )
      }
      renderItem={({ item, index, section }) => (
        <PlanListItem
          record={item}
          today={today}
          isNextTrip={section.key === 'upcoming' && index === 0}
          isPastTrip={section.key === 'past'}
          onOpenMenu={onOpenMenu}
        />
      )}
      stickySectionHeadersEnabled={false}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={3}
      contentContainerStyle={{ gap: 12, paddingHorizontal: 14, paddingTop: 4, paddingBottom: 96 }}
    />
  );
}
