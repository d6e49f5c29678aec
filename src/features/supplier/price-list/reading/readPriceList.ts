import {
  type CellReader,
  createBooleanReader,
  readBarcodeCell,
  readCodeCell,
  readLabelCell,
  readMoneyCell,
  readPrescriptionCell,
  readQuantityCell,
  readRegistrationCell,
  readTextCell,
} from '@/lib/sheets/cells';
import { headerOf, type Layout } from '@/lib/sheets/layout';
import { type Problem, rowsOf, type SheetRow, type SkippedRow } from '@/lib/sheets/rows';
import { LIMITS } from '@contracts/limits';
import { fold } from '@rules/text';

import type { Field, ItemFields } from './fields';

export interface PriceRow {
  row: number;
  /** Holds no key for what the file doesn't say. */
  given: Partial<ItemFields>;
  problems: Problem<Field, never>[];
}

export interface PriceList {
  rows: PriceRow[];
  skipped: SkippedRow[];
  columns: Layout<Field>['columns'];
}

const STRENGTH = /\d ?(mg|mcg|ml|g|iu)\b/i;
const EXCLUDES_VAT = /\b(chua|truoc|khong|ex|excl|excluding|before|without)\b.*\b(vat|thue|tax)\b/;
const OTHER_CURRENCY_UNIT = /\b(nghin|ngan|thousand|usd)|1\.?000/;
const WITH_OLD_NUMBER = /^([^()]*[^() ]) ?\((?:[^():]*: ?)?([^()]*\d[^()]*)\)$/;

const readStockLabelCell = createBooleanReader(
  ['còn hàng', 'còn', 'có hàng', 'sẵn hàng', 'có sẵn', 'sắp hết', 'đang bán', 'in stock', 'available'],
  ['hết hàng', 'hết', 'tạm hết', 'tạm hết hàng', 'ngừng bán', 'out of stock', 'sold out', 'unavailable'],
);

/** Accepts a label or a quantity on hand. */
const readStockCell: CellReader<boolean> = (cell) => {
  const { value } = readQuantityCell(cell);
  return value === undefined ? readStockLabelCell(cell) : { value: value > 0 };
};

const ifBlank = <Value, Blank>(value: Value | null, blank: Blank) => (value === null ? blank : value);

/** "893100166124 (VD-29890-18)" is a renewed number with the old one in brackets. */
function registration(text: string | null | undefined) {
  if (text === undefined) return {};
  const [, reg_no = text, old_reg_no] = WITH_OLD_NUMBER.exec(text ?? '') ?? [];
  return { reg_no, old_reg_no: old_reg_no?.trim() };
}

function readRow(row: SheetRow<Field>): PriceRow {
  const minimum = row.read('min_order_qty', readQuantityCell);
  const read: Partial<ItemFields> = {
    name: row.require('name', readLabelCell),
    price: row.require('price', readMoneyCell),
    code: row.read('code', readCodeCell) ?? undefined,
    barcode: row.read('barcode', readBarcodeCell),
    ...registration(row.read('reg_no', readRegistrationCell)),
    ingredient: ifBlank(row.read('ingredient', readTextCell), ''),
    strength: ifBlank(row.read('strength', readTextCell), ''),
    maker: ifBlank(row.read('maker', readTextCell), ''),
    packing: ifBlank(row.read('packing', readTextCell), ''),
    unit: row.read('unit', readLabelCell)?.toLowerCase(),
    pack_size: row.read('pack_size', readQuantityCell) || undefined,
    base_unit: row.read('base_unit', readLabelCell)?.toLowerCase(),
    min_order_qty: minimum === undefined ? undefined : minimum || 1,
    in_stock: ifBlank(row.read('in_stock', readStockCell), true),
    rx: ifBlank(row.read('rx', readPrescriptionCell), false),
  };
  const given = Object.fromEntries(Object.entries(read).filter(([, value]) => value !== undefined));
  return { row: row.number, given, problems: row.problems };
}

/** Returns the price column's heading if it states that prices exclude VAT or are not in đồng. */
export function findNonStandardPriceHeading(layout: Layout<Field>) {
  if (layout.columns.price === undefined) return undefined;
  const heading = String(headerOf(layout)[layout.columns.price]).slice(0, LIMITS.nameLength);
  return EXCLUDES_VAT.test(fold(heading)) || OTHER_CURRENCY_UNIT.test(fold(heading)) ? heading : undefined;
}

export function readPriceList(layout: Layout<Field>): PriceList {
  const { rows, skipped } = rowsOf(layout);
  // A lone cell is a group heading, unless it reads like a medicine whose price was left out.
  const isUnpriced = ({ text }: SkippedRow) => STRENGTH.test(text);
  const unpriced = skipped.filter(isUnpriced).map(({ row, text }): PriceRow => ({
    row,
    given: { name: text },
    problems: [{ row, field: 'price', code: 'missing' }],
  }));
  return {
    rows: rows.map(readRow).concat(unpriced),
    skipped: skipped.filter((row) => !isUnpriced(row)),
    columns: layout.columns,
  };
}
