import { t } from '@lingui/core/macro';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { Fields } from '@/components/forms/Fields';
import { SecretField } from '@/components/forms/SecretField';
import { useZodForm } from '@/components/forms/useZodForm';
import { goBack } from '@/components/navigation/goBack';
import { Button } from '@/components/ui/Button';
import { beginSession } from '@/store/session';

import { emailRule, newPasswordRule, signUp } from './auth';
import { AuthErrorNotice } from './AuthErrorNotice';
import { AuthFrame } from './AuthFrame';
import { CodeForm } from './CodeForm';
import { EmailField } from './EmailField';

const schema = z.object({ email: emailRule, password: newPasswordRule });

export function SignUpScreen() {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { control, handleSubmit } = useZodForm(schema, { email, password: '' });
  const create = useMutation({ mutationFn: signUp });
  const submit = handleSubmit((credentials) => create.mutate(credentials));

  return (
    <AuthFrame title={t`Sign up`} below={<Button look="link" label={t`Back to sign-in`} onPress={goBack} />}>
      {create.isSuccess && create.data.needsCode ? (
        <CodeForm email={create.variables.email} onVerified={beginSession} onChangeEmail={create.reset} />
      ) : (
        <Fields onSubmit={submit}>
          <EmailField control={control} name="email" />
          <SecretField control={control} name="password" label={t`Password`} isNew />
          <AuthErrorNotice error={create.error} />
          <Button label={t`Create account`} busy={create.isPending} onPress={submit} />
        </Fields>
      )}
    </AuthFrame>
  );
}
