import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { Button, Dialog } from '~/components/ui';
import { useConfirmDiscard } from '~/hooks/useConfirmDiscard';
import { useTranslation } from '~/hooks/useTranslation';

interface FormDialogProps<Values extends FieldValues, Output> {
  title: string;
  control: Control<Values, unknown, Output>;
  submitLabel?: string;
  onSubmit: () => void;
  /** Shows Remove beside the submit button. */
  onRemove?: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A short form above the keyboard. It asks before closing with unsaved input. */
export function FormDialog<Values extends FieldValues, Output>({
  title,
  control,
  submitLabel,
  onSubmit,
  onRemove,
  onClose,
  children,
}: FormDialogProps<Values, Output>) {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const { isDirty } = useFormState({ control });

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  const footer = (
    <>
      {onRemove && <Button label={t('common.remove')} variant="destructive" onPress={onRemove} />}
      <Button label={submitLabel ?? t('common.save')} onPress={onSubmit} className="flex-1" />
    </>
  );
  return (
    <Dialog title={title} onClose={() => void requestClose()} footer={footer}>
      {children}
    </Dialog>
  );
}
