import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';

import { Button, compactFontScale, StackScreen, SwitchRow, Text } from '~/components/ui';
import { diaryRecordType, getVisitedPlan } from '~/features/diary';
import { planRecordType } from '~/features/plan';
import { useSharePlanFile, type PlanFileContent } from '~/features/planFile';
import { ShareImageForm } from '~/features/shareImage';
import { usePlanWeather } from '~/features/weather';
import { useRecord } from '~/hooks/useDatabase';
import { useTranslation } from '~/hooks/useTranslation';
import { getCoordinates } from '~/lib/coordinates';

import { MissingRecordScreen } from '../diary/MissingRecordScreen';
import type { StackRouteProps } from '../navigation/routes';

function SharePlanFileAction({ plan, items, notes }: PlanFileContent) {
  const { t } = useTranslation();
  const { sharePlanFile, isSharing } = useSharePlanFile();
  const { currentWind } = usePlanWeather(plan);
  const sharedPlan = plan.wind ? { ...plan, wind: currentWind?.wind } : plan;
  const [areNotesIncluded, setAreNotesIncluded] = useState(false);
  return (
    <>
      <Button
        label={t('planFile.share.action')}
        icon={FileUp}
        variant="secondary"
        isBusy={isSharing}
        onPress={() =>
          sharePlanFile({ plan: sharedPlan, items, ...(areNotesIncluded && { notes }) })
        }
      />
      {notes ? (
        <SwitchRow
          label={t('planFile.share.includeNotes')}
          value={areNotesIncluded}
          onChange={setAreNotesIncluded}
        />
      ) : null}
      {getCoordinates(plan) && (
        <Text
          variant="secondary"
          color="mutedForeground"
          maxFontSizeMultiplier={compactFontScale}
          className="text-center"
        >
          {t('planFile.share.coordinatesNote')}
        </Text>
      )}
    </>
  );
}

export function ShareScreen({ route: { params } }: StackRouteProps<'Share'>) {
  const { t } = useTranslation();
  const planRecord = useRecord(planRecordType, 'planId' in params ? params.planId : undefined);
  const entry = useRecord(diaryRecordType, 'entryId' in params ? params.entryId : undefined);
  const source = planRecord ?? (entry && getVisitedPlan(entry));

  if (!source) return <MissingRecordScreen />;

  const { plan, items } = source;
  return (
    <StackScreen title={t('common.share')}>
      <ShareImageForm
        subject={{ plan, items, date: plan.tripDate }}
        secondaryAction={<SharePlanFileAction plan={plan} items={items} notes={entry?.notes} />}
      />
    </StackScreen>
  );
}
