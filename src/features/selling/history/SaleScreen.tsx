import { t } from '@lingui/core/macro';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { VoidNotice } from '@/components/documents/VoidNotice';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { useRead } from '@/hooks/useRead';
import { saleDetail } from '@contracts/sales';

import { VoidSheet } from './VoidSheet';
import { useSyncState } from '../queries';
import { ReceiptActions } from '../receipts/ReceiptActions';
import { ReceiptList } from '../receipts/ReceiptList';
import { QueuedPill } from '../receipts/SaleRow';

export function SaleScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { queued, flagged } = useSyncState(id);
  const posted = useRead(saleDetail, { id }, { enabled: !queued });
  const [voiding, setVoiding] = useState(false);
  // Once an owner has posted a flagged sale, it is found here after all.
  if (flagged && posted.error && !posted.isFetching) return <Redirect href={`/flagged/${id}`} />;

  const sale = queued ?? posted.data;
  return (
    <Screen
      title={t`Sale receipt`}
      subtitle={sale?.number}
      actions={queued && <QueuedPill />}
      scroll={false}
      footer={
        sale && (
          <>
            <ReceiptActions sale={sale} />
            {sale.actions.includes('void') && (
              <Button small look="danger" label={t`Void sale`} onPress={() => setVoiding(true)} />
            )}
          </>
        )
      }
    >
      <ReceiptList
        sale={sale}
        read={queued ? undefined : posted}
        notice={sale?.status === 'voided' && <VoidNotice document={sale} />}
      />
      {voiding && posted.data && <VoidSheet sale={posted.data} onClose={() => setVoiding(false)} />}
    </Screen>
  );
}
