import { createContext, use } from 'react';

import { describeLot } from '@/components/products/describeLot';
import { Text } from '@/components/ui/Text';
import { findMatchedLot } from '@/lib/productSearch';
import type { Product } from '@contracts/stockCopy';

/** The search text. As a prop it would re-render every row's cell on each key. */
export const SearchQueryContext = createContext('');

/** The lot of `product` whose number matches the search, if there is one. */
export function MatchedLot({ product }: { product: Product }) {
  const lot = findMatchedLot(product, use(SearchQueryContext));
  if (!lot) return null;
  return (
    <Text variant="label" tone="accent">
      {describeLot(lot)}
    </Text>
  );
}
