import { useShallow } from 'zustand/react/shallow';

import { useCart } from './cart';
import { LineInCart } from './LineInCart';

interface Props {
  /** The number of oldest lines to skip, because they are rows of the list. */
  restoredLineCount: number;
  onDiscount: (lineKey: string) => void;
}

/** The lines added on this screen, newest first. As list rows, they would all be laid out again on each scan. */
export function AddedLines({ restoredLineCount, onDiscount }: Props) {
  const lineKeys = useCart(useShallow(({ lines }) => lines.slice(restoredLineCount).map(({ key }) => key)));
  return lineKeys
    .map((lineKey) => <LineInCart key={lineKey} lineKey={lineKey} onDiscount={onDiscount} />)
    .reverse();
}
