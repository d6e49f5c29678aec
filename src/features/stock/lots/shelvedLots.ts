import type { Scan } from '@/components/scanner/readScan';
import type { Lot, Product } from '@contracts/stockCopy';

export interface ShelvedLot {
  product: Product;
  lot: Lot;
}

// A product object lasts until the product changes, so rows can be memoised on these.
const shelved = new WeakMap<Product, ShelvedLot[]>();

function lotsOf(product: Product) {
  let lots = shelved.get(product);
  if (!lots) {
    lots = product.lots.map((lot) => ({ product, lot }));
    shelved.set(product, lots);
  }
  return lots;
}

/** Every lot of these products, in the products' order and then by expiry. */
export const shelvedLots = (products: readonly Product[]) => products.flatMap(lotsOf);

/** The one lot that can be meant: the one a GS1 code names, or without such a code the only one in stock. */
export function evidentLot({ lots }: Pick<Product, 'lots'>, { lot_no, expiry }: Partial<Scan> = {}) {
  const named = lots.filter((lot) =>
    lot_no ? lot.lot_no?.toUpperCase() === lot_no.toUpperCase() : lot.qty_on_hand > 0,
  );
  const candidates = named.length > 1 ? named.filter((lot) => lot.expiry === expiry) : named;
  return candidates.length === 1 ? candidates[0] : undefined;
}
