import { useLingui } from '@lingui/react/macro';
import type { User } from '@supabase/supabase-js';
import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';

import { Fields } from '@/components/forms/Fields';
import { TextField } from '@/components/forms/TextField';
import { useZodForm } from '@/components/forms/useZodForm';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/store/toast';

import { mailCode, verifyCode } from './auth';
import { AuthErrorNotice } from './AuthErrorNotice';

const schema = z.object({ code: z.string().trim().min(1) });

interface Props {
  email: string;
  onVerified: (user: User) => unknown;
  onChangeEmail: () => void;
}

export function CodeForm({ email, onVerified, onChangeEmail }: Props) {
  const { t } = useLingui();
  const { control, handleSubmit } = useZodForm(schema, { code: '' });
  const verify = useMutation({ mutationFn: (code: string) => verifyCode({ email, code }).then(onVerified) });
  const resend = useMutation({
    mutationFn: mailCode,
    onSuccess: () => showToast(t`A new code is on its way`),
  });
  const submit = handleSubmit(({ code }) => verify.mutate(code));

  return (
    <Fields onSubmit={submit}>
      <Text tone="muted">{t`We sent a code to ${email}.`}</Text>
      <TextField
        control={control}
        name="code"
        label={t`Code from the e-mail`}
        icon="key-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <AuthErrorNotice error={resend.error ?? verify.error} />
      <Button label={t`Continue`} busy={verify.isPending} onPress={submit} />
      <Button
        look="link"
        label={t`Send a new code`}
        busy={resend.isPending}
        onPress={() => resend.mutate({ email, mayCreate: false })}
      />
      <Button look="link" label={t`Use another address`} onPress={onChangeEmail} className="-mt-3" />
    </Fields>
  );
}
