import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Button, EmptyState, Fab, IconButton, TabScreen } from '~/components/ui';
import { planRecordType } from '~/features/plan';
import { SceneIllustration } from '~/features/scene';
import { useRecordsWhileFocused } from '~/hooks/useRecordsWhileFocused';
import { useTranslation } from '~/hooks/useTranslation';

import { usePickImportFile } from '../actions/usePickImportFile';
import type { TabRouteProps } from '../navigation/routes';
import { PlanList } from './PlanList';
import { PlanMenu } from './PlanMenu';

export function PlansScreen() {
  const navigation = useNavigation<TabRouteProps<'Plans'>['navigation']>();
  const { t } = useTranslation();
  const pickImportFile = usePickImportFile();
  // An autosave in the editor must not redraw a hidden thumbnail.
  const records = useRecordsWhileFocused(planRecordType);
  const [menuPlanId, setMenuPlanId] = useState<string | null>(null);

  const hereNowButton = (
    <Button
      label={t('hereNow.title')}
      icon={LocateFixed}
      variant="secondary"
      onPress={() => navigation.navigate('HereNow')}
    />
  );

  function openNewPlanForm() {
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
          {hereNowButton}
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
      badge={t('plans.count', { count: records.length })}
      actions={
        <IconButton
          label={t('planFile.import.action')}
          icon={Download}
          variant="secondary"
          onPress={importPlan}
        />
      }
    >
      <PlanList records={records} header={hereNowButton} onOpenMenu={setMenuPlanId} />
      <Fab label={t('plans.create')} onPress={openNewPlanForm} />
      {menuPlanId && <PlanMenu planId={menuPlanId} onClose={() => setMenuPlanId(null)} />}
    </TabScreen>
  );
}
