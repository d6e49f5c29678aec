import type { Layout } from '@/lib/sheets/layout';
import { LIMITS } from '@contracts/limits';
import { MOST_PACKS } from '@contracts/products';
import type { Pack } from '@contracts/stockCopy';
import { barcodeKey } from '@rules/barcode';

import type { ProductFault, ProductField, ProductRemark } from './fields';
import { type Gathered, gatherRows } from './gatherRows';
import { type ProductRow, readRows } from './readRows';
import { stockOf } from './stockOf';

const DEFAULT_UNIT = 'cái';
const DEFAULT_PACK = 'hộp';

/** So that a full Goods In stays within a document's limit. */
export const MOST_LOT_VALUE = LIMITS.amount / LIMITS.documentLines;

type SheetPack = Omit<Pack, 'id'>;

interface Findings {
  faults: ProductFault[];
  remarks: ProductRemark[];
  rowOfBarcode: Map<string, number>;
}

function barcodeOf({ row, barcode }: ProductRow, { remarks, rowOfBarcode }: Findings) {
  if (!barcode) return null;
  const first = rowOfBarcode.get(barcodeKey(barcode));
  if (first) remarks.push({ row, field: 'barcode', code: 'barcode_repeated', text: String(first) });
  else rowOfBarcode.set(barcodeKey(barcode), row);
  return first ? null : barcode;
}

function priceOf({ row, sell_price }: ProductRow, { remarks }: Findings) {
  if (sell_price && sell_price % 1)
    remarks.push({ row, field: 'sell_price', code: 'price_rounded', text: String(sell_price) });
  return sell_price && Math.round(sell_price);
}

function unitOf({ row, unit }: ProductRow, otherwise: string, { remarks }: Findings) {
  if (!unit) remarks.push({ row, field: 'unit', code: 'no_unit', text: otherwise });
  return unit ?? otherwise;
}

function packsOf({ head, packRows }: Gathered, findings: Findings) {
  const packs: SheetPack[] = [];
  const faultOf = ({ unit, pack_size }: ProductRow, price: number): Omit<ProductFault, 'row'> | undefined => {
    if (!pack_size) return { field: 'pack_size', code: 'missing' };
    if (!price) return { field: 'sell_price', code: 'missing' };
    if (price > LIMITS.unitPrice) return { field: 'sell_price', code: 'price_too_high' };
    if (packs.some(({ name, size }) => name === (unit ?? DEFAULT_PACK) && size === pack_size))
      return { field: null, code: 'pack_repeated' };
    return packs.length < MOST_PACKS ? undefined : { field: null, code: 'too_many_packs' };
  };

  for (const row of packRows) {
    const size = row.pack_size ?? 0;
    const price = priceOf(row, findings) ?? Math.round((head.sell_price ?? 0) * size);
    const fault = faultOf(row, price);
    if (row.problems.length) findings.faults.push(...row.problems);
    else if (fault) findings.faults.push({ row: row.row, ...fault });
    else
      packs.push({
        name: unitOf(row, DEFAULT_PACK, findings),
        size,
        price,
        barcode: barcodeOf(row, findings),
      });
  }
  return packs.sort((one, other) => one.size - other.size);
}

/** Stock comes in only once, so one bad row of a product holds back all the others. */
function productOf(gathered: Gathered, blankRx: boolean | undefined, findings: Findings) {
  const { head, rows, packRows } = gathered;
  const { lots, remarks } = stockOf(gathered);
  const faults = rows.flatMap(({ problems }) => problems);
  if (lots.some(({ qty }) => qty > LIMITS.quantity))
    faults.push({ row: head.row, field: 'stock', code: 'quantity_too_high' });
  if (lots.some(({ qty, cost }) => qty * cost > MOST_LOT_VALUE))
    faults.push({ row: head.row, field: 'cost', code: 'value_too_high' });
  // Without a code, the barcode may be all that tells the product from another of its name.
  const rival = !head.code && head.barcode && findings.rowOfBarcode.get(barcodeKey(head.barcode));
  if (rival) faults.push({ row: head.row, field: 'barcode', code: 'code_repeated', text: String(rival) });

  const [cause] = faults;
  if (cause) {
    const faulty = new Set(faults.map(({ row }) => row));
    faults.forEach((fault) => findings.faults.push(fault));
    for (const { row } of [...rows, ...packRows])
      if (!faulty.has(row))
        findings.faults.push({ row, field: null, code: 'with_row', text: String(cause.row) });
    return [];
  }

  remarks.forEach((remark) => findings.remarks.push(remark));
  for (const { row, sell_price } of rows) {
    if (sell_price && sell_price !== head.sell_price)
      findings.remarks.push({ row, field: 'sell_price', code: 'other_price', text: String(head.row) });
  }
  return [
    {
      row: head.row,
      code: head.code ?? null,
      name: head.name,
      group: head.group ?? '',
      ingredient: head.ingredient ?? '',
      strength: head.strength ?? '',
      maker: head.maker ?? '',
      reg_no: head.reg_no ?? null,
      unit: unitOf(head, DEFAULT_UNIT, findings),
      barcode: barcodeOf(head, findings),
      sell_price: priceOf(head, findings),
      min_stock: Math.max(0, head.min_stock ?? 0),
      rx: head.rx ?? blankRx,
      is_medicine: head.is_medicine ?? undefined,
      archived: head.active === false,
      days_left: head.days_left ?? 0,
      packs: packsOf(gathered, findings),
      lots,
    },
  ];
}

export type SheetProduct = ReturnType<typeof productOf>[number];

/** The products of a plain sheet, of our own export or of KiotViet's. Rows with `faults` stay out. */
export function readProducts(layout: Layout<ProductField>) {
  const { rows, skipped, blankRx } = readRows(layout);
  const { products, strays: faults, remarks } = gatherRows(rows);
  const findings = { faults, remarks, rowOfBarcode: new Map<string, number>() };
  return {
    products: products.flatMap((product) => productOf(product, blankRx, findings)),
    faults,
    remarks,
    skipped,
  };
}
