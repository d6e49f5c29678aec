import { t } from '@lingui/core/macro';

import type { LineKind, PreviewLine } from '@/components/importing/lines';
import { Notice } from '@/components/ui/Notice';
import { Tick } from '@/components/ui/Toggle';
import { formatMoney, formatQty } from '@/lib/format';

import { ItemChanges, ItemSummary } from './ItemLines';
import { proposalFor } from './reading/changes';
import type { PackSize } from './reading/packing';
import type { Plan, PlannedRow } from './reading/plan';

/** Below this, a list is probably written in thousands, or 0 stands for "ask us". */
const LOWEST_LIKELY_PRICE = 100;

/** The proposed sizes that the supplier has confirmed, by row. */
export type ConfirmedSizes = Partial<Record<number, PackSize>>;

const summaryLine =
  (kind: LineKind) =>
  ({ row, item }: PlannedRow): PreviewLine => ({
    kind,
    row,
    title: item.name,
    body: () => <ItemSummary item={item} />,
  });

export const itemLines = ({ added, changed, unchanged }: Plan): PreviewLine[] => [
  ...added.map(summaryLine('new')),
  ...changed.map((row) => ({ ...summaryLine('changed')(row), body: () => <ItemChanges {...row} /> })),
  ...unchanged.map(summaryLine('unchanged')),
];

export function checkLines(
  { added, changed, unchanged }: Plan,
  sizes: ConfirmedSizes,
  onSizes: (sizes: ConfirmedSizes) => void,
): PreviewLine[] {
  function linesOf({ row, item }: PlannedRow): PreviewLine[] {
    const proposal = sizes[row] ?? proposalFor(item);
    const isCheap = item.price < LOWEST_LIKELY_PRICE;
    if (!proposal && !isCheap) return [];

    const price = formatMoney(item.price);
    const body = () => (
      <>
        {isCheap && (
          <Notice message={t`Pharmacies will be able to order this for ${price}. Is that right?`} />
        )}
        {proposal && (
          <Tick
            label={`${formatQty(1, item.unit)} = ${formatQty(proposal.pack_size, proposal.base_unit)}`}
            detail={t`“g” may be gói or grams. Without a tick, the size stays unknown.`}
            value={Boolean(sizes[row])}
            onChange={(ticked) => onSizes({ ...sizes, [row]: ticked ? proposal : undefined })}
          />
        )}
      </>
    );
    return [{ kind: 'check', row, title: item.name, body }];
  }
  return [...added, ...changed, ...unchanged].flatMap(linesOf).sort((one, other) => one.row - other.row);
}
