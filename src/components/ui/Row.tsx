import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

const SURFACES = { none: '', inset: 'rounded-inset bg-inset p-3', card: 'rounded-card bg-card p-4' };

interface Props {
  title: string;
  detail?: string;
  /** Usually a `Tile` or a `Monogram`. */
  leading?: ReactNode;
  /** A row that can be tapped shows a chevron unless it has this. */
  trailing?: ReactNode;
  surface?: keyof typeof SURFACES;
  onPress?: () => void;
  /** More lines under the detail. */
  children?: ReactNode;
}

export function Row({ title, detail, leading, trailing, surface = 'none', onPress, children }: Props) {
  const Box = onPress ? Touch : View;
  return (
    <Box onPress={onPress} className={`min-h-11 flex-row items-center gap-3 ${SURFACES[surface]}`}>
      {leading}
      <View className="flex-1 gap-0.5">
        <Text variant="row">{title}</Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
        {children}
      </View>
      {trailing ? (
        <View className="max-w-[55%] items-end gap-1">{trailing}</View>
      ) : (
        onPress && <Icon name="chevron-forward" tone="muted" size={18} />
      )}
    </Box>
  );
}
