import { readCsv } from './readCsv';
import { readXlsx } from './readXlsx';
import { checkFileSize, checkRowCount, isFilled, type Sheet, SheetError } from './sheet';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
/** An .xls file, and also any workbook locked with a password. */
const OLD_EXCEL = [0xd0, 0xcf, 0x11, 0xe0];

const hasSignature = (bytes: Uint8Array, signature: number[]) =>
  signature.every((byte, index) => bytes[index] === byte);

const countFilledRows = ({ rows }: Sheet) => rows.filter((row) => row.some(isFilled)).length;

/** Returns the non-empty sheets of an .xlsx or .csv file. Throws a `SheetError`. */
export async function readSheets(bytes: Uint8Array): Promise<[Sheet, ...Sheet[]]> {
  checkFileSize(bytes.length);
  if (hasSignature(bytes, OLD_EXCEL)) throw new SheetError('old_excel');

  const sheets = hasSignature(bytes, ZIP) ? await readXlsx(bytes) : [{ name: '', rows: readCsv(bytes) }];
  for (const sheet of sheets) checkRowCount(countFilledRows(sheet));
  const [first, ...others] = sheets.filter((sheet) => countFilledRows(sheet) > 0);
  if (!first) throw new SheetError('empty');
  return [first, ...others];
}
