import { fold } from '@rules/text';

import { MEASURE, NUMBER, plainText } from './terms';

const BULLET = /^[\s\-–—+*•·]*(?:\(?\d{1,3}\s?(?:[)/:\-–]\s|[.)/](?!\d)))?/;
const POLITE_START = /^(?:(?:cho|gui) (?:em|chi|anh|minh|toi) |(?:lay|them|dat|mua) )+/;
const POLITE_END = /(?:\s(?:ạ|nhé|nhe|nha|nhá))+[.!]*$/i;

const TIMES_SIGN = /[×*](?=\s*\d)/g;
const GLUED_TIMES = new RegExp(`(\\d(?:${MEASURE})?)x(?= ?\\d)`, 'g');
const LEADING_TIMES = /^(\d+) ?x /;
export const LAST_COLON = /[:=\t](?= *\d[\d.,]*$)/;
/** After a strength, a dash or comma sets off the quantity. Without one it may set off the strength. */
const DASH_AFTER_FIGURE = /(\d\D*)(?: [-–]|,) (?=\d+$)/;

/** The x of `chai x 100ml`. */
const TIMES_A_MEASURE = new RegExp(`\\bx(?= ?${NUMBER} ?(?:${MEASURE})\\b)`, 'g');
/** `hộp 10 vỉ x 10 viên` describes the pack, also after a number: that one may be a strength. */
const PACKING = /\b(?:hop|h|lo|chai|vi) \d+ ?(?:vi|vien|v|goi|ong)\b(?: x ?\d+ ?(?:vien|v)\b)?/g;

/** A line folded, without its bullet, courtesies and packing, and with `x` for every way to say "times". */
export function tidyLine(text: string): string {
  const marked = text
    .normalize()
    .replace(BULLET, '')
    .replace(POLITE_END, '')
    .replace(TIMES_SIGN, ' x ')
    .replace(LAST_COLON, ' x ')
    .replace(DASH_AFTER_FIGURE, '$1 x ');
  return fold(
    plainText(marked)
      .replace(POLITE_START, '')
      .replace(GLUED_TIMES, '$1 x')
      .replace(LEADING_TIMES, 'x $1 ')
      .replace(TIMES_A_MEASURE, '')
      .replace(PACKING, ''),
  );
}
