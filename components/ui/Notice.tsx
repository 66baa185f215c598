import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useFontScale } from '~/hooks/useFontScale';
import { useAnnouncement } from '~/hooks/useScreenReader';
import { cn } from '~/lib/theme/cn';

import { Button } from './Button';
import { Icon, tintClasses, type Tone } from './Icon';
import { maxFontScale, Text } from './Text';

/** Below this window width, in units of the text size, a button beside the text would squeeze it. */
const minInlineActionWidthPx = 250;

interface NoticeProps {
  icon: LucideIcon;
  tone?: Tone;
  message: string;
  detail?: string;
  /** A button at the end of the row, or below large text. */
  action?: ReactNode;
  maxFontSizeMultiplier?: number;
  /** For a caller that makes the announcement itself. */
  isSilent?: boolean;
  className?: string;
}

/** An inline banner: a colour, an icon and words, which a screen reader announces. */
export function Notice({
  icon,
  tone = 'warning',
  message,
  detail,
  action,
  maxFontSizeMultiplier = maxFontScale,
  isSilent,
  className,
}: NoticeProps) {
  useAnnouncement([message, detail], !isSilent);
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const isActionInline =
    width / Math.min(fontScale, maxFontSizeMultiplier) >= minInlineActionWidthPx;
  return (
    <View
      className={cn(
        'min-h-11 flex-row items-center gap-2.5 rounded-field px-3.5',
        tintClasses[tone],
        action && isActionInline && 'pr-1',
        className,
      )}
    >
      <Icon icon={icon} color={tone} size={18} />
      <View className="flex-1 py-2">
        <Text
          variant="secondary"
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          className="font-semibold"
        >
          {message}
        </Text>
        {detail ? (
          <Text variant="secondary" maxFontSizeMultiplier={maxFontSizeMultiplier}>
            {detail}
          </Text>
        ) : null}
        {action && !isActionInline ? <View className="items-start">{action}</View> : null}
      </View>
      {action && isActionInline ? <View className="max-w-[45%]">{action}</View> : null}
    </View>
  );
}

export function NoticeButton(props: { label: string; onPress: () => void }) {
  return <Button {...props} variant="outline" size="small" className="my-1 mr-1" />;
}
