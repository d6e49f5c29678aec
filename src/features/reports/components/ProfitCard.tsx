import { t } from '@lingui/core/macro';

import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Fact, Totals } from '@/components/ui/Totals';
import { formatMoney, formatPercent } from '@/lib/format';

import { percentage } from '../figures';

export function ProfitCard({ revenue, profit }: { revenue: number; profit: number }) {
  const margin = formatPercent(percentage(profit, revenue) ?? 0);
  return (
    <Card
      title={t`Profit`}
      action={revenue > 0 && <Pill label={t`${margin} of revenue`} tone={profit < 0 ? 'danger' : 'accent'} />}
    >
      <Totals label={t`Gross profit`} total={profit}>
        <Fact label={t`Revenue`} value={formatMoney(revenue)} />
        <Fact label={t`Cost of goods sold`} value={formatMoney(profit - revenue)} />
      </Totals>
      <Text variant="detail">{t`After discounts, at the cost of the lots sold. Stock entered without a cost counts as free.`}</Text>
    </Card>
  );
}
