import { memo } from 'react';

import { describeLot } from '@/components/products/describeLot';
import { ExpiryPill } from '@/components/products/ExpiryPill';
import { describePrice, describeProduct } from '@/components/products/productWords';
import { StockFigure } from '@/components/products/StockFigure';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { dotted } from '@/lib/format';
import type { Lot, Product } from '@contracts/stockCopy';
import { availableStock, type ExpiryWindow, isExpired } from '@rules/lots';

import { openProduct } from '../links';
import { ProductPills } from '../ProductPills';

interface Props {
  product: Product;
  window: ExpiryWindow;
  /** The lot whose number was searched for. */
  soughtLot: Lot | undefined;
}

export const ProductCard = memo(function ProductCard({ product, window, soughtLot }: Props) {
  const nearest = product.lots.find((lot) => lot.qty_on_hand > 0 && !isExpired(lot.expiry, window.today));
  return (
    <Row
      surface="card"
      title={product.name}
      detail={dotted(describePrice(product), describeProduct(product))}
      trailing={
        <>
          <StockFigure qty={availableStock(product.lots, window.today)} unit={product.unit} />
          {nearest && <ExpiryPill expiry={nearest.expiry} />}
        </>
      }
      onPress={() => openProduct(product.id)}
    >
      {soughtLot && (
        <Text variant="label" tone="accent">
          {describeLot(soughtLot)}
        </Text>
      )}
      <ProductPills product={product} window={window} />
    </Row>
  );
});
