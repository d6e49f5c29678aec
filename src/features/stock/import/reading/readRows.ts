import {
  createBooleanReader,
  readBarcodeCell,
  readCodeCell,
  readLabelCell,
  readPrescriptionCell,
  readRegistrationCell,
  readTextCell,
} from '@/lib/sheets/cells';
import { fieldsOf, headerOf, type Layout } from '@/lib/sheets/layout';
import { rowsOf, type SheetRow } from '@/lib/sheets/rows';
import { isFilled } from '@/lib/sheets/sheet';
import { isGtin } from '@rules/barcode';
import { foldWithoutSpaces } from '@rules/text';

import type { Fault, ProductField } from './fields';
import { dayReader, numberReaders, type Reader } from './notation';

type Row = SheetRow<ProductField, Fault>;

const readBooleanCell = createBooleanReader();

/** Below this, a price with decimals (12,5) is more likely thousands than a divided pack price (333.33). */
const LOWEST_FRACTIONAL_PRICE = 100;

/** Finds KiotViet's `Lô 1`, `Hạn sử dụng 1`, `Tồn 1`, `Lô 2`, ... A missing expiry column is -1, which reads as blank. */
function findNumberedLotColumns(layout: Layout<ProductField>) {
  const headings = headerOf(layout).map((cell) => foldWithoutSpaces(String(cell)));
  return headings.flatMap((heading, columnIndex) => {
    const suffix = /^ton(\d+)$/.exec(heading)?.[1];
    if (!suffix || !headings.includes(`lo${suffix}`)) return [];
    return [
      {
        lot_no: headings.indexOf(`lo${suffix}`),
        expiry: headings.indexOf(`hansudung${suffix}`),
        stock: columnIndex,
      },
    ];
  });
}

function readDescription(row: Row) {
  const code = row.read('code', readCodeCell);
  const codeAsBarcode = code && row.read('code', readBarcodeCell);
  return {
    code,
    name: row.read('name', readLabelCell),
    unit: row.read('unit', readLabelCell)?.toLowerCase(),
    barcode:
      row.read('barcode', readBarcodeCell) ?? (codeAsBarcode && isGtin(codeAsBarcode) ? codeAsBarcode : null),
    ingredient: row.read('ingredient', readTextCell),
    strength: row.read('strength', readTextCell),
    maker: row.read('maker', readTextCell),
    reg_no: row.read('reg_no', readRegistrationCell),
    group: row.read('group', readLabelCell),
    is_medicine: row.read('is_medicine', readBooleanCell),
    active: row.read('active', readBooleanCell),
    base_code: row.read('base_code', readCodeCell),
  };
}

/** Every row's cells as values. A row is a product, one more of its lots, or one of its packs. */
export function readRows(layout: Layout<ProductField>) {
  const { columns } = layout;
  const { rows, skipped } = rowsOf<ProductField, Fault>(layout, Math.min(2, fieldsOf(columns).length));
  const numberedColumns = findNumberedLotColumns(layout);
  const lotColumns = numberedColumns.length ? numberedColumns : [columns];
  const cellsOf = (...wanted: (number | undefined)[]) =>
    wanted.flatMap((column) => rows.map(({ cells }) => cells[column ?? -1] ?? null).filter(isFilled));

  const { money, count } = numberReaders(
    cellsOf(columns.sell_price),
    cellsOf(columns.cost, columns.stock, columns.pack_size, ...numberedColumns.map(({ stock }) => stock)),
  );
  const day = dayReader(cellsOf(...lotColumns.map(({ expiry }) => expiry)));
  const price: Reader<number> = (cell) => {
    const read = money(cell);
    return read.value && read.value % 1 && read.value < LOWEST_FRACTIONAL_PRICE
      ? { problem: 'not_money' }
      : read;
  };
  const size: Reader<number> = (cell) => {
    const read = count(cell);
    return read.value && (read.value % 1 || read.value < 0) ? { problem: 'not_whole' } : read;
  };
  // Only an estimate, so "---" and "> 90 ngày" give none and are no problem.
  const days: Reader<number> = (cell) => ({
    value: count(String(cell).replace(/ ?(ngày|days?)$/i, '')).value ?? 0,
  });
  // People mark the prescription medicines and leave the rest blank. A column with no mark at all says nothing.
  const blankRx = cellsOf(columns.rx).length ? false : undefined;

  const readRow = (row: Row) => ({
    row: row.number,
    problems: row.problems,
    ...readDescription(row),
    rx: row.read('rx', readPrescriptionCell),
    sell_price: row.read('sell_price', price) || null,
    cost: row.read('cost', money),
    min_stock: row.read('min_stock', count),
    pack_size: row.read('pack_size', size) || null,
    days_left: row.read('days_left', days),
    total: numberedColumns.length ? row.read('stock', count) : null,
    lots: lotColumns
      .map(({ lot_no, expiry, stock }) => ({
        lot_no: row.read('lot_no', readCodeCell, lot_no) ?? null,
        expiry: row.read('expiry', day, expiry) ?? null,
        qty: row.read('stock', count, stock) ?? 0,
      }))
      .filter(({ qty }) => qty !== 0),
  });
  return { rows: rows.map(readRow), skipped, blankRx };
}

export type ProductRow = ReturnType<typeof readRows>['rows'][number];
