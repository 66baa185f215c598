import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '~/components/ui';
import { useAnnouncement } from '~/hooks/useScreenReader';
import { useTranslation } from '~/hooks/useTranslation';
import { cn } from '~/lib/theme/cn';

import type { DescribedPlacement } from '../util/describeSuggestion';

interface SuggestionCardProps {
  option: DescribedPlacement;
  /** From 1. The preview on the canvas carries the same number. */
  rank: number;
  onPress: () => void;
}

export function SuggestionCard({ option, rank, onPress }: SuggestionCardProps) {
  const { t } = useTranslation();
  const { title, detail, score, goal } = option;
  const isBest = rank === 1;
  const percentText = `${Math.round(score * 100)}%`;
  useAnnouncement([title, detail], isBest);

  return (
    <Pressable
      role="button"
      aria-label={t('suggestion.card', { rank, title, detail })}
      accessibilityHint={`${percentText} ${t(`suggestion.share.${goal}`)}`}
      onPress={onPress}
      className={cn(
        'min-h-14 flex-row items-center gap-2.5 rounded-tile py-1.5 pl-3 pr-1.5 active:opacity-70',
        isBest ? 'bg-accent' : 'bg-background',
      )}
    >
      <View className="h-7 w-7 items-center justify-center rounded-full bg-primary">
        <Text color="onPrimary" className="font-bold">
          {rank}
        </Text>
      </View>
      <View className="flex-1">
        <Text className="font-bold">{title}</Text>
        <Text variant="secondary" color="mutedForeground">
          {detail}
        </Text>
      </View>
      <View className="-mr-1.5 items-center">
        <Text color="primary" isTabular className="font-bold">
          {percentText}
        </Text>
        <Text variant="caption" color="mutedForeground">
          {t(`suggestion.share.${goal}`)}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="mutedForeground" size={18} />
    </Pressable>
  );
}
