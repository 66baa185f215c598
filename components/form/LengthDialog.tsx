import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useFormatter } from '~/hooks/useFormatter';
import { createLengthTextSchema, toLengthText } from '~/lib/input/lengthText';

import { FormDialog } from './FormDialog';
import { FormLengthRow } from './FormLengthRow';

interface LengthDialogProps<Name extends string> {
  title: string;
  submitLabel?: string;
  /** `schema` is the range in metres. */
  fields: readonly { name: Name; label: string; schema: z.ZodNumber; initialM?: number }[];
  /** Receives metres. It rejects them by calling `showError`, which marks the last field. */
  onSubmit: (lengthsM: Record<Name, number>, showError: (message: string) => void) => void;
  onClose: () => void;
  /** Shown below the fields. */
  children?: ReactNode;
}

/** A form of one row of lengths in the user's unit, with the first field focused. */
export function LengthDialog<Name extends string>({
  fields,
  onSubmit,
  children,
  ...dialogProps
}: LengthDialogProps<Name>) {
  const formatter = useFormatter();
  const shape = Object.fromEntries(
    fields.map(({ name, schema, initialM }) => [
      name,
      createLengthTextSchema(schema, formatter, initialM),
    ]),
  );
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object(shape)),
    defaultValues: Object.fromEntries(
      fields.map(({ name, initialM }) => [
        name,
        toLengthText(initialM, formatter.units.lengthUnit),
      ]),
    ),
  });
  const submit = handleSubmit((lengthsM) =>
    onSubmit(lengthsM as Record<Name, number>, (message) =>
      setError(fields.at(-1)?.name ?? 'root', { message }),
    ),
  );

  return (
    <FormDialog {...dialogProps} control={control} onSubmit={submit}>
      <FormLengthRow
        control={control}
        fields={fields.map(({ name, label, schema }, index) => ({
          name: name as string,
          label,
          schema,
          autoFocus: index === 0,
        }))}
        onSubmitEditing={submit}
      />
      {children}
    </FormDialog>
  );
}
