import { plural, t } from '@lingui/core/macro';

import { formatExpiry, nameLot } from '@/components/products/describeLot';
import { daysBetween } from '@/lib/clock';
import { formatDay } from '@/lib/format';
import type { Lot, Product } from '@contracts/stockCopy';
import { type ExpiryWindow, lotStatus } from '@rules/lots';

import { EXPIRY, type Line } from './line';

export interface Caution {
  message: string;
  tone: 'warning' | 'danger';
  /** Posting waits for her to confirm it. */
  asks: boolean;
}

interface DatedLot {
  lot_no: string | null;
  expiry: string;
}

function aboutDate({ lot_no, expiry }: DatedLot, window: ExpiryWindow): Caution[] {
  const lot = nameLot(lot_no);
  const date = formatDay(expiry);
  const days = daysBetween(window.today, expiry);
  switch (lotStatus(expiry, window)) {
    case 'expired':
      return [{ message: t`${lot}: expired on ${date}, and can never be sold.`, tone: 'danger', asks: true }];
    case 'expiring': {
      const message = t`${lot}: short-dated, ${plural(days, { one: '# day', other: '# days' })} left.`;
      return [{ message, tone: 'warning', asks: false }];
    }
    case 'good':
      return [];
  }
}

function aboutNamesakes({ lot_no, expiry }: DatedLot, others: Pick<Lot, 'lot_no' | 'expiry'>[]): Caution[] {
  const dates = others.flatMap((other) => (lot_no && other.lot_no === lot_no && other.expiry) || []);
  if (!dates[0] || dates.includes(expiry)) return [];
  const lot = nameLot(lot_no);
  const date = formatExpiry(dates[0]);
  const message = t`${lot} already has the expiry ${date}. With another, it becomes a second lot.`;
  return [{ message, tone: 'warning', asks: true }];
}

/** What she should know about a line's lots before they go on the shelf beside the product's own. */
export function cautionsOf(line: Line, product: Product | undefined, window: ExpiryWindow): Caution[] {
  const lots = line.lots.flatMap((lot) => {
    const expiry = EXPIRY.read(lot.expiry).value;
    return expiry ? [{ lot_no: lot.lot_no.trim(), expiry }] : [];
  });
  const cautions = lots.flatMap((lot, place) => [
    ...aboutDate(lot, window),
    ...aboutNamesakes(lot, [...(product?.lots ?? []), ...lots.slice(0, place)]),
  ]);
  if (product?.archived) {
    const message = t`This product is archived. It can't be sold until an owner restores it.`;
    cautions.push({ message, tone: 'warning', asks: false });
  }
  // Free goods repeat the lot that they came with.
  return [...new Map(cautions.map((caution) => [caution.message, caution])).values()];
}
