import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import { Icon, RowBadge, type Tone } from './Icon';
import { recordOpener } from './overlayStack';
import { Text } from './Text';

export interface ListRowProps {
  icon: LucideIcon;
  label: string;
  description?: string;
  /** Replaces `label` and `description` for a screen reader, where labels are not unique. */
  accessibleName?: string;
  tone?: Tone;
  hasChevron?: boolean;
  onPress: () => void;
}

/** A pressable row of a menu or a settings card. */
export function ListRow({
  icon,
  label,
  description,
  accessibleName,
  tone,
  hasChevron,
  onPress,
}: ListRowProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibleName ?? label}
      accessibilityHint={accessibleName ? undefined : description}
      onPress={(event) => {
        recordOpener(event);
        onPress();
      }}
      className="min-h-[52px] flex-row items-center gap-3 py-1.5 active:opacity-60"
    >
      <RowBadge icon={icon} tone={tone} />
      <View className="flex-1">
        <Text
          variant="subheading"
          color={tone === 'destructive' ? 'destructive' : 'foreground'}
          className="font-semibold"
        >
          {label}
        </Text>
        {description ? (
          <Text variant="secondary" color="mutedForeground">
            {description}
          </Text>
        ) : null}
      </View>
      {hasChevron && <Icon icon={ChevronRight} color="mutedForeground" />}
    </Pressable>
  );
}
