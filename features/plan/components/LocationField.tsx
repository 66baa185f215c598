import { FormTextField } from '~/components/form';
import type { TextFieldProps } from '~/components/ui';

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
  onEdit: (text: string, isPasted: boolean, previousText: string) => void;
}

export function LocationField({ onEdit, ...fieldProps }: LocationFieldProps) {
  return (
    <FormTextField
      {...fieldProps}
      autoCapitalize="none"
      autoCorrect={false}
      onEdit={(text, previousText) => onEdit(text, isPaste(previousText, text), previousText)}
    />
  );
}
