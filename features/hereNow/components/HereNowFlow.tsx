import { useNavigation, usePreventRemove } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { IconButton, StackScreen } from '~/components/ui';
import { useChangeAnnouncement } from '~/hooks/useScreenReader';
import { useServices } from '~/hooks/useServices';
import { useTranslation } from '~/hooks/useTranslation';
import type { Translate } from '~/lib/i18n/translator';

import type { CreateCampOptions } from '../hooks/useCreateCamp';
import { useSiteSurvey, type PositionStatus } from '../hooks/useSiteSurvey';
import type { PitchSize } from '../model/pitchSizes';
import type { CampGear } from '../util/arrivalPlan';
import { GearStep } from './GearStep';
import { NorthStep } from './NorthStep';
import { SizeStep } from './SizeStep';

/** The actions of the back buttons, and of iOS's swipe. */
const backActionTypes = ['GO_BACK', 'POP'];

function formatStatus(status: PositionStatus, t: Translate): string {
  if (status.type === 'pending') return t('plans.location.pending');
  if (status.type === 'failed') return t('hereNow.status.failed');
  const { placeName } = status;
  return placeName ? t('hereNow.status.near', { placeName }) : t('hereNow.status.found');
}

interface HereNowFlowProps extends Pick<CreateCampOptions, 'onCreated'> {
  onCancel: () => void;
}

/** Three questions. North is the last, so that the position and the forecast have time to arrive. */
export function HereNowFlow({ onCreated, onCancel }: HereNowFlowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [planId] = useState(useServices().generateId);
  const { status, getSurvey } = useSiteSurvey(planId);
  const [size, setSize] = useState<PitchSize | null>(null);
  const [gear, setGear] = useState<CampGear | null>(null);
  const statusText = formatStatus(status, t);
  useChangeAnnouncement([statusText]);

  usePreventRemove(size !== null, ({ data: { action } }) => {
    if (!backActionTypes.includes(action.type)) navigation.dispatch(action);
    else if (gear) setGear(null);
    else setSize(null);
  });

  function renderStep() {
    if (!size) return <SizeStep onChoose={setSize} />;
    if (!gear) return <GearStep planId={planId} onChoose={setGear} />;
    return <NorthStep {...{ planId, size, gear, status, getSurvey, onCreated }} />;
  }

  return (
    <StackScreen
      title={t('hereNow.title')}
      subtitle={statusText}
      // On the first question, Back cancels.
      actions={size && <IconButton label={t('common.cancel')} icon={X} onPress={onCancel} />}
    >
      {renderStep()}
    </StackScreen>
  );
}
