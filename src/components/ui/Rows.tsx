import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

export const Divider = () => <View className="h-px bg-line" />;

/** Its children with a divider between each two. */
export function Rows({ children }: { children: ReactNode }) {
  return (
    <View className="gap-2">
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
