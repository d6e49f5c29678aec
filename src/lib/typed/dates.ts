import moment from 'moment';

import { DAY_FORMAT } from '../clock';
import { AMBIGUOUS, LONGEST_TYPED, type Reading, tidy, UNREADABLE } from './reading';

const SPELLINGS = [
  /^(?<day>\d\d?)\/(?<month>\d\d?)\/(?<year>(20)?\d\d)$/,
  /^(?<year>20\d\d)\/(?<month>\d\d?)(\/(?<day>\d\d?))?$/,
  /^(?<month>\d\d?)\/(?<year>20\d\d|1[3-9]|[2-9]\d)$/,
  /^(?<day>\d\d)(?<month>\d\d)(?<year>(20)?\d\d)$/,
  /^(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<month>\d\d)(?<year>20\d\d|1[3-9]|[2-9]\d)$/,
];

/** "03/12" could be a day without its year, or a month with one. */
const TWO_SMALL_NUMBERS = /^\d\d?\/(0?\d|1[0-2])$/;

/** A day, written day first: `31/3/28`, `310328`, `2028-03-31`. A month alone, `03/2028`, means its last day. */
export function readDay(typed: string): Reading<string> {
  if (typed.trim().length > LONGEST_TYPED) return UNREADABLE;
  const text = tidy(typed).replace(/ ?[-./,] ?| /g, '/');

  const days = SPELLINGS.flatMap((spelling) => {
    const { year, month, day } = spelling.exec(text)?.groups ?? {};
    if (!year || !month) return [];
    const date = moment.utc([2000 + (Number(year) % 100), Number(month) - 1, Number(day ?? 1)]);
    return date.isValid() ? [(day ? date : date.endOf('month')).format(DAY_FORMAT)] : [];
  });

  const [value, ...others] = new Set(days);
  if (others.length || TWO_SMALL_NUMBERS.test(text)) return AMBIGUOUS;
  return value ? { value } : UNREADABLE;
}
