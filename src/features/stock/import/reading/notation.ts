import { type CellProblem, type CellReader, readDayCell } from '@/lib/sheets/cells';
import type { Cell } from '@/lib/sheets/sheet';
import { readMoney, readWhole } from '@/lib/typed/numbers';
import { LIMITS } from '@contracts/limits';

import type { Fault } from './fields';

// A cell alone can't say what 1.250 or 02/07/2029 means. The rest of the file often can.

export type Reader<Value> = CellReader<Value, Fault | CellProblem>;

const DECIMAL = /^(\d+|[1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*(?!\2))([.,])(\d+)$/;
const THOUSANDS_OR_DECIMAL = /^[1-9]\d{0,2}([.,])\d{3}$/;
const SURELY_THOUSANDS = /^[1-9]\d{0,2}([.,])\d{3}[.,]\d/;
const MINUS = /^[-−] ?(.*)$|^\((.*)\)$/;

const texts = (cells: Cell[]) => cells.filter((cell) => typeof cell === 'string');
const unsigned = (text: string) => text.replace(MINUS, '$1$2');

/** Readers of numbers that may be negative or have decimals, by the marks that the file's `prices` and `others` use. */
export function numberReaders(prices: Cell[], others: Cell[]) {
  const all = texts([...prices, ...others]).map(unsigned);
  const decimalMarks = new Set(
    all.map((text) => !THOUSANDS_OR_DECIMAL.test(text) && DECIMAL.exec(text)?.[3]),
  );
  const thousandMarks = new Set([
    ...all.map((text) => SURELY_THOUSANDS.exec(text)?.[1]),
    ...texts(prices).map((text) => THOUSANDS_OR_DECIMAL.exec(text)?.[1]),
  ]);

  function readText(text: string, isMoney: boolean): ReturnType<Reader<number>> {
    const mark = THOUSANDS_OR_DECIMAL.exec(text)?.[1];
    const isThousands = mark && (!decimalMarks.has(mark) || (isMoney && text.endsWith('0')));
    if (mark && !isThousands && (thousandMarks.has(mark) || text.endsWith('0')))
      return { problem: 'unclear_number' };

    const [, whole, , , fraction] = DECIMAL.exec(text) ?? [];
    if (whole && !isThousands) return { value: Number(`${whole.replace(/\D/g, '')}.${fraction}`) };
    const { value } = (isMoney ? readMoney : readWhole)(text);
    return value === undefined ? { problem: 'not_number' } : { value };
  }

  const reader =
    (isMoney: boolean): Reader<number> =>
    (cell) => {
      // An accountant's lone dash is zero.
      const read =
        typeof cell === 'number' ? { value: Math.abs(cell) } : readText(unsigned(cell) || '0', isMoney);
      if (read.value === undefined) return read;
      if (read.value > (isMoney ? LIMITS.unitPrice : LIMITS.quantity))
        return { problem: isMoney ? 'price_too_high' : 'quantity_too_high' };
      if (read.value === 0 || !MINUS.test(String(cell))) return { value: read.value };
      return isMoney ? { problem: 'not_money' } : { value: -read.value };
    };
  return { money: reader(true), count: reader(false) };
}

const TWO_NUMBERS_AND_YEAR = /^(\d\d?)[-./](\d\d?)[-./]\d/;
const MONTHS = 12;

const numbersOf = (cell: Cell) => TWO_NUMBERS_AND_YEAR.exec(String(cell))?.slice(1).map(Number) ?? [];

/** Day first, and none of the doubtful ones where the file's `dates` show that it puts the month first. */
export function dayReader(dates: Cell[]): Reader<string> {
  const pairs = texts(dates).map(numbersOf);
  const isMonthFirst =
    pairs.some(([, second = 0]) => second > MONTHS) && !pairs.some(([first = 0]) => first > MONTHS);
  return (cell) => {
    const [first, second] = numbersOf(cell);
    return isMonthFirst && first !== second ? { problem: 'month_first' } : readDayCell(cell);
  };
}
