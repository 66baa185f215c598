import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { Icon, Text } from '~/components/ui';
import type { Finding } from '~/features/suggestion';
import { useAnnouncement } from '~/hooks/useScreenReader';
import { cn } from '~/lib/theme/cn';

const appearances = {
  benefit: { icon: Check, iconColor: 'primary', textColor: 'foreground' },
  note: { icon: Info, iconColor: 'mutedForeground', textColor: 'mutedForeground' },
  problem: { icon: TriangleAlert, iconColor: 'warning', textColor: 'warning' },
} as const;

export function FindingList({ findings, className }: { findings: Finding[]; className?: string }) {
  useAnnouncement(findings.map(({ text }) => text));
  return (
    <View className={cn('gap-1.5', className)}>
      {findings.map(({ kind, text }, index) => (
        <View key={index} className="flex-row items-center gap-2">
          <Icon icon={appearances[kind].icon} color={appearances[kind].iconColor} size={16} />
          <Text variant="secondary" color={appearances[kind].textColor} className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
