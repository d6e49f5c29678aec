import { View } from 'react-native';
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

interface Props {
  /** The lines stay mounted while hidden, so that adding a search result mounts only its own line. */
  hidden: boolean;
  onDiscount: (key: string) => void;
}

/** The top of the cart, for the list's header. As list rows, they would all be laid out again on each scan. */
export function NewestLines({ hidden, onDiscount }: Props) {
  const lineKeys = useLineKeys(0, NEWEST_LINE_COUNT);
  return (
    // A block container stops a browser from laying out the nested flex columns twice.
    <View className={hidden ? 'hidden' : 'web:block'}>
      <View className="gap-3">
        {lineKeys.map((lineKey) => (
          <LineInCart key={lineKey} lineKey={lineKey} onDiscount={onDiscount} />
        ))}
      </View>
    </View>
  );
}
