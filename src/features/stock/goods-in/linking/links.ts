import { certainUnitsPerPack, statedUnitsPerPack } from '@/components/linking/conversion';
import { sameProductFinder, findSimilarProducts } from '@/components/linking/matching';
import type { Product } from '@contracts/stockCopy';

import { buildNewProduct } from './newProduct';
import { buildLineProduct, type Line, type LineProduct, unitOf } from '../draft/line';

/** An ordered line with its product, and how many of that product's units are in one of the supplier's. */
export const linked = (line: Line, product: LineProduct, size: number | undefined): Line => ({
  ...line,
  product,
  pack: size ? { name: unitOf(line), size } : null,
  revision: line.revision + 1,
});

/** Links the items that were linked before, or that share a barcode or registration number with a product. */
export function withKnownLinks(lines: Line[], products: readonly Product[]): Line[] {
  const findSame = sameProductFinder(products);
  const byId = new Map(products.map((product) => [product.id, product]));
  return lines.map((line) => {
    const { item } = line;
    if (!item || line.product) return line;
    const remembered = byId.get(item.product_id ?? '');
    if (remembered) return linked(line, buildLineProduct(remembered), item.units_per_pack ?? undefined);
    const same = findSame(item);
    return same ? linked(line, buildLineProduct(same), certainUnitsPerPack(item, same)) : line;
  });
}

/** Makes a product of each unlinked item that states its pack size and is like nothing on her shelves. */
export function withNewProducts(lines: Line[], products: readonly Product[]): Line[] {
  return lines.map((line) => {
    const { item } = line;
    if (!item?.base_unit || line.product) return line;
    const size = statedUnitsPerPack(item, item.base_unit);
    if (!size || findSimilarProducts(products, item).length) return line;
    const { name, base_unit: unit, rx } = item;
    const answers = { name, unit, rx, pack_name: item.unit, size, sell_price: null, not_medicine: false };
    return linked(line, buildNewProduct(answers, item), size);
  });
}
