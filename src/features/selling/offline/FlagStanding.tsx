import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { View } from 'react-native';

import { flagReason } from '@/components/queue/FlagRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { formatInstant } from '@/lib/format';
import type { Flag } from '@contracts/queue';

function StockAdvice() {
  return (
    <Card>
      <Text variant="detail">
        {t`Fix the stock first: count what is on the shelf now, or enter a delivery that was missed. Then an owner can post the sale.`}
      </Text>
      <View className="flex-row gap-2">
        <Button
          small
          look="secondary"
          className="flex-auto"
          label={t`Stock check`}
          onPress={() => router.push('/stock-checks/new')}
        />
        <Button
          small
          look="secondary"
          className="flex-auto"
          label={t`Goods In`}
          onPress={() => router.push('/goods-in/new')}
        />
      </View>
    </Card>
  );
}

/** Why the work was flagged, and what has become of it. */
export function FlagStanding({ flag }: { flag: Flag }) {
  const time = formatInstant(flag.resolved_at ?? flag.flagged_at);
  const reason = flag.dismiss_reason ?? '';
  const openSale = { label: t`View`, onPress: () => router.push(`/sales/${flag.id}`) };
  return (
    <>
      {flag.status === 'posted' && (
        <Notice
          tone="success"
          icon="checkmark-circle-outline"
          message={t`An owner posted it on ${time}.`}
          action={flag.command === 'post_sale' ? openSale : undefined}
        />
      )}
      {flag.status === 'dismissed' && (
        <Notice tone="info" icon="archive-outline" message={t`Dismissed on ${time}: ${reason}`} />
      )}
      <Notice
        tone={flag.status === 'open' ? 'danger' : 'muted'}
        icon="flag-outline"
        message={flagReason(flag)}
      />
      {flag.status === 'open' && flag.code === 'short_stock' && <StockAdvice />}
    </>
  );
}
