import Compass from 'lucide-react-native/icons/compass';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { View } from 'react-native';

import { Button, EmptyState, IconBadge, ProgressBar, ScreenFooter, Text } from '~/components/ui';
import { useAnnouncement } from '~/hooks/useScreenReader';
import { useTranslation } from '~/hooks/useTranslation';

import { useCreateCamp, type CreateCampOptions } from '../hooks/useCreateCamp';
import type { PositionStatus } from '../hooks/useSiteSurvey';
import { PointingPicture } from './PointingPicture';
import { StepLayout } from './StepLayout';

/** As tall as the two buttons that it replaces. */
function ArrangingProgress({ fraction }: { fraction: number }) {
  const { t } = useTranslation();
  const label = t('hereNow.north.arranging');
  useAnnouncement([label]);
  return (
    <View className="min-h-[100px] justify-center gap-3 px-2">
      <Text variant="subheading" className="text-center">
        {label}
      </Text>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}

/** The last step. The compass needs a position, so without one the step only offers to go on. */
export function NorthStep({ status, ...options }: CreateCampOptions & { status: PositionStatus }) {
  const { t } = useTranslation();
  const { state, readCompass, skipCompass } = useCreateCamp(options);
  const isReading = state.phase === 'readingCompass';
  const readingLabel = t(
    status.type === 'pending' ? 'plans.location.pending' : 'hereNow.north.holdStill',
  );
  useAnnouncement([isReading ? readingLabel : undefined]);

  function renderFooter() {
    if (state.phase === 'arranging') return <ArrangingProgress fraction={state.progress} />;
    if (status.type === 'failed') {
      return <Button label={t('hereNow.north.goOn')} onPress={skipCompass} />;
    }
    return (
      <>
        <Button
          label={isReading ? readingLabel : t('hereNow.north.confirm')}
          icon={Compass}
          isBusy={isReading}
          onPress={readCompass}
        />
        <Button
          label={t('hereNow.north.skip')}
          variant="ghost"
          size="small"
          onPress={skipCompass}
        />
      </>
    );
  }

  if (status.type === 'failed') {
    return (
      <>
        <EmptyState
          illustration={<IconBadge icon={LocateOff} tone="warning" isLarge />}
          title={t('hereNow.noPosition.title')}
          message={t('hereNow.noPosition.message')}
        />
        <ScreenFooter>{renderFooter()}</ScreenFooter>
      </>
    );
  }
  return (
    <StepLayout
      title={t('hereNow.north.title')}
      hint={t('hereNow.north.hint')}
      footer={renderFooter()}
    >
      <PointingPicture size={options.size} />
    </StepLayout>
  );
}
