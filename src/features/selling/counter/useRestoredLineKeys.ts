import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { type Cart, useCart } from './cart';

const listLineKeys = ({ lines }: Cart) => lines.map(({ key }) => key);

/**
 * The keys of the lines that the cart held at mount, newest first, up to the first line added since.
 * Hundreds can appear at once, so they need a virtualized list.
 */
export function useRestoredLineKeys() {
  const [initialKeys] = useState(() => new Set(listLineKeys(useCart.getState())));
  return useCart(
    useShallow((cart) => {
      const keys = listLineKeys(cart);
      const firstAddedIndex = keys.findIndex((key) => !initialKeys.has(key));
      return (firstAddedIndex === -1 ? keys : keys.slice(0, firstAddedIndex)).reverse();
    }),
  );
}
