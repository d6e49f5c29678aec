import fc from 'fast-check';

import { addDays } from '@/lib/clock';
import { sum } from '@rules/money';

import { fittingGrouping, periodsOf } from './periods';

const reportOf = (from, to, revenueByDay) => ({
  from,
  to,
  total: { profit: null },
  days: Object.entries(revenueByDay).map(([day, revenue]) => ({ day, revenue, sale_count: 1, profit: null })),
});
const brief = (periods) => periods.map(({ from, to, revenue }) => [from, to, revenue]);

test('weeks start on Monday, run across the new year, and are there even when empty', () => {
  const report = reportOf('2026-12-26', '2027-01-12', {
    '2026-12-27': 1,
    '2026-12-28': 2,
    '2027-01-03': 4,
    '2027-01-11': 8,
  });
  expect(brief(periodsOf(report, 'isoWeek'))).toEqual([
    ['2026-12-26', '2026-12-27', 1],
    ['2026-12-28', '2027-01-03', 6],
    ['2027-01-04', '2027-01-10', 0],
    ['2027-01-11', '2027-01-12', 8],
  ]);
});

test('a leap day belongs to February', () => {
  const report = reportOf('2028-01-31', '2028-03-01', { '2028-02-29': 5 });
  expect(brief(periodsOf(report, 'month'))).toEqual([
    ['2028-01-31', '2028-01-31', 0],
    ['2028-02-01', '2028-02-29', 5],
    ['2028-03-01', '2028-03-01', 0],
  ]);
});

test('in any grouping the bars add up to the days, and a hidden profit stays hidden', () => {
  const addUp = (start, revenues, grouping) => {
    const days = revenues.map((revenue, place) => [addDays('2026-01-01', start + place), revenue]);
    const periods = periodsOf(reportOf(days[0][0], days.at(-1)[0], Object.fromEntries(days)), grouping);
    expect(sum(periods.map(({ revenue }) => revenue))).toBe(sum(revenues));
    expect(sum(periods.map(({ sale_count }) => sale_count))).toBe(days.length);
    expect(periods.filter(({ profit }) => profit !== null)).toEqual([]);
  };
  const revenues = fc.array(fc.nat(), { minLength: 1, maxLength: 366, size: 'max' });
  fc.assert(fc.property(fc.nat(1_000), revenues, fc.constantFrom('day', 'isoWeek', 'month'), addUp), {
    seed: 6,
    numRuns: 40,
  });
});

test.each([
  ['2027-01-31', 'day'],
  ['2027-03-31', 'isoWeek'],
  ['2027-12-31', 'month'],
])('1 January to %s opens by %s', (to, grouping) => {
  expect(fittingGrouping({ from: '2027-01-01', to })).toBe(grouping);
});
