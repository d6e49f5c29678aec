/** What a typed value means, or why it can't be told. */
export type Reading<Value> =
  { value: Value; problem?: undefined } | { value?: undefined; problem: 'unreadable' | 'ambiguous' };

export const UNREADABLE = { problem: 'unreadable' } as const;
export const AMBIGUOUS = { problem: 'ambiguous' } as const;

/** Longer than any number or date, and short enough that no pattern can be slow. */
export const LONGEST_TYPED = 40;

export const tidy = (text: string) => text.normalize('NFKC').trim().toLowerCase();
