import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useWindowDimensions, View } from 'react-native';

import { Button, Card, compactFontScale, Notice, Text } from '~/components/ui';
import type { Plan } from '~/features/plan';
import { useChangeAnnouncement } from '~/hooks/useScreenReader';
import { useTranslation } from '~/hooks/useTranslation';

import type { ChecklistProgress } from '../util/checklistQueries';
import { ProgressRing } from './ProgressRing';

interface ProgressCardProps {
  progress: ChecklistProgress;
  planStatus: Plan['status'];
  onReset: () => void;
  onMarkReady: () => void;
}

/** On a narrower window, the Reset icon would leave no room for two-digit counts. */
const minResetIconWindowWidthPx = 360;

export function ProgressCard({ progress, planStatus, onReset, onMarkReady }: ProgressCardProps) {
  const { t } = useTranslation();
  const hasResetIcon = useWindowDimensions().width >= minResetIconWindowWidthPx;
  const { packedCount, totalCount } = progress;
  const isFinished = packedCount === totalCount;
  const statusText = isFinished
    ? t('checklist.allPacked')
    : t('checklist.remaining', { remainingCount: totalCount - packedCount });
  useChangeAnnouncement([statusText]);
  return (
    <Card className="mx-gutter mb-2 gap-3 py-4">
      <View className="flex-row items-center gap-3">
        <ProgressRing fraction={packedCount / totalCount} />
        <View accessible className="flex-1">
          <Text
            variant="figure"
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={compactFontScale}
          >
            {packedCount} / {totalCount}
          </Text>
          <Text
            variant="secondary"
            color="mutedForeground"
            maxFontSizeMultiplier={compactFontScale}
          >
            {statusText}
          </Text>
        </View>
        <Button
          label={t('checklist.reset.action')}
          icon={hasResetIcon ? RotateCcw : undefined}
          variant="secondary"
          size="small"
          disabled={packedCount === 0}
          onPress={onReset}
        />
      </View>
      {isFinished && planStatus === 'draft' && (
        <Button label={t('checklist.markReady')} icon={CircleCheck} onPress={onMarkReady} />
      )}
      {isFinished && planStatus === 'ready' && (
        <Notice icon={CircleCheck} tone="primary" message={t('checklist.planIsReady')} />
      )}
    </Card>
  );
}
