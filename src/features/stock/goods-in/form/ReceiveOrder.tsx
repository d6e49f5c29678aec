import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { Empty } from '@/components/ui/Empty';
import { NotLoaded } from '@/components/ui/Loaded';
import { useProducts } from '@/hooks/useProducts';
import { useRead } from '@/hooks/useRead';
import { dotted } from '@/lib/format';
import { type DeliveredItem, deliveryDetail } from '@contracts/goods';
import type { Product } from '@contracts/stockCopy';

import { ReceiptForm } from './ReceiptForm';
import { lineOfItem } from '../draft/line';
import { forgetDraft, openDraft, savedDraft } from '../draft/store';
import { withKnownLinks } from '../linking/links';

interface Props {
  id: string;
  items: DeliveredItem[];
  products: readonly Product[];
  subtitle?: string;
}

function PrefilledForm({ id, items, products, subtitle }: Props) {
  const [draft] = useState(() => openDraft(id, () => withKnownLinks(items.map(lineOfItem), products)));
  const draftId = useStore(draft, (state) => state.id);
  // The copy may have been out of date when the form opened.
  useEffect(() => draft.setLines((lines) => withKnownLinks(lines, products)), [draft, draftId, products]);
  return <ReceiptForm draft={draft} subtitle={subtitle} />;
}

function AlreadyReceived({ id, receiptId }: { id: string; receiptId: string }) {
  useEffect(() => forgetDraft(id), [id]);
  return (
    <Empty icon="checkmark-done-outline" title={t`This order has already been received.`}>
      <Button small label={t`Open the Goods In`} onPress={() => router.replace(`/goods-in/${receiptId}`)} />
    </Empty>
  );
}

export function ReceiveOrder({ id }: { id: string }) {
  const read = useRead(deliveryDetail, { id });
  const products = useProducts();
  // A form that was begun opens again without a connection.
  const [begun] = useState(() => savedDraft(id)?.lines.flatMap(({ item }) => item ?? []));
  const delivery = read.data;
  const items = delivery?.lines ?? begun;
  const subtitle = delivery && dotted(delivery.number, delivery.supplier_name);

  if (items && products.data && !delivery?.goods_in_id) {
    return <PrefilledForm id={id} items={items} products={products.data} subtitle={subtitle} />;
  }
  return (
    <Screen title={t`Goods In`} subtitle={subtitle}>
      {delivery?.goods_in_id ? (
        <AlreadyReceived id={id} receiptId={delivery.goods_in_id} />
      ) : (
        <NotLoaded read={items ? products : read} />
      )}
    </Screen>
  );
}
