import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LineItem } from '@/components/documents/LineItem';
import { Text } from '@/components/ui/Text';
import { Fact, Totals } from '@/components/ui/Totals';
import { formatMoney } from '@/lib/format';
import type { Sale, SaleLine } from '@contracts/sales';

import {
  describeDiscount,
  describeQty,
  describeSoldLot,
  lineAmount,
  listDiscountFacts,
  saleFacts,
} from './saleWords';

export const DiscountNote = ({ off }: { off: number }) =>
  off > 0 && (
    <Text variant="detail" tone="deal">
      {describeDiscount(off)}
    </Text>
  );

export const SaleFacts = ({ sale }: { sale: Sale }) => (
  <View className="gap-2">
    {saleFacts(sale).map(([label, value]) => (
      <Fact key={label} label={label} value={value} />
    ))}
  </View>
);

export function SaleTotals({ sale }: { sale: Pick<Sale, 'total' | 'discount'> }) {
  return (
    <Totals label={t`Total`} total={sale.total}>
      {sale.discount > 0 && listDiscountFacts(sale).map((fact) => <Fact key={fact.label} {...fact} />)}
    </Totals>
  );
}

export function SoldLine({ line, children }: { line: SaleLine; children?: ReactNode }) {
  return (
    <LineItem name={line.name} detail={describeQty(line)} value={formatMoney(lineAmount(line))}>
      {line.lots.map((lot) => (
        <Text key={lot.lot_id} variant="detail">
          {describeSoldLot(line, lot)}
        </Text>
      ))}
      <DiscountNote off={line.discount} />
      {children}
    </LineItem>
  );
}
