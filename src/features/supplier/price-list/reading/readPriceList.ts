import {
  barcodeCell,
  type CellReader,
  codeCell,
  labelCell,
  moneyCell,
  proseCell,
  wholeCell,
  yesNoCell,
} from '@/lib/sheets/cells';
import type { Layout } from '@/lib/sheets/layout';
import { type Problem, rowsOf, type SheetRow, type SkippedRow } from '@/lib/sheets/rows';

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
const WITH_OLD_NUMBER = /^([^()]*[^() ]) ?\((?:[^():]*: ?)?([^()]*\d[^()]*)\)$/;

const stockWordCell = yesNoCell({
  yes: ['còn hàng', 'còn', 'có hàng', 'sẵn hàng', 'có sẵn', 'sắp hết', 'đang bán', 'in stock', 'available'],
  no: ['hết hàng', 'hết', 'tạm hết', 'tạm hết hàng', 'ngừng bán', 'out of stock', 'sold out', 'unavailable'],
});

/** Some lists give the quantity on hand. */
const stockCell: CellReader<boolean> = (cell) => {
  const { value } = wholeCell(cell);
  return value === undefined ? stockWordCell(cell) : { value: value > 0 };
};

const rxCell = yesNoCell({ yes: ['kê đơn', 'thuốc kê đơn', 'rx', 'etc'], no: ['không kê đơn', 'otc'] });

const ifBlank = <Value, Blank>(value: Value | null, blank: Blank) => (value === null ? blank : value);

/** "893100166124 (VD-29890-18)" is a renewed number with the old one in brackets. */
function registration(text: string | null | undefined) {
  if (text === undefined) return {};
  const [, reg_no = text, old_reg_no] = WITH_OLD_NUMBER.exec(text ?? '') ?? [];
  return { reg_no, old_reg_no: old_reg_no?.trim() };
}

function readRow(row: SheetRow<Field>): PriceRow {
  const minimum = row.read('min_order_qty', wholeCell);
  const read: Partial<ItemFields> = {
    name: row.require('name', labelCell),
    price: row.require('price', moneyCell),
    code: row.read('code', codeCell) ?? undefined,
    barcode: row.read('barcode', barcodeCell),
    ...registration(row.read('reg_no', codeCell)),
    ingredient: ifBlank(row.read('ingredient', proseCell), ''),
    strength: ifBlank(row.read('strength', proseCell), ''),
    maker: ifBlank(row.read('maker', proseCell), ''),
    packing: ifBlank(row.read('packing', proseCell), ''),
    unit: row.read('unit', labelCell)?.toLowerCase(),
    pack_size: row.read('pack_size', wholeCell) || undefined,
    base_unit: row.read('base_unit', labelCell)?.toLowerCase(),
    min_order_qty: minimum === undefined ? undefined : minimum || 1,
    in_stock: ifBlank(row.read('in_stock', stockCell), true),
    rx: ifBlank(row.read('rx', rxCell), false),
  };
  const given = Object.fromEntries(Object.entries(read).filter(([, value]) => value !== undefined));
  return { row: row.number, given, problems: row.problems };
}

export function readPriceList(layout: Layout<Field>): PriceList {
  const { rows, skipped } = rowsOf(layout);
  // A lone cell is a group heading, unless it reads like a medicine whose price was left out.
  const isUnpriced = ({ text }: SkippedRow) => STRENGTH.test(text);
  const unpriced = skipped
    .filter(isUnpriced)
    .map(({ row, text }): PriceRow => ({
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
