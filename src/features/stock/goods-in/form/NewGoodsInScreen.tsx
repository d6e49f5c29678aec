import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useStockRefresh } from '@/hooks/useProducts';

import { ReceiptForm } from './ReceiptForm';
import { ReceiveOrder } from './ReceiveOrder';
import { openDraft } from '../draft/store';

function WithoutOrder() {
  // Scans and lot warnings read the phone's copy of the stock.
  useStockRefresh();
  const [draft] = useState(() => openDraft(undefined, () => []));
  return <ReceiptForm draft={draft} subtitle={t`Without an order`} />;
}

export function NewGoodsInScreen() {
  const { order } = useLocalSearchParams<{ order?: string }>();
  return order ? <ReceiveOrder key={order} id={order} /> : <WithoutOrder />;
}
