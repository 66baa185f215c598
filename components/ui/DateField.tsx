import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { Keyboard, Pressable } from 'react-native';

import { useServices } from '~/hooks/useServices';
import { useTheme } from '~/hooks/useTheme';
import { useTranslation } from '~/hooks/useTranslation';
import { formatDate } from '~/lib/format';
import { cn } from '~/lib/theme/cn';

import { Field, fieldBoxClasses, type FieldProps } from './Field';
import { Icon } from './Icon';
import { compactFontScale, Text } from './Text';

interface DateFieldProps extends FieldProps {
  /** YYYY-MM-DD. */
  value: string;
  onChange: (date: string) => void;
}

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps) {
  const { DatePicker } = useServices();
  const { language } = useTranslation();
  const { colorScheme } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const dateText = formatDate(value, language, 'full');
  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}, ${dateText}`}
        aria-expanded={isOpen}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(!isOpen);
        }}
        className={cn(fieldBoxClasses, 'active:opacity-70', isOpen && 'border-primary')}
      >
        <Text maxFontSizeMultiplier={compactFontScale} className="flex-1 py-1 text-subheading">
          {dateText}
        </Text>
        <Icon icon={Calendar} color="primary" />
      </Pressable>
      {isOpen && (
        <DatePicker
          value={value}
          language={language}
          colorScheme={colorScheme}
          onPick={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
