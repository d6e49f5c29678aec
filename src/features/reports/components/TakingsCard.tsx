import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { dotted, formatChange, formatRange } from '@/lib/format';
import type { Report } from '@contracts/reports';

import { PeriodChart } from '../chart/PeriodChart';
import { percentage } from '../figures';
import { fittingGrouping, type Grouping } from '../periods';
import { formatMeasure, groupingName, type Measure, measureName } from '../reportWords';

const GROUPINGS: Grouping[] = ['day', 'isoWeek', 'month'];

function ChangePill({ now, before }: { now: number; before: number }) {
  const change = percentage(now - before, before);
  if (change === null) return null;
  const label = `${formatChange(change)}%`;
  if (change === 0) return <Pill label={label} />;
  return change > 0 ? (
    <Pill label={label} tone="success" icon="trending-up" />
  ) : (
    <Pill label={label} tone="warning" icon="trending-down" />
  );
}

export function TakingsCard({ report, measure }: { report: Report; measure: Measure }) {
  const { total, before } = report;
  const range = formatRange(report);
  const [chosen, setChosen] = useState<{ range: string; grouping: Grouping }>();
  const grouping = chosen?.range === range ? chosen.grouping : fittingGrouping(report);
  const otherMeasure = measure === 'revenue' ? 'sale_count' : 'revenue';
  const earlierFigure = formatMeasure(measure, before);
  const earlierDays = formatRange(before);

  return (
    <Card role="group" aria-label={t`Takings`}>
      <View>
        <View className="min-h-6 flex-row items-center justify-between gap-2">
          <Text variant="detail" className="shrink">
            {dotted(measureName(measure), formatMeasure(otherMeasure, total))}
          </Text>
          <ChangePill now={total[measure]} before={before[measure]} />
        </View>
        <Text variant="hero" numberOfLines={1} adjustsFontSizeToFit>
          {formatMeasure(measure, total)}
        </Text>
        <Text variant="detail">{t`Before: ${earlierFigure} (${earlierDays})`}</Text>
      </View>
      <PeriodChart report={report} grouping={grouping} measure={measure} />
      <Segments
        choices={GROUPINGS.map((value) => ({ value, label: groupingName(value) }))}
        value={grouping}
        onChange={(value) => setChosen({ range, grouping: value })}
      />
    </Card>
  );
}
