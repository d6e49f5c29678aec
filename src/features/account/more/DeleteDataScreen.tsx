import { t } from '@lingui/core/macro';
import { useEffect, useState } from 'react';

import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Empty } from '@/components/ui/Empty';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Rows } from '@/components/ui/Rows';
import { Tile } from '@/components/ui/Tile';
import { useCommand } from '@/hooks/useCommand';
import { useRead } from '@/hooks/useRead';
import { formatDay } from '@/lib/format';
import { eraseDrafts } from '@/store/drafts';
import { useWaitingCount } from '@/store/queue';
import { signOut, useSession } from '@/store/session';
import { deletionOutlook, requestDeletion } from '@contracts/settings';

const READING_TIME_MS = 6_000;

function RequestOpened() {
  // However the screen is left, the sign-out follows.
  useEffect(() => {
    const timer = setTimeout(signOut, READING_TIME_MS);
    return () => {
      clearTimeout(timer);
      if (useSession.getState().login) void signOut();
    };
  }, []);
  return (
    <Screen kind="alone" title={t`Data deletion`} footer={<Button label={t`Sign out`} onPress={signOut} />}>
      <Empty
        icon="checkmark-circle-outline"
        title={t`Your request is open`}
        message={t`Senkho will delete your data. You are being signed out.`}
      />
    </Screen>
  );
}

export function DeleteDataScreen() {
  const business = useSession(({ pharmacy, supplier }) => (pharmacy ?? supplier)?.name ?? '');
  const outlook = useRead(deletionOutlook, {});
  const waiting = useWaitingCount();
  const [confirming, setConfirming] = useState(false);
  const ask = useCommand(requestDeletion, { onSuccess: eraseDrafts });
  if (ask.isSuccess) return <RequestOpened />;

  const askedOn = outlook.data?.request && formatDay(outlook.data.request.at);
  const closing = outlook.data?.closes_business && (
    <Notice message={t`Nobody else is in charge of ${business}, so it will be closed to new business.`} />
  );
  return (
    <Screen
      title={t`Data deletion`}
      footer={
        <Button
          look="danger"
          label={t`Request data deletion`}
          disabled={waiting > 0 || outlook.data?.request !== null}
          onPress={() => setConfirming(true)}
        />
      }
    >
      {askedOn ? <Notice tone="info" message={t`Your request of ${askedOn} is open.`} /> : null}
      {waiting > 0 && (
        <Notice icon="cloud-upload-outline" message={t`Waiting for your queued work to be sent first.`} />
      )}
      <Loaded read={outlook}>
        {() => (
          <Card>
            <Rows>
              <Row
                leading={<Tile icon="trash-outline" tone="danger" />}
                title={t`What goes`}
                detail={t`Your name, e-mail, phone and sign-in account.`}
              />
              <Row
                leading={<Tile icon="archive-outline" tone="muted" />}
                title={t`What stays`}
                detail={t`Sales, orders and stock records, which the accounts need. They will no longer name you.`}
              />
            </Rows>
          </Card>
        )}
      </Loaded>
      {closing}
      {confirming && (
        <ConfirmSheet
          danger
          title={t`Delete your data?`}
          message={t`Once Senkho completes the request, it can't be undone.`}
          confirmLabel={t`Delete my data`}
          command={ask}
          onConfirm={() => ask.mutate({})}
          onClose={() => setConfirming(false)}
        >
          {closing}
        </ConfirmSheet>
      )}
    </Screen>
  );
}
