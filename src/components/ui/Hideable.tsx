import type { ReactNode } from 'react';
import { View } from 'react-native';

// In a browser, `block` saves a second layout pass of the flex columns inside.
const SHOWN = 'web:block';
// `absolute` takes it out of the parent's gaps. `content-visibility` takes it out of a browser's tab order.
const HIDDEN = `${SHOWN} absolute h-0 w-full overflow-hidden web:[content-visibility:hidden]`;

interface Props {
  hidden: boolean;
  className?: string;
  children: ReactNode;
}

/** Hides `children` and keeps their views. With `display: 'none'`, showing them again would rebuild the views. */
export function Hideable({ hidden, className, children }: Props) {
  return (
    <View aria-hidden={hidden} collapsable={false} className={hidden ? HIDDEN : SHOWN}>
      <View className={className}>{children}</View>
    </View>
  );
}
