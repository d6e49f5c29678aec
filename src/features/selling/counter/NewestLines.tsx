import { useShallow } from 'zustand/react/shallow';

import { useCart } from './cart';
import { LineInCart } from './LineInCart';

const NEWEST_LINE_COUNT = 15;

/** The keys of a slice of the cart's lines, newest first. */
function useLineKeys(start: number, end?: number) {
  return useCart(
    useShallow(({ lines }) =>
      lines
        .map(({ key }) => key)
        .reverse()
        .slice(start, end),
    ),
  );
}

/** The keys of the lines that follow `NewestLines`, for the virtualized list. */
export const useOlderLineKeys = () => useLineKeys(NEWEST_LINE_COUNT);

/** The top of the cart, for the list's header. As list rows, they would all be laid out again on each scan. */
export function NewestLines({ onDiscount }: { onDiscount: (lineKey: string) => void }) {
  const lineKeys = useLineKeys(0, NEWEST_LINE_COUNT);
  return lineKeys.map((lineKey) => <LineInCart key={lineKey} lineKey={lineKey} onDiscount={onDiscount} />);
}
