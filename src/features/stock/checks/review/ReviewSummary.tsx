import { t } from '@lingui/core/macro';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Fact, Totals } from '@/components/ui/Totals';
import { formatNumber } from '@/lib/format';
import { sum } from '@rules/money';

import type { Gap } from './gaps';
import { formatGapValue } from '../checkWords';
import { type Check, gapOf } from '../draft';

export function ReviewSummary({ check, gaps }: { check: Check; gaps: readonly Gap[] }) {
  const counts = Object.values(check.counts);
  const missing = sum(gaps.map(({ value }) => Math.min(value, 0)));
  const surplus = sum(gaps.map(({ value }) => Math.max(value, 0)));
  return (
    <Card>
      <Fact label={t`Lots counted`} value={formatNumber(counts.length)} />
      <Fact label={t`Lots with a gap`} value={formatNumber(counts.filter(gapOf).length)} />
      <Totals label={t`Gap at cost`} total={missing + surplus}>
        <Fact label={t`Shortage`} value={formatGapValue(missing)} tone={missing ? 'danger' : undefined} />
        <Fact label={t`Surplus`} value={formatGapValue(surplus)} tone={surplus ? 'info' : undefined} />
      </Totals>
      <Text variant="detail">
        {t`Lots left blank stay as they are. Each count is measured against the stock at the moment it was made.`}
      </Text>
    </Card>
  );
}
