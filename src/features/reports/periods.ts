import { addDays, DAY_FORMAT, daysBetween, inVietnam } from '@/lib/clock';
import type { DateRange } from '@/lib/dateRange';
import type { Figures, Report } from '@contracts/reports';
import { sum } from '@rules/money';

export type Grouping = 'day' | 'isoWeek' | 'month';
export type Period = DateRange & Figures;

const MOST_DAYS = 31;
const MOST_WEEKS = 18;

/** The finest grouping whose bars are still easy to read. */
export function fittingGrouping({ from, to }: DateRange): Grouping {
  const days = daysBetween(from, to) + 1;
  if (days <= MOST_DAYS) return 'day';
  return days <= 7 * MOST_WEEKS ? 'isoWeek' : 'month';
}

/** Every day, week or month of a report, also those without sales. The first and last are cut to its range. */
export function periodsOf(
  report: Pick<Report, 'from' | 'to' | 'days' | 'total'>,
  grouping: Grouping,
): Period[] {
  const periods: Period[] = [];
  let from = report.from;
  while (from <= report.to) {
    const end = inVietnam(from).endOf(grouping).format(DAY_FORMAT);
    const to = end < report.to ? end : report.to;
    const days = report.days.filter(({ day }) => day >= from && day <= to);
    const totalOf = (figure: keyof Figures) => sum(days.map((day) => day[figure] ?? 0));
    const profit = report.total.profit === null ? null : totalOf('profit');
    periods.push({ from, to, revenue: totalOf('revenue'), sale_count: totalOf('sale_count'), profit });
    from = addDays(to, 1);
  }
  return periods;
}
