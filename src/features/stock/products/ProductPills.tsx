import { t } from '@lingui/core/macro';

import { Pill, Pills } from '@/components/ui/Pill';
import { formatQty } from '@/lib/format';
import type { Product } from '@contracts/stockCopy';
import type { ExpiryWindow } from '@rules/lots';
import { sum } from '@rules/money';

import { isLow, stockedLots } from './standing';

/** What stands out about a product. Nothing for most. */
export function ProductPills({ product, window }: { product: Product; window: ExpiryWindow }) {
  const low = isLow(product, window.today);
  const expired = sum(stockedLots(product, 'expired', window).map((lot) => lot.qty_on_hand));
  if (!(low || expired || product.rx || product.archived)) return null;

  const quantity = formatQty(expired, product.unit);
  return (
    <Pills>
      {product.archived && <Pill label={t`Archived`} />}
      {product.rx && <Pill tone="danger" label={t`Prescription`} />}
      {low && <Pill tone="warning" label={t`Low stock`} />}
      {expired > 0 && <Pill tone="danger" label={t`${quantity} expired`} />}
    </Pills>
  );
}
