import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { describeLot } from '@/components/products/describeLot';
import { ExpiryPill } from '@/components/products/ExpiryPill';
import { describeProduct } from '@/components/products/productWords';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useToday } from '@/hooks/useToday';
import { dotted, formatQty } from '@/lib/format';
import { useIsOwner } from '@/store/session';
import { availableStock } from '@rules/lots';

import type { StockWarning } from './stockWarnings';
import { openEditor, openGoodsOut, openOffers, openProduct } from '../products/links';
import { NameAndStock } from '../products/NameAndStock';

function explain({ kind, product, lot }: StockWarning) {
  if (lot) {
    return {
      pill: <ExpiryPill expiry={lot.expiry} />,
      why: describeLot(lot),
      remedy: { label: t`Take out`, onPress: () => openGoodsOut(lot.id) },
    };
  }
  if (kind === 'unpriced') {
    return {
      pill: <Pill tone="info" label={t`No price`} />,
      why: t`Can't be sold until it has a price`,
      remedy: { label: t`Set price`, onPress: () => openEditor(product.id) },
    };
  }
  const minimum = formatQty(product.min_stock, product.unit);
  return {
    pill: <Pill tone="warning" label={t`Low stock`} />,
    why: t`Below the minimum of ${minimum}`,
    remedy: { label: t`See offers`, onPress: () => openOffers(product.id) },
  };
}

export function WarningCard({ warning }: { warning: StockWarning }) {
  const today = useToday();
  const isOwner = useIsOwner();
  const { product, lot } = warning;
  const { pill, why, remedy } = explain(warning);
  return (
    <Card>
      <Touch onPress={() => openProduct(product.id)} className="min-h-11 gap-1">
        <NameAndStock product={product} qty={lot?.qty_on_hand ?? availableStock(product.lots, today)} />
        <Text variant="detail">{dotted(why, describeProduct(product))}</Text>
      </Touch>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {pill}
        {(isOwner || lot) && (
          <Button small look="secondary" spokenLabel={`${remedy.label}: ${product.name}`} {...remedy} />
        )}
      </View>
    </Card>
  );
}
