import { z } from 'zod';

import { MONEY, typed, WHOLE } from '@/components/forms/typedFields';
import { label, positiveQuantity, unitPrice } from '@contracts/fields';
import type { DeliveredItem } from '@contracts/goods';
import { LIMITS } from '@contracts/limits';

import type { LineProduct } from '../draft/line';

export const newProductForm = z.object({
  name: label,
  unit: label,
  pack_name: label,
  size: typed(WHOLE, positiveQuantity.nullable()),
  sell_price: typed(MONEY, unitPrice.nullable()),
  rx: z.boolean(),
  not_medicine: z.boolean(),
});

/** An ordered item can't be received without its conversion. */
export const itemProductForm = newProductForm.extend({ size: typed(WHOLE, positiveQuantity) });

export type Answers = z.output<typeof newProductForm>;

/** A pack needs a price, which starts as that of its contents. */
function packOf({ pack_name: name, size, sell_price }: Answers, barcode?: string | null) {
  if (!size || size === 1 || sell_price === null || sell_price * size > LIMITS.unitPrice) return undefined;
  return { name, size, price: sell_price * size, barcode };
}

/** An item's barcode is on the supplier's unit, so it goes to the base unit only when the two are one. */
function fromItem(answers: Answers, { ingredient, strength, maker, reg_no, barcode }: DeliveredItem) {
  return {
    ingredient,
    strength,
    maker,
    reg_no,
    barcode: answers.size === 1 ? barcode : null,
    pack: packOf(answers, barcode),
  };
}

/** Assigns a scanned `barcode` to the pack if the product has one, else to the base unit. */
function assignBarcode(answers: Answers, barcode: string | undefined) {
  const pack = packOf(answers, barcode);
  return pack ? { pack } : { barcode };
}

/** The product that posting will create, from a supplier's item or with a scanned `barcode`. */
export function buildNewProduct(answers: Answers, item?: DeliveredItem, barcode?: string): LineProduct {
  const { name, unit, sell_price, rx, pack_name, size } = answers;
  const shown = { name, unit, is_medicine: !answers.not_medicine };
  const details = item ? fromItem(answers, item) : assignBarcode(answers, barcode);
  const packs = size && size > 1 ? [{ name: pack_name, size }] : [];
  return { ...shown, packs, create: { ...shown, sell_price, rx, ...details } };
}
