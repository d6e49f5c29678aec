import { t } from '@lingui/core/macro';

import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { useIsOwner } from '@/store/session';
import { authorityRefusals } from '@contracts/authority';
import { refusedAs } from '@contracts/refusal';

import { openAuthorityAccount } from './links';

/** An export's error. For an account error, owners also get a button that calls `onClear` and opens the account. */
export function ExportErrorNotice({ error, onClear }: { error: unknown; onClear: () => void }) {
  const isOwner = useIsOwner();
  const isAccountError =
    refusedAs(error, authorityRefusals, 'authority_account_needed') ??
    refusedAs(error, authorityRefusals, 'authority_password_refused');
  const enterAccount = () => {
    onClear();
    openAuthorityAccount();
  };
  return (
    <>
      <ErrorNotice error={error} />
      {isAccountError && isOwner && (
        <Button small look="tinted" icon="key-outline" label={t`Enter account`} onPress={enterAccount} />
      )}
    </>
  );
}
