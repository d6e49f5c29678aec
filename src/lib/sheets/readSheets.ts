import { LIMITS } from '@contracts/limits';

import { readCsv } from './readCsv';
import { readXlsx } from './readXlsx';
import { checkFileSize, isFilled, type Sheet, SheetError } from './sheet';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
/** An .xls file, and also any workbook locked with a password. */
const OLD_EXCEL = [0xd0, 0xcf, 0x11, 0xe0];

const HEADER = 1;

const filledRows = ({ rows }: Sheet) => rows.filter((row) => row.some(isFilled)).length;

/** The sheets of an .xlsx or .csv file that hold anything. Throws a `SheetError`. */
export async function readSheets(bytes: Uint8Array): Promise<[Sheet, ...Sheet[]]> {
  const startsWith = (signature: number[]) => signature.every((byte, place) => bytes[place] === byte);
  checkFileSize(bytes.length);
  if (startsWith(OLD_EXCEL)) throw new SheetError('old_excel');

  const sheets = startsWith(ZIP) ? await readXlsx(bytes) : [{ name: '', rows: readCsv(bytes) }];
  if (sheets.some((sheet) => filledRows(sheet) > HEADER + LIMITS.importRows))
    throw new SheetError('too_many_rows');
  const [first, ...others] = sheets.filter(filledRows);
  if (!first) throw new SheetError('empty');
  return [first, ...others];
}
