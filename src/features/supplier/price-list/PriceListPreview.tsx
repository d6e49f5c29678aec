import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import { ImportPreview } from '@/components/importing/ImportPreview';
import { buildProblemLines, skippedLines } from '@/components/importing/lines';
import type { OpenFile } from '@/components/importing/openFile';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Totals';
import { formatNumber } from '@/lib/format';

import { checkLines, type ConfirmedSizes, itemLines } from './previewLines';
import { batchesOf, useWholeCatalog } from './queries';
import type { Field } from './reading/fields';
import { type Plan, planImport } from './reading/plan';
import { findNonStandardPriceHeading, readPriceList } from './reading/readPriceList';
import { StockToggle } from './StockToggle';
import { PLAN_PROBLEM_WORDS } from './words';

function actionFor(plan: Plan) {
  const soldOut = plan.absent.length;
  const count = plan.added.length + plan.changed.length + soldOut;
  if (!count) return null;
  return {
    label: plural(count, { one: 'Save # item', other: 'Save # items' }),
    batches: () => batchesOf(plan),
    facts: soldOut > 0 && <Fact label={t`Marked out of stock`} value={formatNumber(soldOut)} />,
  };
}

const outOfStock = ({ changed, unchanged }: Plan) =>
  [...changed, ...unchanged].map(({ before }) => before).filter(({ in_stock }) => !in_stock);

const formatAbsentLabel = (count: number) =>
  plural(count, {
    one: 'Mark # item that the file lacks as out of stock',
    other: 'Mark # items that the file lacks as out of stock',
  });

const formatReturningLabel = (count: number) =>
  plural(count, {
    one: 'Put # item in the file back in stock',
    other: 'Put # items in the file back in stock',
  });

const formatPriceWarning = (heading: string) =>
  t`The price column is headed “${heading}”. Its figures will be saved as they are, as đồng with VAT included.`;

export function PriceListPreview({ file }: { file: OpenFile<Field> }) {
  const catalog = useWholeCatalog();
  const [sizes, setSizes] = useState<ConfirmedSizes>({});
  const [stock, setStock] = useState({ markAbsent: false, markReturning: false });

  const list = useMemo(() => readPriceList(file.layout), [file.layout]);
  const plan = useMemo(() => {
    const rows = list.rows.map((row) => ({
      ...row,
      given: { ...row.given, ...sizes[row.row], ...(stock.markReturning && { in_stock: true }) },
    }));
    return catalog.data && planImport({ ...list, rows }, catalog.data);
  }, [list, catalog.data, sizes, stock.markReturning]);
  const lines = useMemo(
    () =>
      plan && [
        ...itemLines(plan),
        ...checkLines(plan, sizes, setSizes),
        ...buildProblemLines(file, plan.problems, PLAN_PROBLEM_WORDS),
        ...skippedLines(list.skipped),
      ],
    [file, list, plan, sizes],
  );

  const absentItems = plan?.absent ?? [];
  const returningItems = plan && !('in_stock' in list.columns) ? outOfStock(plan) : [];
  const priceHeading = findNonStandardPriceHeading(file.layout);

  return (
    <ImportPreview
      file={file}
      lines={lines}
      read={catalog}
      warning={priceHeading && formatPriceWarning(priceHeading)}
      apply={plan ? actionFor(stock.markAbsent ? plan : { ...plan, absent: [] }) : null}
      next={<Button label={t`See the catalog`} onPress={() => router.dismissTo('/supplier/catalog')} />}
    >
      {absentItems.length > 0 && (
        <StockToggle
          label={formatAbsentLabel(absentItems.length)}
          items={absentItems}
          value={stock.markAbsent}
          onChange={(markAbsent) => setStock({ ...stock, markAbsent })}
        />
      )}
      {returningItems.length > 0 && (
        <StockToggle
          label={formatReturningLabel(returningItems.length)}
          items={returningItems}
          value={stock.markReturning}
          onChange={(markReturning) => setStock({ ...stock, markReturning })}
        />
      )}
    </ImportPreview>
  );
}
