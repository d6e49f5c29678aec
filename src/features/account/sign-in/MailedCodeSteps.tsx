import { useLingui } from '@lingui/react/macro';
import type { User } from '@supabase/supabase-js';
import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';

import { Fields } from '@/components/forms/Fields';
import { useZodForm } from '@/components/forms/useZodForm';
import { Button } from '@/components/ui/Button';

import { emailRule, mailCode } from './auth';
import { AuthErrorNotice } from './AuthErrorNotice';
import { CodeForm } from './CodeForm';
import { EmailField } from './EmailField';

const schema = z.object({ email: emailRule });

interface Props {
  initialEmail: string;
  /** Whether an unknown address gets a new account. */
  mayCreate: boolean;
  onVerified: (user: User) => unknown;
}

/** Asks for an address, mails it a one-time code, then asks for the code. */
export function MailedCodeSteps({ initialEmail, mayCreate, onVerified }: Props) {
  const { t } = useLingui();
  const { control, handleSubmit } = useZodForm(schema, { email: initialEmail });
  const mail = useMutation({ mutationFn: mailCode });
  const submit = handleSubmit(({ email }) => mail.mutate({ email, mayCreate }));

  if (mail.isSuccess)
    return <CodeForm email={mail.variables.email} onVerified={onVerified} onChangeEmail={mail.reset} />;
  return (
    <Fields onSubmit={submit}>
      <EmailField control={control} name="email" />
      <AuthErrorNotice error={mail.error} />
      <Button label={t`Send me a code`} busy={mail.isPending} onPress={submit} />
    </Fields>
  );
}
