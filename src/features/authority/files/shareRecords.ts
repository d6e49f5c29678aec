import { t } from '@lingui/core/macro';

import { allPages } from '@/lib/allPages';
import type { DateRange } from '@/lib/dateRange';
import { shareFile } from '@/lib/files';
import { formatDay, formatInstant } from '@/lib/format';
import { send } from '@/lib/send';
import { shareWorkbook } from '@/lib/shareWorkbook';
import { authorityFile, type FullRecord, recordForm, type RecordItem } from '@contracts/authority';

import { reasonName, stageName } from '../recordWords';

export type FileFormat = 'xlsx' | 'json';

type Column = [
  heading: string,
  cell: (record: FullRecord, item: RecordItem) => string | number | null | undefined,
];

const columns = (): Column[] => [
  [t`Reference`, ({ reference }) => reference],
  [t`Time`, ({ at }) => formatInstant(at)],
  [t`Record type`, ({ reason }) => reasonName(reason)],
  [t`Medicine`, (_, { name }) => name],
  [t`Registration number`, (_, { drug_id }) => drug_id],
  [t`Lot number`, (_, { batch_no }) => batch_no],
  [t`Expiry`, (_, { expiry_date }) => expiry_date && formatDay(expiry_date)],
  [t`Quantity`, (_, { quantity }) => quantity],
  [t`Unit`, (_, { unit }) => unit],
  [t`Unit price`, (_, { price }) => price],
  [t`Barcode`, (_, { gtin }) => gtin],
  [t`Supplier's tax code`, ({ content }) => content.supplier_id],
  [t`Licence number`, ({ content }) => content.practice_license_code],
  [t`Note`, ({ content }) => content.note],
  [t`Result`, ({ stage }) => stageName(stage)],
  [t`Authority's transaction`, ({ transaction_id }) => transaction_id],
];

export async function shareRecords(range: DateRange, format: FileFormat) {
  const records = await allPages((after) => send(authorityFile, { ...range, after }));
  const name = `lien-thong-duoc_${range.from}_${range.to}`;
  if (format === 'json') {
    const forms = records.map(({ content }) => recordForm.parse(content));
    return shareFile(`${name}.json`, JSON.stringify(forms, null, 2), 'application/json');
  }
  const layout = columns();
  const rows = records.flatMap((record) =>
    record.content.items.map((item) => layout.map(([, cell]) => cell(record, item) ?? null)),
  );
  return shareWorkbook(name, [
    { name: t`Authority export`, rows: [layout.map(([heading]) => heading), ...rows] },
  ]);
}
