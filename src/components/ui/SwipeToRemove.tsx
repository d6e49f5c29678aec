import { type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from './Icon';

const Bin = () => (
  <View className="ml-3 w-20 items-center justify-center rounded-inset bg-danger-tint">
    <Icon name="trash-outline" tone="danger" size={22} />
  </View>
);

/** Swiping left removes the row. Give the row a visible button for the same, and offer undo. */
export function SwipeToRemove({ onRemove, children }: { onRemove: () => void; children: ReactNode }) {
  // `Swipeable` is slow to mount, so the row is painted without it first.
  const isFirstRender = useDeferredValue(false, true);
  if (isFirstRender) return children;
  return (
    <Swipeable renderRightActions={Bin} rightThreshold={72} onSwipeableOpen={() => onRemove()}>
      {children}
    </Swipeable>
  );
}
