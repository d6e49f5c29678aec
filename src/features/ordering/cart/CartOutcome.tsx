import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Empty } from '@/components/ui/Empty';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import type { Refusal } from '@contracts/refusal';

import { SentCard } from './SentCard';
import type { SentOrder } from './store';
import { BrowseSuppliersButton } from '../marketplace/BrowseSuppliersButton';

interface Props {
  sent: readonly SentOrder[];
  refusal: Refusal | undefined;
  linesLeft: boolean;
}

/** What was ordered, and what was not. */
export function CartOutcome({ sent, refusal, linesLeft }: Props) {
  if (sent.length === 0) return linesLeft && <ErrorNotice error={refusal} />;
  return (
    <>
      {linesLeft && (
        <Notice
          message={
            refusal
              ? t`A supplier's terms have changed, so its order wasn't placed. Check it below.`
              : t`What is still in the cart below has not been ordered.`
          }
        />
      )}
      {sent.map((order) => (
        <SentCard key={order.id} sent={order} />
      ))}
    </>
  );
}

export function NothingInCart() {
  return (
    <Empty
      icon="cart-outline"
      title={t`The cart is empty`}
      message={t`Add medicines from a supplier's catalog, or let Senkho suggest what to restock.`}
    >
      <BrowseSuppliersButton />
      <Button small look="white" label={t`Restock suggestions`} onPress={() => router.replace('/restock')} />
    </Empty>
  );
}
