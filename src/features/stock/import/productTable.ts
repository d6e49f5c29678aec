import { formatDay } from '@/lib/format';
import { fieldsOf } from '@/lib/sheets/layout';
import type { Cell } from '@/lib/sheets/sheet';
import type { Product } from '@contracts/stockCopy';

import { PRODUCT_FIELDS, type ProductField } from './reading/fields';

type Line = Partial<Record<ProductField, Cell | boolean>>;

const KIOTVIET_ONLY: ProductField[] = ['group', 'days_left'];
const EXPORT_ONLY: ProductField[] = ['active', 'code', 'base_code'];

function tableOf(lines: Line[], without: ProductField[], language: string): Cell[][] {
  const fields = fieldsOf(PRODUCT_FIELDS).filter((field) => !without.includes(field));
  const [heading, yes, no] = language === 'vi' ? ([0, 'Có', 'Không'] as const) : ([1, 'Yes', 'No'] as const);
  const wordOf = (flag: boolean) => (flag ? yes : no);
  const cellOf = (value: Cell | boolean = null) => (typeof value === 'boolean' ? wordOf(value) : value);
  return [
    fields.map((field) => PRODUCT_FIELDS[field].headings[heading] ?? null),
    ...lines.map((line) => fields.map((field) => cellOf(line[field]))),
  ];
}

function linesOf({ id, archived, packs, lots, ...fields }: Product): Line[] {
  const product = { ...fields, code: id, active: !archived };
  const stocked = lots
    .filter(({ qty_on_hand }) => qty_on_hand > 0)
    .map(({ lot_no, expiry, qty_on_hand, cost }) => ({
      ...product,
      lot_no,
      expiry: expiry && formatDay(expiry),
      stock: qty_on_hand,
      cost,
    }));
  return [
    ...(stocked.length ? stocked : [product]),
    ...packs.map(({ name, size, price, barcode }) => ({
      name: fields.name,
      unit: name,
      pack_size: size,
      sell_price: price,
      barcode,
      base_code: id,
    })),
  ];
}

/** A row for each lot in stock and for each pack, as the import reads them. */
export const productTable = (products: readonly Product[], language: string) =>
  tableOf(products.flatMap(linesOf), KIOTVIET_ONLY, language);

const PARACETAMOL = { name: 'Paracetamol 500mg', unit: 'viên', sell_price: 700, cost: 420 };
const EXAMPLES: Line[] = [
  {
    ...PARACETAMOL,
    stock: 50,
    lot_no: '010126',
    expiry: '18/01/2029',
    min_stock: 100,
    ingredient: 'Paracetamol',
    strength: '500mg',
    is_medicine: true,
  },
  { ...PARACETAMOL, stock: 200, lot_no: '020726', expiry: '02/07/2029' },
  { name: PARACETAMOL.name, unit: 'vỉ', pack_size: 10, sell_price: 7_000 },
  { name: 'Khẩu trang y tế', unit: 'hộp', sell_price: 35_000, cost: 24_000, stock: 12, is_medicine: false },
];

/** Their cells are formatted as text, so that a lot number typed into one keeps its zeros. */
const EMPTY_LINES = Array.from({ length: 500 }, (): Line => ({}));

/** Its examples show a second lot, a pack, and goods that aren't medicine. */
export const templateTable = (language: string) =>
  tableOf([...EXAMPLES, ...EMPTY_LINES], [...KIOTVIET_ONLY, ...EXPORT_ONLY], language);
