import { t } from '@lingui/core/macro';

import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import type { Product } from '@contracts/stockCopy';

import { NothingToSell } from './NothingToSell';
import { ProductRows } from './ProductRows';
import { useShortcuts } from '../queries';

interface Props {
  products: readonly Product[];
  onAdd: (productId: string) => void;
}

/** The few of `products` that an empty cart offers. */
export function Shortcuts({ products, onAdd }: Props) {
  const today = useToday();
  const { products: offered, areBestSellers } = useShortcuts(products, today);
  if (!offered.length) return <NothingToSell hasProducts={products.length > 0} />;
  return (
    <>
      <Text variant="heading" role="heading" aria-level={2} className="px-1 pt-1">
        {areBestSellers ? t`Best sellers` : t`Ready to sell`}
      </Text>
      <ProductRows products={offered} onAdd={onAdd} />
    </>
  );
}
