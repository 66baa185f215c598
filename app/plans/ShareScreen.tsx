import FileUp from 'lucide-react-native/icons/file-up';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, Card, StackScreen, SwitchRow, Text } from '~/components/ui';
import { diaryRecordType, getVisitedPlan } from '~/features/diary';
import { seedGroupGear, useShareTripText } from '~/features/group';
import { OpenOutlineNotice, planRecordType } from '~/features/plan';
import { useSharePlanFile, type PlanFileContent } from '~/features/planFile';
import { ShareImageForm } from '~/features/shareImage';
import { usePlanWeather } from '~/features/weather';
import { useRecord } from '~/hooks/useDatabase';
import { useTranslation } from '~/hooks/useTranslation';
import { getCoordinates } from '~/lib/coordinates';

import { MissingRecordScreen } from '../diary/MissingRecordScreen';
import type { StackRouteProps } from '../navigation/routes';

const actionsHeightPx = 70;
const notesSwitchHeightPx = 62;

function OtherShareActions({ plan, items, notes }: PlanFileContent) {
  const { t } = useTranslation();
  const { sharePlanFile, isSharing } = useSharePlanFile();
  const { shareTrip, isSharing: isSharingText } = useShareTripText({ plan, items });
  const { currentWind } = usePlanWeather(plan);
  const sharedPlan = plan.wind ? { ...plan, wind: currentWind?.wind } : plan;
  const [areNotesIncluded, setAreNotesIncluded] = useState(false);
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('transfer.shareAsText')}
          icon={MessageSquareText}
          variant="secondary"
          size="small"
          isBusy={isSharingText}
          onPress={shareTrip}
          className="grow gap-1.5 px-2"
        />
        <Button
          label={t('planFile.share.action')}
          icon={FileUp}
          variant="secondary"
          size="small"
          isBusy={isSharing}
          onPress={() =>
            sharePlanFile({ plan: sharedPlan, items, ...(areNotesIncluded && { notes }) })
          }
          className="grow gap-1.5 px-2"
        />
      </View>
      {notes ? (
        <Card className="py-1">
          <SwitchRow
            label={t('planFile.share.includeNotes')}
            value={areNotesIncluded}
            onChange={setAreNotesIncluded}
          />
        </Card>
      ) : null}
      {getCoordinates(plan) && (
        <Text variant="secondary" color="mutedForeground" className="text-center">
          {t('planFile.share.coordinatesNote')}
        </Text>
      )}
    </View>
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
      <OpenOutlineNotice record={planRecord} />
      <ShareImageForm
        subject={{ plan: seedGroupGear(source, t), items, date: plan.tripDate }}
        otherActionsHeightPx={actionsHeightPx + (entry?.notes ? notesSwitchHeightPx : 0)}
        otherActions={<OtherShareActions plan={plan} items={items} notes={entry?.notes} />}
      />
    </StackScreen>
  );
}
