import { t } from '@lingui/core/macro';
import type { User } from '@supabase/supabase-js';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { goBack } from '@/components/navigation/goBack';
import { Button } from '@/components/ui/Button';
import { beginSession } from '@/store/session';

import { AuthFrame } from './AuthFrame';
import { MailedCodeSteps } from './MailedCodeSteps';
import { NewPasswordForm } from './NewPasswordForm';

export function ForgotPasswordScreen() {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const [verified, setVerified] = useState<User>();
  return (
    <AuthFrame
      title={t`Choose a new password`}
      below={<Button look="link" label={t`Back to sign-in`} onPress={goBack} />}
    >
      {verified ? (
        <NewPasswordForm onChanged={() => beginSession(verified)} />
      ) : (
        <MailedCodeSteps initialEmail={email} mayCreate={false} onVerified={setVerified} />
      )}
    </AuthFrame>
  );
}
