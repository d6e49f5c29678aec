import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Pill, Pills } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Tile } from '@/components/ui/Tile';
import { payTypeName } from '@/lib/payTypes';
import type { Sale } from '@contracts/sales';

import { ChangeDue } from './ChangeDue';
import { backToCart } from './checkout';
import { useSyncState } from '../queries';
import { ReceiptActions } from '../receipts/ReceiptActions';
import { SaleTotals } from '../receipts/SaleParts';
import { QueuedPill } from '../receipts/SaleRow';

function SyncPill({ saleId }: { saleId: string }) {
  const { queued, flagged } = useSyncState(saleId);
  if (queued) return <QueuedPill />;
  return flagged ? <Pill tone="danger" label={t`Flagged`} /> : <Pill tone="success" label={t`Synced`} />;
}

/** The receipt of the sale just made. It needs no tap to leave: the next scan replaces it. */
export function SoldCard({ sale, received }: { sale: Sale; received: number | null }) {
  return (
    <Card role="group" aria-label={t`Sale receipt`} aria-live="polite">
      <Row leading={<Tile icon="checkmark" tone="success" />} title={t`Sale complete`} detail={sale.number}>
        <View className="pt-1">
          <Pills>
            <SyncPill saleId={sale.id} />
            <Pill label={payTypeName(sale.pay_type)} />
          </Pills>
        </View>
      </Row>
      {received !== null && <ChangeDue change={received - sale.total} />}
      <SaleTotals sale={sale} />
      <ReceiptActions sale={sale} received={received} />
      <View className="flex-row gap-2">
        <Button
          small
          look="secondary"
          className="flex-auto"
          label={t`View receipt`}
          onPress={() => router.push(`/sales/${sale.id}`)}
        />
        <Button small look="secondary" className="flex-auto" label={t`New sale`} onPress={backToCart} />
      </View>
    </Card>
  );
}
