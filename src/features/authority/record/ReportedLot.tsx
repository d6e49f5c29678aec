import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { describeLot } from '@/components/products/describeLot';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatQty } from '@/lib/format';
import type { RecordItem } from '@contracts/authority';

export function ReportedLot({ item }: { item: RecordItem }) {
  const { drug_id: regNo, batch_no = null, expiry_date = null, price } = item;
  return (
    <Row
      surface="card"
      title={item.name}
      detail={describeLot({ lot_no: batch_no, expiry: expiry_date })}
      onPress={() => router.push(`/products/${item.product_id}`)}
    >
      <Text variant="detail" tone={regNo ? 'muted' : 'danger'}>
        {regNo ? t`Reg. no. ${regNo}` : t`No registration number`}
      </Text>
      <Text variant="label" figures className="pt-1">
        {formatQty(item.quantity, item.unit)}
        {/* The authority's prices have two decimals, unlike money everywhere else. */}
        {price === undefined ? '' : ` × ${formatQty(price, '₫')}`}
      </Text>
    </Row>
  );
}
