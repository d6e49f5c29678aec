import { LIMITS } from '@contracts/limits';
import type { ImportedProduct } from '@contracts/productImport';

import type { ProductRemark } from './fields';
import { type GroupTicks, isMedicineGroup } from './groups';
import type { readProducts, SheetProduct } from './readProducts';
import { totalOf } from './stockOf';
import { inSmallerUnit, isWhole, type SmallerUnit, wholeOf } from './wholeUnits';

/** What the owner has chosen in the preview. */
export interface Choices {
  medicines: GroupTicks;
  /** By the product's row. */
  smallerUnits: Partial<Record<number, SmallerUnit>>;
}

export const NO_CHOICES: Choices = { medicines: new Map(), smallerUnits: {} };

// Halves round up, also where floats fall just short of one.
const valueOf = (qty: number, cost: number) => Math.round(Number((qty * cost).toFixed(4)));

function toImported({ group, days_left, lots, ...product }: SheetProduct, medicines: GroupTicks) {
  return {
    ...product,
    min_stock: Math.ceil(product.min_stock),
    is_medicine: product.is_medicine ?? (product.rx || isMedicineGroup(group, medicines)),
    estimated_daily_use:
      days_left >= 1 && lots.length ? Math.min(LIMITS.quantity, totalOf(lots) / days_left) : undefined,
    lots: lots
      .map(({ qty, cost, ...lot }) => ({ ...lot, qty: wholeOf(qty), amount: valueOf(wholeOf(qty), cost) }))
      .filter(({ qty }) => qty > 0),
  } satisfies ImportedProduct;
}

export type SettledProduct = ReturnType<typeof toImported>;

/** The sheet's products as they are sent, in whole units, with all that there is to check. */
export function settle(sheet: ReturnType<typeof readProducts>, { medicines, smallerUnits } = NO_CHOICES) {
  const products = sheet.products.map((product) => {
    const smaller = smallerUnits[product.row];
    return smaller ? inSmallerUnit(product, smaller) : product;
  });
  const roundedDown = products
    .filter((product) => !isWhole(product))
    .map(({ row, lots }): ProductRemark => ({
      row,
      field: 'stock',
      code: 'stock_not_whole',
      text: String(totalOf(lots)),
    }));
  return {
    products: products.map((product) => toImported(product, medicines)),
    remarks: [...sheet.remarks, ...roundedDown],
  };
}
