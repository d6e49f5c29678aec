import { LIMITS } from '@contracts/limits';
import { isGtin } from '@rules/barcode';
import { fold } from '@rules/text';

import { readDay } from '../typed/dates';
import { readMoney, readWhole } from '../typed/numbers';
import type { Reading } from '../typed/reading';

export type CellProblem =
  | 'not_money'
  | 'not_whole'
  | 'not_yes_no'
  | 'not_day'
  | 'price_too_high'
  | 'quantity_too_high'
  | 'name_too_long'
  | 'text_too_long'
  | 'became_number'
  | 'formula_error';

/** Reads a cell that isn't blank. */
export type CellReader<Value, Code extends string = CellProblem> = (
  cell: string | number,
) => { value: Value; problem?: undefined } | { value?: undefined; problem: Code };

const SCIENTIFIC_NOTATION = /^\d([.,]\d+e\+?|e\+)\d+$/i;
const FORMULA_ERROR = /^#(N\/A|NAME\?|DIV\/0!|(REF|VALUE|NUM|NULL|SPILL|CALC|ERROR)!)$/;
/** Spreadsheets keep 15 significant digits. */
const MIN_ROUNDED_INTEGER = 1e15;
const TRUE_VALUES = ['co', 'x', '1', 'yes', 'y', 'true', 'dung'];
const FALSE_VALUES = ['khong', 'ko', '0', 'no', 'n', 'false', 'sai'];

function createTextReader(maxLength: number, tooLongProblem: CellProblem): CellReader<string> {
  return (cell) => {
    const value = String(cell);
    if (FORMULA_ERROR.test(value)) return { problem: 'formula_error' };
    return value.length > maxLength ? { problem: tooLongProblem } : { value };
  };
}

export const readLabelCell = createTextReader(LIMITS.nameLength, 'name_too_long');
export const readTextCell = createTextReader(LIMITS.textLength, 'text_too_long');

/** Only text goes through `parseText`, which would read the numeric cell 1.234 as 1234. */
function createIntegerReader(
  maxValue: number,
  parseText: (text: string) => Reading<number>,
  problems: { invalid: CellProblem; tooHigh: CellProblem },
): CellReader<number> {
  return (cell) => {
    // CSV exporters write the integer 5 as "5.0".
    const value = typeof cell === 'number' ? cell : parseText(cell.replace(/^(\d+)\.0$/, '$1')).value;
    if (value === undefined || !Number.isInteger(value) || value < 0) return { problem: problems.invalid };
    return value > maxValue ? { problem: problems.tooHigh } : { value };
  };
}

export const readMoneyCell = createIntegerReader(LIMITS.unitPrice, readMoney, {
  invalid: 'not_money',
  tooHigh: 'price_too_high',
});
export const readQuantityCell = createIntegerReader(LIMITS.quantity, readWhole, {
  invalid: 'not_whole',
  tooHigh: 'quantity_too_high',
});

/** Accepts yes and no in both languages, plus the column's own `trueLabels` and `falseLabels`. */
export function createBooleanReader(
  trueLabels: string[] = [],
  falseLabels: string[] = [],
): CellReader<boolean> {
  const trueValues = [...TRUE_VALUES, ...trueLabels.map(fold)];
  const falseValues = [...FALSE_VALUES, ...falseLabels.map(fold)];
  return (cell) => {
    const text = String(cell);
    // `fold` removes symbols, so a check mark and the sign of -1 are tested first.
    if (/^[✓✔☑]/.test(text)) return { value: true };
    if (text.startsWith('-')) return { problem: 'not_yes_no' };

    const folded = fold(text).replace(/\.0+$/, '');
    if (trueValues.includes(folded)) return { value: true };
    return falseValues.includes(folded) ? { value: false } : { problem: 'not_yes_no' };
  };
}

export const readPrescriptionCell = createBooleanReader(
  ['kê đơn', 'thuốc kê đơn', 'rx', 'etc'],
  ['không kê đơn', 'thuốc không kê đơn', 'otc'],
);

/** An identifier. Once a spreadsheet has rounded it to 8.93E+12, its digits can't be recovered. */
export const readCodeCell: CellReader<string> = (cell) => {
  const isRounded = typeof cell === 'number' ? cell >= MIN_ROUNDED_INTEGER : SCIENTIFIC_NOTATION.test(cell);
  return isRounded ? { problem: 'became_number' } : readLabelCell(String(cell).replace(/^'(?=\d)/, ''));
};

/** Removes the group separators and zero decimals that a number format adds: "893,100,166,124.00". */
const stripNumberFormat = (cell: string | number) => String(cell).replace(/[.,]00?$|[., ]/g, '');

/** Current registration numbers have 12 digits, so spreadsheets format them as numbers. */
export const readRegistrationCell: CellReader<string> = (cell) => {
  const digits = stripNumberFormat(cell);
  return /^\d{12}$/.test(digits) ? { value: digits } : readCodeCell(cell);
};

/** Undoes number formatting, including dropped leading zeros, if the result is a valid GTIN. */
export const readBarcodeCell: CellReader<string> = (cell) => {
  const digits = stripNumberFormat(cell);
  const gtin = /^[1-9]\d{9,10}$/.test(digits) ? digits.padStart(12, '0') : digits;
  return isGtin(gtin) ? { value: gtin } : readCodeCell(cell);
};

/** A day-first date. A trailing time is ignored. */
export const readDayCell: CellReader<string> = (cell) => {
  const { value } = readDay(String(cell).replace(/[ T]\d\d?:\d\d(:\d\d)?( ?(AM|PM|SA|CH))?$/i, ''));
  return value ? { value } : { problem: 'not_day' };
};
