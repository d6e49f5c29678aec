import { strFromU8, strToU8, type Unzipped, unzipSync, zipSync } from 'fflate';
import readXlsxFile, { type CellValue } from 'read-excel-file/universal';

import { LIMITS } from '@contracts/limits';

import { type Cell, checkRowCount, type Sheet, SheetError, tidyText } from './sheet';

const MAX_GRID_CELLS = 15_000_000;
const EXCEL_DIGITS = 15;
const ROW_TAG = /[<:]row\s[^<>]{0,400}?\br\s*=\s*["']([^"'<>]*)/g;
const FILLED_CELL_TAG = /[<:]c\s[^<>]{0,200}?\br\s*=\s*["']([A-Za-z]+)(\d+)["'][^<>/]{0,200}>/g;
const ERROR_TYPE_ATTRIBUTE = /\st=["']e["'](?=[^<>]{0,200}>)/g;

function unpack(bytes: Uint8Array): Unzipped {
  let unpackedBytes = 0;
  return unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > LIMITS.importUnpackedBytes) throw new SheetError('too_large_unpacked');
      return true;
    },
  });
}

const columnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

/** read-excel-file allocates a dense grid up to the last cell, so one distant cell can exhaust memory. */
function countGridCells(xml: string) {
  let lastRow = 0;
  for (const [, row] of xml.matchAll(ROW_TAG)) lastRow = Math.max(lastRow, Number(row));

  let filledRowCount = 0;
  let lastFilledRow = 0;
  let lastFilledColumn = 0;
  for (const [, letters = '', row] of xml.matchAll(FILLED_CELL_TAG)) {
    lastFilledColumn = Math.max(lastFilledColumn, columnNumber(letters));
    if (Number(row) <= lastFilledRow) continue;
    lastFilledRow = Number(row);
    filledRowCount += 1;
    checkRowCount(filledRowCount);
  }
  return lastRow + lastFilledRow * lastFilledColumn;
}

/** Checks the size limits before the slow parse, and rewrites the archive for read-excel-file. */
function prepareWorkbook(bytes: Uint8Array) {
  const entries = unpack(bytes);
  let cellCount = 0;
  for (const [name, content] of Object.entries(entries)) {
    const xml = strFromU8(content);
    cellCount += countGridCells(xml);
    if (Number.isNaN(cellCount) || cellCount > MAX_GRID_CELLS) throw new SheetError('too_many_cells');
    // read-excel-file returns null for an error cell. As a string, "#N/A" is reported instead of read as blank.
    entries[name] = strToU8(xml.replace(ERROR_TYPE_ATTRIBUTE, ' t="str"'));
  }
  // It inflates large entries in a Worker, which Hermes lacks, so they are stored uncompressed.
  return zipSync(entries, { level: 0 });
}

function toCell(value: CellValue | null): Cell {
  if (value === null) return null;
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? String(value);
  if (typeof value !== 'number') return tidyText(String(value)) || null;
  // A formula leaves 46200.00000000001 where Excel shows, and means, 46200.
  return Number.isInteger(value) ? value : Number(value.toPrecision(EXCEL_DIGITS));
}

export async function readXlsx(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const sheets = await readXlsxFile(prepareWorkbook(bytes));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(toCell)) }));
  } catch (error) {
    throw error instanceof SheetError ? error : new SheetError('not_a_sheet');
  }
}
