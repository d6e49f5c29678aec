import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { ProductPickerSheet } from '@/components/products/ProductPickerSheet';
import { ErrorNotice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useCommand } from '@/hooks/useCommand';
import { formatMoney, formatQty } from '@/lib/format';
import { matchOnlineItem, type OnlineOrderLine } from '@contracts/onlineOrders';
import type { Product } from '@contracts/stockCopy';

interface Props {
  orderId: string;
  line: OnlineOrderLine;
  onClose: () => void;
}

/** Asks which product an ordered item is, then in which of its units. */
export function MatchSheet({ orderId, line: { line_no, name, qty }, onClose }: Props) {
  const [product, setProduct] = useState<Product>();
  const match = useCommand(matchOnlineItem, { onSuccess: onClose });
  if (!product)
    return <ProductPickerSheet subtitle={name} onPick={(picked) => setProduct(picked)} onClose={onClose} />;

  const units = [{ id: null, name: product.unit, price: product.sell_price }, ...product.packs];
  return (
    <Sheet title={t`What did the customer order?`} subtitle={product.name} onClose={onClose}>
      {units.map((unit) => (
        <Row
          key={String(unit.id)}
          surface="inset"
          title={formatQty(qty, unit.name)}
          detail={unit.price === null ? undefined : formatMoney(qty * unit.price)}
          onPress={() => match.mutate({ id: orderId, line_no, product_id: product.id, pack_id: unit.id })}
        />
      ))}
      <ErrorNotice error={match.error} />
    </Sheet>
  );
}
