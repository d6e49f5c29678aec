import type { ReactNode } from 'react';
import type { FieldValues, UseFormHandleSubmit } from 'react-hook-form';

import { Fields } from '@/components/forms/Fields';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { useCommand } from '@/hooks/useCommand';
import { refreshSession, refreshSessionQuietly } from '@/store/session';
import type { Contract, InputOf } from '@contracts/contract';

interface Props<C extends Contract, Typed extends FieldValues> {
  title: string;
  submitLabel: string;
  contract: C;
  handleSubmit: UseFormHandleSubmit<Typed, InputOf<C>>;
  onSaved?: () => void;
  children: ReactNode;
}

/** A screen whose form changes the account, so that the session is read again after it. */
export function AccountForm<C extends Contract, Typed extends FieldValues>({
  title,
  submitLabel,
  contract,
  handleSubmit,
  onSaved,
  children,
}: Props<C, Typed>) {
  // After a lost reply the change may have gone through all the same.
  const save = useCommand(contract, {
    onSuccess: () => refreshSession().then(onSaved),
    onError: refreshSessionQuietly,
  });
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
