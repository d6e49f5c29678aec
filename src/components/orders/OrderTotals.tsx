import { t } from '@lingui/core/macro';

import { type OrderSums, sumFacts } from './orderWords';
import { Fact, Totals } from '../ui/Totals';

export function OrderTotals(sums: OrderSums) {
  return (
    <Totals label={t`Total`} total={sums.total}>
      {sumFacts(sums).map((fact) => (
        <Fact key={fact.label} {...fact} />
      ))}
    </Totals>
  );
}
