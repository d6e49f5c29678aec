import { t } from '@lingui/core/macro';

import { Card } from '@/components/ui/Card';
import { Rows } from '@/components/ui/Rows';
import { Tile } from '@/components/ui/Tile';
import { Fact, Totals } from '@/components/ui/Totals';
import { formatMoney } from '@/lib/format';
import { payTypeChoices } from '@/lib/payTypes';
import type { Report } from '@contracts/reports';

import { MoneyRow } from './MoneyRow';
import { describeShare } from '../reportWords';

const TILES = {
  cash: <Tile icon="cash-outline" tone="success" />,
  transfer: <Tile icon="swap-horizontal-outline" tone="info" />,
  card: <Tile icon="card-outline" tone="transit" />,
};

export function PayTypesCard({ report: { pay_types, online, total } }: { report: Report }) {
  return (
    <Card role="group" aria-label={t`By payment type`} title={t`By payment type`}>
      <Rows>
        {payTypeChoices().map(({ value, label }) => {
          const takings = pay_types.find(({ pay_type }) => pay_type === value) ?? {
            revenue: 0,
            sale_count: 0,
          };
          return (
            <MoneyRow
              key={value}
              leading={TILES[value]}
              title={label}
              detail={describeShare(takings, total)}
              amount={takings.revenue}
            />
          );
        })}
      </Rows>
      <Totals label={t`Total`} total={total.revenue}>
        {online && (
          <>
            <Fact label={t`At the counter`} value={formatMoney(total.revenue - online.revenue)} />
            <Fact label={t`Online orders`} value={formatMoney(online.revenue)} />
          </>
        )}
      </Totals>
    </Card>
  );
}
