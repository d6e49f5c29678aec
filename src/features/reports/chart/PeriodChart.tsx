import { t } from '@lingui/core/macro';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { RoundButton } from '@/components/ui/RoundButton';
import { Text } from '@/components/ui/Text';
import { dotted, formatMoney } from '@/lib/format';
import type { Report } from '@contracts/reports';

import { LazyBarChart } from './LazyBarChart';
import { type Grouping, type Period, periodsOf } from '../periods';
import { countOfSales, formatMeasure, type Measure, measureName, periodName, tickName } from '../reportWords';

function describeChart(periods: Period[], measure: Measure) {
  const best = periods.reduce((most, period) => (period[measure] > most[measure] ? period : most));
  const subject = measureName(measure);
  const highest = formatMeasure(measure, best);
  const when = periodName(best);
  return t`Bar chart: ${subject}. The highest is ${highest} (${when}).`;
}

/** The bars, and the figures of the one touched. The arrows reach thin bars, and serve screen readers. */
export function PeriodChart({
  report,
  grouping,
  measure,
}: {
  report: Report;
  grouping: Grouping;
  measure: Measure;
}) {
  const periods = useMemo(() => periodsOf(report, grouping), [report, grouping]);
  const bars = useMemo(
    () =>
      periods.map((period) => ({ name: tickName(period, grouping, periods.length), value: period[measure] })),
    [periods, grouping, measure],
  );
  // A day, not a place, so that the choice carries over to its week or month.
  const [touchedDay, setTouchedDay] = useState<string>();
  const day = touchedDay && touchedDay >= report.from && touchedDay <= report.to ? touchedDay : report.to;
  const selected = periods.findIndex(({ to }) => day <= to);
  const period = periods[selected];
  const select = (place: number) => setTouchedDay(periods[place]?.to);

  return (
    <>
      <View accessible role="img" aria-label={describeChart(periods, measure)} className="h-44">
        <LazyBarChart bars={bars} selected={selected} onSelect={select} />
      </View>
      {period && (
        <View className="flex-row items-center rounded-inset bg-inset py-1">
          <RoundButton
            icon="chevron-back"
            tone="muted"
            label={t`Earlier bar`}
            disabled={selected === 0}
            onPress={() => select(selected - 1)}
          />
          <View accessible role="status" aria-live="polite" className="flex-1">
            <Text variant="detail" className="text-center">
              {periodName(period)}
            </Text>
            <Text variant="label" figures className="text-center">
              {dotted(formatMoney(period.revenue), countOfSales(period.sale_count))}
            </Text>
          </View>
          <RoundButton
            icon="chevron-forward"
            tone="muted"
            label={t`Later bar`}
            disabled={selected === periods.length - 1}
            onPress={() => select(selected + 1)}
          />
        </View>
      )}
    </>
  );
}
