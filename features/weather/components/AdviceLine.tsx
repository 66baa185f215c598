import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon, Text, type Tone } from '~/components/ui';
import { useAnnouncement } from '~/hooks/useScreenReader';

interface AdviceLineProps {
  icon: LucideIcon;
  tone: Tone;
  text: string;
  /** Follows `text` in a lighter style, such as the time that it applies to. */
  detail?: string;
}

export function AdviceLine({ icon, tone, text, detail }: AdviceLineProps) {
  useAnnouncement([text, detail]);
  return (
    <View accessible className="flex-row items-center gap-2">
      <Icon icon={icon} color={tone} size={15} />
      <View className="flex-1 flex-row flex-wrap gap-x-1.5">
        <Text
          variant="secondary"
          color={tone === 'wind' ? 'foreground' : tone}
          numberOfLines={3}
          className={tone === 'mutedForeground' ? 'shrink' : 'shrink font-semibold'}
        >
          {text}
        </Text>
        {detail ? (
          <Text variant="secondary" color="mutedForeground" className="shrink">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
