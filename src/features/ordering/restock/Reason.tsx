import { plural, t } from '@lingui/core/macro';

import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { dotted, formatNumber, formatQty } from '@/lib/format';
import type { Outlook } from '@contracts/restock';

const URGENT_DAYS = 3;
const SOON_DAYS = 14;
const MONTH_DAYS = 30;

export function UrgencyPill({ product: { available, days_left, min_stock } }: { product: Outlook }) {
  if (available === 0) return <Pill tone="danger" label={t`None left`} />;
  if (days_left === null || (days_left > SOON_DAYS && available < min_stock))
    return <Pill tone="warning" label={t`Below minimum`} />;
  return (
    <Pill
      tone={days_left <= URGENT_DAYS ? 'danger' : days_left <= SOON_DAYS ? 'warning' : 'muted'}
      label={plural(days_left, { 0: 'Runs out today', one: 'Lasts # day', other: 'Lasts # days' })}
    />
  );
}

function describeDailyUse({ daily_use, estimated, unit }: Outlook) {
  const quantity = formatQty(
    daily_use >= 1 ? Number(daily_use.toPrecision(2)) : Math.max(1, Math.round(daily_use * MONTH_DAYS)),
    unit,
  );
  const rate = daily_use >= 1 ? t`${quantity}/day` : t`${quantity}/month`;
  return estimated ? t`Your import estimates ${rate}` : t`Sells ${rate}`;
}

/** A product's rate of sale and its stock. */
export function describeOutlook(product: Outlook) {
  const available = formatQty(product.available, product.unit);
  const minimum = formatNumber(product.min_stock);
  const expiring = formatQty(product.expiring, product.unit);
  const coming = formatQty(product.on_order, product.unit);
  return dotted(
    t`You have ${available}`,
    product.expiring > 0 && t`Another ${expiring} will expire unsold`,
    product.daily_use > 0 && describeDailyUse(product),
    product.available < product.min_stock && t`Your minimum is ${minimum}`,
    product.on_order > 0 && t`${coming} on order`,
  );
}

export function Reason({ product, need }: { product: Outlook; need: number }) {
  const missing = formatQty(need, product.unit);
  return (
    <Text variant="detail">
      {need > 0 && <Text variant="label">{t`Needs ${missing}`} · </Text>}
      {describeOutlook(product)}
    </Text>
  );
}
