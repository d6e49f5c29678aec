import type { ComponentProps } from 'react';
import { z } from 'zod';

import { prose } from '@contracts/fields';

import type { OrderMove, Particulars } from './useOrderMove';
import { TextField } from '../../forms/TextField';
import { useZodForm } from '../../forms/useZodForm';
import { ConfirmSheet } from '../../ui/ConfirmSheet';

const schema = z.object({ reason: prose });

interface Props extends Omit<ComponentProps<typeof ConfirmSheet>, 'command' | 'onConfirm' | 'onClose'> {
  move: OrderMove;
  noteLabel: string;
  lines?: Particulars['lines'];
}

/** Confirms a move, with a few words for the other side if the user has any. */
export function NoteSheet({ move, noteLabel, lines, children, ...sheet }: Props) {
  const { control, handleSubmit } = useZodForm(schema, { reason: '' }, move.noteDraft);
  return (
    <ConfirmSheet
      {...sheet}
      {...move.sheet}
      onConfirm={handleSubmit(({ reason }) => move.send({ reason, lines }))}
    >
      {children}
      <TextField control={control} name="reason" label={noteLabel} multiline />
    </ConfirmSheet>
  );
}
