import { barcodeKey } from '@rules/barcode';

import type { ProductFault, ProductRemark } from './fields';
import type { ProductRow } from './readRows';

/** One product's rows: one for each lot, and those of its packs. */
export interface Gathered {
  /** The first row, with its blanks filled from the others. */
  head: ProductRow & { name: string };
  rows: ProductRow[];
  packRows: ProductRow[];
}

/** The server compares the same ones in the same way, so it tells apart whatever is apart here. */
const TRAITS = ['code', 'name', 'unit', 'strength', 'maker', 'reg_no', 'barcode'] as const;
export const keyOf = (text?: string | null) =>
  barcodeKey(text ?? '')
    .toLowerCase()
    .replaceAll(' ', '');

/** How far back a row looks among products of its name, so that 50,000 of one name can't take long. */
const MOST_NAMESAKES = 200;

const agree = (one: ProductRow, other: ProductRow) =>
  TRAITS.every((trait) => !one[trait] || !other[trait] || keyOf(one[trait]) === keyOf(other[trait]));

const isPack = ({ code, base_code, pack_size }: ProductRow) =>
  base_code ? keyOf(base_code) !== keyOf(code) : (pack_size ?? 1) > 1;

const isNamelessLot = ({ name, code, sell_price, lots }: ProductRow) =>
  !name && !code && !sell_price && lots.some((lot) => lot.lot_no ?? lot.expiry);

const filledOf = (row: ProductRow) =>
  Object.fromEntries(Object.entries(row).filter(([, value]) => value !== null && value !== undefined));

/** Joins the rows of one product: by code, else by name where nothing contradicts. */
export function gatherRows(rows: ProductRow[]) {
  const products: Gathered[] = [];
  const strays: ProductFault[] = [];
  const remarks: ProductRemark[] = [];
  const byCode = new Map<string, Gathered>();
  const byName = new Map<string, Gathered[]>();
  const namesakesOf = ({ name }: ProductRow) => byName.get(keyOf(name)) ?? [];
  const leaveOut = ({ row, problems }: ProductRow, fault: Omit<ProductFault, 'row'>) =>
    strays.push(...(problems.length ? problems : [{ row, ...fault }]));

  function start(row: ProductRow, name: string) {
    const product: Gathered = { head: { ...row, name }, rows: [], packRows: [] };
    products.push(product);
    byName.set(keyOf(name), [product, ...namesakesOf(row).slice(0, MOST_NAMESAKES)]);
    return product;
  }

  function addRow(row: ProductRow) {
    // Under a merged cell, or where someone didn't type the name again.
    const above = isNamelessLot(row) ? products.at(-1) : undefined;
    const known =
      above ?? byCode.get(keyOf(row.code)) ?? namesakesOf(row).find(({ head }) => agree(head, row));
    const fits = known && agree(known.head, row);
    if (known && !fits && row.code)
      return leaveOut(row, { field: 'code', code: 'code_repeated', text: String(known.head.row) });
    const product = fits ? known : row.name && start(row, row.name);
    if (!product) return leaveOut(row, { field: 'name', code: 'missing' });

    if (above) remarks.push({ row: row.row, field: null, code: 'continues_row', text: above.head.name });
    if (fits) product.head = { ...product.head, ...filledOf(row), ...filledOf(product.head) };
    if (row.code) byCode.set(keyOf(row.code), product);
    product.rows.push(row);
  }

  function addPack(row: ProductRow, product: Gathered | undefined) {
    if (product) product.packRows.push(row);
    else leaveOut(row, { field: null, code: 'no_base' });
  }

  for (const row of rows) {
    if (!isPack(row)) addRow(row);
    else if (!row.base_code) addPack(row, namesakesOf(row)[0]);
  }
  // A pack that names its base unit's code may stand before it.
  for (const row of rows) if (row.base_code && isPack(row)) addPack(row, byCode.get(keyOf(row.base_code)));

  return { products, strays, remarks };
}
