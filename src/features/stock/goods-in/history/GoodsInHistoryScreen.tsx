import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState } from 'react';

import { Empty } from '@/components/ui/Empty';
import { Pill } from '@/components/ui/Pill';
import { SearchBox } from '@/components/ui/SearchBox';
import { useDebounced } from '@/hooks/useDebounced';
import { usePagedRead } from '@/hooks/useRead';
import { goodsInHistory, type GoodsInSummary } from '@contracts/goods';

import { WaitingDeliveries } from './WaitingDeliveries';
import { DocumentHistory } from '../../documents/DocumentHistory';
import { DocumentRow } from '../../documents/DocumentRow';
import { nameSource } from '../goodsInWords';

function ReceiptPill({ receipt }: { receipt: GoodsInSummary }) {
  if (receipt.voided_at) return <Pill tone="danger" label={t`Voided`} />;
  return receipt.invoice_no ? <Pill icon="receipt-outline" label={receipt.invoice_no} /> : null;
}

export function GoodsInHistoryScreen() {
  const [typed, setTyped] = useState('');
  const query = useDebounced(typed);
  const receipts = usePagedRead(goodsInHistory, { query }, { keepPrevious: true });

  return (
    <DocumentHistory
      title={t`Goods In`}
      read={receipts}
      pinned={<SearchBox value={typed} onChangeText={setTyped} placeholder={t`Supplier, invoice, number`} />}
      header={!query && <WaitingDeliveries />}
      renderRow={(receipt) => (
        <DocumentRow
          document={receipt}
          href={`/goods-in/${receipt.id}`}
          title={nameSource(receipt)}
          value={receipt.total}
          pill={<ReceiptPill receipt={receipt} />}
        />
      )}
      empty={
        query ? (
          <Empty icon="search-outline" title={t`No Goods In matches`} message={t`Try other words.`} />
        ) : (
          <Empty
            icon="download-outline"
            title={t`Nothing received yet`}
            message={t`Enter a supplier's invoice or your opening stock, lot by lot.`}
          />
        )
      }
      start={{ label: t`New Goods In`, onPress: () => router.push('/goods-in/new') }}
    />
  );
}
