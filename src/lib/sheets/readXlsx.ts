import { strFromU8, type Unzipped, unzipSync, zipSync } from 'fflate';
import readXlsxFile, { type CellValue } from 'read-excel-file/universal';

import { LIMITS } from '@contracts/limits';

import { type Cell, MOST_ROWS, type Sheet, SheetError, tidyText } from './sheet';

const MOST_CELLS = 15_000_000;
const EXCEL_DIGITS = 15;
const ROW_TAG = /[<:]row\s[^<>]{0,400}?\br\s*=\s*["']([^"'<>]*)/g;
const FILLED_CELL_TAG = /[<:]c\s[^<>]{0,200}?\br\s*=\s*["']([A-Za-z]+)(\d+)["'][^<>/]{0,200}>/g;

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

/** The reader fills every gap up to the farthest cell, so one stray cell could take all the memory. */
function gridSize(xml: string) {
  let [rows, filledRows, filledColumns] = [0, 0, 0];
  for (const [, row] of xml.matchAll(ROW_TAG)) rows = Math.max(rows, Number(row));
  for (const [, letters = '', row] of xml.matchAll(FILLED_CELL_TAG)) {
    filledRows = Math.max(filledRows, Number(row));
    filledColumns = Math.max(filledColumns, columnNumber(letters));
    if (filledRows > MOST_ROWS) throw new SheetError('too_many_rows');
  }
  return rows + filledRows * filledColumns;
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
    const parts = unpack(bytes);
    const cells = Object.values(parts).reduce((sum, part) => sum + gridSize(strFromU8(part)), 0);
    if (!(cells <= MOST_CELLS)) throw new SheetError('too_many_cells');

    // The reader hands large compressed parts to a Worker, which a phone lacks.
    const sheets = await readXlsxFile(zipSync(parts, { level: 0 }));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(toCell)) }));
  } catch (error) {
    throw error instanceof SheetError ? error : new SheetError('not_a_sheet');
  }
}
