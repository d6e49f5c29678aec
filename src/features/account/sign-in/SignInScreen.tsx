import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { z } from 'zod';

import { Fields } from '@/components/forms/Fields';
import { SecretField } from '@/components/forms/SecretField';
import { useZodForm } from '@/components/forms/useZodForm';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { chooseLanguage, type Language, LANGUAGE_NAMES } from '@/lib/language';
import { beginSession } from '@/store/session';

import { emailRule, signInWithPassword } from './auth';
import { AuthErrorNotice } from './AuthErrorNotice';
import { AuthFrame } from './AuthFrame';
import { EmailField } from './EmailField';
import { MailedCodeSteps } from './MailedCodeSteps';

const schema = z.object({ email: emailRule, password: z.string().min(1) });

function LanguageButton({ language }: { language: Language }) {
  return (
    <Touch onPress={() => chooseLanguage(language)} className="min-h-11 flex-row items-center gap-2">
      <Icon name="language-outline" tone="muted" />
      <Text tone="muted">{LANGUAGE_NAMES[language]}</Text>
    </Touch>
  );
}

export function SignInScreen() {
  const { t, i18n } = useLingui();
  const otherLanguage = i18n.locale === 'vi' ? 'en' : 'vi';
  const [method, setMethod] = useState<'password' | 'code'>('password');
  const { control, handleSubmit, getValues } = useZodForm(schema, { email: '', password: '' });
  const signIn = useMutation({ mutationFn: signInWithPassword });
  const submit = handleSubmit((credentials) => signIn.mutate(credentials));
  const openWithEmail = (pathname: string) =>
    router.push({ pathname, params: { email: getValues('email') } });

  return (
    <AuthFrame
      title={t`Sign in`}
      below={
        <>
          <Touch onPress={() => openWithEmail('/sign-up')} className="min-h-11 justify-center">
            <Text tone="muted" className="text-center">
              {t`No account yet?`} <Text variant="row" tone="accent">{t`Sign up`}</Text>
            </Text>
          </Touch>
          <LanguageButton language={otherLanguage} />
        </>
      }
    >
      <Segments
        value={method}
        onChange={setMethod}
        choices={[
          { value: 'password', label: t`Password` },
          { value: 'code', label: t`Code by e-mail` },
        ]}
      />
      {method === 'code' ? (
        <MailedCodeSteps initialEmail={getValues('email')} mayCreate onVerified={beginSession} />
      ) : (
        <Fields onSubmit={submit}>
          <EmailField control={control} name="email" />
          <SecretField control={control} name="password" label={t`Password`} />
          <Button
            look="link"
            label={t`Forgot your password?`}
            onPress={() => openWithEmail('/forgot-password')}
            className="-my-2 self-end"
          />
          <AuthErrorNotice error={signIn.error} />
          <Button label={t`Sign in`} busy={signIn.isPending} onPress={submit} />
        </Fields>
      )}
    </AuthFrame>
  );
}
