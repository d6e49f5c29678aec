import { t } from '@lingui/core/macro';
import { memo } from 'react';

import { describePrice, describeProduct } from '@/components/products/productWords';
import { CardPart } from '@/components/ui/CardPart';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { dotted, formatQty } from '@/lib/format';
import type { Product } from '@contracts/stockCopy';
import { availableStock } from '@rules/lots';

interface Props {
  product: Product;
  first: boolean;
  last: boolean;
  today: string;
  onAdd: (productId: string) => void;
}

export const ProductToSell = memo(function ProductToSell({ product, first, last, today, onAdd }: Props) {
  const stock = availableStock(product.lots, today);
  const available = formatQty(stock, product.unit);
  return (
    <CardPart first={first} last={last}>
      <Row
        title={product.name}
        detail={dotted(product.rx && t`Prescription`, describeProduct(product))}
        trailing={<Icon name="add-circle" tone={stock ? 'accent' : 'muted'} size={30} />}
        onPress={() => onAdd(product.id)}
      >
        <Text variant="detail" tone={stock ? 'muted' : 'danger'}>
          <Text variant="label" figures>
            {describePrice(product)}
          </Text>
          {` · ${t`${available} available`}`}
        </Text>
      </Row>
    </CardPart>
  );
});
