import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { View } from 'react-native';

import { NoteSheet } from '@/components/orders/detail/NoteSheet';
import { useOrderMove } from '@/components/orders/detail/useOrderMove';
import { Button } from '@/components/ui/Button';
import type { FullOrder } from '@contracts/orders';

export function BuyerActions({ order, canRepeat }: { order: FullOrder; canRepeat: boolean }) {
  const { id, actions } = order;
  const move = useOrderMove(id);
  const supplier = order.supplier.name;
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.includes('cancelled') && (
        <Button look="danger" label={t`Cancel order`} {...move.button('cancelled')} className="grow" />
      )}
      {canRepeat && (
        <Button
          look={actions.length > 0 ? 'secondary' : 'tinted'}
          label={t({ message: 'Order again', context: 'this order' })}
          onPress={() => router.push(`/order-again/${id}`)}
          className={actions.includes('receive') ? '' : 'grow'}
        />
      )}
      {actions.includes('receive') && (
        <Button
          icon="download-outline"
          label={t`Receive`}
          onPress={() => router.push(`/goods-in/new?order=${id}`)}
          className="grow"
        />
      )}
      {move.asked === 'cancelled' && (
        <NoteSheet
          danger
          title={t`Cancel this order?`}
          message={t`${supplier} will see it as cancelled. This can't be undone.`}
          noteLabel={t`Reason (optional)`}
          confirmLabel={t`Cancel order`}
          move={move}
        />
      )}
    </View>
  );
}
