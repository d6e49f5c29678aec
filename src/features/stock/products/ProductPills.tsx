import { t } from '@lingui/core/macro';

import { Pill } from '@/components/ui/Pill';
import { formatQty } from '@/lib/format';
import type { Product } from '@contracts/stockCopy';
import type { ExpiryWindow } from '@rules/lots';
import { sum } from '@rules/money';

import { isLow, stockedLots } from './standing';

/** A product's status pills, for a wrapping row. Most products have none. */
export function ProductPills({ product, window }: { product: Product; window: ExpiryWindow }) {
  const low = isLow(product, window.today);
  const expired = sum(stockedLots(product, 'expired', window).map((lot) => lot.qty_on_hand));

  const quantity = formatQty(expired, product.unit);
  return (
    <>
      {product.archived && <Pill label={t`Archived`} />}
      {product.rx && <Pill tone="danger" label={t`Prescription`} />}
      {low && <Pill tone="warning" label={t`Low stock`} />}
      {expired > 0 && <Pill tone="danger" label={t`${quantity} expired`} />}
    </>
  );
}
