import { t } from '@lingui/core/macro';

import { Notice } from '@/components/ui/Notice';
import { useRead } from '@/hooks/useRead';
import { formatQty } from '@/lib/format';
import { reservingOrders } from '@contracts/goodsOut';

import type { ShelvedLot } from './shelvedLots';

/** How much of a lot online orders hold and, with a connection, which ones. `advice` says what follows from it. */
export function ReservedNotice({ product, lot, advice }: ShelvedLot & { advice: string }) {
  const orders = useRead(reservingOrders, { lot_id: lot.id }).data?.references.join(', ');
  const reserved = formatQty(lot.qty_reserved, product.unit);
  const held = orders
    ? t`${reserved} reserved for online order ${orders}.`
    : t`${reserved} reserved for online orders.`;
  return <Notice tone="info" icon="lock-closed-outline" message={`${held} ${advice}`} />;
}
