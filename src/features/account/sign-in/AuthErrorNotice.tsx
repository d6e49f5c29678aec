import { t } from '@lingui/core/macro';
import { useLingui } from '@lingui/react';
import { isAuthError, isAuthRetryableFetchError } from '@supabase/supabase-js';

import { Notice } from '@/components/ui/Notice';
import { describeError } from '@/lib/refusals/describeError';

function translateErrorCode(code: string | undefined) {
  switch (code) {
    case 'invalid_credentials':
      return t`The e-mail or the password is wrong.`;
    case 'user_already_exists':
      return t`This e-mail already has an account.`;
    case 'email_not_confirmed':
      return t`Sign in with a code to confirm this e-mail.`;
    case 'otp_disabled':
      return t`No account has this e-mail.`;
    case 'otp_expired':
      return t`The code is wrong or has expired.`;
    case 'over_email_send_rate_limit':
      return t`Wait a little before asking for another code.`;
    default:
      return undefined;
  }
}

/** The service's messages are always in English, so the common ones are prefixed with a translation. */
function formatAuthError(error: unknown) {
  if (!isAuthError(error)) return describeError(error);
  const { code, message } = error;
  if (isAuthRetryableFetchError(error)) return describeError(error);
  const translation = translateErrorCode(code);
  return translation ? `${translation} (${message})` : message;
}

export function AuthErrorNotice({ error }: { error: unknown }) {
  // The message depends on the language, which can change while it is shown.
  'use no memo';
  useLingui();
  return error ? <Notice tone="danger" message={formatAuthError(error)} /> : null;
}
