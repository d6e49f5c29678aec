import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';

import { describeLot } from '@/components/products/describeLot';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Pill, Pills } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { dotted, formatMoney, formatQty } from '@/lib/format';
import type { OnlineOrderLine } from '@contracts/onlineOrders';

import { MatchSheet } from './MatchSheet';

function Availability({
  line: { obstacle, available, unit },
  onMatch,
}: {
  line: OnlineOrderLine;
  onMatch: () => void;
}) {
  const stock = formatQty(available ?? 0, unit ?? '');
  switch (obstacle) {
    case 'unknown':
      return (
        <Notice
          message={t`None of your products has this barcode.`}
          action={{ label: t`Choose a product`, onPress: onMatch }}
        />
      );
    case 'prescription':
      return <Notice tone="danger" message={t`Prescription medicines can't be sold online.`} />;
    case 'no_price':
      return <Notice message={t`An owner must give this product a price first.`} />;
    case 'short':
      return <Notice message={t`Not enough stock: ${stock} available.`} />;
    default:
      return (
        <Pills>
          <Pill tone="success" label={t`${stock} available`} />
        </Pills>
      );
  }
}

export function OnlineOrderLineRow({ orderId, line }: { orderId: string; line: OnlineOrderLine }) {
  const { name, product_name, qty, unit, price, available, lots, matched_by_hand } = line;
  const [matching, setMatching] = useState(false);
  const match = () => setMatching(true);
  return (
    <View className="gap-1.5 pb-1">
      <Row
        title={name}
        detail={dotted(
          product_name !== name && product_name,
          price !== null && `${formatMoney(price)}/${unit}`,
        )}
        trailing={
          <Text variant="row" figures>
            {unit ? formatQty(qty, unit) : `× ${qty}`}
          </Text>
        }
      >
        {lots.map((lot) => (
          <Text key={describeLot(lot)} variant="label" tone="accent">
            {dotted(describeLot(lot), formatQty(lot.qty, lot.unit))}
          </Text>
        ))}
      </Row>
      {available !== null && <Availability line={line} onMatch={match} />}
      {matched_by_hand && (
        <Button look="link" label={t`Choose another product`} onPress={match} className="self-start" />
      )}
      {matching && <MatchSheet orderId={orderId} line={line} onClose={() => setMatching(false)} />}
    </View>
  );
}
