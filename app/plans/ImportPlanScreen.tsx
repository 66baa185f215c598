import CopyCheck from 'lucide-react-native/icons/copy-check';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import {
  Button,
  Card,
  CardTitle,
  DateField,
  EmptyState,
  IconBadge,
  Notice,
  ScrollScreen,
  StackScreen,
  Text,
} from '~/components/ui';
import { MyHouseholdCard } from '~/features/group';
import type { Plan } from '~/features/plan';
import {
  describePlanFileRefusal,
  PlanFilePreview,
  useImportPlan,
  usePlanFile,
  type PlanFileContent,
} from '~/features/planFile';
import { useSubmitLock } from '~/hooks/useSubmitLock';
import { useTheme } from '~/hooks/useTheme';
import { useToast } from '~/hooks/useToast';
import { useToday } from '~/hooks/useToday';
import { useTranslation } from '~/hooks/useTranslation';

import { RefusedFile } from '../import/RefusedFile';
import type { StackRouteProps } from '../navigation/routes';

interface ImportPreviewProps {
  source: PlanFileContent;
  onImported: (plan: Plan) => void;
}

function ImportPreview({ source, onImported }: ImportPreviewProps) {
  const { t } = useTranslation();
  const { plan, history, setMyHouseholdId, importPlan } = useImportPlan(source);
  const isGroupTrip = Boolean(plan.households?.length);
  const isPastTrip = source.plan.tripDate < useToday();
  const [tripDate, setTripDate] = useState(source.plan.tripDate);
  const importOnce = useSubmitLock<void>(async () => {
    const copy = await importPlan(tripDate);
    if (copy) onImported(copy);
    return copy !== null;
  });
  return (
    <ScrollScreen
      title={t('planFile.import.title')}
      subtitle={isGroupTrip ? plan.name : undefined}
      footer={
        <Button
          label={t(history === 'none' ? 'planFile.import.confirm' : 'planFile.import.confirmAgain')}
          icon={Download}
          onPress={() => importOnce()}
        />
      }
    >
      {history !== 'none' && (
        <Notice
          icon={CopyCheck}
          tone={history === 'newerVersion' ? 'primary' : 'warning'}
          message={t(`planFile.history.${history}`)}
          detail={t('planFile.history.detail')}
        />
      )}
      {isPastTrip && (
        <Card>
          <DateField
            label={t('plans.form.tripDate')}
            hint={t('diary.reuse.message')}
            value={tripDate}
            onChange={setTripDate}
          />
        </Card>
      )}
      {isGroupTrip && <MyHouseholdCard plan={plan} onChange={setMyHouseholdId} />}
      <PlanFilePreview plan={plan} items={source.items} />
      {source.notes ? (
        <Card className="gap-2">
          <CardTitle title={t('planFile.import.notes')} />
          <Text selectable>{source.notes}</Text>
        </Card>
      ) : null}
      <Text variant="secondary" color="mutedForeground" className="px-card text-center">
        {t('planFile.import.explanation')}
      </Text>
    </ScrollScreen>
  );
}

export function ImportPlanScreen({ navigation, route }: StackRouteProps<'ImportPlan'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const showToast = useToast();
  const result = usePlanFile(route.params.uri);

  function openImportedPlan(plan: Plan) {
    navigation.replace('Editor', { planId: plan.id });
    void showToast({ message: t('planFile.import.done') });
  }

  if (result?.ok) return <ImportPreview source={result} onImported={openImportedPlan} />;
  return (
    <StackScreen title={t('planFile.import.title')}>
      {result ? (
        <RefusedFile expectedKind="plan" {...describePlanFileRefusal(result, t)} />
      ) : (
        <EmptyState
          illustration={<IconBadge icon={Download} isLarge />}
          title={t('backup.import.checking')}
        >
          <ActivityIndicator color={colors.primary} />
        </EmptyState>
      )}
    </StackScreen>
  );
}
