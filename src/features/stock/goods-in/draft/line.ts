import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { DAY, WHOLE } from '@/components/forms/typedFields';
import { formatExpiry } from '@/components/products/describeLot';
import { describeProduct } from '@/components/products/productWords';
import { type DeliveredItem, deliveredItem, newProduct } from '@contracts/goods';
import type { Product } from '@contracts/stockCopy';

/** Keeps a month-only expiry as the pack prints it. */
export const EXPIRY = { ...DAY, write: formatExpiry };

/** What a line is counted in, and how many base units that holds. */
const countedIn = z.object({ name: z.string(), size: z.number() });
export type CountedIn = z.infer<typeof countedIn>;

/** One of the pharmacy's products by its `id`, or one to `create` when the Goods In is posted. */
const lineProduct = z.object({
  id: z.string().optional(),
  create: newProduct.optional(),
  name: z.string(),
  detail: z.string().optional(),
  unit: z.string(),
  is_medicine: z.boolean(),
  packs: z.array(countedIn),
});
export type LineProduct = z.infer<typeof lineProduct>;

const typedLot = z.object({ lot_no: z.string(), expiry: z.string(), qty: z.string(), free: z.boolean() });
export type TypedLot = z.infer<typeof typedLot>;

/** One product on the form, as typed so far. */
export const draftLine = z.object({
  key: z.string(),
  /** The order's line that this receives. Until it is linked, `product` or `pack` is null. */
  item: deliveredItem.nullable(),
  product: lineProduct.nullable(),
  pack: countedIn.nullable(),
  lots: z.array(typedLot),
  /** The cost is typed per pack or for the whole line. With neither, it is the order's. */
  price: z.string(),
  amount: z.string(),
  folded: z.boolean(),
  showsCost: z.boolean(),
  showsErrors: z.boolean(),
  wantsFocus: z.boolean(),
  /** Rises when something other than typing changes the line, so that its fields start afresh. */
  revision: z.number(),
});
export type Line = z.infer<typeof draftLine>;

export const BLANK_LOT: TypedLot = { lot_no: '', expiry: '', qty: '', free: false };

const UNTOUCHED = {
  price: '',
  amount: '',
  folded: false,
  showsErrors: false,
  wantsFocus: false,
  revision: 0,
};

export const buildLineProduct = (product: Product): LineProduct => ({
  id: product.id,
  name: product.name,
  detail: describeProduct(product),
  unit: product.unit,
  is_medicine: product.is_medicine,
  packs: product.packs.map(({ name, size }) => ({ name, size })),
});

export const baseUnitOf = ({ unit }: LineProduct): CountedIn => ({ name: unit, size: 1 });

export const lineOfProduct = (
  product: LineProduct,
  pack: CountedIn | null | undefined,
  free: boolean,
): Line => ({
  ...UNTOUCHED,
  key: randomUUID(),
  item: null,
  product,
  pack: pack ?? baseUnitOf(product),
  lots: [{ ...BLANK_LOT, free }],
  showsCost: !free,
});

export const lineOfItem = (item: DeliveredItem): Line => ({
  ...UNTOUCHED,
  key: item.catalog_item_id,
  item,
  product: null,
  pack: null,
  lots: [{ ...BLANK_LOT, qty: WHOLE.write(item.confirmed_qty) }],
  showsCost: false,
});

export const nameLine = ({ item, product }: Line) => item?.name ?? product?.name ?? '';

export const unitOf = ({ item, pack }: Line) => pack?.name ?? item?.unit ?? '';
