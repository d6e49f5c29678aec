import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { Screen } from '@/components/navigation/Screen';
import { CardPart } from '@/components/ui/CardPart';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { RowList } from '@/components/ui/RowList';
import { Totals } from '@/components/ui/Totals';
import { useRead } from '@/hooks/useRead';
import { useIsOwner } from '@/store/session';
import { goodsInDetail } from '@contracts/goods';

import { ReceiptFacts } from './ReceiptFacts';
import { ReceivedLine } from './ReceivedLine';
import { VoidReceipt } from './VoidReceipt';

const StatusPill = ({ voided }: { voided: boolean }) =>
  voided ? <Pill tone="danger" label={t`Voided`} /> : <Pill tone="success" label={t`Taken in`} />;

export function GoodsInScreen() {
  const { id, earlier } = useLocalSearchParams<{ id: string; earlier?: string }>();
  const read = useRead(goodsInDetail, { id });
  const isOwner = useIsOwner();
  const receipt = read.data;

  return (
    <Screen
      title={receipt?.number ?? t`Goods In`}
      subtitle={receipt && t`Goods In`}
      actions={receipt && <StatusPill voided={receipt.voided_at !== null} />}
      scroll={false}
    >
      <RowList
        read={read}
        rows={receipt?.lines}
        keyOf={({ line_no }) => String(line_no)}
        header={
          receipt && (
            <>
              {earlier ? (
                <Notice
                  message={t`An earlier try had gone through, as shown here. Your later changes were not saved.`}
                />
              ) : null}
              <ReceiptFacts receipt={receipt} />
            </>
          )
        }
        renderRow={(line) => {
          const last = line === receipt?.lines.at(-1);
          return (
            <CardPart first={line === receipt?.lines[0]} last={last}>
              <ReceivedLine line={line} />
              {last && (
                <View className="pt-3">
                  <Totals label={t`Total`} total={receipt.total} />
                </View>
              )}
            </CardPart>
          );
        }}
        footer={isOwner && receipt?.voided_at === null && <VoidReceipt receipt={receipt} />}
        empty={<View />}
      />
    </Screen>
  );
}
