import { useShelf } from '@/store/shelf';

import { useCart } from './cart';
import { useIsSearching } from './search';

/** What the counter shows under its search box. */
export function useCounterView(): 'loading' | 'results' | 'cart' | 'shortcuts' {
  const isStockLoaded = useShelf(({ complete }) => complete);
  const isSearching = useIsSearching();
  const hasLines = useCart(({ lines }) => lines.length > 0);
  if (isSearching) return 'results';
  if (!isStockLoaded) return 'loading';
  return hasLines ? 'cart' : 'shortcuts';
}
