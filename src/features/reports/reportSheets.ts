import { t } from '@lingui/core/macro';

import { formatDay } from '@/lib/format';
import { payTypeName } from '@/lib/payTypes';
import type { NamedSheet } from '@/lib/sheets/writeWorkbook';
import type { Figures, Report } from '@contracts/reports';

import { otherProductsRevenue } from './figures';
import { type Grouping, periodsOf } from './periods';
import { employeeName } from './reportWords';

function productRows(report: Report) {
  const others = otherProductsRevenue(report);
  const sumRow = (label: string, revenue: number) => [label, null, null, null, null, revenue];
  return [
    [t`Product`, t`Strength`, t`Maker`, t`Unit`, t`Quantity`, t`Revenue`],
    ...report.products.map(({ name, strength, maker, unit, qty, revenue }) => [
      name,
      strength,
      maker,
      unit,
      qty,
      revenue,
    ]),
    ...(others > 0 ? [sumRow(t`All other products`, others)] : []),
    sumRow(t`Total`, report.total.revenue),
  ];
}

/** A report as a workbook, in which every table ends in the same total. */
export function reportSheets(report: Report): NamedSheet[] {
  const headings = [t`Sale count`, t`Revenue`, ...(report.total.profit === null ? [] : [t`Gross profit`])];
  const cells = ({ sale_count, revenue, profit }: Figures) =>
    [sale_count, revenue, profit].slice(0, headings.length);
  const table = <Part extends Figures>(
    columns: string[],
    parts: Part[],
    namesOf: (part: Part) => string[],
  ) => [
    [...columns, ...headings],
    ...parts.map((part) => [...namesOf(part), ...cells(part)]),
    [t`Total`, ...columns.slice(1).map(() => null), ...cells(report.total)],
  ];
  const spans = (grouping: Grouping) =>
    table([t`First day`, t`Last day`], periodsOf(report, grouping), ({ from, to }) =>
      [from, to].map(formatDay),
    );

  return [
    {
      name: t`Summary`,
      rows: [
        [t`First day`, t`Last day`, t`Employee`, ...headings],
        [
          formatDay(report.from),
          formatDay(report.to),
          report.seller_name ?? t`All employees`,
          ...cells(report.total),
        ],
      ],
    },
    { name: t`By day`, rows: table([t`Day`], periodsOf(report, 'day'), ({ from }) => [formatDay(from)]) },
    { name: t`By week`, rows: spans('isoWeek') },
    { name: t`By month`, rows: spans('month') },
    { name: t`Top products`, rows: productRows(report) },
    {
      name: t`By employee`,
      rows: table([t`Employee`], report.employees, ({ name }) => [employeeName(name)]),
    },
    {
      name: t`By payment type`,
      rows: table([t`Payment type`], report.pay_types, ({ pay_type }) => [payTypeName(pay_type)]),
    },
  ];
}
