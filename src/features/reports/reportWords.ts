import { plural, t } from '@lingui/core/macro';

import { inVietnam } from '@/lib/clock';
import type { DateRange } from '@/lib/dateRange';
import { dotted, formatMoney, formatNumber, formatPercent, formatRange } from '@/lib/format';
import type { Takings } from '@contracts/reports';

import { percentage } from './figures';
import type { Grouping } from './periods';

export type Measure = keyof Takings;

export const countOfSales = (saleCount: number) => plural(saleCount, { one: '# sale', other: '# sales' });

export const measureName = (measure: Measure) => (measure === 'revenue' ? t`Revenue` : t`Sale count`);

export const formatMeasure = (measure: Measure, takings: Takings) =>
  measure === 'revenue' ? formatMoney(takings.revenue) : countOfSales(takings.sale_count);

export const groupingName = (grouping: Grouping) =>
  ({ day: t`Day`, isoWeek: t`Week`, month: t`Month` })[grouping];

export const employeeName = (name: string | null) => name ?? t`Former employees`;

/** "190 sales · 55.9%" */
export function describeShare(part: Takings, total: Takings) {
  const share = percentage(part.revenue, total.revenue);
  return dotted(countOfSales(part.sale_count), share !== null && formatPercent(share));
}

/** For an axis. iOS has no compact notation of its own. */
export function formatCompact(value: number): string {
  const billions = formatNumber(value / 1e9);
  const millions = formatNumber(value / 1e6);
  if (value >= 1e9) return t`${billions}B`;
  if (value >= 1e6) return t`${millions}M`;
  return value >= 1e3 ? `${formatNumber(value / 1e3)}k` : formatNumber(value);
}

const weekdayName = (day: string) =>
  [t`Sun`, t`Mon`, t`Tue`, t`Wed`, t`Thu`, t`Fri`, t`Sat`][inVietnam(day).day()] ?? '';

/** A bar's name on the axis, among `barCount` bars. */
export function tickName({ from }: DateRange, grouping: Grouping, barCount: number) {
  if (grouping === 'day' && barCount <= 7) return weekdayName(from);
  return inVietnam(from).format(grouping === 'month' ? 'MM/YY' : 'DD/MM');
}

export const periodName = (period: DateRange) =>
  period.from === period.to ? `${weekdayName(period.from)}, ${formatRange(period)}` : formatRange(period);
