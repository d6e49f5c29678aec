import { formatQty } from '@/lib/format';
import { findByBarcode } from '@/lib/productSearch';
import type { Product } from '@contracts/stockCopy';
import { fold } from '@rules/text';

/** How a supplier sells an item: one `unit` holds `pack_size` of `base_unit`. */
export interface SellingUnit {
  unit: string;
  pack_size: number | null;
  base_unit: string | null;
  barcode?: string | null;
}

const isSameUnit = (one: string, other: string | null) => other !== null && fold(one) === fold(other);

/** How many of `unit` one of the supplier's units holds, where the item itself says so. */
export function statedUnitsPerPack(item: SellingUnit, unit: string): number | undefined {
  if (item.pack_size && isSameUnit(unit, item.base_unit)) return item.pack_size;
  return isSameUnit(unit, item.unit) ? 1 : undefined;
}

/** The conversion to prefill. A pack's name alone settles nothing: one medicine comes in boxes of several sizes. */
export function certainUnitsPerPack(item: SellingUnit, product: Product): number | undefined {
  const pack = item.barcode ? findByBarcode([product], item.barcode)?.pack : undefined;
  return (
    statedUnitsPerPack(item, product.unit) ??
    (pack && isSameUnit(pack.name, item.unit) ? pack.size : undefined)
  );
}

/** "1 hộp = 15 vỉ" */
export const describeConversion = (itemUnit: string, units: number, productUnit: string) =>
  `${formatQty(1, itemUnit)} = ${formatQty(units, productUnit)}`;
