import { readWhole } from '@/lib/typed/numbers';
import { LIMITS } from '@contracts/limits';
import { fold } from '@rules/text';

import { MEASURE, NUMBER } from './terms';
import { LAST_COLON, tidyLine } from './tidyLine';

export interface ListLine {
  /** The line as she wrote it. */
  text: string;
  /** Folded, without the bullet and the quantity. */
  name: string;
  qty?: number;
  unit?: string;
  /** A strength could stand where the quantity does: `efferalgan: 500`, `hapacol 250 gói`. */
  mayBeStrength?: boolean;
  /** A last number that is taken for a strength and may be the quantity. She is asked. */
  doubtful?: number;
}

const OUTER_UNITS = ['thùng', 'hộp', 'bịch', 'túi', 'chai', 'lọ', 'tuýp', 'hũ', 'cuộn', 'cái'];
const INNER_UNITS = ['vỉ', 'gói', 'ống', 'miếng', 'viên'];
const asTyped = (units: string[]) => units.map((unit) => [fold(unit), unit] as const);

/** Of several counts on a line, the one earliest here is the quantity. `24h` may be part of a name. */
const UNIT_BY_WORD = new Map([
  ...asTyped(OUTER_UNITS),
  ['tube', 'tuýp'],
  ['h', 'hộp'],
  ...asTyped(INNER_UNITS),
  ['v', 'viên'],
]);
const UNIT_WORDS = [...UNIT_BY_WORD.keys()];

const TIMES = 'x|(?:sl|so luong)(?: x)?';
const DOSE_FORM = 'sui|nen|nang|ngam|bao|bot';
/** A number that is no measure, with any "times" before it and any unit after it. */
const COUNT = new RegExp(
  `(?:\\b(${TIMES}) ?|(?<![\\w.]))(${NUMBER})(?: ?(${UNIT_WORDS.join('|')})(?! (?:${DOSE_FORM})\\b))?(?![\\w.]| (?:${MEASURE})\\b)`,
  'g',
);
/** `5mg 10` ends in a quantity, while `5mg/10` ends in a second strength. */
const COUNT_AFTER_STRENGTH = new RegExp(`\\d ?(?:${MEASURE}|%)\\s+\\d+$`, 'i');

const isMarked = ([, times, , unit]: RegExpMatchArray) => Boolean(times ?? unit);

/** A bare `x5` comes before any unit. */
const rankOf = ([, , , unit = '']: RegExpMatchArray) => UNIT_WORDS.indexOf(unit);

function quantityOf(digits = '') {
  const qty = readWhole(digits).value;
  return qty && qty <= LIMITS.quantity ? qty : undefined;
}

function readLine(text: string): ListLine {
  const plain = tidyLine(text.slice(0, LIMITS.nameLength));
  // Cutting a line short could cut its quantity short too.
  if (Math.max(text.length, plain.length) > LIMITS.nameLength)
    return { text, name: plain.slice(0, LIMITS.nameLength) };

  const counts = [...plain.matchAll(COUNT)];
  const first = counts.find((count) => count.index === 0 && !isMarked(count));
  const last = counts.find((count) => count.index + count[0].length === plain.length);
  const [marked] = counts.filter(isMarked).sort((a, b) => rankOf(a) - rankOf(b) || b.index - a.index);
  const count = marked ?? (COUNT_AFTER_STRENGTH.test(text) ? last : first);
  if (!count) return { text, name: plain, doubtful: quantityOf(last?.[2]) };

  const [whole, times, digits, unitWord = ''] = count;
  const unit = UNIT_BY_WORD.get(unitWord);
  // Beside a quantity, a bare first number only numbers the line.
  const nameStart = first?.[0].length ?? 0;
  return {
    text,
    name: fold(`${plain.slice(nameStart, count.index)} ${plain.slice(count.index + whole.length)}`),
    qty: quantityOf(digits),
    unit,
    mayBeStrength: times ? times === 'x' && LAST_COLON.test(text) : !unit || INNER_UNITS.includes(unit),
  };
}

export const linesIn = (list: string) =>
  list
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean);

/** One result for each line that isn't blank. */
export const readList = (list: string) => linesIn(list).map(readLine);
