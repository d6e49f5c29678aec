import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { HeadlineRow } from '@/components/HeadlineRow';
import { Screen } from '@/components/navigation/Screen';
import { QueueBanner } from '@/components/queue/QueueBanner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { RoundButton } from '@/components/ui/RoundButton';
import { Rows } from '@/components/ui/Rows';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { inVietnam } from '@/lib/clock';
import { dotted } from '@/lib/format';
import { useIsOwner, useSession } from '@/store/session';
import { homeSummary } from '@contracts/home';

import { FirstSteps } from './components/FirstSteps';
import { RevenueCard } from './components/RevenueCard';
import { ThingsToDo } from './components/ThingsToDo';

function formatDayWithWeekday(day: string) {
  // A `YYYY-MM-DD` string is parsed as midnight UTC.
  const weekday = i18n.date(day, { weekday: 'long', timeZone: 'UTC' });
  return `${weekday}, ${inVietnam(day).format('DD/MM')}`;
}

export function HomeScreen() {
  const name = useSession(({ pharmacy }) => pharmacy?.name);
  const isOwner = useIsOwner();
  const day = useToday();
  const home = useRead(homeSummary, {}, { live: true });
  return (
    <Screen
      kind="home"
      title={t`Hello!`}
      subtitle={dotted(name, formatDayWithWeekday(day))}
      actions={
        <RoundButton
          icon="notifications-outline"
          label={t`Warnings`}
          count={home.data?.warnings}
          onPress={() => router.push('/warnings')}
        />
      }
      offlineMessage={t`You're offline. You can still sell and count stock.`}
      onRefresh={home.refetch}
    >
      <QueueBanner />
      <Loaded read={home}>
        {(summary) => (
          <>
            <RevenueCard week={summary.week} saleCount={summary.sale_count} />
            {isOwner && !summary.has_products && <FirstSteps />}
            <ThingsToDo summary={summary} />
            {summary.news.length > 0 && (
              <Card
                title={t`Latest news`}
                action={
                  <Button
                    look="link"
                    label={t`See all`}
                    onPress={() => router.push('/news')}
                    className="-my-3"
                  />
                }
              >
                <Rows>
                  {summary.news.map((headline) => (
                    <HeadlineRow key={headline.id} headline={headline} />
                  ))}
                </Rows>
              </Card>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
