import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { FlatList } from 'react-native';

import { Button, EmptyState, Fab, IconButton, TabScreen } from '~/components/ui';
import {
  isUpcomingTrip,
  PlanFilterBar,
  PlanFilterEmptyState,
  planRecordType,
  selectPlans,
  type PlanFilter,
} from '~/features/plan';
import { SceneIllustration } from '~/features/scene';
import { useRecordsWhileFocused } from '~/hooks/useRecordsWhileFocused';
import { useToday } from '~/hooks/useToday';
import { useTranslation } from '~/hooks/useTranslation';

import { usePickImportFile } from '../actions/usePickImportFile';
import type { TabRouteProps } from '../navigation/routes';
import { PlanListItem } from './PlanListItem';
import { PlanMenu } from './PlanMenu';

export function PlansScreen() {
  const navigation = useNavigation<TabRouteProps<'Plans'>['navigation']>();
  const { t } = useTranslation();
  const pickImportFile = usePickImportFile();
  const today = useToday();
  // An autosave in the editor must not redraw a hidden thumbnail.
  const records = useRecordsWhileFocused(planRecordType);
  const [filter, setFilter] = useState<PlanFilter>('active');
  const [menuPlanId, setMenuPlanId] = useState<string | null>(null);
  const visibleRecords = selectPlans(records, filter, today);

  function openNewPlanForm() {
    // The new plan is a draft, which another filter would hide on return.
    setFilter('active');
    navigation.navigate('PlanForm');
  }

  function importPlan() {
    void pickImportFile('plan');
  }

  if (records.length === 0) {
    return (
      <TabScreen title={t('common.tabs.plans')}>
        <EmptyState
          illustration={<SceneIllustration subject="plans" />}
          // Breaks the line after the dash instead of before the last word.
          title={t('plans.empty.title').replace('– ', '–\n')}
        >
          <Button label={t('plans.create')} icon={Plus} onPress={openNewPlanForm} />
          <Button
            label={t('planFile.import.action')}
            icon={Download}
            variant="ghost"
            onPress={importPlan}
          />
        </EmptyState>
      </TabScreen>
    );
  }

  return (
    <TabScreen
      title={t('common.tabs.plans')}
      badge={t('plans.count', { count: visibleRecords.length })}
      actions={
        <IconButton
          label={t('planFile.import.action')}
          icon={Download}
          variant="secondary"
          onPress={importPlan}
        />
      }
    >
      <PlanFilterBar value={filter} onChange={setFilter} />
      {visibleRecords.length === 0 ? (
        <PlanFilterEmptyState filter={filter} onChangeFilter={setFilter} />
      ) : (
        <FlatList
          key={filter}
          data={visibleRecords}
          keyExtractor={({ plan }) => plan.id}
          renderItem={({ item, index }) => (
            <PlanListItem
              record={item}
              today={today}
              isNextTrip={index === 0 && isUpcomingTrip(item.plan, today)}
              onOpenMenu={setMenuPlanId}
            />
          )}
          initialNumToRender={6}
          maxToRenderPerBatch={4}
          windowSize={3}
          contentContainerClassName="gap-3 px-gutter pb-24"
        />
      )}
      <Fab label={t('plans.create')} onPress={openNewPlanForm} />
      {menuPlanId && <PlanMenu planId={menuPlanId} onClose={() => setMenuPlanId(null)} />}
    </TabScreen>
  );
}
