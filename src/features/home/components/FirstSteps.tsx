import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Tile } from '@/components/ui/Tile';

export function FirstSteps() {
  return (
    <Card title={t`First steps`}>
      <Row
        surface="inset"
        leading={<Tile icon="cube-outline" />}
        title={t`Add your products`}
        detail={t`Import a sheet or enter them one by one`}
        onPress={() => router.navigate('/stock')}
      />
      <Row
        surface="inset"
        leading={<Tile icon="cart-outline" tone="deal" />}
        title={t`Order from a supplier`}
        detail={t`Compare prices at your own discount`}
        onPress={() => router.navigate('/orders?segment=suppliers')}
      />
      <Row
        surface="inset"
        leading={<Tile icon="people-outline" tone="transit" />}
        title={t`Invite your staff`}
        detail={t`They sell from their own phones`}
        onPress={() => router.push('/staff')}
      />
    </Card>
  );
}
