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
import { useClock } from '@/hooks/useClock';
import { useRead } from '@/hooks/useRead';
import { today } from '@/lib/clock';
import { type RangeChoice, rangeOf } from '@/lib/dateRange';
import { dotted, formatRange } from '@/lib/format';
import { useIsOwner } from '@/store/session';
import { LIMITS } from '@contracts/limits';
import { type Report, salesReport } from '@contracts/reports';

import { type Employee, EmployeeFilter } from './components/EmployeeFilter';
import { EmployeesCard } from './components/EmployeesCard';
import { PayTypesCard } from './components/PayTypesCard';
import { ProfitCard } from './components/ProfitCard';
import { TakingsCard } from './components/TakingsCard';
import { TopProductsCard } from './components/TopProductsCard';
import { useReportExport } from './queries';

function ReportCards({ report }: { report: Report }) {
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
      <TakingsCard report={report} />
      <TopProductsCard report={report} />
      <EmployeesCard report={report} />
      <PayTypesCard report={report} />
      {profit !== null && <ProfitCard revenue={revenue} profit={profit} />}
    </>
  );
}

export function ReportsScreen() {
  const isOwner = useIsOwner();
  const [choice, setChoice] = useState<RangeChoice>('week');
  const [employee, setEmployee] = useState<Employee>();
  // The tab stays open overnight, and its presets must move on with the calendar.
  useClock(today);
  const filter = { ...rangeOf(choice), user_id: employee?.id };
  const report = useRead(salesReport, filter);
  const exporting = useReportExport();

  return (
    <Screen
      kind="tab"
      title={t`Reports`}
      subtitle={dotted(!isOwner && t`Your own sales`, formatRange(filter))}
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
      <QueueBanner />
      <View className="flex-row flex-wrap gap-2">
        {isOwner && <EmployeeFilter value={employee} onChange={setEmployee} />}
        <Button
          small
          look="white"
          icon="receipt-outline"
          label={t`Sales history`}
          onPress={() => router.push('/sales')}
          className="grow"
        />
      </View>
      <Loaded read={report}>{(data) => <ReportCards report={data} />}</Loaded>
    </Screen>
  );
}
