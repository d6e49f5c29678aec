import { t } from '@lingui/core/macro';

import { formatMoney, formatNumber } from '@/lib/format';
import type { RowProblem } from '@/lib/sheets/rows';
import { type FileProblem, SheetError } from '@/lib/sheets/sheet';
import { LIMITS } from '@contracts/limits';

const megabytes = (bytes: number) => bytes / 1024 / 1024;

export function describeFileError(error: unknown): string {
  if (!(error instanceof SheetError)) return t`Couldn't open this file. Try again.`;
  const { code, row = 1 } = error;
  const size = megabytes(LIMITS.importBytes);
  const unpackedSize = megabytes(LIMITS.importUnpackedBytes);
  const rows = formatNumber(LIMITS.importRows);
  const sentences: Record<FileProblem, string> = {
    empty: t`This file is empty.`,
    too_large: t`A file can be at most ${size} MB. Remove its pictures, or split it.`,
    too_large_unpacked: t`This workbook unpacks to more than ${unpackedSize} MB. Copy the table into a new file.`,
    too_many_rows: t`A file can have at most ${rows} rows. Split it and import each part.`,
    too_many_cells: t`This workbook has cells far outside its table. Copy the table into a new file.`,
    old_excel: t`This is an old .xls file, or it has a password. Save it as .xlsx with no password.`,
    not_a_sheet: t`This file is damaged, or isn't an Excel workbook. Save it again as .xlsx or .csv.`,
    not_unicode: t`This file isn't .xlsx or UTF-8 text. In Excel, save it as .xlsx or as CSV UTF-8.`,
    open_quote: t`A quotation mark in row ${row} is out of place. Remove it, or save the file as .xlsx.`,
  };
  return sentences[code];
}

const atMost = (most: string) => t`The most allowed is ${most}.`;

function tooLong(length: number) {
  const most = formatNumber(length);
  return t`It is longer than ${most} characters.`;
}

/** Each sentence is given what the cell held, and follows the name of its column. */
export type ProblemWords<Code extends string> = Record<Code, (text: string) => string>;

export const ROW_PROBLEM_WORDS: ProblemWords<RowProblem> = {
  missing: () => t`The cell is empty.`,
  extra_cells: () => t`This row has more cells than the header. A comma may have split a name or a price.`,
  not_money: (text) => t`“${text}” is not an amount in whole đồng.`,
  not_whole: (text) => t`“${text}” is not a whole number.`,
  not_yes_no: (text) => t`Can't tell whether “${text}” means yes or no.`,
  not_day: (text) => t`“${text}” is not a date such as 31/03/2028.`,
  price_too_high: () => atMost(formatMoney(LIMITS.unitPrice)),
  quantity_too_high: () => atMost(formatNumber(LIMITS.quantity)),
  name_too_long: () => tooLong(LIMITS.nameLength),
  text_too_long: () => tooLong(LIMITS.textLength),
  became_number: (text) =>
    t`The spreadsheet turned it into the number ${text}. Format the column as text and enter it again.`,
  formula_error: (text) => t`Its formula gives the error ${text}.`,
};
