import type { ReactNode } from 'react';
import { View } from 'react-native';

// In a browser, `block` saves a second layout pass of the flex columns inside.
const SHOWN = 'web:block';
// A browser keeps the layout under `content-visibility`, and `absolute` takes the view out of its parent's gaps.
const HIDDEN = 'hidden web:absolute web:block web:w-full web:[content-visibility:hidden]';

interface Props {
  hidden: boolean;
  className?: string;
  children: ReactNode;
}

/** Keeps `children` mounted while `hidden`, for content that is shown again often. */
export function Hideable({ hidden, className, children }: Props) {
  return (
    <View aria-hidden={hidden} className={hidden ? HIDDEN : SHOWN}>
      <View className={className}>{children}</View>
    </View>
  );
}
