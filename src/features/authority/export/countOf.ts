import type { AuthorityOverview, Tally } from '@contracts/authority';
import { sum } from '@rules/money';

/** Sales and goods in together. */
export const countOf = (overview: AuthorityOverview, ...parts: (keyof Tally)[]) =>
  sum(parts.map((part) => overview.sale[part] + overview.in[part]));

export const hasRecords = (overview: AuthorityOverview) => countOf(overview, 'pending', 'sent', 'failed') > 0;
