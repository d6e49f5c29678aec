import { t } from '@lingui/core/macro';
import { randomUUID } from 'expo-crypto';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';

import { MONEY, typed, WHOLE } from '@/components/forms/typedFields';
import { typedBarcode } from '@/components/scanner/BarcodeField';
import { itemFields, type ItemWithUse, type OwnItem } from '@contracts/catalog';

const { shape } = itemFields;

export const itemForm = itemFields
  .extend({
    barcode: typedBarcode,
    pack_size: typed(WHOLE, shape.pack_size),
    price: typed(MONEY, shape.price),
    min_order_qty: typed(WHOLE, shape.min_order_qty),
  })
  .refine((item) => !item.pack_size || item.base_unit, {
    path: ['base_unit'],
    // Runs even if other fields are invalid, unless one exceeds a limit: that check aborts validation.
    when: () => true,
    error: () => t`Fill this in.`,
  });

export type TypedItem = z.input<typeof itemForm>;
export type ParsedItem = z.output<typeof itemForm>;
export type ItemControl = Control<TypedItem, unknown, ParsedItem>;

export const blankItem = (barcode = ''): TypedItem => ({
  id: randomUUID(),
  name: '',
  code: '',
  ingredient: '',
  strength: '',
  reg_no: '',
  rx: false,
  maker: '',
  packing: '',
  barcode,
  unit: 'hộp',
  pack_size: '',
  base_unit: '',
  price: '',
  in_stock: true,
  min_order_qty: '1',
});

/** The same medicine as a new item, with what belongs to its pack left to fill in. */
export function inAnotherPack({ name, ingredient, strength, reg_no, rx, maker, unit, base_unit }: OwnItem) {
  return { ...blankItem(), name, ingredient, strength, reg_no, rx, maker, unit, base_unit };
}

export const asTyped = (item: OwnItem): TypedItem => ({
  ...item,
  barcode: item.barcode ?? '',
  pack_size: item.pack_size === null ? '' : WHOLE.write(item.pack_size),
  price: MONEY.write(item.price),
  min_order_qty: WHOLE.write(item.min_order_qty),
});

/** The parts of an item's pack that can no longer change. What is unknown can still be filled in. */
export function fixedPartsOf({ in_use, unit, pack_size, base_unit }: ItemWithUse) {
  return in_use
    ? { unit, ...(pack_size !== null && { pack_size }), ...(base_unit !== null && { base_unit }) }
    : undefined;
}

export type FixedParts = ReturnType<typeof fixedPartsOf>;
