import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';

import type { FullOrder } from '@contracts/orders';

import { OrderProgress } from './OrderProgress';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { describeStep, dueDay } from '../orderWords';

export function OverdueNotice({ order }: { order: FullOrder }) {
  const day = dueDay(order);
  if (!order.overdue) return null;
  return <Notice tone="danger" icon="time-outline" message={t`Overdue: it was due on ${day}.`} />;
}

/** Where the order stands, with the words that came with its last move. */
export function StandingCard({ order, children }: { order: FullOrder; children?: ReactNode }) {
  const lastWords = order.trail.map(describeStep).at(-1)?.why;
  return (
    <Card role="group" aria-label={t`Order status`}>
      <OrderProgress order={order} />
      {lastWords ? (
        <Notice
          tone={order.status === 'rejected' ? 'danger' : 'muted'}
          icon="chatbubble-outline"
          message={lastWords}
        />
      ) : null}
      <OverdueNotice order={order} />
      {children}
    </Card>
  );
}
