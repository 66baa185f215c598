import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { CardTitle, compactFontScale, IconButton, Text } from '~/components/ui';
import { useChangeAnnouncement } from '~/hooks/useScreenReader';
import { useTranslation } from '~/hooks/useTranslation';

interface NudgeListHeadingProps {
  title: string;
  summary: string;
  onClose: () => void;
}

export function NudgeListHeading({ title, summary, onClose }: NudgeListHeadingProps) {
  const { t } = useTranslation();
  useChangeAnnouncement([summary]);
  return (
    <View className="flex-row items-center pb-1 pl-card pr-2">
      <View className="flex-1">
        <CardTitle title={title} hasInitialFocus />
        <Text variant="subheading" maxFontSizeMultiplier={compactFontScale}>
          {summary}
        </Text>
      </View>
      <IconButton label={t('common.close')} icon={X} color="mutedForeground" onPress={onClose} />
    </View>
  );
}
