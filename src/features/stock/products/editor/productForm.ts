import { randomUUID } from 'expo-crypto';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { MONEY, typed, WHOLE } from '@/components/forms/typedFields';
import { typedBarcode } from '@/components/scanner/BarcodeField';
import { id } from '@contracts/fields';
import { packFields, productFields } from '@contracts/products';
import type { Product } from '@contracts/stockCopy';

const pack = packFields.extend({
  size: typed(WHOLE, packFields.shape.size),
  price: typed(MONEY, packFields.shape.price),
  barcode: typedBarcode,
});

export const productForm = productFields.extend({
  id,
  barcode: typedBarcode,
  sell_price: typed(MONEY, productFields.shape.sell_price),
  min_stock: typed(WHOLE, productFields.shape.min_stock.nullable()).transform((least) => least ?? 0),
  packs: z.array(pack),
});

export type TypedProduct = z.input<typeof productForm>;
export type ParsedProduct = z.output<typeof productForm>;
export type ProductControl = Control<TypedProduct, unknown, ParsedProduct>;
type BarcodePath = 'barcode' | `packs.${number}.barcode`;

export const blankProduct = (code = ''): TypedProduct => ({
  id: randomUUID(),
  name: '',
  ingredient: '',
  strength: '',
  maker: '',
  unit: 'viên',
  barcode: code,
  reg_no: '',
  sell_price: '',
  min_stock: '',
  rx: false,
  is_medicine: true,
  packs: [],
});

export const asTyped = ({ lots: _lots, archived: _archived, ...product }: Product): TypedProduct => ({
  ...product,
  barcode: product.barcode ?? '',
  sell_price: product.sell_price === null ? '' : MONEY.write(product.sell_price),
  min_stock: product.min_stock ? WHOLE.write(product.min_stock) : '',
  packs: product.packs.map((each) => ({
    ...each,
    size: WHOLE.write(each.size),
    price: MONEY.write(each.price),
    barcode: each.barcode ?? '',
  })),
});

/** The field that holds a code. Of two that do, the later, which is the one the server refuses. */
export function fieldWithBarcode({ packs }: ParsedProduct, code: string): BarcodePath {
  const place = packs.map((each) => each.barcode).lastIndexOf(code);
  return place < 0 ? 'barcode' : `packs.${place}.barcode`;
}
