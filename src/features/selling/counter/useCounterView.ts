import { useShelf } from '@/store/shelf';

import { useCart } from './cart';
import { useSearch } from './search';

/** What the counter shows under its search box. */
export function useCounterView(): 'loading' | 'results' | 'cart' | 'shortcuts' {
  const isStockLoaded = useShelf(({ complete }) => complete);
  const isSearching = useSearch(({ query }) => query !== '');
  const hasLines = useCart(({ lines }) => lines.length > 0);
  if (isSearching) return 'results';
  if (!isStockLoaded) return 'loading';
  return hasLines ? 'cart' : 'shortcuts';
}
