import type { Lot, Product } from '@contracts/stockCopy';
import type { ExpiryWindow } from '@rules/lots';

import { isLow, stockedLots } from '../products/standing';

export type StockWarning =
  | { kind: 'expired' | 'expiring'; product: Product; lot: Lot }
  | { kind: 'low' | 'unpriced'; product: Product; lot?: undefined };

export type WarningKind = StockWarning['kind'];

/** The most pressing first. The server's `private.warning_count` counts the same ones. */
export function stockWarnings(products: readonly Product[], window: ExpiryWindow): StockWarning[] {
  const aboutLots = (kind: 'expired' | 'expiring') =>
    products
      .flatMap((product) => stockedLots(product, kind, window).map((lot) => ({ kind, product, lot })))
      .sort((a, b) => Date.parse(a.lot.expiry ?? '') - Date.parse(b.lot.expiry ?? ''));
  const aboutProducts = (kind: 'low' | 'unpriced', applies: (product: Product) => boolean) =>
    products.filter(applies).map((product) => ({ kind, product }));

  return [
    ...aboutLots('expired'),
    ...aboutProducts('low', (product) => isLow(product, window.today)),
    ...aboutLots('expiring'),
    ...aboutProducts('unpriced', ({ archived, sell_price }) => !archived && sell_price === null),
  ];
}
