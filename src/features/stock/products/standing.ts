import type { Product } from '@contracts/stockCopy';
import { availableStock, type ExpiryWindow, type LotStatus, lotStatus } from '@rules/lots';

export const isLow = (product: Product, day: string) =>
  !product.archived && product.min_stock > 0 && availableStock(product.lots, day) < product.min_stock;

/** The lots in a state that still have stock. An archived product's count too: they are on the shelf. */
export const stockedLots = (product: Product, status: LotStatus, window: ExpiryWindow) =>
  product.lots.filter((lot) => lot.qty_on_hand > 0 && lotStatus(lot.expiry, window) === status);
