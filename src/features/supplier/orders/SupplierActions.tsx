import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { ReasonSheet } from '@/components/forms/ReasonSheet';
import { NoteSheet } from '@/components/orders/detail/NoteSheet';
import { useOrderMove } from '@/components/orders/detail/useOrderMove';
import { countShort } from '@/components/orders/orderWords';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import type { FullOrder } from '@contracts/orders';

import { AvailableTotals } from './Availability';
import { useAvailableLines } from './store';

export function SupplierActions({ order }: { order: FullOrder }) {
  const { id, actions } = order;
  const pharmacy = order.pharmacy.name;
  const move = useOrderMove(id);
  const lines = useAvailableLines(order);
  const short = lines.filter(({ qty, ordered }) => qty < ordered).length;
  const hasNothing = lines.every(({ qty }) => qty === 0);

  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.includes('rejected') && (
        <Button look="danger" label={t`Reject`} {...move.button('rejected')} />
      )}
      {actions.includes('confirmed') && (
        <Button
          label={t`Confirm order`}
          {...move.button(hasNothing ? 'rejected' : 'confirmed')}
          className="grow"
        />
      )}
      {actions.includes('shipped') && (
        <Button icon="car-outline" label={t`Ship order`} {...move.button('shipped')} className="grow" />
      )}
      {actions.includes('delivered') && (
        <Button
          icon="checkmark-done"
          label={t`Mark delivered`}
          {...move.button('delivered')}
          className="grow"
        />
      )}

      {move.asked === 'rejected' && (
        <ReasonSheet
          title={t`Reject this order?`}
          message={
            hasNothing
              ? t`Every quantity is 0, which rejects the order. Tell ${pharmacy} why.`
              : t`${pharmacy} will see your reason. This can't be undone.`
          }
          confirmLabel={t`Reject`}
          onConfirm={(reason) => move.send({ reason })}
          {...move.sheet}
        />
      )}
      {move.asked === 'confirmed' && (
        <NoteSheet
          title={t`Confirm this order?`}
          message={t`The quantities can't be changed afterwards.`}
          noteLabel={t`Note for the pharmacy (optional)`}
          confirmLabel={t`Confirm order`}
          move={move}
          lines={lines}
        >
          {short > 0 && <Notice message={countShort(short)} />}
          <AvailableTotals order={order} />
        </NoteSheet>
      )}
      {move.asked === 'shipped' && (
        <NoteSheet
          title={t`Ship this order?`}
          message={t`${pharmacy} will see that it is on its way, and can then receive it.`}
          noteLabel={t`Driver, vehicle or time (optional)`}
          confirmLabel={t`Ship order`}
          move={move}
        />
      )}
      {move.asked === 'delivered' && (
        <ConfirmSheet
          title={t`Mark this order delivered?`}
          message={t`You will see what arrived once ${pharmacy} has received it into stock.`}
          confirmLabel={t`Mark delivered`}
          onConfirm={move.send}
          {...move.sheet}
        />
      )}
    </View>
  );
}
