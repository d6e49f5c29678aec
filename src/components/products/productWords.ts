import { t } from '@lingui/core/macro';

import { describeStrength } from '@/lib/describePack';
import { dotted, formatMoney, formatQty } from '@/lib/format';
import type { Product } from '@contracts/stockCopy';

/** What distinguishes a product from others of its name: strength and maker. */
export const describeProduct = (product: Pick<Product, 'name' | 'strength' | 'maker'>) =>
  dotted(describeStrength(product), product.maker);

/** "1.500 ₫/viên" */
export const describePrice = ({ sell_price, unit }: Pick<Product, 'sell_price' | 'unit'>) =>
  sell_price === null ? t`No price` : `${formatMoney(sell_price)}/${unit}`;

/** What a product is sold in: its base unit, which has no id, then its packs. */
export const unitsOf = ({ unit, sell_price, barcode, packs }: Product) => [
  { id: null, name: unit, size: 1, price: sell_price, barcode },
  ...packs,
];

export const describeUnit = ({ id, size, barcode }: ReturnType<typeof unitsOf>[number], product: Product) =>
  dotted(id && formatQty(size, product.unit), barcode);
