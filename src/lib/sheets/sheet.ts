import { LIMITS } from '@contracts/limits';

/** Text is trimmed and never empty. A date is its day, as `2028-03-31`. */
export type Cell = string | number | null;

/** `rows[0]` is the row that a spreadsheet shows as 1. */
export type Sheet = { name: string; rows: Cell[][] };

export type FileProblem =
  | 'empty'
  | 'too_large'
  | 'too_large_unpacked'
  | 'too_many_rows'
  | 'too_many_cells'
  | 'old_excel'
  | 'not_a_sheet'
  | 'not_unicode'
  | 'open_quote';

const FILE_LIMITS: Partial<Record<FileProblem, number>> = {
  too_large: LIMITS.importBytes,
  too_large_unpacked: LIMITS.importUnpackedBytes,
  too_many_rows: LIMITS.importRows,
};

/** The whole file can't be read. */
export class SheetError extends Error {
  constructor(
    readonly code: FileProblem,
    readonly row?: number,
  ) {
    super(code);
  }

  get limit() {
    return FILE_LIMITS[this.code];
  }
}

export function checkFileSize(bytes: number) {
  if (bytes > LIMITS.importBytes) throw new SheetError('too_large');
}

/** `filledRowCount` includes the header row. */
export function checkRowCount(filledRowCount: number) {
  if (filledRowCount - 1 > LIMITS.importRows) throw new SheetError('too_many_rows');
}

/** How far down the header may be, under titles and notes. */
export const HEADER_DEPTH = 50;
export const MOST_ROWS = HEADER_DEPTH + LIMITS.importRows;

const INVISIBLE = /[\u0000-\u0008\u000e-\u001f\u007f\u00ad\u200b-\u200f\ufeff]|\p{Surrogate}/gu;

export const tidyText = (text: string) => text.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim().normalize();

export const isFilled = (cell: Cell | undefined) => cell !== null && cell !== undefined;
