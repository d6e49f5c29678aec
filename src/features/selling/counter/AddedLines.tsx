import { useShallow } from 'zustand/react/shallow';

import { Hideable } from '@/components/ui/Hideable';

import { useCart } from './cart';
import { LineInCart } from './LineInCart';
import { useCounterView } from './useCounterView';

interface Props {
  /** The number of oldest lines to skip, because they are rows of the list. */
  restoredLineCount: number;
  onDiscount: (lineKey: string) => void;
}

/** The lines added on this screen, newest first. As list rows, they would all be laid out again on each scan. */
export function AddedLines({ restoredLineCount, onDiscount }: Props) {
  const lineKeys = useCart(useShallow(({ lines }) => lines.slice(restoredLineCount).map(({ key }) => key)));
  const view = useCounterView();
  return (
    <Hideable hidden={view !== 'cart' || !lineKeys.length} className="gap-3">
      {[...lineKeys].reverse().map((lineKey) => (
        <LineInCart key={lineKey} lineKey={lineKey} onDiscount={onDiscount} />
      ))}
    </Hideable>
  );
}
