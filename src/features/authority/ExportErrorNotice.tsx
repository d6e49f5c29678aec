import { t } from '@lingui/core/macro';

import { Notice } from '@/components/ui/Notice';
import { describeError } from '@/lib/refusals/describeError';
import { useIsOwner } from '@/store/session';
import { authorityRefusals } from '@contracts/authority';
import { refusedAs } from '@contracts/refusal';

import { openAuthorityAccount } from './links';

/** Why an export stopped. If it was the account, an owner gets the way there, and `onMend` clears the error. */
export function ExportErrorNotice({ error, onMend }: { error: unknown; onMend: () => void }) {
  const isOwner = useIsOwner();
  if (!error) return null;
  const wantsAccount =
    refusedAs(error, authorityRefusals, 'authority_account_needed') ??
    refusedAs(error, authorityRefusals, 'authority_password_refused');
  const mend = () => {
    onMend();
    openAuthorityAccount();
  };
  return (
    <Notice
      tone="danger"
      message={describeError(error)}
      action={wantsAccount && isOwner ? { label: t`Enter account`, onPress: mend } : undefined}
    />
  );
}
