import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { DateRangeChips } from '@/components/forms/DateRangeChips';
import { Screen } from '@/components/navigation/Screen';
import { QueueBanner } from '@/components/queue/QueueBanner';
import { Button } from '@/components/ui/Button';
import { Empty } from '@/components/ui/Empty';
import { Loaded } from '@/components/ui/Loaded';
import { RoundButton } from '@/components/ui/RoundButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { type RangeChoice, rangeOf } from '@/lib/dateRange';
import { formatRange } from '@/lib/format';
import { useIsOwner } from '@/store/session';
import { LIMITS } from '@contracts/limits';
import { type Report, salesReport } from '@contracts/reports';

import { EmployeesCard } from './components/EmployeesCard';
import { PayTypesCard } from './components/PayTypesCard';
import { ProfitCard } from './components/ProfitCard';
import { EmployeePicker, MeasurePicker } from './components/ReportFilters';
import { TakingsCard } from './components/TakingsCard';
import { TopProductsCard } from './components/TopProductsCard';
import { useReportExport } from './queries';
import type { Measure } from './reportWords';

function ReportCards({ report, measure }: { report: Report; measure: Measure }) {
  const { sale_count, revenue, profit } = report.total;
  if (sale_count === 0) {
    return (
      <Empty
        icon="bar-chart-outline"
        title={t`No sales on these days`}
        message={t`Choose other days to look further back.`}
      >
        <Button small label={t`Make a sale`} onPress={() => router.navigate('/sell')} />
      </Empty>
    );
  }
  return (
    <>
      <TakingsCard report={report} measure={measure} />
      <TopProductsCard report={report} />
      <EmployeesCard report={report} />
      <PayTypesCard report={report} />
      {profit !== null && <ProfitCard revenue={revenue} profit={profit} />}
    </>
  );
}

export function ReportsScreen() {
  const today = useToday();
  const isOwner = useIsOwner();
  const [choice, setChoice] = useState<RangeChoice>('week');
  const [employeeId, setEmployeeId] = useState<string>();
  const [measure, setMeasure] = useState<Measure>('revenue');
  const filter = { ...rangeOf(choice, today), user_id: employeeId };
  const report = useRead(salesReport, filter);
  const exporting = useReportExport();

  return (
    <Screen
      kind="tab"
      title={t`Reports`}
      subtitle={formatRange(filter)}
      actions={
        <RoundButton
          icon="share-outline"
          label={t`Export to Excel`}
          disabled={!report.data?.total.sale_count || exporting.isPending}
          onPress={() => exporting.mutate(filter)}
        />
      }
      pinned={<DateRangeChips value={choice} onChange={setChoice} mostDays={LIMITS.reportDays} />}
      offlineMessage={t`Offline. New sales appear here once they have synced.`}
      onRefresh={report.refetch}
    >
      <View className="-mb-2 -mt-1 flex-row items-center justify-between gap-3">
        <MeasurePicker value={measure} onChange={setMeasure} />
        {isOwner ? (
          <EmployeePicker value={employeeId} onChange={setEmployeeId} />
        ) : (
          <Text variant="detail" className="shrink px-1">{t`Your own sales`}</Text>
        )}
      </View>
      <QueueBanner />
      <Loaded read={report}>{(data) => <ReportCards report={data} measure={measure} />}</Loaded>
      <Row
        surface="card"
        leading={<Tile icon="receipt-outline" />}
        title={t`Sales history`}
        onPress={() => router.push('/sales')}
      />
    </Screen>
  );
}
