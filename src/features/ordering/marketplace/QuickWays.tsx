import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { View } from 'react-native';

import { formatRestockCount } from '@/components/orders/orderWords';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Tile } from '@/components/ui/Tile';
import { useRead } from '@/hooks/useRead';
import { homeSummary } from '@contracts/home';

/** The ways to fill a cart without browsing. */
export function QuickWays() {
  const restockCount = useRead(homeSummary, {}).data?.to_restock;
  return (
    <Card>
      <Row
        leading={<Tile icon="sparkles-outline" />}
        title={t`Restock suggestions`}
        detail={restockCount ? formatRestockCount(restockCount) : t`From your sales and stock`}
        trailing={
          <Button
            small
            label={t`View`}
            spokenLabel={t`View restock suggestions`}
            onPress={() => router.push('/restock')}
          />
        }
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          small
          look="secondary"
          icon="clipboard-outline"
          label={t`Paste a list`}
          onPress={() => router.push('/paste-list')}
          className="grow !px-2"
        />
        <Button
          small
          look="secondary"
          icon="repeat-outline"
          label={t`Order again`}
          onPress={() => router.push('/order-again')}
          className="grow !px-2"
        />
      </View>
    </Card>
  );
}
