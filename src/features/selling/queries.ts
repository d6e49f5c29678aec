import { useEffect, useMemo } from 'react';

import { useRead } from '@/hooks/useRead';
import { useQueue } from '@/store/queue';
import { bestSellers } from '@contracts/sales';
import type { Product } from '@contracts/stockCopy';
import { availableStock } from '@rules/lots';

import { usePreferences } from './preferences';

const SHORTCUTS_SHOWN = 12;

/** Where a sale made on this phone stands: `queued` is its receipt for as long as it waits. */
export function useSyncState(saleId: string) {
  const item = useQueue(({ waiting }) => waiting.find(({ id }) => id === saleId));
  const flagged = useQueue((queue) => queue.flagged.includes(saleId));
  return { queued: item?.command === 'post_sale' ? item.receipt : undefined, flagged };
}

/** What an empty cart offers: the best sellers that can be sold today, or before there are any, the first by name. */
export function useShortcuts(products: readonly Product[], today: string) {
  const fetched = useRead(bestSellers, {}).data?.product_ids;
  useEffect(() => {
    if (fetched) usePreferences.setState({ bestSellerIds: fetched });
  }, [fetched]);
  const ids = usePreferences(({ bestSellerIds }) => bestSellerIds);

  return useMemo(() => {
    const canBeSold = ({ archived, sell_price, lots }: Product) =>
      !archived && sell_price !== null && availableStock(lots, today) > 0;
    const ranked = new Set(ids);
    const best = products
      .filter((product) => ranked.has(product.id) && canBeSold(product))
      .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
    const areBestSellers = best.length > 0;
    return {
      areBestSellers,
      products: (areBestSellers ? best : products.filter(canBeSold)).slice(0, SHORTCUTS_SHOWN),
    };
  }, [products, ids, today]);
}
