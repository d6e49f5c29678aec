import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

interface Props {
  name: string;
  /** Follows the name. */
  pill?: ReactNode;
  detail: string;
  /** Right-aligned beside `detail`. */
  value: string;
  valueTone?: ColorName;
  onPress?: () => void;
  /** Further full-width rows. */
  children?: ReactNode;
}

/** A line of a cart or a document. The name has a row of its own, so a large `value` never narrows it. */
export function LineItem({ name, pill, detail, value, valueTone, onPress, children }: Props) {
  const Container = onPress ? Touch : View;
  return (
    <Container onPress={onPress} className="min-h-11 gap-0.5">
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
        <Text variant="row" className="shrink">
          {name}
        </Text>
        {pill}
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="detail" className="shrink">
          {detail}
        </Text>
        <Text variant="row" tone={valueTone} figures className="ml-auto">
          {value}
        </Text>
      </View>
      {children}
    </Container>
  );
}
