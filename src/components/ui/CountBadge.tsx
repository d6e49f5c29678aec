import { View } from 'react-native';

import { Text } from './Text';

const HIGHEST_SHOWN = 99;

/** A red count on the top right corner of its parent. Nothing at zero. */
export function CountBadge({ count }: { count: number | undefined }) {
  if (!count) return null;
  return (
    <View className="absolute -right-1 -top-1 min-h-5 min-w-5 items-center justify-center rounded-full bg-badge px-1">
      <Text variant="caption" tone="white" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {count > HIGHEST_SHOWN ? `${HIGHEST_SHOWN}+` : count}
      </Text>
    </View>
  );
}
