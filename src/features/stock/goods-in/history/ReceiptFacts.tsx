import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { View } from 'react-native';

import { VoidNotice } from '@/components/documents/VoidNotice';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Monogram, Tile } from '@/components/ui/Tile';
import { Fact } from '@/components/ui/Totals';
import type { GoodsIn } from '@contracts/goods';

import { countLines } from '../../documents/DocumentRow';
import { PostedFacts } from '../../documents/PostedFacts';
import { nameSource } from '../goodsInWords';

export function ReceiptFacts({ receipt }: { receipt: GoodsIn }) {
  const { invoice_no, tax_code, order_number: number } = receipt;
  const source = nameSource(receipt);
  return (
    <Card>
      <Row
        leading={receipt.opening ? <Tile icon="archive-outline" /> : <Monogram name={source} />}
        title={source}
        detail={countLines(receipt.line_count)}
      />
      <VoidNotice document={receipt} />
      <View className="gap-2">
        {invoice_no ? <Fact label={t`Invoice number`} value={invoice_no} /> : null}
        {tax_code ? <Fact label={t`Tax code`} value={tax_code} /> : null}
        <PostedFacts document={receipt} />
      </View>
      {number ? (
        <Row
          surface="inset"
          title={number}
          detail={t`Purchase order`}
          onPress={() => router.push(`/purchase-orders/${receipt.purchase_order_id}`)}
        />
      ) : null}
    </Card>
  );
}
