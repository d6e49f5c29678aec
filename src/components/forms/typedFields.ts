import { t } from '@lingui/core/macro';
import { z } from 'zod';

import { formatDay, formatMoney, formatNumber, formatPercent } from '@/lib/format';
import { readDay } from '@/lib/typed/dates';
import { readMoney, readPercent, readWhole } from '@/lib/typed/numbers';
import type { Reading } from '@/lib/typed/reading';

import type { InputProps } from '../ui/Input';

/** A kind of value that people type in many ways. The form holds the text; the schema reads it. */
export interface TypedKind<Value> {
  read(text: string): Reading<Value>;
  /** How the field shows the value once it is left. */
  write(value: Value): string;
  /** How the field says what it understood, during typing. */
  echo(value: Value): string;
  explain(problem: 'unreadable' | 'ambiguous'): string;
  keyboard: InputProps;
  suffix?: string;
}

export const MONEY: TypedKind<number> = {
  read: readMoney,
  write: formatNumber,
  echo: formatMoney,
  explain: (problem) =>
    problem === 'ambiguous'
      ? t`Is that thousands? Write it in full, or as 12.5k.`
      : t`Enter an amount, such as 15000 or 15k.`,
  // Letters stay within reach, for 15k and 1tr2.
  keyboard: { keyboardType: 'numbers-and-punctuation' },
  suffix: '₫',
};

export const WHOLE: TypedKind<number> = {
  read: readWhole,
  write: formatNumber,
  echo: formatNumber,
  explain: () => t`Enter a whole number.`,
  keyboard: { inputMode: 'numeric' },
};

export const PERCENT: TypedKind<number> = {
  read: readPercent,
  write: formatNumber,
  echo: formatPercent,
  explain: () => t`Enter a percent with at most two decimals.`,
  keyboard: { inputMode: 'decimal' },
  suffix: '%',
};

export const DAY: TypedKind<string> = {
  read: readDay,
  write: formatDay,
  echo: formatDay,
  explain: (problem) =>
    problem === 'ambiguous'
      ? t`Which year? Write it in full, as in 03/2028.`
      : t`Enter a date, such as 31/03/28 or 03/2028.`,
  keyboard: { keyboardType: 'numbers-and-punctuation' },
};

/** The schema of a `TypedField`: text in, and out a value that `rule` accepts. Blank is null. */
export function typed<Value, Parsed>(kind: TypedKind<Value>, rule: z.ZodType<Parsed>) {
  return z
    .string()
    .transform((text, context): unknown => {
      if (!text.trim()) return null;
      const { value, problem } = kind.read(text);
      if (problem) context.addIssue({ code: 'custom', message: kind.explain(problem) });
      return value;
    })
    .pipe(rule);
}
