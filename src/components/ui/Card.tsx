import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from './Text';
import { Touch } from './Touch';

interface Props extends ViewProps {
  title?: string;
  /** Sits at the right of the title. */
  action?: ReactNode;
  onPress?: () => void;
}

export function Card({ title, action, onPress, className = '', children, ...rest }: Props) {
  const Box = onPress ? Touch : View;
  return (
    <Box className={`gap-3 rounded-card bg-card p-4 ${className}`} onPress={onPress} {...rest}>
      {title ? (
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="heading" role="heading" aria-level={2} className="shrink">
            {title}
          </Text>
          {action}
        </View>
      ) : null}
      {children}
    </Box>
  );
}
