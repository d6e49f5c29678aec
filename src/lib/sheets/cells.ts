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

const SCIENTIFIC = /^\d([.,]\d+e\+?|e\+)\d+$/i;
const FORMULA_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!)$/;
const YES = ['co', 'x', '1', 'yes', 'y', 'true', 'dung'];
const NO = ['khong', 'ko', '0', 'no', 'n', 'false', 'sai'];

const textUpTo =
  (most: number, tooLong: CellProblem): CellReader<string> =>
  (cell) => {
    const value = String(cell);
    if (FORMULA_ERROR.test(value)) return { problem: 'formula_error' };
    return value.length > most ? { problem: tooLong } : { value };
  };

export const labelCell = textUpTo(LIMITS.nameLength, 'name_too_long');
export const proseCell = textUpTo(LIMITS.textLength, 'text_too_long');

// A number cell is never read as text, where 1.234 would pass for a thousand and more.
const wholeUpTo =
  (
    most: number,
    readTyped: (typed: string) => Reading<number>,
    [unreadable, tooHigh]: [CellProblem, CellProblem],
  ): CellReader<number> =>
  (cell) => {
    const value = typeof cell === 'number' ? cell : readTyped(cell).value;
    if (value === undefined || !Number.isInteger(value) || value < 0) return { problem: unreadable };
    return value > most ? { problem: tooHigh } : { value };
  };

export const moneyCell = wholeUpTo(LIMITS.unitPrice, readMoney, ['not_money', 'price_too_high']);
export const wholeCell = wholeUpTo(LIMITS.quantity, readWhole, ['not_whole', 'quantity_too_high']);

/** Yes or no in either language, and the column's own words for them. */
export function yesNoCell(words: { yes: string[]; no: string[] } = { yes: [], no: [] }): CellReader<boolean> {
  const [yes, no] = [YES.concat(words.yes.map(fold)), NO.concat(words.no.map(fold))];
  return (cell) => {
    const word = fold(
      String(cell)
        .replace(/^[✓✔☑]/, 'x')
        .replace(/^-/, 'minus '),
    ).replace(/\.0+$/, '');
    if (yes.includes(word)) return { value: true };
    return no.includes(word) ? { value: false } : { problem: 'not_yes_no' };
  };
}

/** A code or registration number. Once a spreadsheet has made it 8.93E+12, its digits are gone. */
export const codeCell: CellReader<string> = (cell) => {
  const isRounded = typeof cell === 'number' ? cell >= 1e15 : SCIENTIFIC.test(cell);
  return isRounded ? { problem: 'became_number' } : labelCell(String(cell).replace(/^'(?=\d)/, ''));
};

/** Also puts back the leading zeros that a spreadsheet drops, where the check digit agrees. */
export const barcodeCell: CellReader<string> = (cell) => {
  const padded = String(cell).padStart(12, '0');
  return typeof cell === 'number' && cell >= 1e8 && isGtin(padded) ? { value: padded } : codeCell(cell);
};

/** A day, written day first, perhaps with a time after it. */
export const dayCell: CellReader<string> = (cell) => {
  const { value } = readDay(String(cell).replace(/[ T]\d\d?:\d\d(:\d\d)?$/, ''));
  return value ? { value } : { problem: 'not_day' };
};
