import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { useTranslation } from '~/hooks/useTranslation';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { Input } from './Input';
import { compactFontScale } from './Text';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 rounded-full border border-border bg-card pl-4 pr-1">
      <Icon icon={Search} color="mutedForeground" size={18} />
      <Input
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        returnKeyType="search"
        autoCorrect={false}
        maxFontSizeMultiplier={compactFontScale}
      />
      {value !== '' && (
        <IconButton
          label={t('common.clear')}
          icon={X}
          color="mutedForeground"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
