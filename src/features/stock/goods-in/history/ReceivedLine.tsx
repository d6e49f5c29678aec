import { t } from '@lingui/core/macro';

import { Text } from '@/components/ui/Text';
import { dotted, formatQty } from '@/lib/format';
import type { GoodsIn } from '@contracts/goods';

import { DocumentLineRow } from '../../documents/DocumentLineRow';
import { describeUnitCost } from '../goodsInWords';

export function ReceivedLine({ line }: { line: GoodsIn['lines'][number] }) {
  const { qty, free_qty, unit, amount } = line;
  const quantity = formatQty(free_qty, unit);
  const freeGoods = t`${quantity} free`;
  if (qty === 0) return <DocumentLineRow line={line} detail={freeGoods} amount={amount} />;
  return (
    <DocumentLineRow
      line={line}
      detail={dotted(formatQty(qty, unit), describeUnitCost(amount, qty, unit))}
      amount={amount}
    >
      {free_qty > 0 && (
        <Text variant="detail" tone="deal">
          {freeGoods}
        </Text>
      )}
    </DocumentLineRow>
  );
}
