import X from 'lucide-react-native/icons/x';
import { useController } from 'react-hook-form';

import { IconButton, TextField, type TextFieldProps } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';

import type { PlanFormApi } from '../hooks/usePlanForm';
import type { Axis } from '../util/coordinates/parseAngle';

/** A keystroke adds one character at the end; a paste adds several or replaces the text. */
function isPaste(previousText: string, text: string): boolean {
  const isReplacement = text.length > 1 && text[0] !== previousText[0];
  return isReplacement || text.length > previousText.length + 1;
}

interface LocationFieldProps extends TextFieldProps {
  control: PlanFormApi['control'];
  name: Axis | 'locationText';
  /** Called after the form has taken `text`. */
  onEdit: (text: string, isPasted: boolean) => void;
}

export function LocationField({ control, name, onEdit, ...fieldProps }: LocationFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      error={error?.message}
      autoCapitalize="none"
      autoCorrect={false}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onEdit(text, isPaste(value, text));
      }}
      trailing={
        name === 'locationText' && value !== '' && <ClearButton onPress={() => onChange('')} />
      }
    />
  );
}

function ClearButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <IconButton
      label={t('common.clear')}
      icon={X}
      color="mutedForeground"
      className="-mr-3"
      onPress={onPress}
    />
  );
}
