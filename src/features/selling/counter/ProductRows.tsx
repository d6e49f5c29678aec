import { useToday } from '@/hooks/useToday';
import type { Product } from '@contracts/stockCopy';

import { ProductToSell } from './ProductToSell';

interface Props {
  products: readonly Product[];
  /** The card stays open at the bottom, for the list rows that follow. */
  isContinued?: boolean;
  onAdd: (productId: string) => void;
}

/** A few products as one card. The parent must have the gap of a `RowList`. */
export function ProductRows({ products, isContinued, onAdd }: Props) {
  const today = useToday();
  return products.map((product, index) => (
    <ProductToSell
      key={product.id}
      product={product}
      first={index === 0}
      last={!isContinued && index === products.length - 1}
      today={today}
      onAdd={onAdd}
    />
  ));
}
