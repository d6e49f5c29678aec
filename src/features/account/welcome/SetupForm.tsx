import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { EditorScreen } from '@/components/forms/EditorScreen';
import type { useZodForm } from '@/components/forms/useZodForm';
import { goBack } from '@/components/navigation/goBack';
import type { Contract, InputOf } from '@contracts/contract';

import { useAccountCommand } from '../useAccountCommand';

interface Props<C extends Contract, Typed extends FieldValues> {
  title: string;
  submitLabel: string;
  contract: C;
  form: Pick<
    ReturnType<typeof useZodForm<Typed, InputOf<C>>>,
    'handleSubmit' | 'discardDraft' | 'wasRestored'
  >;
  children: ReactNode;
}

/** A form that creates the user's profile. The refreshed session then redirects to the app. */
export function SetupForm<C extends Contract, Typed extends FieldValues>({
  title,
  submitLabel,
  contract,
  form,
  children,
}: Props<C, Typed>) {
  const create = useAccountCommand(contract, form);
  return (
    <EditorScreen
      title={title}
      form={form}
      saveLabel={submitLabel}
      saving={create.isPending}
      error={create.error}
      onSave={form.handleSubmit((input) => create.mutate(input))}
      onDiscarded={goBack}
    >
      {children}
    </EditorScreen>
  );
}
