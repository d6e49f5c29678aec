import { t } from '@lingui/core/macro';
import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';

import { Fields } from '@/components/forms/Fields';
import { SecretField } from '@/components/forms/SecretField';
import { useZodForm } from '@/components/forms/useZodForm';
import { Button } from '@/components/ui/Button';

import { changePassword, newPasswordRule } from './auth';
import { AuthErrorNotice } from './AuthErrorNotice';

const schema = z.object({ password: newPasswordRule });

export function NewPasswordForm({ onChanged }: { onChanged: () => unknown }) {
  const { control, handleSubmit } = useZodForm(schema, { password: '' });
  const change = useMutation({ mutationFn: (password: string) => changePassword(password).then(onChanged) });
  const submit = handleSubmit(({ password }) => change.mutate(password));
  return (
    <Fields onSubmit={submit}>
      <SecretField control={control} name="password" label={t`New password`} isNew />
      <AuthErrorNotice error={change.error} />
      <Button label={t`Save password`} busy={change.isPending} onPress={submit} />
    </Fields>
  );
}
