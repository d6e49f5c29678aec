import { memo } from 'react';
import { View } from 'react-native';

import { ExpiryPill } from '@/components/products/ExpiryPill';
import { describePrice, describeProduct } from '@/components/products/productWords';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { dotted } from '@/lib/format';
import type { Product } from '@contracts/stockCopy';
import { availableStock, type ExpiryWindow, isExpired } from '@rules/lots';

import { MatchedLot } from './MatchedLot';
import { openProduct } from '../links';
import { NameAndStock } from '../NameAndStock';
import { ProductPills } from '../ProductPills';

interface Props {
  product: Product;
  window: ExpiryWindow;
}

export const ProductCard = memo(function ProductCard({ product, window }: Props) {
  const nearest = product.lots.find((lot) => lot.qty_on_hand > 0 && !isExpired(lot.expiry, window.today));
  return (
    <Touch onPress={() => openProduct(product.id)} className="gap-1 rounded-card bg-card p-4">
      <NameAndStock product={product} qty={availableStock(product.lots, window.today)} />
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Text variant="detail" className="shrink grow">
          {dotted(describePrice(product), describeProduct(product))}
        </Text>
        {nearest && <ExpiryPill expiry={nearest.expiry} />}
        <ProductPills product={product} window={window} />
      </View>
      <MatchedLot product={product} />
    </Touch>
  );
});
