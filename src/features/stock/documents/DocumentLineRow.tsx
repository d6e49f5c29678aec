import type { ReactNode } from 'react';

import { LineItem } from '@/components/documents/LineItem';
import { describeLot } from '@/components/products/describeLot';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/lib/format';
import type { DocumentLine } from '@contracts/goods';

import { openProduct } from '../products/links';

interface Props {
  line: DocumentLine;
  /** The quantity, with any unit cost. */
  detail: string;
  amount: number;
  children?: ReactNode;
}

/** A lot on a posted document. It opens its product. */
export function DocumentLineRow({ line, detail, amount, children }: Props) {
  return (
    <LineItem
      name={line.name}
      detail={detail}
      value={formatMoney(amount)}
      onPress={() => openProduct(line.product_id)}
    >
      <Text variant="detail">{describeLot(line)}</Text>
      {children}
    </LineItem>
  );
}
