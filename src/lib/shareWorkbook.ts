import { shareFile } from './files';
import type { NamedSheet } from './sheets/writeWorkbook';

const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Hands the user an .xlsx file. The first row of each sheet is its header. */
export async function shareWorkbook(fileNameWithoutEnding: string, sheets: NamedSheet[]) {
  const { writeWorkbook } = await import('./sheets/fileFormats');
  await shareFile(`${fileNameWithoutEnding}.xlsx`, await writeWorkbook(sheets), XLSX_TYPE);
}
