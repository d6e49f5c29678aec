import type { ReactNode } from 'react';
import type { FieldValues, UseFormHandleSubmit } from 'react-hook-form';

import { Fields } from '@/components/forms/Fields';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import type { Contract, InputOf } from '@contracts/contract';

import { useAccountCommand } from '../useAccountCommand';

interface Props<C extends Contract, Typed extends FieldValues> {
  title: string;
  submitLabel: string;
  contract: C;
  handleSubmit: UseFormHandleSubmit<Typed, InputOf<C>>;
  children: ReactNode;
}

/** A form that creates the user's profile. The refreshed session then redirects to the app. */
export function SetupForm<C extends Contract, Typed extends FieldValues>({
  title,
  submitLabel,
  contract,
  handleSubmit,
  children,
}: Props<C, Typed>) {
  const save = useAccountCommand(contract);
  const submit = handleSubmit((input) => save.mutate(input));
  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorNotice error={save.error} />
          <Button label={submitLabel} busy={save.isPending} onPress={submit} />
        </>
      }
    >
      <Fields onSubmit={submit}>{children}</Fields>
    </Screen>
  );
}
