import { z } from 'zod';

import { type Offer, offer, seller } from '@contracts/marketplace';

const line = offer
  .pick({
    id: true,
    name: true,
    strength: true,
    maker: true,
    packing: true,
    unit: true,
    pack_size: true,
    base_unit: true,
    price: true,
    in_stock: true,
    min_order_qty: true,
  })
  .extend({
    qty: z.number(),
    /** The price at which she chose it, once the supplier has changed that. */
    old_price: z.number().optional(),
    withdrawn: z.boolean().optional(),
  });
export type CartLine = z.infer<typeof line>;

export const supplierCart = seller.extend({
  /** The id its order will have. It is kept until the server answers, so a retry can't order twice. */
  order_id: z.string(),
  note: z.string(),
  lines: z.array(line),
  old_percent: z.number().optional(),
});
export type Cart = z.infer<typeof supplierCart>;

export interface Wanted {
  offer: Offer;
  qty: number;
}

/** Sets quantities, on the terms of the offers given. Zero removes a line, and a cart goes with its last line. */
export function withQuantities(carts: readonly Cart[], wanted: readonly Wanted[], newId: () => string) {
  const bySupplier = new Map(carts.map((cart) => [cart.supplier_id, cart]));
  for (const [supplierId, terms] of new Map(wanted.map(({ offer }) => [offer.supplier_id, offer]))) {
    const cart = bySupplier.get(supplierId) ?? { order_id: newId(), note: '', lines: [] };
    const lines = new Map(cart.lines.map((kept) => [kept.id, kept]));
    for (const { offer, qty } of wanted) {
      if (offer.supplier_id !== supplierId) continue;
      if (qty > 0) lines.set(offer.id, line.parse({ ...offer, qty }));
      else lines.delete(offer.id);
    }
    bySupplier.set(supplierId, { ...cart, ...seller.parse(terms), lines: [...lines.values()] });
  }
  return [...bySupplier.values()];
}
