import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';

import { Screen } from '@/components/navigation/Screen';
import { Card } from '@/components/ui/Card';
import { RowList } from '@/components/ui/RowList';
import { useRead } from '@/hooks/useRead';
import { dotted, formatDay } from '@/lib/format';
import { orderOffers } from '@contracts/marketplace';

import { RepeatedLine } from './RepeatedLine';
import { TierChange } from '../cart/ChangeNotices';
import { AddProposed } from '../cart/ProposedLine';
import { SellerRow } from '../marketplace/SellerRow';

export function OrderAgainScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useRead(orderOffers, { id });
  const { order, offers = [] } = read.data ?? {};
  const [edited, setEdited] = useState<Record<string, number>>({});
  const setQty = useCallback(
    (itemId: string, qty: number) => setEdited((all) => ({ ...all, [itemId]: qty })),
    [],
  );

  const [seller] = offers;
  const offerByItem = new Map(offers.map((offer) => [offer.id, offer]));
  const rows = order?.lines.map((line) => {
    const offer = offerByItem.get(line.catalog_item_id);
    return {
      line,
      offer,
      qty: edited[line.catalog_item_id] ?? Math.max(line.qty, offer?.min_order_qty ?? 1),
    };
  });

  return (
    <Screen
      title={t`Order again`}
      subtitle={order && dotted(order.number, formatDay(order.created_at))}
      offlineMessage={t`You're offline. Prices may be out of date, and the cart is kept.`}
      footer={
        rows && <AddProposed proposed={rows.flatMap(({ offer, qty }) => (offer ? { offer, qty } : []))} />
      }
      scroll={false}
    >
      <RowList
        rows={rows}
        read={read}
        keyOf={({ line }) => line.catalog_item_id}
        renderRow={(row) => <RepeatedLine {...row} onQty={setQty} />}
        header={
          seller && (
            <>
              <Card>
                <SellerRow seller={seller} detail={t`At today's prices`} />
              </Card>
              <TierChange from={order?.percent} to={seller.percent} />
            </>
          )
        }
        empty={<></>}
      />
    </Screen>
  );
}
