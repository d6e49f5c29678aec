import type { ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from './Icon';

const renderRemoveAction = () => (
  <View className="ml-3 w-20 items-center justify-center rounded-inset bg-danger-tint">
    <Icon name="trash-outline" tone="danger" size={22} />
  </View>
);

/** Swiping left removes the row. Give the row a visible button for the same, and offer undo. */
export function SwipeToRemove({ onRemove, children }: { onRemove: () => void; children: ReactNode }) {
  return (
    <Swipeable renderRightActions={renderRemoveAction} rightThreshold={72} onSwipeableOpen={() => onRemove()}>
      {children}
    </Swipeable>
  );
}
