import { t } from '@lingui/core/macro';

import { describeLot } from '@/components/products/describeLot';
import { dotted, formatAuthor, formatInstant, formatMoney, formatQty } from '@/lib/format';
import { payTypeName } from '@/lib/payTypes';
import type { Sale, SaleLine } from '@contracts/sales';

type Facts = [label: string, value: string][];

const present = (facts: [string, string | false | null][]): Facts =>
  facts.flatMap(([label, value]): Facts => (value ? [[label, value]] : []));

/** "14 viên × 1.500 ₫" */
export const describeQty = ({ qty, unit, price }: Pick<SaleLine, 'qty' | 'unit' | 'price'>) =>
  `${formatQty(qty, unit)} × ${formatMoney(price)}`;

/** The lot's number and expiry and, if `line` spans several lots, its quantity in the line's unit. */
export const describeSoldLot = (line: SaleLine, lot: SaleLine['lots'][number]) =>
  dotted(describeLot(lot), line.lots.length > 1 && formatQty(lot.qty / line.unit_size, line.unit));

export function describeDiscount(off: number) {
  const amount = formatMoney(off);
  return t`${amount} off`;
}

/** After the line's own discount. The cart's shows once, in the totals. */
export const lineAmount = ({ total, cart_discount }: SaleLine) => total + cart_discount;

export const saleFacts = (sale: Sale) =>
  present([
    [t`Sold at`, formatInstant(sale.at)],
    [t`Seller`, formatAuthor(sale.seller_name)],
    [t`Payment`, payTypeName(sale.pay_type)],
    [t`Doctor's prescription`, sale.rx_seen && t`Seen`],
    [t`Prescriber`, sale.prescriber],
    [t`Prescription code`, sale.prescription_code],
  ]);

export function listDiscountFacts({ total, discount }: Pick<Sale, 'total' | 'discount'>) {
  if (discount <= 0) return [];
  return [
    { label: t`Subtotal`, value: formatMoney(total + discount) },
    { label: t`Cart discount`, value: formatMoney(-discount), tone: 'deal' as const },
  ];
}

export const cashFacts = (total: number, received: number | null) =>
  present([
    [t`Cash received`, received !== null && formatMoney(received)],
    [t`Change due`, received !== null && formatMoney(received - total)],
  ]);
