import { t } from '@lingui/core/macro';
import type { z } from 'zod';

import type { postSale, Sale } from '@contracts/sales';
import type { Product } from '@contracts/stockCopy';
import { spread, sum } from '@rules/money';
import { saleNumber } from '@rules/sales';

/** A sale that the server has not posted, as it would post it. Names and lots are from the phone's copy. */
export function receiptOf(
  draft: z.output<typeof postSale.input>,
  products: ReadonlyMap<string, Product>,
  sellerName: string | null,
): Sale {
  const discount = draft.discount ?? 0;
  const amounts = draft.lines.map((line) => line.qty * line.price - (line.discount ?? 0));
  const shares = spread(discount, amounts);

  const lines = draft.lines.map((line, place) => {
    const product = products.get(line.product_id);
    const pack = product?.packs.find(({ id }) => id === line.pack_id);
    const share = shares[place] ?? 0;
    return {
      ...line,
      line_no: place + 1,
      pack_id: line.pack_id ?? null,
      name: product?.name ?? t`Removed product`,
      unit: (line.pack_id ? pack?.name : product?.unit) ?? t`(removed unit)`,
      unit_size: pack?.size ?? 1,
      discount: line.discount ?? 0,
      cart_discount: share,
      total: (amounts[place] ?? 0) - share,
      lots: (line.lots ?? []).flatMap(({ lot_id, qty }) => {
        const lot = product?.lots.find(({ id }) => id === lot_id);
        return lot ? { lot_id, qty, lot_no: lot.lot_no, expiry: lot.expiry } : [];
      }),
    };
  });

  return {
    id: draft.id,
    number: saleNumber(draft.id, draft.at),
    at: draft.at,
    channel: 'counter',
    seller_name: sellerName,
    discount,
    total: sum(amounts) - discount,
    pay_type: draft.pay_type,
    rx_seen: draft.rx_seen ?? false,
    prescriber: draft.prescriber ?? null,
    prescription_code: draft.prescription_code ?? null,
    status: 'done',
    voided_at: null,
    void_reason: null,
    lines,
    actions: [],
  };
}
