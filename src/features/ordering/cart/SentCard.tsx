import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { View } from 'react-native';

import { orderAsText } from '@/components/orders/orderAsText';
import { OrderStatusPill } from '@/components/orders/OrderStatusPill';
import { callPhone, shareText } from '@/components/sharing';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useRead } from '@/hooks/useRead';
import { dotted, formatMoney } from '@/lib/format';
import { purchaseOrderDetail } from '@contracts/orders';

import type { SentOrder } from './store';

/** An order that has just gone through, with the ways to tell its supplier. */
export function SentCard({ sent }: { sent: SentOrder }) {
  const order = useRead(purchaseOrderDetail, { id: sent.id }).data;
  const phone = order?.supplier.phone;
  return (
    <Card role="group" aria-label={t`Order placed`}>
      <View className="items-center gap-1 pt-2">
        <View className="mb-1 h-16 w-16 items-center justify-center rounded-full bg-success-tint">
          <Icon name="checkmark" tone="success" size={34} />
        </View>
        <Text variant="title" role="heading" aria-level={2}>{t`Order placed`}</Text>
        <Text variant="detail" className="text-center">
          {dotted(sent.number, sent.supplier_name)}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2 rounded-inset bg-inset p-3.5">
        <OrderStatusPill status={order?.status ?? 'sent'} />
        <Text variant="title" figures>
          {formatMoney(order?.total ?? sent.total)}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {phone ? (
          <Button
            small
            look="secondary"
            icon="call-outline"
            label={t`Call`}
            onPress={() => callPhone(phone)}
            className="grow"
          />
        ) : null}
        <Button
          small
          look="secondary"
          icon="share-outline"
          label={t`Share`}
          disabled={!order}
          onPress={() => order && shareText(orderAsText(order))}
          className="grow"
        />
      </View>
      <Button
        small
        look="tinted"
        label={t`View order`}
        onPress={() => router.push(`/purchase-orders/${sent.id}`)}
      />
    </Card>
  );
}
