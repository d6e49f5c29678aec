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
import { readPriceList } from './reading/readPriceList';
import { StockOptions } from './StockOptions';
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

  return (
    <ImportPreview
      file={file}
      lines={lines}
      read={catalog}
      apply={plan ? actionFor(stock.markAbsent ? plan : { ...plan, absent: [] }) : null}
      next={<Button label={t`See the catalog`} onPress={() => router.dismissTo('/supplier/catalog')} />}
    >
      {plan && (
        <StockOptions
          absent={plan.absent}
          returning={'in_stock' in list.columns ? [] : outOfStock(plan)}
          value={stock}
          onChange={setStock}
        />
      )}
    </ImportPreview>
  );
}
