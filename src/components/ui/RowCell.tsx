import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A FlashList cell that sends layout events only to its current handler. An event can arrive after the
 * list has shrunk, and FlashList throws if its handler has an index that is out of bounds.
 */
export function RowCell({ onLayout, ...viewProps }: ViewProps) {
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} className="pb-3" onLayout={(event) => currentOnLayout.current?.(event)} />;
}
