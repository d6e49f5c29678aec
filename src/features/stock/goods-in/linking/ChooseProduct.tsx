import { t } from '@lingui/core/macro';
import { useMemo, useState } from 'react';

import { findSimilarProducts } from '@/components/linking/matching';
import { ProductChoices } from '@/components/products/ProductChoices';
import { describePrice, describeProduct } from '@/components/products/productWords';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { SearchBox } from '@/components/ui/SearchBox';
import { Text } from '@/components/ui/Text';
import { dotted } from '@/lib/format';
import type { DeliveredItem } from '@contracts/goods';
import type { Product } from '@contracts/stockCopy';

interface Props {
  item: DeliveredItem;
  products: readonly Product[];
  onPick: (product: Product) => void;
  onCreate: () => void;
}

export function ChooseProduct({ item, products, onPick, onCreate }: Props) {
  const [query, setQuery] = useState('');
  const similar = useMemo(
    () =>
      findSimilarProducts(
        products.filter(({ archived }) => !archived),
        item,
      ),
    [products, item],
  );
  return (
    <>
      <SearchBox inset value={query} onChangeText={setQuery} placeholder={t`Search your products`} />
      {query ? (
        <ProductChoices query={query} onPick={onPick} />
      ) : (
        <>
          <Text variant="detail">
            {similar.length ? t`Similar names` : t`None of your products has a similar name.`}
          </Text>
          {similar.map((product) => (
            <Row
              key={product.id}
              surface="inset"
              title={product.name}
              detail={dotted(describeProduct(product), describePrice(product))}
              onPress={() => onPick(product)}
            />
          ))}
        </>
      )}
      <Button look="tinted" icon="add" label={t`Create from this item`} onPress={onCreate} />
    </>
  );
}
