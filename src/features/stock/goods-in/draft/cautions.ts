import { plural, t } from '@lingui/core/macro';

import { formatExpiry, nameLot } from '@/components/products/describeLot';
import { describePrice } from '@/components/products/productWords';
import { daysBetween } from '@/lib/clock';
import { formatDay } from '@/lib/format';
import type { Lot, Product } from '@contracts/stockCopy';
import { type ExpiryWindow, lotStatus } from '@rules/lots';

import { EXPIRY, type Line } from './line';
import { tally } from './tally';

interface Caution {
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

function getProductCautions(line: Line, product: Product): Caution[] {
  const messages: string[] = [];
  if (product.archived)
    messages.push(t`This product is archived. It can't be sold until an owner restores it.`);

  // A cost above the sell price usually means a wrong pack size.
  const { all, cost = 0 } = tally(line);
  if (line.pack && product.sell_price && cost > product.sell_price * all * line.pack.size) {
    const price = describePrice(product);
    messages.push(t`It costs more than you sell it for, ${price}. Check the unit and the cost.`);
  }
  return messages.map((message) => ({ message, tone: 'warning', asks: false }));
}

/** The cautions about `line`'s expiry dates, lot numbers and cost, checked against `product`. */
export function getLineCautions(line: Line, product: Product | undefined, window: ExpiryWindow): Caution[] {
  const lots = line.lots.flatMap((lot) => {
    const expiry = EXPIRY.read(lot.expiry).value;
    return expiry ? [{ lot_no: lot.lot_no.trim(), expiry }] : [];
  });
  const cautions = lots.flatMap((lot, index) => [
    ...aboutDate(lot, window),
    ...aboutNamesakes(lot, [...(product?.lots ?? []), ...lots.slice(0, index)]),
  ]);
  if (product) cautions.push(...getProductCautions(line, product));
  // Free goods repeat the paid lot's number and expiry, which would duplicate its messages.
  return [...new Map(cautions.map((caution) => [caution.message, caution])).values()];
}
