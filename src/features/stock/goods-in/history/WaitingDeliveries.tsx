import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Rows } from '@/components/ui/Rows';
import { Tile } from '@/components/ui/Tile';
import { useRead } from '@/hooks/useRead';
import { dotted, formatMoney } from '@/lib/format';
import { deliveriesToReceive } from '@contracts/goods';

/** Shown first, so that an order isn't entered by hand and then received a second time. */
export function WaitingDeliveries() {
  const orders = useRead(deliveriesToReceive, {}).data?.orders;
  if (!orders?.length) return null;
  return (
    <Card title={t`Orders to receive`}>
      <Rows>
        {orders.map(({ id, number, supplier_name, total }) => (
          <Row
            key={id}
            leading={<Tile icon="cube-outline" tone="transit" />}
            title={supplier_name}
            detail={dotted(number, formatMoney(total))}
            onPress={() => router.push({ pathname: '/goods-in/new', params: { order: id } })}
          />
        ))}
      </Rows>
    </Card>
  );
}
