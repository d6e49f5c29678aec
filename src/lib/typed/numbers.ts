import { AMBIGUOUS, LONGEST_TYPED, type Reading, tidy, UNREADABLE } from './reading';

// One kind of mark between groups of three, and perhaps a spreadsheet's ".00" with the other kind.
const GROUPED = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,]0{1,2})?$/;
// "15.00" may be a slip for 15.000, so zero decimals pass only where that can't be.
const PLAIN = /^(\d+)$|^(\d{4,}|0)[.,]0{1,2}$/;
const FRACTION = /^\d+[.,]\d+$/;
const SHORTHAND = /^(\d+)(?:[.,](\d+))? ?(k|nghìn|nghin|ngàn|ngan|tr|triệu|trieu|tỷ|tỉ|ty) ?(\d{1,3})?$/;
const CURRENCY = / ?(₫|đồng|dong|vnđ|vnd|đ|d)$/;

const exact = (digits: string): Reading<number> =>
  Number.isSafeInteger(Number(digits)) ? { value: Number(digits) } : UNREADABLE;

function zerosOf(scale: string) {
  if (scale.startsWith('tr')) return 6;
  return scale.startsWith('t') ? 9 : 3;
}

/** A count: `1500`, `1.500`, `1,500`, `1 500`. */
export function readWhole(typed: string): Reading<number> {
  const text = tidy(typed);
  if (text.length > LONGEST_TYPED) return UNREADABLE;
  const digits = GROUPED.exec(text)?.[1] ?? PLAIN.exec(text)?.slice(1).find(Boolean);
  if (digits) return exact(digits.replace(/\D/g, ''));
  return FRACTION.test(text) ? AMBIGUOUS : UNREADABLE;
}

/** Whole đồng: a count as above, or `15k`, `1,5tr`, `1tr2`, with or without `đ`. */
export function readMoney(typed: string): Reading<number> {
  const text = tidy(typed).replace(CURRENCY, '');
  const [, whole, before, scale, after] = (text.length <= LONGEST_TYPED && SHORTHAND.exec(text)) || [];
  if (!whole || !scale) return readWhole(text);

  const zeros = zerosOf(scale);
  const fraction = before ?? after ?? '';
  if ((before && after) || fraction.length > zeros) return UNREADABLE;
  // "1.500k" is 1,500 đồng to one person and a million and a half to another.
  if (before?.length === 3) return AMBIGUOUS;
  return exact(whole + fraction.padEnd(zeros, '0'));
}

/** A percent with at most two decimals: `5`, `2,5`, `2.5 %`. */
export function readPercent(typed: string): Reading<number> {
  const number = /^(\d{1,3}(?:[.,]\d{1,2})?) ?%?$/.exec(tidy(typed))?.[1];
  return number ? { value: Number(number.replace(',', '.')) } : UNREADABLE;
}
