import { t } from '@lingui/core/macro';
import type { ComponentProps } from 'react';
import { z } from 'zod';

import { prose } from '@contracts/fields';

import { TextField } from './TextField';
import { useZodForm } from './useZodForm';
import { ConfirmSheet } from '../ui/ConfirmSheet';

const schema = z.object({ reason: prose.min(1) });

type Props = Omit<ComponentProps<typeof ConfirmSheet>, 'onConfirm'> & { onConfirm: (reason: string) => void };

/** Confirms a rejection, a void or a dismissal, and insists on a reason. */
export function ReasonSheet({ onConfirm, children, ...sheet }: Props) {
  const { control, handleSubmit } = useZodForm(schema, { reason: '' });
  return (
    <ConfirmSheet danger {...sheet} onConfirm={handleSubmit(({ reason }) => onConfirm(reason))}>
      {children}
      <TextField control={control} name="reason" label={t`Reason`} multiline />
    </ConfirmSheet>
  );
}
