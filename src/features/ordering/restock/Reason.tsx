import { plural, t } from '@lingui/core/macro';
import { View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { formatQty } from '@/lib/format';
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

function describePace({ daily_use, estimated, unit }: Outlook) {
  const amount = formatQty(
    daily_use >= 1 ? Number(daily_use.toPrecision(2)) : Math.max(1, Math.round(daily_use * MONTH_DAYS)),
    unit,
  );
  const pace = daily_use >= 1 ? t`${amount} a day` : t`${amount} a month`;
  return estimated ? t`Your import estimates ${pace}.` : t`Sells about ${pace}.`;
}

/** Why a product is needed, in plain words. */
export function describeOutlook(product: Outlook) {
  const available = formatQty(product.available, product.unit);
  const minimum = formatQty(product.min_stock, product.unit);
  const expiring = formatQty(product.expiring, product.unit);
  const coming = formatQty(product.on_order, product.unit);
  return [
    product.daily_use > 0 && describePace(product),
    product.expiring > 0
      ? t`You have ${available}, besides ${expiring} that will expire unsold.`
      : t`You have ${available}.`,
    product.available < product.min_stock && t`Your minimum is ${minimum}.`,
    product.on_order > 0 && t`${coming} on order.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function Reason({ product, need }: { product: Outlook; need: number }) {
  const missing = formatQty(need, product.unit);
  return (
    <View className="rounded-inset bg-inset px-3 py-2.5">
      <Text variant="detail">
        {describeOutlook(product)} {need > 0 && <Text variant="label">{t`Needs ${missing} more.`}</Text>}
      </Text>
    </View>
  );
}
