import { readWhole } from '@/lib/typed/numbers';
import { LIMITS } from '@contracts/limits';
import { fold } from '@rules/text';

import { MEASURE, plainText } from './terms';

export interface ListLine {
  /** The line as she wrote it. */
  text: string;
  /** Folded, without the bullet and the quantity. */
  name: string;
  qty?: number;
  unit?: string;
  /** The quantity is a bare number after a colon or a tab, where a strength could stand as well. */
  bare?: true;
  /** A last number that may be a strength or a quantity. It stays in the name, and she is asked. */
  doubtful?: number;
}

/** Outer packs first: of several counts on a line, the outermost is the quantity and the rest is packing. */
const UNITS = 'thùng hộp bịch túi chai lọ tuýp hũ cuộn bộ cái vỉ gói ống miếng viên'.split(' ');
const SHORT_UNITS = { h: 'hộp', box: 'hộp', boxes: 'hộp', tube: 'tuýp', typ: 'tuýp', v: 'viên' };
const UNIT_BY_WORD = new Map([
  ...UNITS.map((unit) => [fold(unit), unit] as const),
  ...Object.entries(SHORT_UNITS),
]);

const UNIT = [...UNIT_BY_WORD.keys()].join('|');
const NUMBER = '\\d+(?:\\.\\d+)*';

const BULLET = /^[\s\-–—+*•·]*(?:\(?\d{1,3}\s?(?:[)/:\-–]\s|\.(?!\d)|[)/](?!\d)))?/;
const TIMES_SIGN = /[×*](?=\s*\d)/g;
const LAST_COLON = /[:=\t](?= *\d[\d.,]*$)/;
/** After a strength, a dash or comma sets off the quantity. Without one it may set off the strength. */
const DASH_AFTER_FIGURE = /(\d\D*)(?: [-–]|,) (?=\d+$)/;
const POLITE_END = /\s(?:ạ|nhé|nhe|nha|nhá)(?=[\s.!]|$)/gi;
const POLITE_START = /^(?:(?:cho|gui) (?:em|chi|anh|minh|toi) |(?:lay|them|dat|mua) )+/;

/** `hộp 10 vỉ x 10 viên` describes the pack, also after a number: that one may be a strength. */
const PACKING = /\b(?:hop|h|lo|chai|vi) \d+ ?(?:vi|vien|v|goi|ong)\b(?: x ?\d+ ?(?:vien|v)\b)?/g;
const COUNTED = new RegExp(
  `(?:\\b(x|(?:sl|so luong)(?: x)?) ?|(?<![\\w.]))(${NUMBER})(?: ?(${UNIT}))?(?![\\w.]| (?:${MEASURE})\\b)`,
  'g',
);
const AFTER_STRENGTH = new RegExp(`\\d ?(?:${MEASURE}) $`);
const TIMES_A_MEASURE = new RegExp(`\\bx(?= ?${NUMBER} ?(?:${MEASURE})\\b)`, 'g');
const GLUED_TIMES = new RegExp(`(\\d(?:${MEASURE})?)x(?= ?\\d)`, 'g');

function tidied(text: string) {
  const marked = text
    .normalize()
    .replace(BULLET, '')
    .replace(POLITE_END, '')
    .replace(TIMES_SIGN, ' x ')
    .replace(LAST_COLON, ' x ')
    .replace(DASH_AFTER_FIGURE, '$1 x ');
  return fold(
    plainText(marked)
      .replace(GLUED_TIMES, '$1 x')
      .replace(TIMES_A_MEASURE, '')
      .replace(POLITE_START, '')
      .replace(/^(\d+) ?x /, 'x $1 ')
      .replace(PACKING, ''),
  );
}

/** Smaller is surer. `24h` may be part of a name, so a unit in full outranks its short form. */
function doubtOf([, times, , word]: RegExpMatchArray) {
  if (!word) return times ? UNITS.indexOf('vỉ') - 0.25 : Infinity;
  return UNITS.indexOf(UNIT_BY_WORD.get(word) ?? '') + (word.length === 1 ? UNITS.indexOf('vỉ') : 0);
}

function quantityOf(digits = '') {
  const qty = readWhole(digits).value;
  return qty && qty <= LIMITS.quantity ? qty : undefined;
}

function readLine(text: string): ListLine {
  const plain = tidied(text.slice(0, LIMITS.nameLength)).slice(0, LIMITS.nameLength);
  const numbers = [...plain.matchAll(COUNTED)];
  const first = numbers.find((number) => number.index === 0 && doubtOf(number) === Infinity);
  const last = numbers.find((number) => number.index + number[0].length === plain.length);
  const marked = numbers
    .filter((number) => doubtOf(number) < Infinity)
    .reverse()
    .sort((a, b) => doubtOf(a) - doubtOf(b))[0];
  // `5mg 10` ends in a quantity, and `5mg/10` in a second strength.
  const afterStrength = last && AFTER_STRENGTH.test(plain.slice(0, last.index)) && /\s\d+$/.test(text);

  const count = marked ?? (afterStrength ? last : first);
  if (!count) return { text, name: plain, doubtful: quantityOf(last?.[2]) };
  // A bare first number beside a quantity only numbers the line.
  const nameStart = first && first !== count ? first[0].length : 0;
  const name = fold(`${plain.slice(nameStart, count.index)} ${plain.slice(count.index + count[0].length)}`);
  const bare = (count[1] === 'x' && count === last && LAST_COLON.test(text)) || undefined;
  return { text, name, qty: quantityOf(count[2]), unit: UNIT_BY_WORD.get(count[3] ?? ''), bare };
}

export const linesIn = (list: string) =>
  list
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean);

/** One result for each line that isn't blank. */
export const readList = (list: string) => linesIn(list).map(readLine);
