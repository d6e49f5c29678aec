import { t } from '@lingui/core/macro';
import { useLingui } from '@lingui/react';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { z } from 'zod';

import { Fields } from '@/components/forms/Fields';
import { SecretField } from '@/components/forms/SecretField';
import { useZodForm } from '@/components/forms/useZodForm';
import { Button } from '@/components/ui/Button';
import { Segments } from '@/components/ui/Segments';
import { chooseLanguage, LANGUAGE_NAMES } from '@/lib/language';
import { beginSession } from '@/store/session';

import { emailRule, signInWithPassword } from './auth';
import { AuthErrorNotice } from './AuthErrorNotice';
import { AuthFrame } from './AuthFrame';
import { EmailField } from './EmailField';
import { MailedCodeSteps } from './MailedCodeSteps';

const schema = z.object({ email: emailRule, password: z.string().min(1) });

function PasswordSignIn() {
  const { control, handleSubmit } = useZodForm(schema, { email: '', password: '' });
  const signIn = useMutation({ mutationFn: signInWithPassword });
  const submit = handleSubmit((credentials) => signIn.mutate(credentials));
  return (
    <Fields onSubmit={submit}>
      <EmailField control={control} name="email" />
      <SecretField control={control} name="password" label={t`Password`} />
      <Button
        look="link"
        label={t`Forgot your password?`}
        onPress={() => router.push('/forgot-password')}
        className="-my-2 self-end"
      />
      <AuthErrorNotice error={signIn.error} />
      <Button label={t`Sign in`} busy={signIn.isPending} onPress={submit} />
    </Fields>
  );
}

export function SignInScreen() {
  const [byCode, setByCode] = useState(false);
  const otherLanguage = useLingui().i18n.locale === 'vi' ? 'en' : 'vi';
  return (
    <AuthFrame
      title={t`Sign in`}
      below={
        <>
          <Button look="link" label={t`No account yet? Sign up`} onPress={() => router.push('/sign-up')} />
          <Button
            look="link"
            icon="language-outline"
            label={LANGUAGE_NAMES[otherLanguage]}
            onPress={() => chooseLanguage(otherLanguage)}
          />
        </>
      }
    >
      <Segments
        value={byCode}
        onChange={setByCode}
        choices={[
          { value: false, label: t`Password` },
          { value: true, label: t`Code by e-mail` },
        ]}
      />
      {byCode ? <MailedCodeSteps mayCreate onVerified={beginSession} /> : <PasswordSignIn />}
    </AuthFrame>
  );
}
