import { t } from '@lingui/core/macro';
import { useMutation } from '@tanstack/react-query';

import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { Empty } from '@/components/ui/Empty';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { refreshSession, useSession } from '@/store/session';

import { AccountActions } from '../AccountActions';

export function AwaitingApprovalScreen() {
  const company = useSession(({ supplier }) => supplier?.name);
  const check = useMutation({ mutationFn: refreshSession });
  return (
    <Screen kind="alone" title={t`Welcome`} subtitle={company}>
      <Empty
        icon="hourglass-outline"
        tone="warning"
        title={t`Waiting for approval`}
        message={t`Senkho checks every supplier before pharmacies can see it. Once you are approved, you can publish your catalog here.`}
      >
        <Button label={t`Check again`} busy={check.isPending} onPress={check.mutate} />
      </Empty>
      {check.isSuccess && <Notice message={t`Not approved yet.`} />}
      <ErrorNotice error={check.error} />
      <AccountActions />
    </Screen>
  );
}
