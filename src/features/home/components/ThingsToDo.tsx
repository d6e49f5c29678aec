import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { formatRestockCount } from '@/components/orders/orderWords';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Tile } from '@/components/ui/Tile';
import { useTimeLeft } from '@/hooks/useTimeLeft';
import type { HomeSummary } from '@contracts/home';

export function ThingsToDo({ summary }: { summary: HomeSummary }) {
  const { flagged, to_restock: toRestock, to_receive: toReceive } = summary;
  const online = summary.online_orders.count;
  const onlineOrdersTitle = plural(online, { one: '# open online order', other: '# open online orders' });
  const timeLeft = useTimeLeft(summary.online_orders.next_deadline);

  const tasks = [
    {
      count: toRestock,
      tile: <Tile icon="sparkles-outline" />,
      title: formatRestockCount(toRestock),
      detail: t`See who has the best price`,
      href: '/restock',
    },
    {
      count: toReceive,
      tile: <Tile icon="car-outline" tone="transit" />,
      title: plural(toReceive, { one: '# delivery to receive', other: '# deliveries to receive' }),
      detail: t`Check goods and enter lots`,
      href: '/orders?segment=orders',
    },
    {
      count: online,
      tile: <Tile icon="bag-handle-outline" tone="warning" />,
      title: onlineOrdersTitle,
      detail: timeLeft ? t`Answer within ${timeLeft}` : t`To prepare and hand over`,
      href: '/orders?segment=online',
    },
    {
      count: flagged,
      tile: <Tile icon="flag-outline" tone="danger" />,
      title: plural(flagged, { one: '# flagged sale or count', other: '# flagged sales or counts' }),
      detail: t`Made offline, needs your decision`,
      href: '/flagged',
    },
  ].filter(({ count }) => count > 0);

  return (
    <Card title={t`Things to do`}>
      {tasks.map(({ tile, title, detail, href }) => (
        <Row
          key={href}
          surface="inset"
          leading={tile}
          title={title}
          detail={detail}
          onPress={() => router.navigate(href)}
        />
      ))}
      {!tasks.length && (
        <Row
          surface="inset"
          leading={<Tile icon="checkmark-done-outline" tone="success" />}
          title={onlineOrdersTitle}
          detail={t`Nothing to restock or receive`}
        />
      )}
    </Card>
  );
}
